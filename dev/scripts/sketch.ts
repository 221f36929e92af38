import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { recognizeInk } from '../../src/sketch/recognizeInk';

const USAGE = 'Usage: npm run -s sketch -- FILE';
const FORMAT = '[[[x, y, milliseconds], ...], ...]';

const strokesSchema = z.array(
  z.array(z.tuple([z.number(), z.number()], z.number()).transform(([x, y]) => ({ x, y }))),
);

function printStrokeKinds(filePath: string): void {
  try {
    const text = new TextDecoder().decode(readFileSync(filePath));
    for (const stroke of strokesSchema.parse(JSON.parse(text)))
      console.log(recognizeInk([stroke]).kind);
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    console.error(`${filePath} must hold strokes as ${FORMAT}.\n${cause}`);
    process.exitCode = 2;
  }
}

const [filePath] = process.argv.slice(2);
if (filePath) {
  printStrokeKinds(filePath);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
