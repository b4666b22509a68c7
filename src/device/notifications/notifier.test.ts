import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';

import { createNotifier } from './notifier';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const TEXTS = { title: 'New order', body: 'Order 42' };
const PRESSED_NOTIFICATION = { id: 'notification-1', data: { orderId: 'order-1' } };

function emitBackgroundEvent(type) {
  return notifee.onBackgroundEvent.mock.lastCall[0]({
    type,
    detail: { notification: PRESSED_NOTIFICATION },
  });
}

async function addListener(notifier) {
  const listener = jest.fn();
  notifier.addPressListener(listener);
  await new Promise(setImmediate);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'blocked'],
  ['AUTHORIZED', 'granted'],
])('reports the authorization %s as %s', async (name, expectedStatus) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[name],
  });

  expect(await createNotifier('fr').checkPermission()).toBe(expectedStatus);
});

test('plays our sound through its own channel, and by file name on iOS', async () => {
  await createNotifier('en').showNotification({ ...TEXTS, data: {}, sound: 'new_order' });

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'new_order',
    sound: 'new_order',
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    android: { channelId: 'new_order' },
    ios: { sound: 'new_order.wav' },
  });
});

test('names channels in French on a phone in another language', async () => {
  await createNotifier('es').showNotification({ ...TEXTS, data: {}, sound: 'new_order' });

  expect(notifee.createChannel.mock.lastCall[0].name).toBe('Nouvelles commandes');
});

test.each([
  ['android', 'Fish &amp; Chips &lt;3'],
  ['ios', 'Fish & Chips <3'],
])("keeps a user's text as text on %s", async (os, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNotifier('fr').showNotification({ ...TEXTS, body: 'Fish & Chips <3', data: {} });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test('keeps the service task pending until the service stops', async () => {
  const notifier = createNotifier('fr');
  await notifier.startForegroundService(TEXTS);
  const onTaskEnd = jest.fn();
  const task = notifee.registerForegroundService.mock.lastCall[0]().then(onTaskEnd);
  await new Promise(setImmediate);
  expect(onTaskEnd).not.toHaveBeenCalled();

  await notifier.stopForegroundService();
  await task;

  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test('starts no foreground service on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createNotifier('fr').startForegroundService(TEXTS);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('delivers a press that arrived before any listener', async () => {
  const notifier = createNotifier('fr');
  await emitBackgroundEvent(EventType.PRESS);

  expect(await addListener(notifier)).toHaveBeenCalledWith({ orderId: 'order-1' });
});

test('delivers the launching press once when the library reports it twice', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
  const listener = await addListener(createNotifier('fr'));

  await emitBackgroundEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[{ orderId: 'order-1' }]]);
});

test('does not report a dismissal as a press', async () => {
  const listener = await addListener(createNotifier('fr'));

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});
