import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { TouchBlocker } from '../../components';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Blocks touches on its parent just after the screen gains focus. "Place order" is at the position
 * of the previous screen's button, so the second tap of a double tap would place the order.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, []),
  );

  return isActive ? <TouchBlocker /> : null;
}
