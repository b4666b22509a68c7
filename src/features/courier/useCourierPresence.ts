import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useBackgroundAlerts } from '../alerts/useBackgroundAlerts';
import { useSetOffline, useUpdatePosition } from './courierMutations';
import { useCourier, useCourierEvents, useIsCourier } from './courierState';
import { isAlwaysGranted, recordRefusal, useLocationPermissions } from './locationPermissions';

const OFFLINE_RETRY_INTERVAL_MS = 10_000;

/** Repeats the request until the server confirms it, since the network may be down. */
function useForcedOffline(isForced: boolean): void {
  const { mutate: setOffline } = useSetOffline();
  useEffect(() => {
    if (!isForced) {
      return;
    }
    recordRefusal();
    setOffline();
    const timer = setInterval(() => setOffline(), OFFLINE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForced, setOffline]);
}

/** An idle courier is not tracked: one fix is sent at launch and at each return to the app. */
function useForegroundFix(isLoaded: boolean, isIdle: boolean): void {
  const updatePosition = useUpdatePosition();
  const sendFix = useEffectEvent(() => {
    if (isIdle && AppState.currentState === 'active') {
      updatePosition.mutate();
    }
  });
  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    sendFix();
    const subscription = AppState.addEventListener('change', () => sendFix());
    return () => subscription.remove();
  }, [isLoaded]);
}

/** Keeps an online courier reachable, located and within the permission rule, in every role. */
export function useCourierPresence(): void {
  const courier = useCourier();
  const { data: permissions } = useLocationPermissions(useIsCourier());
  const isOnline = courier?.online ?? false;

  useCourierEvents();
  useBackgroundAlerts(isOnline);
  useForcedOffline(isOnline && permissions !== undefined && !isAlwaysGranted(permissions));
  useForegroundFix(courier !== undefined, isOnline && courier?.activeOrderId === null);
}
