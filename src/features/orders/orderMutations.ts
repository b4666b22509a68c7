import { useQueryClient } from '@tanstack/react-query';

import { callApi } from '../../api/callApi';
import {
  type Actor,
  type OrderRead,
  type OrderStatusUpdate,
  updateOrderStatus,
} from '../../api/generated';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { refreshOrder, storeOrder } from './orderCache';

/** A failure refetches the order: after a conflict or a timeout, the cached one may be stale. */
export function useOrderMutation<Variables = void>(
  orderId: string,
  sendRequest: (variables: Variables) => Promise<OrderRead>,
) {
  const queryClient = useQueryClient();
  return useDeduplicatedMutation({
    mutationFn: sendRequest,
    onSuccess: order => storeOrder(queryClient, order),
    onError: () => void refreshOrder(queryClient, orderId),
  });
}

export function useUpdateOrderStatus(orderId: string, capacity: Actor) {
  return useOrderMutation(orderId, (body: OrderStatusUpdate) =>
    callApi(updateOrderStatus({ path: { orderId }, query: { capacity }, body })),
  );
}
