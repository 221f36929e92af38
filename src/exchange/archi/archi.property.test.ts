import fc from 'fast-check';

import { BAKERY_XML, exportArchiXml } from '../../../test/support/archiFiles';
import { findArchiViolations } from '../../../test/support/archiModelChecker';
import {
  createEditedModelArbitrary,
  createMutatedFileArbitrary,
} from '../../../test/support/exchangeArbitraries';
import { HARBOUR_XML, importOrThrow } from '../../../test/support/exchangeFiles';
import { importModel } from '../importModel';

const SEED = 20270110;

describe.each([
  ['an exchange file', HARBOUR_XML],
  ['an Archi file', BAKERY_XML],
])('the Archi export of %s', (_, xml) => {
  it("meets the model checker's rules after any edits", () => {
    fc.assert(
      fc.property(createEditedModelArbitrary('new-', xml), (model) => {
        expect(findArchiViolations(exportArchiXml(model))).toEqual([]);
      }),
      { seed: SEED, numRuns: 100 },
    );
  });

  it('comes back the same from a second round trip after any edits', () => {
    fc.assert(
      fc.property(createEditedModelArbitrary('new-', xml), (model) => {
        const exported = exportArchiXml(model);
        expect(exportArchiXml(importOrThrow(exported).model)).toBe(exported);
      }),
      { seed: SEED, numRuns: 50 },
    );
  });

  it("meets the model checker's rules after any mutation of the file", () => {
    fc.assert(
      fc.property(createMutatedFileArbitrary(xml), (mutatedXml) => {
        const { model } = importModel(Buffer.from(mutatedXml));
        if (model) expect(findArchiViolations(exportArchiXml(model))).toEqual([]);
      }),
      { seed: SEED, numRuns: 150 },
    );
  });
});

it('finds a violation in a file that has one', () => {
  expect(findArchiViolations(BAKERY_XML.replace('type="motivation"', 'type="other"'))).toEqual([
    'element goal is in the wrong top-level folder',
  ]);
});
