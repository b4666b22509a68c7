import type { RestaurantSummary } from '../../api/generated';

export type ListEntry =
  | { type: 'section'; id: 'nearby' | 'farther' }
  | { type: 'card' | 'row'; id: string; restaurant: RestaurantSummary };

/** Keeps the server's order. Search results are all rows, so that more fit above the keyboard. */
export function buildListEntries(restaurants: RestaurantSummary[], isSearch: boolean): ListEntry[] {
  return restaurants.flatMap((restaurant, index): ListEntry[] => {
    const { id, isNearby, deliveryAvailable } = restaurant;
    const type = isNearby && deliveryAvailable && !isSearch ? 'card' : 'row';
    const entry: ListEntry = { type, id, restaurant };
    return restaurants[index - 1]?.isNearby === isNearby
      ? [entry]
      : [{ type: 'section', id: isNearby ? 'nearby' : 'farther' }, entry];
  });
}
