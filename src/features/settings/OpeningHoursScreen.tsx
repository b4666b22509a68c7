import { useTranslation } from 'react-i18next';

import { Screen, ScreenContent, ScreenHeader } from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { RestaurantLoader } from '../myRestaurant/RestaurantLoader';
import { UsualHours } from './UsualHours';

/** The checklist's step, without the rest of the settings. */
export function OpeningHoursScreen({ navigation }: ScreenProps<'OpeningHours'>) {
  const { t } = useTranslation('settings');
  const headerProps = { title: t('hours.title'), onBack: navigation.goBack };
  return (
    <RestaurantLoader {...headerProps}>
      {restaurant => (
        <Screen>
          <ScreenHeader {...headerProps} />
          <ScreenContent>
            <UsualHours restaurant={restaurant} />
          </ScreenContent>
        </Screen>
      )}
    </RestaurantLoader>
  );
}
