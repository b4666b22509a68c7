import { createPersistedStore } from '../../services/persistedStore';

/** The most ids that the restaurant list accepts as a filter. */
export const MAX_FAVOURITE_COUNT = 100;

const useFavouritesStore = createPersistedStore<{ restaurantIds: string[] }>('favourites', () => ({
  restaurantIds: [],
}));

export function useFavouriteIds(): string[] {
  return useFavouritesStore(state => state.restaurantIds);
}

export function setFavourite(restaurantId: string, isFavourite: boolean): void {
  useFavouritesStore.setState(({ restaurantIds }) => {
    const otherIds = restaurantIds.filter(id => id !== restaurantId);
    return { restaurantIds: isFavourite ? [...otherIds, restaurantId] : otherIds };
  });
}
