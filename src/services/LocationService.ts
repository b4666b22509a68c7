import type { Coordinate } from '../lib/coordinate';

export type LocationPermissionLevel = 'whenInUse' | 'always';

/** `denied` can be requested again; `blocked` can only change in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

/** Location permissions and single foreground fixes. */
export interface LocationService {
  checkPermission(level: LocationPermissionLevel): Promise<PermissionStatus>;
  /** For `always`, the caller must first obtain `whenInUse`. */
  requestPermission(level: LocationPermissionLevel): Promise<PermissionStatus>;
  /** Rejects when no fix arrives within the implementation's timeout. */
  getCurrentPosition(): Promise<Coordinate>;
}
