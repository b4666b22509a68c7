import type { UseQueryResult } from '@tanstack/react-query';

import { Card, Skeleton, SkeletonGroup } from '../../components';
import { QueryErrorBanner } from '../queryViews/QueryErrorBanner';

type SummaryPlaceholderProps = {
  query: UseQueryResult;
  /** The list under the summary failed too, and already shows its error. */
  isErrorShown: boolean;
};

export function SummaryPlaceholder({ query, isErrorShown }: SummaryPlaceholderProps) {
  if (query.error) {
    return isErrorShown ? null : (
      <QueryErrorBanner error={query.error} onRetry={() => query.refetch()} />
    );
  }
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="40%" />
        <Skeleton width="60%" height={32} />
        <Skeleton height={96} />
      </Card>
    </SkeletonGroup>
  );
}
