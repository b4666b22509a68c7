import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MAARIF_POSITION } from '../../dev/fakes/fakePhone';
import { ROOT_DIRECTORY } from './environment';
import { restoreSeedData } from './factories';
import { test as base } from './fixtures';

/** Longer than the app's transitions, which run in JavaScript where Playwright cannot end them. */
const ANIMATION_SETTLE_MS = 600;

export const test = base.extend<{ seedData: void }>({
  seedData: [async ({}, use) => use(await restoreSeedData()), { auto: true }],
  location: async ({}, use) => use(MAARIF_POSITION),
});

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch and by screen-reader gesture, so a scroll view needs no tab stop.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`),
    );
}

async function writeScreenshot(page: Page, name: string): Promise<void> {
  const { SCREENSHOT_WIDTH, SCREENSHOT_FONT_SCALE } = process.env;
  const directoryName = [test.info().project.name, SCREENSHOT_WIDTH, SCREENSHOT_FONT_SCALE]
    .filter(Boolean)
    .join('-');
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${name}.png`),
  });
}

/** Writes screenshots/<language>/<name>.png, and fails on a serious accessibility violation. */
export async function capture(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete || image.loading === 'lazy'),
  );
  if (!test.info().config.metadata.isAuditOnly) {
    await writeScreenshot(page, name);
  }
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
