import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { type Actor, getOrder, type OrderRead } from '../../api/generated';
import { usePollingIntervalMs } from '../../api/realtimeHooks';
import { useIsSignedIn } from '../session/sessionStore';
import { findListedOrder, keepNewestOrder, orderKeys } from './orderCache';

export function useOrder(orderId: string, capacity: Actor): UseQueryResult<OrderRead> {
  const queryClient = useQueryClient();
  const pollingIntervalMs = usePollingIntervalMs();
  return useQuery({
    queryKey: orderKeys.detail(orderId, capacity),
    queryFn: ({ signal }) => callApi(getOrder({ path: { orderId }, query: { capacity }, signal })),
    initialData: () => findListedOrder(queryClient, orderId, capacity),
    enabled: useIsSignedIn(),
    structuralSharing: keepNewestOrder,
    refetchInterval: query => (query.state.data?.isActive ? pollingIntervalMs : false),
  });
}
