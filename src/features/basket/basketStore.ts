import type { BasketChangedDetails, OrderMode } from '../../api/generated';
import { createPersistedStore } from '../../services/persistedStore';
import {
  applyLineChanges,
  type Basket,
  type BasketLimit,
  type BasketLine,
  type BasketRestaurant,
  countItems,
  findExceededLimit,
  MAX_LINE_QTY,
  mergeIdenticalLines,
  toBasketRestaurant,
} from './basket';

/** `basket` is null when it has no line. */
const useBasketStore = createPersistedStore<{ basket: Basket | null }>('basket', () => ({
  basket: null,
}));

export function useBasket(): Basket | null {
  return useBasketStore(state => state.basket);
}

export function getBasket(): Basket | null {
  return useBasketStore.getState().basket;
}

export function useBasketItemCount(): number {
  return useBasketStore(({ basket }) => countItems(basket?.lines ?? []));
}

/** Re-renders its component only when the quantity of `itemId` changes. */
export function useItemQty(itemId: string): number {
  return useBasketStore(({ basket }) =>
    countItems(basket?.lines.filter(line => line.itemId === itemId) ?? []),
  );
}

export function clearBasket(): void {
  useBasketStore.setState({ basket: null });
}

/** Identical lines merge, up to `MAX_LINE_QTY`. */
export function replaceBasket({ restaurant, mode, lines }: Basket): void {
  const mergedLines = mergeIdenticalLines(lines).map(line => ({
    ...line,
    qty: Math.min(line.qty, MAX_LINE_QTY),
  }));
  const basket = { restaurant: toBasketRestaurant(restaurant), mode, lines: mergedLines };
  useBasketStore.setState({ basket: lines.length > 0 ? basket : null });
}

function updateBasket(getChanges: (basket: Basket) => Partial<Basket>): void {
  const basket = getBasket();
  if (basket) {
    replaceBasket({ ...basket, ...getChanges(basket) });
  }
}

function saveWithinLimits(basket: Basket): BasketLimit | null {
  const exceededLimit = findExceededLimit(mergeIdenticalLines(basket.lines));
  if (exceededLimit === null) {
    replaceBasket(basket);
  }
  return exceededLimit;
}

/**
 * Starts a new basket in `initialMode` unless the basket is already from `restaurant`.
 * Returns the limit that `line` would exceed, and then changes nothing.
 */
export function addLine(
  restaurant: BasketRestaurant,
  line: BasketLine,
  initialMode: OrderMode,
): BasketLimit | null {
  const basket = getBasket();
  return saveWithinLimits(
    basket?.restaurant.id === restaurant.id
      ? { restaurant, mode: basket.mode, lines: [...basket.lines, line] }
      : { restaurant, mode: initialMode, lines: [line] },
  );
}

/** Returns the limit that `line` would exceed, and then changes nothing. */
export function replaceLine(lineIndex: number, line: BasketLine): BasketLimit | null {
  const basket = getBasket();
  if (!basket) {
    return null;
  }
  const lines = basket.lines.map((other, index) => (index === lineIndex ? line : other));
  return saveWithinLimits({ ...basket, lines });
}

export function removeLine(lineIndex: number): void {
  updateBasket(({ lines }) => ({ lines: lines.filter((_, index) => index !== lineIndex) }));
}

export function setBasketMode(mode: OrderMode): void {
  updateBasket(() => ({ mode }));
}

export function updateBasketRestaurant(restaurant: BasketRestaurant): void {
  updateBasket(basket => (basket.restaurant.id === restaurant.id ? { restaurant } : {}));
}

/** Applies the diff of a `basket_changed` error, once the customer has confirmed it. */
export function applyBasketChanges(details: BasketChangedDetails): void {
  updateBasket(({ restaurant, mode, lines }) => ({
    lines: applyLineChanges(lines, details.lines),
    // The diff of a pickup order has a fee of 0, which is not the zone's fee.
    restaurant:
      mode === 'delivery' ? { ...restaurant, deliveryFeeMad: details.deliveryFeeMad } : restaurant,
  }));
}
