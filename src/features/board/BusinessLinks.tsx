import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useMyRestaurant } from '../myRestaurant/myRestaurantQueries';

/** The entries to the history and the cash statements of the member's restaurant. */
export function BusinessLinks() {
  const { t } = useTranslation(['board', 'cash']);
  const navigation = useAppNavigation();
  const restaurantId = useMyRestaurant().data?.restaurant?.id;
  if (restaurantId === undefined) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="history"
        title={t('history.title')}
        subtitle={t('history.detail')}
        onPress={() => navigation.navigate('RestaurantHistory', { restaurantId })}
      />
      <ListRow
        icon="cash-multiple"
        title={t('cash:restaurant.statements')}
        subtitle={t('cash:restaurant.statementsDetail')}
        onPress={() => navigation.navigate('RestaurantStatements', { restaurantId })}
      />
    </ListCard>
  );
}
