import type { EdgePadding, LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '../../lib/coordinate';
import type { MapCamera } from '../../services/DeliveryMap';

const KM_PER_DEGREE = 111.2;
/** Keeps a single point, or a courier at the door, from zooming in to a blank map. */
const MIN_FIT_SPAN_KM = 0.5;
/** Leaves room for the markers at the edges. */
const FIT_MARGIN_FACTOR = 1.5;
const MAX_PADDING_RATIO = 0.8;

export function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function createSquareRegion(center: Coordinate, spanKm: number): Region {
  const latitudeDelta = spanKm / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((center.lat * Math.PI) / 180);
  return { ...convertToLatLng(center), latitudeDelta, longitudeDelta };
}

function getRange(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns undefined when `camera` has no coordinate to fit. */
export function getCameraRegion(camera: MapCamera): Region | undefined {
  if (camera.type === 'center') {
    return createSquareRegion(camera.coordinate, camera.spanKm);
  }
  if (camera.coordinates.length === 0) {
    return undefined;
  }
  const latRange = getRange(camera.coordinates.map(({ lat }) => lat));
  const lngRange = getRange(camera.coordinates.map(({ lng }) => lng));
  const smallest = createSquareRegion(
    { lat: latRange.middle, lng: lngRange.middle },
    MIN_FIT_SPAN_KM,
  );
  return {
    ...smallest,
    latitudeDelta: Math.max(smallest.latitudeDelta, latRange.span * FIT_MARGIN_FACTOR),
    longitudeDelta: Math.max(smallest.longitudeDelta, lngRange.span * FIT_MARGIN_FACTOR),
  };
}

/** Shrinks `insets` when they cover the map, because Google Maps throws if no area remains. */
export function getMapPadding(
  { top, bottom }: { top: number; bottom: number },
  mapHeight: number,
): EdgePadding {
  const maxPadding = mapHeight * MAX_PADDING_RATIO;
  const scale = top + bottom > maxPadding ? maxPadding / (top + bottom) : 1;
  return { top: top * scale, bottom: bottom * scale, left: 0, right: 0 };
}
