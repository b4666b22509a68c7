import { useTranslation } from 'react-i18next';

import type { TakingsRead } from '../../api/generated';
import { Card, Column, ListRow, StatsRow, Text } from '../../components';
import { useFormat } from '../../lib/useFormat';

const MODE_ICONS = {
  platform_delivery: 'moped-outline',
  self_delivery: 'storefront-outline',
  pickup: 'walk',
} as const;

export function TakingsCard({ takings }: { takings: TakingsRead }) {
  const { t } = useTranslation('cash');
  const format = useFormat();
  return (
    <Card>
      <Column accessible>
        <Text variant="label" color="textSecondary">
          {t('takings.title')}
        </Text>
        <Text variant="display">{format.money(takings.takingsMad)}</Text>
      </Column>
      <StatsRow
        stats={(['orderCount', 'cancelledCount', 'rejectedCount'] as const).map(key => ({
          value: String(takings[key]),
          label: t(`takings.${key}`),
        }))}
      />
      {takings.modes.map(({ mode, orderCount, takingsMad }) => (
        <ListRow
          key={mode}
          isDense
          icon={MODE_ICONS[mode]}
          title={t(`takings.modes.${mode}`)}
          subtitle={t('orderCount', { count: orderCount })}
          end={<Text variant="label">{format.money(takingsMad)}</Text>}
        />
      ))}
      <Text variant="bodySmall" color="textSecondary">
        {t('takings.note')}
      </Text>
    </Card>
  );
}
