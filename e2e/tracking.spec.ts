import type { Page } from '@playwright/test';

import {
  acceptOfferedJob,
  changeOrderStatus,
  type Customer,
  expect,
  getPhoneState,
  offsetNorth,
  placeOrder,
  type Restaurant,
  restartApp,
  runSql,
  setPhoneState,
  test,
} from './support';
import { deliverOrder, getCourierPin } from './support/tracking';

const REJECTION_TIMEOUT_MS = 5000;
const MAX_HOME_REQUEST_COUNT = 2;

async function placeReadyOrder(
  customer: Customer,
  restaurant: Restaurant,
  overrides = {},
): Promise<string> {
  const { id } = await placeOrder(customer, restaurant, overrides);
  for (const status of ['accepted', 'preparing', 'ready']) {
    await changeOrderStatus(restaurant.owner, id, status);
  }
  return id;
}

/** Opens the only active order from the bar on Home. */
async function openTracking(page: Page, headline: string): Promise<void> {
  await page.getByRole('button', { name: headline }).click();
  await expect(page.getByText('Cash to pay')).toBeVisible();
}

test('check 6: the customer sees a rejection and its reason within 5 s', async ({
  openPhone,
  customer,
  restaurant,
}) => {
  const { id } = await placeOrder(customer, restaurant);
  const page = await openPhone({ user: customer });
  await openTracking(page, 'Order placed');

  await changeOrderStatus(restaurant.owner, id, 'rejected', { reason: 'No bread left tonight' });

  await expect(page.getByText('No bread left tonight')).toBeVisible({
    timeout: REJECTION_TIMEOUT_MS,
  });
  await expect(page.getByRole('heading', { name: 'Order rejected' })).toBeVisible();
});

test("check 7: the customer's pin follows a courier who moves 200 m with the app in the background", async ({
  openPhone,
  customer,
  restaurant,
  courier,
  location,
}) => {
  const start = offsetNorth(location, 1.5);
  const courierPage = await openPhone({ user: courier, position: start, speedMetersPerSecond: 0 });
  const page = await openPhone({ user: customer });
  await placeReadyOrder(customer, restaurant);
  await openTracking(page, 'Looking for a courier');
  await courierPage.getByRole('button', { name: 'Accept' }).click();
  await expect.poll(() => getCourierPin(page)).toEqual(start);

  await setPhoneState(courierPage, { isInBackground: true, speedMetersPerSecond: 50 });

  await expect
    .poll(async () => (await getCourierPin(page))?.lat)
    .toBeLessThanOrEqual(offsetNorth(start, -0.2).lat);
});

test('check 8: after Delivered, pings stop and the stored location no longer changes', async ({
  openPhone,
  customer,
  restaurant,
  courier,
  location,
}) => {
  const id = await placeReadyOrder(customer, restaurant);
  await acceptOfferedJob(courier);
  await changeOrderStatus(courier, id, 'picked_up');
  const page = await openPhone({ user: courier, position: offsetNorth(location, 1) });
  const readStoredLocation = () =>
    runSql(
      `SELECT last_lat, last_lng, last_fix_at, (SELECT count(*) FROM location_pings WHERE order_id = :'id')
       FROM couriers WHERE user_id = :'courierId'`,
      { id, courierId: courier.id },
    );
  await expect.poll(readStoredLocation).toMatch(/\|[1-9]\d*$/);

  await deliverOrder(page);

  await expect.poll(async () => (await getPhoneState(page)).tracking).toBeNull();
  const storedLocation = readStoredLocation();
  const position = offsetNorth(location, 3);
  await setPhoneState(page, { position });
  // Longer than two intervals of the fake tracker.
  await expect(page.waitForRequest('**/couriers/me/pings', { timeout: 4500 })).rejects.toThrow(
    'Timeout',
  );
  await courier.api.post('/couriers/me/pings', {
    pings: [{ ...position, at: new Date().toISOString() }],
  });
  expect(readStoredLocation()).toBe(storedLocation);
});

test('a returning customer loads Home in 2 requests and repeats an order in 4 taps, even at a new price', async ({
  openPhone,
  customer,
  restaurant,
}) => {
  const id = await placeReadyOrder(customer, restaurant, { mode: 'pickup' });
  await changeOrderStatus(restaurant.owner, id, 'collected', { isCashCollected: true });
  await restaurant.owner.api.patch(
    `/restaurants/${restaurant.id}/menu/items/${restaurant.items.tajine.id}`,
    { priceMad: 48 },
  );
  const page = await openPhone({ user: customer });
  await page.getByRole('button', { name: 'Order again' }).waitFor();
  const apiUrls: string[] = [];
  page.on('request', request => {
    if (request.url().startsWith(customer.api.getUri()) && request.method() !== 'OPTIONS') {
      apiUrls.push(request.url());
    }
  });

  await restartApp(page);
  await page.waitForLoadState('networkidle');
  expect(apiUrls.length, apiUrls.join('\n')).toBeLessThanOrEqual(MAX_HOME_REQUEST_COUNT);

  const buttonNames = ['Order again', 'Fill the basket', /^Checkout/, /^Place order/];
  for (const name of buttonNames) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
  const { data } = await customer.api.get('/orders', { params: { state: 'active' } });
  expect(data.items).toMatchObject([{ mode: 'pickup', totalMad: 48 }]);
});
