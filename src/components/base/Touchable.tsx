import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, opacities } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.98;

type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

/** A pressable that fades while pressed and, unless motion is reduced, shrinks. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.value * (1 - opacities.pressed),
    transform: [{ scale: 1 - pressProgress.value * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.press }))}
      {...props}
    />
  );
}
