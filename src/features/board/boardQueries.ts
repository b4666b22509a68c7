import { type QueryClient, skipToken, useQuery } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { listBoardOrders, type OrderRead } from '../../api/generated';
import { usePollingIntervalMs } from '../../api/realtimeHooks';
import { useMyRestaurant } from '../myRestaurant/myRestaurantQueries';
import { keepNewestOrders, orderKeys } from '../orders/orderCache';
import { groupOrders } from './segments';

const BOARD_KEY = orderKeys.list('restaurant', 'board');

function createBoardQuery(restaurantId: string | undefined) {
  return {
    queryKey: [...BOARD_KEY, restaurantId],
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

export function usePlacedOrderCount(): number {
  const restaurantId = useMyRestaurant().data?.restaurant?.id;
  return groupOrders(useBoardOrders(restaurantId).data?.items ?? []).new.length;
}

/** Ignores `orderId`, whose acceptance the cached board may not show yet. */
export function hasOtherPlacedOrder(queryClient: QueryClient, orderId: string): boolean {
  return queryClient
    .getQueriesData<{ items: OrderRead[] }>({ queryKey: BOARD_KEY, type: 'active' })
    .some(([, board]) =>
      board?.items.some(({ id, status }) => status === 'placed' && id !== orderId),
    );
}

/** Each observer polls on its own timer, so only one caller uses this hook. */
export function usePolledBoardOrders(restaurantId: string | undefined) {
  return useQuery({
    ...createBoardQuery(restaurantId),
    refetchInterval: usePollingIntervalMs(),
    refetchIntervalInBackground: true,
  });
}
