import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns an address that the global setup has exported to the workers. */
export function getRunUrl(service: 'API' | 'DATABASE' | 'PREVIEW'): string {
  const url = process.env[`E2E_${service}_URL`];
  if (url === undefined) {
    throw new Error(`E2E_${service}_URL is not set: the global setup has not run`);
  }
  return url;
}
