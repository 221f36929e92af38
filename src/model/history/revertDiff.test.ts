import fc from 'fast-check';

import { commandFactoryArbitrary } from '../../../test/support/commandArbitrary';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { applyCommands } from '../commands/applyCommands';
import type { Command } from '../commands/command';
import { isRelationshipAllowed } from '../commands/relationshipValidity';
import { applyDiff, compareModels } from './diff';
import { findDanglingReferences } from '../queries/integrity';
import { collectSubtreeIds, getFirstView } from '../queries/queries';
import type { Model } from '../records';
import { findRepairedIds, revertDiff } from './revertDiff';

const BASE_MODEL = buildModel({
  elements: { A: 'ApplicationComponent', B: 'ApplicationComponent', C: 'Node' },
  relationships: [
    ['A', 'flow', 'B'],
    ['C', 'serving', 'A'],
  ],
});

function revertAfter(batch: Command[], laterCommands: Command[]) {
  const changed = applyOrThrow(BASE_MODEL, batch);
  const current = applyOrThrow(changed, laterCommands);
  const reversal = revertDiff(current, { diff: compareModels(BASE_MODEL, changed) });
  return { ...reversal, model: applyDiff(current, reversal.diff) };
}

describe('revertDiff', () => {
  it.each<Command>([
    { type: 'deleteRecords', ids: ['A-node'] },
    {
      type: 'setGeometry',
      nodes: [],
      connections: [{ id: 'A-flow-B-connection', joints: [{ x: 5, y: 5 }] }],
    },
  ])('restores an imported connection with swapped ends after $type', (command) => {
    const id = 'A-flow-B-connection';
    const swapped = { ...BASE_MODEL.connections.get(id), sourceId: 'B-node', targetId: 'A-node' };
    const before = { ...BASE_MODEL, connections: new Map(BASE_MODEL.connections).set(id, swapped) };
    const after = applyOrThrow(before, [command]);
    const diff = compareModels(before, after);

    const reversal = revertDiff(after, { diff, repairedIds: findRepairedIds(after, diff) });

    expect(applyDiff(after, reversal.diff).connections.get(id)).toEqual(swapped);
  });

  it('keeps a later edit of another field', () => {
    const { model } = revertAfter(
      [{ type: 'updateElement', id: 'A', fields: { name: 'Renamed' } }],
      [{ type: 'updateElement', id: 'A', fields: { description: 'Mine' } }],
    );
    expect(model.elements.get('A')).toMatchObject({ name: 'A', description: 'Mine' });
  });

  it('reports an added record that was edited', () => {
    const { editedIds } = revertAfter(
      [{ type: 'createElement', id: 'D', elementType: 'Goal' }],
      [{ type: 'updateElement', id: 'D', fields: { name: 'Mine' } }],
    );
    expect(editedIds).toEqual(['D']);
  });

  it('does not restore a relationship whose other end is gone', () => {
    const { unrestorableIds } = revertAfter(
      [{ type: 'deleteRecords', ids: ['B'] }],
      [{ type: 'deleteRecords', ids: ['A'] }],
    );
    expect(unrestorableIds).toEqual(['A-flow-B', 'A-flow-B-connection']);
  });

  it('does not restore a connection against the direction of its relationship', () => {
    const { unrestorableIds } = revertAfter(
      [{ type: 'deleteRecords', ids: ['B-node'] }],
      [{ type: 'reverseRelationship', id: 'A-flow-B' }],
    );
    expect(unrestorableIds).toEqual(['A-flow-B-connection']);
  });

  it('converts a restored relationship whose end has changed type', () => {
    const { convertedIds } = revertAfter(
      [{ type: 'deleteRecords', ids: ['A-flow-B'] }],
      [{ type: 'changeElementType', id: 'B', elementType: 'DataObject' }],
    );
    expect(convertedIds).toEqual(['A-flow-B']);
  });

  it('reports a restored relationship that was drawn again', () => {
    const { duplicateIds } = revertAfter(
      [{ type: 'deleteRecords', ids: ['A-flow-B'] }],
      [
        {
          type: 'createRelationship',
          id: 'new',
          relationshipType: 'flow',
          sourceId: 'A',
          targetId: 'B',
        },
      ],
    );
    expect(duplicateIds).toEqual(['A-flow-B']);
  });

  it('detaches a later child from a parent that returns to its old size', () => {
    const { model } = revertAfter(
      [{ type: 'resizeNode', id: 'C-node', bounds: { x: 480, y: 40, width: 600, height: 400 } }],
      [
        {
          type: 'createNode',
          id: 'note',
          viewId: getFirstView(BASE_MODEL).id,
          content: { kind: 'note' },
          position: { x: 800, y: 300 },
          parentId: 'C-node',
        },
      ],
    );
    expect(model.nodes.get('note').parentId).toBeUndefined();
  });

  it('keeps an added view that has become the only one', () => {
    const { model } = revertAfter(
      [{ type: 'createView', id: 'view' }],
      [{ type: 'deleteRecords', ids: [getFirstView(BASE_MODEL).id] }],
    );
    expect([...model.views.keys()]).toEqual(['view']);
  });
});

describe('revertDiff on generated edits', () => {
  const OPTIONS = { seed: 4, numRuns: 400 };
  const factoriesArbitrary = fc.array(commandFactoryArbitrary, { maxLength: 12, size: 'max' });
  const applyFactories = (
    model: Model,
    factories: ((model: Model, id: string) => Command)[],
    idPrefix: string,
  ) =>
    factories.reduce(
      (current, createCommand, index) =>
        applyCommands(current, [createCommand(current, `${idPrefix}-${index}`)], 'pro').model,
      model,
    );
  const historyArbitrary = fc
    .tuple(factoriesArbitrary, factoriesArbitrary, factoriesArbitrary)
    .map(([earlier, batch, later]) => {
      const before = applyFactories(BASE_MODEL, earlier, 'earlier');
      const after = applyFactories(before, batch, 'batch');
      const diff = compareModels(before, after);
      const change = { diff, repairedIds: findRepairedIds(after, diff) };
      const revertOn = (model: Model) => applyDiff(model, revertDiff(model, change).diff);
      return {
        before,
        revertedAtOnce: revertOn(after),
        revertedLater: revertOn(applyFactories(after, later, 'later')),
      };
    });

  // The properties share one sample, because generating it takes most of the time.
  const histories = fc.sample(historyArbitrary, OPTIONS);

  it('restores the earlier model when nothing happened since', () => {
    for (const { before, revertedAtOnce } of histories) expect(revertedAtOnce).toEqual(before);
  });

  it('never leaves a dangling reference', () => {
    for (const { revertedLater } of histories)
      expect(findDanglingReferences(revertedLater)).toEqual([]);
  });

  it('never leaves a relationship that ArchiMate forbids', () => {
    for (const { revertedLater: model } of histories)
      expect(
        [...model.relationships.values()].filter((item) => !isRelationshipAllowed(model, item)),
      ).toEqual([]);
  });

  it('never nests a node inside itself', () => {
    for (const { revertedLater: model } of histories)
      expect(
        [...model.nodes.values()].filter(({ id, parentId = '' }) =>
          collectSubtreeIds(model, [id]).has(parentId),
        ),
      ).toEqual([]);
  });
});
