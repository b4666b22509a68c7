import type { PermissionStatus } from './LocationService';
import type { SoundName } from './SoundPlayer';

export type NotificationData = Record<string, string>;

export type LocalNotification = {
  title: string;
  body: string;
  data: NotificationData;
  sound?: SoundName;
};

/** Local notifications, and the Android foreground service that keeps the socket open. */
export interface Notifier {
  readonly supportsForegroundService: boolean;
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that removes `listener`. */
  addPressListener(listener: (data: NotificationData) => void): () => void;
  startForegroundService(notification: { title: string; body: string }): Promise<void>;
  stopForegroundService(): Promise<void>;
  isBatteryOptimizationEnabled(): Promise<boolean>;
  openBatteryOptimizationSettings(): Promise<void>;
}
