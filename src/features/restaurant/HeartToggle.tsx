import { StyleSheet, View } from 'react-native';

import { IconCircle, Touchable } from '../../components';
import { radius, shadows, sizes, type Tone } from '../../theme';

type HeartToggleProps = {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** The tone when unchecked. */
  tone: Tone;
  size?: number;
};

export function HeartToggle({
  accessibilityLabel,
  isChecked,
  onChange,
  tone,
  size = 40,
}: HeartToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, { margin: (size - sizes.touchTarget) / 2 }]}
    >
      <View style={tone === 'surface' && styles.elevated}>
        <IconCircle
          icon={isChecked ? 'heart' : 'heart-outline'}
          tone={isChecked ? 'filled' : tone}
          size={size}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  elevated: { borderRadius: radius.full, boxShadow: shadows.card },
});
