import type { Services } from '../../src/services/Services';
import { createFakeNotifier, createFakeScreenWakeLock, createFakeSoundPlayer } from './fakeAlerts';
import {
  createFakeLocationService,
  createFakeLocationTracker,
  fakeGeocodeService,
} from './fakeLocation';
import {
  createFakePhone,
  recordOpenedUrl,
  subscribeToField,
  type FakePhone,
  type PhoneState,
} from './fakePhone';
import { createFakeSocketServer, type FakeSocketServer } from './fakeSocketServer';
import { createFakeMap } from './map/createFakeMap';

export type FakeServices = Services & { phone: FakePhone; socketServer: FakeSocketServer };

/** Services without a native module or the DOM, for Jest and as the base of the preview's. */
export function createFakeServices({
  apiUrl = 'http://api.houma.invalid',
  ...initialState
}: Partial<PhoneState> & { apiUrl?: string } = {}): FakeServices {
  const phone = createFakePhone(initialState);
  const socketServer = createFakeSocketServer();
  const { appVersion, languageCode } = phone.getState();
  return {
    phone,
    socketServer,
    apiUrl,
    deviceDetails: { model: 'Fake phone', appVersion, languageCode },
    DeliveryMap: createFakeMap(phone),
    externalApps: {
      openDialer: phoneNumber => recordOpenedUrl(phone, `tel:${phoneNumber}`),
      openDirections: ({ lat, lng }) => recordOpenedUrl(phone, `geo:${lat},${lng}`),
      openAppSettings: () => recordOpenedUrl(phone, 'app-settings:'),
      openAppStore: () => recordOpenedUrl(phone, 'app-store:'),
    },
    geocodeService: fakeGeocodeService,
    locationService: createFakeLocationService(phone),
    locationTracker: createFakeLocationTracker(phone),
    networkMonitor: {
      subscribe(listener) {
        listener(phone.getState().isOnline);
        return subscribeToField(phone, 'isOnline', listener);
      },
    },
    notifier: createFakeNotifier(phone),
    photoPicker: { pickPhoto: async () => phone.getState().photoPickResult },
    screenWakeLock: createFakeScreenWakeLock(phone),
    soundPlayer: createFakeSoundPlayer(phone),
    tokenStore: {
      readToken: async () => phone.getState().token,
      writeToken: async token => phone.setState({ token }),
      deleteToken: async () => phone.setState({ token: null }),
    },
    openSocket: socketServer.openSocket,
    hideSplashScreen: async () => phone.setState({ isSplashScreenVisible: false }),
  };
}
