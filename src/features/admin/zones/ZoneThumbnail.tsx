import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { ZoneSummary } from '../../../api/generated';
import { colors, radius } from '../../../theme';

const SIZE = 72;
const CENTER = SIZE / 2;
const MAX_CIRCLE_RADIUS = 33;
/** The radius at which the circle has 63% of its largest size, so that 1 to 15 km all differ. */
const CIRCLE_SCALE_KM = 3.5;
const SIDE_STREETS = 'M-16 8h104M-16 24h104M-16 56h104M-16 72h104M4-16v104M22-16v104M62-16v104';
const MAIN_STREETS = 'M-16 41h104M44-16v104M-8 80 80-4';

/** A drawing, because a list of live maps scrolls badly. The centre sets the angle of its streets. */
export function ZoneThumbnail({ zone }: { zone: ZoneSummary }) {
  const angleDegrees = Math.round(Math.abs(zone.centerLat + zone.centerLng) * 10_000) % 360;
  const circleRadius = MAX_CIRCLE_RADIUS * (1 - Math.exp(-zone.radiusKm / CIRCLE_SCALE_KM));
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE}>
        <G transform={`rotate(${angleDegrees} ${CENTER} ${CENTER})`}>
          <Rect x={4} y={-8} width={18} height={32} fill={colors.successContainer} />
          <Path d={SIDE_STREETS} stroke={colors.surface} strokeWidth={1.5} />
          <Path d={MAIN_STREETS} stroke={colors.surface} strokeWidth={3.5} />
        </G>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={circleRadius}
          fill={colors.brand}
          fillOpacity={0.14}
          stroke={colors.brand}
          strokeWidth={1.5}
        />
        <Circle cx={CENTER} cy={CENTER} r={3} fill={colors.brand} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.input, backgroundColor: colors.divider },
});
