import {
  changeOrderStatus,
  createCourier,
  expect,
  getPhoneState,
  offsetNorth,
  placeOrder,
  restartApp,
  setPhoneState,
  test,
} from './support';

test('a declined offer stops ringing and goes to the next courier', async ({
  openPhone,
  customer,
  restaurant,
  location,
}) => {
  const position = offsetNorth(location, 1.2);
  const nearCourier = await createCourier(null);
  const farCourier = await createCourier(offsetNorth(location, 3));
  const page = await openPhone({ user: nearCourier, position });
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByRole('heading', { name: 'You are online' })).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  const order = await placeOrder(customer, restaurant);
  await changeOrderStatus(restaurant.owner, order.id, 'accepted', {
    prepMin: 5,
    dispatch: 'platform',
  });

  await expect(page.getByRole('dialog', { name: 'New job' })).toContainText('Dar Lalla Zhor');
  expect((await getPhoneState(page)).loopingSounds).toEqual(['job_offer']);
  await page.getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await getPhoneState(page)).loopingSounds).toEqual([]);
  await expect
    .poll(async () => (await farCourier.api.get('/couriers/me')).data.courier.offer?.orderId)
    .toBe(order.id);
});

test('an offer and a delivery survive a restart, and Delivered waits for a new tap after an outage', async ({
  openPhone,
  customer,
  restaurant,
  courier,
}) => {
  const order = await placeOrder(customer, restaurant, { cashChangeForMad: 200 });
  const getStatus = async () => (await customer.api.get(`/orders/${order.id}`)).data.status;
  await changeOrderStatus(restaurant.owner, order.id, 'accepted', {
    prepMin: 5,
    dispatch: 'platform',
  });
  const page = await openPhone({ user: courier });
  await expect(page.getByRole('dialog', { name: 'New job' })).toBeVisible();

  await restartApp(page);
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('button', { name: 'Waiting for the kitchen' })).toBeDisabled();

  await restartApp(page);
  await expect(page.getByText('Sharing location')).toBeVisible();
  await changeOrderStatus(restaurant.owner, order.id, 'preparing');
  await changeOrderStatus(restaurant.owner, order.id, 'ready');
  await page.getByRole('button', { name: 'Picked up' }).click();
  await expect(page.getByRole('button', { name: 'Mark as delivered' })).toBeVisible();

  await setPhoneState(page, { isOnline: false });
  await restartApp(page);
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Salma Bennani' })).toBeVisible();
  await page.getByRole('button', { name: 'Mark as delivered' }).click();
  await expect(page.getByRole('dialog')).toContainText(/You give back\s*145\.00/);
  await page.getByRole('button', { name: 'Yes, delivered' }).click();
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await setPhoneState(page, { isOnline: true });
  await expect(page.getByText('No connection', { exact: true })).toBeHidden();
  expect(await getStatus()).toBe('picked_up');
  await expect.poll(async () => (await getPhoneState(page)).tracking).not.toBeNull();

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Order delivered' })).toBeVisible();
  expect(await getStatus()).toBe('delivered');
  await expect.poll(async () => (await getPhoneState(page)).tracking).toBeNull();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /^10\.00/ })).toBeVisible();
});
