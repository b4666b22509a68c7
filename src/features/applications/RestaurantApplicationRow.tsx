import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useMyRestaurant } from '../myRestaurant/myRestaurantQueries';
import { useOpenSignedIn } from '../signIn/useOpenSignedIn';
import { getRestaurantStatus, STATUS_STYLES } from './restaurantStatus';

export function RestaurantApplicationRow() {
  const { t } = useTranslation('applications');
  const openSignedIn = useOpenSignedIn();
  const restaurant = useMyRestaurant().data?.restaurant;
  const status = restaurant && getRestaurantStatus(restaurant);
  return (
    <ListRow
      icon="storefront-outline"
      tone={status ? STATUS_STYLES[status].tone : 'primary'}
      title={restaurant?.name ?? t('title')}
      subtitle={t(status ? `${status}.title` : 'subtitle')}
      onPress={() => openSignedIn({ name: status ? 'RestaurantStatus' : 'RestaurantApplication' })}
    />
  );
}
