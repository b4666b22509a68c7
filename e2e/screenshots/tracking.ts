import type { Page } from '@playwright/test';

import {
  acceptOfferedJob,
  changeOrderStatus,
  createCourier,
  createCustomer,
  createRestaurant,
  expect,
  offsetNorth,
  placeOrder,
  restartApp,
  runSql,
  setPhoneState,
  signInTestLogin,
} from '../support';
import { capture, test } from '../support/screenshots';

const LONG_RESTAURANT_NAME = 'Restaurant Dar Lalla Zhor des Habous et Fils';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

test('delivery tracking', async ({ openPhone, customer, location, t }) => {
  const restaurant = await createRestaurant({
    ...offsetNorth(location, 1),
    lng: location.lng - 0.01,
  });
  const start = { lat: restaurant.lat - 0.004, lng: restaurant.lng - 0.003 };
  // The seeded couriers would otherwise get the offer first.
  runSql('UPDATE couriers SET online = false');
  const { id } = await placeOrder(customer, restaurant, { cashChangeForMad: 200 });
  const page = await openPhone({ user: customer });
  await page.getByRole('tab', { name: t('shell:tabs.Orders') }).click();
  await pressButton(page, t('orderHistory:track'));
  await capture(page, 'tracking-placed');
  await pressButton(page, t('tracking:cancel.action'));
  await capture(page, 'tracking-cancel');
  await changeOrderStatus(restaurant.owner, id, 'accepted', { prepMin: 20 });
  await capture(page, 'tracking-cancel-conflict');
  await pressButton(page, t('tracking:cancel.understood'));
  await changeOrderStatus(restaurant.owner, id, 'preparing');
  await capture(page, 'tracking-preparing');
  const courier = await createCourier(start);
  await changeOrderStatus(restaurant.owner, id, 'ready');
  await capture(page, 'tracking-looking-for-courier');

  await acceptOfferedJob(courier);
  await changeOrderStatus(courier, id, 'picked_up');
  await capture(page, 'tracking-unavailable');
  const ping = {
    lat: location.lat + 0.005,
    lng: location.lng - 0.004,
    at: new Date().toISOString(),
  };
  await courier.api.post('/couriers/me/pings', { pings: [ping] });
  await capture(page, 'tracking-live');
  await pressButton(page, t('tracking:details'));
  await capture(page, 'tracking-details');
  await pressButton(page, t('tracking:details'));
  await page.clock.setSystemTime(Date.now() + 130_000);
  await setPhoneState(page, { isOnline: false });
  await page
    .getByTestId('map-marker-courier')
    .getByText(/2|دقيقتين/)
    .waitFor();
  await capture(page, 'tracking-offline');
  await setPhoneState(page, { isOnline: true });
  await changeOrderStatus(courier, id, 'delivered', { isCashCollected: true });
  await expect(page.getByText(t('tracking:headline.delivered'))).toBeVisible();
  await capture(page, 'tracking-delivered');
});

test('pickup, rejection and order again', async ({ openPhone, location, t }) => {
  const customer = await createCustomer(location);
  const restaurant = await createRestaurant(offsetNorth(location, 1), {
    name: LONG_RESTAURANT_NAME,
  });
  const { tajine, harira } = restaurant.items;
  const lines = [
    {
      itemId: tajine.id,
      qty: 20,
      options: ['Frites'],
      note: 'Sans sel',
      expectedLinePriceMad: 1060,
    },
    { itemId: harira.id, qty: 2, expectedLinePriceMad: 24 },
  ];
  const page = await openPhone({ user: customer });
  await page.getByRole('tab', { name: t('shell:tabs.Orders') }).click();
  await capture(page, 'orders-empty');

  const rejected = await placeOrder(customer, restaurant);
  await pressButton(page, t('orderHistory:track'));
  await changeOrderStatus(restaurant.owner, rejected.id, 'rejected', {
    reason: 'Plus de pain ce soir.',
  });
  await expect(page.getByText(t('tracking:headline.rejected'))).toBeVisible();
  await capture(page, 'tracking-rejected');
  await pressButton(page, t('tracking:otherRestaurants'));

  const { id } = await placeOrder(customer, restaurant, { mode: 'pickup', lines });
  await changeOrderStatus(restaurant.owner, id, 'accepted', { prepMin: 15 });
  await capture(page, 'home-active-order');
  await page.getByRole('tab', { name: t('shell:tabs.Orders') }).click();
  await capture(page, 'orders-active');
  await pressButton(page, t('orderHistory:track'));
  await changeOrderStatus(restaurant.owner, id, 'preparing');
  await capture(page, 'tracking-pickup-preparing');
  await changeOrderStatus(restaurant.owner, id, 'ready');
  await capture(page, 'tracking-pickup-ready');
  await changeOrderStatus(restaurant.owner, id, 'collected', { isCashCollected: true });
  await pressButton(page, t('tracking:viewReceipt'));
  await capture(page, 'receipt-pickup');

  runSql("UPDATE menu_items SET price_mad = 48 WHERE id = :'id'", { id: tajine.id });
  await restaurant.owner.api.patch(`/restaurants/${restaurant.id}/menu/items/${harira.id}`, {
    available: false,
  });
  runSql("UPDATE restaurants SET is_open = false WHERE id = :'id'", { id: restaurant.id });
  await pressButton(page, t('reorder:action'));
  await capture(page, 'order-again-changes');
});

test('order history', async ({ openPhone, t }) => {
  const page = await openPhone({ user: await signInTestLogin('customer') });
  await capture(page, 'home-returning');
  await page.getByRole('tab', { name: t('shell:tabs.Orders') }).click();
  await capture(page, 'orders');
  await pressButton(page, t('orders:status.delivered'));
  await capture(page, 'receipt');
  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await setPhoneState(page, { isOnline: false });
  await capture(page, 'orders-offline');
  await restartApp(page);
  await page.getByRole('tab', { name: t('shell:tabs.Orders') }).click();
  await capture(page, 'orders-error');

  const guestPage = await openPhone();
  await guestPage.getByRole('tab', { name: t('shell:tabs.Orders') }).click();
  await capture(guestPage, 'orders-guest');
});
