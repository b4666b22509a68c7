import { signInTestLogin } from '../support';
import { capture, test } from '../support/screenshots';

test('history and statements', async ({ openPhone, t }) => {
  const page = await openPhone({ user: await signInTestLogin('staff') });
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();

  await page.getByRole('tab', { name: t('board:segments.ready') }).click();
  await capture(page, 'board-ready-empty');
  await pressButton(t('board:history.title'));
  await capture(page, 'history');
  await pressButton(/\d\d:\d\d/);
  await capture(page, 'history-order');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common:actions.back') })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(t('common:actions.back'));

  await pressButton(t('cash:restaurant.statements'));
  await page.getByRole('tab', { name: t('cash:period.units.month') }).click();
  await capture(page, 'statements');
  await pressButton(/Youssef/);
  await capture(page, 'statement');
  await pressButton(t('cash:restaurant.record'));
  await capture(page, 'statement-payment');
});

test('earnings', async ({ openPhone, t }) => {
  const page = await openPhone({ user: await signInTestLogin('courier') });

  await page.getByRole('tab', { name: t('cash:earnings.title') }).click();
  await capture(page, 'earnings');
  await page.getByRole('tab', { name: t('cash:period.units.month') }).click();
  await page.getByRole('button', { name: t('cash:period.previous.month') }).click();
  await capture(page, 'earnings-previous-month');
  await page.getByRole('button', { name: t('cash:courier.statements') }).click();
  await capture(page, 'earnings-statements');
  await page.getByRole('button', { name: /Dar Lalla Zhor/ }).click();
  await capture(page, 'earnings-statement');
});
