import { useTranslation } from 'react-i18next';

import type { OpeningInterval, RestaurantDetails } from '../../api/generated';
import { getServerNowMs, useUtcOffsetMinutes } from '../../api/serverClock';
import {
  BottomSheet,
  Card,
  Column,
  IconButton,
  IconText,
  Row,
  SectionHeader,
  type SheetProps,
  Text,
} from '../../components';
import { getWeekdayIndex } from '../../lib/time';
import { useFormat } from '../../lib/useFormat';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

function WeekHours({ hours, todayIndex }: { hours: OpeningInterval[]; todayIndex?: number }) {
  const { t } = useTranslation('restaurant');
  const format = useFormat();

  function formatInterval({ open, close }: OpeningInterval): string {
    return open === '00:00' && close === '00:00' ? t('hours.allDay') : `${open}–${close}`;
  }

  return (
    <Card variant="inset">
      {WEEKDAY_INDEXES.map(day => {
        const intervals = hours.filter(interval => interval.day === day).map(formatInterval);
        const variant = day === todayIndex ? 'label' : 'body';
        return (
          <Row key={day} accessible align="flex-start" justify="space-between">
            <Text variant={variant}>{format.weekday(day)}</Text>
            <Text
              variant={variant}
              color={intervals.length > 0 ? 'textPrimary' : 'textSecondary'}
              align="end"
            >
              {intervals.join('\n') || t('status.closed')}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

export function HoursSheet({
  restaurant,
  ...sheetProps
}: SheetProps & { restaurant: RestaurantDetails }) {
  const { t } = useTranslation(['restaurant', 'common']);
  const format = useFormat();
  const todayIndex = getWeekdayIndex(getServerNowMs(), useUtcOffsetMinutes());
  const { addressText, datedSchedules, hours } = restaurant;
  const hasDatedSchedules = datedSchedules.length > 0;

  return (
    <BottomSheet
      {...sheetProps}
      title={t('hours.title')}
      subtitle={restaurant.name}
      titleEnd={
        <IconButton
          icon="close"
          accessibilityLabel={t('common:actions.close')}
          onPress={sheetProps.onClose}
        />
      }
    >
      {datedSchedules.map(schedule => (
        <Column key={schedule.startDate} gap="sm">
          <Column>
            <SectionHeader title={schedule.name} />
            <Text variant="bodySmall" color="textSecondary">
              {t('hours.dates', {
                start: format.date(schedule.startDate, 0),
                end: format.date(schedule.endDate, 0),
              })}
            </Text>
          </Column>
          {schedule.hours.length > 0 ? (
            <WeekHours hours={schedule.hours} />
          ) : (
            <Card variant="inset">
              <Text color="textSecondary">{t('status.closed')}</Text>
            </Card>
          )}
        </Column>
      ))}
      <Column gap="sm">
        {hasDatedSchedules && <SectionHeader title={t('hours.usual')} />}
        <WeekHours hours={hours} todayIndex={todayIndex} />
      </Column>
      <IconText icon="map-marker-outline">{addressText}</IconText>
    </BottomSheet>
  );
}
