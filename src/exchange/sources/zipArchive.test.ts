import { zipSync } from 'fflate';

import {
  BAKERY_XML,
  BAKERY_ZIP,
  buildZip,
  IMAGE_BYTES,
  readCase,
} from '../../../test/support/archiFiles';
import { importOrThrow } from '../../../test/support/exchangeFiles';
import { importModel } from '../importModel';
import { describeRefusal } from '../refusal';

const DIRECTORY_SIGNATURE = Buffer.from('PK\x01\x02');
const DAMAGED = 'The file is a ZIP archive that is damaged or incomplete.';

/** Overwrites a field of the first entry's central directory header. */
function patchHeader(zip: Uint8Array, fieldOffset: number, value: number): Buffer {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.indexOf(DIRECTORY_SIGNATURE) + fieldOffset);
  return bytes;
}

function changeStoredText(): Buffer {
  const bytes = Buffer.from(zipSync({ 'model.xml': Buffer.from(BAKERY_XML) }, { level: 0 }));
  bytes.write('Bakeri', bytes.indexOf('Bakery'));
  return bytes;
}

function declareEntryCount(count: number): Buffer {
  const bytes = Buffer.from(BAKERY_ZIP);
  bytes.writeUInt16LE(count, bytes.length - 12);
  return bytes;
}

it.each([
  ['is cut short', BAKERY_ZIP.subarray(0, 900), DAMAGED],
  ['has a changed letter', changeStoredText(), DAMAGED],
  ['expands past the size that it declares', patchHeader(BAKERY_ZIP, 24, 100), DAMAGED],
  ['has no model', buildZip({ 'notes.txt': 'Rye' }), 'The ZIP archive holds no model.'],
  ['is empty', buildZip({}), 'The ZIP archive holds no model.'],
  [
    'has two models',
    buildZip({ 'a.archimate': BAKERY_XML, 'b.archimate': BAKERY_XML }),
    'These files hold more than one model.',
  ],
  [
    'declares more than 128 MB',
    patchHeader(BAKERY_ZIP, 24, 128 * 1024 * 1024),
    'The ZIP archive unpacks to more than 128 MB, the most that Lintel imports.',
  ],
  [
    'declares 50,001 entries',
    declareEntryCount(50_001),
    'The ZIP archive holds more than 50,000 files, the most that Lintel imports.',
  ],
  [
    'is encrypted',
    patchHeader(BAKERY_ZIP, 8, 1),
    'The ZIP archive has a password, or uses a compression that Lintel does not read.',
  ],
])('refuses an archive that %s', (_, bytes, expectedCause) => {
  expect(describeRefusal(importModel(bytes).refusal).cause).toBe(expectedCause);
});

it.each(['images/../../a.png', '/etc/a.png', '..\\a.png', 'C:\\a.png'])(
  'refuses the entry path %s',
  (entryPath) => {
    const zip = buildZip({ 'model.xml': BAKERY_XML, [entryPath]: IMAGE_BYTES });

    expect(importModel(zip).refusal.code).toBe('escapingPath');
  },
);

it('reads a model and its images from a directory, beside what macOS adds', () => {
  const zip = buildZip({
    'bakery-main/model.archimate': BAKERY_XML,
    'bakery-main/images/loaf.png': IMAGE_BYTES,
    '__MACOSX/bakery-main/._model.archimate': 'resource fork',
  });

  expect(importOrThrow(zip).model.images.get('images/loaf.png').bytes).toEqual(IMAGE_BYTES);
});

it('reports an image that nothing shows', () => {
  const zip = buildZip({ 'model.xml': BAKERY_XML, 'images/loaf.png': '1', 'images/old.png': '2' });

  expect(importOrThrow(zip).messages).toEqual([
    'Images that nothing shows were left out (1): “images/old.png”.',
  ]);
});

it('reads an archive whose sizes and offsets are in ZIP64 fields', () => {
  expect(importOrThrow(readCase('zip64.archimate')).model.elements.get('a').name).toBe('Oven');
});
