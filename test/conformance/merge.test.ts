import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { EXPORT_FORMATS, MODEL_FORMATS } from '../../src/exchange/exportFormats';
import { prepareMerge } from '../../src/exchange/merging/prepareMerge';
import { importOrThrow } from '../support/exchangeFiles';
import {
  assertExportLaw,
  assertMergeLaw,
  assertSameExport,
  MERGE_LAWS,
} from '../support/mergeLaws';

const MODEL_FILE_NAMES = [
  'archi/landscape-0.8.archimate',
  'models/archi-archisurance.xml',
  'models/bizzdesign-archisurance-five-languages.xml',
  'models/native-zipped.archimate',
];

function readFile(fileName: string) {
  return importOrThrow(readFileSync(path.join(process.env.REFERENCE_DIRECTORY, fileName)));
}

for (const fileName of MODEL_FILE_NAMES) {
  const { model } = readFile(fileName);
  for (const [name, law] of Object.entries(MERGE_LAWS))
    test(`${fileName}: ${name}`, () => assertMergeLaw(law, model, 8));

  test(`${fileName}: with no local edits the result exports as the file does`, () =>
    assertExportLaw(model, 3));

  for (const format of MODEL_FORMATS) {
    test(`${fileName} returns unchanged from the ${format} format`, () => {
      const file = importOrThrow(EXPORT_FORMATS[format].exportModel(model));
      const { plan } = prepareMerge(model, file, [{ model, origin: 'import' }]);

      expect([...plan.changes, ...plan.conflicts]).toEqual([]);
    });
  }
}

for (const [from, to] of [
  ['0.7', '0.8'],
  ['0.8', '0.7'],
]) {
  test(`landscape ${from}, updated from ${to}, exports as ${to} does`, () =>
    assertSameExport(
      readFile(`archi/landscape-${from}.archimate`).model,
      readFile(`archi/landscape-${to}.archimate`),
    ));
}
