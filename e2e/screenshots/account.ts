import type { Page } from '@playwright/test';

import { expect, generatePhoneNumber, readCode, setPhoneState, signInTestLogin } from '../support';
import { capture, test } from '../support/screenshots';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

test('sign-in', async ({ openPhone, t }) => {
  const phone = generatePhoneNumber();
  const page = await openPhone();
  await page.getByRole('tab', { name: t('shell:tabs.Account') }).click();
  await capture(page, 'account-guest');

  await pressButton(page, t('signIn:prompt.action'));
  await page.getByLabel(t('signIn:phone.label')).fill('0512');
  await pressButton(page, t('signIn:phone.submit'));
  await capture(page, 'sign-in-invalid-phone');
  await page.getByLabel(t('signIn:phone.label')).fill(phone.slice(4));
  await capture(page, 'sign-in');

  await pressButton(page, t('signIn:phone.submit'));
  const codeField = page.getByLabel(t('signIn:code.label'));
  await codeField.fill('482');
  await capture(page, 'sign-in-code');
  const code = await readCode(phone);
  await codeField.fill(code === '482911' ? '482912' : '482911');
  await capture(page, 'sign-in-wrong-code');
  await codeField.fill(code);
  await page.getByLabel(t('signIn:name.label')).fill('Salma Bennani');
  await capture(page, 'sign-in-name');
  await setPhoneState(page, { isOnline: false });
  await pressButton(page, t('common:actions.continue'));
  await capture(page, 'sign-in-unreachable');
});

test('customer account', async ({ openPhone, t }) => {
  const page = await openPhone({ user: await signInTestLogin('customer') });
  await page.getByRole('tab', { name: t('shell:tabs.Account') }).click();
  await capture(page, 'account');

  const sheets = {
    'account-name': t('account:editName'),
    'account-language': t('account:language'),
    'account-sign-out': t('account:signOut.action'),
    'account-deletion': t('account:deletion.action'),
  };
  for (const [name, label] of Object.entries(sheets)) {
    await pressButton(page, label);
    await capture(page, name);
    await page.mouse.click(20, 60);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await pressButton(page, t('account:privacy.title'));
  await capture(page, 'account-privacy');

  await pressButton(page, t('common:actions.back'));
  await page.route('**/users/me', route =>
    route.fulfill({ status: 426, json: { code: 'app_version_unsupported', message: '' } }),
  );
  await pressButton(page, t('account:editName'));
  await pressButton(page, t('common:actions.save'));
  await expect(page.getByText(t('shell:unsupportedVersion.title'))).toBeVisible();
  await capture(page, 'unsupported-version');
});

test('staff account and alerts', async ({ openPhone, courier, t }) => {
  const page = await openPhone({
    user: await signInTestLogin('staff'),
    isBatteryOptimizationEnabled: true,
    notificationPermission: 'blocked',
  });
  await page.getByRole('tab', { name: t('shell:tabs.Account') }).click();
  await capture(page, 'account-staff');
  await pressButton(page, t('alerts:title'));
  await capture(page, 'alerts-blocked');

  const iPhone = await openPhone({
    user: courier,
    supportsForegroundService: false,
  });
  await iPhone.getByRole('tab', { name: t('shell:tabs.Account') }).click();
  await pressButton(iPhone, t('alerts:title'));
  await pressButton(iPhone, t('alerts:test.action'));
  await expect(iPhone.getByText(t('alerts:test.received'))).toBeVisible();
  await capture(iPhone, 'alerts-ios');
});
