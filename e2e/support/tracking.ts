import { expect, type Page } from '@playwright/test';

import type { Coordinate } from '../../src/lib/coordinate';
import { getPhoneState } from './phone';

export async function getCourierPin(page: Page): Promise<Coordinate | undefined> {
  return (await getPhoneState(page)).mapMarkers.courier;
}

/** On the driver's delivery screen, in English, after the pickup. */
export async function deliverOrder(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Mark as delivered' }).click();
  await page.getByRole('button', { name: 'Yes, delivered' }).click();
  await expect(page.getByRole('heading', { name: 'Order delivered' })).toBeVisible();
}
