import axios from 'axios';

import type { LocationFix, TrackingOptions } from '../../src/services/LocationTracker';
import type { FakePhone } from './fakePhone';
import { calculateHeading, moveTowards } from './map/projection';

export const FIX_INTERVAL_SECONDS = 2;

type Ping = LocationFix & { at: string };
type UploadResponse = { background_geolocation?: string[][] | null };

/**
 * Does what the native tracker does outside JavaScript, whatever the app state: records fixes,
 * uploads them in batches, keeps them until a 2xx response and obeys the server's stop command.
 * Returns the function that ends the simulation.
 */
export function startTrackerSimulation(phone: FakePhone): () => void {
  let pendingPings: Ping[] = [];

  function recordFix({ clockOffsetMs }: TrackingOptions): void {
    const { position, destination, speedMetersPerSecond, whenInUsePermission } = phone.getState();
    if (position === null || whenInUsePermission !== 'granted') {
      return;
    }
    const stepMeters = speedMetersPerSecond * FIX_INTERVAL_SECONDS;
    const nextPosition = moveTowards(position, destination ?? position, stepMeters);
    phone.setState({ position: nextPosition });
    pendingPings.push({
      ...nextPosition,
      heading: calculateHeading(position, destination),
      at: new Date(Date.now() + clockOffsetMs).toISOString(),
    });
  }

  async function uploadPings({ uploadUrl, token }: TrackingOptions): Promise<void> {
    const pings = pendingPings.splice(0);
    try {
      const response = await axios.post<UploadResponse>(
        uploadUrl,
        { pings },
        { headers: { Authorization: `Bearer ${token}` } },
      );
      if (response.data.background_geolocation?.some(([command]) => command === 'stop')) {
        phone.setState({ tracking: null });
      }
    } catch {
      pendingPings.unshift(...pings);
    }
  }

  const timer = setInterval(async () => {
    const { tracking, isOnline } = phone.getState();
    if (tracking === null) {
      pendingPings = [];
      return;
    }
    recordFix(tracking);
    if (isOnline && pendingPings.length > 0) {
      await uploadPings(tracking);
    }
  }, FIX_INTERVAL_SECONDS * 1000);

  return () => clearInterval(timer);
}
