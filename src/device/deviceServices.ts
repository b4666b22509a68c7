import BootSplash from 'react-native-bootsplash';

import { geocodeService } from '../services/geocode';
import type { Services } from '../services/Services';
import { getApiUrl } from './apiUrl';
import { getDeviceDetails } from './deviceDetails';
import { externalApps } from './externalApps';
import { createLocationService } from './locationService';
import { DeliveryMap } from './map/DeliveryMap';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifications/notifier';
import { openSocket } from './openSocket';
import { photoPicker } from './photoPicker';
import { screenWakeLock } from './screenWakeLock';
import { createSoundPlayer } from './soundPlayer';
import { tokenStore } from './tokenStore';
import { createLocationTracker } from './tracker/locationTracker';

const apiUrl = getApiUrl();
const deviceDetails = getDeviceDetails();
const locationService = createLocationService();

/** Created on import: the tracker and the notifier must register before any component mounts. */
export const deviceServices: Services = {
  apiUrl,
  deviceDetails,
  DeliveryMap,
  externalApps,
  geocodeService,
  locationService,
  locationTracker: createLocationTracker(locationService),
  networkMonitor: createNetworkMonitor(apiUrl),
  notifier: createNotifier(deviceDetails.languageCode),
  photoPicker,
  screenWakeLock,
  soundPlayer: createSoundPlayer(),
  tokenStore,
  openSocket,
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
