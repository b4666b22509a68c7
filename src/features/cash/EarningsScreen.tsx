import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EarningsRead, JobRead, PeriodUnit } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import {
  Badge,
  BrandGradient,
  Button,
  Card,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { useFormat } from '../../lib/useFormat';
import { radius, spacing } from '../../theme';
import { QueryList } from '../queryViews/QueryList';
import { useCourierJobs, useEarnings } from './cashQueries';
import { CashTotalRows } from './CashTotalRows';
import { PeriodControl } from './PeriodControl';
import { PeriodStepper } from './PeriodStepper';
import { SummaryPlaceholder } from './SummaryPlaceholder';

function EarningsSummary({ earnings }: { earnings: EarningsRead }) {
  const { t } = useTranslation('cash');
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <>
      <BrandGradient accessible style={styles.total}>
        <Text variant="label" color="textInverse">
          {t('deliveryCount', { count: earnings.deliveryCount })}
        </Text>
        <Text variant="display" color="textInverse">
          {format.money(earnings.keptMad)}
        </Text>
      </BrandGradient>
      <Card>
        <SectionHeader title={t('totals.title')} />
        <CashTotalRows
          totals={earnings}
          side="courier"
          dueLabel={t(earnings.dueMad < 0 ? 'earnings.dueToCourier' : 'earnings.due')}
        />
        <Button
          size="compact"
          variant="tonal"
          label={t('courier.statements')}
          onPress={() => navigation.navigate('CourierStatements')}
        />
      </Card>
    </>
  );
}

function JobRow({ job, period }: { job: JobRead; period: PeriodUnit }) {
  const { t } = useTranslation(['cash', 'board']);
  const format = useFormat();
  const { clockTime, dayAndTime } = useServerFormat();
  const time = (period === 'day' ? clockTime : dayAndTime)(job.completedAt);
  const detail = job.isFailed
    ? t('board:card.number', { number: job.orderNumber })
    : t('earnings.jobOwed', { amount: format.money(job.owedMad) });
  return (
    <ListRow
      title={job.restaurantName}
      subtitle={`${time} · ${detail}`}
      end={
        job.isFailed ? (
          <Badge label={t('earnings.failed')} />
        ) : (
          <Text variant="label" color="success">
            {format.signedMoney(job.feeMad)}
          </Text>
        )
      }
    />
  );
}

export function EarningsScreen() {
  const { t } = useTranslation('cash');
  const [period, setPeriod] = useState<PeriodUnit>('day');
  const [dates, setDates] = useState<string[]>([]);
  const periodQuery = { period, date: dates.at(-1) };
  const earnings = useEarnings(periodQuery);
  const jobs = useCourierJobs(periodQuery);

  function changePeriod(value: PeriodUnit) {
    setPeriod(value);
    setDates([]);
  }

  return (
    <Screen>
      <ScreenHeader title={t('earnings.title')}>
        <PeriodControl value={period} onChange={changePeriod} />
      </ScreenHeader>
      <QueryList
        variant="rows"
        query={jobs}
        refetchHeader={earnings.refetch}
        header={
          <>
            <PeriodStepper
              period={period}
              dates={dates}
              firstDate={earnings.data?.firstDate}
              onChange={setDates}
            />
            {earnings.data ? (
              <EarningsSummary earnings={earnings.data} />
            ) : (
              <SummaryPlaceholder query={earnings} isErrorShown={jobs.isError} />
            )}
            <SectionHeader title={t('earnings.jobs')} />
          </>
        }
        emptyState={
          <Card>
            <ListRow
              isDense
              icon="moped-outline"
              title={t('earnings.empty.title')}
              subtitle={t('earnings.empty.message')}
            />
          </Card>
        }
        getKey={job => job.orderId}
        renderItem={job => <JobRow job={job} period={period} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { padding: spacing.lg, borderRadius: radius.card },
});
