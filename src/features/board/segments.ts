import type { OrderRead, OrderStatus } from '../../api/generated';

export const SEGMENTS = ['new', 'kitchen', 'ready'] as const;

export type Segment = (typeof SEGMENTS)[number];
export type BoardParams = { segment: Segment } | undefined;
export type OrderGroups = Record<Segment | 'onTheWay', OrderRead[]>;

export function groupOrders(orders: readonly OrderRead[]): OrderGroups {
  const filterOrders = (...statuses: OrderStatus[]) =>
    orders.filter(order => statuses.includes(order.status));
  return {
    new: filterOrders('placed'),
    kitchen: filterOrders('accepted', 'preparing'),
    ready: filterOrders('ready'),
    onTheWay: filterOrders('picked_up'),
  };
}

/** Orders on the way need no action, so they follow the ready ones. */
export function listSegmentOrders(groups: OrderGroups, segment: Segment): OrderRead[] {
  return segment === 'ready' ? [...groups.ready, ...groups.onTheWay] : groups[segment];
}
