import { type UseMutationOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import {
  getMyRestaurant,
  getTeam,
  type ManagedRestaurant,
  type MyRestaurant,
  pauseRestaurant,
  type RestaurantPause,
  type RestaurantSettingsUpdate,
  resumeRestaurant,
  updateRestaurantSettings,
} from '../../api/generated';
import { useRealtimeEvent } from '../../api/realtimeHooks';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { getUser, useIsSignedIn } from '../session/sessionStore';
import { refreshUserInBackground } from '../session/useAccountSync';

/** No event marks the end of a pause or the start of an opening interval. */
const OPEN_STATE_POLLING_INTERVAL_MS = 60_000;

export const myRestaurantKeys = {
  all: ['myRestaurant'] as const,
  membership: ['myRestaurant', 'membership'] as const,
  menu: (restaurantId: string) => ['myRestaurant', 'menu', restaurantId] as const,
  team: (restaurantId: string) => ['myRestaurant', 'team', restaurantId] as const,
};

async function fetchMyRestaurant(signal: AbortSignal): Promise<MyRestaurant> {
  const membership = await callApi(getMyRestaurant({ signal }));
  // The roles lag behind the membership when `account.updated` was lost.
  if (getUser()?.roles.includes('restaurant') !== (membership.restaurant !== null)) {
    refreshUserInBackground();
  }
  return membership;
}

export function useMyRestaurant() {
  return useQuery({
    queryKey: myRestaurantKeys.membership,
    queryFn: ({ signal }) => fetchMyRestaurant(signal),
    enabled: useIsSignedIn(),
    refetchInterval: query =>
      query.state.data?.restaurant?.isOpen ? OPEN_STATE_POLLING_INTERVAL_MS : false,
  });
}

export function useTeam(restaurantId: string) {
  return useQuery({
    queryKey: myRestaurantKeys.team(restaurantId),
    queryFn: ({ signal }) => callApi(getTeam({ path: { restaurantId }, signal })),
  });
}

/** Mounted once, so that one event causes one refetch. */
export function useMyRestaurantEvents(): void {
  const queryClient = useQueryClient();
  const handleEvent = () => void queryClient.invalidateQueries({ queryKey: myRestaurantKeys.all });
  useRealtimeEvent('restaurant.updated', handleEvent);
  useRealtimeEvent('account.updated', handleEvent);
}

/** Stores the restaurant that `mutationFn` returns. */
export function useRestaurantMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<ManagedRestaurant>,
) {
  const queryClient = useQueryClient();
  return useDeduplicatedMutation({
    mutationFn,
    onSuccess: restaurant =>
      queryClient.setQueryData<MyRestaurant>(
        myRestaurantKeys.membership,
        cached => cached && { ...cached, restaurant },
      ),
  });
}

/** Stays pending until the restaurant, its team and its menu show the change. */
export function useRefetchingMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  options?: Pick<UseMutationOptions, 'mutationKey' | 'scope'>,
) {
  const queryClient = useQueryClient();
  const refetchAll = () => queryClient.invalidateQueries({ queryKey: myRestaurantKeys.all });
  // A refusal often means that a colleague's change has made the screen stale.
  return useDeduplicatedMutation({
    ...options,
    mutationFn,
    onSuccess: refetchAll,
    onError: () => void refetchAll(),
  });
}

export function useUpdateRestaurantSettings(restaurantId: string) {
  return useRestaurantMutation((body: RestaurantSettingsUpdate) =>
    callApi(updateRestaurantSettings({ path: { restaurantId }, body })),
  );
}

export function usePauseRestaurant(restaurantId: string) {
  return useRestaurantMutation((body: RestaurantPause) =>
    callApi(pauseRestaurant({ path: { restaurantId }, body })),
  );
}

export function useResumeRestaurant(restaurantId: string) {
  return useRestaurantMutation(() => callApi(resumeRestaurant({ path: { restaurantId } })));
}
