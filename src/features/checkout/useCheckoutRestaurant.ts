import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { getRestaurant, type RestaurantDetails } from '../../api/generated';
import type { Coordinate } from '../../lib/coordinate';

export const CHECKOUT_RESTAURANT_QUERY_KEY = ['checkoutRestaurant'];

/** Lifts the block on "Place order" when a closed or paused restaurant opens. */
const REFETCH_INTERVAL_MS = 30_000;

/** The restaurant's distance, ETA and delivery area, measured from `origin`. */
export function useCheckoutRestaurant(
  restaurantId: string,
  origin: Coordinate | undefined,
  isEnabled: boolean,
): UseQueryResult<RestaurantDetails> {
  const query = origin && { lat: origin.lat, lng: origin.lng };
  return useQuery({
    queryKey: [...CHECKOUT_RESTAURANT_QUERY_KEY, restaurantId, query],
    queryFn: ({ signal }) => callApi(getRestaurant({ path: { restaurantId }, query, signal })),
    refetchInterval: REFETCH_INTERVAL_MS,
    enabled: isEnabled,
  });
}
