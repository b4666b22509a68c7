import { AppState, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';

import { createLocationTracker } from './locationTracker';

jest.mock('react-native-background-geolocation', () => ({
  ...require('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: {},
}));

const OPTIONS = {
  uploadUrl: 'https://api.example.ma/couriers/me/pings',
  token: 'token-1',
  clockOffsetMs: 0,
  notification: { title: 'Delivery in progress', body: 'Your position is shared' },
};

const RUNNING_STATE = { enabled: true, isMoving: true, http: { url: OPTIONS.uploadUrl } };

/** Replaces the library with one that keeps its state, as the native side does across launches. */
function launchTracker(persistedState = {}) {
  const state = { enabled: false, isMoving: false, queuedFixCount: 3, ...persistedState };
  const updateState = async changes => ({ ...Object.assign(state, changes) });
  const resetConfig = config => updateState({ http: undefined, ...config });
  Object.assign(BackgroundGeolocation, {
    onLocation: jest.fn(),
    onEnabledChange: jest.fn(),
    ready: config => (config.reset === false ? updateState({}) : resetConfig(config)),
    reset: resetConfig,
    setConfig: updateState,
    getState: () => updateState({}),
    start: jest.fn(() => updateState({ enabled: true })),
    stop: () => updateState({ enabled: false, isMoving: false }),
    changePace: isMoving => updateState({ isMoving }),
    destroyLocations: () => updateState({ queuedFixCount: 0 }),
    getCurrentPosition: jest.fn(async () => ({})),
  });
  return { state, tracker: createLocationTracker({ checkPermission: async () => 'granted' }) };
}

async function emitDisabledEvent() {
  BackgroundGeolocation.onEnabledChange.mock.lastCall[0](false);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'active';
});

afterEach(() => jest.clearAllTimers());

test('starts in moving mode', async () => {
  const { state, tracker } = launchTracker();

  await tracker.startTracking(OPTIONS);

  expect(state).toMatchObject(RUNNING_STATE);
});

test('updates the token without restarting when started twice', async () => {
  const { state, tracker } = launchTracker();

  await Promise.all([
    tracker.startTracking(OPTIONS),
    tracker.startTracking({ ...OPTIONS, token: 'token-2' }),
  ]);

  expect(BackgroundGeolocation.start).toHaveBeenCalledTimes(1);
  expect(state.http.headers).toEqual({ Authorization: 'Bearer token-2' });
});

test('registers the native listeners again when started after the activity was destroyed', async () => {
  const { tracker } = launchTracker();
  await tracker.startTracking(OPTIONS);
  const ready = jest.spyOn(BackgroundGeolocation, 'ready');

  await tracker.startTracking(OPTIONS);

  expect(ready).toHaveBeenCalledWith(expect.objectContaining({ reset: false }));
});

test('discards the token and the queued fixes on stop', async () => {
  const { state, tracker } = launchTracker(RUNNING_STATE);

  await tracker.stopTracking();

  expect(state).toMatchObject({ enabled: false, http: undefined, queuedFixCount: 0 });
});

test('ends stopped when a stop follows an unfinished start', async () => {
  const { state, tracker } = launchTracker();

  await Promise.all([tracker.startTracking(OPTIONS), tracker.stopTracking()]);

  expect(state).toMatchObject({ enabled: false, http: undefined });
});

test("discards the token after the server's stop command", async () => {
  const { state, tracker } = launchTracker();
  await tracker.startTracking(OPTIONS);

  state.enabled = false;
  await emitDisabledEvent();

  expect(state.http).toBeUndefined();
});

test('ignores the late stop event of the previous delivery', async () => {
  const { state, tracker } = launchTracker(RUNNING_STATE);
  await tracker.stopTracking();
  await tracker.startTracking(OPTIONS);

  await emitDisabledEvent();

  expect(state).toMatchObject(RUNNING_STATE);
});

test('keeps uploading a delivery that outlived the previous process', async () => {
  const { state } = launchTracker(RUNNING_STATE);

  await jest.advanceTimersByTimeAsync(0);

  expect(state).toMatchObject({ ...RUNNING_STATE, queuedFixCount: 3 });
});

test('discards at launch the token of a delivery that ended while the app was closed', async () => {
  const { state } = launchTracker({ ...RUNNING_STATE, enabled: false });

  await jest.advanceTimersByTimeAsync(0);

  expect(state.http).toBeUndefined();
});

test('can start after a failed start', async () => {
  const { state, tracker } = launchTracker();
  BackgroundGeolocation.start.mockRejectedValueOnce(new Error('Permission denied'));
  await expect(tracker.startTracking(OPTIONS)).rejects.toThrow('Permission denied');

  await tracker.startTracking(OPTIONS);

  expect(state.enabled).toBe(true);
});

test.each([
  ['ios', 'active', 3],
  ['ios', 'background', 0],
  ['android', 'active', 0],
])('on %s in state %s adds %i fixes in 30 s', async (os, appState, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', os);
  AppState.currentState = appState;
  const { tracker } = launchTracker();
  await tracker.startTracking(OPTIONS);
  await tracker.startTracking(OPTIONS);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(BackgroundGeolocation.getCurrentPosition.mock.calls).toEqual(
    Array(expectedCount).fill([expect.objectContaining({ persist: true })]),
  );
});

test('requests no fix after the stop', async () => {
  const { tracker } = launchTracker();
  await tracker.startTracking(OPTIONS);
  await tracker.stopTracking();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(BackgroundGeolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('reports an unknown heading as null', () => {
  const listener = jest.fn();
  launchTracker().tracker.addFixListener(listener);

  BackgroundGeolocation.onLocation.mock.lastCall[0]({
    coords: { latitude: 33.585, longitude: -7.633, heading: -1 },
  });

  expect(listener).toHaveBeenCalledWith({ lat: 33.585, lng: -7.633, heading: null });
});
