import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import { runTask, type PausableTask } from '../../tasks/pausableTask';
import { logError } from '../../logging/log';
import { MAX_EXPANDED_BYTE_COUNT, MAX_ZIP_ENTRY_COUNT } from '../limits';
import { RefusalError } from '../refusal';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const LOCAL_HEADER_LENGTH = 30;
const DIRECTORY_HEADER_LENGTH = 46;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTION_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032 times, so an entry with a false size is stopped within 5 MB. */
const CHUNK_LENGTH = 4 * 1024;
const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ZipEntry {
  /** With forward slashes. */
  path: string;
  /** The CRC-32 of the content, which reading verifies. */
  checksum: number;
  /** Throws a RefusalError when the entry is damaged. */
  readBytes(): Uint8Array;
  /** Like `readBytes`, for an entry that can be large. */
  createReadTask(): PausableTask<Uint8Array<ArrayBuffer>>;
}

interface EntryHeader {
  path: string;
  isEncrypted: boolean;
  method: number;
  checksum: number;
  compressedLength: number;
  length: number;
  localHeaderOffset: number;
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

function findEndRecord(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_LENGTH;
  for (let offset = lastOffset; offset >= Math.max(lastOffset - MAX_COMMENT_LENGTH, 0); offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) return offset;
  }
  throw new RangeError('the archive has no end of central directory record');
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** A ZIP64 archive has a second end record, and a locator for it just before the first. */
function locateDirectory(view: DataView): { entryCount: number; startOffset: number } {
  const endOffset = findEndRecord(view);
  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset < 0 || view.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return {
      entryCount: view.getUint16(endOffset + 10, true),
      startOffset: view.getUint32(endOffset + 16, true),
    };
  }
  const zip64Offset = readUint64(view, locatorOffset + 8);
  return {
    entryCount: readUint64(view, zip64Offset + 32),
    startOffset: readUint64(view, zip64Offset + 48),
  };
}

/** Replaces each ZIP64_PLACEHOLDER in `header` from the extra fields between `start` and `end`. */
function applyZip64Field(header: EntryHeader, view: DataView, start: number, end: number): void {
  let offset = start;
  while (offset + 4 <= end && view.getUint16(offset, true) !== ZIP64_FIELD_ID)
    offset += 4 + view.getUint16(offset + 2, true);
  if (offset + 4 > end) return;
  offset += 4;
  for (const key of ['length', 'compressedLength', 'localHeaderOffset'] as const) {
    if (header[key] !== ZIP64_PLACEHOLDER) continue;
    header[key] = readUint64(view, offset);
    offset += 8;
  }
}

function readDirectory(bytes: Uint8Array, view: DataView): EntryHeader[] {
  const { entryCount, startOffset } = locateDirectory(view);
  if (entryCount > MAX_ZIP_ENTRY_COUNT) throw new RefusalError({ code: 'tooManyEntries' });

  let offset = startOffset;
  return Array.from({ length: entryCount }, () => {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE)
      throw new RangeError(`no central directory header at offset ${offset}`);
    const pathOffset = offset + DIRECTORY_HEADER_LENGTH;
    const pathEnd = pathOffset + view.getUint16(offset + 28, true);
    const header = {
      path: strFromU8(bytes.subarray(pathOffset, pathEnd)).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTION_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      checksum: view.getInt32(offset + 16, true),
      compressedLength: view.getUint32(offset + 20, true),
      length: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    };
    const extraEnd = pathEnd + view.getUint16(offset + 30, true);
    applyZip64Field(header, view, pathEnd, extraEnd);
    offset = extraEnd + view.getUint16(offset + 32, true);
    return header;
  });
}

/** Throws a RangeError as soon as the output exceeds the length in `header`. */
function* unpackBytes(
  stored: Uint8Array,
  header: EntryHeader,
): PausableTask<Uint8Array<ArrayBuffer>> {
  const output = new Uint8Array(header.length);
  let outputLength = 0;
  let checksum = 0;
  function appendOutput(chunk: Uint8Array): void {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
    checksum = CRC32.buf(chunk, checksum);
  }

  const unpacker =
    header.method === STORED_METHOD ? { push: appendOutput } : new Inflate(appendOutput);
  for (let start = 0; start < stored.length; start += CHUNK_LENGTH) {
    const end = start + CHUNK_LENGTH;
    unpacker.push(stored.subarray(start, end), end >= stored.length);
    yield start / stored.length;
  }
  if (outputLength !== header.length || checksum !== header.checksum)
    throw new RangeError(`entry ${header.path} does not match its length or checksum`);
  return output;
}

function findStoredBytes(bytes: Uint8Array, view: DataView, header: EntryHeader): Uint8Array {
  const { path, method, localHeaderOffset: offset } = header;
  if (header.isEncrypted || (method !== STORED_METHOD && method !== DEFLATE_METHOD))
    throw new RefusalError({ code: 'unsupportedZip' });
  if (view.getUint32(offset, true) !== LOCAL_HEADER_SIGNATURE)
    throw new RangeError(`entry ${path} has no local header at offset ${offset}`);

  const extraLength = view.getUint16(offset + 26, true) + view.getUint16(offset + 28, true);
  const start = offset + LOCAL_HEADER_LENGTH + extraLength;
  return bytes.subarray(start, start + header.compressedLength);
}

function refuseAsDamaged(error: unknown): never {
  if (error instanceof RefusalError) throw error;
  logError('Reading a ZIP archive failed', error);
  throw new RefusalError({ code: 'damagedZip' });
}

function* readEntry(
  bytes: Uint8Array,
  view: DataView,
  header: EntryHeader,
): PausableTask<Uint8Array<ArrayBuffer>> {
  try {
    return yield* unpackBytes(findStoredBytes(bytes, view, header), header);
  } catch (error) {
    refuseAsDamaged(error);
  }
}

function readHeaders(bytes: Uint8Array, view: DataView): EntryHeader[] {
  try {
    return readDirectory(bytes, view);
  } catch (error) {
    refuseAsDamaged(error);
  }
}

/**
 * Lists the files of an archive, and throws a RefusalError for one past the limits. fflate's own
 * `unzipSync` verifies no checksum, and keeps inflating past the size that an entry declares.
 */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const headers = readHeaders(bytes, view);
  const escaping = headers.find(({ path }) => ESCAPING_PATH.test(path));
  if (escaping) throw new RefusalError({ code: 'escapingPath', path: escaping.path });
  if (headers.reduce((sum, { length }) => sum + length, 0) > MAX_EXPANDED_BYTE_COUNT)
    throw new RefusalError({ code: 'expandsTooFar' });
  // Entries that overlap would make the work grow with the square of the file's size.
  if (headers.reduce((sum, { compressedLength }) => sum + compressedLength, 0) > bytes.length)
    throw new RefusalError({ code: 'damagedZip' });

  return headers
    .filter(({ path }) => !path.endsWith('/'))
    .map((header) => ({
      path: header.path,
      checksum: header.checksum,
      readBytes: () => runTask(readEntry(bytes, view, header)),
      createReadTask: () => readEntry(bytes, view, header),
    }));
}
