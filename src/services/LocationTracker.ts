import type { Coordinate } from '../lib/coordinate';

export type LocationFix = Coordinate & { heading: number | null };

export type TrackingOptions = {
  /** Absolute URL of `POST /couriers/me/pings`. */
  uploadUrl: string;
  token: string;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Text of the Android notification that is visible while tracking runs. */
  notification: { title: string; body: string };
};

/** Records and uploads the driver's position during a delivery, in the background too. */
export interface LocationTracker {
  /** Idempotent. */
  startTracking(options: TrackingOptions): Promise<void>;
  /** Idempotent. Also discards the stored token and any fix that is not yet uploaded. */
  stopTracking(): Promise<void>;
  /** Returns the function that removes `listener`. */
  addFixListener(listener: (fix: LocationFix) => void): () => void;
}
