import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodUnit, StatementRead } from '../../api/generated';
import { EmptyState, ListRow, Screen, ScreenHeader, Text } from '../../components';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { QueryList } from '../queryViews/QueryList';
import { type CashSide, type StatementOwner, useStatements } from './cashQueries';
import { PeriodControl } from './PeriodControl';
import { getBalanceState, getCounterpartyName } from './statement';

const BALANCE_COLORS = { settled: 'success', receivable: 'primaryText', payable: 'error' } as const;

type StatementRowProps = { statement: StatementRead; side: CashSide; period: PeriodUnit };

function StatementRow({ statement, side, period }: StatementRowProps) {
  const { t } = useTranslation('cash');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { restaurantId, courierId, dueMad, deliveryCount } = statement;
  const state = getBalanceState(statement, side);
  return (
    <ListRow
      icon={side === 'courier' ? 'storefront-outline' : 'moped-outline'}
      title={getCounterpartyName(statement, side)}
      subtitle={
        <>
          <Text variant="bodySmall" weight="semiBold" color={BALANCE_COLORS[state]}>
            {t(`balance.${state}`)}
            {state !== 'settled' && ` ${format.money(Math.abs(dueMad))}`}
          </Text>
          {`\n${t(`period.current.${period}`)} · ${t('deliveryCount', { count: deliveryCount })}`}
        </>
      }
      onPress={() => navigation.navigate('Statement', { side, restaurantId, courierId, period })}
    />
  );
}

function StatementList({ owner }: { owner: StatementOwner }) {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<PeriodUnit>('day');
  const { side } = owner;
  return (
    <Screen>
      <ScreenHeader title={t(`${side}.statements`)} onBack={navigation.goBack}>
        <PeriodControl value={period} onChange={setPeriod} />
      </ScreenHeader>
      <QueryList
        variant="rows"
        query={useStatements(owner, period)}
        header={
          <Text variant="bodySmall" color="textSecondary">
            {t(`${side}.explanation`)}
          </Text>
        }
        emptyState={
          <EmptyState
            icon="cash-check"
            palette="green"
            title={t('noStatements.title')}
            message={t('noStatements.message')}
          />
        }
        getKey={statement => `${statement.restaurantId}${statement.courierId}`}
        renderItem={statement => <StatementRow statement={statement} side={side} period={period} />}
      />
    </Screen>
  );
}

export function CourierStatementsScreen() {
  return <StatementList owner={{ side: 'courier' }} />;
}

export function RestaurantStatementsScreen({ route }: ScreenProps<'RestaurantStatements'>) {
  return <StatementList owner={{ side: 'restaurant', restaurantId: route.params.restaurantId }} />;
}
