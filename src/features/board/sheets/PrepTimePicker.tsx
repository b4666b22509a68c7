import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServerNow } from '../../../api/serverClock';
import { useServerFormat } from '../../../api/useServerFormat';
import { Chip, ChipGroup, Column, IconButton, Row, SectionHeader, Text } from '../../../components';
import { useFormat } from '../../../lib/useFormat';

const MIN_PREP_MINUTES = 5;
const MAX_PREP_MINUTES = 120;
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
          isDisabled={minutes <= MIN_PREP_MINUTES}
          onPress={() => onChange(Math.max(MIN_PREP_MINUTES, minutes - STEP_MINUTES))}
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
          isDisabled={minutes >= MAX_PREP_MINUTES}
          onPress={() => onChange(Math.min(MAX_PREP_MINUTES, minutes + STEP_MINUTES))}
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
