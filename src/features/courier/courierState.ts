import {
  type QueryClient,
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { type CourierRead, type CourierState, getCourierState } from '../../api/generated';
import { usePollingIntervalMs, useRealtimeEvent } from '../../api/realtimeHooks';
import { useUser } from '../session/sessionStore';

const COURIER_STATE_QUERY = queryOptions({
  queryKey: ['courierState'],
  queryFn: ({ signal }) => callApi(getCourierState({ signal })),
});

export function useIsCourier(): boolean {
  return useUser()?.roles.includes('courier') ?? false;
}

/** Polls while an offer or a verdict can arrive. `courier` is null before the first application. */
export function useCourierState(isEnabled = true): UseQueryResult<CourierState> {
  const pollingIntervalMs = usePollingIntervalMs();
  return useQuery({
    ...COURIER_STATE_QUERY,
    enabled: isEnabled,
    refetchInterval: ({ state }) => {
      const courier = state.data?.courier;
      return courier?.online || courier?.verification === 'pending' ? pollingIntervalMs : false;
    },
    refetchIntervalInBackground: true,
  });
}

/** Undefined until loaded. Makes no request for an account without the courier role. */
export function useCourier(): CourierRead | undefined {
  const isCourier = useIsCourier();
  const { data } = useCourierState(isCourier);
  return isCourier ? (data?.courier ?? undefined) : undefined;
}

export function refreshCourierState(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: COURIER_STATE_QUERY.queryKey });
}

/** The refetch replaces a request in flight, whose response would be older than `state`. */
export function storeCourierState(queryClient: QueryClient, state: CourierState): void {
  queryClient.setQueryData(COURIER_STATE_QUERY.queryKey, state);
  refreshCourierState(queryClient);
}

export function updateCachedCourier(queryClient: QueryClient, changes: Partial<CourierRead>): void {
  const courier = queryClient.getQueryData(COURIER_STATE_QUERY.queryKey)?.courier;
  if (courier) {
    storeCourierState(queryClient, { courier: { ...courier, ...changes } });
  }
}

export function useCourierEvents(): void {
  const queryClient = useQueryClient();
  const handleEvent = () => refreshCourierState(queryClient);
  useRealtimeEvent('job.offer', handleEvent);
  useRealtimeEvent('courier.updated', handleEvent);
  useRealtimeEvent('account.updated', handleEvent);
}
