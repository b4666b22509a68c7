import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import {
  listAdminCourierStatements,
  listAdminRestaurantStatements,
  type PeriodUnit,
} from '../../../api/generated';
import { EmptyState, ListCard, ListRow, Screen, ScreenHeader } from '../../../components';
import type { ScreenProps } from '../../../lib/navigation';
import { PeriodControl } from '../../cash/PeriodControl';
import { getCounterpartyName } from '../../cash/statement';
import { QueryList } from '../../queryViews/QueryList';
import { useAdminList } from '../adminQueries';
import { useBalanceText } from './useBalanceText';

export function AdminStatementsScreen({ route, navigation }: ScreenProps<'AdminStatements'>) {
  const { t } = useTranslation(['admin', 'cash']);
  const formatBalance = useBalanceText();
  const { side, id, name } = route.params;
  const [period, setPeriod] = useState<PeriodUnit>('month');
  const statements = useAdminList(['statements', side, id, period], ({ query, signal }) => {
    const request = { query: { ...query, period }, signal };
    return side === 'courier'
      ? callApi(listAdminCourierStatements({ ...request, path: { userId: id } }))
      : callApi(listAdminRestaurantStatements({ ...request, path: { restaurantId: id } }));
  });

  return (
    <Screen>
      <ScreenHeader title={t('cash.title')} subtitle={name} onBack={navigation.goBack}>
        <PeriodControl value={period} onChange={setPeriod} />
      </ScreenHeader>
      <QueryList
        query={statements}
        getKey={({ courierId, restaurantId }) => `${courierId}${restaurantId}`}
        renderItem={statement => (
          <ListCard>
            <ListRow
              icon={side === 'courier' ? 'storefront-outline' : 'moped-outline'}
              title={getCounterpartyName(statement, side)}
              subtitle={formatBalance(statement)}
              onPress={() =>
                navigation.navigate('AdminStatement', {
                  courierId: statement.courierId,
                  restaurantId: statement.restaurantId,
                  period,
                })
              }
            />
          </ListCard>
        )}
        emptyState={
          <EmptyState
            icon="cash-check"
            palette="green"
            title={t('cash:noStatements.title')}
            message={t('cash:noStatements.message')}
          />
        }
      />
    </Screen>
  );
}
