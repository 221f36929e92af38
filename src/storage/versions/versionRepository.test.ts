import fc from 'fast-check';

import { BAKERY_ZIP, IMAGE_BYTES } from '../../../test/support/archiFiles';
import { commandFactoryArbitrary } from '../../../test/support/commandArbitrary';
import { importOrThrow } from '../../../test/support/exchangeFiles';
import { applyOrThrow, buildModel, buildModelOfSize } from '../../../test/support/modelBuilder';
import { storeModel } from '../../../test/support/storedCanvas';
import { applyCommands } from '../../model/commands/applyCommands';
import { listChanges } from '../../model/comparison/changes';
import { listVersions } from './versionList';
import { loadMergeBases, loadVersion, renameVersion, saveVersion } from './versionRepository';

const NOON = new Date(2027, 0, 10, 12).getTime();
const DAY_MS = 86_400_000;
const NO_CHANGES = { added: 0, changed: 0, deleted: 0, layout: 0 };

const original = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess', Server: 'Node' },
  relationships: [['CRM', 'serving', 'Sales']],
});
const renameCrm = (name) =>
  applyOrThrow(original, [{ type: 'updateElement', id: 'CRM', fields: { name } }]);

async function openVersions(storedModel = original) {
  const { database, connection } = await storeModel(storedModel);
  const canvasId = storedModel.canvas.id;
  const saveModelVersion = (model, details = {}) =>
    saveVersion(database, canvasId, { kind: 'timed', createdAt: NOON, model, ...details });
  return {
    database,
    connection,
    canvasId,
    saveModelVersion,
    load: (sequence) => loadVersion(database, { canvasId, sequence }),
    list: () => listVersions(database, canvasId),
    listSequences: async () => (await listVersions(database, canvasId)).map((row) => row.sequence),
    countRows: async (table) => (await connection.getRows(`SELECT 1 FROM ${table}`, [])).length,
    async saveRenames(count, details = {}) {
      for (let index = 0; index < count; index += 1)
        await saveModelVersion(renameCrm(`CRM ${index}`), details);
    },
  };
}

describe('after random edits', () => {
  function assertForEveryHistory(assertion) {
    const batches = fc.array(fc.array(commandFactoryArbitrary, { maxLength: 6 }), { maxLength: 6 });
    const property = fc.asyncProperty(batches, async (factoryBatches) => {
      const models = [original];
      for (const factories of factoryBatches) {
        const previous = models.at(-1);
        const commands = factories.map((create, index) =>
          create(previous, `new-${models.length}-${index}`),
        );
        models.push(applyCommands(previous, commands, 'pro').model);
      }
      const versions = await openVersions();
      for (const model of models) await versions.saveModelVersion(model, { kind: 'export' });
      await assertion(models, versions);
    });
    return fc.assert(property, { seed: 20270110, numRuns: 15 });
  }

  it('loads every version as it was saved', () =>
    assertForEveryHistory(async (models, { load }) => {
      for (const [index, model] of models.entries()) expect(await load(index + 1)).toEqual(model);
    }));

  it('loads all merge bases as they were saved', () =>
    assertForEveryHistory(async (models, { database, canvasId }) => {
      const bases = await loadMergeBases(database, canvasId);
      expect(bases.map(({ model }) => model)).toEqual([...models].reverse());
    }));

  it('counts the same edits as a comparison of the whole models', () =>
    assertForEveryHistory(async (models, { list }) => {
      for (const { sequence, changeCounts } of (await list()).slice(0, -1)) {
        const changes = listChanges(models[sequence - 2], models[sequence - 1]);
        for (const kind of ['added', 'changed', 'deleted'])
          expect(changeCounts[kind]).toBe(changes.filter((change) => change.kind === kind).length);
      }
    }));
});

