import type { Page } from '@playwright/test';

import { openBasket } from './basket';

/** Starts on a restaurant's menu, in English. A guest ends on the sign-in screen. */
export async function openCheckout(page: Page): Promise<void> {
  await openBasket(page);
  await page.getByRole('button', { name: /^Checkout/ }).click();
}

/** The next order request reaches the server, but its response never reaches the app. */
export async function dropNextOrderResponse(page: Page): Promise<void> {
  await page.route(
    url => url.pathname === '/orders' && url.search === '',
    async route => {
      if (route.request().method() !== 'POST') {
        return route.fallback();
      }
      await route.fetch();
      await route.abort('connectionreset');
      await page.unrouteAll();
    },
  );
}
