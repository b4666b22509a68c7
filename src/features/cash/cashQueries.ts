import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import {
  getCourierStatement,
  getEarnings,
  getRestaurantStatement,
  getTakings,
  listCounterPayments,
  listCourierJobs,
  listCourierPayments,
  listCourierStatements,
  listRestaurantPayments,
  listRestaurantStatements,
  type PeriodUnit,
} from '../../api/generated';
import { useRealtimeEvent } from '../../api/realtimeHooks';
import { CURSOR_PAGING } from '../queryViews/cursorPaging';

export const CASH_KEY = 'cash';
const COUNTER_PAYMENTS_STALE_TIME_MS = 5000;

/** Without `date`, the server takes the current business day. */
export type PeriodQuery = { period: PeriodUnit; date?: string };
export type CashSide = 'courier' | 'restaurant';
export type StatementOwner = { side: 'courier' } | { side: 'restaurant'; restaurantId: string };
export type StatementRef = { side: CashSide; restaurantId: string; courierId: string };

/** Mounted once per role, so that one event causes one refetch. */
export function useCashEvents(): void {
  const queryClient = useQueryClient();
  const refreshCash = () => void queryClient.invalidateQueries({ queryKey: [CASH_KEY] });
  useRealtimeEvent('courier.updated', refreshCash);
  useRealtimeEvent('restaurant.updated', refreshCash);
  useRealtimeEvent('order.status', refreshCash);
}

export function useEarnings(query: PeriodQuery) {
  return useQuery({
    queryKey: [CASH_KEY, 'earnings', query],
    queryFn: ({ signal }) => callApi(getEarnings({ query, signal })),
  });
}

export function useCourierJobs(query: PeriodQuery) {
  return useInfiniteQuery({
    queryKey: [CASH_KEY, 'jobs', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(listCourierJobs({ query: { ...query, cursor }, signal })),
    ...CURSOR_PAGING,
  });
}

export function useTakings(restaurantId: string, date: string | undefined) {
  return useQuery({
    queryKey: [CASH_KEY, 'takings', restaurantId, date],
    queryFn: ({ signal }) =>
      callApi(getTakings({ path: { restaurantId }, query: { date }, signal })),
  });
}

export function useStatements(owner: StatementOwner, period: PeriodUnit) {
  return useInfiniteQuery({
    queryKey: [CASH_KEY, 'statements', owner, period],
    queryFn: ({ pageParam: cursor, signal }) => {
      const options = { query: { period, cursor }, signal };
      return owner.side === 'courier'
        ? callApi(listCourierStatements(options))
        : callApi(
            listRestaurantStatements({ ...options, path: { restaurantId: owner.restaurantId } }),
          );
    },
    ...CURSOR_PAGING,
  });
}

export function useStatement({ side, ...path }: StatementRef, period: PeriodUnit) {
  const getStatement = side === 'courier' ? getCourierStatement : getRestaurantStatement;
  return useQuery({
    queryKey: [CASH_KEY, 'statement', side, path, period],
    queryFn: ({ signal }) => callApi(getStatement({ path, query: { period }, signal })),
  });
}

export function usePayments({ side, ...path }: StatementRef) {
  const listPayments = side === 'courier' ? listCourierPayments : listRestaurantPayments;
  return useInfiniteQuery({
    queryKey: [CASH_KEY, 'payments', side, path],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(listPayments({ path, query: { cursor }, signal })),
    ...CURSOR_PAGING,
  });
}

/** Undefined while loading. The stale time keeps cards that scroll into view from refetching. */
export function useIsPaidAtCounter(restaurantId: string, orderId: string): boolean | undefined {
  return useQuery({
    queryKey: [CASH_KEY, 'counterPayments', restaurantId],
    queryFn: ({ signal }) => callApi(listCounterPayments({ path: { restaurantId }, signal })),
    select: ({ orderIds }) => orderIds.includes(orderId),
    staleTime: COUNTER_PAYMENTS_STALE_TIME_MS,
  }).data;
}
