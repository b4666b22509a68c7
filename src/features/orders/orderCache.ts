import { type InfiniteData, type QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { Actor, CourierPosition, OrderRead } from '../../api/generated';

type OrderList = { items: OrderRead[] };
type OrderListData = OrderList | InfiniteData<OrderList>;

/** A query under `list` holds `{ items }`, or pages of `{ items }`. */
export const orderKeys = {
  lists: ['orders', 'list'] as const,
  list: (capacity: Actor, ...filters: unknown[]) =>
    [...orderKeys.lists, capacity, ...filters] as const,
  details: (orderId: string) => ['orders', 'detail', orderId] as const,
  detail: (orderId: string, capacity: Actor) => [...orderKeys.details(orderId), capacity] as const,
};

export function isNewerPosition(position: CourierPosition, other: CourierPosition | null): boolean {
  return other === null || Date.parse(position.at) > Date.parse(other.at);
}

/** An equal version is accepted, because the ETA and the position change without a new one. */
function selectNewestOrder(cached: OrderRead | undefined, received: OrderRead): OrderRead {
  if (cached === undefined) {
    return received;
  }
  if (cached.version > received.version) {
    return cached;
  }
  const { courierPosition, courierLastSeenAt } = cached;
  const hasNewerCachedPosition =
    courierPosition !== null &&
    received.isActive &&
    cached.courierId === received.courierId &&
    isNewerPosition(courierPosition, received.courierPosition);
  return hasNewerCachedPosition ? { ...received, courierPosition, courierLastSeenAt } : received;
}

export function getListedOrders(data: OrderListData): OrderRead[] {
  return 'pages' in data ? data.pages.flatMap(page => page.items) : data.items;
}

function mapListedOrders(
  data: OrderListData,
  mapOrder: (order: OrderRead) => OrderRead,
): OrderListData {
  const mapList = (list: OrderList) => ({ ...list, items: list.items.map(mapOrder) });
  return 'pages' in data ? { ...data, pages: data.pages.map(mapList) } : mapList(data);
}

export function findListedOrder(
  queryClient: QueryClient,
  orderId: string,
  capacity: Actor,
): OrderRead | undefined {
  return queryClient
    .getQueriesData<OrderListData>({ queryKey: orderKeys.list(capacity) })
    .flatMap(([, data]) => (data ? getListedOrders(data) : []))
    .find(order => order.id === orderId);
}

/** The `structuralSharing` option of a query for one order. */
export function keepNewestOrder(cached: unknown, received: unknown): unknown {
  const order = selectNewestOrder(cached as OrderRead | undefined, received as OrderRead);
  return replaceEqualDeep(cached, order);
}

/** The `structuralSharing` option of a list query. It cannot be combined with `select`. */
export function keepNewestOrders(cached: unknown, received: unknown): unknown {
  const cachedOrders = cached === undefined ? [] : getListedOrders(cached as OrderListData);
  const ordersById = new Map(cachedOrders.map(order => [order.id, order]));
  const data = mapListedOrders(received as OrderListData, order =>
    selectNewestOrder(ordersById.get(order.id), order),
  );
  return replaceEqualDeep(cached, data);
}

/** Shows a mutation's response everywhere at once, then refetches the lists for their members. */
export function storeOrder(queryClient: QueryClient, order: OrderRead): void {
  queryClient.setQueryData<OrderRead>(orderKeys.detail(order.id, order.capacity), cached =>
    selectNewestOrder(cached, order),
  );
  queryClient.setQueriesData<OrderListData>(
    { queryKey: orderKeys.list(order.capacity) },
    data =>
      data &&
      mapListedOrders(data, cached =>
        cached.id === order.id ? selectNewestOrder(cached, order) : cached,
      ),
  );
  void queryClient.invalidateQueries({ queryKey: orderKeys.lists });
}

export async function refreshOrder(queryClient: QueryClient, orderId: string): Promise<void> {
  const refreshes = [orderKeys.details(orderId), orderKeys.lists].map(async queryKey => {
    // Invalidation alone reuses a first request in flight, whose response can predate the change.
    await queryClient.cancelQueries({ queryKey, type: 'active' });
    await queryClient.invalidateQueries({ queryKey });
  });
  await Promise.all(refreshes);
}
