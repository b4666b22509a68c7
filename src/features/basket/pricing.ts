import type { OrderMode } from '../../api/generated';
import { toCentimes, toMad } from '../../lib/money';

type PricedLine = { unitPriceMad: number; options: { priceMad: number }[]; qty: number };

type PricedBasket = {
  restaurant: { deliveryFeeMad: number; minOrderMad: number };
  mode: OrderMode;
  lines: PricedLine[];
};

type BasketPrices = {
  subtotalMad: number;
  deliveryFeeMad: number;
  totalMad: number;
  /** What a delivery lacks to reach the restaurant's minimum. Always 0 for pickup. */
  missingAmountMad: number;
};

function sumCentimes(amountsMad: number[]): number {
  return amountsMad.reduce((sum, amountMad) => sum + toCentimes(amountMad), 0);
}

export function calculateLinePrice({ unitPriceMad, options, qty }: PricedLine): number {
  return toMad(sumCentimes([unitPriceMad, ...options.map(option => option.priceMad)]) * qty);
}

export function calculateBasketPrices({ restaurant, mode, lines }: PricedBasket): BasketPrices {
  const isDelivery = mode === 'delivery';
  const subtotalCentimes = sumCentimes(lines.map(calculateLinePrice));
  const deliveryFeeMad = isDelivery ? restaurant.deliveryFeeMad : 0;
  const minimumCentimes = isDelivery ? toCentimes(restaurant.minOrderMad) : 0;
  return {
    subtotalMad: toMad(subtotalCentimes),
    deliveryFeeMad,
    totalMad: toMad(subtotalCentimes + toCentimes(deliveryFeeMad)),
    missingAmountMad: toMad(Math.max(minimumCentimes - subtotalCentimes, 0)),
  };
}
