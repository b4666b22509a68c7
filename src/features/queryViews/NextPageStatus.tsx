import { SkeletonList } from '../../components';
import { QueryErrorBanner } from './QueryErrorBanner';
import type { ListQuery } from './useListLoading';

type NextPageStatusProps = { query: ListQuery; thumbnailSize?: number };

/** The footer of a list while its next page loads, or after that has failed. */
export function NextPageStatus({ query, thumbnailSize }: NextPageStatusProps) {
  if (query.isFetchingNextPage) {
    return <SkeletonList rowCount={1} thumbnailSize={thumbnailSize} />;
  }
  return query.isFetchNextPageError && query.error ? (
    <QueryErrorBanner error={query.error} onRetry={() => void query.fetchNextPage?.()} />
  ) : null;
}
