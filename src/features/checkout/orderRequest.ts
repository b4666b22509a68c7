import type { OrderCreate } from '../../api/generated';
import type { Basket } from '../basket/basket';
import { calculateBasketPrices, calculateLinePrice } from '../basket/pricing';

type DeliveryChoices = { addressId: string | null; cashChangeForMad: number | null };

function buildOrderLines({ lines }: Basket): OrderCreate['lines'] {
  return lines.map(line => ({
    itemId: line.itemId,
    qty: line.qty,
    options: line.options.map(option => option.name),
    note: line.note,
    expectedLinePriceMad: calculateLinePrice(line),
  }));
}

/** Carries the prices that the customer sees, so that the server can refuse any difference. */
export function buildOrderRequest(basket: Basket, choices: DeliveryChoices): OrderCreate {
  const isDelivery = basket.mode === 'delivery';
  return {
    restaurantId: basket.restaurant.id,
    mode: basket.mode,
    addressId: isDelivery ? choices.addressId : null,
    cashChangeForMad: isDelivery ? choices.cashChangeForMad : null,
    expectedDeliveryFeeMad: calculateBasketPrices(basket).deliveryFeeMad,
    lines: buildOrderLines(basket),
  };
}

/** Both requests must come from `buildOrderRequest`, which fixes the order of the keys. */
export function isSameRequest(request: OrderCreate, other: OrderCreate | null): boolean {
  return JSON.stringify(request) === JSON.stringify(other);
}

export function hasBasketLines(request: OrderCreate, basket: Basket): boolean {
  return JSON.stringify(request.lines) === JSON.stringify(buildOrderLines(basket));
}
