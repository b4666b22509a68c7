import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { callApi } from '../../api/callApi';
import { listActiveDeliveries, type OrderRead } from '../../api/generated';
import { usePollingIntervalMs } from '../../api/realtimeHooks';
import { useSavedDeliveries } from '../courier/savedDeliveries';
import { keepNewestOrders, orderKeys } from '../orders/orderCache';
import { useUser } from '../session/sessionStore';

export const DELIVERIES_KEY = orderKeys.list('driver');

export function useCanDeliver(): boolean {
  return useUser()?.roles.some(role => role === 'courier' || role === 'restaurant') ?? false;
}

/** Undefined until loaded. Empty, without a request, for an account that is neither courier nor staff. */
export function useLoadedDeliveries(): OrderRead[] | undefined {
  const canDeliver = useCanDeliver();
  const pollingIntervalMs = usePollingIntervalMs();
  const { data } = useQuery({
    queryKey: DELIVERIES_KEY,
    queryFn: ({ signal }) => callApi(listActiveDeliveries({ signal })),
    enabled: canDeliver,
    structuralSharing: keepNewestOrders,
    refetchInterval: pollingIntervalMs,
  });
  // A mutation's response completes an order in the list before the list is refetched.
  return useMemo(
    () => (canDeliver ? data?.items.filter(order => order.isActive) : []),
    [canDeliver, data],
  );
}

/** The server's list, or the one saved on the device until the server has answered. */
export function useActiveDeliveries(): OrderRead[] {
  const savedDeliveries = useSavedDeliveries();
  return useLoadedDeliveries() ?? savedDeliveries;
}
