import { spawnSync } from 'node:child_process';
import { chromium, type BrowserContext, type BrowserContextOptions } from 'playwright-core';

/** The headless shell comes first, because it starts faster. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium'];

function findExecutablePath(): string {
  const [path] = spawnSync('which', EXECUTABLE_NAMES, { encoding: 'utf8' }).stdout.split('\n');
  if (!path)
    throw new Error(`PATH has no ${EXECUTABLE_NAMES.join(' or ')}, and CHROMIUM_PATH is not set`);
  return path;
}

/** Uses a temporary profile on disk, because SQLite's writes are much slower in an incognito one. */
export function launchChromium(options: BrowserContextOptions): Promise<BrowserContext> {
  return chromium.launchPersistentContext('', {
    ...options,
    executablePath: process.env.CHROMIUM_PATH ?? findExecutablePath(),
    // The headless shell would round glyph advances to whole pixels, which a device does not.
    args: ['--font-render-hinting=none'],
  });
}
