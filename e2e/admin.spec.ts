import { createRestaurant, expect, offsetNorth, test } from './support';
import { createRestaurantApplicant, createSilentCourierOrder } from './support/admin';
import { pressButton } from './support/buttons';

/** No other test has a zone near enough to be suggested here. */
const LAAYOUNE = { lat: 27.15, lng: -13.2 };

test('an approval in a zone created for it updates the applicant’s app live', async ({
  openPhone,
  admin,
}) => {
  const applicant = await createRestaurantApplicant('Snack Al Fath', LAAYOUNE);
  const applicantPage = await openPhone({ user: applicant });
  const pendingNotice = applicantPage.getByText('Your application is being verified.');
  await expect(pendingNotice).toBeVisible();
  const page = await openPhone({ user: admin });

  await pressButton(page, 'Approve, Snack Al Fath');
  await pressButton(page, 'Create a zone here');
  await page.getByLabel('Zone name').fill('Al Fath');
  await pressButton(page, 'Save zone');
  await expect(page.getByText(/Al Fath.? zone/)).toBeVisible();
  await pressButton(page, 'Approve, Snack Al Fath');
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('Snack Al Fath', { exact: true })).toBeHidden();
  await expect(pendingNotice).toBeHidden({ timeout: 3000 });
});

test('a zone is created, edited and deleted', async ({ openPhone, admin }) => {
  const page = await openPhone({ user: admin });
  const zoneCard = page.getByRole('button', { name: /^Aïn Diab/ });
  await page.getByRole('tab', { name: 'Zones' }).click();

  await pressButton(page, 'Add a zone');
  await page.getByLabel('Zone name').fill('Aïn Diab');
  await pressButton(page, 'Save zone');
  await expect(zoneCard).toContainText(/6.km radius.*10.MAD/);

  await zoneCard.click();
  await pressButton(page, 'Increase: Delivery fee');
  await pressButton(page, 'Decrease: Delivery radius');
  await pressButton(page, 'Save zone');
  await expect(zoneCard).toContainText(/5.km radius.*11.MAD/);

  await zoneCard.click();
  await pressButton(page, 'Delete zone');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete zone' }).click();
  await expect(page.getByRole('button', { name: 'Add a zone' })).toBeVisible();
  await expect(zoneCard).toBeHidden();
});

test('an order with a silent courier is confirmed as delivered, and audited', async ({
  openPhone,
  admin,
  customer,
  courier,
  location,
}) => {
  const restaurant = await createRestaurant(offsetNorth(location, 1), { name: 'Grillades Oasis' });
  const order = await createSilentCourierOrder(customer, restaurant, courier);
  const page = await openPhone({ user: admin });
  const orderCard = page.getByRole('button', { name: /Grillades Oasis.*Courier silent/ });

  await page.getByRole('tab', { name: /Orders/ }).click();
  await orderCard.click();
  await pressButton(page, 'Confirm delivery');
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm delivery' }).click();
  await expect(page.getByText('Paid in cash')).toBeVisible();
  expect((await customer.api.get(`/orders/${order.id}`)).data.status).toBe('delivered');

  await pressButton(page, 'Back');
  await expect(orderCard).toBeHidden();
  await pressButton(page, 'Audit log');
  await expect(
    page.getByRole('button', { name: /Delivery confirmed.*Grillades Oasis/ }),
  ).toBeVisible();
});
