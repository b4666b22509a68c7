import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  endIcon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  onPress,
  icon,
  endIcon,
  color = 'primaryText',
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: TextButtonProps) {
  const foreground = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // The target extends into the margin, so that a short label still aligns with either edge.
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  label: { flexShrink: 1 },
});
