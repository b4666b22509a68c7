import { createUser, expect, test } from './support';
import { getRunUrl } from './support/environment';

test.use({ viewport: { width: 1200, height: 900 } });

test('a test login in the dev panel signs in only its own tab', async ({ context }) => {
  await createUser({ phone: '+212600000001', name: 'Salma Bennani', language: 'en' });
  await context.addInitScript(apiUrl => {
    window.previewOptions = { apiUrl, languageCode: 'en' };
  }, getRunUrl('API'));
  async function openAccountTab(page) {
    const phone = page.frameLocator('iframe');
    await phone.getByRole('tab', { name: 'Account' }).click();
    return phone;
  }

  const firstPage = await context.newPage();
  await firstPage.goto(getRunUrl('PREVIEW'));
  const reload = firstPage.waitForEvent('framenavigated');
  await firstPage.getByRole('button', { name: 'customer +212600000001' }).click();
  await reload;
  await expect((await openAccountTab(firstPage)).getByText('Salma Bennani')).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto(getRunUrl('PREVIEW'));
  await expect(
    (await openAccountTab(secondPage)).getByRole('button', { name: 'Sign in' }),
  ).toBeVisible();
});
