import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';

import type { NotificationData, Notifier } from '../../services/Notifier';

/** Registers the library's event handlers, and returns `Notifier.addPressListener`. */
export function registerPressHandlers(): Notifier['addPressListener'] {
  const listeners = new Set<(data: NotificationData) => void>();
  let undeliveredData: NotificationData | null = null;
  let lastPressedId: string | undefined;

  function deliverPress(): void {
    const data = undeliveredData;
    if (data !== null && listeners.size > 0) {
      undeliveredData = null;
      listeners.forEach(listener => listener(data));
    }
  }

  function recordPress({ id, data = {} }: Notification): void {
    // A press that launches the app can arrive both as an event and as the initial notification.
    if (id !== lastPressedId) {
      lastPressedId = id;
      undeliveredData = data as NotificationData;
      deliverPress();
    }
  }

  function handleEvent({ type, detail: { notification } }: Event): void {
    if (type === EventType.PRESS && notification) {
      recordPress(notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return listener => {
    listeners.add(listener);
    deliverPress();
    notifee
      .getInitialNotification()
      .then(initial => initial && recordPress(initial.notification))
      .catch(console.error);
    return () => listeners.delete(listener);
  };
}
