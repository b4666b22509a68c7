import { randomUUID } from 'node:crypto';

import type { Actor } from './api';
import type { Customer, Restaurant } from './factories';

/** Places a delivery order for one tajine, unless `overrides` says otherwise. */
export async function placeOrder(
  customer: Customer,
  restaurant: Restaurant,
  overrides: Record<string, unknown> = {},
) {
  const { id: itemId, priceMad } = restaurant.items.tajine;
  const fulfillment =
    overrides.mode === 'pickup'
      ? { expectedDeliveryFeeMad: 0 }
      : {
          mode: 'delivery',
          addressId: customer.address.id,
          expectedDeliveryFeeMad: restaurant.deliveryFeeMad,
        };
  const response = await customer.api.post(
    '/orders',
    {
      restaurantId: restaurant.id,
      lines: [{ itemId, qty: 1, options: [], note: '', expectedLinePriceMad: priceMad }],
      ...fulfillment,
      ...overrides,
    },
    { headers: { 'Idempotency-Key': randomUUID() } },
  );
  return response.data;
}

export async function changeOrderStatus(
  actor: Actor,
  orderId: string,
  status: string,
  details: Record<string, unknown> = {},
) {
  return (await actor.api.patch(`/orders/${orderId}/status`, { status, ...details })).data;
}
