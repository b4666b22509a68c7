import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

/** The eight-point zellige star in a box of 50 × 50. */
export const STAR_POINTS =
  '25,0 32.32,7.32 42.68,7.32 42.68,17.68 50,25 42.68,32.32 42.68,42.68 32.32,42.68 25,50 17.68,42.68 7.32,42.68 7.32,32.32 0,25 7.32,17.68 7.32,7.32 17.68,7.32';

type StarProps = { size: number; fill: string; children: ReactNode };

export function Star({ size, fill, children }: StarProps) {
  return (
    <View aria-hidden style={[styles.star, { width: size, height: size }]}>
      <Svg viewBox="0 0 50 50" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Polygon points={STAR_POINTS} fill={fill} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
