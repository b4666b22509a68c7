import type {
  LineChange,
  MenuItemRead,
  MenuOption,
  OrderMode,
  RestaurantDetails,
} from '../../api/generated';

export const MAX_LINE_COUNT = 50;
export const MAX_LINE_QTY = 20;
export const MAX_NOTE_LENGTH = 200;

/** The restaurant's terms as the customer last saw them, so that the basket also works offline. */
export type BasketRestaurant = Pick<
  RestaurantDetails,
  'id' | 'name' | 'thumbnailUrl' | 'deliveryFeeMad' | 'minOrderMad' | 'pickupEnabled'
>;

export type OrderableItem = Omit<MenuItemRead, 'categoryId' | 'available'>;

type LineChoices = { qty: number; options: MenuOption[]; note: string };

export type BasketLine = LineChoices & {
  itemId: string;
  name: string;
  /** Excludes the options. */
  unitPriceMad: number;
  thumbnailUrl: string | null;
};

export type Basket = { restaurant: BasketRestaurant; mode: OrderMode; lines: BasketLine[] };

export type BasketLimit = 'lineCount' | 'lineQty';

export function toBasketRestaurant(restaurant: BasketRestaurant): BasketRestaurant {
  const { id, name, thumbnailUrl, deliveryFeeMad, minOrderMad, pickupEnabled } = restaurant;
  return { id, name, thumbnailUrl, deliveryFeeMad, minOrderMad, pickupEnabled };
}

export function createLine(item: OrderableItem, { qty, options, note }: LineChoices): BasketLine {
  return {
    itemId: item.id,
    name: item.name,
    unitPriceMad: item.priceMad,
    thumbnailUrl: item.thumbnailUrl,
    qty,
    options,
    note: note.trim(),
  };
}

/** What `line` knows of its item, for editing it when the menu is not available. */
export function toOrderableItem(line: BasketLine): OrderableItem {
  const { itemId, name, unitPriceMad, options, thumbnailUrl } = line;
  return {
    id: itemId,
    name,
    description: '',
    priceMad: unitPriceMad,
    options,
    thumbnailUrl,
    photoUrl: null,
  };
}

/** Lines with the same key are identical. Prices are part of it, so merging never reprices a line. */
export function getLineKey({ itemId, unitPriceMad, options, note }: BasketLine): string {
  const optionKeys = options.map(option => `${option.priceMad} ${option.name}`).sort();
  return JSON.stringify([itemId, unitPriceMad, optionKeys, note]);
}

/** Keeps the position of the first of each group of identical lines. */
export function mergeIdenticalLines(lines: BasketLine[]): BasketLine[] {
  const linesByKey = new Map<string, BasketLine>();
  for (const line of lines) {
    const key = getLineKey(line);
    const firstLine = linesByKey.get(key);
    linesByKey.set(key, firstLine ? { ...firstLine, qty: firstLine.qty + line.qty } : line);
  }
  return [...linesByKey.values()];
}

export function findExceededLimit(lines: BasketLine[]): BasketLimit | null {
  if (lines.length > MAX_LINE_COUNT) {
    return 'lineCount';
  }
  return lines.some(line => line.qty > MAX_LINE_QTY) ? 'lineQty' : null;
}

/** Reprices the changed lines and drops the unavailable ones. */
export function applyLineChanges(lines: BasketLine[], changes: LineChange[]): BasketLine[] {
  return lines.flatMap((line, lineIndex) => {
    const current = changes.find(change => change.lineIndex === lineIndex)?.current;
    if (current === undefined) {
      return [line];
    }
    if (current === null) {
      return [];
    }
    const { name, unitPriceMad, options } = current;
    return [{ ...line, name, unitPriceMad, options }];
  });
}

export function countItems(lines: BasketLine[]): number {
  return lines.reduce((itemCount, line) => itemCount + line.qty, 0);
}
