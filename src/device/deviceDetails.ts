import { getModel, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceDetails } from '../services/Services';

export function getDeviceDetails(): DeviceDetails {
  return {
    model: getModel(),
    appVersion: getVersion(),
    languageCode: getLocales()[0]?.languageCode ?? 'fr',
  };
}
