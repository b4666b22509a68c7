import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../api/useIsOnline';
import { ErrorState, OfflineBanner, SkeletonList } from '../../components';
import { QueryErrorBanner } from '../paging/QueryErrorBanner';

export type QueryState = Pick<UseQueryResult, 'error' | 'isFetching' | 'isRefetchError'> & {
  refetch: () => Promise<unknown>;
};

/** Stands for content whose `query` has no data yet. */
export function QueryFallback({ query, skeleton }: { query: QueryState; skeleton?: ReactNode }) {
  return query.error ? (
    <ErrorState
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  ) : (
    (skeleton ?? <SkeletonList rowCount={5} />)
  );
}

/** Warns that the data on screen may be out of date. */
export function StaleDataBanner({ query }: { query: QueryState }) {
  if (!useIsOnline()) {
    return <OfflineBanner />;
  }
  return query.isRefetchError && query.error ? (
    <QueryErrorBanner error={query.error} onRetry={() => void query.refetch()} />
  ) : null;
}
