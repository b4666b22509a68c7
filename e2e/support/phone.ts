import type { Page } from '@playwright/test';

import type { PhoneState } from '../../dev/fakes/fakePhone';
import type { PreviewOptions } from '../../dev/preview/PreviewControl';
import { getRunUrl } from './environment';

/** Loads the preview, and resolves once the app has hidden its splash screen. */
export async function launchApp(page: Page, options: PreviewOptions): Promise<void> {
  await page.addInitScript(
    previewOptions => {
      window.previewOptions = previewOptions;
    },
    { apiUrl: getRunUrl('API'), ...options },
  );
  await page.goto(getRunUrl('PREVIEW'));
  await waitForApp(page);
}

/** A cold start: the app keeps only what it has stored. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForApp(page);
}

async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(
    () => window.previewControl?.phone.getState().isSplashScreenVisible === false,
  );
}

export function getPhoneState(page: Page): Promise<PhoneState> {
  return page.evaluate(() => window.previewControl.phone.getState());
}

export function setPhoneState(page: Page, state: Partial<PhoneState>): Promise<void> {
  return page.evaluate(values => window.previewControl.phone.setState(values), state);
}

export function pressNotification(page: Page, index: number): Promise<void> {
  return page.evaluate(value => window.previewControl.pressNotification(value), index);
}

export function openDeepLink(page: Page, url: string): Promise<void> {
  return page.evaluate(value => window.previewControl.openDeepLink(value), url);
}
