import type { Page } from '@playwright/test';

import {
  expect,
  generatePhoneNumber,
  getPhoneState,
  placeOrder,
  pressNotification,
  readCode,
  restartApp,
  setPhoneState,
  test,
} from './support';

function openAccountTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Account' }).click();
}

async function confirmDeletion(page: Page): Promise<void> {
  await openAccountTab(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
}

test('a new user signs up, is remembered offline, and deletes the account', async ({
  openPhone,
}) => {
  const phone = generatePhoneNumber();
  const page = await openPhone();
  await openAccountTab(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Phone number').fill(phone.replace('+212', '0'));
  await page.getByRole('button', { name: 'Get the code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').pressSequentially(await readCode(phone));
  await page.getByLabel('Full name').fill('Nadia Tazi');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Nadia Tazi')).toBeVisible();

  await setPhoneState(page, { isOnline: false });
  await restartApp(page);
  await openAccountTab(page);
  await expect(page.getByText('Nadia Tazi')).toBeVisible();

  await setPhoneState(page, { isOnline: true });
  await confirmDeletion(page);
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await getPhoneState(page)).token).toBeNull();
});

test('deletion is refused during an active order', async ({ openPhone, customer, restaurant }) => {
  await placeOrder(customer, restaurant);
  const page = await openPhone({ user: customer });

  await confirmDeletion(page);

  await expect(page.getByText('Wait for it to end, then try again.')).toBeVisible();
});

test('a revoked token signs the phone out and says so', async ({ openPhone, customer }) => {
  const page = await openPhone({ user: customer });

  await customer.api.post('/auth/sign-out');

  await expect(page.getByText('Your session has expired')).toBeVisible();
});

test('Arabic mirrors the app at once and reaches the server', async ({ openPhone, customer }) => {
  const page = await openPhone({ user: customer });
  await openAccountTab(page);

  await page.getByRole('button', { name: 'Language, English' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByRole('tab', { name: 'الحساب' })).toHaveCSS('direction', 'rtl');
  await expect.poll(async () => (await customer.api.get('/users/me')).data.language).toBe('ar');
});

test('an order alerts a locked phone, and a press opens the restaurant', async ({
  openPhone,
  customer,
  restaurant,
}) => {
  const page = await openPhone({ user: restaurant.owner });
  await openAccountTab(page);
  await page.getByRole('radio', { name: 'Customer' }).click();
  await setPhoneState(page, { isInBackground: true });

  await placeOrder(customer, restaurant);
  await expect
    .poll(async () => (await getPhoneState(page)).notifications)
    .toMatchObject([{ sound: 'new_order' }]);
  await pressNotification(page, 0);

  await openAccountTab(page);
  await expect(page.getByRole('radio', { name: 'Restaurant' })).toBeChecked();
});
