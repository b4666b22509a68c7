import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PeriodUnit } from '../../api/generated';
import { Column, IconButton, Row, Text } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { spacing } from '../../theme';

type PeriodStepperProps = {
  period: PeriodUnit;
  /** The last date of each period that the user stepped back to. Empty for the current one. */
  dates: readonly string[];
  /** The first date of the displayed period, from the server. Undefined while it loads. */
  firstDate: string | undefined;
  onChange: (dates: string[]) => void;
};

function subtractDays(date: string, dayCount: number): string {
  return dayjs(date).subtract(dayCount, 'day').format('YYYY-MM-DD');
}

export function PeriodStepper({ period, dates, firstDate, onChange }: PeriodStepperProps) {
  const { t } = useTranslation('cash');
  const format = useFormat();
  const lastDate = dates.at(-1);

  function getLabel() {
    if (lastDate === undefined) {
      return t(`period.current.${period}`);
    }
    if (period === 'week') {
      return t('period.weekOf', { date: format.date(subtractDays(lastDate, 6), 0) });
    }
    return period === 'month' ? format.month(lastDate) : format.date(lastDate, 0);
  }

  return (
    <Row style={styles.row}>
      <IconButton
        tone="plain"
        color="primaryText"
        icon="chevron-left"
        accessibilityLabel={t(`period.previous.${period}`)}
        isDisabled={firstDate === undefined}
        onPress={() => firstDate && onChange([...dates, subtractDays(firstDate, 1)])}
      />
      <Column isFlexible aria-live="polite">
        <Text variant="label" align="center">
          {getLabel()}
        </Text>
      </Column>
      <IconButton
        tone="plain"
        color="primaryText"
        icon="chevron-right"
        accessibilityLabel={t(`period.next.${period}`)}
        isDisabled={lastDate === undefined}
        onPress={() => onChange(dates.slice(0, -1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets are taller than their icons.
  row: { marginVertical: -spacing.sm },
});
