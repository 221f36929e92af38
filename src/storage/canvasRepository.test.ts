import { applyOrThrow, buildModel, buildModelOfSize } from '../../test/support/modelBuilder';
import { openSqlJsConnection } from '../../test/support/sqlJsConnection';
import { createHeader, storeModel } from '../../test/support/storedCanvas';
import { compareModels } from '../model/history/diff';
import { loadCanvas } from './canvasLoading';
import { listCanvasHeaders, saveCanvas, saveCanvasChanges } from './canvasRepository';
import { createDatabase } from './database';

const original = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess', Server: 'Node' },
  relationships: [['CRM', 'serving', 'Sales']],
});
const edited = applyOrThrow(original, [
  { type: 'updateCanvas', fields: { name: 'Edited' } },
  { type: 'deleteRecords', ids: ['Sales'] },
  { type: 'updateElement', id: 'CRM', fields: { name: 'ERP' } },
  { type: 'moveNodes', ids: ['Server-node'], offset: { x: 100, y: 0 } },
]);
const canvasId = original.canvas.id;

const saveEdit = (database, model) =>
  saveCanvasChanges(database, createHeader(model), compareModels(original, model));

it('loads the model that was saved', async () => {
  const { database } = await storeModel(original);

  expect(await loadCanvas(database, canvasId)).toEqual(original);
});

it('loads the edited model after an incremental save', async () => {
  const { database } = await storeModel(original);

  await saveEdit(database, edited);

  expect(await loadCanvas(database, canvasId)).toEqual(edited);
});

it('loads a chosen category colour and the aggregation of a view', async () => {
  const { database } = await storeModel(original);
  const [viewId] = original.views.keys();
  const colored = applyOrThrow(original, [
    { type: 'updateView', id: viewId, fields: { colorAggregation: 'sum' } },
    { type: 'setCategoryColor', propertyName: 'Owner', value: 'Sales', hex: '#b694f5' },
  ]);

  await saveEdit(database, colored);

  expect(await loadCanvas(database, canvasId)).toEqual(colored);
});

it('writes only the header and the changed row for one edit', async () => {
  const { database, connection } = await storeModel(original);
  const readChangeCount = async () =>
    (await connection.getRows('SELECT total_changes() AS count', []))[0].count;
  const renamed = applyOrThrow(original, [
    { type: 'updateElement', id: 'CRM', fields: { name: 'ERP' } },
  ]);
  const initialCount = await readChangeCount();

  await saveEdit(database, renamed);

  expect((await readChangeCount()) - initialCount).toBe(2);
});

it('stores quotes, SQL and control characters as text', async () => {
  const name = `O'Neil"); DROP TABLE elements; -- \u0000\u001b 😀 \\u0041`;
  const { database } = await storeModel(
    applyOrThrow(original, [{ type: 'updateElement', id: 'CRM', fields: { name } }]),
  );

  expect((await loadCanvas(database, canvasId)).elements.get('CRM').name).toBe(name);
});

it('keeps two canvases with the same record ids apart', async () => {
  const { database } = await storeModel(original);
  const copy = { ...edited, canvas: { ...edited.canvas, id: 'copy' } };

  await saveCanvas(database, createHeader(copy), copy);

  expect(await loadCanvas(database, canvasId)).toEqual(original);
});

describe('faults', () => {
  /** Lets `statementCount` statements through. Every later one never returns, as when the process ends. */
  function terminateAfter(connection, statementCount, onTerminated) {
    let remainingCount = statementCount;
    const addFailure =
      (method) =>
      (...parameters) =>
        remainingCount-- > 0 ? connection[method](...parameters) : new Promise(onTerminated);
    return {
      execute: addFailure('execute'),
      run: addFailure('run'),
      getRows: addFailure('getRows'),
    };
  }

  async function loadAfterTermination(statementCount) {
    const { connection } = await storeModel(original);
    await new Promise((resolve) => {
      const database = createDatabase(async () =>
        terminateAfter(connection, statementCount, resolve),
      );
      saveEdit(database, edited).then(resolve);
    });
    // Reopening a file discards its open transaction, which is what SQLite's journal is for.
    await connection.execute('ROLLBACK').catch(() => undefined);
    const reopened = createDatabase(() => openSqlJsConnection(connection.exportBytes()));
    return [await listCanvasHeaders(reopened), await loadCanvas(reopened, canvasId)];
  }

  const getState = (model) => [[createHeader(model)], model];

  it.each(Array.from({ length: 12 }, (_, index) => index))(
    'holds the old state when the process ends after %i statements of a save',
    async (statementCount) => {
      expect(await loadAfterTermination(statementCount)).toEqual(getState(original));
    },
  );

  it('holds the new state when the process ends after the commit', async () => {
    expect(await loadAfterTermination(12)).toEqual(getState(edited));
  });

  it('saves again after a ROLLBACK has failed, without the abandoned writes', async () => {
    const { connection } = await storeModel(original);
    const execute = jest.fn(connection.execute);
    const database = createDatabase(async () => ({ ...connection, execute }));
    await expect(
      database.runTransaction(async () => {
        await connection.run('DELETE FROM nodes', []);
        execute.mockRejectedValueOnce(new Error('disk I/O error'));
        throw new Error('disk I/O error');
      }),
    ).rejects.toThrow('disk I/O error');

    await saveEdit(database, edited);

    expect(await loadCanvas(database, canvasId)).toEqual(edited);
  });

  it('keeps the stored canvas when the disk is full', async () => {
    const { database, connection } = await storeModel(original);
    await connection.execute('PRAGMA max_page_count = 1');
    const largeModel = { ...buildModelOfSize(300), canvas: original.canvas };

    await expect(saveEdit(database, largeModel)).rejects.toThrow('database or disk is full');

    expect(await loadCanvas(database, canvasId)).toEqual(original);
  });

  it('loads the other canvases beside a corrupt one', async () => {
    const { database, connection } = await storeModel(original);
    await connection.execute(`UPDATE nodes SET data = 'corrupt'`);
    const other = buildModelOfSize(2);
    await saveCanvas(database, createHeader(other), other);

    expect(await loadCanvas(database, other.canvas.id)).toEqual(other);
  });
});
