import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, maxFontScales, radius, spacing } from '../../theme';
import { Text } from './Text';

const PEAK_SCALE = 1.15;

type CountBubbleProps = { count: number | string; variant: 'tab' | 'button' };

export function CountBubble({ count, variant }: CountBubbleProps) {
  const scale = useSharedValue(1);
  const previousCount = useRef(count);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    if (previousCount.current !== count) {
      previousCount.current = count;
      const timing = { duration: durationsMs.press };
      scale.set(withSequence(withTiming(PEAK_SCALE, timing), withTiming(1, timing)));
    }
  }, [count, scale]);

  return (
    <Animated.View style={[styles.bubble, styles[variant], scaleStyle]}>
      <Text
        variant={variant === 'tab' ? 'caption' : 'label'}
        weight="semiBold"
        maxFontSizeMultiplier={maxFontScales.bar}
        color={variant === 'tab' ? 'textInverse' : 'primaryText'}
      >
        {count}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
  tab: { minWidth: 18, minHeight: 18, backgroundColor: colors.primary },
  button: { minWidth: 28, minHeight: 28, backgroundColor: colors.surface },
});
