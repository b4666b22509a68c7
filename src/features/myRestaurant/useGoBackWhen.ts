import { useEffect } from 'react';

import { useAppNavigation } from '../../lib/navigation';

/** Leaves in an effect, so that the screen's LeaveGuard has been rendered inactive by then. */
export function useGoBackWhen(isDone: boolean): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);
}
