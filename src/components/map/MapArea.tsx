import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme';

type MapAreaProps = {
  /** The map, styled with `StyleSheet.absoluteFill`, and a CenterPin if it has one. */
  children: ReactNode;
  topStart?: ReactNode;
  topEnd?: ReactNode;
  bottomEnd?: ReactNode;
  /** The height that the map keeps before the panel starts to scroll. */
  minHeight?: number;
};

/** Fills the space above a MapPanel and extends under the panel's rounded corners. */
export function MapArea({ children, topStart, topEnd, bottomEnd, minHeight = 150 }: MapAreaProps) {
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.area, { minHeight }]}>
      {children}
      <View style={[styles.topControls, { top }]}>
        <View style={styles.control}>{topStart}</View>
        <View style={styles.control}>{topEnd}</View>
      </View>
      <View style={styles.bottomControl}>{bottomEnd}</View>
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
  control: { flexShrink: 1 },
  bottomControl: { position: 'absolute', end: spacing.lg, bottom: radius.sheet + spacing.xl },
});
