import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Badge } from '../feedback/Badge';
import { Halo } from './MapMarker';

const PIN_SIZE = 56;
// The glyph's tip is 2 units above the bottom of its 24-unit box.
const TIP_OFFSET = (PIN_SIZE * 2) / 24;

/** A fixed pin whose tip is at the centre of its parent, while the map moves under it. */
export function CenterPin({ hint }: { hint?: string }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Halo size={68} />
      <View style={styles.pin}>
        {hint ? <Badge tone="inverse" label={hint} /> : null}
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
