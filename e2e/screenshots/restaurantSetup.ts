import type { Page } from '@playwright/test';

import {
  choosePhoto,
  createEmptyRestaurant,
  createRestaurant,
  createUser,
  expect,
  setPhoneState,
  signInTestLogin,
} from '../support';
import { capture, test } from '../support/screenshots';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last();
}

async function closeSheet(page: Page, closeLabel: string) {
  await getButton(page, closeLabel).click({ position: { x: 8, y: 8 } });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('menu editor', async ({ openPhone, t }) => {
  const page = await openPhone({ user: await signInTestLogin('staff') });
  const pressButton = (name: string) => getButton(page, name).click();
  await page.getByRole('tab', { name: t('shell:tabs.Menu') }).click();
  const name = 'Tajine de kefta aux œufs';
  await page.getByRole('switch', { name: t('menuEditor:availability', { name }) }).click();
  await capture(page, 'menu-editor');

  await pressButton(t('menuEditor:category.actions', { name: 'Tajines' }));
  await capture(page, 'menu-editor-category');
  await pressButton(t('menuEditor:sort.items'));
  await pressButton(t('menuEditor:sort.moveUp', { name }));
  await capture(page, 'menu-editor-sort');
  await pressButton(t('common:actions.save'));

  await page.getByRole('button', { name: /Tajine de poulet au citron.* 55/ }).click();
  await capture(page, 'menu-item');
  await pressButton(t('menuEditor:option.add'));
  await capture(page, 'menu-item-option');
  await closeSheet(page, t('common:actions.close'));
  await pressButton(t('menuEditor:item.delete'));
  await capture(page, 'menu-item-delete');
  await pressButton(t('common:actions.cancel'));
  await pressButton(t('common:actions.change'));
  await capture(page, 'menu-item-photo');
  await page.route('**/photos', () => {});
  await choosePhoto(getButton(page, t('menuEditor:photo.gallery')));
  await capture(page, 'menu-item-uploading');
  await pressButton(t('common:actions.cancel'));
  await pressButton(t('common:actions.back'));

  await pressButton(t('menuEditor:item.add'));
  await page.getByLabel(t('menuEditor:item.price'), { exact: true }).fill('12,505');
  await pressButton(t('common:actions.save'));
  await pressButton(t('menuEditor:photo.add'));
  await page.unroute('**/photos');
  await setPhoneState(page, { isOnline: false });
  await choosePhoto(getButton(page, t('menuEditor:photo.camera')));
  await expect(page.getByText(t('menuEditor:photo.failed')).first()).toBeVisible();
  await capture(page, 'menu-item-errors');
});

test('settings and team', async ({ openPhone, t }) => {
  const owner = await signInTestLogin('staff');
  const { id } = (await owner.api.get('/users/me/restaurant')).data.restaurant;
  const hours = [0, 1, 2, 3, 4, 5, 6].flatMap(day => [
    { day, open: '11:30', close: '15:00' },
    { day, open: '19:00', close: '01:30' },
  ]);
  const page = await openPhone({ user: owner });
  const pressButton = (name: string) => getButton(page, name).click();
  await page.getByRole('tab', { name: t('shell:tabs.Settings') }).click();
  await capture(page, 'settings');
  await pressButton(t('settings:pause.title'));
  await capture(page, 'settings-pause');
  await pressButton(t('settings:pause.confirm'));
  await capture(page, 'settings-paused');

  await owner.api.patch(`/restaurants/${id}/settings`, { hours });
  await page.getByText('19:00–01:30').first().waitFor();
  await pressButton(t('common:time.today'));
  await capture(page, 'settings-hours');
  await pressButton(t('settings:hours.opening'));
  await capture(page, 'settings-time');
  await pressButton(t('common:actions.confirm'));
  await pressButton(t('common:actions.save'));

  await pressButton(t('settings:schedules.add'));
  await page.getByLabel(t('settings:schedules.name')).fill('Ramadan');
  await pressButton(t('settings:schedules.startDate'));
  await capture(page, 'settings-calendar');
  await page.getByRole('radio').last().click();
  await capture(page, 'settings-schedule');
  await pressButton(t('common:actions.save'));
  await pressButton(t('settings:minOrderMad.title'));
  await capture(page, 'settings-minimum');
  await closeSheet(page, t('common:actions.close'));
  await getButton(page, t('alerts:subtitle')).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');

  await owner.api.post(`/restaurants/${id}/invitations`, { phone: '0661234567' });
  await pressButton(t('settings:teamHint'));
  await capture(page, 'team');
  await pressButton(t('team:invite.title'));
  await capture(page, 'team-invite');
  await closeSheet(page, t('common:actions.close'));
  await page.getByRole('button', { name: /\+212\s6\s00\s00\s00\s05/ }).click();
  await capture(page, 'team-member');
});

test('restaurant application', async ({ openPhone, restaurant, t }) => {
  const user = await createUser({ name: 'Hassan Idrissi' });
  await restaurant.owner.api.post(`/restaurants/${restaurant.id}/invitations`, {
    phone: user.phone,
  });
  const page = await openPhone({ user });
  const pressButton = (name: string) => getButton(page, name).click();
  await page.getByRole('tab', { name: t('shell:tabs.Account') }).click();
  await capture(page, 'team-invitation');
  await pressButton(t('applications:title'));
  await pressButton(t('applications:submit'));
  await capture(page, 'application-errors');
  await page.getByLabel(t('applications:name')).fill('Rôtisserie Al Amal des Frères Idrissi');
  await page.getByLabel(t('applications:address'), { exact: true }).fill('60, rue des Amandiers');
  await pressButton(t('applications:pin.choose'));
  await capture(page, 'application-pin');
  await pressButton(t('applications:pin.confirm'));
  await capture(page, 'application-form');
  await pressButton(t('applications:submit'));
  await capture(page, 'application-pending');
  await pressButton(t('applications:status.prepare'));
  await capture(page, 'board-pending');
  await page.getByRole('tab', { name: t('shell:tabs.Menu') }).click();
  await capture(page, 'menu-editor-empty');
  await pressButton(t('menuEditor:empty.action'));
  await page.getByLabel(t('menuEditor:category.name')).fill('Grillades');
  await pressButton(t('common:actions.save'));
  await capture(page, 'menu-editor-empty-category');
});

test('restaurant notices', async ({ openPhone, location, t }) => {
  const rejected = await createEmptyRestaurant(location, {
    verification: 'rejected',
    rejectionReason: 'Le repère ne correspond pas à l’adresse.',
  });
  const page = await openPhone({ user: rejected.owner });
  await getButton(page, t('myRestaurant:actions.resubmit')).waitFor();
  await capture(page, 'board-rejected');
  await getButton(page, t('myRestaurant:checklist.verification.title')).click();
  await capture(page, 'application-rejected');

  const states = {
    suspended: { isSuspended: true, suspensionReason: 'Contrôle d’hygiène en cours.' },
    'auto-closed': { isOpen: false, consecutiveTimeoutCount: 2 },
    'outside-hours': { hours: [{ day: 6, open: '03:00', close: '03:05' }] },
  };
  for (const [name, values] of Object.entries(states)) {
    const phone = await openPhone({ user: (await createRestaurant(location, values)).owner });
    await phone.getByText(t('board:empty.closed.title')).waitFor();
    await capture(phone, `board-${name}`);
  }
});
