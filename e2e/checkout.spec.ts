import type { Page } from '@playwright/test';

import {
  type Actor,
  addToBasket,
  createUser,
  dropNextOrderResponse,
  expect,
  openCheckout,
  readCode,
  restartApp,
  runSql,
  setPhoneState,
  test,
} from './support';

const ITEM_NAMES = ['Tajine de kefta', 'Harira'];

function getPlaceOrderButton(page: Page) {
  return page.getByRole('button', { name: /^Place order/ });
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

async function listOrders(customer: Actor) {
  return (await customer.api.get('/orders')).data.items;
}

async function addAddress(page: Page, label: string, details: string): Promise<void> {
  await page.getByRole('button', { name: 'Add address' }).click();
  await page.getByRole('radio', { name: label }).click();
  await page.getByLabel('Street, building, floor').fill(details);
  await page.getByRole('button', { name: 'Save address' }).click();
}

test('check 2: a guest signs in at Checkout and finds the same 2 items', async ({
  openPhone,
  restaurant,
  customer,
}) => {
  const page = await openPhone();
  await addToBasket(page, restaurant.name, ITEM_NAMES);
  await openCheckout(page);

  await page.getByLabel('Phone number').fill(customer.phone);
  await page.getByRole('button', { name: 'Get the code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readCode(customer.phone));

  await expect(getPlaceOrderButton(page)).toContainText('67.00');
  for (const itemName of ITEM_NAMES) {
    await expect(getVisibleText(page, itemName)).toBeVisible();
  }
});

test('check 5: Checkout preselects the second address once it is the default', async ({
  openPhone,
  restaurant,
}) => {
  const page = await openPhone({ user: await createUser() });
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /^My addresses/ }).click();
  await addAddress(page, 'Home', '24 rue des Orangers');
  await addAddress(page, 'Work', '112 boulevard des Palmiers');
  await page.getByRole('button', { name: 'Set as default, Work' }).click();
  await expect(page.getByRole('button', { name: 'Set as default, Home' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await addToBasket(page, restaurant.name, ['Harira']);
  await openCheckout(page);

  await expect(getVisibleText(page, '112 boulevard des Palmiers')).toBeVisible();
  await expect(getVisibleText(page, '24 rue des Orangers')).toBeHidden();
});

test('an address added at Checkout keeps the dragged pin and receives the order', async ({
  openPhone,
  restaurant,
  customer,
  location,
}) => {
  const page = await openPhone({ user: customer });
  await addToBasket(page, restaurant.name, ['Harira']);
  await openCheckout(page);
  await page.getByRole('button', { name: 'New address' }).click();
  await page.getByLabel('Street, building, floor').fill('7 derb El Ward');
  await page.getByTestId('map').dragTo(page.getByTestId('map'), {
    sourcePosition: { x: 100, y: 150 },
    targetPosition: { x: 100, y: 250 },
  });
  await page.getByRole('button', { name: 'Save address' }).click();

  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('button', { name: /^Cancel/ })).toBeVisible();
  const [{ addressSnapshot }] = await listOrders(customer);
  expect(addressSnapshot.details).toBe('7 derb El Ward');
  expect(addressSnapshot.lat).toBeGreaterThan(location.lat);
});

test('check 10: an item that became unavailable is ordered only after the diff is confirmed', async ({
  openPhone,
  restaurant,
  customer,
}) => {
  const page = await openPhone({ user: customer });
  await addToBasket(page, restaurant.name, ITEM_NAMES);
  await openCheckout(page);
  runSql("UPDATE menu_items SET available = false WHERE id = :'id'", {
    id: restaurant.items.harira.id,
  });

  await getPlaceOrderButton(page).click();
  const diff = page.getByRole('dialog', { name: 'The menu has changed' });
  await expect(diff).toContainText('HariraSold out, removed');
  expect(await listOrders(customer)).toEqual([]);

  await diff.getByRole('button', { name: /^Confirm/ }).click();
  await expect(page.getByRole('button', { name: /^Cancel/ })).toBeVisible();
  expect(await listOrders(customer)).toMatchObject([
    { totalMad: 55, lines: [{ name: 'Tajine de kefta' }] },
  ]);
});

test('check 11: offline, Place order is disabled and "No connection" is shown', async ({
  openPhone,
  restaurant,
  customer,
}) => {
  const page = await openPhone({ user: customer });
  await addToBasket(page, restaurant.name, ['Harira']);
  await openCheckout(page);
  await expect(getPlaceOrderButton(page)).toBeEnabled();

  await setPhoneState(page, { isOnline: false });

  await expect(getPlaceOrderButton(page)).toBeDisabled();
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
});

test('a lost response, a restart and Retry give exactly one order', async ({
  openPhone,
  restaurant,
  customer,
}) => {
  const page = await openPhone({ user: customer });
  await addToBasket(page, restaurant.name, ['Harira']);
  await openCheckout(page);
  await page.getByRole('radio', { name: /^200/ }).click();
  await dropNextOrderResponse(page);
  await getPlaceOrderButton(page).click();
  await expect(page.getByText('Your order is not confirmed')).toBeVisible();
  const [order] = await listOrders(customer);

  await restartApp(page);
  await page.getByRole('tab', { name: /Basket/ }).click();
  await page.getByRole('button', { name: /^Checkout/ }).click();
  await page.getByRole('button', { name: /^Retry/ }).click();

  await expect(page.getByRole('button', { name: /^Cancel/ })).toBeVisible();
  expect(await listOrders(customer)).toMatchObject([{ id: order.id, cashChangeForMad: 200 }]);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Basket' }).click();
  await expect(page.getByText('Your basket is empty')).toBeVisible();
});

test('double taps add one item and place no order', async ({ openPhone, restaurant, customer }) => {
  const page = await openPhone({ user: customer });
  await addToBasket(page, restaurant.name, []);
  await page.getByRole('button', { name: 'Harira' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).dblclick({ delay: 50 });
  // The first visit caches the addresses, so that the second opens with "Place order" enabled.
  await openCheckout(page);
  await expect(getPlaceOrderButton(page)).toBeEnabled();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Checkout/ }).dblclick({ delay: 50 });

  await getPlaceOrderButton(page).click({ trial: true });
  await expect(getPlaceOrderButton(page)).toContainText('22.00');
  expect(await listOrders(customer)).toEqual([]);
});
