import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import { logError } from '../../logging/log';
import { MAX_EXPANDED_BYTE_COUNT, MAX_ZIP_ENTRY_COUNT } from '../limits';
import { RefusalError } from '../refusal';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const LOCAL_HEADER_LENGTH = 30;
const DIRECTORY_HEADER_LENGTH = 46;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTION_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032 times, so an entry with a false size is stopped within 17 MB. */
const INFLATE_CHUNK_LENGTH = 16 * 1024;
const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ZipEntry {
  /** With forward slashes. */
  path: string;
  /** Throws a RefusalError when the entry is damaged. */
  readBytes(): Uint8Array;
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

function readDirectory(bytes: Uint8Array, view: DataView): EntryHeader[] {
  const endOffset = findEndRecord(view);
  const entryCount = view.getUint16(endOffset + 10, true);
  if (entryCount > MAX_ZIP_ENTRY_COUNT) throw new RefusalError({ code: 'tooManyEntries' });

  let offset = view.getUint32(endOffset + 16, true);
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
    offset = pathEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
    return header;
  });
}

/** Throws a RangeError as soon as the output exceeds `length`. */
function inflateBytes(compressed: Uint8Array, length: number): Uint8Array {
  const output = new Uint8Array(length);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_LENGTH) {
    const end = start + INFLATE_CHUNK_LENGTH;
    inflate.push(compressed.subarray(start, end), end >= compressed.length);
  }
  return output;
}

function readEntry(bytes: Uint8Array, view: DataView, header: EntryHeader): Uint8Array {
  const { path, method, localHeaderOffset: offset } = header;
  if (header.isEncrypted || (method !== STORED_METHOD && method !== DEFLATE_METHOD))
    throw new RefusalError({ code: 'unsupportedZip' });
  if (view.getUint32(offset, true) !== LOCAL_HEADER_SIGNATURE)
    throw new RangeError(`entry ${path} has no local header at offset ${offset}`);

  const extraLength = view.getUint16(offset + 26, true) + view.getUint16(offset + 28, true);
  const start = offset + LOCAL_HEADER_LENGTH + extraLength;
  const stored = bytes.subarray(start, start + header.compressedLength);
  const content =
    method === STORED_METHOD ? new Uint8Array(stored) : inflateBytes(stored, header.length);
  if (content.length !== header.length || CRC32.buf(content) !== header.checksum)
    throw new RangeError(`entry ${path} does not match its length or checksum`);
  return content;
}

function refuseOnError<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    logError('Reading a ZIP archive failed', error);
    throw new RefusalError({ code: 'damagedZip' });
  }
}

/**
 * Lists the files of an archive, and throws a RefusalError for one past the limits. fflate's own
 * `unzipSync` verifies no checksum, and keeps inflating past the size that an entry declares.
 */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const headers = refuseOnError(() => readDirectory(bytes, view));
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
      readBytes: () => refuseOnError(() => readEntry(bytes, view, header)),
    }));
}
