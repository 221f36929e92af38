import fc from 'fast-check';

import {
  createEditedModelArbitrary,
  createMutatedFileArbitrary,
} from '../../test/support/exchangeArbitraries';
import { HARBOUR_XML, importOrThrow, NATIVE_HARBOUR_XML } from '../../test/support/exchangeFiles';
import { findDanglingReferences } from '../model/queries/integrity';
import { getSortedViews } from '../model/queries/queries';
import type { Model } from '../model/records';
import { exportModel } from './exportModel';
import { formatExchangeId } from './identifiers';
import { importModel } from './importModel';

const SEED = 20270110;
const ID_FIELDS = ['id', 'viewId', 'parentId', 'sourceId', 'targetId', 'folderId'];

/** The model as plain data, with ids in their exported form and ranks in place of sort keys. */
function normalizeModel(model: Model): unknown {
  const sortItems = (table) =>
    [...table.values()].sort(
      (first, second) =>
        first.viewId.localeCompare(second.viewId) ||
        formatExchangeId(first.parentId ?? 'none').localeCompare(
          formatExchangeId(second.parentId ?? 'none'),
        ) ||
        first.zIndex - second.zIndex,
    );
  const { name, description, properties, metadata, viewpointDefinitions } = model.canvas;
  const content = {
    canvas: { name, description, properties, metadata, viewpointDefinitions },
    elements: [...model.elements.values()],
    relationships: [...model.relationships.values()],
    views: getSortedViews(model),
    nodes: sortItems(model.nodes),
    connections: sortItems(model.connections),
  };
  const json = JSON.stringify(content, (field, value) => {
    if (['zIndex', 'sortIndex', 'definitionId'].includes(field)) return undefined;
    // The format holds only the name of a specialization.
    if (field === 'specializationId') return model.specializations.get(value)?.name;
    return ID_FIELDS.includes(field) && value ? formatExchangeId(value) : value;
  });
  return JSON.parse(json);
}

it('imports the export of any edited model as the same model', () => {
  fc.assert(
    fc.property(createEditedModelArbitrary('new-'), (model) => {
      expect(normalizeModel(importOrThrow(exportModel(model)).model)).toEqual(
        normalizeModel(model),
      );
    }),
    { seed: SEED, numRuns: 100 },
  );
});

describe.each([
  ['an exchange file', HARBOUR_XML],
  ['an Archi file', NATIVE_HARBOUR_XML],
])('any mutation of %s', (_, xml) => {
  function assertOnImports(assertion: (model: Model) => void): void {
    fc.assert(
      fc.property(createMutatedFileArbitrary(xml), (mutatedXml) => {
        const result = importModel(Buffer.from(mutatedXml));
        if (result.code === 'imported') assertion(result.model);
      }),
      { seed: SEED, numRuns: 200 },
    );
  }

  it('is refused, or imported without a dangling reference', () => {
    assertOnImports((model) => expect(findDanglingReferences(model)).toEqual([]));
  });

  it('is refused, or exported as a file that needs no repair', () => {
    assertOnImports((model) => {
      const { notices } = importOrThrow(exportModel(model)).report;
      expect(notices.filter(({ outcome }) => outcome !== 'flagged')).toEqual([]);
    });
  });
});
