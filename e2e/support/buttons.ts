import type { Page } from '@playwright/test';

/** Presses the last match, which is in the topmost sheet or screen. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}
