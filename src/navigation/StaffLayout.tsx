import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlacedOrderCount } from '../features/board/boardQueries';
import { NewOrderBar } from '../features/board/NewOrderBar';

type StaffLayoutProps = {
  isTabBarVisible: boolean;
  onOpenNewOrders: () => void;
  children: ReactNode;
};

/** The bar is laid out below the screens, not over them, so that it covers no button. */
export function StaffLayout({ isTabBarVisible, onOpenNewOrders, children }: StaffLayoutProps) {
  const insets = useSafeAreaInsets();
  const orderCount = usePlacedOrderCount();
  const hasBar = orderCount > 0 && !isTabBarVisible;
  const screenInsets = useMemo(
    () => (hasBar ? { ...insets, bottom: 0 } : insets),
    [hasBar, insets],
  );
  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {hasBar && (
        <NewOrderBar
          orderCount={orderCount}
          bottomInset={insets.bottom}
          onPress={onOpenNewOrders}
        />
      )}
    </>
  );
}
