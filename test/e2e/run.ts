import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { after, describe } from 'node:test';

import { runWithDevServer } from '../../dev/browser/devServer';

const loadModule = createRequire(__filename);

/** Arguments select test files by name prefix. */
const namePrefixes = process.argv.slice(2);
const fileNames = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.test.ts'))
  .filter(
    (fileName) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => fileName.startsWith(prefix)),
  );
if (fileNames.length === 0)
  throw new Error(`no file in test/e2e starts with ${namePrefixes.join(' or ')}`);

// All files run in this process, so that they share one page.
void runWithDevServer(
  () =>
    new Promise((resolve) => {
      for (const fileName of fileNames) describe(fileName, () => void loadModule(`./${fileName}`));
      after(resolve);
    }),
);
