import type { Notifier } from '../../src/services/Notifier';
import type { ScreenWakeLock } from '../../src/services/ScreenWakeLock';
import type { SoundPlayer } from '../../src/services/SoundPlayer';
import {
  answerPermissionPrompt,
  recordOpenedUrl,
  subscribeToField,
  type FakePhone,
} from './fakePhone';

export function createFakeNotifier(phone: FakePhone): Notifier {
  return {
    supportsForegroundService: phone.getState().supportsForegroundService,
    checkPermission: async () => phone.getState().notificationPermission,
    requestPermission: async () => answerPermissionPrompt(phone, 'notificationPermission'),
    async showNotification(notification) {
      if (phone.getState().notificationPermission === 'granted') {
        phone.setState(state => ({ notifications: [...state.notifications, notification] }));
      }
    },
    addPressListener: listener =>
      subscribeToField(phone, 'pressedNotification', notification => {
        if (notification !== null) {
          listener(notification.data);
        }
      }),
    startForegroundService: async () => phone.setState({ isForegroundServiceRunning: true }),
    stopForegroundService: async () => phone.setState({ isForegroundServiceRunning: false }),
    isBatteryOptimizationEnabled: async () => phone.getState().isBatteryOptimizationEnabled,
    openBatteryOptimizationSettings: () => recordOpenedUrl(phone, 'battery-settings:'),
  };
}

/** Dismisses the notification at `index` and brings the app to the foreground, as a press does. */
export function pressNotification(phone: FakePhone, index: number): void {
  phone.setState(({ notifications }) => ({
    isInBackground: false,
    pressedNotification: notifications[index] ?? null,
    notifications: notifications.filter((_, otherIndex) => otherIndex !== index),
  }));
}

export function createFakeSoundPlayer(phone: FakePhone): SoundPlayer {
  return {
    startLoop: name =>
      phone.setState(state => ({ loopingSounds: [...new Set([...state.loopingSounds, name])] })),
    stopLoop: name =>
      phone.setState(state => ({
        loopingSounds: state.loopingSounds.filter(otherName => otherName !== name),
      })),
  };
}

export function createFakeScreenWakeLock(phone: FakePhone): ScreenWakeLock {
  return {
    acquireLock(tag) {
      phone.setState(state => ({ wakeLockTags: [...state.wakeLockTags, tag] }));
      return () =>
        phone.setState(state => ({
          wakeLockTags: state.wakeLockTags.filter(otherTag => otherTag !== tag),
        }));
    },
  };
}
