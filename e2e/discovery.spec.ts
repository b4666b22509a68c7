import {
  addMenuItem,
  addToBasket,
  createRestaurant,
  expect,
  offsetNorth,
  openBasket,
  restartApp,
  setPhoneState,
  test,
} from './support';

test('lists verified restaurants nearest first, and no unverified one', async ({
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

test('charges the same delivery fee on baskets of 50 and 500 MAD', async ({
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
  await expect(page.getByRole('button', { name: /^Continue, 510.00/ })).toBeEnabled();
});

test('shows a fee of 0 and a total equal to the subtotal for pickup', async ({
  restaurant,
  openPhone,
}) => {
  const page = await openPhone();
  await addToBasket(page, restaurant.name, ['Tajine de kefta']);
  await openBasket(page);
  await expect(page.getByRole('button', { name: /^Continue, 55.00/ })).toBeVisible();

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
  await expect(page.getByRole('button', { name: /^2, View basket, 57.00/ })).toBeVisible();
});
