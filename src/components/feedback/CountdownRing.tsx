import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../theme';
import { Text } from '../base/Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SIZE = 84;
const STROKE_WIDTH = 7;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const URGENT_SECONDS = 10;
const TICK_MS = 1000;

type CountdownRingProps = { remainingSeconds: number; totalSeconds: number };

/** The caller updates `remainingSeconds` each second; the ring drains between updates. */
export function CountdownRing({ remainingSeconds, totalSeconds }: CountdownRingProps) {
  const { t } = useTranslation();
  const elapsedLength = CIRCUMFERENCE * Math.max(0, 1 - remainingSeconds / totalSeconds);
  const dashOffset = useSharedValue(elapsedLength);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.value }));
  const isUrgent = remainingSeconds <= URGENT_SECONDS;

  useEffect(() => {
    dashOffset.set(withTiming(elapsedLength, { duration: TICK_MS, easing: Easing.linear }));
  }, [dashOffset, elapsedLength]);

  return (
    <View accessible role="timer" style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.divider} />
          <AnimatedCircle
            {...RING}
            stroke={isUrgent ? colors.error : colors.brand}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Text variant="title" color={isUrgent ? 'error' : 'textPrimary'}>
        {`${remainingSeconds}\u00A0${t('units.second')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
