import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Column, IconButton, PickerField, Row, Text } from '../../components';
import { useLanguage } from '../../i18n';
import { formatMonth, formatShortWeekday, getWeekdayIndex } from '../../lib/time';
import { useFormat } from '../../lib/useFormat';
import { getMonthStart, listMonthDates } from './calendar';
import { ChoiceGrid } from './ChoiceGrid';
import { WEEKDAY_INDEXES } from './weeklyHours';

/** Dates are "YYYY-MM-DD". `value` is empty until one is chosen. */
type CalendarProps = {
  value: string;
  onChange: (value: string) => void;
  minDate: string;
  maxDate?: string;
};

function Calendar({ value, onChange, minDate, maxDate }: CalendarProps) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const language = useLanguage();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(value || minDate));
  const nextMonthStart = getMonthStart(monthStart, 1);
  const monthText = formatMonth(monthStart, language);
  const isTooLate = (date: string) => maxDate !== undefined && date > maxDate;

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('schedules.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text variant="subtitle" aria-live="polite">
          {monthText}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('schedules.nextMonth')}
          isDisabled={isTooLate(nextMonthStart)}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row aria-hidden gap="xs">
        {WEEKDAY_INDEXES.map(day => (
          <Column key={day} isFlexible>
            <Text variant="caption" color="textSecondary" align="center">
              {formatShortWeekday(day, language)}
            </Text>
          </Column>
        ))}
      </Row>
      <ChoiceGrid
        accessibilityLabel={monthText}
        columnCount={WEEKDAY_INDEXES.length}
        leadingCellCount={getWeekdayIndex(monthStart, 0)}
        choices={listMonthDates(monthStart).map((date, index) => ({
          value: date,
          label: String(index + 1),
          accessibilityLabel: format.date(date, 0),
          isDisabled: date < minDate || isTooLate(date),
        }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

type DateFieldProps = CalendarProps & { label: string; error?: string };

export function DateField({ label, error, onChange, ...calendarProps }: DateFieldProps) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        label={label}
        error={error}
        placeholder={t('schedules.chooseDate')}
        valueText={calendarProps.value ? format.date(calendarProps.value, 0) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Calendar {...calendarProps} onChange={selectDate} />
      </BottomSheet>
    </>
  );
}
