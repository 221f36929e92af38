import { spawnSync } from 'node:child_process';
import { chromium, type Browser } from 'playwright-core';

/** The headless shell comes first, because it starts faster. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium'];

function findExecutablePath(): string {
  const [path] = spawnSync('which', EXECUTABLE_NAMES, { encoding: 'utf8' }).stdout.split('\n');
  if (!path)
    throw new Error(`PATH has no ${EXECUTABLE_NAMES.join(' or ')}, and CHROMIUM_PATH is not set`);
  return path;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findExecutablePath(),
    // The headless shell would round glyph advances to whole pixels, which a device does not.
    args: ['--font-render-hinting=none'],
  });
}
