import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import {
  Card,
  EmptyState,
  ErrorState,
  Screen,
  ScreenContent,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  Column,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';

const SKELETON_CARD_HEIGHTS = [160, 72, 120];

function PlaceholderContent({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  // A link with a malformed id is answered with `invalid_input`.
  if (query.error?.code === 'not_found' || query.error?.code === 'invalid_input') {
    return (
      <EmptyState
        icon="receipt-text-remove-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }),
        }}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Column gap="md">
        {SKELETON_CARD_HEIGHTS.map(height => (
          <Card key={height}>
            <Skeleton width="50%" height={18} />
            <Skeleton height={height} />
          </Card>
        ))}
      </Column>
    </SkeletonGroup>
  );
}

/** The screen of an order that is loading, failed to load, or does not exist. */
export function OrderPlaceholder({ title, query }: { title: string; query: UseQueryResult }) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScreenContent>
        <PlaceholderContent query={query} />
      </ScreenContent>
    </Screen>
  );
}
