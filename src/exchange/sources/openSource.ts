import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import type { Image } from '../../model/records';
import { MODEL_ENTRY_PATH } from '../archi/vocabulary';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { RefusalError } from '../refusal';
import { readCsvTable, type CsvTable } from './csvTable';
import { isZip, listZipEntries, type ZipEntry } from './zipArchive';

/** What macOS, version control and editors add to an archive. */
const HIDDEN_PATH = /(^|\/)(__MACOSX|\.[^/]+)(\/|$)/;
const REPOSITORY_ROOT_PATH = /(^|\/)model\/folder\.xml$/;
const IMAGE_DIRECTORY = 'images/';

const MEDIA_TYPES = new Map([
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['gif', 'image/gif'],
  ['bmp', 'image/bmp'],
  ['tif', 'image/tiff'],
  ['tiff', 'image/tiff'],
  ['ico', 'image/x-icon'],
  ['svg', 'image/svg+xml'],
]);

/** The picked files, recognized and unpacked but not yet parsed. */
export type Source = { images: Image[] } & (
  | { kind: 'xml'; bytes: Uint8Array }
  | { kind: 'repository'; entries: ZipEntry[] }
  | { kind: 'csv'; tables: CsvTable[] }
);

/** The entries below `directory`, with paths relative to it. */
function listDirectory(entries: readonly ZipEntry[], directory: string): ZipEntry[] {
  return entries
    .filter(({ path }) => path.startsWith(directory))
    .map((entry) => ({ ...entry, path: entry.path.slice(directory.length) }));
}

function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

function* readImages(entries: readonly ZipEntry[], modelDirectory: string): PausableTask<Image[]> {
  const imageEntries = listDirectory(entries, modelDirectory + IMAGE_DIRECTORY);
  const images: Image[] = [];
  for (const [index, { path, createReadTask }] of imageEntries.entries()) {
    const [start, end] = [index / imageEntries.length, (index + 1) / imageEntries.length];
    images.push({
      id: IMAGE_DIRECTORY + path,
      mediaType:
        MEDIA_TYPES.get(path.replace(/.*\./, '').toLowerCase()) ?? 'application/octet-stream',
      bytes: yield* runSubtask(createReadTask(), start, end),
    });
  }
  return images;
}

/** Undefined when no entry matches. Lintel does not guess between several models. */
function findOnlyEntry(entries: readonly ZipEntry[], pattern: RegExp): ZipEntry | undefined {
  const matches = entries.filter(({ path }) => pattern.test(path));
  if (matches.length > 1) throw new RefusalError({ code: 'severalModels' });
  return matches[0];
}

function* openArchive(bytes: Uint8Array, isNested = false): PausableTask<Source> {
  const entries = listZipEntries(bytes).filter(({ path }) => !HIDDEN_PATH.test(path));
  const archiEntry = entries.find(({ path }) => path === MODEL_ENTRY_PATH);
  const repositoryEntry = !archiEntry && findOnlyEntry(entries, REPOSITORY_ROOT_PATH);
  if (repositoryEntry) {
    const modelDirectory = getDirectory(repositoryEntry.path);
    return {
      kind: 'repository',
      entries: listDirectory(entries, modelDirectory).filter(({ path }) => path.endsWith('.xml')),
      images: yield* readImages(entries, getDirectory(modelDirectory.slice(0, -1))),
    };
  }

  const modelEntry = archiEntry ?? findOnlyEntry(entries, /\.archimate$|\/model\.xml$/i);
  if (modelEntry) {
    const content = yield* runSubtask(modelEntry.createReadTask(), 0, 0.5);
    if (isZip(content) && !isNested) return yield* runSubtask(openArchive(content, true), 0.5, 1);
    const images = yield* runSubtask(readImages(entries, getDirectory(modelEntry.path)), 0.5, 1);
    return { kind: 'xml', bytes: content, images };
  }

  const tables = entries
    .filter(({ path }) => /\.csv$/i.test(path))
    .flatMap(({ readBytes }) => readCsvTable(readBytes()) ?? []);
  if (tables.length > 0) return { kind: 'csv', tables, images: [] };
  throw new RefusalError({ code: 'noModelInZip' });
}

/** Several files must be Archi's CSV files. Throws a RefusalError for what is no model. */
export function* openSource(files: readonly Uint8Array[]): PausableTask<Source> {
  const [first = new Uint8Array()] = files;
  if (files.reduce((sum, { length }) => sum + length, 0) > MAX_FILE_BYTE_COUNT)
    throw new RefusalError({ code: 'tooLarge' });
  if (files.length <= 1 && isZip(first)) return yield* openArchive(first);

  const tables = files.flatMap((bytes) => readCsvTable(bytes) ?? []);
  if (files.length <= 1) {
    if (tables[0]) throw new RefusalError({ code: 'partOfCsvSet', table: tables[0].kind });
    return { kind: 'xml', bytes: first, images: [] };
  }
  if (tables.length < files.length) throw new RefusalError({ code: 'severalFiles' });
  return { kind: 'csv', tables, images: [] };
}
