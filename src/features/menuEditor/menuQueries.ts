import { useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { callApi } from '../../api/callApi';
import {
  createMenuCategory,
  createMenuItem,
  deleteMenuCategory,
  deleteMenuItem,
  getEditableMenu,
  type MenuCategoryWrite,
  type MenuItemCreate,
  type MenuItemUpdate,
  renameMenuCategory,
  reorderMenuCategories,
  reorderMenuItems,
  updateMenuItem,
} from '../../api/generated';
import { myRestaurantKeys, useRefetchingMutation } from '../myRestaurant/myRestaurantQueries';

const AVAILABILITY_MUTATION_KEY = ['menuItemAvailability'];

type AvailabilityChange = { itemId: string; available: boolean };

export function useEditableMenu(restaurantId: string) {
  return useQuery({
    queryKey: myRestaurantKeys.menu(restaurantId),
    queryFn: ({ signal }) => callApi(getEditableMenu({ path: { restaurantId }, signal })),
  });
}

/** Creates a category when `categoryId` is undefined. */
export function useSaveCategory(restaurantId: string, categoryId: string | undefined) {
  return useRefetchingMutation((body: MenuCategoryWrite) =>
    categoryId === undefined
      ? callApi(createMenuCategory({ path: { restaurantId }, body }))
      : callApi(renameMenuCategory({ path: { restaurantId, categoryId }, body })),
  );
}

export function useDeleteCategory(restaurantId: string) {
  return useRefetchingMutation((categoryId: string) =>
    callApi(deleteMenuCategory({ path: { restaurantId, categoryId } })),
  );
}

/** Reorders the items of `categoryId`, or the categories when it is undefined. */
export function useReorderMenu(restaurantId: string, categoryId: string | undefined) {
  return useRefetchingMutation((ids: string[]) =>
    categoryId === undefined
      ? callApi(reorderMenuCategories({ path: { restaurantId }, body: { ids } }))
      : callApi(reorderMenuItems({ path: { restaurantId, categoryId }, body: { ids } })),
  );
}

/** Creates an item from `values` when `itemId` is undefined, and otherwise applies `changes`. */
export function useSaveItem(restaurantId: string, itemId: string | undefined) {
  return useRefetchingMutation(
    ({ values, changes }: { values: MenuItemCreate; changes: MenuItemUpdate }) =>
      itemId === undefined
        ? callApi(createMenuItem({ path: { restaurantId }, body: values }))
        : callApi(updateMenuItem({ path: { restaurantId, itemId }, body: changes })),
  );
}

export function useDeleteItem(restaurantId: string) {
  return useRefetchingMutation((itemId: string) =>
    callApi(deleteMenuItem({ path: { restaurantId, itemId } })),
  );
}

export function useSetAvailability(restaurantId: string) {
  return useRefetchingMutation(
    ({ itemId, available }: AvailabilityChange) =>
      callApi(updateMenuItem({ path: { restaurantId, itemId }, body: { available } })),
    // The scope sends the requests one at a time, so that the last press wins.
    { mutationKey: AVAILABILITY_MUTATION_KEY, scope: { id: 'menuItemAvailability' } },
  );
}

/** The availability, by item id, that has been requested and is not in the cached menu yet. */
export function usePendingAvailability(): Map<string, boolean> {
  const changes = useMutationState({
    filters: { mutationKey: AVAILABILITY_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as AvailabilityChange,
  });
  return useMemo(
    () => new Map(changes.map(change => [change.itemId, change.available])),
    [changes],
  );
}
