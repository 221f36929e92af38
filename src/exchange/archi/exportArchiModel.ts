import { strToU8, zipSync, type Zippable } from 'fflate';

import type { Model } from '../../model/records';
import { findUsedImages } from './images';
import { MODEL_ENTRY_PATH } from './vocabulary';
import { printArchiXml } from './write/printArchiXml';
import { writeArchiModel } from './write/writeArchiModel';

/** A higher level takes several times as long on a phone, for a slightly smaller file. */
const COMPRESSION_LEVEL = 1;

/** Writes `model` in Archi's own format: XML text, or the bytes of a ZIP when it has images. */
export function exportArchiModel(model: Model): string | Uint8Array {
  const xml = printArchiXml(writeArchiModel(model));
  const images = findUsedImages(model);
  if (images.length === 0) return xml;

  const entries: Zippable = { [MODEL_ENTRY_PATH]: [strToU8(xml), { level: COMPRESSION_LEVEL }] };
  // Archi reads the archive with Java's ZipFile, which accepts stored entries.
  for (const { id, bytes } of images) entries[id] = [bytes, { level: 0 }];
  return zipSync(entries);
}
