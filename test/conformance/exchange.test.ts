import { expect } from 'expect';
import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { exportModel } from '../../src/exchange/exportModel';
import { importModel } from '../../src/exchange/importModel';
import { createEmptyModel } from '../../src/model/defaults';
import { exportArchiXml } from '../support/archiFiles';
import { findArchiViolations } from '../support/archiModelChecker';
import {
  createEditedModelArbitrary,
  createMutatedFileArbitrary,
} from '../support/exchangeArbitraries';
import { HARBOUR_XML, importOrThrow, NATIVE_HARBOUR_XML } from '../support/exchangeFiles';
import { applyOrThrow } from '../support/modelBuilder';

const SEED = 20270110;
const MODEL_DIRECTORY = path.join(process.env.REFERENCE_DIRECTORY, 'models');
const SCHEMA_DIRECTORY = path.join(process.env.REFERENCE_DIRECTORY, 'schema');
const REFUSAL_CODES = {
  'archimate-js-unofficial-4.xml': 'version4',
};
/** The manifest counts nothing in this file, which has Archi's tags under the exchange namespace. */
const CORRECTED_COUNTS = {
  'llm-mcp-native-syntax.xml': {
    elementCount: 19,
    relationshipCount: 15,
    viewCount: 1,
    invalidRelationshipCount: 4,
  },
};

function findSchemaErrors(xml: string): string[] {
  const { error, status, stderr } = spawnSync(
    'xmllint',
    ['--nonet', '--noout', '--schema', path.join(SCHEMA_DIRECTORY, 'exchange.xsd'), '-'],
    {
      input: xml,
      encoding: 'utf8',
      env: { ...process.env, XML_CATALOG_FILES: path.join(SCHEMA_DIRECTORY, 'catalog.xml') },
    },
  );
  if (error) throw error;
  return status === 0 ? [] : stderr.trim().split('\n');
}

for (const entry of JSON.parse(readFileSync(path.join(MODEL_DIRECTORY, 'manifest.json'), 'utf8'))) {
  const bytes = readFileSync(path.join(MODEL_DIRECTORY, entry.file));
  if (entry.file in REFUSAL_CODES) {
    test(`${entry.file} is refused`, () => {
      expect(importModel(bytes).refusal).toEqual({ code: REFUSAL_CODES[entry.file] });
    });
    continue;
  }

  test(`${entry.file} has the counts of the manifest`, () => {
    const { model, report } = importOrThrow(bytes);
    const { elementCount, relationshipCount, viewCount, invalidRelationshipCount } = report;
    const viewItemCounts = viewCount > 0 && {
      nodeCount: model.nodes.size,
      connectionCount: model.connections.size,
    };

    expect({ ...entry, ...CORRECTED_COUNTS[entry.file] }).toMatchObject({
      elementCount,
      relationshipCount,
      viewCount,
      invalidRelationshipCount,
      ...viewItemCounts,
    });
  });

  test(`${entry.file} is exported schema-valid`, () => {
    expect(findSchemaErrors(exportModel(importOrThrow(bytes).model))).toEqual([]);
  });

  test(`${entry.file} is exported to Archi within its model checker's rules`, () => {
    expect(findArchiViolations(exportArchiXml(importOrThrow(bytes).model))).toEqual([]);
  });

  test(`${entry.file} is unchanged by a second round trip`, () => {
    const xml = exportModel(importOrThrow(bytes).model);

    expect(exportModel(importOrThrow(xml).model)).toBe(xml);
  });
}

test('an empty canvas is exported schema-valid', () => {
  expect(findSchemaErrors(exportModel(createEmptyModel()))).toEqual([]);
});

test('any edited model is exported schema-valid', () => {
  fc.assert(
    fc.property(createEditedModelArbitrary('7e-'), (model) => {
      expect(findSchemaErrors(exportModel(model))).toEqual([]);
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test('any text is exported schema-valid', () => {
  const codeUnitArbitrary = fc
    .oneof(fc.nat({ max: 0x7f }), fc.nat({ max: 0xffff }))
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnitArbitrary, maxLength: 40, size: 'max' }), (text) => {
      const fields = {
        name: text,
        description: text,
        properties: [{ name: `Key ${text}`, value: text }],
      };
      const model = applyOrThrow(importOrThrow(HARBOUR_XML).model, [
        { type: 'createElement', id: `1${text}`, elementType: 'Node', fields },
        { type: 'updateRelationship', id: 'helps', fields: { influenceModifier: text } },
        { type: 'updateView', id: 'hosting', fields: { viewpoint: text } },
      ]);
      expect(findSchemaErrors(exportModel(model))).toEqual([]);
    }),
    { seed: SEED, numRuns: 50 },
  );
});

for (const [formatName, xml] of Object.entries({
  exchange: HARBOUR_XML,
  Archi: NATIVE_HARBOUR_XML,
})) {
  test(`any mutation of an ${formatName} file is refused or exported schema-valid`, () => {
    fc.assert(
      fc.property(createMutatedFileArbitrary(xml), (mutatedXml) => {
        const result = importModel(Buffer.from(mutatedXml));
        if (result.code === 'imported')
          expect(findSchemaErrors(exportModel(result.model))).toEqual([]);
      }),
      { seed: SEED, numRuns: 200 },
    );
  });
}
