import { expect } from 'expect';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import type { AppDriver, LaunchOptions } from '../../../dev/browser/appDriver';
import { runInFreshApp } from '../../../dev/browser/sharedPage';

const ASSERTION_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Runs `body` in a fresh app, and fails on any console error or request to another server. */
export function testApp(
  title: string,
  options: LaunchOptions,
  body: (app: AppDriver) => Promise<void>,
): void {
  test(title, () =>
    runInFreshApp(options, async (app) => {
      try {
        await body(app);
        expect(app.consoleErrors).toEqual([]);
        expect(app.externalRequestUrls).toEqual([]);
      } catch (error) {
        await app.page.screenshot({
          path: `artifacts/e2e-failures/${title.replace(/\W+/g, '-')}.png`,
        });
        throw error;
      }
    }),
  );
}

/** Repeats `assertion` until it passes, and rethrows its last failure at the timeout. */
export async function waitUntil(assertion: () => Promise<void>): Promise<void> {
  const deadline = Date.now() + ASSERTION_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
