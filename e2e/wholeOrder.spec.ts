import type { Page } from '@playwright/test';

import {
  createCourier,
  expect,
  generatePhoneNumber,
  getPhoneState,
  offsetNorth,
  readCode,
  test,
} from './support';
import { addToBasket } from './support/basket';
import { acceptOnBoard, markReadyOnBoard } from './support/board';
import { openCheckout } from './support/checkout';
import { deliverOrder, getCourierPin } from './support/tracking';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a guest orders a tajine, the restaurant prepares it and a courier delivers it', async ({
  openPhone,
  restaurant,
  location,
}) => {
  const [customerPage, staffPage, courierPage] = await Promise.all([
    openPhone(),
    openPhone({ user: restaurant.owner }),
    openPhone({ user: await createCourier(null), position: offsetNorth(location, 1.1) }),
  ]);

  await test.step('the courier goes online', async () => {
    await courierPage.getByRole('switch', { name: 'Online' }).click();
    await expect(courierPage.getByText('You are online')).toBeVisible();
  });

  await test.step('the guest fills a basket and signs up', async () => {
    const phone = generatePhoneNumber();
    await addToBasket(customerPage, restaurant.name, [restaurant.items.tajine.name]);
    await openCheckout(customerPage);
    await customerPage.getByLabel('Phone number').fill(phone.replace('+212', '0'));
    await pressButton(customerPage, 'Get the code');
    await customerPage.getByLabel('6-digit code').waitFor();
    await customerPage.getByLabel('6-digit code').fill(await readCode(phone));
    await customerPage.getByLabel('Full name').fill('Nadia Tazi');
    await pressButton(customerPage, /^Continue$/);
  });

  await test.step('the customer adds an address and places the order', async () => {
    await pressButton(customerPage, 'Add address');
    await customerPage.getByLabel('Street, building, floor').fill('7 derb El Ward');
    await pressButton(customerPage, 'Save address');
    await pressButton(customerPage, /^Place order, 55\.00/);
    await expectHeading(customerPage, 'Order placed');
  });

  await test.step('the restaurant hears the order, accepts it and prepares it', async () => {
    await expect
      .poll(async () => (await getPhoneState(staffPage)).loopingSounds)
      .toEqual(['new_order']);
    await acceptOnBoard(staffPage);
    await expect(customerPage.getByText('Estimated arrival')).toBeVisible();
    await markReadyOnBoard(staffPage);
    await expectHeading(customerPage, 'Looking for a courier');
  });

  await test.step('the courier picks the order up, and the pin moves towards the customer', async () => {
    await pressButton(courierPage, 'Accept');
    await pressButton(courierPage, 'Picked up');
    await expect(courierPage.getByText('7 derb El Ward')).toBeVisible();
    await expect(customerPage.getByRole('button', { name: 'Call Youssef Amrani' })).toBeVisible();
    await expect
      .poll(async () => (await getCourierPin(customerPage))?.lat)
      .toBeLessThan(restaurant.lat);
  });

  await test.step('the courier collects the cash, and the customer gets a receipt', async () => {
    await deliverOrder(courierPage);
    await expectHeading(customerPage, 'Order delivered');
    await pressButton(customerPage, 'View receipt');
    await expectHeading(customerPage, 'Receipt');
    await expect(customerPage.getByText('Paid in cash').last().locator('../..')).toContainText(
      '55.00',
    );
    await expect(staffPage.getByTestId(/^order-card-/)).toHaveCount(0);
  });
});
