import fc from 'fast-check';

import { generateModel } from '../../../dev/benchmarks/generatedModel';
import { BAKERY_XML } from '../../../test/support/archiFiles';
import { createEditedModelArbitrary } from '../../../test/support/exchangeArbitraries';
import { HARBOUR_XML, importOrThrow } from '../../../test/support/exchangeFiles';
import { applyOrThrow } from '../../../test/support/modelBuilder';
import { runTask } from '../../layout/layoutTask';
import { findDifferences } from '../../model/comparison/differences';
import { findDanglingReferences } from '../../model/queries/integrity';
import { EXPORT_FORMATS, MODEL_FORMATS } from '../exportFormats';
import { createExcerpt, planExcerpts } from './excerpt';
import { matchIds } from './matchIds';
import { projectModel } from './projection';

const largeModel = generateModel({ elementCount: 400, viewCount: 20 });

function passThroughFile(model, format) {
  return matchIds(importOrThrow(EXPORT_FORMATS[format].exportModel(model)).model, [model]);
}

function findProjectedDifferences(model, theirs) {
  return findDifferences(runTask(projectModel(model, theirs, {})), theirs);
}

describe.each(MODEL_FORMATS)('the projection to the %s format', (format) => {
  it.each([
    ['an exchange file', HARBOUR_XML],
    ['an Archi file', BAKERY_XML],
  ])('equals the round trip of %s after any edits', (_, xml) => {
    fc.assert(
      fc.property(createEditedModelArbitrary('new-', xml), (model) => {
        expect(findProjectedDifferences(model, passThroughFile(model, format))).toEqual([]);
      }),
      { seed: 20270110, numRuns: 30 },
    );
  });

  it('leaves only the edit of a model that takes several excerpts', () => {
    const theirs = applyOrThrow(passThroughFile(largeModel, format), [
      { type: 'updateElement', id: 'element-390', fields: { name: 'Renamed' } },
    ]);

    expect(findProjectedDifferences(largeModel, theirs)).toMatchObject([
      { id: 'element-390', field: 'name' },
    ]);
  });
});

it('converts the nodes of the edited view only', () => {
  const theirs = applyOrThrow(largeModel, [{ type: 'deleteRecords', ids: ['node-390'] }]);

  const [ids] = planExcerpts(largeModel, theirs);

  expect(createExcerpt(largeModel, ids).nodes.size).toBe(20);
});

it('splits a model in which every record differs into sound excerpts', () => {
  const excerpts = planExcerpts(largeModel, passThroughFile(largeModel, 'archi'));

  expect(excerpts.length).toBeGreaterThan(2);
  expect(excerpts.flatMap((ids) => findDanglingReferences(createExcerpt(largeModel, ids)))).toEqual(
    [],
  );
});
