import { readFileSync } from 'node:fs';
import path from 'node:path';

import { importModel, type ImportOptions } from '../../src/exchange/importModel';
import { formatNotice } from '../../src/exchange/report';
import type { Model } from '../../src/model/records';
import type { IncomingFile } from '../../src/services/files';
import { buildModel } from './modelBuilder';

const HARBOUR_PATH = path.join(__dirname, '../../dev/fixtures/harbour.xml');
/** Two views, and one of everything that the exchange format can hold, as Lintel exports it. */
export const HARBOUR_XML = readFileSync(HARBOUR_PATH, 'utf8');
export const NATIVE_HARBOUR_XML = readFileSync(HARBOUR_PATH.replace(/xml$/, 'archimate'), 'utf8');

const XSI_DECLARATION = 'xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"';

/** The elements "a" and "b", and the serving relationship "r" from a to b. */
export const TWO_CONCEPTS = `
  <elements>
    <element identifier="a" xsi:type="ApplicationComponent"><name>A</name></element>
    <element identifier="b" xsi:type="ApplicationComponent"><name>B</name></element>
  </elements>
  <relationships><relationship identifier="r" source="a" target="b" xsi:type="Serving"/></relationships>`;

/** The nodes "na" and "nb" of TWO_CONCEPTS. */
export const TWO_NODES = `
  <node identifier="na" elementRef="a" xsi:type="Element" x="0" y="0" w="100" h="50"/>
  <node identifier="nb" elementRef="b" xsi:type="Element" x="200" y="0" w="100" h="50"/>`;

export function buildFile(
  content: string,
  namespace = 'http://www.opengroup.org/xsd/archimate/3.0/',
) {
  return `<model xmlns="${namespace}" ${XSI_DECLARATION} identifier="m"><name>M</name>${content}</model>`;
}

/** TWO_CONCEPTS, and the view "v", named "Overview", with the given content. */
export function buildViewFile(viewContent: string): string {
  const view = `<view identifier="v" xsi:type="Diagram"><name>Overview</name>${viewContent}</view>`;
  return buildFile(`${TWO_CONCEPTS}<views><diagrams>${view}</diagrams></views>`);
}

/** A file with the one element "a", which has the given content. */
export function buildElementFile(elementContent: string): string {
  return buildFile(
    `<elements><element identifier="a" xsi:type="Node">${elementContent}</element></elements>`,
  );
}

export function buildNativeFile(
  content: string,
  namespace = 'http://www.archimatetool.com/archimate',
) {
  return `<archimate:model ${XSI_DECLARATION} xmlns:archimate="${namespace}" name="M" id="1m">
    <folder name="All" id="f">${content}</folder></archimate:model>`;
}

export function importOrThrow(content: string | Uint8Array, options?: ImportOptions) {
  const result = importModel(Buffer.from(content), options);
  if (result.code === 'refused') throw new Error(`refused: ${JSON.stringify(result.refusal)}`);
  return { ...result, messages: result.report.notices.map(formatNotice) };
}

export function createIncomingFile(content: string, name = 'model.xml'): IncomingFile {
  return { name, readBytes: async () => Buffer.from(content) };
}

/** Five elements and four relationships. One position is negative, which the format cannot hold. */
export function buildChainModel(): Model {
  return buildModel({
    name: 'Orders',
    elements: {
      Clerk: { type: 'BusinessActor', x: -120, y: -40 },
      Ordering: { type: 'BusinessProcess', x: 140, y: -40 },
      Shop: { type: 'ApplicationComponent', x: 140, y: 120 },
      Order: { type: 'DataObject', x: 400, y: 120 },
      Server: { type: 'Node', x: 140, y: 280 },
    },
    relationships: [
      ['Clerk', 'assignment', 'Ordering'],
      ['Shop', 'serving', 'Ordering'],
      ['Shop', 'access', 'Order'],
      ['Server', 'serving', 'Shop'],
    ],
  });
}

export function getPositionsByName({ nodes, elements }: Model) {
  return Object.fromEntries(
    [...nodes.values()].map(({ elementId, x, y }) => [elements.get(elementId).name, [x, y]]),
  );
}
