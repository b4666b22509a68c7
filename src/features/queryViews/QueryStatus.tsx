import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../api/useIsOnline';
import { ErrorState, OfflineBanner, SkeletonList } from '../../components';
import { QueryErrorBanner } from './QueryErrorBanner';

export type QueryState = Pick<UseQueryResult, 'error' | 'isFetching' | 'isRefetchError'> & {
  refetch: () => Promise<unknown>;
};

type QueryStatusProps = {
  query: QueryState;
  /** Defaults to a refetch of `query`. */
  onRetry?: () => void;
};

/** Stands for content whose `query` has no data yet. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList rowCount={5} />,
  onRetry = () => void query.refetch(),
}: QueryStatusProps & { skeleton?: ReactNode }) {
  return query.error ? (
    <ErrorState
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={onRetry}
    />
  ) : (
    skeleton
  );
}

/** Warns that the data on screen may be out of date. */
export function StaleDataBanner({ query, onRetry = () => void query.refetch() }: QueryStatusProps) {
  if (!useIsOnline()) {
    return <OfflineBanner />;
  }
  return query.isRefetchError && query.error ? (
    <QueryErrorBanner error={query.error} onRetry={onRetry} />
  ) : null;
}
