import {
  changeOrderStatus,
  createCourier,
  createRestaurant,
  offsetNorth,
  placeOrder,
  runSql,
  setPhoneState,
  signInTestLogin,
} from '../support';
import { capture, test } from '../support/screenshots';

const PLATFORM_DISPATCH = { prepMin: 5, dispatch: 'platform' };

test('application', async ({ openPhone, customer, admin, language, t }) => {
  // The server writes notifications in the account's language.
  await customer.api.patch('/users/me', { language });
  const page = await openPhone({ user: customer });
  const click = (name: string) => page.getByRole('button', { name }).click();
  await page.getByRole('tab', { name: t('shell:tabs.Account') }).click();
  await click(t('courier:application.title'));
  await page.getByLabel(t('courier:application.city')).fill('Casablanca');
  await capture(page, 'courier-application');

  await click(t('courier:application.submit'));
  await page.getByRole('heading', { name: t('courier:application.pending.title') }).waitFor();
  await capture(page, 'courier-application-pending');

  await admin.api.post(`/admin/couriers/${customer.id}/reject`, {
    reason: 'Assurance de la moto expirée',
  });
  await page.getByRole('heading', { name: t('courier:application.rejected.title') }).waitFor();
  await capture(page, 'courier-application-rejected');

  await click(t('courier:application.rejected.action'));
  await click(t('courier:application.submit'));
  await page.getByRole('heading', { name: t('courier:application.pending.title') }).waitFor();
  await admin.api.post(`/admin/couriers/${customer.id}/approve`);
  await click(t('courier:application.verified.action'));
  await page.getByRole('heading', { name: t('courier:availability.offline') }).waitFor();
  await admin.api.post(`/admin/couriers/${customer.id}/suspend`, {
    reason: 'Espèces non remises au restaurant',
  });
  await page.getByRole('heading', { name: t('courier:application.suspended.title') }).waitFor();
  await capture(page, 'courier-suspended');
});

test('availability', async ({ openPhone, t }) => {
  const courier = await signInTestLogin('courier');
  await courier.api.post('/couriers/me/offline');
  const page = await openPhone({
    user: courier,
    alwaysPermission: 'denied',
    promptAnswer: 'blocked',
  });
  const onlineSwitch = page.getByRole('switch', { name: t('courier:availability.switch') });
  await onlineSwitch.click();
  await capture(page, 'courier-permission');
  await page.getByRole('button', { name: t('common:actions.continue') }).click();
  await capture(page, 'courier-permission-refused');
  await page.getByRole('button', { name: t('common:actions.later') }).click();
  await capture(page, 'courier-offline');

  await setPhoneState(page, { alwaysPermission: 'granted' });
  await onlineSwitch.click();
  await page.getByRole('heading', { name: t('courier:availability.online') }).waitFor();
  await capture(page, 'courier-online');
});

