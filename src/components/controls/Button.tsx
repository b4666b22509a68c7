import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, maxFontScales, radius, sizes, spacing, tones } from '../../theme';
import { CountBubble } from '../base/CountBubble';
import { Icon, type IconName } from '../base/Icon';
import { joinLabels } from '../base/joinLabels';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const VARIANT_COLORS = {
  primary: tones.filled,
  tonal: tones.primary,
  neutral: { background: 'surfaceVariant', foreground: 'textPrimary' },
  danger: tones.error,
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;
const DISABLED_COLORS = { background: 'divider', foreground: 'textSecondary' } as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'compact' | 'regular' | 'large';
  icon?: IconName;
  /** Formatted text at the end; the label then moves to the start. */
  amount?: string;
  count?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  amount,
  count,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const textProps = {
    variant: size === 'compact' ? 'label' : 'subtitle',
    color: foreground,
    maxFontSizeMultiplier: maxFontScales.button,
  } as const;
  const hasAmount = amount !== undefined;
  // With a count, the platform builds the name from the visible text.
  const defaultLabel = count === undefined ? joinLabels(label, amount) : undefined;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? defaultLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        count !== undefined && styles.withCount,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View
        style={[
          styles.content,
          hasAmount && count === undefined && styles.wrapping,
          isLoading && styles.hidden,
        ]}
      >
        {count !== undefined && <CountBubble count={count} variant="button" />}
        {icon && <Icon name={icon} color={foreground} />}
        <Text
          {...textProps}
          align={hasAmount ? 'start' : 'center'}
          style={[styles.label, hasAmount && styles.labelBeforeAmount]}
        >
          {label}
        </Text>
        {hasAmount && <Text {...textProps}>{amount}</Text>}
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 88,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  compact: { minHeight: sizes.touchTarget, paddingStart: spacing.lg, paddingEnd: spacing.lg },
  regular: { minHeight: sizes.control, paddingStart: 20, paddingEnd: 20 },
  large: { minHeight: 64, paddingStart: spacing.xl, paddingEnd: spacing.xl },
  withCount: { paddingStart: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  // With large text, the amount moves to a second line so that a one-word label stays whole.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  labelBeforeAmount: { flexGrow: 1 },
});
