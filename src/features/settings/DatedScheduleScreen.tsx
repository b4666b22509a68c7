import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../lib/navigation';
import { RestaurantLoader } from '../myRestaurant/RestaurantLoader';
import { DatedScheduleForm } from './DatedScheduleForm';

export function DatedScheduleScreen({ navigation, route }: ScreenProps<'DatedSchedule'>) {
  const { t } = useTranslation('settings');
  const savedStartDate = route.params?.startDate;
  const title = t(savedStartDate ? 'schedules.editTitle' : 'schedules.newTitle');
  return (
    <RestaurantLoader title={title} onBack={navigation.goBack}>
      {restaurant => (
        <DatedScheduleForm title={title} restaurant={restaurant} savedStartDate={savedStartDate} />
      )}
    </RestaurantLoader>
  );
}
