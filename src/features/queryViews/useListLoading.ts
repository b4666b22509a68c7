import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { QueryState } from './QueryStatus';

/** Only an infinite query has the paging fields. */
export type ListQuery = QueryState &
  Partial<
    Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'>
  > & {
    fetchNextPage?: () => Promise<unknown>;
  };

type ListLoading = { isRefreshing: boolean; refreshList: () => void; loadNextPage: () => void };

/** Pull to refresh and paging. `refetchHeader` reloads the data that is shown above the items. */
export function useListLoading(
  query: ListQuery,
  refetchHeader?: () => Promise<unknown>,
): ListLoading {
  const { hasNextPage, fetchNextPage } = query;
  // `fetchNextPage` would cancel a refetch. After an error, only the user starts a request.
  const canFetch = !query.isFetching && query.error === null;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isNextPageRequested = useRef(false);

  // A list reports its end again only if its items change, so a blocked request is deferred.
  useEffect(() => {
    if (isNextPageRequested.current && canFetch) {
      isNextPageRequested.current = false;
      if (hasNextPage) {
        void fetchNextPage?.();
      }
    }
  }, [canFetch, fetchNextPage, hasNextPage]);

  function loadNextPage() {
    if (!canFetch) {
      isNextPageRequested.current = !query.isFetchingNextPage;
    } else if (hasNextPage) {
      void fetchNextPage?.();
    }
  }

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), refetchHeader?.()]);
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshList, loadNextPage };
}
