import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Lower, for a line of text. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ label, tone = 'neutral', icon, isInline, style }: BadgeProps) {
  const { background, foreground } = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        isInline && styles.inline,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="caption" weight="semiBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
  },
  inline: { minHeight: 22 },
  label: { flexShrink: 1 },
});
