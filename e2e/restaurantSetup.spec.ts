import type { Page } from '@playwright/test';

import {
  acceptOnBoard,
  addToBasket,
  choosePhoto,
  createEmptyRestaurant,
  createUser,
  expect,
  markReadyOnBoard,
  offsetNorth,
  openBasket,
  test,
} from './support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function saveSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a verified restaurant goes from an empty menu to its first collected order', async ({
  openPhone,
  location,
  customer,
}) => {
  const restaurant = await createEmptyRestaurant(offsetNorth(location, 1));
  const page = await openPhone({ user: restaurant.owner });

  await getButton(page, /^Build the menu/).click();
  await getButton(page, 'Create a category').click();
  await page.getByLabel('Category name').fill('Sandwichs');
  await saveSheet(page);
  await getButton(page, /^Add the first dish/).click();
  await getButton(page, 'Add a photo').click();
  await choosePhoto(getButton(page, 'Choose from the gallery'));
  await page.getByLabel('Name', { exact: true }).fill('Bocadillo au thon');
  await page.getByLabel('Price').fill('22,50');
  await getButton(page, 'Save').click();
  const itemRow = getButton(page, /^Bocadillo au thon 22\.50/);
  await expect(itemRow.locator('img')).toHaveAttribute('src', /\/photos\//);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await getButton(page, /^Set the opening hours/).click();
  await getButton(page, /^Monday/).click();
  await page.getByRole('checkbox', { name: 'Open 24 hours' }).click();
  await saveSheet(page);
  await getButton(page, 'Back').click();
  await page.getByRole('switch', { name: 'Restaurant open' }).click();
  await expect(page.getByText('No new orders')).toBeVisible();

  const customerPage = await openPhone({ user: customer });
  await addToBasket(customerPage, restaurant.name, ['Bocadillo au thon']);
  await openBasket(customerPage);
  await customerPage.getByRole('tab', { name: 'Pickup' }).click();
  await getButton(customerPage, /^Checkout/).click();
  await getButton(customerPage, /^Place order, 22\.50/).click();

  await acceptOnBoard(page);
  await markReadyOnBoard(page);
  await getButton(page, 'Mark as collected').click();
  await getButton(page, 'Cash collected').click();
  await expect
    .poll(async () => (await customer.api.get('/orders')).data.items)
    .toMatchObject([{ status: 'collected', totalMad: 22.5 }]);
});

test('an invited member accepts, and leaves the staff role at once when removed', async ({
  openPhone,
  restaurant,
}) => {
  const member = await createUser({ name: 'Hamza Idrissi' });
  const [ownerPage, memberPage] = await Promise.all([
    openPhone({ user: restaurant.owner }),
    openPhone({ user: member }),
  ]);
  await memberPage.getByRole('tab', { name: 'Account' }).click();

  await ownerPage.getByRole('tab', { name: 'Settings' }).click();
  await getButton(ownerPage, /^Team/).click();
  await getButton(ownerPage, 'Add a member').click();
  await ownerPage.getByLabel('Mobile number').fill(member.phone.replace('+212', '0'));
  await getButton(ownerPage, 'Invite').click();
  await getButton(memberPage, 'Accept').click();
  await expect(memberPage.getByText('No new orders')).toBeVisible();

  await getButton(ownerPage, /^Hamza Idrissi/).click();
  await getButton(ownerPage, 'Remove from the team').click();
  await getButton(ownerPage, 'Remove').click();

  await expect(memberPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(ownerPage.getByText('Hamza Idrissi')).toHaveCount(0);
});

test('an applicant applies with a pin, then withdraws', async ({ openPhone, customer }) => {
  const page = await openPhone({ user: customer });
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, /^Register my restaurant/).click();
  await page.getByLabel('Restaurant name').fill('Snack Al Wifaq');
  await getButton(page, /^Place on the map/).click();
  await getButton(page, 'Confirm the location').click();
  await page.getByLabel('Address', { exact: true }).fill('60, rue des Amandiers');
  await getButton(page, 'Send the application').click();
  await expect(page.getByRole('heading', { name: 'Verification in progress' })).toBeVisible();

  await getButton(page, 'Withdraw the application').click();
  await getButton(page, 'Withdraw').click();

  await expect(getButton(page, /^Register my restaurant/)).toBeVisible();
});
