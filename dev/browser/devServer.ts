import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { closeSharedPage, runInFreshApp } from './sharedPage';

const START_TIMEOUT_MS = 120_000;
const COLD_BUNDLE_TIMEOUT_MS = 900_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

async function waitUntilReachable(url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (
    !(await fetch(`${url}/status`).then(
      (response) => response.ok,
      () => false,
    ))
  ) {
    if (Date.now() > deadline)
      throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Runs `task` against the server named by LINTEL_URL, or else against its own `npm run dev`. */
export async function runWithDevServer<Result>(task: () => Promise<Result>): Promise<Result> {
  if (process.env.LINTEL_URL) return task().finally(closeSharedPage);

  const port = await findFreePort();
  const server = spawn('npm', ['run', '-s', 'dev', '--', '--port', String(port)], {
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: 'true' },
  });
  try {
    process.env.LINTEL_URL = `http://localhost:${port}`;
    await waitUntilReachable(process.env.LINTEL_URL);
    // The first load builds the bundles, which must not count against a test's timeout.
    await runInFreshApp({ loadTimeoutMs: COLD_BUNDLE_TIMEOUT_MS }, async () => undefined);
    return await task().finally(closeSharedPage);
  } finally {
    if (server.pid) process.kill(-server.pid);
  }
}
