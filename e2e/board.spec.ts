import {
  acceptOnBoard,
  changeOrderStatus,
  createRestaurant,
  createStaffMember,
  expect,
  getPhoneState,
  markReadyOnBoard,
  offsetNorth,
  openSegment,
  placeOrder,
  test,
} from './support';
import { pressButton } from './support/buttons';

test('two staff phones stay in step from a new order to its collection', async ({
  openPhone,
  restaurant,
  customer,
}) => {
  const [counter, kitchen] = await Promise.all([
    openPhone({ user: restaurant.owner }),
    openPhone({ user: await createStaffMember(restaurant) }),
  ]);
  const getKitchenSounds = async () => (await getPhoneState(kitchen)).loopingSounds;
  await expect(kitchen.getByText('No new orders')).toBeVisible();

  await placeOrder(customer, restaurant, { mode: 'pickup' });
  await expect.poll(getKitchenSounds).toEqual(['new_order']);
  await kitchen.getByRole('button', { name: 'Reject', exact: true }).click();
  await acceptOnBoard(counter, { prepMin: 10 });

  await expect(kitchen.getByText(/Already updated on another phone: Accepted/)).toBeVisible();
  await expect(kitchen.getByRole('dialog')).toBeHidden();
  expect(await getKitchenSounds()).toEqual([]);

  await markReadyOnBoard(kitchen);
  await openSegment(counter, 'Ready');
  await counter.getByRole('button', { name: 'Mark as collected' }).click();
  await counter.getByRole('button', { name: 'Cash collected' }).click();

  await expect(kitchen.getByText('No orders ready')).toBeVisible();
});

test('check 9: Our driver creates no offer and opens the active delivery', async ({
  openPhone,
  location,
  customer,
  courier,
}) => {
  const restaurant = await createRestaurant(offsetNorth(location, 1), {
    selfDeliveryEnabled: true,
  });
  const order = await placeOrder(customer, restaurant);
  const page = await openPhone({ user: restaurant.owner });

  await acceptOnBoard(page, { isOwnDriver: true });

  await expect(page.getByRole('button', { name: 'Waiting for the kitchen' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await markReadyOnBoard(page);
  await page.getByRole('button', { name: /^Open delivery/ }).click();
  await expect(page.getByRole('button', { name: 'Picked up' })).toBeEnabled();

  // The courier is offered a later platform order, so dispatch has run and skipped the first.
  const laterOrder = await placeOrder(customer, restaurant);
  await changeOrderStatus(restaurant.owner, laterOrder.id, 'accepted', { prepMin: 5 });
  const getOffer = async () => (await courier.api.get('/couriers/me')).data.courier.offer;
  await expect.poll(getOffer).toMatchObject({ orderId: laterOrder.id });
  expect((await customer.api.get(`/orders/${order.id}`)).data.dispatch).toBe('self');
});

test('in a rush, a staff driver misses no order, hands one to the platform and cancels it', async ({
  openPhone,
  location,
  customer,
}) => {
  const restaurant = await createRestaurant(offsetNorth(location, 1), {
    selfDeliveryEnabled: true,
  });
  const { id, number } = await placeOrder(customer, restaurant);
  const getOrder = async () => (await customer.api.get(`/orders/${id}`)).data;
  await placeOrder(customer, restaurant);
  const page = await openPhone({ user: restaurant.owner });

  await acceptOnBoard(page, { isOwnDriver: true });
  await acceptOnBoard(page, { isOwnDriver: true });
  await openSegment(page, 'In the kitchen');
  await page
    .getByRole('button', { name: /^Open delivery/ })
    .first()
    .click();
  await placeOrder(customer, restaurant);
  await pressButton(page, '1 new order');
  await acceptOnBoard(page);

  await openSegment(page, 'In the kitchen');
  const card = page.getByTestId(`order-card-${number}`);
  await card.getByRole('button', { name: /^Options/ }).click();
  await pressButton(page, 'Switch to a platform courier');
  await expect(card.getByText(/^Platform courier/)).toBeVisible();

  await card.getByRole('button', { name: /^Options/ }).click();
  await pressButton(page, 'Cancel order');
  await page.getByRole('radio', { name: /sold out/ }).click();
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Cancel order');
  await expect.poll(getOrder).toMatchObject({ status: 'cancelled', dispatch: 'platform' });
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expect(page.getByText('Sold out', { exact: true })).toBeVisible();
});
