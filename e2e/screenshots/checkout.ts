import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  createRestaurant,
  createUser,
  dropNextOrderResponse,
  expect,
  offsetNorth,
  runSql,
  setPhoneState,
  signInTestLogin,
} from '../support';
import { capture, test } from '../support/screenshots';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function openCheckoutWith(
  page: Page,
  t: TFunction,
  restaurantName: string,
  itemNames: string[],
): Promise<void> {
  await pressButton(page, new RegExp(`${restaurantName}.? ${t('restaurant:verified')}`));
  for (const itemName of itemNames) {
    await pressButton(page, itemName);
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('button', { name: new RegExp(`^${t('common:actions.add')}`) }).click();
    await expect(sheet).toBeHidden();
  }
  await pressButton(page, t('basket:view'));
  await pressButton(page, t('basket:checkout'));
}

test('checkout', async ({ openPhone, location, t }) => {
  const user = await signInTestLogin('customer');
  const farAddress = { label: 'Chez Mama', text: 'Bouskoura', details: '7, derb El Ward' };
  await user.api.post('/addresses', { ...farAddress, ...offsetNorth(location, -12) });
  const page = await openPhone({ user });
  await openCheckoutWith(page, t, 'Dar Lalla Zhor', ['Tajine de poulet', 'Harira']);
  await page.getByRole('radio', { name: '200' }).click();
  await capture(page, 'checkout');

  await setPhoneState(page, { isOnline: false });
  await capture(page, 'checkout-offline');
  await setPhoneState(page, { isOnline: true });

  runSql("UPDATE menu_items SET price_mad = 58 WHERE name LIKE 'Tajine de poulet%'");
  runSql("UPDATE menu_items SET available = false WHERE name = 'Harira'");
  await pressButton(page, t('checkout:placeOrder'));
  await page.getByRole('dialog').waitFor();
  await capture(page, 'checkout-diff');

  await dropNextOrderResponse(page);
  await page.getByRole('dialog').getByRole('button', { name: /68/ }).click();
  await page.getByText(t('checkout:unanswered.retry')).waitFor();
  await capture(page, 'checkout-retry');

  await page.getByRole('radio', { name: '100' }).click();
  await pressButton(page, t('checkout:placeOrder'));
  await page.getByRole('dialog').waitFor();
  await capture(page, 'checkout-earlier-order');
  await pressButton(page, t('checkout:earlier.keepBasket'));

  await pressButton(page, t('checkout:address.title'));
  await capture(page, 'checkout-address-picker');
  await page.getByRole('radio', { name: /Chez Mama/ }).click();
  await page.getByRole('button', { name: t('checkout:switchToPickup') }).waitFor();
  await capture(page, 'checkout-outside-area');

  await pressButton(page, t('checkout:switchToPickup'));
  await page.getByText(/rue du Marché/).waitFor();
  runSql("UPDATE restaurants SET is_open = false WHERE name = 'Dar Lalla Zhor'");
  await pressButton(page, t('checkout:placeOrder'));
  await capture(page, 'checkout-pickup-closed');
});

test('checkout with long names, large prices and no address', async ({
  openPhone,
  location,
  t,
}) => {
  const name = 'Grand Restaurant Traditionnel Chez Lalla Fatima Zahra';
  const itemName = 'Méchoui d’agneau entier pour douze personnes et ses garnitures';
  const restaurant = await createRestaurant(offsetNorth(location, 0.1), { name, minOrderMad: 40 });
  const { id } = restaurant.items.tajine;
  runSql("UPDATE menu_items SET name = :'itemName', price_mad = 2450 WHERE id = :'id'", {
    id,
    itemName,
  });
  const page = await openPhone({ user: await createUser() });
  await openCheckoutWith(page, t, name, [itemName, 'Harira']);
  await page.getByText(t('checkout:address.emptyTitle')).waitFor();
  await capture(page, 'checkout-no-address');

  await pressButton(page, t('addresses:add'));
  await page.getByLabel(t('addresses:form.details')).fill('Résidence Al Mansour, immeuble C');
  await pressButton(page, t('addresses:form.save'));
  await page.getByRole('button', { name: t('checkout:address.new') }).waitFor();
  await page.getByRole('radio', { name: t('checkout:change.other') }).click();
  await page.getByLabel(t('checkout:change.amount')).fill('2000');
  await pressButton(page, t('checkout:placeOrder'));
  await capture(page, 'checkout-change-error');

  await page.getByLabel(t('checkout:change.amount')).fill('3000');
  runSql("UPDATE menu_items SET available = false WHERE id = :'id'", { id });
  runSql("UPDATE zones SET delivery_fee_mad = 12 WHERE id = :'id'", { id: restaurant.zoneId });
  await pressButton(page, t('checkout:placeOrder'));
  await page.getByRole('dialog').waitFor();
  await capture(page, 'checkout-diff-below-minimum');
});
