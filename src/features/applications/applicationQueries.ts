import { useQuery } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import {
  getZoneSuggestion,
  type RestaurantApplicationWrite,
  resubmitRestaurantApplication,
  submitRestaurantApplication,
  withdrawRestaurantApplication,
} from '../../api/generated';
import type { Coordinate } from '../../lib/coordinate';
import { useRefetchingMutation, useRestaurantMutation } from '../myRestaurant/myRestaurantQueries';

export function useZoneSuggestion({ lat, lng }: Coordinate) {
  return useQuery({
    queryKey: ['zoneSuggestion', lat, lng],
    queryFn: ({ signal }) => callApi(getZoneSuggestion({ query: { lat, lng }, signal })),
  });
}

/** Sends a first application when `restaurantId` is undefined. */
export function useSendApplication(restaurantId: string | undefined) {
  return useRestaurantMutation((body: RestaurantApplicationWrite) =>
    restaurantId === undefined
      ? callApi(submitRestaurantApplication({ body }))
      : callApi(resubmitRestaurantApplication({ path: { restaurantId }, body })),
  );
}

export function useWithdrawApplication() {
  return useRefetchingMutation((restaurantId: string) =>
    callApi(withdrawRestaurantApplication({ path: { restaurantId } })),
  );
}
