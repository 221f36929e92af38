import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { EXPORT_FORMATS, MODEL_FORMATS } from '../../src/exchange/exportFormats';
import { prepareMerge } from '../../src/exchange/merging/prepareMerge';
import { findDifferences } from '../../src/model/comparison/differences';
import { applyMerge } from '../../src/model/merge/applyMerge';
import { importOrThrow } from '../support/exchangeFiles';
import { assertMergeLaw, MERGE_LAWS } from '../support/mergeLaws';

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
  test(`updating landscape ${from} from ${to} gives ${to}`, () => {
    const { model } = readFile(`archi/landscape-${from}.archimate`);
    const file = readFile(`archi/landscape-${to}.archimate`);
    const { plan } = prepareMerge(model, file, [{ model, origin: 'import' }]);

    expect(findDifferences(applyMerge(plan, plan.changes).model, file.model)).toEqual([]);
  });
}
