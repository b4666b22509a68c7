import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent } from '../../api/realtimeHooks';
import { refreshOrder } from './orderCache';

/** Events only trigger a refetch, so one that arrives late or twice cannot move a status back. */
export function useOrderEvents(): void {
  const queryClient = useQueryClient();
  const handleEvent = ({ orderId }: { orderId: string }) => void refreshOrder(queryClient, orderId);
  useRealtimeEvent('order.new', handleEvent);
  useRealtimeEvent('order.status', handleEvent);
  useRealtimeEvent('subscribed', handleEvent);
}
