import type { Coordinate } from '../../lib/coordinate';
import { useBrowsingLocation } from './browsingLocationStore';

const CASABLANCA_CENTER: Coordinate = { lat: 33.5883, lng: -7.6114 };

/** Where the pin starts when a form has no saved coordinate. */
export function useInitialPin(): Coordinate {
  return useBrowsingLocation()?.coordinate ?? CASABLANCA_CENTER;
}
