import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const [referenceDirectory] = process.argv.slice(2);
if (!referenceDirectory) {
  console.error('usage: npm run test:conformance -- DIRECTORY');
  process.exit(2);
}

const testPaths = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.test.ts'))
  .map((fileName) => path.join(__dirname, fileName));
const { status } = spawnSync(
  process.execPath,
  ['--import', 'tsx', '--test', '--test-reporter=spec', ...testPaths],
  {
    stdio: 'inherit',
    env: { ...process.env, REFERENCE_DIRECTORY: path.resolve(referenceDirectory) },
  },
);
process.exitCode = status ?? 1;
