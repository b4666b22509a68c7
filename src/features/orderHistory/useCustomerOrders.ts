import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { listOrders } from '../../api/generated';
import { usePollingIntervalMs } from '../../api/realtimeHooks';
import { getListedOrders, keepNewestOrders, orderKeys } from '../orders/orderCache';
import { CURSOR_PAGING } from '../queryViews/cursorPaging';
import { useIsSignedIn } from '../session/sessionStore';

/**
 * Active and past orders come from one query, so that Home needs one request for both, and an
 * order that completes is never in both sections or in neither.
 */
export function useCustomerOrders() {
  const isFocused = useIsFocused();
  const pollingIntervalMs = usePollingIntervalMs();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: orderKeys.list('customer'),
    queryFn: ({ pageParam, signal }) =>
      callApi(listOrders({ query: { cursor: pageParam }, signal })),
    enabled: useIsSignedIn(),
    structuralSharing: keepNewestOrders,
    // Socket events keep the list current, so a later observer needs no request of its own.
    refetchOnMount: ({ state }) => state.isInvalidated,
    refetchInterval: ({ state: { data } }) =>
      isFocused && data && getListedOrders(data).some(order => order.isActive)
        ? pollingIntervalMs
        : false,
  });
  const orders = query.data ? getListedOrders(query.data) : [];
  return {
    query,
    activeOrders: orders.filter(order => order.isActive),
    pastOrders: orders.filter(order => !order.isActive),
  };
}
