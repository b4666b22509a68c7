import type { Coordinate } from '../../lib/coordinate';
import type { Locality } from '../../services/GeocodeService';
import { createPersistedStore } from '../../services/persistedStore';

/** The point from which restaurants are listed. */
export type BrowsingLocation = {
  coordinate: Coordinate;
  locality: Locality;
  /** A `device` location is refreshed at each launch; a `manual` one stays as chosen. */
  source: 'device' | 'manual';
};

const useBrowsingLocationStore = createPersistedStore<{ location: BrowsingLocation | null }>(
  'browsingLocation',
  () => ({ location: null }),
);

export function useBrowsingLocation(): BrowsingLocation | null {
  return useBrowsingLocationStore(state => state.location);
}

export function getBrowsingLocation(): BrowsingLocation | null {
  return useBrowsingLocationStore.getState().location;
}

export function setBrowsingLocation(location: BrowsingLocation): void {
  useBrowsingLocationStore.setState({ location });
}
