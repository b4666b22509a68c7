import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing } from '../../theme';
import { getBottomPadding, useBottomInset } from './useBottomInset';

type ScreenFooterProps = {
  children: ReactNode;
  /** No shadow or rounding, on a white screen or panel. */
  isFlat?: boolean;
};

export function ScreenFooter({ children, isFlat }: ScreenFooterProps) {
  const paddingBottom = getBottomPadding(useBottomInset());
  return (
    <View style={[styles.footer, !isFlat && styles.elevated, { paddingBottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  elevated: {
    borderTopStartRadius: radius.footer,
    borderTopEndRadius: radius.footer,
    boxShadow: shadows.footer,
  },
});
