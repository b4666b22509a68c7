import { useTranslation } from 'react-i18next';

import type { DatedSchedule } from '../../api/generated';
import { Badge, ListCard, ListRow } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { useTodayDate } from './calendar';

const MAX_SCHEDULES = 12;

function ScheduleRow({ name, startDate, endDate, hours }: DatedSchedule) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const format = useFormat();
  const todayDate = useTodayDate();
  const dates = { start: format.date(startDate, 0), end: format.date(endDate, 0) };
  const isEnded = endDate < todayDate;
  const badge = (
    <Badge
      isInline
      tone={isEnded ? 'neutral' : 'success'}
      label={t(isEnded ? 'schedules.ended' : 'schedules.current')}
    />
  );
  return (
    <ListRow
      icon={hours.length > 0 ? 'calendar-clock-outline' : 'calendar-remove-outline'}
      title={name}
      subtitle={startDate === endDate ? dates.start : t('schedules.dates', dates)}
      end={startDate <= todayDate ? badge : undefined}
      onPress={() => navigation.navigate('DatedSchedule', { startDate })}
    />
  );
}

export function DatedScheduleList({ schedules }: { schedules: DatedSchedule[] }) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {schedules.map(schedule => (
        <ScheduleRow key={schedule.startDate} {...schedule} />
      ))}
      {schedules.length < MAX_SCHEDULES ? (
        <ListRow
          icon="plus"
          title={t('schedules.add')}
          subtitle={t('schedules.hint')}
          onPress={() => navigation.navigate('DatedSchedule')}
        />
      ) : (
        <ListRow
          icon="plus"
          tone="neutral"
          title={t('schedules.add')}
          titleColor="textSecondary"
          subtitle={t('schedules.limitReached', { max: MAX_SCHEDULES })}
        />
      )}
    </ListCard>
  );
}
