import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { listOrderHistory, type OrderRead } from '../../../api/generated';
import { useServerFormat } from '../../../api/useServerFormat';
import {
  Column,
  EmptyState,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
  Touchable,
} from '../../../components';
import { type ScreenProps, useAppNavigation } from '../../../lib/navigation';
import { useFormat } from '../../../lib/useFormat';
import { spacing } from '../../../theme';
import { useTakings } from '../../cash/cashQueries';
import { PeriodStepper } from '../../cash/PeriodStepper';
import { SummaryPlaceholder } from '../../cash/SummaryPlaceholder';
import { TakingsCard } from '../../cash/TakingsCard';
import { orderKeys } from '../../orders/orderCache';
import { OrderStatusBadge } from '../../orders/OrderStatusBadge';
import { CURSOR_PAGING } from '../../queryViews/cursorPaging';
import { QueryList } from '../../queryViews/QueryList';
import { useOrderSummary } from '../useOrderSummary';
import { PastOrderSheet } from './PastOrderSheet';

function useOrderHistory(restaurantId: string, date: string | undefined) {
  return useInfiniteQuery({
    queryKey: orderKeys.list('restaurant', 'history', restaurantId, date),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(listOrderHistory({ path: { restaurantId }, query: { date, cursor }, signal })),
    ...CURSOR_PAGING,
  });
}

function PastOrderRow({ order, onPress }: { order: OrderRead; onPress: () => void }) {
  const { t } = useTranslation('board');
  const format = useFormat();
  const { clockTime } = useServerFormat();
  const { summary } = useOrderSummary(order);
  const time = clockTime(order.completedAt ?? order.createdAt);
  return (
    <Touchable onPress={onPress} style={{ paddingVertical: spacing.md }}>
      <Row gap="md" align="flex-start">
        <Column isFlexible gap="xs">
          <Text variant="label">{`${t('card.number', { number: order.number })} · ${time}`}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {summary}
          </Text>
        </Column>
        <Column gap="xxs" align="flex-end">
          <Text variant="label">{format.money(order.totalMad)}</Text>
          <OrderStatusBadge status={order.status} isInline />
        </Column>
      </Row>
    </Touchable>
  );
}

export function RestaurantHistoryScreen({ route }: ScreenProps<'RestaurantHistory'>) {
  const { t } = useTranslation('board');
  const navigation = useAppNavigation();
  const { restaurantId } = route.params;
  const [dates, setDates] = useState<string[]>([]);
  const [sheet, setSheet] = useState<{ order: OrderRead; isOpen: boolean }>();
  const takings = useTakings(restaurantId, dates.at(-1));
  const orders = useOrderHistory(restaurantId, dates.at(-1));
  const hasOrders = Boolean(orders.data?.pages[0]?.items.length);

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} onBack={navigation.goBack}>
        <PeriodStepper
          period="day"
          dates={dates}
          firstDate={takings.data?.date}
          onChange={setDates}
        />
      </ScreenHeader>
      <QueryList
        variant="rows"
        query={orders}
        refetchHeader={takings.refetch}
        header={
          <>
            {takings.data ? (
              hasOrders && <TakingsCard takings={takings.data} />
            ) : (
              <SummaryPlaceholder query={takings} isErrorShown={orders.isError} />
            )}
            {hasOrders && <SectionHeader title={t('title')} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          />
        }
        getKey={order => order.id}
        renderItem={order => (
          <PastOrderRow order={order} onPress={() => setSheet({ order, isOpen: true })} />
        )}
      />
      {sheet && <PastOrderSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Screen>
  );
}
