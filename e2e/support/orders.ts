import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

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

/** Waits until `courier` has an offer, then accepts it. */
export async function acceptOfferedJob(courier: Actor): Promise<void> {
  const getOffer = async () => (await courier.api.get('/couriers/me')).data.courier.offer;
  await expect.poll(getOffer, { intervals: [250] }).not.toBeNull();
  await courier.api.post(`/couriers/me/offers/${(await getOffer()).id}/accept`);
}
