import { expect } from 'expect';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { importModel } from '../../src/exchange/importModel';
import { loadWithDamages, storeModel } from '../support/storedCanvas';

const REFERENCE_DIRECTORY = process.env.REFERENCE_DIRECTORY;
const fileNames = readdirSync(REFERENCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (fileName) => /\.(xml|archimate)$/.test(fileName),
);

for (const fileName of fileNames) {
  const result = importModel(readFileSync(path.join(REFERENCE_DIRECTORY, fileName)));
  if (result.code === 'refused') continue;

  test(`${fileName} loads from the database without damage`, async () => {
    const { database } = await storeModel(result.model);

    const { damages } = await loadWithDamages(database, result.model.canvas.id);

    expect(damages).toEqual([]);
  });
}
