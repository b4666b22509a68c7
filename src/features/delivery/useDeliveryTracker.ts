import { useEffect } from 'react';
import { create } from 'zustand';

import type { CourierRead, OrderRead } from '../../api/generated';
import { getClockOffsetMs } from '../../api/serverClock';
import { i18n } from '../../i18n';
import type { PermissionStatus } from '../../services/LocationService';
import { useServices } from '../../services/ServicesContext';
import { useCourier } from '../courier/courierState';
import { useLocationPermissions } from '../courier/locationPermissions';
import { useSessionStore } from '../session/sessionStore';
import { useCanDeliver, useLoadedDeliveries } from './useActiveDeliveries';

const PINGS_PATH = '/couriers/me/pings';

const useTrackerStore = create(() => ({ hasFailed: false }));

export function useHasTrackerFailed(): boolean {
  return useTrackerStore(state => state.hasFailed);
}

/** Returns undefined while an input is not loaded: a tracker that outlived a restart keeps running. */
function getShouldTrack(
  deliveries: OrderRead[] | undefined,
  courier: CourierRead | undefined,
  permission: PermissionStatus | undefined,
): boolean | undefined {
  if (deliveries?.length === 0) {
    return false;
  }
  if (deliveries === undefined || permission === undefined) {
    return undefined;
  }
  if (permission !== 'granted') {
    return false;
  }
  return deliveries.some(order => order.dispatch === 'self') || courier?.online;
}

export function useDeliveryTracker(): void {
  const { apiUrl, locationTracker } = useServices();
  const token = useSessionStore(state => state.token);
  const deliveries = useLoadedDeliveries();
  const { data: permissions, dataUpdatedAt: permissionsReadAtMs } =
    useLocationPermissions(useCanDeliver());
  const shouldTrack = getShouldTrack(deliveries, useCourier(), permissions?.whenInUse);
  const orderIds = deliveries?.map(order => order.id).join();

  useEffect(() => {
    if (shouldTrack === false) {
      locationTracker.stopTracking().catch(console.error);
    }
  }, [locationTracker, shouldTrack]);

  // The server's stop command, the time limit or a failure can leave the tracker stopped, so it
  // is started again for each new order and at each return to the app.
  useEffect(() => {
    if (!shouldTrack || token === null) {
      return;
    }
    locationTracker
      .startTracking({
        uploadUrl: apiUrl + PINGS_PATH,
        token,
        clockOffsetMs: getClockOffsetMs(),
        notification: {
          title: i18n.t('delivery:tracker.title'),
          body: i18n.t('delivery:tracker.body'),
        },
      })
      .then(
        () => useTrackerStore.setState({ hasFailed: false }),
        () => useTrackerStore.setState({ hasFailed: true }),
      );
  }, [apiUrl, locationTracker, shouldTrack, token, orderIds, permissionsReadAtMs]);
}
