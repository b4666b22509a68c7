import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, MapArea, MapMarker } from '../../components';
import type { Coordinate } from '../../lib/coordinate';
import type { MapCamera, MapMarkerDefinition, MapRoute } from '../../services/DeliveryMap';
import { useServices } from '../../services/ServicesContext';
import { radius, sizes } from '../../theme';

type Route = {
  restaurant: Coordinate;
  destination: Coordinate;
  courier: Coordinate | null;
  isPickedUp: boolean;
};

type RouteMapProps = Route & {
  courierMarker: ReactElement;
  /** Highlights the leg from the restaurant to the destination before pickup, as an offer does. */
  isDropLegHighlighted?: boolean;
  accessibilityLabel: string;
  minHeight?: number;
  topStart?: ReactNode;
  topEnd?: ReactNode;
};

function toCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat, lng };
}

function buildLegs(route: Route, isDropLegCurrent: boolean): MapRoute[] {
  const { restaurant, destination, courier, isPickedUp } = route;
  const dropLeg = {
    id: 'drop',
    from: isPickedUp && courier ? courier : restaurant,
    to: destination,
    isCurrentLeg: isDropLegCurrent,
  };
  return courier === null
    ? [dropLeg]
    : [{ id: 'pickup', from: courier, to: restaurant, isCurrentLeg: !isDropLegCurrent }, dropLeg];
}

/** A MapArea with the restaurant, the destination, the courier and the legs between them. */
export function RouteMap(props: RouteMapProps) {
  const { t } = useTranslation('orders');
  const { DeliveryMap } = useServices();
  const { top } = useSafeAreaInsets();
  // Once the user pans, the camera stops following the courier until they recentre it.
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  const [recenterCount, setRecenterCount] = useState(0);

  const { isPickedUp, isDropLegHighlighted = isPickedUp } = props;
  const restaurant = toCoordinate(props.restaurant);
  const destination = toCoordinate(props.destination);
  const courier = props.courier && toCoordinate(props.courier);
  const markers: MapMarkerDefinition[] = [
    {
      id: 'restaurant',
      coordinate: restaurant,
      content: <MapMarker kind="restaurant" halo={courier ? undefined : 'small'} />,
    },
    { id: 'destination', coordinate: destination, content: <MapMarker kind="destination" /> },
    ...(courier ? [{ id: 'courier', coordinate: courier, content: props.courierMarker }] : []),
  ];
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
      minHeight={props.minHeight}
      topStart={props.topStart}
      topEnd={props.topEnd}
      bottomEnd={
        frozenCamera && (
          <IconButton
            icon="crosshairs-gps"
            tone="surface"
            accessibilityLabel={t('recenterMap')}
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
        routes={buildLegs({ restaurant, destination, courier, isPickedUp }, isDropLegHighlighted)}
        insets={{ top: top + (props.topStart ? sizes.control : 0), bottom: radius.sheet }}
        onCenterChange={() => setFrozenCamera(camera)}
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
    </MapArea>
  );
}
