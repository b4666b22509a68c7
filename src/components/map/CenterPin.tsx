import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Badge } from '../feedback/Badge';
import { Halo } from './MapMarker';

const PIN_SIZE = 56;
// The glyph's tip is 2 units above the bottom of its 24-unit box.
const TIP_OFFSET = (PIN_SIZE * 2) / 24;
const HINT_HEIGHT = 30;

/** A fixed pin whose tip is at the centre of its parent, while the map moves under it. */
export function CenterPin({ hint }: { hint?: string }) {
  const [height, setHeight] = useState(Infinity);
  const topControlsBottom = useSafeAreaInsets().top + spacing.sm + sizes.touchTarget;
  const isHintClear = height / 2 + TIP_OFFSET - PIN_SIZE - HINT_HEIGHT >= topControlsBottom;
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Halo size={68} />
      <View style={styles.pin}>
        {hint && isHintClear ? <Badge tone="inverse" label={hint} /> : null}
        <Icon name="map-marker" size={PIN_SIZE} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    bottom: '50%',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -TIP_OFFSET,
  },
});
