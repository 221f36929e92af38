import { expect } from 'expect';
import { strFromU8, unzipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { isZip } from '../../src/exchange/sources/zipArchive';
import { exportArchiXml } from '../support/archiFiles';
import { importOrThrow } from '../support/exchangeFiles';

const ARCHI_DIRECTORY = path.join(process.env.REFERENCE_DIRECTORY, 'archi');

/** Each line's words. The order of attributes, of tags and of incoming connections has no meaning. */
function listSortedLines(xml: string): string[] {
  return xml
    .replace(/ [xy]="0"| xmlns:canvas="[^"]*"/g, '')
    .split(/\r?\n/)
    .map((line) =>
      line
        .trim()
        .split(/[\s"]+/)
        .sort()
        .join(' '),
    )
    .sort();
}

for (const fileName of readdirSync(ARCHI_DIRECTORY).filter((name) => name.endsWith('.archimate'))) {
  test(`${fileName} comes back unchanged from an Archi export`, () => {
    const bytes = readFileSync(path.join(ARCHI_DIRECTORY, fileName));
    const xml = strFromU8(isZip(bytes) ? unzipSync(bytes)['model.xml'] : bytes);

    expect(listSortedLines(exportArchiXml(importOrThrow(bytes).model))).toEqual(
      listSortedLines(xml),
    );
  });
}
