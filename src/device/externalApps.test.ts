import { Linking, Platform } from 'react-native';

import { externalApps } from './externalApps';

jest.mock('react-native-config', () => ({ APP_STORE_ID: '123456789' }));
jest.mock('react-native-device-info', () => ({ getBundleId: () => 'ma.houma.app' }));

test('dials a number without its formatting', async () => {
  await externalApps.openDialer('\u2066+212 6 00 00 00 01\u2069');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+212600000001');
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=33.585,-7.633'],
  ['android', 'geo:33.585,-7.633?q=33.585,-7.633'],
])('opens directions on %s', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await externalApps.openDirections({ lat: 33.585, lng: -7.633 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 'https://apps.apple.com/app/id123456789'],
  ['android', 'https://play.google.com/store/apps/details?id=ma.houma.app'],
])('opens the store page on %s', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await externalApps.openAppStore();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
