import { Platform } from 'react-native';

import expectedUpload from '../../../contracts/tracker-upload.json';
import { createIdleConfig, createTrackingConfig } from './trackerConfig';

jest.mock('react-native-background-geolocation', () =>
  require('@transistorsoft/background-geolocation-types'),
);

const OPTIONS = {
  uploadUrl: 'https://api.example.ma/couriers/me/pings',
  token: 'token-1',
  clockOffsetMs: -1250.4,
  notification: { title: 'Delivery in progress', body: 'Your position is shared' },
};

/** Builds a batch as the library documents it: rendered records under the root, beside `params`. */
function renderUpload({ http, persistence }, locations) {
  const records = locations.map(location =>
    JSON.parse(persistence.locationTemplate.replace(/<%= (\w+) %>/g, (_, tag) => location[tag])),
  );
  return { [http.rootProperty]: records, ...http.params };
}

test('produces the body that the server tests post', () => {
  const upload = renderUpload(createTrackingConfig(OPTIONS, true), [
    { latitude: 33.585, longitude: -7.633, heading: -1, timestamp: '2027-01-11T12:00:00.000Z' },
    { latitude: 33.5856, longitude: -7.6324, heading: 41.5, timestamp: '2027-01-11T12:00:10.000Z' },
  ]);

  expect(upload).toEqual(expectedUpload);
});

test('uploads natively, in authenticated batches of at most 100, after the app is closed', () => {
  expect(createTrackingConfig(OPTIONS, true)).toMatchObject({
    http: {
      url: OPTIONS.uploadUrl,
      headers: { Authorization: 'Bearer token-1' },
      autoSync: true,
      batchSync: true,
      maxBatchSize: 100,
    },
    app: { stopOnTerminate: false },
  });
});

test.each([
  ['android', { distanceFilter: 0, locationUpdateInterval: 10000, allowIdenticalLocations: true }],
  [
    'ios',
    { distanceFilter: 25, disableElasticity: true, pausesLocationUpdatesAutomatically: false },
  ],
])('samples at the rate that %s supports', (os, expectedSampling) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createTrackingConfig(OPTIONS, true).geolocation).toMatchObject(expectedSampling);
});

test('does not ask a driver for a permission that they have not granted', () => {
  expect(createTrackingConfig(OPTIONS, false).geolocation.locationAuthorizationRequest).toBe(
    'WhenInUse',
  );
});

test('holds no upload settings between deliveries', () => {
  expect(createIdleConfig()).not.toHaveProperty('http');
});
