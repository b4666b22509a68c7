import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, MapMarker } from '../../components';
import type { Coordinate } from '../../lib/coordinate';
import type { MapCamera } from '../../services/DeliveryMap';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';

const SINGLE_POINT_SPAN_KM = 0.8;

type MapPoint = Coordinate & { kind: ComponentProps<typeof MapMarker>['kind'] };

type MapCardProps = { points: [MapPoint, ...MapPoint[]]; children: ReactNode };

/** A still map over a caption row. Each of `points` has a different `kind`. */
export function MapCard({ points, children }: MapCardProps) {
  const { t } = useTranslation('admin');
  const { DeliveryMap } = useServices();
  const markers = points.map(({ kind, lat, lng }) => ({
    id: kind,
    coordinate: { lat, lng },
    content: <MapMarker kind={kind} halo={points.length === 1 ? 'small' : undefined} />,
  }));
  const [{ lat, lng }] = points;
  const camera: MapCamera =
    points.length === 1
      ? { type: 'center', coordinate: { lat, lng }, spanKm: SINGLE_POINT_SPAN_KM }
      : { type: 'fit', coordinates: markers.map(marker => marker.coordinate) };

  return (
    <Card padding="none">
      <DeliveryMap
        camera={camera}
        markers={markers}
        isInteractive={false}
        accessibilityLabel={t('map')}
        style={styles.map}
      />
      <View style={styles.caption}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 188 },
  caption: { paddingHorizontal: spacing.lg },
});
