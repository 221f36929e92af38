import { expect } from 'expect';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { importModel } from '../../src/exchange/importModel';
import { TABLE_NAMES } from '../../src/model/records';
import { loadVersion, saveVersion } from '../../src/storage/versions/versionRepository';
import { loadWithDamages, storeModel } from '../support/storedCanvas';

const REFERENCE_DIRECTORY = process.env.REFERENCE_DIRECTORY;
const fileNames = readdirSync(REFERENCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (fileName) => /\.(xml|archimate)$/.test(fileName),
);

/** Text compares the order of the records too. */
const serializeModel = (model) =>
  JSON.stringify([model.canvas, TABLE_NAMES.map((table) => [...model[table].values()])]);

for (const fileName of fileNames) {
  const result = importModel(readFileSync(path.join(REFERENCE_DIRECTORY, fileName)));
  if (result.code === 'refused') continue;

  test(`${fileName} loads from the database without damage`, async () => {
    const { database } = await storeModel(result.model);

    const { damages } = await loadWithDamages(database, result.model.canvas.id);

    expect(damages).toEqual([]);
  });

  test(`${fileName} loads from a version as it was imported`, async () => {
    const { model } = result;
    const canvasId = model.canvas.id;
    const { database } = await storeModel(model);
    await saveVersion(database, canvasId, { kind: 'import', createdAt: 1, model });

    const version = await loadVersion(database, { canvasId, sequence: 1 });

    expect(serializeModel(version)).toBe(serializeModel(model));
  });
}
