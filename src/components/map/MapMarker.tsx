import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Badge } from '../feedback/Badge';

const KINDS = {
  restaurant: { icon: 'storefront', color: 'surfaceInverse', size: 40 },
  destination: { icon: 'home', color: 'success', size: 40 },
  courier: { icon: 'moped', color: 'primary', size: 48 },
  center: { icon: 'map-marker', color: 'primary', size: 40 },
} as const;
const HALO_SIZES = { small: [84], large: [220, 120] } as const;
const LABEL_HEIGHT = 40;

export function Halo({ size }: { size: number }) {
  return <View style={[styles.halo, { width: size, height: size }]} />;
}

type MapMarkerProps = {
  kind: keyof typeof KINDS;
  halo?: keyof typeof HALO_SIZES;
  /** Grey, for a position that is old or offline. */
  isStale?: boolean;
  /** A warning above the marker, such as the time of the last position. */
  label?: string;
};

/** Symmetric around its circle, and large enough for its halo, since Android clips a marker. */
export function MapMarker({ kind, halo, isStale, label }: MapMarkerProps) {
  const { icon, color, size } = KINDS[kind];
  const haloSizes = halo ? HALO_SIZES[halo] : [];
  const extent = Math.max(size + spacing.xl, ...haloSizes);
  const backgroundColor = colors[isStale ? 'textSecondary' : color];

  return (
    <View style={[styles.centered, { minWidth: extent, minHeight: extent }]}>
      {haloSizes.map(haloSize => (
        <Halo key={haloSize} size={haloSize} />
      ))}
      {label ? (
        <View style={[styles.centered, styles.labelSlot]}>
          <Badge tone="warning" icon="clock-alert-outline" label={label} />
        </View>
      ) : null}
      <View
        style={[styles.centered, styles.circle, { width: size, height: size, backgroundColor }]}
      >
        <Icon name={icon} size={size / 2} color="textInverse" isDirectionFixed />
      </View>
      {label ? <View style={styles.labelSlot} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.full,
    boxShadow: shadows.mapControl,
  },
  halo: {
    position: 'absolute',
    borderRadius: radius.full,
    backgroundColor: colors.brand,
    opacity: 0.16,
  },
  labelSlot: { height: LABEL_HEIGHT },
});
