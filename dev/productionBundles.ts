import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'artifacts/bundles';

export const PLATFORMS = ['ios', 'android'];

export function buildBundles(): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler that React Native ships for Linux runs on x64 only.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const outputFlags = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...platformFlags, ...bytecodeFlags, ...outputFlags], {
    stdio: 'inherit',
  });
}

/** The repository-relative paths of the modules in the bundle that `buildBundles` wrote for `platform`. */
export function readModulePaths(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap<string>(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}
