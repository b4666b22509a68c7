import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, Column, PickerField, Text } from '../../components';
import { ChoiceGrid } from './ChoiceGrid';
import { padTimePart } from './weeklyHours';

const MINUTE_STEP = 5;
const COLUMN_COUNT = 6;

function createChoices(length: number, step: number) {
  return Array.from({ length }, (_, index) => {
    const value = padTimePart(index * step);
    return { value, label: value };
  });
}

const HOUR_CHOICES = createChoices(24, 1);
const MINUTE_CHOICES = createChoices(60 / MINUTE_STEP, MINUTE_STEP);

type TimeFieldProps = { label: string; value: string; onChange: (value: string) => void };

/** Not the platform's picker, which follows the phone's language, direction and 12-hour clock. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const { t } = useTranslation(['settings', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const [hour = '', minute = ''] = value.split(':');
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <PickerField
        label={label}
        valueText={value}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        titleEnd={
          <Text variant="headline" color="primaryText">
            {value}
          </Text>
        }
        footer={<Button label={t('common:actions.confirm')} onPress={closeSheet} />}
      >
        <Column gap="sm">
          <Text variant="label">{t('hours.hour')}</Text>
          <ChoiceGrid
            accessibilityLabel={t('hours.hour')}
            choices={HOUR_CHOICES}
            columnCount={COLUMN_COUNT}
            value={hour}
            onChange={newHour => onChange(`${newHour}:${minute}`)}
          />
        </Column>
        <Column gap="sm">
          <Text variant="label">{t('hours.minutes')}</Text>
          <ChoiceGrid
            accessibilityLabel={t('hours.minutes')}
            choices={MINUTE_CHOICES}
            columnCount={COLUMN_COUNT}
            value={minute}
            onChange={newMinute => onChange(`${hour}:${newMinute}`)}
          />
        </Column>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
