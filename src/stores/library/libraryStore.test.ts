import { buildModel, buildModelOfSize } from '../../../test/support/modelBuilder';
import { openSqlJsConnection } from '../../../test/support/sqlJsConnection';
import { createTestStores } from '../../../test/support/testServices';
import { loadCanvas } from '../../storage/canvasLoading';
import { listCanvasHeaders } from '../../storage/canvasRepository';
import { loadViewports } from '../../storage/viewportRepository';
import { createLibraryStore } from './libraryStore';

async function openLibrary(options) {
  const context = await createTestStores(options);
  const getLibrary = context.stores.library.getState;
  const model = buildModel({ elements: { CRM: 'ApplicationComponent' } });
  const canvasId = model.canvas.id;
  getLibrary().addCanvas(model);
  await getLibrary().saveAllCanvases();
  const editor = await getLibrary().openCanvas(canvasId);
  return {
    ...context,
    getLibrary,
    canvasId,
    editor,
    renameElement: (name) =>
      editor.getState().execute([{ type: 'updateElement', id: 'CRM', fields: { name } }]),
    getSaveStatus: () => getLibrary().summaries.get(canvasId).saveStatus,
    readStoredName: async () =>
      (await loadCanvas(context.stores.database, canvasId)).elements.get('CRM').name,
  };
}

/** Lets a save that a tier change started reach the database queue. */
const waitForPendingTasks = () => new Promise((resolve) => setTimeout(resolve));

describe('on the free tier', () => {
  it('stores nothing', async () => {
    const { stores } = await openLibrary({ tier: 'free' });

    expect(await listCanvasHeaders(stores.database)).toEqual([]);
  });

  it('says by how many elements a model exceeds the limit', async () => {
    const { getLibrary } = await openLibrary({ tier: 'free' });

    expect(getLibrary().addCanvas(buildModelOfSize(31))).toEqual({
      code: 'elementLimitExceeded',
      excessElementCount: 6,
    });
  });

  it('saves the open canvases when the tier becomes Pro', async () => {
    const { renameElement, setDevSettings, readStoredName } = await openLibrary({ tier: 'free' });
    renameElement('ERP');

    await setDevSettings({ tier: 'pro' });
    await waitForPendingTasks();

    expect(await readStoredName()).toBe('ERP');
  });
});

describe('when Pro lapses', () => {
  it('saves the pending edit', async () => {
    const { renameElement, setDevSettings, readStoredName } = await openLibrary({ tier: 'pro' });
    renameElement('ERP');

    await setDevSettings({ expiresAt: Date.now() - 1 });
    await waitForPendingTasks();

    expect(await readStoredName()).toBe('ERP');
  });

  it('rejects further edits to a saved canvas', async () => {
    const { renameElement, setDevSettings } = await openLibrary({ tier: 'pro' });

    await setDevSettings({ tier: 'free' });

    expect(renameElement('ERP').rejections).toEqual([{ code: 'readOnly' }]);
  });

  it('allows two free canvases beside the saved ones', async () => {
    const { getLibrary, setDevSettings } = await openLibrary({ tier: 'pro' });
    await setDevSettings({ tier: 'free' });

    const codes = [1, 2, 3].map(() => getLibrary().addCanvas(buildModel()).code);

    expect(codes).toEqual(['added', 'added', 'canvasLimitReached']);
  });
});

describe('a failed save', () => {
  async function failSave() {
    const context = await openLibrary({ tier: 'pro' });
    await context.setDevSettings({ isSaveFailing: true });
    context.renameElement('ERP');
    await context.getLibrary().saveAllCanvases();
    return context;
  }

  it('is reported', async () => {
    expect((await failSave()).getSaveStatus()).toBe('failed');
  });

  it('is written by the next attempt', async () => {
    const { setDevSettings, getLibrary, readStoredName } = await failSave();

    await setDevSettings({ isSaveFailing: false });
    await getLibrary().saveAllCanvases();

    expect(await readStoredName()).toBe('ERP');
  });

  it('keeps its canvas loaded while many others are opened', async () => {
    const { setDevSettings, getLibrary, canvasId, editor } = await failSave();
    await setDevSettings({ isSaveFailing: false });

    for (let index = 0; index < 10; index += 1)
      await getLibrary().saveCanvas(getLibrary().addCanvas(buildModel()).canvasId);

    expect(await getLibrary().openCanvas(canvasId)).toBe(editor);
  });
});

it('does not store an edit that is made while a save waits, and then undone', async () => {
  const { renameElement, getLibrary, editor, stores, readStoredName } = await openLibrary({
    tier: 'pro',
  });
  editor.getState().execute([{ type: 'updateCanvas', fields: { name: 'Shop' } }]);
  void stores.database.runTransaction(async () => {
    await waitForPendingTasks();
    renameElement('ERP');
  });
  await getLibrary().saveAllCanvases();

  editor.getState().undo();
  await getLibrary().saveAllCanvases();

  expect(await readStoredName()).toBe('CRM');
});

