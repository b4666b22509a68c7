import type { ManagedRestaurant } from '../../api/generated';
import { getServerNowMs, useUtcOffsetMinutes } from '../../api/serverClock';
import { getWeekdayIndex } from '../../lib/time';
import { useUpdateRestaurantSettings } from '../myRestaurant/myRestaurantQueries';
import { WeekHoursEditor } from './WeekHoursEditor';

export function UsualHours({ restaurant }: { restaurant: ManagedRestaurant }) {
  const update = useUpdateRestaurantSettings(restaurant.id);
  const todayIndex = getWeekdayIndex(getServerNowMs(), useUtcOffsetMinutes());
  return (
    <WeekHoursEditor
      hours={restaurant.hours}
      todayIndex={todayIndex}
      onSave={hours => update.mutateAsync({ hours })}
    />
  );
}
