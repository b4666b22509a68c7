import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type { Coordinate } from '../lib/coordinate';
import type {
  LocationPermissionLevel,
  LocationService,
  PermissionStatus,
} from '../services/LocationService';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 30_000;
const ANDROID_10_API_LEVEL = 29;

/** Any one of the returned permissions is enough for `level`. */
function getPermissions(level: LocationPermissionLevel): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [level === 'always' ? IOS.LOCATION_ALWAYS : IOS.LOCATION_WHEN_IN_USE];
  }
  // Before Android 10 the foreground permission also covers the background.
  if (level === 'always' && Number(Platform.Version) >= ANDROID_10_API_LEVEL) {
    return [ANDROID.ACCESS_BACKGROUND_LOCATION];
  }
  // Android 12 ignores a request for the precise location alone, and may grant only the other.
  return [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

function getOverallStatus(resultByPermission: Record<string, string>): PermissionStatus {
  const results = Object.values(resultByPermission);
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

function getCurrentPosition(): Promise<Coordinate> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) => reject(new Error(`No location fix (code ${code}): ${message}`)),
      // High accuracy means GPS only on Android, which times out indoors.
      { enableHighAccuracy: false, timeout: FIX_TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS },
    );
  });
}

export function createLocationService(): LocationService {
  // Otherwise the library prompts by itself, and for "always" because Info.plist has that text.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    checkPermission: async level => getOverallStatus(await checkMultiple(getPermissions(level))),
    requestPermission: async level =>
      getOverallStatus(await requestMultiple(getPermissions(level))),
    getCurrentPosition,
  };
}
