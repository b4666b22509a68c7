import type { Locality } from '../GeocodeService';
import { CITY_ROWS } from './cities';
import { foldName } from './foldName';
import { NEIGHBOURHOOD_ROWS } from './neighbourhoods';

function createId(latinName: string): string {
  return foldName(latinName).join('-');
}

export const CITIES: Locality[] = CITY_ROWS.map(([latin, arabic, lat, lng]) => ({
  id: createId(latin),
  city: { latin, arabic },
  neighbourhood: null,
  lat,
  lng,
}));

export const NEIGHBOURHOODS: Locality[] = CITIES.flatMap(({ id, city }) =>
  (NEIGHBOURHOOD_ROWS[city.latin] ?? []).map(([latin, arabic, lat, lng]) => ({
    id: `${id}/${createId(latin)}`,
    city,
    neighbourhood: { latin, arabic },
    lat,
    lng,
  })),
);
