import type { Coordinate } from '../lib/coordinate';

export type LocalityName = { latin: string; arabic: string };

/** A city, or one of its neighbourhoods. */
export type Locality = Coordinate & {
  id: string;
  city: LocalityName;
  neighbourhood: LocalityName | null;
};

export interface GeocodeService {
  /** Matches names in either script. An empty `query` returns the largest cities. */
  searchLocalities(query: string): Locality[];
  /** Returns the nearest locality, or null when `coordinate` is outside Morocco. */
  reverseGeocode(coordinate: Coordinate): Locality | null;
}