it('stores only the changed record for a later version', async () => {
  const { saveModelVersion, countRows } = await openVersions();
  await saveModelVersion(original);
  const rowCount = await countRows('version_records');

  await saveModelVersion(renameCrm('ERP'));

  expect(await countRows('version_records')).toBe(rowCount + 1);
});

it('keeps the order of records after one is edited', async () => {
  const { saveModelVersion, load } = await openVersions();
  await saveModelVersion(original);

  await saveModelVersion(renameCrm('ERP'));

  expect([...(await load(2)).elements.keys()]).toEqual(['CRM', 'Sales', 'Server']);
});

it('saves a model that takes several batches', async () => {
  const base = buildModelOfSize(1);
  const [element] = base.elements.values();
  const ids = Array.from({ length: 900 }, (_, index) => `copy-${index}`);
  const elements = new Map([...base.elements, ...ids.map((id) => [id, { ...element, id }])]);
  const { saveModelVersion, load } = await openVersions(base);

  await saveModelVersion({ ...base, elements });

  expect((await load(1)).elements.size).toBe(901);
});

it('refuses to load a version that does not exist', async () => {
  const { saveModelVersion, load } = await openVersions();
  await saveModelVersion(original);

  await expect(load(2)).rejects.toThrow('has no version 2');
});

it('loads what is sound of a version with a damaged row', async () => {
  const { saveModelVersion, load, connection } = await openVersions();
  await saveModelVersion(original);

  await connection.execute(`UPDATE version_records SET data = '{"id' WHERE id = 'Sales'`);

  expect([...(await load(1)).elements.keys()]).toEqual(['CRM', 'Server']);
});

describe('images', () => {
  const bakery = importOrThrow(BAKERY_ZIP).model;

  it('stores an image once for all versions', async () => {
    const { saveModelVersion, countRows } = await openVersions(bakery);

    await saveModelVersion(bakery);
    await saveModelVersion(bakery);

    expect(await countRows('images')).toBe(1);
  });

  it('keeps the image of a version that the canvas never had', async () => {
    const { saveModelVersion, load, saveRenames } = await openVersions();

    await saveModelVersion(bakery, { kind: 'merge' });
    await saveRenames(52);

    expect((await load(1)).images.get('images/loaf.png').bytes).toEqual(IMAGE_BYTES);
  });
});

describe('the list', () => {
  it('counts a deleted element and its relationship as one change', async () => {
    const { saveModelVersion, list } = await openVersions();
    await saveModelVersion(original);

    await saveModelVersion(applyOrThrow(original, [{ type: 'deleteRecords', ids: ['Sales'] }]));

    expect((await list())[0].changeCounts).toEqual({ ...NO_CHANGES, deleted: 1 });
  });

  it('counts a node that was brought to the front', async () => {
    const { saveModelVersion, list } = await openVersions();
    const raised = { ...original.nodes.get('CRM-node'), zIndex: 100 };
    await saveModelVersion(original);

    await saveModelVersion({ ...original, nodes: new Map(original.nodes).set(raised.id, raised) });

    expect((await list())[0].changeCounts).toEqual({ ...NO_CHANGES, layout: 1 });
  });

  it('skips a merged file when it compares two states of the canvas', async () => {
    const { saveModelVersion, list } = await openVersions();
    await saveModelVersion(original);
    await saveModelVersion(buildModelOfSize(2), { kind: 'merge' });

    await saveModelVersion(original);

    expect((await list())[0].changeCounts).toEqual(NO_CHANGES);
  });

  it('counts again once the preceding version is thinned out', async () => {
    const { saveModelVersion, list, saveRenames } = await openVersions();
    await saveModelVersion(original, { kind: 'import' });
    await saveModelVersion(renameCrm('ERP'));
    await saveModelVersion(original, { kind: 'export' });
    await list();

    await saveRenames(50);

    expect((await list()).at(-2)).toMatchObject({ kind: 'export', changeCounts: NO_CHANGES });
  });
});

