import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from './environment';

type ServerStack = { apiUrl: string; databaseUrl: string; stop(): Promise<void> };

/** Starts the API, the worker and the scheduler on their own database, Redis prefix and port. */
export async function startServerStack(options: {
  isSeeded: boolean;
  logPath: string;
}): Promise<ServerStack> {
  const serverDirectory = path.join(ROOT_DIRECTORY, 'server');
  mkdirSync(path.dirname(options.logPath), { recursive: true });
  const child = spawn(
    path.join(serverDirectory, '.venv/bin/python'),
    ['-m', 'tests.e2e_stack', ...(options.isSeeded ? ['--seed'] : [])],
    // Detached, so that a signal to the test runner does not interrupt the stack's clean-up.
    {
      cwd: serverDirectory,
      detached: true,
      stdio: ['pipe', 'pipe', openSync(options.logPath, 'w')],
    },
  );
  const exit = once(child, 'exit');

  for await (const line of createInterface(child.stdout!)) {
    return {
      ...JSON.parse(line),
      async stop() {
        child.stdin!.end();
        await exit;
      },
    };
  }
  await exit;
  throw new Error(`The server did not start:\n${readFileSync(options.logPath, 'utf8')}`);
}
