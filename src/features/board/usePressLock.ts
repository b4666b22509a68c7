import { useCallback, useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * A status change puts the next step, or the next order's button, under the finger, and neither
 * can be undone. `isLocked` stays true for as long as the second tap of a double tap can arrive.
 */
export function usePressLock(): { isLocked: boolean; lockPresses: () => void } {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return { isLocked, lockPresses: useCallback(() => setIsLocked(true), []) };
}
