import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import serveDirectory from 'serve-handler';

import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment';
import { ROOT_DIRECTORY } from './environment';

const BUNDLE_PATH = 'dev/preview/main.bundle';

/** With PREVIEW_BUILD_DIRECTORY, copies that output of scripts/buildPreview.js. */
async function buildBundle(outputDirectory: string): Promise<void> {
  const buildDirectory = process.env.PREVIEW_BUILD_DIRECTORY;
  if (buildDirectory) {
    await cp(buildDirectory, outputDirectory, { recursive: true });
    return;
  }
  const scriptPath = path.join(ROOT_DIRECTORY, 'scripts/buildPreview.js');
  await promisify(execFile)(process.execPath, [scriptPath, outputDirectory]);
}

/** Takes a copy, so that an edit during the run does not reload the pages under test. */
async function downloadBundle(metroUrl: string, outputDirectory: string): Promise<void> {
  const response = await fetch(`${metroUrl}/${BUNDLE_PATH}?platform=web&dev=false&minify=false`);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro at ${metroUrl} could not build the preview: ${body.slice(0, 2000)}`);
  }
  await writeFile(path.join(outputDirectory, BUNDLE_PATH), body);
}

/** Serves a production build of the preview. With METRO_URL, that running Metro builds it. */
export async function startPreviewServer(
  outputDirectory: string,
): Promise<{ url: string; stop(): Promise<void> }> {
  const metroUrl = process.env.METRO_URL;
  await mkdir(path.join(outputDirectory, path.dirname(BUNDLE_PATH)), { recursive: true });
  await cp(path.join(ROOT_DIRECTORY, EXPO_ENVIRONMENT.EXPO_PUBLIC_FOLDER), outputDirectory, {
    recursive: true,
  });
  await (metroUrl ? downloadBundle(metroUrl, outputDirectory) : buildBundle(outputDirectory));

  const server = createServer(async (request, response) => {
    if (metroUrl && request.url?.startsWith('/assets')) {
      const asset = await fetch(metroUrl + request.url);
      response.writeHead(asset.status, { 'Content-Type': asset.headers.get('Content-Type') ?? '' });
      response.end(Buffer.from(await asset.arrayBuffer()));
      return;
    }
    await serveDirectory(request, response, {
      public: outputDirectory,
      cleanUrls: false,
      headers: [
        {
          source: BUNDLE_PATH,
          headers: [{ key: 'Content-Type', value: 'text/javascript; charset=utf-8' }],
        },
      ],
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/preview.html`,
    async stop() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
