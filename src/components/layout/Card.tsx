import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, shadows, spacing } from '../../theme';
import { Touchable } from '../base/Touchable';
import { DividedList } from './Stack';

type CardProps = {
  children: ReactNode;
  /** 'inset' is the flat grey panel inside a sheet or another card. */
  variant?: 'elevated' | 'inset';
  padding?: 'none' | 'md' | 'lg';
  isHighlighted?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  variant = 'elevated',
  padding = variant === 'inset' ? 'md' : 'lg',
  isHighlighted,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const cardStyle = [
    styles[variant],
    padding === 'none' ? styles.clipped : { padding: spacing[padding], gap: spacing.md },
    isHighlighted && styles.highlighted,
    style,
  ];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.elevated, styles.list]}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  elevated: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  inset: { borderRadius: radius.input, backgroundColor: colors.background },
  clipped: { overflow: 'hidden' },
  highlighted: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  list: { paddingHorizontal: spacing.lg },
});
