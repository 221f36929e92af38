import fc from 'fast-check';

import { commandFactoryArbitrary } from '../../../test/support/commandArbitrary';
import { importOrThrow } from '../../../test/support/exchangeFiles';
import { applyEdits } from '../../../test/support/mergeLaws';
import { addViewCopy, applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getDifferenceKey } from '../../model/comparison/differences';
import { describeConflict } from '../../model/wording/conflictWording';
import { EXPORT_FORMATS } from '../exportFormats';
import { prepareMerge } from './prepareMerge';

const FIRST = buildModel({
  elements: { A: 'Node', B: 'Node', C: 'Node', D: 'Node' },
  relationships: [['A', 'serving', 'B']],
});

const renameElement = (id, name) => ({ type: 'updateElement', id, fields: { name } });
const createElement = (id) => ({ type: 'createElement', id, elementType: 'Node' });
const deleteRecords = (...ids) => ({ type: 'deleteRecords', ids });
const passThroughFile = (model) => importOrThrow(EXPORT_FORMATS.exchange.exportModel(model));

/** `exports` are the newest first. */
function planUpdate(ours, file, exports) {
  const candidates = exports.map((model) => ({ model, origin: 'export' }));
  return prepareMerge(ours, file, candidates).plan;
}

/** Exports FIRST, applies `localEdits`, exports again, and gets that export back with `fileEdits`. */
function planSecondExport(localEdits, fileEdits) {
  const second = applyOrThrow(FIRST, localEdits);
  return planUpdate(second, passThroughFile(applyOrThrow(second, fileEdits)), [second, FIRST]);
}

describe('a file that can have started from either of two exports', () => {
  it('does not overwrite an edit between them when both sides also made one same edit', () => {
    const second = applyOrThrow(FIRST, [deleteRecords('D'), renameElement('A', 'Here')]);
    const edited = applyOrThrow(FIRST, [deleteRecords('D'), renameElement('A', 'There')]);

    const plan = planUpdate(second, passThroughFile(edited), [second, FIRST]);

    expect(plan.conflicts.map((conflict) => describeConflict(plan, conflict))).toEqual([
      { title: 'Here', detail: 'Name', ours: 'Here', theirs: 'There' },
    ]);
  });

  it("does not undo another colleague's edit because one tool moved the shapes in both files", () => {
    const first = addViewCopy(FIRST);
    const moveAll = { type: 'moveNodes', ids: [...first.nodes.keys()], offset: { x: 40, y: 40 } };
    const merged = applyOrThrow(first, [moveAll, renameElement('A', 'By the other')]);

    const plan = planUpdate(merged, passThroughFile(applyOrThrow(first, [moveAll])), [
      merged,
      first,
    ]);

    expect(plan).toMatchObject({ changes: [], conflicts: [{ subject: { id: 'A' } }] });
  });

  it('asks about a name that it may have changed back', () => {
    const plan = planSecondExport([renameElement('A', 'Here')], [renameElement('A', 'A')]);

    expect(plan.conflicts).toMatchObject([{ kind: 'changed', subject: { id: 'A' } }]);
  });

  it('asks about an element that it may have deleted', () => {
    const plan = planSecondExport([createElement('E')], [deleteRecords('E')]);

    expect(plan.conflicts).toMatchObject([{ kind: 'deleted', subject: { id: 'E' } }]);
  });

  it('asks nothing about an edit that does not depend on the export', () => {
    const plan = planSecondExport([renameElement('A', 'Here')], [renameElement('B', 'There')]);

    expect(plan).toMatchObject({ changes: [{ subject: { id: 'B' } }], conflicts: [] });
  });
});

describe('a file that shows which export it started from', () => {
  it('by one record of that export has no conflict, however many others it deleted', () => {
    const ids = ['E', 'F', 'G', 'H', 'I'];

    const plan = planSecondExport(ids.map(createElement), [deleteRecords(...ids.slice(1))]);

    expect([plan.changes.length, plan.conflicts.length]).toEqual([4, 0]);
  });

  it('by three edits of that export has no conflict', () => {
    const renames = ['A', 'B', 'C', 'D'].map((id) => renameElement(id, `${id} here`));

    const plan = planSecondExport(renames, [renameElement('A', 'There')]);

    expect([plan.changes.length, plan.conflicts.length]).toEqual([1, 0]);
  });
});

describe('after random edits between three exports', () => {
  const editsArbitrary = fc.array(commandFactoryArbitrary, { minLength: 1, maxLength: 4 });
  const historyArbitrary = fc.record({
    localEdits: fc.tuple(editsArbitrary, editsArbitrary, editsArbitrary),
    fileEdits: editsArbitrary,
    sentIndex: fc.nat(2),
  });
  const listKeys = (changes) =>
    changes.flatMap(({ differences }) => differences.map(getDifferenceKey));

  /** The plan among all exports, and the plan against the one that the file started from. */
  function planHistory({ localEdits, fileEdits, sentIndex }) {
    const second = applyEdits(FIRST, localEdits[0], 'second');
    const third = applyEdits(second, localEdits[1], 'third');
    const ours = applyEdits(third, localEdits[2], 'ours');
    const exports = [third, second, FIRST];
    const file = passThroughFile(applyEdits(exports[sentIndex], fileEdits, 'theirs'));
    return [exports, [exports[sentIndex]]].map((bases) => planUpdate(ours, file, bases));
  }

  function assertForHistories(checkHistory) {
    fc.assert(fc.property(historyArbitrary, checkHistory), {
      seed: 20270110,
      numRuns: 40,
      endOnFailure: true,
    });
  }

  it('overwrites nothing that the true base would keep, even when the file repeats an edit', () =>
    assertForHistories((history) => {
      const fileEdits = [history.localEdits[1][0], ...history.fileEdits];

      const [plan, truePlan] = planHistory({ ...history, fileEdits });

      expect(listKeys(truePlan.changes)).toEqual(expect.arrayContaining(listKeys(plan.changes)));
    }));

  it('lists every change that the true base would', () =>
    assertForHistories((history) => {
      const [plan, truePlan] = planHistory(history);

      expect(listKeys([...plan.changes, ...plan.conflicts])).toEqual(
        expect.arrayContaining(listKeys(truePlan.changes)),
      );
    }));
});
