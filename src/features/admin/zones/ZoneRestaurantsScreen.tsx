import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { listZoneRestaurants } from '../../../api/generated';
import { EmptyState, ListCard, Screen, ScreenHeader } from '../../../components';
import type { ScreenProps } from '../../../lib/navigation';
import { QueryList } from '../../queryViews/QueryList';
import { RestaurantRow } from '../accounts/accountRows';
import { useAdminList } from '../adminQueries';

export function ZoneRestaurantsScreen({ route, navigation }: ScreenProps<'ZoneRestaurants'>) {
  const { t } = useTranslation('admin');
  const { zoneId, zoneName } = route.params;
  const query = useAdminList(['zoneRestaurants', zoneId], request =>
    callApi(listZoneRestaurants({ ...request, path: { zoneId } })),
  );
  return (
    <Screen>
      <ScreenHeader title={t('restaurants')} subtitle={zoneName} onBack={navigation.goBack} />
      <QueryList
        query={query}
        getKey={restaurant => restaurant.id}
        renderItem={restaurant => (
          <ListCard>
            <RestaurantRow restaurant={restaurant} />
          </ListCard>
        )}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            title={t('zones.noRestaurants.title')}
            message={t('zones.noRestaurants.message')}
          />
        }
      />
    </Screen>
  );
}
