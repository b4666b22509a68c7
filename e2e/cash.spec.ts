import {
  assignReadyOrder,
  completeDelivery,
  expect,
  openSegment,
  placeOrder,
  test,
} from './support';

test('payments that staff record show for the courier', async ({
  openPhone,
  restaurant,
  customer,
  courier,
}) => {
  const unpaidOrder = await placeOrder(customer, restaurant);
  await assignReadyOrder(restaurant, courier, unpaidOrder.id);
  await completeDelivery(courier, unpaidOrder.id);
  const order = await placeOrder(customer, restaurant);
  await assignReadyOrder(restaurant, courier, order.id);
  const staffPage = await openPhone({ user: restaurant.owner });

  await openSegment(staffPage, 'Ready');
  await staffPage.getByRole('button', { name: /^Record payment/ }).click();
  await expect(staffPage.getByText('45.00 MAD paid at the counter')).toBeVisible();
  await completeDelivery(courier, order.id);

  const courierPage = await openPhone({ user: courier });
  await courierPage.getByRole('tab', { name: 'Earnings' }).click();
  await expect(courierPage.getByText('2 jobs delivered')).toBeVisible();
  await courierPage.getByRole('button', { name: 'Cash by restaurant' }).click();
  await expect(courierPage.getByText('You owe 45.00 MAD')).toBeVisible();

  await staffPage.getByRole('button', { name: /^Courier cash/ }).click();
  await staffPage.getByRole('button', { name: /Youssef Amrani/ }).click();
  await staffPage.getByRole('button', { name: 'Record a payment' }).click();
  await staffPage.getByLabel('Amount received').fill('12,50');
  await staffPage.getByRole('button', { name: 'Save' }).click();

  await expect(courierPage.getByText('You owe 32.50 MAD')).toBeVisible();
});
