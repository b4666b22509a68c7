import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import {
  getMyRestaurant,
  getTeam,
  type MyRestaurant,
  updateRestaurantSettings,
  type UpdateRestaurantSettingsData,
} from '../../api/generated';
import { useRealtimeEvent } from '../../api/realtimeHooks';
import { useIsSignedIn } from '../session/sessionStore';

export const myRestaurantKeys = {
  all: ['myRestaurant'] as const,
  membership: ['myRestaurant', 'membership'] as const,
  team: (restaurantId: string) => ['myRestaurant', 'team', restaurantId] as const,
};

export function useMyRestaurant() {
  return useQuery({
    queryKey: myRestaurantKeys.membership,
    queryFn: ({ signal }) => callApi(getMyRestaurant({ signal })),
    enabled: useIsSignedIn(),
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

export function useUpdateRestaurantSettings(restaurantId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: UpdateRestaurantSettingsData['body']) =>
      callApi(updateRestaurantSettings({ path: { restaurantId }, body })),
    onSuccess: restaurant =>
      queryClient.setQueryData<MyRestaurant>(
        myRestaurantKeys.membership,
        cached => cached && { ...cached, restaurant },
      ),
  });
}
