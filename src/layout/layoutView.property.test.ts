import fc from 'fast-check';

import { applyLayout } from '../../test/support/layoutDriver';
import { measureLayoutQuality } from '../../test/support/layoutQuality';
import { createViewArbitrary } from '../../test/support/viewArbitrary';
import { collectSubtreeIds, getFirstView } from '../model/queries/queries';
import type { Model } from '../model/records';
import type { LayoutOptions } from './layoutView';

const SHARED_SAMPLE = { seed: 7, numRuns: 40 };
const PARAMETERS = { seed: 7, numRuns: 12, endOnFailure: true };
const flatViews = createViewArbitrary({ isNested: false });
const anyViews = fc.oneof(flatViews, createViewArbitrary({ isNested: true }));

function measureFirstView(model: Model) {
  return measureLayoutQuality(model, getFirstView(model).id);
}

describe.each(['layered', 'nested', 'grid'] as const)('%s layout of any view', (algorithm) => {
  // The properties share one sample, because laying it out takes most of the time.
  const results = fc
    .sample(anyViews, SHARED_SAMPLE)
    .map((model) => applyLayout(model, { algorithm }));

  it.each([
    ['lets no nodes overlap', 'nodeOverlapCount'],
    ['keeps children inside their parents', 'outsideParentCount'],
    ['keeps the bands in order', 'bandViolationCount'],
    ['routes no connection through a node', 'throughNodeCount'],
    ['routes no connection on top of another', 'coincidentPairCount'],
    ['routes orthogonally', 'diagonalCount'],
  ] as const)('%s', (_title, figure) => {
    results.forEach((model) => expect(measureFirstView(model)[figure]).toBe(0));
  });

  it('puts nodes on the grid, or with snap off on integers', () => {
    results.forEach(({ canvas, nodes }) => {
      const step = canvas.snapToGrid ? canvas.gridSize : 1;
      expect([...nodes.values()].filter(({ x, y }) => x % step !== 0 || y % step !== 0)).toEqual(
        [],
      );
    });
  });

  it('gives routes integer coordinates', () => {
    results.forEach(({ connections }) => {
      const coordinates = [...connections.values()]
        .flatMap(({ joints, sourceAttachment = [], targetAttachment = [] }) =>
          joints.concat(sourceAttachment, targetAttachment),
        )
        .flatMap(({ x, y }) => [x, y]);
      expect(coordinates.filter((value) => !Number.isInteger(value))).toEqual([]);
    });
  });

  it('changes nothing when it runs again', () => {
    results.forEach((model) => expect(applyLayout(model, { algorithm })).toEqual(model));
  });

  it('does not depend on the order in which records are stored', () => {
    const property = fc.property(anyViews, (model) => {
      const reversed = {
        ...model,
        nodes: new Map([...model.nodes].reverse()),
        connections: new Map([...model.connections].reverse()),
      };
      expect(applyLayout(reversed, { algorithm })).toEqual(applyLayout(model, { algorithm }));
    });
    fc.assert(property, PARAMETERS);
  });
});

describe('layout of any selection', () => {
  function createSelectionArbitrary(views: fc.Arbitrary<Model>) {
    return views.chain((model) =>
      fc.subarray([...model.nodes.keys()], { minLength: 1 }).map((nodeIds) => {
        const before = applyLayout(model, { algorithm: 'grid' });
        const options: LayoutOptions = { algorithm: 'layered', nodeIds };
        return { before, after: applyLayout(before, options), nodeIds };
      }),
    );
  }

  it.each([
    ['lands on no other node', 'nodeOverlapCount'],
    ['stays inside its parents', 'outsideParentCount'],
    ['leaves no connection running through a node', 'throughNodeCount'],
  ] as const)('%s', (_title, figure) => {
    const property = fc.property(createSelectionArbitrary(anyViews), ({ after }) => {
      expect(measureFirstView(after)[figure]).toBe(0);
    });
    fc.assert(property, PARAMETERS);
  });

  it('moves no unselected node of a flat view', () => {
    const property = fc.property(
      createSelectionArbitrary(flatViews),
      ({ before, after, nodeIds }) => {
        const selectedIds = collectSubtreeIds(before, nodeIds);
        const listOthers = ({ nodes }: Model) =>
          [...nodes.values()].filter(({ id }) => !selectedIds.has(id));
        expect(listOthers(after)).toEqual(listOthers(before));
      },
    );
    fc.assert(property, PARAMETERS);
  });
});

describe('tidying the connectors of any view', () => {
  it('moves no node', () => {
    const property = fc.property(anyViews, (model) => {
      expect(applyLayout(model, { algorithm: 'connectors' }).nodes).toEqual(model.nodes);
    });
    fc.assert(property, PARAMETERS);
  });

  it('routes no connection through a node', () => {
    const property = fc.property(flatViews, (model) => {
      const tidied = applyLayout(model, { algorithm: 'connectors' });
      expect(measureFirstView(tidied).throughNodeCount).toBe(0);
    });
    fc.assert(property, PARAMETERS);
  });
});
