import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { OrderRead } from '../../api/generated';
import { useRealtimeEvent } from '../../api/realtimeHooks';
import { showToast } from '../../components';
import { i18n } from '../../i18n';
import { useBackgroundAlerts } from '../alerts/useBackgroundAlerts';
import { hasOtherPlacedOrder } from '../board/boardQueries';
import { saveDeliveries } from '../courier/savedDeliveries';
import { refreshOrder } from '../orders/orderCache';
import { switchRole } from '../session/sessionStore';
import { DELIVERIES_KEY, useActiveDeliveries, useLoadedDeliveries } from './useActiveDeliveries';
import { useDeliveryTracker } from './useDeliveryTracker';

/**
 * Opens the first delivery, at its assignment or at launch. A further one must not replace it on
 * screen, and none takes staff off the board while a Placed order waits.
 */
function useAssignmentNavigation(deliveries: OrderRead[]): void {
  const queryClient = useQueryClient();
  const knownIdsRef = useRef<string[]>([]);

  useEffect(() => {
    const knownIds = knownIdsRef.current;
    const ids = deliveries.map(order => order.id);
    knownIdsRef.current = ids;
    // An order that was taken away sends no `order.status` to its former driver.
    knownIds.filter(id => !ids.includes(id)).forEach(id => void refreshOrder(queryClient, id));

    const assigned = deliveries.find(order => !knownIds.includes(order.id));
    if (assigned === undefined) {
      return;
    }
    const isFirst = !knownIds.some(id => ids.includes(id));
    if (isFirst && !hasOtherPlacedOrder(queryClient, assigned.id)) {
      const role = assigned.dispatch === 'self' ? 'restaurant' : 'courier';
      switchRole(role, { name: 'Delivery', params: { orderId: assigned.id } });
    } else {
      showToast(i18n.t('delivery:assigned', { number: assigned.number }), 'info');
    }
  }, [deliveries, queryClient]);
}

/** The list is empty after the last delivery and after a sign-out, which erases the saved copy. */
function useDeliveryPersistence(): void {
  const deliveries = useLoadedDeliveries();
  useEffect(() => {
    if (deliveries !== undefined) {
      saveDeliveries(deliveries);
    }
  }, [deliveries]);
}

/** Everything that a driver's deliveries need, whichever role and screen is open. */
export function useDeliveryEffects(): void {
  const queryClient = useQueryClient();
  const deliveries = useActiveDeliveries();
  useRealtimeEvent(
    'courier.updated',
    () => void queryClient.invalidateQueries({ queryKey: DELIVERIES_KEY }),
  );
  useDeliveryPersistence();
  useDeliveryTracker();
  useBackgroundAlerts(deliveries.length > 0);
  useAssignmentNavigation(deliveries);
}
