import { useQueryClient } from '@tanstack/react-query';

import type { OrderRead } from '../../api/generated';
import { useOrderSubscription, useRealtimeEvent } from '../../api/realtimeHooks';
import { isNewerPosition, orderKeys } from '../orders/orderCache';

/** Writes each newer position of the order's courier to the cached order. */
export function useCourierPings({ id, isActive, mode }: OrderRead): void {
  const queryClient = useQueryClient();
  useOrderSubscription(isActive && mode === 'delivery' ? id : undefined);

  useRealtimeEvent('courier.ping', ({ orderId, position }) => {
    queryClient.setQueryData<OrderRead>(orderKeys.detail(orderId, 'customer'), order =>
      order?.courier && isNewerPosition(position, order.courierPosition)
        ? {
            ...order,
            courierPosition: position,
            courierLastSeenAt: position.receivedAt,
            isLiveTrackingAvailable: true,
          }
        : undefined,
    );
  });
}
