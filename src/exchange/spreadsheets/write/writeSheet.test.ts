import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { buildColoredModel } from '../../../../test/support/heatMapModel';
import { applyOrThrow, buildModel } from '../../../../test/support/modelBuilder';
import { runTask } from '../../../tasks/pausableTask';
import { createEmptyModel } from '../../../model/defaults';
import { importModel } from '../../importModel';
import { planRows } from '../plan/planRows';
import { createRowOptions } from '../plan/rowOptions';
import { readSheets } from '../read/readSheets';
import { exportArchiCsv } from './exportArchiCsv';
import { listTableCells } from './tableCells';
import { writeCsv, writeWorkbook } from './writeSheet';

const PROPERTIES = [
  { name: 'Type', value: '=1+1' },
  { name: 'Cost', value: '1200.5' },
  { name: 'Code', value: '007' },
];
const MODEL = applyOrThrow(
  buildModel({
    elements: { CRM: 'ApplicationComponent', Order: 'DataObject', Either: 'OrJunction' },
    relationships: [['CRM', 'access', 'Order']],
  }),
  [
    {
      type: 'updateElement',
      id: 'CRM',
      fields: { description: '- a\n- b', properties: PROPERTIES },
    },
    { type: 'updateRelationship', id: 'CRM-access-Order', fields: { accessType: 'readWrite' } },
  ],
);
const TABLE = {
  kind: 'table',
  elementTypes: ['ApplicationComponent'],
  columns: [
    { kind: 'name' },
    { kind: 'description' },
    { kind: 'viewCount' },
    ...PROPERTIES.map(({ name }) => ({ kind: 'property', name })),
  ],
};
const WRITERS = [
  ['CSV', async (grid) => Buffer.from(writeCsv(grid))],
  ['a workbook', (grid) => writeWorkbook(grid, 'Q1/Q2: <costs>')],
];

it('lists a table with its type and id, and plain numbers as numbers', () => {
  expect(listTableCells(MODEL, TABLE)).toEqual([
    ['Name', 'Description', 'Views', 'Property: Type', 'Cost', 'Code', 'Type', 'ID'],
    ['CRM', '- a\n- b', 1, '=1+1', 1200.5, '007', 'Application component', 'CRM'],
  ]);
});

it('keeps an amount with a thousands point as text', () => {
  const model = buildColoredModel(['17.500', '1.234']);
  const columns = [{ kind: 'property', name: 'Status' }];

  expect(listTableCells(model, { ...TABLE, columns }).map(([cell]) => cell)).toContain('1.234');
});

it('reads a CSV cell that starts with a line break back without its escape', async () => {
  const { defaultSheet } = await readSheets(writeCsv([['Name'], ['\r\nHub']]));

  expect(defaultSheet.rows[1].cells).toEqual(['Hub']);
});

it('lists a matrix with its totals', () => {
  const query = { sourceType: 'ApplicationComponent', targetType: 'DataObject' };

  expect(listTableCells(MODEL, { kind: 'matrix', relationshipType: 'access', ...query })).toEqual([
    ['Application component accesses Data object', 'Order', 'Total'],
    ['CRM', 'Direct', 1],
    ['Total', 1, ''],
  ]);
});

it('escapes the CSV cells that start like a formula', () => {
  expect(writeCsv([['=A1', '+31', '-5', '@me', 'a=b', 5]])).toBe(
    `\uFEFF"'=A1","'+31","'-5","'@me","a=b",5\r\n`,
  );
});

it('writes no formula into a workbook', async () => {
  const parts = unzipSync(await writeWorkbook([['Name'], ['=1+1']], 'Table'));

  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toMatch(/<c r="A2"[^>]* t="s"><v>/);
});

describe.each(WRITERS)('%s', (_, write) => {
  async function planExport(model, exportedModel = MODEL) {
    const { defaultSheet } = await readSheets(await write(listTableCells(exportedModel, TABLE)));
    return runTask(planRows(model, createRowOptions(defaultSheet), 'pro'));
  }

  it('changes nothing in the canvas that it came from', async () => {
    expect((await planExport(MODEL)).outcomes).toMatchObject({ unchanged: [{ title: 'CRM' }] });
  });

  it('changes no text that has unreadable letters', async () => {
    const fields = { name: 'Caf\uFFFD', description: 'G\uFFFDn\uFFFDral' };
    const model = applyOrThrow(MODEL, [{ type: 'updateElement', id: 'CRM', fields }]);

    expect((await planExport(model, model)).commands).toEqual([]);
  });

  it('returns an amount with its currency and separators', async () => {
    const fields = { properties: [{ name: 'Cost', value: '€ 17.500' }] };
    const exported = applyOrThrow(MODEL, [{ type: 'updateElement', id: 'CRM', fields }]);
    const { model, commands } = await planExport(createEmptyModel(), exported);

    expect(applyOrThrow(model, commands).elements.get('CRM').properties).toEqual([
      { name: 'Cost', value: '€ 17.500' },
    ]);
  });

  it('recreates its elements in an empty canvas', async () => {
    const { model, commands } = await planExport(createEmptyModel());

    expect(applyOrThrow(model, commands).elements.get('CRM')).toEqual(MODEL.elements.get('CRM'));
  });

  it('returns any text unchanged', async () => {
    const unit = fc.constantFrom(...`=+-@'",;\t\n<&aé😀 `, '_x000A_');
    const text = fc.string({ unit }).map((value) => value.trim());

    await fc.assert(
      fc.asyncProperty(fc.array(text, { maxLength: 30 }), async (texts) => {
        const grid = [['Name', 'Note'], ...texts.map((value) => ['Hub', value])];
        const { defaultSheet } = await readSheets(await write(grid));
        expect(defaultSheet.rows.map(({ cells }) => cells)).toEqual(grid);
      }),
      { seed: 16, numRuns: 50 },
    );
  });
});

describe("Archi's CSV", () => {
  it('imports as the same elements and relationships', () => {
    const { model } = importModel(exportArchiCsv(MODEL));

    expect([...model.elements.values()]).toMatchObject([...MODEL.elements.values()]);
    expect([...model.relationships.values()]).toMatchObject([...MODEL.relationships.values()]);
  });

  it('puts a space before a formula, as Archi does', () => {
    const properties = strFromU8(unzipSync(exportArchiCsv(MODEL))['properties.csv']);

    expect(properties).toContain('"CRM","Type"," =1+1"');
  });
});
