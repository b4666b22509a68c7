import { AppState, Platform } from 'react-native';
import BackgroundGeolocation, { type Location } from 'react-native-background-geolocation';

import type { LocationService } from '../../services/LocationService';
import type { LocationFix, LocationTracker } from '../../services/LocationTracker';
import { createIdleConfig, createTrackingConfig, PING_INTERVAL_MS } from './trackerConfig';

const FOREGROUND_FIX_TIMEOUT_SECONDS = 8;

function convertToFix({ coords: { latitude, longitude, heading = -1 } }: Location): LocationFix {
  return { lat: latitude, lng: longitude, heading: heading < 0 ? null : heading };
}

/** `reset: false` keeps the URL and token of a delivery that outlived the previous process. */
async function prepareLibrary(): Promise<void> {
  await BackgroundGeolocation.ready({ ...createIdleConfig(), reset: false });
}

/** A persisted fix joins the native upload queue. */
function recordForegroundFix(): void {
  if (AppState.currentState === 'active') {
    BackgroundGeolocation.getCurrentPosition({
      samples: 1,
      persist: true,
      timeout: FOREGROUND_FIX_TIMEOUT_SECONDS,
    }).catch(console.warn);
  }
}

/** The library records and uploads natively, so pings continue while JavaScript is suspended. */
export function createLocationTracker(locationService: LocationService): LocationTracker {
  const fixListeners = new Set<(fix: LocationFix) => void>();
  let foregroundTimer: ReturnType<typeof setInterval> | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Each operation makes several native calls, which must not interleave with another's. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** The library stores its headers unencrypted, and would upload old fixes under the next token. */
  async function discardDeliveryDataIfStopped(): Promise<void> {
    if ((await BackgroundGeolocation.getState()).enabled) {
      return;
    }
    clearInterval(foregroundTimer);
    foregroundTimer = undefined;
    await BackgroundGeolocation.reset(createIdleConfig());
    await BackgroundGeolocation.destroyLocations();
  }

  BackgroundGeolocation.onLocation(
    location => fixListeners.forEach(listener => listener(convertToFix(location))),
    errorCode => console.warn(`The tracker received no fix (code ${errorCode})`),
  );
  // The server's stop command and the time limit stop the library without a call from the app.
  BackgroundGeolocation.onEnabledChange(isEnabled => {
    if (!isEnabled) {
      enqueueOperation(discardDeliveryDataIfStopped).catch(console.error);
    }
  });
  enqueueOperation(async () => {
    await prepareLibrary();
    await discardDeliveryDataIfStopped();
  }).catch(console.error);

  return {
    startTracking: options =>
      enqueueOperation(async () => {
        // Android drops the library's listeners with the activity, which this module can outlive.
        await prepareLibrary();
        const hasAlwaysPermission = (await locationService.checkPermission('always')) === 'granted';
        const { enabled, isMoving } = await BackgroundGeolocation.setConfig(
          createTrackingConfig(options, hasAlwaysPermission),
        );
        if (!enabled) {
          await BackgroundGeolocation.start();
        }
        // Android samples by time already; iOS records nothing while the driver waits.
        if (Platform.OS === 'ios') {
          foregroundTimer ??= setInterval(recordForegroundFix, PING_INTERVAL_MS);
        }
        if (!enabled || !isMoving) {
          await BackgroundGeolocation.changePace(true);
        }
      }),

    stopTracking: () =>
      enqueueOperation(async () => {
        await BackgroundGeolocation.stop();
        await discardDeliveryDataIfStopped();
      }),

    addFixListener(listener) {
      fixListeners.add(listener);
      return () => fixListeners.delete(listener);
    },
  };
}