it('does not bring back a canvas that is deleted with a save pending', async () => {
  const { renameElement, getLibrary, canvasId, stores } = await openLibrary({ tier: 'pro' });
  renameElement('ERP');

  await Promise.all([
    getLibrary().saveAllCanvases(),
    getLibrary().deleteCanvas(canvasId),
    getLibrary().saveAllCanvases(),
  ]);

  expect(await listCanvasHeaders(stores.database)).toEqual([]);
});

it('does not store a canvas that is deleted during its first save', async () => {
  const { stores } = await createTestStores({ tier: 'pro' });
  const { addCanvas, deleteCanvas } = stores.library.getState();
  const { canvasId } = addCanvas(buildModel());
  await Promise.resolve();

  await deleteCanvas(canvasId);

  expect(await listCanvasHeaders(stores.database)).toEqual([]);
});

it('does not open a canvas that is deleted while it loads', async () => {
  const { services, canvasId } = await openLibrary({ tier: 'pro' });
  const { library } = (await createTestStores({ tier: 'pro', services })).stores;
  const { openCanvas, deleteCanvas } = library.getState();

  const [opening] = await Promise.allSettled([openCanvas(canvasId), deleteCanvas(canvasId)]);

  expect(opening.status).toBe('rejected');
});

describe('a canvas with a damaged row', () => {
  const DAMAGED_DATA = '{"id": "CR';

  async function reopenDamaged() {
    const { connection, services, canvasId } = await openLibrary({ tier: 'pro' });
    await connection.run('UPDATE elements SET data = ?', [DAMAGED_DATA]);
    const { library } = (await createTestStores({ tier: 'pro', services })).stores;
    const editor = await library.getState().openCanvas(canvasId);
    return { connection, library, editor, canvasId };
  }

  it('opens and says what was set aside', async () => {
    const { library, canvasId } = await reopenDamaged();

    expect(library.getState().summaries.get(canvasId).damages).toEqual([
      { kind: 'unreadable', table: 'elements' },
      { kind: 'orphaned', table: 'nodes' },
    ]);
  });

  it('keeps the rows that were set aside when an edit is saved', async () => {
    const { connection, library, editor } = await reopenDamaged();
    editor.getState().execute([{ type: 'createElement', id: 'goal', elementType: 'Goal' }]);

    await library.getState().saveAllCanvases();

    expect(
      await connection.getRows(
        'SELECT id, data FROM elements UNION ALL SELECT id, null FROM nodes ORDER BY id',
        [],
      ),
    ).toMatchObject([{ id: 'CRM', data: DAMAGED_DATA }, { id: 'CRM-node' }, { id: 'goal' }]);
  });
});

it('does not count panning as an update', async () => {
  const { editor, getLibrary } = await openLibrary({ tier: 'pro' });
  const { summaries } = getLibrary();

  editor.getState().setViewport(editor.getState().activeViewId, { x: 10, y: 10, zoom: 2 });

  expect(getLibrary().summaries).toBe(summaries);
});

it('saves the viewport beside the model', async () => {
  const { editor, getLibrary, stores, canvasId } = await openLibrary({ tier: 'pro' });
  const { activeViewId, setViewport } = editor.getState();
  setViewport(activeViewId, { x: 10, y: 10, zoom: 2 });

  await getLibrary().saveAllCanvases();

  expect(await loadViewports(stores.database, canvasId)).toEqual(
    new Map([[activeViewId, { x: 10, y: 10, zoom: 2 }]]),
  );
});

describe.each([
  [
    'from a newer version',
    'newerVersion',
    async () => {
      const connection = await openSqlJsConnection();
      await connection.execute('CREATE TABLE future (id); PRAGMA user_version = 999');
      return connection.exportBytes();
    },
  ],
  ['that is not a database', 'unreadable', async () => new Uint8Array(4096).fill(7)],
])('a database file %s', (_, expectedStatus, createBytes) => {
  async function openFile() {
    const connection = await openSqlJsConnection(await createBytes());
    return openLibrary({ tier: 'pro', services: { openDatabase: async () => connection } });
  }

  it('is reported', async () => {
    expect((await openFile()).getLibrary().status).toBe(expectedStatus);
  });

  it('is not reset by an attempt to save', async () => {
    const { getLibrary } = await openFile();

    await getLibrary().loadSummaries();

    expect(getLibrary().status).toBe(expectedStatus);
  });

  it('does not prevent the deletion of a canvas that was never stored', async () => {
    const { getLibrary, canvasId } = await openFile();

    await getLibrary().deleteCanvas(canvasId);

    expect(getLibrary().summaries.size).toBe(0);
  });

  it('makes the save fail visibly', async () => {
    expect((await openFile()).getSaveStatus()).toBe('failed');
  });
});

it('opens a canvas with the views that were chosen to present', async () => {
  const { editor, getLibrary, canvasId, stores } = await openLibrary({ tier: 'pro' });
  editor.getState().setPresentedViewIds(['second', 'first']);
  await getLibrary().saveAllCanvases();

  const restartedLibrary = createLibraryStore(stores.database, stores.entitlement);
  await restartedLibrary.getState().loadSummaries();
  const reopened = await restartedLibrary.getState().openCanvas(canvasId);

  expect(reopened.getState().presentedViewIds).toEqual(['second', 'first']);
});
