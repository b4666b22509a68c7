import { useMemo } from 'react';

import type { OrderRead } from '../../api/generated';
import { zOrderList } from '../../api/generated/zod.gen';
import { createPersistedStore } from '../../services/persistedStore';

/** Gives a driver the address and the amount after a cold start without network. */
const useSavedDeliveriesStore = createPersistedStore<{ items: unknown[] }>('deliveries', () => ({
  items: [],
}));

export function saveDeliveries(items: OrderRead[]): void {
  useSavedDeliveriesStore.setState({ items });
}

/** Empty when an earlier app version saved orders of another shape. */
export function useSavedDeliveries(): OrderRead[] {
  const state = useSavedDeliveriesStore();
  return useMemo(() => zOrderList.safeParse(state).data?.items ?? [], [state]);
}