test('offer and delivery', async ({ openPhone, customer, location, t }) => {
  await runSql(
    'UPDATE couriers SET online = false, last_lat = NULL, last_lng = NULL, last_fix_at = NULL',
  );
  await runSql(
    "UPDATE addresses SET instructions = 'En face de la pharmacie, sonnez à Bennani' WHERE id = :'id'",
    { id: customer.address.id },
  );
  const restaurant = await createRestaurant({
    lat: location.lat + 0.005,
    lng: location.lng - 0.006,
  });
  const position = { lat: location.lat - 0.002, lng: location.lng - 0.01 };
  const courier = await createCourier(position);
  const page = await openPhone({ user: courier, position, speedMetersPerSecond: 5 });
  const click = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const offer = page.getByRole('dialog', { name: t('courier:offer.title') });

  const withdrawnOrder = await placeOrder(customer, restaurant);
  await changeOrderStatus(restaurant.owner, withdrawnOrder.id, 'accepted', PLATFORM_DISPATCH);
  await offer.waitFor();
  await changeOrderStatus(restaurant.owner, withdrawnOrder.id, 'cancelled', {
    reasonCode: 'item_sold_out',
  });
  await page.getByText(t('courier:offer.withdrawn.title')).waitFor();
  await capture(page, 'courier-offer-withdrawn');

  const { tajine, harira } = restaurant.items;
  const order = await placeOrder(customer, restaurant, {
    cashChangeForMad: 200,
    lines: [
      { itemId: tajine.id, qty: 1, options: [], note: '', expectedLinePriceMad: tajine.priceMad },
      {
        itemId: harira.id,
        qty: 2,
        options: [],
        note: '',
        expectedLinePriceMad: 2 * harira.priceMad,
      },
    ],
  });
  await changeOrderStatus(restaurant.owner, order.id, 'accepted', PLATFORM_DISPATCH);
  await page.getByRole('timer').waitFor();
  await capture(page, 'courier-offer');

  await click(t('courier:offer.accept'));
  await page.getByText(t('delivery:actions.waiting')).waitFor();
  await capture(page, 'delivery-pickup');
  await click(t('delivery:details'));
  await click(t('delivery:release.open'));
  await capture(page, 'delivery-release');
  await click(t('delivery:release.cancel'));
  await click(t('delivery:details'));

  await changeOrderStatus(restaurant.owner, order.id, 'preparing');
  await changeOrderStatus(restaurant.owner, order.id, 'ready');
  await setPhoneState(page, { position: { lat: location.lat + 0.003, lng: location.lng - 0.003 } });
  await click(t('delivery:actions.pickUp'));
  await page.getByText(t('delivery:actions.deliver')).waitFor();
  await capture(page, 'delivery-drop');
  await click(t('delivery:actions.deliver'));
  await capture(page, 'delivery-cash');
  await setPhoneState(page, { isOnline: false });
  await click(t('delivery:cash.confirm'));
  await capture(page, 'delivery-not-sent');
  await setPhoneState(page, { isOnline: true });
  await click(t('common:actions.retry'));
  await page.getByRole('heading', { name: t('delivery:delivered.title') }).waitFor();
  await capture(page, 'delivery-delivered');
});

test('staff driver', async ({ openPhone, customer, location, t }) => {
  const restaurant = await createRestaurant(offsetNorth(location, 1), {
    name: 'Rôtisserie Moulay Abdelaziz Ben Abdellah',
    selfDeliveryEnabled: true,
  });
  const { owner, items } = restaurant;
  const lines = [
    {
      itemId: items.tajine.id,
      qty: 20,
      options: [],
      note: 'Sans olives',
      expectedLinePriceMad: 900,
    },
    { itemId: items.harira.id, qty: 20, options: [], note: '', expectedLinePriceMad: 240 },
  ];
  const order = await placeOrder(customer, restaurant, { lines, cashChangeForMad: 1200 });
  const nextOrder = await placeOrder(customer, restaurant);
  for (const { id } of [order, nextOrder]) {
    await changeOrderStatus(owner, id, 'accepted', { prepMin: 15, dispatch: 'self' });
  }
  const page = await openPhone({
    user: owner,
    whenInUsePermission: 'blocked',
    alwaysPermission: 'blocked',
  });
  const click = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.getByText(t('delivery:sharing.permission')).waitFor();
  await capture(page, 'delivery-staff');

  await changeOrderStatus(owner, order.id, 'preparing');
  await changeOrderStatus(owner, order.id, 'ready');
  await click(t('delivery:actions.pickUp'));
  await page.getByText(t('delivery:actions.deliver')).waitFor();
  await click(t('delivery:details'));
  await capture(page, 'delivery-details');
  await click(t('delivery:failure.open'));
  await page.getByRole('radio', { name: t('orders:reasons.customer_absent') }).click();
  await capture(page, 'delivery-failure');
  await click(t('delivery:failure.confirm'));
  await page.getByRole('heading', { name: t('delivery:cancelled.title') }).waitFor();
  await capture(page, 'delivery-cancelled');

  await click(t('delivery:actions.next'));
  await page.getByText(t('delivery:actions.waiting')).waitFor();
  await owner.api.put(`/orders/${nextOrder.id}/dispatch`, { dispatch: 'platform' });
  await page.getByText(t('delivery:reassigned.title')).waitFor();
  await capture(page, 'delivery-reassigned');
});
