import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, IconText, Row, TextButton } from '../../components';
import { sizes } from '../../theme';
import { TimeField } from './TimeField';
import {
  endsAfterMidnight,
  formatRange,
  MAX_RANGES_PER_DAY,
  suggestNextRange,
  type TimeRange,
} from './weeklyHours';

type TimeRangeListProps = { ranges: TimeRange[]; onChange: (ranges: TimeRange[]) => void };

export function TimeRangeList({ ranges, onChange }: TimeRangeListProps) {
  const { t } = useTranslation('settings');

  function updateRange(target: TimeRange, changes: Partial<TimeRange>) {
    onChange(ranges.map(range => (range === target ? { ...range, ...changes } : range)));
  }

  return (
    <Column gap="md">
      {ranges.map((range, index) => (
        <Column key={index} gap="sm">
          <Row align="flex-end">
            <TimeField
              label={t('hours.opening')}
              value={range.open}
              onChange={open => updateRange(range, { open })}
            />
            <TimeField
              label={t('hours.closing')}
              value={range.close}
              onChange={close => updateRange(range, { close })}
            />
            {ranges.length > 1 && (
              <Column justify="center" style={styles.removal}>
                <IconButton
                  icon="trash-can-outline"
                  accessibilityLabel={t('hours.removeInterval', { interval: formatRange(range) })}
                  onPress={() => onChange(ranges.filter(other => other !== range))}
                />
              </Column>
            )}
          </Row>
          {endsAfterMidnight(range) && (
            <IconText icon="weather-night" color="info">
              {t('hours.endsNextDay', { time: range.close })}
            </IconText>
          )}
        </Column>
      ))}
      {ranges.length < MAX_RANGES_PER_DAY && (
        <TextButton
          icon="plus"
          label={t('hours.addInterval')}
          onPress={() => onChange([...ranges, suggestNextRange(ranges)])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  removal: { minHeight: sizes.control },
});
