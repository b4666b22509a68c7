import type { Page } from '@playwright/test';

import {
  createCourier,
  createRestaurant,
  expect,
  offsetNorth,
  restartApp,
  runSql,
  setPhoneState,
  signInTestLogin,
} from '../support';
import { createRestaurantApplicant, createSilentCourierOrder } from '../support/admin';
import { pressButton } from '../support/buttons';
import { capture, test } from '../support/screenshots';

const LONG_NAME = 'Rôtisserie et Grillades Traditionnelles Al Amal';
const OUARZAZATE = { lat: 30.92, lng: -6.91 };
const FAR_FROM_SEED_DATA = { lat: 32.88, lng: -6.91 };

async function captureSheet(page: Page, name: string): Promise<void> {
  await capture(page, name);
  await page.mouse.click(20, 20);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('verifications', async ({ openPhone, t }) => {
  await createRestaurantApplicant(LONG_NAME, OUARZAZATE);
  await createCourier(null, { verification: 'pending', city: 'Mohammedia' });
  const page = await openPhone({ user: await signInTestLogin('admin') });
  const approveButtons = page.getByRole('button', {
    name: new RegExp(`^${t('admin:verifications.approve')}`),
  });
  await approveButtons.first().waitFor();
  await capture(page, 'admin-verifications-no-zone');

  await approveButtons.first().click();
  await captureSheet(page, 'admin-approval');
  await pressButton(page, new RegExp(`${LONG_NAME}.`));
  await capture(page, 'admin-application');
  await approveButtons.last().click();
  await captureSheet(page, 'admin-approval-no-zone');
  await pressButton(page, t('admin:verifications.reject'));
  await pressButton(page, t('admin:actions.rejectRestaurant.label'));
  await captureSheet(page, 'admin-rejection');

  await pressButton(page, t('common:actions.back'));
  await page.getByRole('tab', { name: t('admin:couriers') }).click();
  await page.getByText('Mohammedia').waitFor();
  await setPhoneState(page, { isOnline: false });
  await capture(page, 'admin-couriers-offline');
  await pressButton(page, /Mohammedia/);
  await capture(page, 'admin-error');
});

test('zones', async ({ openPhone, t }) => {
  const page = await openPhone({ user: await signInTestLogin('admin') });
  await page.getByText('Rôtisserie Al Amal').waitFor();
  await capture(page, 'admin-verifications');
  await page.getByRole('tab', { name: t('shell:tabs.AdminOrders') }).click();
  await page.getByText(t('admin:orders.empty.title')).waitFor();
  await capture(page, 'admin-orders-empty');
  await page.getByRole('tab', { name: t('shell:tabs.Zones') }).click();
  await page.getByRole('button', { name: /Maârif/ }).waitFor();
  await capture(page, 'admin-zones');

  await pressButton(page, /Maârif/);
  await capture(page, 'admin-zone-editor');
  await pressButton(page, t('admin:zones.deletion.label'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('admin:zones.deletion.label') })
    .click();
  await page.getByText(t('errors:zone_has_restaurants')).waitFor();
  await capture(page, 'admin-zone-deletion-refused');
  await pressButton(page, t('admin:zones.viewRestaurants'));
  await page.getByText('Dar Lalla Zhor').waitFor();
  await capture(page, 'admin-zone-restaurants');

  await pressButton(page, /Dar Lalla Zhor/);
  await pressButton(page, t('admin:pin.title'));
  await capture(page, 'admin-restaurant-pin');
  await pressButton(page, t('common:actions.back'));
  await page.getByText(t('admin:actions.suspendRestaurant.label')).scrollIntoViewIfNeeded();
  await capture(page, 'admin-restaurant');
});

test.describe(() => {
  test.use({ location: FAR_FROM_SEED_DATA });

  test('orders, accounts and cash', async ({ openPhone, customer, courier, location, t }) => {
    const restaurant = await createRestaurant(offsetNorth(location, 1), { name: LONG_NAME });
    const { id } = await createSilentCourierOrder(customer, restaurant, courier);
    await runSql("UPDATE orders SET late_at = now() WHERE id = :'id'", { id });
    const page = await openPhone({ user: await signInTestLogin('admin') });
    await page.getByRole('tab', { name: t('shell:tabs.AdminOrders') }).click();
    await page.getByText(LONG_NAME).waitFor();
    await capture(page, 'admin-orders');
    await pressButton(page, LONG_NAME);
    await capture(page, 'admin-order');

    await page.getByRole('button', { name: courier.name }).first().click();
    await pressButton(page, t('admin:actions.banUser.label'));
    await page.getByRole('textbox').click();
    await page.getByRole('textbox').fill('Injoignable');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('admin:actions.banUser.label') })
      .click();
    await page.getByText(t('errors:ban_active_order')).waitFor();
    await capture(page, 'admin-ban-refused');
    await page.getByRole('textbox').clear();
    await pressButton(page, t('common:actions.back'));
    await capture(page, 'admin-user');

    await pressButton(page, t('common:actions.back'));
    await pressButton(page, t('admin:actions.confirmDelivery.label'));
    await capture(page, 'admin-order-confirmation');
    await pressButton(page, t('admin:actions.confirmDelivery.label'));
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('button', { name: courier.name }).first().click();
    await pressButton(page, t('admin:cash.title'));
    await pressButton(page, LONG_NAME);
    await pressButton(page, t('admin:cash.adjust'));
    await page.getByLabel(t('admin:cash.amount')).click();
    await page.getByLabel(t('admin:cash.amount')).fill('1250,50');
    await page.getByLabel(t('admin:cash.reason')).fill('Versement oublié');
    await capture(page, 'admin-adjustment');
    await pressButton(page, t('admin:cash.save'));
    await expect(page.getByRole('dialog')).toBeHidden();
    await capture(page, 'admin-statement');
    await pressButton(page, t('common:actions.back'));
    await capture(page, 'admin-statements');

    await restartApp(page);
    await pressButton(page, t('admin:audit.title'));
    await page.getByText(t('admin:audit.actions.cash_adjusted')).waitFor();
    await capture(page, 'admin-audit-log');
    await pressButton(page, t('common:actions.back'));
    await pressButton(page, t('admin:search.title'));
    await page.getByPlaceholder(t('admin:search.placeholder')).fill('am');
    await page.getByText(t('admin:users')).waitFor();
    await capture(page, 'admin-search');
  });
});
