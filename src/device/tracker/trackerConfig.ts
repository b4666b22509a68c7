import { Platform } from 'react-native';
import {
  ActivityType,
  type Config,
  DesiredAccuracy,
  type GeoConfig,
  LogLevel,
} from 'react-native-background-geolocation';

import type { TrackingOptions } from '../../services/LocationTracker';
import { colors } from '../../theme/colors';
import { NOTIFICATION_ICON } from '../notifications/notificationIcon';

export const PING_INTERVAL_MS = 10_000;
const PING_DISTANCE_METERS = 25;
const MAX_PINGS_PER_BATCH = 100;
const UPLOAD_TIMEOUT_MS = 30_000;
/** Ends tracking if neither the app nor the server's stop command does. */
const MAX_TRACKING_MINUTES = 240;

const PING_TEMPLATE =
  '{"lat":<%= latitude %>,"lng":<%= longitude %>,"heading":<%= heading %>,"at":"<%= timestamp %>"}';

/** The library has no "10 s or 25 m": iOS samples only by distance, Android by time only at 0 m. */
function getSamplingConfig(): GeoConfig {
  if (Platform.OS === 'ios') {
    return {
      distanceFilter: PING_DISTANCE_METERS,
      activityType: ActivityType.OtherNavigation,
      pausesLocationUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    };
  }
  return {
    distanceFilter: 0,
    locationUpdateInterval: PING_INTERVAL_MS,
    fastestLocationUpdateInterval: PING_INTERVAL_MS,
    allowIdenticalLocations: true,
  };
}

/** The configuration between deliveries. It holds no URL and no token. */
export function createIdleConfig(): Config {
  return {
    geolocation: {
      ...getSamplingConfig(),
      desiredAccuracy: DesiredAccuracy.High,
      disableElasticity: true,
      disableLocationAuthorizationAlert: true,
      stopAfterElapsedMinutes: MAX_TRACKING_MINUTES,
    },
    // Once stationary, iOS needs about 200 m to resume, so the tracker stays in moving mode.
    activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
    persistence: {
      locationTemplate: PING_TEMPLATE,
      timestampFormat: 'iso',
      disableProviderChangeRecord: true,
      maxDaysToPersist: 1,
    },
    app: { stopOnTerminate: false, startOnBoot: false, enableHeadless: false },
    // The debug log would contain the Authorization header and coordinates.
    logger: { debug: false, logLevel: LogLevel.Off },
  };
}

export function createTrackingConfig(
  { uploadUrl, token, clockOffsetMs, notification }: TrackingOptions,
  hasAlwaysPermission: boolean,
): Config {
  const idleConfig = createIdleConfig();
  return {
    ...idleConfig,
    geolocation: {
      ...idleConfig.geolocation,
      // A restaurant's driver may have granted less; the library would prompt again in English.
      locationAuthorizationRequest: hasAlwaysPermission ? 'Always' : 'WhenInUse',
    },
    http: {
      url: uploadUrl,
      headers: { Authorization: `Bearer ${token}` },
      params: { clockOffsetMs: Math.round(clockOffsetMs) },
      rootProperty: 'pings',
      autoSync: true,
      batchSync: true,
      maxBatchSize: MAX_PINGS_PER_BATCH,
      timeout: UPLOAD_TIMEOUT_MS,
    },
    app: {
      ...idleConfig.app,
      notification: {
        title: notification.title,
        text: notification.body,
        channelName: notification.title,
        smallIcon: `drawable/${NOTIFICATION_ICON}`,
        color: colors.primary,
      },
    },
  };
}
