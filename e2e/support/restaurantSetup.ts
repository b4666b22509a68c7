import path from 'node:path';
import type { Locator } from '@playwright/test';

import type { Coordinate } from '../../src/lib/coordinate';
import { ROOT_DIRECTORY } from './environment';
import { createRestaurant, type Restaurant } from './factories';

const DISH_PHOTO_PATH = path.join(ROOT_DIRECTORY, 'server/dev/images/bocadillo.webp');

/** Returns a closed restaurant with no menu and no hours, as its approval leaves it. */
export async function createEmptyRestaurant(
  coordinate: Coordinate,
  values: Record<string, unknown> = {},
): Promise<Omit<Restaurant, 'items'>> {
  const restaurant = await createRestaurant(coordinate, { isOpen: false, hours: [], ...values });
  const { api } = restaurant.owner;
  const menuPath = `/restaurants/${restaurant.id}/menu`;
  for (const category of (await api.get(`${menuPath}/editor`)).data.categories) {
    await api.delete(`${menuPath}/categories/${category.id}`);
  }
  return restaurant;
}

/** Presses `button`, and answers the photo picker that it opens. */
export async function choosePhoto(button: Locator, filePath = DISH_PHOTO_PATH): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(filePath);
}
