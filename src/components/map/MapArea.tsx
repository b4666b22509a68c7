import { type ReactNode, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../../theme';

const BOTTOM_CONTROL_OFFSET = radius.sheet + spacing.xl;

type MapAreaProps = {
  /** The map, styled with `StyleSheet.absoluteFill`, and a CenterPin if it has one. */
  children: ReactNode;
  topStart?: ReactNode;
  topEnd?: ReactNode;
  bottomEnd?: ReactNode;
  /** The height that the map keeps before the panel starts to scroll. */
  minHeight?: DimensionValue;
};

/** Fills the space above a MapPanel and extends under the panel's rounded corners. */
export function MapArea({ children, topStart, topEnd, bottomEnd, minHeight = 150 }: MapAreaProps) {
  const top = useSafeAreaInsets().top + spacing.sm;
  const [height, setHeight] = useState(Infinity);
  // The keyboard can leave too little height for two rows of controls.
  const hasBottomRow = height >= top + 2 * sizes.touchTarget + BOTTOM_CONTROL_OFFSET;
  return (
    <View
      style={[styles.area, { minHeight }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
      <View style={[styles.topControls, { top }]}>
        <View style={styles.startControl}>{topStart}</View>
        <View style={styles.endControl}>{topEnd}</View>
      </View>
      {hasBottomRow && <View style={styles.bottomControl}>{bottomEnd}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginBottom: -radius.sheet, overflow: 'hidden' },
  topControls: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  startControl: { flexShrink: 1 },
  endControl: { maxWidth: '80%' },
  bottomControl: { position: 'absolute', end: spacing.lg, bottom: BOTTOM_CONTROL_OFFSET },
});
