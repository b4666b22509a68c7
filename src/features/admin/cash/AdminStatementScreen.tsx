import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { getAdminStatement, listAdminPayments } from '../../../api/generated';
import {
  Button,
  Card,
  ListCard,
  Screen,
  ScreenFooter,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../../components';
import { createIdempotencyKey } from '../../../lib/idempotencyKey';
import type { ScreenProps } from '../../../lib/navigation';
import { useSheetTarget } from '../../../lib/useSheetTarget';
import { CashTotalRows } from '../../cash/CashTotalRows';
import { PaymentRow } from '../../cash/PaymentRow';
import { PeriodControl } from '../../cash/PeriodControl';
import { getBalanceState } from '../../cash/statement';
import { SummaryPlaceholder } from '../../cash/SummaryPlaceholder';
import { QueryList } from '../../queryViews/QueryList';
import { useAdminList, useAdminQuery } from '../adminQueries';
import { type AdjustmentTarget, AdjustmentSheet } from './AdjustmentSheet';

export function AdminStatementScreen({ route, navigation }: ScreenProps<'AdminStatement'>) {
  const { t } = useTranslation(['admin', 'cash']);
  const { courierId, restaurantId } = route.params;
  const path = { userId: courierId, restaurantId };
  const [period, setPeriod] = useState(route.params.period);
  const sheet = useSheetTarget<AdjustmentTarget>();
  const query = useAdminQuery(['statement', path, period], signal =>
    callApi(getAdminStatement({ path, query: { period }, signal })),
  );
  const payments = useAdminList(['payments', path], request =>
    callApi(listAdminPayments({ ...request, path })),
  );
  const statement = query.data;

  const header = (
    <>
      {statement ? (
        <Card>
          <SectionHeader title={t('cash:deliveryCount', { count: statement.deliveryCount })} />
          <CashTotalRows
            totals={statement}
            side="restaurant"
            dueLabel={t(`cash.balance.${getBalanceState(statement, 'restaurant')}`)}
          />
        </Card>
      ) : (
        <SummaryPlaceholder query={query} isErrorShown={payments.isError} />
      )}
      <SectionHeader title={t('cash:payments.title')} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={statement?.courierName ?? t('cash.title')}
        subtitle={statement?.restaurantName}
        onBack={navigation.goBack}
      >
        <PeriodControl value={period} onChange={setPeriod} />
      </ScreenHeader>
      <QueryList
        query={payments}
        header={header}
        getKey={payment => payment.id}
        renderItem={payment => (
          <ListCard>
            <PaymentRow payment={payment} />
          </ListCard>
        )}
        emptyState={<Text color="textSecondary">{t('cash:payments.empty')}</Text>}
      />
      {statement && (
        <ScreenFooter>
          <Button
            label={t('cash.adjust')}
            onPress={() => sheet.open({ statement, idempotencyKey: createIdempotencyKey() })}
          />
        </ScreenFooter>
      )}
      {sheet.target && (
        <AdjustmentSheet
          key={sheet.key}
          {...sheet.target}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
