import path from 'node:path';
import type { FullConfig } from '@playwright/test';

import { startPreviewServer } from './previewServer';
import { startServerStack } from './serverStack';

export default async function setUpRun(config: FullConfig) {
  const { outputDir } = config.projects[0];
  const logPath = path.join(outputDir, 'server.log');
  const [preview, stack] = await Promise.all([
    startPreviewServer(path.join(outputDir, 'preview')),
    startServerStack({ isSeeded: Boolean(config.metadata.isSeeded), logPath }),
  ]);
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URL = stack.apiUrl;
  process.env.E2E_DATABASE_URL = stack.databaseUrl;

  return async () => {
    await Promise.all([preview.stop(), stack.stop()]);
  };
}
