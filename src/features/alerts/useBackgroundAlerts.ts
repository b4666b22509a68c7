import { useEffect } from 'react';
import { AppState } from 'react-native';

import { i18n } from '../../i18n';
import { useServices } from '../../services/ServicesContext';

/** The service is shared, and stops when no caller needs it. */
let activeCallerCount = 0;

/** While `isActive`, keeps the socket open behind a locked screen, where the platform allows it. */
export function useBackgroundAlerts(isActive: boolean): void {
  const { notifier } = useServices();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let isStopped = false;

    function startService() {
      // Android refuses to start a foreground service from the background.
      if (!isStopped && AppState.currentState === 'active' && notifier.supportsForegroundService) {
        notifier
          .startForegroundService({
            title: i18n.t('alerts:foregroundService.title'),
            body: i18n.t('alerts:foregroundService.body'),
          })
          .catch(console.error);
      }
    }

    activeCallerCount += 1;
    // The service runs without the permission, but its notification only appears with it.
    notifier.requestPermission().then(startService, console.error);
    const subscription = AppState.addEventListener('change', startService);

    return () => {
      isStopped = true;
      subscription.remove();
      activeCallerCount -= 1;
      if (activeCallerCount === 0) {
        notifier.stopForegroundService().catch(console.error);
      }
    };
  }, [isActive, notifier]);
}
