import { useQuery, useQueryClient } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import { type EarningsRead, getEarnings } from '../../api/generated';
import { useRealtimeEvent } from '../../api/realtimeHooks';

const TODAY_EARNINGS_KEY = ['todayEarnings'];

export function useTodayEarnings(): EarningsRead | undefined {
  const queryClient = useQueryClient();
  useRealtimeEvent(
    'courier.updated',
    () => void queryClient.invalidateQueries({ queryKey: TODAY_EARNINGS_KEY }),
  );
  return useQuery({
    queryKey: TODAY_EARNINGS_KEY,
    queryFn: ({ signal }) => callApi(getEarnings({ query: { period: 'day' }, signal })),
  }).data;
}
