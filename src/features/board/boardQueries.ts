import { skipToken, useQuery } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { listBoardOrders } from '../../api/generated';
import { usePollingIntervalMs } from '../../api/realtimeHooks';
import { keepNewestOrders, orderKeys } from '../orders/orderCache';

function createBoardQuery(restaurantId: string | undefined) {
  return {
    queryKey: orderKeys.list('restaurant', 'board', restaurantId),
    queryFn: restaurantId
      ? ({ signal }: { signal: AbortSignal }) =>
          callApi(listBoardOrders({ path: { restaurantId }, signal }))
      : skipToken,
    structuralSharing: keepNewestOrders,
  } as const;
}

/** The restaurant's active orders, oldest first. `usePolledBoardOrders` keeps them current. */
export function useBoardOrders(restaurantId: string | undefined) {
  return useQuery({ ...createBoardQuery(restaurantId), refetchOnMount: false });
}

/** Each observer polls on its own timer, so only one caller uses this hook. */
export function usePolledBoardOrders(restaurantId: string | undefined) {
  return useQuery({
    ...createBoardQuery(restaurantId),
    refetchInterval: usePollingIntervalMs(),
    refetchIntervalInBackground: true,
  });
}
