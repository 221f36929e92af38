import fc from 'fast-check';

import { createPortfolioModel } from '../../dev/portfolioModel';
import { createEditedModelArbitrary } from '../../test/support/exchangeArbitraries';
import { HARBOUR_XML, importOrThrow } from '../../test/support/exchangeFiles';
import { applyOrThrow, buildModel, buildModelOfSize } from '../../test/support/modelBuilder';
import { loadWithDamages, storeModel } from '../../test/support/storedCanvas';
import { createScene } from '../canvas/scene/scene';
import { exportModel } from '../exchange/exportModel';
import { findDanglingReferences } from '../model/queries/integrity';
import { getFirstView } from '../model/queries/queries';
import { TABLE_NAMES } from '../model/records';
import { loadCanvas, loadViewExcerpt } from './canvasLoading';

const MODEL = buildModel({
  name: 'Shop',
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess', Server: 'Node' },
  relationships: [['CRM', 'serving', 'Sales']],
});
const VIEW_ID = getFirstView(MODEL).id;

const setField = (table, id, field, json) =>
  `UPDATE ${table} SET data = json_set(data, '$.${field}', json('${json}')) WHERE id = '${id}';`;

async function loadAfter(sql) {
  const { database, connection } = await storeModel(MODEL);
  await connection.execute(sql);
  return loadWithDamages(database, MODEL.canvas.id);
}

it('loads saved tables and matrices as they were stored', async () => {
  const portfolio = createPortfolioModel();
  const [table] = portfolio.canvas.savedTables;
  const column = table.columns[1];
  const filters = [{ column, values: ['Sales'], min: '1', max: '2' }];
  const stored = applyOrThrow(portfolio, [
    { type: 'saveTable', table: { ...table, filters, sortOrder: { column, isDescending: true } } },
  ]);
  const { database } = await storeModel(stored);

  const { model } = await loadWithDamages(database, stored.canvas.id);

  expect(model.canvas.savedTables).toEqual(stored.canvas.savedTables);
});

it('opens a canvas whose saved tables are damaged, and reports them', async () => {
  const { damages } = await loadAfter(
    `UPDATE canvas_details SET data = json_set(data, '$.savedTables', json('[{"kind":"table"}]'));`,
  );

  expect(damages).toEqual([{ kind: 'fieldsDropped', table: 'canvas', name: 'Shop' }]);
});

it('loads only the shown elements for a thumbnail', async () => {
  const { database } = await storeModel(
    applyOrThrow(MODEL, [{ type: 'deleteRecords', ids: ['Server-node'] }]),
  );

  const excerpt = await loadViewExcerpt(database, MODEL.canvas.id, VIEW_ID);

  expect([...excerpt.elements.keys()]).toEqual(['CRM', 'Sales']);
});

it('loads the sound nodes for a thumbnail beside a truncated one', async () => {
  const { database, connection } = await storeModel(MODEL);
  await connection.execute(`UPDATE nodes SET data = '{"id": "CR' WHERE id = 'CRM-node'`);

  const excerpt = await loadViewExcerpt(database, MODEL.canvas.id, VIEW_ID);

  expect([...excerpt.nodes.keys()]).toEqual(['Sales-node', 'Server-node']);
});

it.each([
  ['is truncated', `UPDATE elements SET data = '{"id": "CR' WHERE id = 'CRM'`],
  ['is emptied', `UPDATE elements SET data = '{}' WHERE id = 'CRM'`],
  ['is null', `UPDATE elements SET data = 'null' WHERE id = 'CRM'`],
  ['is missing', `DELETE FROM elements WHERE id = 'CRM'`],
  ['has an unknown type', setField('elements', 'CRM', 'type', '"toString"')],
  ['has a number as its name', setField('elements', 'CRM', 'name', '7')],
  ['has another id', setField('elements', 'CRM', 'id', '"Sales"')],
])('loads everything that does not need an element whose row %s', async (_, sql) => {
  const { model } = await loadAfter(sql);

  expect(model).toEqual(applyOrThrow(MODEL, [{ type: 'deleteRecords', ids: ['CRM'] }]));
});

it('reports the damaged record and those that need it', async () => {
  const { damages } = await loadAfter(setField('elements', 'CRM', 'properties', '{}'));

  expect(damages).toEqual([
    { kind: 'unreadable', table: 'elements', name: 'CRM' },
    { kind: 'orphaned', table: 'relationships', endName: 'Sales' },
    { kind: 'orphaned', table: 'nodes' },
    { kind: 'orphaned', table: 'connections', endName: 'Sales' },
  ]);
});

