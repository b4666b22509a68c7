import { useState } from 'react';

import type { Coordinate } from '../../lib/coordinate';
import type { Locality } from '../../services/GeocodeService';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';

export type PositionFailure = 'denied' | 'blocked' | 'unavailable' | 'outsideMorocco';

type PositionResult =
  { status: 'found'; coordinate: Coordinate; locality: Locality } | { status: PositionFailure };

async function readPosition({
  locationService,
  geocodeService,
}: Services): Promise<PositionResult> {
  const permission = await locationService.requestPermission('whenInUse');
  if (permission !== 'granted') {
    return { status: permission };
  }
  const coordinate = await locationService.getCurrentPosition();
  const locality = geocodeService.reverseGeocode(coordinate);
  return locality ? { status: 'found', coordinate, locality } : { status: 'outsideMorocco' };
}

/** `requestPosition` asks for the permission if needed, takes one fix and never rejects. */
export function useCurrentPosition() {
  const services = useServices();
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition(): Promise<PositionResult> {
    setIsLocating(true);
    const result = await readPosition(services).catch(() => ({ status: 'unavailable' as const }));
    setIsLocating(false);
    return result;
  }

  return { requestPosition, isLocating };
}
