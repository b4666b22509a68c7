import type { Menu, MenuItemRead, OrderLineRead, OrderRead } from '../../api/generated';
import { type Basket, type BasketLine, type BasketRestaurant, createLine } from '../basket/basket';
import { calculateLinePrice } from '../basket/pricing';

export type ReorderChange =
  | { kind: 'unavailable'; name: string }
  | { kind: 'optionRemoved'; name: string; optionName: string }
  | { kind: 'price'; name: string; previousMad: number; currentMad: number }
  | { kind: 'deliveryFee'; previousMad: number; currentMad: number }
  | { kind: 'pickupUnavailable' };

/** `basket` has no line when nothing of the order is on sale. */
export type ReorderPlan = { basket: Basket; changes: ReorderChange[] };

function repeatLine(
  line: OrderLineRead,
  item: MenuItemRead | undefined,
): { lines: BasketLine[]; changes: ReorderChange[] } {
  if (!item?.available) {
    return { lines: [], changes: [{ kind: 'unavailable', name: line.name }] };
  }
  const { name } = item;
  const options = item.options.filter(option => line.options.includes(option.name));
  const basketLine = createLine(item, { qty: line.qty, options, note: line.note });
  const changes = line.options
    .filter(optionName => !options.some(option => option.name === optionName))
    .map((optionName): ReorderChange => ({ kind: 'optionRemoved', name, optionName }));
  const currentMad = calculateLinePrice(basketLine);
  if (currentMad !== line.linePriceMad) {
    changes.push({ kind: 'price', name, previousMad: line.linePriceMad, currentMad });
  }
  return { lines: [basketLine], changes };
}

/** Rebuilds `order` at the current prices, and lists every difference. */
export function planReorder(
  order: OrderRead,
  restaurant: BasketRestaurant,
  menu: Menu,
): ReorderPlan {
  const itemsById = new Map(
    menu.categories.flatMap(({ items }) => items.map(item => [item.id, item])),
  );
  const results = order.lines.map(line => repeatLine(line, itemsById.get(line.itemId)));
  const changes = results.flatMap(result => result.changes);
  const mode = restaurant.pickupEnabled ? order.mode : 'delivery';
  if (mode !== order.mode) {
    changes.push({ kind: 'pickupUnavailable' });
  }
  if (mode === 'delivery' && restaurant.deliveryFeeMad !== order.deliveryFeeMad) {
    changes.push({
      kind: 'deliveryFee',
      previousMad: order.deliveryFeeMad,
      currentMad: restaurant.deliveryFeeMad,
    });
  }
  return { basket: { restaurant, mode, lines: results.flatMap(result => result.lines) }, changes };
}
