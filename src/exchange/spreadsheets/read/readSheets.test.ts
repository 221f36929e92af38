import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { MAX_FILE_BYTE_COUNT } from '../../limits';
import { createRowOptions, listDataRows } from '../plan/rowOptions';
import { writeWorkbook } from '../write/writeSheet';
import { readSheets } from './readSheets';

const CSV = 'Name,Type,Owner\nCafé,Node,"IT, north"\nDepot,Node,Sales\n';

async function readContent(content) {
  const options = createRowOptions((await readSheets(content)).defaultSheet);
  return [
    options.columns.map(({ role }) => role),
    ...listDataRows(options).map((row) => row.cells),
  ];
}

function getFault(content) {
  return readSheets(content).catch(({ refusal }) => refusal.fault);
}

async function createWorkbook(sheets) {
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}

async function editFirstSheet(editXml) {
  const parts = unzipSync(await writeWorkbook([['Name'], ['Hub']], 'Nodes'));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(editXml(strFromU8(parts[path]))) });
}

it.each([
  ['a clean file', Buffer.from(CSV)],
  ['semicolons', Buffer.from('Name;Type;Owner\nCafé;Node;IT, north\nDepot;Node;Sales')],
  ['pasted cells', 'Name\tType\tOwner\r\nCafé\tNode\tIT, north\r\nDepot\tNode\tSales\r\n'],
  ['a byte order mark', Buffer.from(`\uFEFF${CSV}`)],
  ['UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ['mixed line endings', Buffer.from(CSV.replace('\n', '\r\n'))],
  ['case and spaces', Buffer.from(CSV.replace('Name,Type', ' NAME , type').replace('é', 'é '))],
  ['a stray NUL', Buffer.from(CSV.replace('Sales', 'Sales\0'))],
  ['empty rows', Buffer.from(CSV.replaceAll('\n', '\n\n,,\n'))],
  ['a title', Buffer.from(`Servers; all; sites; 2027\nSource,CMDB\n\n${CSV}`)],
])('reads the same rows from %s', async (_, content) => {
  expect(await readContent(content)).toEqual([
    ['name', 'type', 'property'],
    ['Café', 'Node', 'IT, north'],
    ['Depot', 'Node', 'Sales'],
  ]);
});

it('numbers the rows of a workbook as Excel does', async () => {
  const { defaultSheet } = await readSheets(await writeWorkbook([[''], ['Name'], [''], ['A']], ''));

  expect(defaultSheet.rows.map(({ number }) => number)).toEqual([2, 4]);
});

it('reads numbers, dates and booleans as text', async () => {
  const date = { value: new Date('2027-03-31'), format: 'dd/mm/yyyy' };
  const workbook = await createWorkbook([{ data: [[0.1 + 0.2, date, true]] }]);

  expect((await readSheets(workbook)).defaultSheet.rows[0].cells).toEqual([
    '0.3',
    '2027-03-31',
    'TRUE',
  ]);
});

it('starts with the first sheet that has a known header', async () => {
  const workbook = await createWorkbook([
    { sheet: 'Cover', data: [['Portfolio']] },
    { sheet: 'Data', data: [['Name'], ['Hub']] },
  ]);

  expect((await readSheets(workbook)).defaultSheet.name).toBe('Data');
});

it('counts no cell of a linked workbook towards the limits', async () => {
  const parts = unzipSync(await writeWorkbook([['Name'], ['Hub']], 'Nodes'));
  const link = strToU8('<externalLink><row r="9999999"/></externalLink>');
  const workbook = zipSync({ ...parts, 'xl/externalLinks/externalLink1.xml': link });

  expect(await readContent(workbook)).toEqual([['name'], ['Hub']]);
});

it('reads 50,000 rows below a header', async () => {
  expect((await readSheets(`Name${'\nx'.repeat(50_000)}`)).defaultSheet.rows).toHaveLength(50_001);
});

it.each([
  ['a legacy encoding', Buffer.from(CSV, 'latin1'), { code: 'legacyEncoding', rowNumber: 2 }],
  [
    'a legacy encoding after a byte order mark',
    Buffer.concat([Buffer.from('\uFEFF'), Buffer.from(CSV, 'latin1')]),
    { code: 'legacyEncoding', rowNumber: 2 },
  ],
  ['an open quote', 'Name,Type\nA,Node\n"B,Node\nC,Node', { code: 'strayQuote', rowNumber: 3 }],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), { code: 'legacyWorkbook' }],
  ['another ZIP', zipSync({ 'a.txt': strToU8('a') }), { code: 'damagedWorkbook' }],
  ['XML', Buffer.from('<?xml version="1.0"?><model/>'), { code: 'notText' }],
  ['UTF-16 without a byte order mark', Buffer.from(CSV, 'utf16le'), { code: 'notText' }],
  ['an empty file', Buffer.from(',,\n'), { code: 'noRows' }],
  ['an empty clipboard', '', { code: 'emptyClipboard' }],
  ['50,001 rows', `Name${'\nx'.repeat(50_001)}`, { code: 'tooManyRows' }],
  ['1,001 columns', 'x,'.repeat(1000) + 'Name', { code: 'tooManyColumns' }],
  ['more than 32 MB', new Uint8Array(MAX_FILE_BYTE_COUNT + 1), { code: 'tooLarge' }],
])('refuses %s', async (_, content, expected) => {
  expect(await getFault(content)).toEqual(expected);
});

it.each([
  ['ALL1048576', 'tooManyCells'],
  ['XFD2', 'tooManyColumns'],
  ['A999999999', 'tooManyRows'],
])('refuses a small workbook with a value at %s', async (address, code) => {
  const workbook = await editFirstSheet((xml) => xml.replace('r="A2"', `r="${address}"`));

  expect(await getFault(workbook)).toEqual({ code });
});

describe('a CSV text of several thousand rows', () => {
  const names = Array.from({ length: 5000 }, (_, index) => `Hub, "${index}"\nnorth`);
  const lines = names.map((name) => `"${name.replaceAll('"', '""')}",Node`);
  const text = ['Name,Type', ...lines].join('\n');

  it.each([
    ['no line break at its end', text],
    ['a line break at its end', `${text}\n`],
    ['a byte order mark on every row', ['Name,Type', ...lines].join('\n\uFEFF')],
  ])('with %s gives every row once', async (_, content) => {
    const { rows } = (await readSheets(content)).defaultSheet;

    expect(rows.slice(1)).toEqual(
      names.map((name, index) => ({ number: index + 2, cells: [name, 'Node'] })),
    );
  });

  it('is not read after an abort', async () => {
    await expect(readSheets(text, AbortSignal.abort())).rejects.toThrow('aborted');
  });
});
