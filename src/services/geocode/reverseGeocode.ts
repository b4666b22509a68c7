import { type Coordinate, getDistanceKm } from '../../lib/coordinate';
import type { Locality } from '../GeocodeService';
import { CITIES, NEIGHBOURHOODS } from './localities';
import { isInMorocco } from './moroccoOutline';

const NEIGHBOURHOOD_RADIUS_KM = 3;

function findNearest(localities: Locality[], coordinate: Coordinate): Locality {
  return localities.reduce((nearest, locality) =>
    getDistanceKm(coordinate, locality) < getDistanceKm(coordinate, nearest) ? locality : nearest,
  );
}

export function reverseGeocode(coordinate: Coordinate): Locality | null {
  if (!isInMorocco(coordinate)) {
    return null;
  }
  // A large city's outskirts can be nearer to the next town's centre than to its own, so the
  // neighbourhoods take part in choosing the city.
  const { city } = findNearest([...CITIES, ...NEIGHBOURHOODS], coordinate);
  const neighbourhoods = NEIGHBOURHOODS.filter(
    locality =>
      locality.city === city && getDistanceKm(coordinate, locality) <= NEIGHBOURHOOD_RADIUS_KM,
  );
  return findNearest(
    neighbourhoods.length > 0 ? neighbourhoods : CITIES.filter(locality => locality.city === city),
    coordinate,
  );
}
