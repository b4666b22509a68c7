import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { PUBLIC_QUERY_OPTIONS } from '../../api/deviceCache';
import { getMenu, getRestaurant, type Menu, type RestaurantDetails } from '../../api/generated';
import { getBrowsingLocation } from '../location/browsingLocationStore';

const CLOSED_REFETCH_INTERVAL_MS = 60_000;

/**
 * The distance and ETA are measured from the browsing location. It is not part of the key, so
 * that the stored copy still opens offline after the phone has moved.
 */
export function createRestaurantQuery(restaurantId: string) {
  return queryOptions({
    ...PUBLIC_QUERY_OPTIONS,
    queryKey: ['restaurant', restaurantId],
    queryFn: ({ signal }) =>
      callApi(
        getRestaurant({ path: { restaurantId }, query: getBrowsingLocation()?.coordinate, signal }),
      ),
  });
}

export function createMenuQuery(restaurantId: string) {
  return queryOptions({
    ...PUBLIC_QUERY_OPTIONS,
    queryKey: ['menu', restaurantId],
    queryFn: ({ signal }) => callApi(getMenu({ path: { restaurantId }, signal })),
  });
}

export function useRestaurant(restaurantId: string): UseQueryResult<RestaurantDetails> {
  return useQuery({
    ...createRestaurantQuery(restaurantId),
    // Customers get no event when a restaurant opens, and a closed one blocks the basket.
    refetchInterval: ({ state }) =>
      state.data && state.data.openState.status !== 'open' ? CLOSED_REFETCH_INTERVAL_MS : false,
  });
}

export function useMenu(restaurantId: string): UseQueryResult<Menu> {
  return useQuery(createMenuQuery(restaurantId));
}
