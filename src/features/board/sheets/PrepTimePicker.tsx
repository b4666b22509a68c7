import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServerNow } from '../../../api/serverClock';
import { useServerFormat } from '../../../api/useServerFormat';
import { Chip, ChipGroup, Column, IconButton, Row, SectionHeader, Text } from '../../../components';
import { useFormat } from '../../../lib/useFormat';
import { PREP_MINUTES_RANGE } from '../../myRestaurant/useFieldSchemas';

const STEP_MINUTES = 5;
const PRESET_MINUTES = [10, 15, 20, 30, 45];
const MINUTE_MS = 60_000;

type PrepTimePickerProps = { minutes: number; onChange: (minutes: number) => void };

export function PrepTimePicker({ minutes, onChange }: PrepTimePickerProps) {
  const { t } = useTranslation(['board', 'common']);
  const format = useFormat();
  const { clockTime } = useServerFormat();
  const readyAtMs = useServerNow() + minutes * MINUTE_MS;
  const label = t('accept.prepTime');

  return (
    <Column gap="sm">
      <SectionHeader title={label} />
      <Row justify="space-evenly">
        <IconButton
          icon="minus"
          tone="primary"
          size={52}
          accessibilityLabel={t('common:stepper.decrease', { label })}
          isDisabled={minutes <= PREP_MINUTES_RANGE.min}
          onPress={() => onChange(Math.max(PREP_MINUTES_RANGE.min, minutes - STEP_MINUTES))}
        />
        <Column accessible aria-live="polite" style={styles.value}>
          <Text variant="display" align="center">
            {format.minutes(minutes)}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('card.readyAt', { time: clockTime(readyAtMs) })}
          </Text>
        </Column>
        <IconButton
          icon="plus"
          tone="primary"
          size={52}
          accessibilityLabel={t('common:stepper.increase', { label })}
          isDisabled={minutes >= PREP_MINUTES_RANGE.max}
          onPress={() => onChange(Math.min(PREP_MINUTES_RANGE.max, minutes + STEP_MINUTES))}
        />
      </Row>
      <ChipGroup accessibilityLabel={label}>
        {PRESET_MINUTES.map(preset => (
          <Chip
            key={preset}
            label={String(preset)}
            isSelected={preset === minutes}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the buttons still while the value changes under the thumb.
  value: { flexShrink: 1, minWidth: 148 },
});
