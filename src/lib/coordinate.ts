/** A WGS 84 position in degrees, with the field names of the API. */
export type Coordinate = { lat: number; lng: number };

const KM_PER_DEGREE = 111.2;

/** Equirectangular approximation, accurate over the short distances within a city. */
export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const lngScale = Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * lngScale);
}
