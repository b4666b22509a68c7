import type { Coordinate } from '../lib/coordinate';

/** Hands over to other apps on the phone. */
export interface ExternalApps {
  openDialer(phone: string): Promise<void>;
  openDirections(destination: Coordinate): Promise<void>;
  openAppSettings(): Promise<void>;
  openAppStore(): Promise<void>;
}
