import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { PUBLIC_QUERY_OPTIONS } from '../../api/deviceCache';
import { listRestaurants, type OrderMode, type RestaurantPage } from '../../api/generated';
import type { BrowsingLocation } from '../location/browsingLocationStore';
import { CURSOR_PAGING } from '../queryViews/cursorPaging';

export type RestaurantFilters = {
  mode: OrderMode;
  /** Empty for no search. */
  query: string;
  /** Null for all restaurants. */
  restaurantIds: string[] | null;
};

type RestaurantListQuery = UseInfiniteQueryResult<InfiniteData<RestaurantPage>>;

/**
 * Only the first page of the unfiltered list is stored on the device, so that a launch refetches
 * one page. Its key has no coordinate, so that it still shows offline after the phone has moved.
 */
export function useRestaurantList(
  location: BrowsingLocation | null,
  { mode, query, restaurantIds }: RestaurantFilters,
): RestaurantListQuery {
  const queryClient = useQueryClient();
  const isUnfiltered = query === '' && restaurantIds === null;
  const area = location?.source === 'manual' ? location.locality.id : 'device';
  const storedPageKey = ['storedRestaurantPage', area, mode];
  const { data: storedPage } = useQuery<RestaurantPage>({
    ...PUBLIC_QUERY_OPTIONS,
    queryKey: storedPageKey,
    queryFn: skipToken,
  });
  const parameters = location && {
    ...location.coordinate,
    mode,
    query: query || undefined,
    restaurantIds: restaurantIds ?? undefined,
  };

  async function fetchPage(
    listParameters: NonNullable<typeof parameters>,
    cursor: string | undefined,
    signal: AbortSignal,
  ): Promise<RestaurantPage> {
    // A query string cannot carry an empty list, and its absence means all restaurants.
    if (restaurantIds?.length === 0) {
      return { items: [], nextCursor: null };
    }
    const page = await callApi(listRestaurants({ query: { ...listParameters, cursor }, signal }));
    if (isUnfiltered && cursor === undefined) {
      queryClient.setQueryData(storedPageKey, page);
    }
    return page;
  }

  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['restaurants', parameters],
    queryFn: parameters
      ? ({ pageParam, signal }) => fetchPage(parameters, pageParam, signal)
      : skipToken,
    initialData:
      isUnfiltered && storedPage ? { pages: [storedPage], pageParams: [undefined] } : undefined,
    initialDataUpdatedAt: 0,
  });
}
