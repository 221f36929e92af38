import { createElement } from '../../../dev/fakeLlm/scriptedReply';
import { createChatHarness } from '../../../test/support/chatHarness';
import { createIncomingFile, HARBOUR_XML } from '../../../test/support/exchangeFiles';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { createTestStores } from '../../../test/support/testServices';
import { listVersions } from '../../storage/versions/versionList';
import { loadVersion } from '../../storage/versions/versionRepository';
import { restoreVersion } from './restoreVersion';

const MINUTE_MS = 60_000;
const original = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess' },
  relationships: [['CRM', 'serving', 'Sales']],
});
const canvasId = original.canvas.id;

beforeAll(() => {
  globalThis.requestAnimationFrame = setImmediate;
});

afterEach(() => jest.restoreAllMocks());

function shiftClock(minuteCount) {
  const time = Date.now() + minuteCount * MINUTE_MS;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

async function readVersions({ library, database }, id = canvasId) {
  await library.getState().saveAllCanvases();
  return listVersions(database, id);
}

async function openCanvas(options = {}) {
  const harness = await createChatHarness({ model: original, ...options });
  const { stores, editor } = harness;
  await stores.library.getState().saveAllCanvases();
  return {
    ...harness,
    library: stores.library,
    renameCrm: (name) =>
      editor.getState().execute([{ type: 'updateElement', id: 'CRM', fields: { name } }]),
    readKinds: async () => (await readVersions(stores)).map(({ kind }) => kind),
    async readVersion(sequence) {
      await stores.library.getState().saveAllCanvases();
      return loadVersion(stores.database, { canvasId, sequence });
    },
  };
}

describe('an edit', () => {
  it('saves no version within ten minutes', async () => {
    const { renameCrm, readKinds } = await openCanvas();
    shiftClock(9);

    renameCrm('ERP');

    expect(await readKinds()).toEqual([]);
  });

  it('saves the state before it after ten minutes', async () => {
    const { renameCrm, readVersion } = await openCanvas();
    shiftClock(10);

    renameCrm('ERP');

    expect(await readVersion(1)).toEqual(original);
  });

  it('saves no second version right after the first', async () => {
    const { renameCrm, readKinds } = await openCanvas();
    shiftClock(10);

    renameCrm('ERP');
    renameCrm('Shop');

    expect(await readKinds()).toEqual(['timed']);
  });

  it('counts from the latest version after a restart', async () => {
    const first = await openCanvas();
    shiftClock(60);
    await first.library.getState().saveVersion(canvasId, { kind: 'named', name: 'Draft' });
    const { renameCrm, readKinds } = await openCanvas(await first.getRestartOptions());

    renameCrm('ERP');

    expect(await readKinds()).toEqual(['named']);
  });

  it('saves a version after the clock was set back', async () => {
    const { renameCrm, readKinds } = await openCanvas();
    shiftClock(-600);

    renameCrm('ERP');

    expect(await readKinds()).toEqual(['timed']);
  });
});

describe('an agent', () => {
  const replies = [[createElement('Node', 'Server')], [createElement('Node', 'Backup')]];

  it('saves one version per run', async () => {
    const { sendMessage, readKinds } = await openCanvas({ replies });
    shiftClock(10);

    await sendMessage();

    expect(await readKinds()).toEqual(['beforeAgent']);
  });

  it('saves the state before its first change', async () => {
    const { sendMessage, readVersion } = await openCanvas({ replies });

    await sendMessage();

    expect(await readVersion(1)).toEqual(original);
  });

  it('saves no version when it only answers', async () => {
    const { sendMessage, readKinds } = await openCanvas({ replies: ['It has two elements.'] });

    await sendMessage();

    expect(await readKinds()).toEqual([]);
  });
});

describe('an import', () => {
  it.each(['pro', 'free'])('on the %s tier is a version once Pro saves it', async (tier) => {
    const { stores, setDevSettings } = await createTestStores({ tier });
    await stores.imports.getState().importFile(createIncomingFile(HARBOUR_XML, 'harbour.xml'));

    await setDevSettings({ tier: 'pro' });

    expect(await readVersions(stores, stores.imports.getState().job.status.canvasId)).toMatchObject(
      [{ kind: 'import', fileName: 'harbour.xml' }],
    );
  });
});

describe('a failed write', () => {
  it('of an automatic version is repeated by the next save', async () => {
    const { library, setDevSettings, readKinds } = await openCanvas();
    await setDevSettings({ isSaveFailing: true });
    library.getState().queueVersion(canvasId, { kind: 'export' });
    await library.getState().saveAllCanvases();

    await setDevSettings({ isSaveFailing: false });

    expect(await readKinds()).toEqual(['export']);
  });

  it('of a named version is reported', async () => {
    const { library, setDevSettings } = await openCanvas();
    await setDevSettings({ isSaveFailing: true });

    const isSaved = await library.getState().saveVersion(canvasId, { kind: 'named', name: 'A' });

    expect(isSaved).toBe(false);
  });

  it('of a named version is not repeated', async () => {
    const { library, setDevSettings, readKinds } = await openCanvas();
    await setDevSettings({ isSaveFailing: true });

    await library.getState().saveVersion(canvasId, { kind: 'named', name: 'A' });
    await setDevSettings({ isSaveFailing: false });

    expect(await readKinds()).toEqual([]);
  });

  it('of a version does not hold back the edit', async () => {
    const { library, connection, renameCrm } = await openCanvas();
    await connection.execute('DROP TABLE version_records');
    shiftClock(10);

    renameCrm('ERP');
    await library.getState().saveAllCanvases();

    expect(library.getState().summaries.get(canvasId).saveStatus).toBe('saved');
  });
});

describe('restoring', () => {
  async function openEditedCanvas() {
    const context = await openCanvas();
    context.renameCrm('ERP');
    context.editor.getState().execute([{ type: 'deleteRecords', ids: ['Sales'] }]);
    return {
      ...context,
      edited: context.getModel(),
      restore: () => restoreVersion(context.library, canvasId, original),
    };
  }

  it('makes the canvas equal to the version', async () => {
    const { restore, getModel } = await openEditedCanvas();

    await restore();

    expect(getModel()).toEqual(original);
  });

  it('is one undo step', async () => {
    const { restore, editor, getModel, edited } = await openEditedCanvas();
    await restore();

    editor.getState().undo();

    expect(getModel()).toEqual(edited);
  });

  it('keeps the replaced state as a version', async () => {
    const { restore, readVersion, edited } = await openEditedCanvas();

    await restore();

    expect(await readVersion(1)).toEqual(edited);
  });

  it('keeps an edit that arrives while that version is written', async () => {
    const { restore, readVersion, renameCrm, connection } = await openEditedCanvas();
    const { getRows } = connection;
    jest.spyOn(connection, 'run').mockImplementationOnce(async (sql, parameters) => {
      renameCrm('Late');
      await getRows(sql, parameters);
    });

    await restore();

    expect((await readVersion(2)).elements.get('CRM').name).toBe('Late');
  });

  it('changes nothing when the replaced state cannot be saved', async () => {
    const { restore, setDevSettings, getModel, edited } = await openEditedCanvas();
    await setDevSettings({ isSaveFailing: true });

    expect(await restore()).toEqual({ code: 'saveFailed' });
    expect(getModel()).toEqual(edited);
  });

  it('is rejected after Pro has lapsed', async () => {
    const { restore, setDevSettings } = await openEditedCanvas();
    await setDevSettings({ tier: 'free' });

    expect(await restore()).toEqual({ code: 'rejected', rejection: { code: 'readOnly' } });
  });

  it('brings back a saved table whose deletion is the only change', async () => {
    const { library, getModel } = await openCanvas();
    const table = { id: 'apps', name: 'Apps', kind: 'table', elementTypes: [], columns: [] };

    await restoreVersion(library, canvasId, applyOrThrow(original, [{ type: 'saveTable', table }]));

    expect(getModel().canvas.savedTables).toMatchObject([{ name: 'Apps' }]);
  });

  it('saves no version when the canvas is already the same', async () => {
    const { library, readKinds } = await openCanvas();

    const result = await restoreVersion(library, canvasId, original);

    expect(result).toEqual({ code: 'unchanged' });
    expect(await readKinds()).toEqual([]);
  });
});
