import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runWithDevServer } from '../../dev/browser/devServer';

/** Arguments select test files by name prefix. */
const namePrefixes = process.argv.slice(2);
const testPaths = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.test.ts'))
  .filter(
    (fileName) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => fileName.startsWith(prefix)),
  )
  .map((fileName) => path.join(__dirname, fileName));

void runWithDevServer(async () => {
  const nodeArguments = [
    '--import',
    'tsx',
    '--test',
    '--test-concurrency=1',
    '--test-reporter=spec',
  ];
  process.exitCode =
    spawnSync(process.execPath, [...nodeArguments, ...testPaths], { stdio: 'inherit' }).status ?? 1;
});
