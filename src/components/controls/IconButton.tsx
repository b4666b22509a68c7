import { StyleSheet, View } from 'react-native';

import { type ColorName, opacities, radius, shadows, sizes, type Tone } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { IconCircle } from '../base/IconCircle';
import { Touchable } from '../base/Touchable';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** 'surface' has a shadow, for a map or an image. 'plain' has no circle. */
  tone?: Tone | 'plain';
  /** The icon colour of the 'plain' tone. */
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone = 'neutral',
  color = 'textSecondary',
  size = 40,
  isDisabled = false,
}: IconButtonProps) {
  // The negative margin keeps the touch target from taking more layout space than the circle.
  const margin = Math.min(0, (size - sizes.touchTarget) / 2);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, { margin }]}
    >
      <View style={[tone === 'surface' && styles.elevated, isDisabled && styles.disabled]}>
        {tone === 'plain' ? (
          <Icon name={icon} size={22} color={color} />
        ) : (
          <IconCircle icon={icon} tone={tone} size={size} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  elevated: { borderRadius: radius.full, boxShadow: shadows.mapControl },
  disabled: { opacity: opacities.disabled },
});
