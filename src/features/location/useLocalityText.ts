import { useMemo } from 'react';

import { useLanguage } from '../../i18n';
import type { Coordinate } from '../../lib/coordinate';
import { useServices } from '../../services/ServicesContext';
import { formatLocality } from './localityText';

/** The reverse-geocoded text of a coordinate, or null when it is outside Morocco. */
export function useLocalityText({ lat, lng }: Coordinate): string | null {
  const { geocodeService } = useServices();
  const language = useLanguage();
  const locality = useMemo(
    () => geocodeService.reverseGeocode({ lat, lng }),
    [geocodeService, lat, lng],
  );
  return locality && formatLocality(locality, language);
}
