import type { ZoneSummary } from '../../../api/generated';
import { type Coordinate, getDistanceKm } from '../../../lib/coordinate';

export function getZoneCenter(zone: ZoneSummary): Coordinate {
  return { lat: zone.centerLat, lng: zone.centerLng };
}

/** Returns each zone with the distance from its centre to `pin`, nearest first. */
export function rankZones(
  zones: readonly ZoneSummary[],
  pin: Coordinate,
): { zone: ZoneSummary; distanceKm: number }[] {
  return zones
    .map(zone => ({ zone, distanceKm: getDistanceKm(pin, getZoneCenter(zone)) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
