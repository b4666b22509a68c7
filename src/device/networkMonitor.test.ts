import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('tests reachability against our server', () => {
  createNetworkMonitor('https://api.example.ma');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.ma/connectivity',
  });
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('reports connected %s and reachable %s as %s', (isConnected, isInternetReachable, expected) => {
  const listener = jest.fn();
  createNetworkMonitor('https://api.example.ma').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });

  expect(listener).toHaveBeenLastCalledWith(expected);
});
