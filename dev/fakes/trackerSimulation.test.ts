import axios from 'axios';

import { createFakePhone } from './fakePhone';
import { FIX_INTERVAL_SECONDS, startTrackerSimulation } from './trackerSimulation';

const DESTINATION = { lat: 33.586, lng: -7.633 };
const TRACKING = { uploadUrl: 'http://api.houma.invalid/pings', token: 'token', clockOffsetMs: 0 };

let post;
let phone;
let stopSimulation;

function advanceFixes(fixCount) {
  return jest.advanceTimersByTimeAsync(fixCount * FIX_INTERVAL_SECONDS * 1000);
}

function getLastBatch() {
  return post.mock.lastCall[1].pings;
}

beforeEach(() => {
  jest.useFakeTimers();
  post = jest.spyOn(axios, 'post').mockResolvedValue({ data: {} });
  phone = createFakePhone({ tracking: TRACKING, destination: DESTINATION, isInBackground: true });
  stopSimulation = startTrackerSimulation(phone);
});

afterEach(() => {
  stopSimulation();
  jest.restoreAllMocks();
});

test('moves to the destination in the background and stays there', async () => {
  await advanceFixes(5);

  expect(getLastBatch()).toMatchObject([DESTINATION]);
});

test('uploads the fixes recorded offline as one batch', async () => {
  phone.setState({ isOnline: false });
  await advanceFixes(2);

  phone.setState({ isOnline: true });
  await advanceFixes(1);

  expect(getLastBatch()).toHaveLength(3);
});

test('keeps a batch whose upload failed', async () => {
  post.mockRejectedValueOnce(new Error('Request failed with status code 503'));

  await advanceFixes(2);

  expect(getLastBatch()).toHaveLength(2);
});

test("stops on the server's stop command", async () => {
  post.mockResolvedValue({ data: { background_geolocation: [['stop']] } });

  await advanceFixes(3);

  expect(post).toHaveBeenCalledTimes(1);
});
