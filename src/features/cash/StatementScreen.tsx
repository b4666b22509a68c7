import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Screen,
  ScreenFooter,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../components';
import { createIdempotencyKey } from '../../lib/idempotencyKey';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { QueryList } from '../queryViews/QueryList';
import { usePayments, useStatement } from './cashQueries';
import { CashTotalRows } from './CashTotalRows';
import { PeriodControl } from './PeriodControl';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';
import { getBalanceState, getCounterpartyName } from './statement';
import { SummaryPlaceholder } from './SummaryPlaceholder';

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const { period: initialPeriod, ...statementRef } = route.params;
  const { side } = statementRef;
  const [period, setPeriod] = useState(initialPeriod);
  const [form, setForm] = useState<{ idempotencyKey: string; dueMad: number; isOpen: boolean }>();
  const query = useStatement(statementRef, period);
  const payments = usePayments(statementRef);
  const statement = query.data;
  const state = statement && getBalanceState(statement, side);

  return (
    <Screen>
      <ScreenHeader
        title={statement ? getCounterpartyName(statement, side) : t('totals.title')}
        onBack={navigation.goBack}
      >
        <PeriodControl value={period} onChange={setPeriod} />
      </ScreenHeader>
      <QueryList
        variant="rows"
        query={payments}
        refetchHeader={query.refetch}
        header={
          <>
            {statement && state ? (
              <Card>
                <SectionHeader
                  title={t('deliveryCount', { count: statement.deliveryCount })}
                  detail={t(`period.current.${period}`)}
                />
                <CashTotalRows totals={statement} side={side} dueLabel={t(`balance.${state}`)} />
              </Card>
            ) : (
              <SummaryPlaceholder query={query} isErrorShown={payments.isError} />
            )}
            {state === 'payable' && <Banner message={t(`${side}.payableHint`)} />}
            <SectionHeader title={t('payments.title')} />
          </>
        }
        emptyState={<Text color="textSecondary">{t('payments.empty')}</Text>}
        getKey={payment => payment.id}
        renderItem={payment => <PaymentRow payment={payment} />}
      />
      {statement && state === 'receivable' && (
        <ScreenFooter>
          <Button
            label={t(`${side}.record`)}
            onPress={() =>
              setForm({
                idempotencyKey: createIdempotencyKey(),
                dueMad: Math.abs(statement.dueMad),
                isOpen: true,
              })
            }
          />
        </ScreenFooter>
      )}
      {form && (
        <PaymentSheet
          key={form.idempotencyKey}
          {...form}
          statementRef={statementRef}
          onClose={() => setForm({ ...form, isOpen: false })}
        />
      )}
    </Screen>
  );
}
