import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirection } from '../../i18n';
import { colors, durationsMs, opacities, radius, sizes } from '../../theme';
import { Touchable } from '../base/Touchable';
import { SELECTION_TRANSITION } from './selectionTransition';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: durationsMs.toggle, easing: Easing.out(Easing.ease) };

type SwitchProps = {
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
};

/** Drawn here because the platform switch follows the phone's direction, not the app's. */
export function Switch({ value, onChange, accessibilityLabel, isDisabled = false }: SwitchProps) {
  const travel = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, THUMB_TIMING) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Animated.View
        style={[
          styles.track,
          value && styles.checked,
          isDisabled && styles.disabled,
          SELECTION_TRANSITION,
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -2 },
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  checked: { backgroundColor: colors.success },
  disabled: { opacity: opacities.disabled },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.surface },
});
