import { Screen, ScreenContent, ScreenHeader, SkeletonList } from '../../components';
import { QueryFallback, type QueryState } from '../queryViews/QueryStatus';

type LoadingScreenProps = { title: string; onBack?: () => void; query: QueryState };

/** Rendered instead of a screen whose `query` has no data yet. */
export function LoadingScreen({ query, ...headerProps }: LoadingScreenProps) {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScreenContent>
        <QueryFallback query={query} skeleton={<SkeletonList rowCount={6} thumbnailSize={48} />} />
      </ScreenContent>
    </Screen>
  );
}
