import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { PhoneFixtureOptions } from './fixtures';

const languages = (process.env.SCREENSHOT_LANGUAGES ?? 'fr,ar').split(',');
const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const { SCREENSHOT_FONT_SCALE } = process.env;
const isAuditOnly = Boolean(process.env.SCREENSHOT_AUDIT_ONLY);

export default defineConfig<PhoneFixtureOptions>({
  ...baseConfig,
  testDir: '../screenshots',
  testMatch: '*.ts',
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: './globalSetup.ts',
  metadata: { isSeeded: true, isAuditOnly },
  // Every test starts by restoring the one seeded database.
  workers: 1,
  projects: languages.map(language => ({
    name: language,
    use: {
      language,
      fontScale: SCREENSHOT_FONT_SCALE ? Number(SCREENSHOT_FONT_SCALE) : undefined,
      deviceScaleFactor: isAuditOnly ? 1 : 2,
      viewport: { width, height: width < 360 ? 640 : 844 },
    },
  })),
});
