import type { Page } from '@playwright/test';

import { createRestaurant, expect, offsetNorth, setPhoneState } from '../support';
import { capture, test } from '../support/screenshots';

const RESTAURANT_LIST_URL = /\/restaurants\?/;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('Home', async ({ openPhone, t }) => {
  const page = await openPhone();
  await expect(page.getByText('Dar Lalla Zhor')).toBeVisible();
  await capture(page, 'home');
  await scrollBy(page, 1150);
  await capture(page, 'home-scrolled');

  const searchField = page.getByRole('textbox', { name: t('discovery:search') });
  await searchField.fill('the menthe');
  await expect(page.getByText('Thé à la menthe').first()).toBeVisible();
  await capture(page, 'home-search');
  await pressButton(page, /Dar Lalla Zhor/);
  await expect(page.getByRole('button', { name: 'Théière pour deux' })).toBeInViewport({
    ratio: 1,
  });
  await capture(page, 'restaurant-matched-dish');
  await pressButton(page, t('common:actions.back'));
  await searchField.fill('sushi');
  await expect(page.getByText(t('discovery:empty.search.title'), { exact: true })).toBeVisible();
  await capture(page, 'home-search-empty');
  await searchField.clear();

  const favouritesFilter = page.getByRole('checkbox', { name: t('discovery:favouritesOnly') });
  await favouritesFilter.click();
  await capture(page, 'home-favourites-empty');
  await favouritesFilter.click();

  await page.route(RESTAURANT_LIST_URL, () => {});
  await page.getByRole('tab', { name: t('common:mode.pickup') }).click();
  await capture(page, 'home-loading');
  await page.unroute(RESTAURANT_LIST_URL);
  await page.getByRole('tab', { name: t('common:mode.delivery') }).click();
  await setPhoneState(page, { isOnline: false });
  await capture(page, 'home-offline');
  await searchField.fill('pizza');
  await expect(page.getByText(t('common:loadError.title'))).toBeVisible();
  await capture(page, 'home-error');
});

test('locality picker', async ({ openPhone, t }) => {
  const page = await openPhone({ whenInUsePermission: 'denied', promptAnswer: 'denied' });
  await expect(page.getByText(t('discovery:picker.title'))).toBeVisible();
  await capture(page, 'locality-refused');
  await pressButton(page, /Tanger/);
  await expect(page.getByText(t('discovery:empty.area.title'))).toBeVisible();
  await capture(page, 'home-empty');
  await pressButton(page, t('discovery:empty.area.action'));
  await page.getByRole('textbox', { name: t('discovery:picker.search') }).fill('casa');
  await capture(page, 'locality-search');
});

test('restaurant and basket', async ({ openPhone, t }) => {
  const page = await openPhone();
  const sheet = page.getByRole('dialog');
  const addButtonName = new RegExp(`^${t('common:actions.add')}`);
  await page.getByRole('tab', { name: t('shell:tabs.Basket') }).click();
  await capture(page, 'basket-empty');
  await pressButton(page, t('restaurant:browse'));
  await pressButton(page, /Dar Lalla Zhor/);

  await pressButton(page, /Harira/);
  await pressButton(page, t('common:stepper.increase', { label: t('basket:item.qty') }));
  await sheet.getByRole('button', { name: addButtonName }).click();
  await page.getByRole('radio', { name: 'Soupes' }).click();
  await capture(page, 'restaurant-scrolled');
  await pressButton(page, t('basket:view'));
  await capture(page, 'basket-below-minimum');
  await pressButton(page, t('basket:addMore'));

  await scrollBy(page, -2000);
  await pressButton(page, /Tajine de poulet/);
  await page.getByRole('checkbox', { name: 'Frites maison' }).click();
  await page.getByRole('textbox', { name: t('basket:item.note') }).fill('Sans piment, merci');
  await capture(page, 'item-sheet');
  await sheet.getByRole('button', { name: addButtonName }).click();
  await page.getByRole('checkbox', { name: t('restaurant:favourite'), exact: true }).click();
  await capture(page, 'restaurant');
  await pressButton(page, t('basket:view'));
  await capture(page, 'basket');
  await pressButton(page, t('basket:clear.action'));
  await capture(page, 'basket-clear');
  await pressButton(page, t('basket:keep'));
  await pressButton(page, t('common:actions.back'));
  await pressButton(page, t('common:actions.back'));

  await scrollBy(page, 700);
  await pressButton(page, /Mahlaba Al Yasmine/);
  await pressButton(page, /Msemen au miel/);
  await capture(page, 'basket-replace');
});

test('long names and a closed restaurant', async ({ location, openPhone, t }) => {
  const name = 'Grand Restaurant Traditionnel Chez Lalla Fatima Zahra';
  const { id, owner, items } = await createRestaurant(offsetNorth(location, 0.1), { name });
  await owner.api.patch(`/restaurants/${id}/menu/items/${items.tajine.id}`, {
    name: 'Grande pastilla de fête aux fruits de mer pour douze personnes',
    priceMad: 1100,
  });
  const page = await openPhone();
  await capture(page, 'home-long-name');
  await owner.api.patch(`/restaurants/${id}/settings`, {
    isOpen: false,
    hours: [0, 1, 2, 3, 4, 5].flatMap(day => [
      { day, open: '11:30', close: '15:00' },
      { day, open: '19:00', close: '01:00' },
    ]),
  });
  await pressButton(page, name);
  await pressButton(page, t('restaurant:hours.title'));
  await capture(page, 'restaurant-hours');
  await page
    .getByRole('button', { name: t('common:actions.close') })
    .last()
    .click();
  await pressButton(page, /Grande pastilla/);
  await capture(page, 'item-sheet-long-name');
  await pressButton(page, new RegExp(`^${t('common:actions.add')}`));
  await capture(page, 'restaurant-closed');
  await pressButton(page, t('common:actions.back'));
  await page.getByRole('tab', { name: t('shell:tabs.Basket') }).click();
  await capture(page, 'basket-closed');
});
