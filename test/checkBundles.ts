import { expect } from 'expect';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

const OUTPUT_DIRECTORY = 'artifacts/bundles';
const PLATFORMS = ['ios', 'android'];

/** The repository-relative paths of the modules in a platform's production bundle. */
function readModulePaths(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

before(() => {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler that React Native ships for Linux runs on x64 only.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformFlags,
      ...bytecodeFlags,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { stdio: 'inherit' },
  );
});

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds the app`, () => {
    expect(readModulePaths(platform)).toContain('src/App.tsx');
  });

  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    expect(
      readModulePaths(platform).filter((modulePath) => /^(dev|test)\//.test(modulePath)),
    ).toEqual([]);
  });
}
