import { createUser, expect, restartApp, setPhoneState, signInTestLogin } from '../support';
import { capture, test } from '../support/screenshots';

test('address list', async ({ openPhone, location, t }) => {
  const user = await signInTestLogin('customer');
  await user.api.post('/addresses', {
    ...location,
    label: 'Chez Mama, à côté de la grande mosquée des Habous',
    text: 'Habous, Casablanca',
    details: '7, derb El Ward, résidence Al Mansour Addahbi, immeuble C, porte bleue',
    instructions: 'Sonnez deux fois, l’interphone est en panne.',
  });
  const page = await openPhone({ user });
  await page.getByRole('tab').last().click();
  await page.getByRole('button', { name: t('addresses:title') }).click();
  await page.getByText(/Chez Mama/).waitFor();
  await capture(page, 'addresses-list');
  await setPhoneState(page, { isOnline: false });
  await capture(page, 'addresses-offline');
  await setPhoneState(page, { isOnline: true });

  await page
    .getByRole('button', { name: t('common:actions.delete') })
    .nth(1)
    .click();
  await capture(page, 'addresses-delete');
  await page.getByRole('button', { name: t('common:actions.cancel') }).click();

  await page
    .getByRole('button', { name: t('common:actions.edit') })
    .first()
    .click();
  await capture(page, 'addresses-edit');
});

test('address form', async ({ openPhone, t }) => {
  const page = await openPhone({ user: await createUser() });
  await page.route('**/addresses', () => {});
  await page.getByRole('tab').last().click();
  await page.getByRole('button', { name: t('addresses:title') }).click();
  await capture(page, 'addresses-loading');
  await page.unroute('**/addresses');

  await setPhoneState(page, { isOnline: false });
  await restartApp(page);
  await page.getByRole('tab').last().click();
  await page.getByRole('button', { name: t('addresses:title') }).click();
  await page.getByText(t('common:loadError.title')).waitFor();
  await capture(page, 'addresses-error');
  await setPhoneState(page, { isOnline: true });
  await page.getByText(t('addresses:empty.title')).waitFor();
  await capture(page, 'addresses-empty');

  await page.getByRole('button', { name: t('addresses:add') }).click();
  await page.getByRole('radio', { name: t('addresses:labels.other') }).click();
  await page.getByRole('button', { name: t('addresses:form.save') }).click();
  await capture(page, 'addresses-form-errors');

  await page.getByRole('radio', { name: t('addresses:labels.home') }).click();
  await page.getByLabel(t('addresses:form.details')).fill('24, rue des Orangers, 3e étage');
  await page.getByRole('button', { name: t('location:search.open') }).click();
  const search = page.getByRole('dialog');
  await search.getByLabel(t('location:search.placeholder')).fill('ag');
  await capture(page, 'addresses-search');
  await search
    .getByRole('button', { name: /Agadir|أكادير/ })
    .first()
    .click();
  await expect(search).toBeHidden();
  await capture(page, 'addresses-form');
});
