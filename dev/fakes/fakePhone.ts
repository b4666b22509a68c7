import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinate } from '../../src/lib/coordinate';
import type { PermissionStatus } from '../../src/services/LocationService';
import type { TrackingOptions } from '../../src/services/LocationTracker';
import type { LocalNotification } from '../../src/services/Notifier';
import type { PhotoPickResult } from '../../src/services/PhotoPicker';
import type { SoundName } from '../../src/services/SoundPlayer';

export const MAARIF_POSITION: Coordinate = { lat: 33.585, lng: -7.633 };

/** What the user and the operating system control. It survives a restart of the app. */
export type PhoneSettings = {
  languageCode: string;
  appVersion: string;
  token: string | null;
  isOnline: boolean;
  isInBackground: boolean;
  /** Null when the phone gets no fix. */
  position: Coordinate | null;
  /** Where the position moves during tracking. The map sets it to the end of its current leg. */
  destination: Coordinate | null;
  speedMetersPerSecond: number;
  whenInUsePermission: PermissionStatus;
  alwaysPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's answer to a system prompt, which appears for a permission that is `denied`. */
  promptAnswer: PermissionStatus;
  supportsForegroundService: boolean;
  isBatteryOptimizationEnabled: boolean;
  tracking: TrackingOptions | null;
};

/** What the running app has asked the phone to do. */
export type PhoneActivity = {
  loopingSounds: SoundName[];
  notifications: LocalNotification[];
  pressedNotification: LocalNotification | null;
  isForegroundServiceRunning: boolean;
  wakeLockTags: string[];
  /** `tel:<phone>`, `geo:<lat>,<lng>`, `app-settings:`, `app-store:` or `battery-settings:`. */
  openedUrls: string[];
  mapMarkers: Record<string, Coordinate>;
  photoPickResult: PhotoPickResult;
  isSplashScreenVisible: boolean;
};

export type PhoneState = PhoneSettings & PhoneActivity;

/** The state behind every fake service. Tests and the dev panel read and write it. */
export type FakePhone = StoreApi<PhoneState>;

const DEFAULT_SETTINGS: PhoneSettings = {
  languageCode: 'en',
  appVersion: '1.0.0',
  token: null,
  isOnline: true,
  isInBackground: false,
  position: MAARIF_POSITION,
  destination: null,
  speedMetersPerSecond: 20,
  whenInUsePermission: 'granted',
  alwaysPermission: 'granted',
  notificationPermission: 'granted',
  promptAnswer: 'granted',
  supportsForegroundService: true,
  isBatteryOptimizationEnabled: false,
  tracking: null,
};

export const INITIAL_ACTIVITY: PhoneActivity = {
  loopingSounds: [],
  notifications: [],
  pressedNotification: null,
  isForegroundServiceRunning: false,
  wakeLockTags: [],
  openedUrls: [],
  mapMarkers: {},
  photoPickResult: { type: 'cancelled' },
  isSplashScreenVisible: true,
};

export function createFakePhone(initialState: Partial<PhoneState>): FakePhone {
  return createStore<PhoneState>(() => ({
    ...DEFAULT_SETTINGS,
    ...INITIAL_ACTIVITY,
    ...initialState,
  }));
}

/** Calls `listener` on each change of the field `key`. Returns the unsubscribe function. */
export function subscribeToField<Key extends keyof PhoneState>(
  phone: FakePhone,
  key: Key,
  listener: (value: PhoneState[Key]) => void,
): () => void {
  return phone.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

export function answerPermissionPrompt(
  phone: FakePhone,
  key: 'whenInUsePermission' | 'alwaysPermission' | 'notificationPermission',
): PermissionStatus {
  if (phone.getState()[key] === 'denied') {
    phone.setState(state => ({ [key]: state.promptAnswer }));
  }
  return phone.getState()[key];
}

export async function recordOpenedUrl(phone: FakePhone, url: string): Promise<void> {
  phone.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
}
