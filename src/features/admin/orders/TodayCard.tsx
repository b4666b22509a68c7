import { useTranslation } from 'react-i18next';

import type { AdminOverview } from '../../../api/generated';
import { AmountRow, Card, Column, SectionHeader, StatsRow } from '../../../components';
import { useAdminOverview } from '../adminQueries';

const COUNT_ROWS = [
  ['activeOrderCount', 'onlineCourierCount'],
  ['completedOrderCount', 'cancelledOrderCount', 'rejectedOrderCount'],
] as const satisfies (keyof AdminOverview)[][];

export function TodayCard() {
  const { t } = useTranslation(['admin', 'common']);
  const overview = useAdminOverview().data;
  return (
    <Card>
      <SectionHeader title={t('common:time.today')} />
      <Column gap="sm">
        {COUNT_ROWS.map(countNames => (
          <StatsRow
            key={countNames[0]}
            stats={countNames.map(countName => ({
              label: t(`orders.counts.${countName}`),
              value: String(overview?.[countName] ?? '–'),
            }))}
          />
        ))}
      </Column>
      {overview && (
        <AmountRow
          label={t('orders.completedTotal')}
          amountMad={overview.completedTotalMad}
          emphasis="strong"
        />
      )}
    </Card>
  );
}
