import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { callApi } from '../../api/callApi';
import { markOrdersDisplayed, type OrderRead } from '../../api/generated';

/**
 * Reports the Placed orders among `orders` as displayed, which cancels the SMS to the owners.
 * Each new `fetchedAtMs` retries a report that failed or was skipped in the background.
 */
export function useDisplayReport(
  restaurantId: string,
  orders: readonly OrderRead[],
  fetchedAtMs: number,
): void {
  const isFocused = useIsFocused();
  const reportedIds = useRef(new Set<string>());
  const { mutate: reportOrders } = useMutation({
    mutationFn: (orderIds: string[]) =>
      callApi(markOrdersDisplayed({ path: { restaurantId }, body: { orderIds } })),
    onMutate: orderIds => orderIds.forEach(id => reportedIds.current.add(id)),
    onError: (_error, orderIds) => orderIds.forEach(id => reportedIds.current.delete(id)),
  });

  useEffect(() => {
    const orderIds = orders
      .filter(order => order.status === 'placed' && !reportedIds.current.has(order.id))
      .map(order => order.id);
    if (isFocused && AppState.currentState === 'active' && orderIds.length > 0) {
      reportOrders(orderIds);
    }
  }, [orders, isFocused, fetchedAtMs, reportOrders]);
}
