import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
  type Response,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PreviewOptions } from '../../dev/preview/PreviewControl';
import { i18n } from '../../src/i18n/i18n';
import type { Coordinate } from '../../src/lib/coordinate';
import type { Actor } from './api';
import {
  allocateLocation,
  createAdmin,
  createCourier,
  createCustomer,
  createRestaurant,
  offsetNorth,
  type Customer,
  type Restaurant,
} from './factories';
import { launchApp } from './phone';

export type PhoneFixtureOptions = { language: string; fontScale: number | undefined };

type PhoneOptions = PreviewOptions & {
  user?: Actor;
  /** Receives every HTTP response, from the launch on. */
  onResponse?: (response: Response) => void;
};

type Fixtures = {
  /** The app's text in `language`: `t('common:actions.save')`. */
  t: TFunction;
  /** Where phones start, and where this test's data lies. No other test has data within reach. */
  location: Coordinate;
  /** 1 km north of `location`. */
  restaurant: Restaurant;
  /** Has a default address at `location`. */
  customer: Customer;
  /** Online, 0.5 km from `restaurant`. */
  courier: Actor;
  admin: Actor;
  /** Opens the app in a new browser context, as a guest unless `user` is given. */
  openPhone(options?: PhoneOptions): Promise<Page>;
};

export const test = base.extend<Fixtures & PhoneFixtureOptions>({
  language: ['en', { option: true }],
  fontScale: [undefined, { option: true }],
  t: async ({ language }, use) => use(i18n.getFixedT(language)),
  location: async ({}, use) => use(await allocateLocation()),
  restaurant: async ({ location }, use) => use(await createRestaurant(offsetNorth(location, 1))),
  customer: async ({ location }, use) => use(await createCustomer(location)),
  courier: async ({ location }, use) => use(await createCourier(offsetNorth(location, 1.5))),
  admin: async ({}, use) => use(await createAdmin()),

  openPhone: async ({ browser, language, fontScale, location }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async ({ user, onResponse, ...options } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      page.on('response', response => onResponse?.(response));
      await launchApp(page, {
        languageCode: language,
        fontScale,
        position: location,
        token: user?.token ?? null,
        ...options,
      });
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