it('keeps a node without its invalid style', async () => {
  expect(await loadAfter(setField('nodes', 'CRM-node', 'style', '{"fillColor": 7}'))).toEqual({
    model: MODEL,
    damages: [{ kind: 'fieldsDropped', table: 'nodes' }],
  });
});

it.each([
  ['itself', '"CRM-node"'],
  ['a missing node', '"missing"'],
  ['an element', '"Sales"'],
])('detaches a node whose parent is %s', async (_, parentJson) => {
  expect(await loadAfter(setField('nodes', 'CRM-node', 'parentId', parentJson))).toEqual({
    model: MODEL,
    damages: [{ kind: 'detached', table: 'nodes', name: 'CRM' }],
  });
});

it('breaks a cycle of parents at one node', async () => {
  const { model } = await loadAfter(
    setField('nodes', 'CRM-node', 'parentId', '"Sales-node"') +
      setField('nodes', 'Sales-node', 'parentId', '"CRM-node"'),
  );

  expect([...model.nodes.values()].map(({ parentId }) => parentId)).toEqual([
    'Sales-node',
    undefined,
    undefined,
  ]);
});

it('sets aside a relationship that ends on itself', async () => {
  const { model } = await loadAfter(
    setField('relationships', 'CRM-serving-Sales', 'targetId', '"CRM-serving-Sales"'),
  );

  expect(model.relationships.size).toBe(0);
});

it('keeps the content of a damaged view on a recovered one', async () => {
  const { model } = await loadAfter(`UPDATE views SET data = ''`);

  expect(model.views.get(VIEW_ID).name).toBe('Recovered view');
  expect(model.nodes).toEqual(MODEL.nodes);
  expect(model.connections).toEqual(MODEL.connections);
});

it.each([`UPDATE canvas_details SET data = '[]'`, 'DELETE FROM canvas_details'])(
  'keeps the name and records of the canvas after %s',
  async (sql) => {
    expect((await loadAfter(sql)).model).toEqual(MODEL);
  },
);

describe('generated input', () => {
  const HARBOUR = importOrThrow(HARBOUR_XML).model;

  it('has no damage when the app has saved it', async () => {
    await fc.assert(
      fc.asyncProperty(createEditedModelArbitrary('id'), async (model) => {
        const { database } = await storeModel(model);
        expect((await loadWithDamages(database, model.canvas.id)).damages).toEqual([]);
      }),
      { seed: 13, numRuns: 40 },
    );
  });

  it('can be drawn and exported whatever one field of one row holds', async () => {
    const { database, connection } = await storeModel(HARBOUR);
    const fields = TABLE_NAMES.flatMap((table) =>
      [...HARBOUR[table].values()].flatMap((record) =>
        [...Object.keys(record), 'parentId'].map((field) => ({ table, record, field })),
      ),
    );
    const values = fc.oneof(
      fc.constantFrom(null, -1, '', true, [], {}, [null], [{}], undefined),
      fc.constantFrom(...fields.map(({ record }) => record.id)),
    );
    const writeRow = (table, id, record) =>
      connection.run(`UPDATE ${table} SET data = ? WHERE id = ?`, [JSON.stringify(record), id]);

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fields),
        values,
        async ({ table, record, field }, value) => {
          await writeRow(table, record.id, { ...record, [field]: value });
          const { model } = await loadWithDamages(database, HARBOUR.canvas.id);
          await writeRow(table, record.id, record);

          for (const viewId of model.views.keys()) createScene(model, viewId);
          exportModel(model);
          expect(findDanglingReferences(model)).toEqual([]);
        },
      ),
      { seed: 13, numRuns: 400 },
    );
  });
});

it('loads a table of several batches in its order', async () => {
  const stored = buildModelOfSize(450);
  const { database } = await storeModel(stored);

  const model = await loadCanvas(database, stored.canvas.id);

  expect([...model.elements.keys()]).toEqual([...stored.elements.keys()]);
});

it('rejects once its signal aborts', async () => {
  const { database } = await storeModel(MODEL);

  const loading = loadCanvas(database, MODEL.canvas.id, undefined, { signal: AbortSignal.abort() });

  await expect(loading).rejects.toThrow('aborted');
});
