import { Linking, Platform } from 'react-native';
import Config from 'react-native-config';
import { getBundleId } from 'react-native-device-info';

import type { ExternalApps } from '../services/ExternalApps';

export const externalApps: ExternalApps = {
  openDialer: phone => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),

  // Android offers every installed navigation app for a `geo:` URL.
  openDirections: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    ),

  openAppSettings: () => Linking.openSettings(),

  openAppStore: () =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://apps.apple.com/app/id${Config.APP_STORE_ID}`
        : `https://play.google.com/store/apps/details?id=${getBundleId()}`,
    ),
};
