import { randomUUID } from 'node:crypto';

import { expect, openDeepLink, placeOrder, test } from './support';

test('links open a restaurant, an order, and "Order not found"', async ({
  openPhone,
  customer,
  restaurant,
}) => {
  const order = await placeOrder(customer, restaurant);
  const page = await openPhone({ user: customer });

  await openDeepLink(page, `houma://restaurants/${restaurant.id}`);
  await expect(page.getByRole('heading', { name: restaurant.name })).toBeVisible();

  await openDeepLink(page, `houma://orders/${order.id}`);
  await expect(page.getByRole('button', { name: 'Cancel order' })).toBeVisible();

  await openDeepLink(page, `houma://orders/${randomUUID()}`);
  await expect(page.getByRole('heading', { name: 'Order not found' })).toBeVisible();
  await page.getByRole('button', { name: 'See my orders' }).click();
  await expect(page.getByRole('button', { name: 'Track order' })).toBeVisible();
});
