import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { useIsOnline } from '../../api/useIsOnline';
import { EmptyState, ErrorState, Screen, ScreenContent, ScreenHeader } from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { useMenu, useRestaurant } from '../restaurant/restaurantQueries';
import { MenuSkeleton } from './MenuSkeleton';
import { RestaurantMenu } from './RestaurantMenu';

export function RestaurantScreen({ navigation, route }: ScreenProps<'Restaurant'>) {
  const { t } = useTranslation('restaurant');
  const { restaurantId, matchedItemId } = route.params;
  const isOnline = useIsOnline();
  const restaurantQuery = useRestaurant(restaurantId);
  const menuQuery = useMenu(restaurantId);
  const queries = [restaurantQuery, menuQuery];
  const isUnlisted = queries.some(query => hasErrorCode(query.error, 'not_found'));
  const hasError = queries.some(query => query.isError);

  if (restaurantQuery.data && menuQuery.data && !isUnlisted) {
    return (
      <Screen background="surface">
        <RestaurantMenu
          key={restaurantId}
          restaurant={restaurantQuery.data}
          menu={menuQuery.data}
          isOffline={!isOnline || hasError}
          matchedItemId={matchedItemId}
        />
      </Screen>
    );
  }

  function renderState(): ReactElement {
    if (isUnlisted) {
      return (
        <EmptyState
          icon="store-off-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{
            label: t('browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      );
    }
    return hasError ? (
      <ErrorState onRetry={() => queries.forEach(query => query.refetch())} />
    ) : (
      <MenuSkeleton />
    );
  }

  return (
    <Screen background="surface">
      <ScreenHeader onBack={navigation.goBack} />
      <ScreenContent>{renderState()}</ScreenContent>
    </Screen>
  );
}
