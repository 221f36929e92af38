import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { exportArchiModel } from '../../src/exchange/archi/exportArchiModel';
import type { Model } from '../../src/model/records';

/** One of everything that Archi's format can hold, as Lintel exports it. It names one image. */
export const BAKERY_XML = readFileSync(
  path.join(__dirname, '../../dev/fixtures/bakery.archimate'),
  'utf8',
);

export const IMAGE_BYTES = Uint8Array.of(137, 80, 78, 71, 0, 255);

export function buildZip(entries: Record<string, string | Uint8Array>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([name, data]) => [name, Buffer.from(data)])),
  );
}

export const BAKERY_ZIP = buildZip({ 'model.xml': BAKERY_XML, 'images/loaf.png': IMAGE_BYTES });

export function readCase(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/cases', fileName));
}

/** The XML of the model's Archi export, whether or not that is a ZIP. */
export function exportArchiXml(model: Model): string {
  const content = exportArchiModel(model);
  return typeof content === 'string' ? content : strFromU8(unzipSync(content)['model.xml']);
}
