import type { DeliveryMap } from './DeliveryMap';
import type { ExternalApps } from './ExternalApps';
import type { GeocodeService } from './GeocodeService';
import type { LocationService } from './LocationService';
import type { LocationTracker } from './LocationTracker';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { PhotoPicker } from './PhotoPicker';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { SocketFactory } from './SocketFactory';
import type { SoundPlayer } from './SoundPlayer';
import type { TokenStore } from './TokenStore';

export type DeviceDetails = { model: string; appVersion: string; languageCode: string };

/** Everything that the app needs from the phone. An entry point passes it to `App`. */
export type Services = {
  apiUrl: string;
  deviceDetails: DeviceDetails;
  DeliveryMap: DeliveryMap;
  externalApps: ExternalApps;
  geocodeService: GeocodeService;
  locationService: LocationService;
  locationTracker: LocationTracker;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  screenWakeLock: ScreenWakeLock;
  soundPlayer: SoundPlayer;
  tokenStore: TokenStore;
  openSocket: SocketFactory;
  hideSplashScreen(): Promise<void>;
};
