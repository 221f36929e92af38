import { strToU8, Zip, ZipDeflate } from 'fflate';

import { runSubtask, runTask, type PausableTask } from '../../tasks/pausableTask';
import type { Image, Model } from '../../model/records';
import { findUsedImages } from './images';
import { MODEL_ENTRY_PATH } from './vocabulary';
import { printArchiXml } from './write/printArchiXml';
import { writeArchiModel } from './write/writeArchiModel';

/** A higher level takes several times as long on a phone, for a slightly smaller file. */
const COMPRESSION_LEVEL = 1;
const BYTES_PER_STEP = 65_536;

function joinBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function* createArchive(xml: string, images: readonly Image[]): PausableTask<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const entries = [
    { file: new ZipDeflate(MODEL_ENTRY_PATH, { level: COMPRESSION_LEVEL }), bytes: strToU8(xml) },
    // Images are compressed already. Java's ZipInputStream refuses a streamed entry that is only stored.
    ...images.map(({ id, bytes }) => ({ file: new ZipDeflate(id, { level: 0 }), bytes })),
  ];
  const totalCount = entries.reduce((sum, { bytes }) => sum + bytes.length, 0);
  let writtenCount = 0;
  for (const { file, bytes } of entries) {
    zip.add(file);
    for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
      yield (writtenCount + start) / totalCount;
      file.push(bytes.subarray(start, start + BYTES_PER_STEP));
    }
    file.push(new Uint8Array(), true);
    writtenCount += bytes.length;
  }
  zip.end();
  return joinBytes(chunks);
}

/** Writes `model` in Archi's own format: XML text, or the bytes of a ZIP when it has images. */
export function* createArchiExportTask(model: Model): PausableTask<string | Uint8Array> {
  const images = findUsedImages(model);
  const xmlShare = images.length > 0 ? 0.5 : 1;
  const root = yield* runSubtask(writeArchiModel(model), 0, 0.7 * xmlShare);
  const xml = yield* runSubtask(printArchiXml(root), 0.7 * xmlShare, xmlShare);
  return images.length > 0 ? yield* runSubtask(createArchive(xml, images), xmlShare, 1) : xml;
}

export function exportArchiModel(model: Model): string | Uint8Array {
  return runTask(createArchiExportTask(model));
}
