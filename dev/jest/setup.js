import { afterEach, beforeEach } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's hide timer outlives the test and crashes the Jest worker.
jest.mock('react-native-flash-message', () => ({
  __esModule: true,
  default: () => null,
  showMessage: jest.fn(),
  hideMessage: jest.fn(),
}));

// The bottom sheet passes dependency arrays, which Reanimated reports on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no node handles, so every bottom sheet prints this warning.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes("Couldn't find the scrollable node handle id")) {
    printWarning(message, ...details);
  }
};

// React Query's garbage-collection timers would keep Jest running for 5 minutes.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

// Testing Library lets timers run before it unmounts a finished test, and React would report each
// update that they cause. This hook is registered first, so it runs before that cleanup.
afterEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
});
