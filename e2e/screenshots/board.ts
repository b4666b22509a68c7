import {
  assignReadyOrder,
  changeOrderStatus,
  createCourier,
  createCustomer,
  createRestaurant,
  createStaffMember,
  expect,
  offsetNorth,
  placeOrder,
  runSql,
  setPhoneState,
} from '../support';
import { capture, test } from '../support/screenshots';

test('order board', async ({ openPhone, location, customer, t }) => {
  const restaurant = await createRestaurant(offsetNorth(location, 0.4), {
    selfDeliveryEnabled: true,
  });
  const { owner, items } = restaurant;
  const colleague = await createStaffMember(restaurant, { name: 'Hamza Idrissi' });
  const page = await openPhone({ user: owner });
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();
  const openSegment = (name: string) => page.getByRole('tab', { name }).click();
  const closeSheet = async () => {
    await page
      .getByRole('button', { name: t('common:actions.close') })
      .click({ position: { x: 8, y: 8 } });
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  };
  const placeOrderAs = async (name: string, overrides = {}) =>
    placeOrder(await createCustomer(offsetNorth(location, 2.5), { name }), restaurant, overrides);

  await expect(page.getByText(t('board:empty.new.title'))).toBeVisible();
  await capture(page, 'board-empty');

  const pickup = await placeOrderAs('Karim Tazi', { mode: 'pickup', cashChangeForMad: 100 });
  runSql("UPDATE orders SET accept_deadline_at = now() + interval '170 s' WHERE id = :'id'", {
    id: pickup.id,
  });
  const delivery = await placeOrder(customer, restaurant, {
    lines: [
      {
        itemId: items.tajine.id,
        qty: 1,
        options: ['Frites'],
        note: 'Sans piment, merci',
        expectedLinePriceMad: 53,
      },
      { itemId: items.harira.id, qty: 2, options: [], note: '', expectedLinePriceMad: 24 },
    ],
  });
  await page.getByTestId(`order-card-${delivery.number}`).waitFor();
  await capture(page, 'board-new');

  await pressButton(t('board:actions.accept'));
  await capture(page, 'board-accept');
  await page.getByRole('radio', { name: t('board:dispatch.self') }).click();
  await capture(page, 'board-accept-own-driver');
  await closeSheet();

  await pressButton(t('board:actions.reject'));
  await page.getByRole('radio', { name: t('orders:reasons.item_sold_out') }).click();
  await capture(page, 'board-reject');
  await closeSheet();

  await changeOrderStatus(owner, delivery.id, 'accepted', { prepMin: 30 });
  runSql("UPDATE orders SET no_courier_alert_at = now() WHERE id = :'id'", { id: delivery.id });
  await changeOrderStatus(owner, delivery.id, 'preparing');
  await changeOrderStatus(owner, pickup.id, 'accepted');
  await openSegment(t('board:segments.kitchen'));
  await capture(page, 'board-kitchen');
  await pressButton(t('board:actions.use_own_driver'));
  await capture(page, 'board-driver');
  await page.getByRole('radio', { name: colleague.name }).click();
  await pressButton(t('board:driver.confirm'));
  await pressButton(t('board:card.more', { number: delivery.number }));
  await capture(page, 'board-options');
  await closeSheet();

  await changeOrderStatus(owner, pickup.id, 'preparing');
  await changeOrderStatus(owner, pickup.id, 'ready');
  const largeOrder = await placeOrderAs('Fatima Zahra El Idrissi El Hassani', {
    lines: [
      {
        itemId: items.tajine.id,
        qty: 20,
        options: ['Œuf', 'Frites'],
        note: '',
        expectedLinePriceMad: 1120,
      },
    ],
  });
  await assignReadyOrder(restaurant, await createCourier(location), largeOrder.id);
  await changeOrderStatus(owner, delivery.id, 'ready');
  await openSegment(t('board:segments.ready'));
  await pressButton(t('board:actions.mark_collected'));
  await capture(page, 'board-collect');
  await closeSheet();
  await changeOrderStatus(colleague, delivery.id, 'picked_up');
  await changeOrderStatus(owner, (await placeOrder(customer, restaurant)).id, 'accepted');
  await placeOrder(customer, restaurant);
  await capture(page, 'board-ready');
  await page.getByText(t('board:history.title')).click();
  await capture(page, 'board-new-order-bar');
  await pressButton(t('common:actions.back'));
  await setPhoneState(page, { isOnline: false });
  await capture(page, 'board-offline');
});
