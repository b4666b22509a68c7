import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

/** The bottom safe area that a screen must clear: 0 in a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}

/** The space under the last control of a footer, panel or sheet. */
export function getBottomPadding(bottomInset: number): number {
  return Math.max(bottomInset + spacing.sm, spacing.lg);
}
