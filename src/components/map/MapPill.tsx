import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, maxFontScales, radius, shadows, sizes } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

type MapPillProps = {
  label: string;
  icon?: IconName;
  color?: ColorName;
  iconColor?: ColorName;
  onPress?: () => void;
};

/** A white label or button over a map or an image. */
export function MapPill({ label, icon, color, iconColor = color, onPress }: MapPillProps) {
  const pill = (
    <View style={styles.pill}>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.mapControl,
  },
  label: { flexShrink: 1 },
});
