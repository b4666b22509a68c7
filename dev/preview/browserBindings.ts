import { TextInput } from 'react-native';

import { subscribeToField, type FakePhone } from '../fakes/fakePhone';

/** Drives `AppState` from the fake phone, so that a hidden tab stays a phone in the foreground. */
export function bindAppState(phone: FakePhone): void {
  Object.defineProperty(document, 'visibilityState', {
    get: () => (phone.getState().isInBackground ? 'hidden' : 'visible'),
  });
  subscribeToField(phone, 'isInBackground', () =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

/** Fails HTTP requests while the fake phone is offline, and follows the browser's own state. */
export function bindNetwork(phone: FakePhone): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null): void {
      if (phone.getState().isOnline) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };
  window.addEventListener('online', () => phone.setState({ isOnline: true }));
  window.addEventListener('offline', () => phone.setState({ isOnline: false }));
}

/** React Native has this function, and react-native-web lacks it. */
export function defineFocusedInputGetter(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
}

/** A browser scrolls a view with `overflow: hidden` to show a focused element. A phone never does. */
export function lockClippedViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      // Assigning scrollTop, even its current value, cancels an animated horizontal scroll.
      if (
        target instanceof HTMLDivElement &&
        target.scrollTop !== 0 &&
        getComputedStyle(target).overflowY === 'hidden'
      ) {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
