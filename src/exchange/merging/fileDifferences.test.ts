import fc from 'fast-check';

import { generateModel } from '../../../dev/benchmarks/generatedModel';
import { BAKERY_XML } from '../../../test/support/archiFiles';
import { createEditedModelArbitrary } from '../../../test/support/exchangeArbitraries';
import { HARBOUR_XML, importOrThrow } from '../../../test/support/exchangeFiles';
import { applyOrThrow } from '../../../test/support/modelBuilder';
import { findDifferences } from '../../model/comparison/differences';
import { findDanglingReferences } from '../../model/queries/integrity';
import { EXPORT_FORMATS, MODEL_FORMATS } from '../exportFormats';
import { createExcerpt, planExcerpts } from './excerpt';
import { prepareMerge } from './prepareMerge';
import { createSampler } from './sampling';

const largeModel = generateModel({ elementCount: 400, viewCount: 20 });

function passThroughFile(model, format) {
  return importOrThrow(EXPORT_FORMATS[format].exportModel(model));
}

function findOfferedDifferences(model, file) {
  const { plan } = prepareMerge(model, file, [{ model, origin: 'export' }]);
  return [...plan.changes, ...plan.conflicts].flatMap(({ differences }) => differences);
}

describe.each(MODEL_FORMATS)('a return in the %s format', (format) => {
  const file = passThroughFile(largeModel, format);
  const editFile = (commands) => ({ ...file, model: applyOrThrow(file.model, commands) });

  it.each([
    ['an exchange file', HARBOUR_XML],
    ['an Archi file', BAKERY_XML],
  ])('has no difference from %s after any edits', (_, xml) => {
    fc.assert(
      fc.property(createEditedModelArbitrary('new-', xml), (model) => {
        expect(findOfferedDifferences(model, passThroughFile(model, format))).toEqual([]);
      }),
      { seed: 20270110, numRuns: 30 },
    );
  });

  it('has only the edit of one element among many', () => {
    const edited = editFile([
      { type: 'updateElement', id: 'element-390', fields: { name: 'Renamed' } },
    ]);

    expect(findOfferedDifferences(largeModel, edited)).toMatchObject([
      { id: 'element-390', field: 'name' },
    ]);
  });

  it('has the same edit for each node that got it', () => {
    const nodes = new Map(file.model.nodes);
    for (const id of ['node-200', 'node-201', 'node-390']) {
      const node = nodes.get(id);
      nodes.set(id, { ...node, style: { ...node.style, lineWidth: 3 } });
    }

    expect(
      findOfferedDifferences(largeModel, { ...file, model: { ...file.model, nodes } }),
    ).toMatchObject([
      { id: 'node-200', field: 'style:lineWidth' },
      { id: 'node-201', field: 'style:lineWidth' },
      { id: 'node-390', field: 'style:lineWidth' },
    ]);
  });
});

it('samples one node per element type of the 400 whose style an Archi export rewrites', () => {
  const after = passThroughFile(largeModel, 'archi').model;
  const differences = findDifferences(largeModel, after).filter(({ table }) => table === 'nodes');

  const sampleIds = new Set(differences.map(createSampler({ before: largeModel, after })));

  expect(sampleIds.size).toBe(6);
});

describe('a model with attachment points, returned in the Archi format', () => {
  const attachments = { sourceAttachment: { x: 10, y: 20 }, targetAttachment: { x: 30.4, y: 40 } };
  const connections = new Map(
    [...largeModel.connections].map(([id, connection]) => [id, { ...connection, ...attachments }]),
  );
  const before = { ...largeModel, connections };
  const file = passThroughFile(before, 'archi');

  it('samples one of its 400 routes', () => {
    const after = file.model;
    const differences = findDifferences(before, after).filter(({ field }) => field === 'route');

    expect(new Set(differences.map(createSampler({ before, after }))).size).toBe(1);
  });

  it('has only the route that the file edited', () => {
    const edited = new Map(file.model.connections);
    const joints = [
      { x: 10, y: 20 },
      { x: 90, y: 40 },
    ];
    edited.set('connection-200', { ...edited.get('connection-200'), joints });

    expect(
      findOfferedDifferences(before, { ...file, model: { ...file.model, connections: edited } }),
    ).toMatchObject([{ id: 'connection-200', field: 'route' }]);
  });
});

it('splits many samples into sound excerpts', () => {
  const plans = planExcerpts(largeModel, new Set(largeModel.connections.keys()), {
    comparesViewOrder: false,
  });

  expect(plans.length).toBeGreaterThan(2);
  expect(
    plans.flatMap(({ ids }) => findDanglingReferences(createExcerpt(largeModel, ids))),
  ).toEqual([]);
});
