import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Mask,
  Path,
  Pattern,
  Polygon,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors } from '../../theme';
import { STAR_POINTS } from './Star';

const TILE_UNITS = 50;
const CORNER_DIAMONDS = 'M0 0h4L0 4zM50 0v4l-4-4zM0 50v-4l4 4zM50 50h-4l4-4z';

type ZelligePatternProps = {
  color: string;
  tileSize: number;
  /** Fades the pattern in from its left edge to its right edge. */
  isFading?: boolean;
};

/** Fills its parent. */
export function ZelligePattern({ color, tileSize, isFading }: ZelligePatternProps) {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.pattern]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={`${id}tile`}
            patternUnits="userSpaceOnUse"
            width={tileSize}
            height={tileSize}
          >
            <G transform={`scale(${tileSize / TILE_UNITS})`}>
              <Polygon points={STAR_POINTS} fill="none" stroke={color} strokeWidth={1.13} />
              <Polygon points={STAR_POINTS} fill={color} transform="translate(15 15) scale(0.4)" />
              <Path d={CORNER_DIAMONDS} fill={color} />
            </G>
          </Pattern>
          <LinearGradient id={`${id}fade`}>
            <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.surface} />
          </LinearGradient>
          <Mask id={`${id}mask`}>
            <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
          </Mask>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          fill={`url(#${id}tile)`}
          mask={isFading ? `url(#${id}mask)` : undefined}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { pointerEvents: 'none' },
});
