import type { Page } from '@playwright/test';

type AcceptOptions = { prepMin?: 10 | 15 | 20 | 30 | 45; isOwnDriver?: boolean };

export async function openSegment(page: Page, name: 'New' | 'In the kitchen' | 'Ready') {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Accepts the oldest new order. */
export async function acceptOnBoard(page: Page, { prepMin, isOwnDriver }: AcceptOptions = {}) {
  await page.getByRole('button', { name: 'Accept', exact: true }).first().click();
  if (prepMin) {
    await page.getByRole('radio', { name: String(prepMin), exact: true }).click();
  }
  if (isOwnDriver) {
    await page.getByRole('radio', { name: /^Our driver/ }).click();
  }
  await page.getByRole('button', { name: 'Accept order', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Takes the oldest accepted order through Preparing to Ready, and opens the Ready segment. */
export async function markReadyOnBoard(page: Page) {
  await openSegment(page, 'In the kitchen');
  await page.getByRole('button', { name: 'Start preparing' }).first().click();
  await page.getByRole('button', { name: 'Mark as ready' }).first().click();
  await openSegment(page, 'Ready');
}
