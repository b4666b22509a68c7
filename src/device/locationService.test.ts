import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';

import { createLocationService } from './locationService';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_FOREGROUND = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];

test.each([
  ['ios', '18.0', 'whenInUse', [IOS.LOCATION_WHEN_IN_USE]],
  ['ios', '18.0', 'always', [IOS.LOCATION_ALWAYS]],
  ['android', 35, 'whenInUse', ANDROID_FOREGROUND],
  ['android', 29, 'always', [ANDROID.ACCESS_BACKGROUND_LOCATION]],
  ['android', 28, 'always', ANDROID_FOREGROUND],
])('requests the permissions of %s %s for %s', async (os, version, level, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await createLocationService().requestPermission(level);

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])('reports precise %s and approximate %s as %s', async (fine, coarse, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce({ fine, coarse });

  expect(await createLocationService().checkPermission('whenInUse')).toBe(expectedStatus);
});

test('returns a fix as a coordinate', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 33.585, longitude: -7.633 } }),
  );

  expect(await createLocationService().getCurrentPosition()).toEqual({ lat: 33.585, lng: -7.633 });
});

test('rejects when the fix times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(createLocationService().getCurrentPosition()).rejects.toThrow('timed out');
});
