import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Response } from '@playwright/test';

import {
  addMenuItem,
  addToBasket,
  createRestaurant,
  expect,
  offsetNorth,
  openBasket,
  restartApp,
  type Restaurant,
  setPhoneState,
  test,
} from './support';
import { getRunUrl, ROOT_DIRECTORY } from './support/environment';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'server/dev/images/chicken-tajine.webp');
const MAX_API_CALL_COUNT = 2;
const MAX_FIRST_LOAD_BYTES = 250_000;
const MAX_LIST_IMAGE_BYTES = 30_000;

async function addCoverPhoto({ id, owner, items }: Restaurant): Promise<void> {
  const form = new FormData();
  form.append('file', new Blob([await readFile(PHOTO_PATH)]), 'tajine.webp');
  const { data: photo } = await owner.api.post(`/restaurants/${id}/photos`, form);
  await owner.api.patch(`/restaurants/${id}/menu/items/${items.tajine.id}`, { photoId: photo.id });
}

async function measureBytes(response: Response): Promise<number> {
  const { responseBodySize, responseHeadersSize } = await response.request().sizes();
  return responseBodySize + responseHeadersSize;
}

test('check 1: Home lists verified restaurants nearest first, and no unverified one', async ({
  location,
  openPhone,
}) => {
  await Promise.all([
    createRestaurant(offsetNorth(location, 4), { name: 'Chouaya Si Larbi' }),
    createRestaurant(offsetNorth(location, 0.5), { name: 'Snack Ba Driss' }),
    createRestaurant(offsetNorth(location, 2), { name: 'Mahlaba Al Yasmine' }),
    createRestaurant(offsetNorth(location, 0.2), { name: 'Al Amal', verification: 'pending' }),
  ]);

  const page = await openPhone({ whenInUsePermission: 'denied', promptAnswer: 'granted' });

  await expect(page.getByRole('button', { name: /Verified/ })).toHaveText([
    /Snack Ba Driss/,
    /Mahlaba Al Yasmine/,
    /Chouaya Si Larbi/,
  ]);
  await expect(page.getByRole('heading', { name: 'Near you' })).toBeVisible();
});

test('check 3: the delivery fee is the same on baskets of 50 and 500 MAD', async ({
  restaurant,
  openPhone,
}) => {
  const { id, owner, items } = restaurant;
  await owner.api.patch(`/restaurants/${id}/menu/items/${items.harira.id}`, { priceMad: 50 });
  const page = await openPhone();
  await addToBasket(page, restaurant.name, ['Harira']);
  await openBasket(page);
  await expect(page.getByText(/Subtotal\s*50.00\sMAD.*Flat fee\s*10.00\sMAD/)).toBeVisible();

  await page.getByRole('button', { name: 'Increase: Harira' }).click({ clickCount: 9, delay: 30 });

  await expect(page.getByText(/Subtotal\s*500.00\sMAD.*Flat fee\s*10.00\sMAD/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Checkout, 510.00/ })).toBeEnabled();
});

test('check 4: pickup has a fee of 0 and a total equal to the subtotal', async ({
  restaurant,
  openPhone,
}) => {
  const page = await openPhone();
  await addToBasket(page, restaurant.name, ['Tajine de kefta']);
  await openBasket(page);
  await expect(page.getByRole('button', { name: /^Checkout, 55.00/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Pickup' }).click();

  await expect(
    page.getByText(/Subtotal\s*45.00\sMAD.*Pickup\s*0.00\sMAD\s*Total\s*45.00\sMAD/),
  ).toBeVisible();
});

test('shows the last list, an opened menu and the basket after an offline restart', async ({
  restaurant,
  openPhone,
}) => {
  const page = await openPhone();
  await addToBasket(page, restaurant.name, ['Harira']);
  await page.waitForFunction(() => sessionStorage.getItem('queryCache')?.includes('Harira'));
  await setPhoneState(page, { isOnline: false });

  await restartApp(page);

  await expect(page.getByText('No connection. This is the last saved list.')).toBeVisible();
  await page.getByRole('button', { name: restaurant.name }).click();
  await expect(page.getByText('No connection. This menu may have changed.')).toBeVisible();
  await addMenuItem(page, 'Tajine de kefta');
  await expect(page.getByRole('button', { name: /^2 View basket 57.00/ })).toBeVisible();
});

test('loads Home in at most 2 API calls and 250 kB, images included', async ({
  location,
  customer,
  openPhone,
}) => {
  const distancesKm = [0.3, 0.6, 0.9, 1.2, 1.5, 1.8, 2.1, 2.4];
  await Promise.all(
    distancesKm.map(async distanceKm =>
      addCoverPhoto(await createRestaurant(offsetNorth(location, distanceKm))),
    ),
  );
  const responses: Response[] = [];

  const page = await openPhone({
    user: customer,
    onResponse: response => responses.push(response),
  });
  await expect(page.getByText('0.3 km')).toBeVisible();
  await page.waitForLoadState('networkidle');

  const serverResponses = responses.filter(
    response => response.url().startsWith(getRunUrl('API')) && !response.url().includes('/dev/'),
  );
  const images = serverResponses.filter(response => response.url().includes('/photos/'));
  const byteCounts = await Promise.all(serverResponses.map(measureBytes));
  expect(serverResponses.length - images.length).toBeLessThanOrEqual(MAX_API_CALL_COUNT);
  expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
  expect(images.length).toBeGreaterThanOrEqual(3);
  for (const image of images) {
    expect((await image.body()).length).toBeLessThanOrEqual(MAX_LIST_IMAGE_BYTES);
  }
});

test('synchronises the category chips with the menu scroll in Arabic', async ({
  restaurant,
  openPhone,
}) => {
  const menuPath = `/restaurants/${restaurant.id}/menu`;
  for (const name of ['Salades', 'Grillades', 'Sandwichs', 'Pâtisseries', 'Glaces']) {
    const { data: category } = await restaurant.owner.api.post(`${menuPath}/categories`, { name });
    for (const number of [1, 2, 3, 4]) {
      const item = { categoryId: category.id, name: `${name} ${number}`, priceMad: 20 };
      await restaurant.owner.api.post(`${menuPath}/items`, item);
    }
  }
  const page = await openPhone({ languageCode: 'ar' });
  await page.getByRole('button', { name: restaurant.name }).click();
  const selectedChip = page.getByRole('radio', { checked: true });
  await expect(selectedChip).toHaveText(/Plats/);
  await expect(selectedChip).toBeInViewport({ ratio: 1 });

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(selectedChip).toHaveText(/Glaces/, { timeout: 300 });
  }).toPass();
  await expect(selectedChip).toBeInViewport({ ratio: 1 });

  await page.getByRole('radio', { name: 'Grillades' }).click();
  await expect(page.getByRole('button', { name: 'Grillades 1' })).toBeInViewport({ ratio: 1 });
  await expect(selectedChip).toHaveText(/Grillades/);
});
