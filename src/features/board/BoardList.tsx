import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ManagedRestaurant, OrderRead } from '../../api/generated';
import {
  Column,
  EmptyState,
  ScreenContent,
  SectionHeader,
  useScreenPadding,
} from '../../components';
import { spacing } from '../../theme';
import { BusinessLinks } from './BusinessLinks';
import { OrderCard } from './card/OrderCard';
import type { Segment } from './segments';
import type { OpenOrderSheet } from './sheets/OrderSheets';
import { usePressLock } from './usePressLock';

const EMPTY_STATES = {
  new: { icon: 'bell-ring-outline', palette: 'terracotta' },
  closed: { icon: 'store-clock-outline', palette: 'blue' },
  kitchen: { icon: 'pot-steam-outline', palette: 'saffron' },
  ready: { icon: 'shopping-outline', palette: 'green' },
} as const;

type BoardListProps = {
  restaurant: ManagedRestaurant;
  segment: Segment;
  orders: readonly OrderRead[];
  notices: ReactNode;
  onOpenSheet: OpenOrderSheet;
};

export function BoardList({ restaurant, segment, orders, notices, onOpenSheet }: BoardListProps) {
  const { t } = useTranslation('board');
  const padding = useScreenPadding();
  const { isLocked, lockPresses } = usePressLock();
  // Orders leave the last segment for the history and the statements.
  const links = segment === 'ready' && <BusinessLinks />;

  if (orders.length === 0) {
    const isClosed = segment === 'new' && restaurant.openState.status !== 'open';
    const state = isClosed ? 'closed' : segment;
    return (
      <ScreenContent>
        {notices}
        {restaurant.missingSteps.length === 0 && (
          <EmptyState
            {...EMPTY_STATES[state]}
            title={t(`empty.${state}.title`)}
            message={t(`empty.${state}.message`)}
          />
        )}
        {links}
      </ScreenContent>
    );
  }

  const firstOnTheWayIndex = orders.findIndex(order => order.status === 'picked_up');
  return (
    <FlashList
      data={orders}
      keyExtractor={order => order.id}
      renderItem={({ item: order, index }) => (
        <Column gap="md" style={[styles.row, isLocked && styles.locked]}>
          {index === firstOnTheWayIndex && <SectionHeader title={t('onTheWay')} />}
          {/* The key keeps a recycled row from inheriting another order's pending request. */}
          <OrderCard
            key={order.id}
            order={order}
            isNewest={segment === 'new' && index === orders.length - 1}
            onOpenSheet={onOpenSheet}
            onCommand={lockPresses}
          />
        </Column>
      )}
      ListHeaderComponent={
        // The empty view makes `gap` add a top margin only when there is a notice.
        <Column gap="md">
          <View />
          {notices}
        </Column>
      }
      ListFooterComponent={<View style={styles.row}>{links}</View>}
      contentContainerStyle={{ ...padding, paddingTop: spacing.xs }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  locked: { pointerEvents: 'none' },
});
