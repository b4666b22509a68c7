// jest.config.js runs this file under both the iOS and the Android preset.
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import notifee from 'react-native-notify-kit';

import { installApiStub } from '../../dev/testing/apiStub';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const EVENT_EMITTER = { addListener: jest.fn(), removeListeners: jest.fn() };

// The other libraries run their own JavaScript over these native modules.
const NATIVE_MODULES = {
  RNBackgroundGeolocation: {
    ...EVENT_EMITTER,
    ready: jest.fn(async () => ({ enabled: false })),
    getState: async () => ({ enabled: false }),
    reset: async () => ({ enabled: false }),
    stop: async () => ({ enabled: false }),
    destroyLocations: async () => true,
  },
  RNBootSplash: { getConstants: () => ({}), hide: jest.fn(async () => {}) },
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://api.example.ma' } }) },
  RNCGeolocation: {
    ...EVENT_EMITTER,
    setConfiguration: jest.fn(),
    getCurrentPosition: (_options, onSuccess) =>
      onSuccess({ coords: { latitude: 33.585, longitude: -7.633 } }),
  },
  RNKeychainManager: { getGenericPasswordForOptions: jest.fn(async () => false) },
  RNLocalize: { getLocales: () => [{ languageCode: 'en' }] },
  RNMapsAirModule: {},
  RNSound: { ...EVENT_EMITTER, getDirectories: () => ({ MainBundlePath: '/Houma.app' }) },
};

Object.assign(NativeModules, NATIVE_MODULES);
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Required here because the libraries look up their native modules on import.
require('../../index');

test('launches index.js with the real adapters and reaches Home', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  installApiStub({ 'GET /restaurants': { items: [], nextCursor: null } }, () => true);
  const [componentName, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  await render(<Root />);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(componentName).toBe('main');
  expect(NATIVE_MODULES.RNKeychainManager.getGenericPasswordForOptions).toHaveBeenCalled();
  expect(NATIVE_MODULES.RNBackgroundGeolocation.ready).toHaveBeenCalledTimes(1);
  expect(NATIVE_MODULES.RNBootSplash.hide).toHaveBeenCalled();
});
