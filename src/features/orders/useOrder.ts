import { useQuery } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { type Actor, getOrder } from '../../api/generated';
import { usePollingIntervalMs } from '../../api/realtimeHooks';
import { useIsSignedIn } from '../session/sessionStore';
import { keepNewestOrder, orderKeys } from './orderCache';

export function useOrder(orderId: string, capacity: Actor) {
  const pollingIntervalMs = usePollingIntervalMs();
  return useQuery({
    queryKey: orderKeys.detail(orderId, capacity),
    queryFn: ({ signal }) => callApi(getOrder({ path: { orderId }, query: { capacity }, signal })),
    enabled: useIsSignedIn(),
    structuralSharing: keepNewestOrder,
    refetchInterval: query => (query.state.data?.isActive ? pollingIntervalMs : false),
  });
}
