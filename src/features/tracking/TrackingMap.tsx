import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { OrderRead } from '../../api/generated';
import { BackButton, IconButton, joinLabels, MapArea, MapMarker, MapPill } from '../../components';
import type { Coordinate } from '../../lib/coordinate';
import { useAppNavigation } from '../../lib/navigation';
import type { MapCamera, MapMarkerDefinition, MapRoute } from '../../services/DeliveryMap';
import { useServices } from '../../services/ServicesContext';
import { radius, sizes } from '../../theme';
import { useLastSeenText } from './useLastSeenText';

const MIN_MAP_HEIGHT = 220;

type Waypoints = { restaurant: Coordinate; destination: Coordinate; courier: Coordinate | null };

function toCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat, lng };
}

function buildRoutes(
  { restaurant, destination, courier }: Waypoints,
  isPickedUp: boolean,
): MapRoute[] {
  if (courier === null) {
    return [{ id: 'drop', from: restaurant, to: destination, isCurrentLeg: isPickedUp }];
  }
  return [
    { id: 'pickup', from: courier, to: restaurant, isCurrentLeg: !isPickedUp },
    {
      id: 'drop',
      from: isPickedUp ? courier : restaurant,
      to: destination,
      isCurrentLeg: isPickedUp,
    },
  ];
}

export function TrackingMap({ order, address }: { order: OrderRead; address: Coordinate }) {
  const { t } = useTranslation(['tracking', 'orders']);
  const navigation = useAppNavigation();
  const { DeliveryMap } = useServices();
  const { top } = useSafeAreaInsets();
  const lastSeenText = useLastSeenText(order.courierPosition);
  // Once the customer pans, the camera stops following the courier until they recentre it.
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  const [recenterCount, setRecenterCount] = useState(0);

  const restaurant = toCoordinate(order.restaurant);
  const destination = toCoordinate(address);
  const courier = order.courierPosition && toCoordinate(order.courierPosition);
  const markers: MapMarkerDefinition[] = [
    {
      id: 'restaurant',
      coordinate: restaurant,
      content: <MapMarker kind="restaurant" halo={courier ? undefined : 'small'} />,
    },
    { id: 'destination', coordinate: destination, content: <MapMarker kind="destination" /> },
  ];
  if (courier) {
    const isStale = lastSeenText !== undefined || !order.isLiveTrackingAvailable;
    markers.push({
      id: 'courier',
      coordinate: courier,
      content: (
        <MapMarker
          kind="courier"
          halo={isStale ? undefined : 'small'}
          isStale={isStale}
          label={lastSeenText}
        />
      ),
    });
  }
  const camera: MapCamera = frozenCamera ?? {
    type: 'fit',
    coordinates: markers.map(marker => marker.coordinate),
  };

  function recenterMap() {
    setFrozenCamera(null);
    setRecenterCount(recenterCount + 1);
  }

  return (
    <MapArea
      minHeight={top + MIN_MAP_HEIGHT}
      topStart={<BackButton tone="surface" onPress={navigation.goBack} />}
      topEnd={<MapPill label={t('orders:title', { number: order.number })} />}
      bottomEnd={
        frozenCamera && (
          <IconButton
            icon="crosshairs-gps"
            tone="surface"
            accessibilityLabel={t('map.recenter')}
            onPress={recenterMap}
          />
        )
      }
    >
      <DeliveryMap
        // The map applies a camera only when its values change, which a still courier's do not.
        key={recenterCount}
        camera={camera}
        markers={markers}
        routes={buildRoutes({ restaurant, destination, courier }, order.status === 'picked_up')}
        insets={{ top: top + sizes.control, bottom: radius.sheet }}
        onCenterChange={() => setFrozenCamera(camera)}
        accessibilityLabel={joinLabels(t('map.label'), lastSeenText)}
        style={StyleSheet.absoluteFill}
      />
    </MapArea>
  );
}
