import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/useIsOnline';
import {
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { BusinessLinks } from '../board/BusinessLinks';
import { RestaurantLoader } from '../myRestaurant/RestaurantLoader';
import { RestaurantNotices } from '../myRestaurant/RestaurantNotices';
import { DatedScheduleList } from './DatedScheduleList';
import { OrderSettingsCard } from './OrderSettingsCard';
import { ServiceCard } from './ServiceCard';
import { UsualHours } from './UsualHours';

function RestaurantLinks({ name }: { name: string }) {
  const { t } = useTranslation(['settings', 'team', 'alerts']);
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon="storefront-outline"
        title={name}
        subtitle={t('profileHint')}
        onPress={() => navigation.navigate('RestaurantStatus')}
      />
      <ListRow
        icon="account-group-outline"
        title={t('team:title')}
        subtitle={t('teamHint')}
        onPress={() => navigation.navigate('Team')}
      />
      <ListRow
        icon="bell-ring-outline"
        title={t('alerts:title')}
        subtitle={t('alerts:subtitle')}
        onPress={() => navigation.navigate('Alerts')}
      />
    </ListCard>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  return (
    <RestaurantLoader title={t('title')}>
      {restaurant => (
        <Screen>
          <ScreenHeader title={t('title')} />
          <ScreenContent>
            {!isOnline && <OfflineBanner />}
            <RestaurantNotices restaurant={restaurant} />
            <ServiceCard restaurant={restaurant} />
            <SectionHeader title={t('hours.title')} />
            <UsualHours restaurant={restaurant} />
            <SectionHeader title={t('schedules.title')} />
            <DatedScheduleList schedules={restaurant.datedSchedules} />
            <SectionHeader title={t('orders')} />
            <OrderSettingsCard restaurant={restaurant} />
            <SectionHeader title={t('restaurant')} />
            <BusinessLinks />
            <RestaurantLinks name={restaurant.name} />
          </ScreenContent>
        </Screen>
      )}
    </RestaurantLoader>
  );
}