describe('thinning', () => {
  it('keeps the latest 50 automatic versions of a day', async () => {
    const { saveRenames, listSequences } = await openVersions();

    await saveRenames(53);

    expect((await listSequences()).slice(-2)).toEqual([5, 4]);
  });

  it('keeps the last version of each earlier day', async () => {
    const { saveRenames, listSequences } = await openVersions();
    await saveRenames(3, { createdAt: NOON - DAY_MS });

    await saveRenames(50);

    expect((await listSequences()).slice(50)).toEqual([3]);
  });

  it.each(['import', 'export', 'merge'])('keeps a version of the kind %s', async (kind) => {
    const { saveModelVersion, saveRenames, load } = await openVersions();
    await saveModelVersion(original, { kind });

    await saveRenames(52);

    expect(await load(1)).toEqual(original);
  });

  it('keeps an automatic version that was named later', async () => {
    const { saveModelVersion, saveRenames, load, database, canvasId } = await openVersions();
    await saveModelVersion(original);
    await renameVersion(database, { canvasId, sequence: 1 }, 'Approved');

    await saveRenames(52);

    expect(await load(1)).toEqual(original);
  });

  it('frees the records that only a dropped version held', async () => {
    const { saveRenames, countRows } = await openVersions();
    await saveRenames(50);
    const rowCount = await countRows('version_records');

    await saveRenames(5);

    expect(await countRows('version_records')).toBe(rowCount);
  });

  it('drops nothing for a clock that is years ahead', async () => {
    const { saveModelVersion, saveRenames, listSequences } = await openVersions();
    await saveRenames(2);

    await saveModelVersion(original, { createdAt: NOON + 3650 * DAY_MS });

    expect(await listSequences()).toEqual([3, 2, 1]);
  });
});

it('offers the imports, exports and merged files as merge bases, newest first', async () => {
  const { saveModelVersion, database, canvasId } = await openVersions();
  for (const kind of ['import', 'timed', 'export', 'beforeMerge', 'merge'])
    await saveModelVersion(renameCrm(kind), { kind });

  const bases = await loadMergeBases(database, canvasId);

  expect(bases.map(({ model }) => model.elements.get('CRM').name)).toEqual([
    'merge',
    'export',
    'import',
  ]);
});

it('offers the import as a merge base after many exports', async () => {
  const { saveModelVersion, database, canvasId } = await openVersions();
  await saveModelVersion(original, { kind: 'import' });
  for (let index = 0; index < 8; index += 1)
    await saveModelVersion(renameCrm(`CRM ${index}`), { kind: 'export' });

  const bases = await loadMergeBases(database, canvasId);

  expect(bases.at(-1)).toEqual({ kind: 'import', model: original });
});

it('stops loading the merge bases once the signal aborts', async () => {
  const { saveModelVersion, database, canvasId } = await openVersions();
  await saveModelVersion(original, { kind: 'import' });

  await expect(loadMergeBases(database, canvasId, AbortSignal.abort())).rejects.toThrow('aborted');
});

it("loads an update's version in the canvas's format when it has none of its own", async () => {
  const { model } = importOrThrow(BAKERY_ZIP);
  const { saveModelVersion, load } = await openVersions(model);
  const canvas = { ...model.canvas, originalFormat: undefined };
  await saveModelVersion({ ...model, canvas }, { kind: 'merge' });

  expect((await load(1)).canvas.originalFormat).toBe('archi');
});

it('loads each version with its records in their own order', async () => {
  const model = buildModelOfSize(100);
  const reversed = { ...model, elements: new Map([...model.elements].reverse()) };
  const versions = await openVersions(model);
  await versions.saveModelVersion(model);
  await versions.saveModelVersion(reversed);

  const loaded = [await versions.load(1), await versions.load(2)];

  expect(loaded.map(({ elements }) => [...elements.keys()])).toEqual([
    [...model.elements.keys()],
    [...reversed.elements.keys()],
  ]);
});
