import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from '../services/ScreenWakeLock';

// Android rejects both calls while the app has no activity, and so no screen to keep on.
export const screenWakeLock: ScreenWakeLock = {
  acquireLock(tag) {
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },
};
