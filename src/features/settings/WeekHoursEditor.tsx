import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpeningInterval } from '../../api/generated';
import { Badge, Column, Icon, ListCard, Row, Text, Touchable } from '../../components';
import { useFormat } from '../../lib/useFormat';
import { useSheetTarget } from '../../lib/useSheetTarget';
import { spacing } from '../../theme';
import { DayHoursSheet } from './DayHoursSheet';
import {
  formatRange,
  getDayRanges,
  isAllDay,
  type TimeRange,
  WEEKDAY_INDEXES,
} from './weeklyHours';

type DayRowProps = { day: number; ranges: TimeRange[]; isToday: boolean; onPress: () => void };

function DayRow({ day, ranges, isToday, onPress }: DayRowProps) {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const rangeTexts = isAllDay(ranges) ? [t('hours.allDay')] : ranges.map(formatRange);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row isFlexible isWrapping>
        <Text variant={isToday ? 'label' : 'body'}>{format.weekday(day)}</Text>
        {isToday && <Badge isInline tone="primary" label={t('common:time.today')} />}
      </Row>
      <Column>
        {ranges.length === 0 && <Text color="textSecondary">{t('hours.closed')}</Text>}
        {rangeTexts.map((text, index) => (
          <Text key={index} weight="medium" align="end">
            {text}
          </Text>
        ))}
      </Column>
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </Touchable>
  );
}

type WeekHoursEditorProps = {
  hours: OpeningInterval[];
  todayIndex?: number;
  /** A rejection is shown in the day's sheet, which stays open. */
  onSave: (hours: OpeningInterval[]) => Promise<unknown>;
};

export function WeekHoursEditor({ hours, todayIndex, onSave }: WeekHoursEditorProps) {
  const sheet = useSheetTarget<number>();
  return (
    <>
      <ListCard>
        {WEEKDAY_INDEXES.map(day => (
          <DayRow
            key={day}
            day={day}
            ranges={getDayRanges(hours, day)}
            isToday={day === todayIndex}
            onPress={() => sheet.open(day)}
          />
        ))}
      </ListCard>
      {sheet.target !== null && (
        <DayHoursSheet
          key={sheet.key}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          day={sheet.target}
          hours={hours}
          onSave={onSave}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingVertical: spacing.sm,
  },
});
