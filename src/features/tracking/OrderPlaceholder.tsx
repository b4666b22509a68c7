import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import {
  Card,
  Column,
  EmptyState,
  Screen,
  ScreenContent,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { QueryFallback } from '../queryViews/QueryStatus';

const SKELETON_CARD_HEIGHTS = [160, 72, 120];

function PlaceholderContent({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  // A link with a malformed id is answered with `invalid_input`.
  if (hasErrorCode(query.error, 'not_found', 'invalid_input')) {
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
  const skeleton = (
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
  return <QueryFallback query={query} skeleton={skeleton} />;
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
