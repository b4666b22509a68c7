import { expect, type Page } from '@playwright/test';

/** On a restaurant's menu, in English. */
export async function addMenuItem(page: Page, itemName: string): Promise<void> {
  await page.getByRole('button', { name: itemName }).click();
  const sheet = page.getByRole('dialog', { name: itemName });
  await sheet.getByRole('button', { name: /^Add/ }).click();
  await expect(sheet).toBeHidden();
}

/** Starts on Home, in English, and ends on the restaurant's menu. */
export async function addToBasket(
  page: Page,
  restaurantName: string,
  itemNames: string[],
): Promise<void> {
  await page.getByRole('button', { name: `${restaurantName} Verified` }).click();
  for (const itemName of itemNames) {
    await addMenuItem(page, itemName);
  }
}

export async function openBasket(page: Page): Promise<void> {
  await page.getByRole('button', { name: /View basket/ }).click();
}
