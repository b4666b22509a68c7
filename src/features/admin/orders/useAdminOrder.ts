import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../../api/callApi';
import { type AdminOrderRead, getAdminOrder } from '../../../api/generated';
import { useAdminQuery } from '../adminQueries';

export function useAdminOrder(orderId: string): UseQueryResult<AdminOrderRead> {
  return useAdminQuery(['order', orderId], signal =>
    callApi(getAdminOrder({ path: { orderId }, signal })),
  );
}
