import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OpeningInterval } from '../../api/generated';
import { CheckboxRow, Column, Row, type SheetProps, Switch, Text } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { FormSheet } from '../myRestaurant/FormSheet';
import { TimeRangeList } from './TimeRangeList';
import {
  ALL_DAY_RANGE,
  DEFAULT_RANGE,
  getDayRanges,
  isAllDay,
  replaceDayRanges,
  type TimeRange,
  WEEKDAY_INDEXES,
} from './weeklyHours';

/** `ranges` is kept while the day is closed or open all day, so that a switch can be undone. */
type DayValues = {
  isDayOpen: boolean;
  isOpenAllDay: boolean;
  ranges: TimeRange[];
  appliesToEveryDay: boolean;
};

function getDayValues(hours: OpeningInterval[], day: number): DayValues {
  const ranges = getDayRanges(hours, day);
  const isFirstEntry = hours.length === 0;
  return {
    isDayOpen: ranges.length > 0 || isFirstEntry,
    isOpenAllDay: isAllDay(ranges),
    ranges: ranges.length === 0 || isAllDay(ranges) ? [DEFAULT_RANGE] : ranges,
    appliesToEveryDay: isFirstEntry,
  };
}

function applyDayValues(hours: OpeningInterval[], day: number, values: DayValues) {
  const openRanges = values.isOpenAllDay ? [ALL_DAY_RANGE] : values.ranges;
  const days = values.appliesToEveryDay ? WEEKDAY_INDEXES : [day];
  return replaceDayRanges(hours, days, values.isDayOpen ? openRanges : []);
}

type DayHoursSheetProps = SheetProps & {
  day: number;
  hours: OpeningInterval[];
  onSave: (hours: OpeningInterval[]) => Promise<unknown>;
};

export function DayHoursSheet({ day, hours, onSave, ...sheetProps }: DayHoursSheetProps) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const save = useMutation({ mutationFn: onSave, onSuccess: sheetProps.onClose });
  const { control, formState, handleSubmit } = useForm({ defaultValues: getDayValues(hours, day) });
  const isDayOpen = useController({ control, name: 'isDayOpen' }).field;
  const isOpenAllDay = useController({ control, name: 'isOpenAllDay' }).field;
  const ranges = useController({ control, name: 'ranges' }).field;
  const appliesToEveryDay = useController({ control, name: 'appliesToEveryDay' }).field;

  return (
    <FormSheet
      {...sheetProps}
      title={format.weekday(day)}
      titleEnd={
        <Row gap="md">
          <Text variant="label" color={isDayOpen.value ? 'success' : 'textSecondary'}>
            {t(isDayOpen.value ? 'hours.open' : 'hours.closed')}
          </Text>
          <Switch
            value={isDayOpen.value}
            onChange={isDayOpen.onChange}
            accessibilityLabel={t('hours.open')}
          />
        </Row>
      }
      isDirty={formState.isDirty}
      mutation={save}
      onSave={handleSubmit(values => save.mutate(applyDayValues(hours, day, values)))}
    >
      <Column>
        {!isDayOpen.value && <Text color="textSecondary">{t('hours.closedAllDay')}</Text>}
        {isDayOpen.value && !isOpenAllDay.value && (
          <TimeRangeList ranges={ranges.value} onChange={ranges.onChange} />
        )}
        {isDayOpen.value && (
          <CheckboxRow
            label={t('hours.openAllDay')}
            isChecked={isOpenAllDay.value}
            onPress={() => isOpenAllDay.onChange(!isOpenAllDay.value)}
          />
        )}
        <CheckboxRow
          label={t('hours.applyToEveryDay')}
          isChecked={appliesToEveryDay.value}
          onPress={() => appliesToEveryDay.onChange(!appliesToEveryDay.value)}
        />
      </Column>
    </FormSheet>
  );
}
