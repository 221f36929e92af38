import fc from 'fast-check';

import { buildModel } from '../../../test/support/modelBuilder';
import { commandFactoryArbitrary } from '../../../test/support/commandArbitrary';
import { applyCommands } from './applyCommands';
import { containsBelowHeader } from './containerBounds';
import { applyDiff, invertDiff, isDiffEmpty } from '../history/diff';
import { findDanglingReferences } from '../queries/integrity';
import { getConceptId } from '../queries/queries';

const PARAMETERS = { seed: 20270110, numRuns: 150 };

const initialModel = buildModel({
  elements: {
    A: 'ApplicationComponent',
    B: 'ApplicationComponent',
    C: 'Node',
    D: 'Grouping',
    J: 'AndJunction',
  },
  relationships: [
    ['A', 'serving', 'B'],
    ['C', 'serving', 'A'],
    ['A', 'flow', 'J'],
    ['J', 'flow', 'B'],
  ],
});

function assertForEverySequence(assertion) {
  const property = fc.property(
    fc.array(commandFactoryArbitrary, { maxLength: 40, size: 'max' }),
    (factories) => {
      let model = initialModel;
      const results = factories.map((createCommand, index) => {
        const result = applyCommands(model, [createCommand(model, `new-${index}`)], 'pro');
        model = result.model;
        return result;
      });
      assertion(results, model);
    },
  );
  fc.assert(property, PARAMETERS);
}

it('restores the model when every step is undone', () => {
  assertForEverySequence((results, finalModel) => {
    const restored = results.reduceRight(
      (model, { diff }) => applyDiff(model, invertDiff(diff)),
      finalModel,
    );

    expect(restored).toEqual(initialModel);
  });
});

it('leaves no dangling reference after any step', () => {
  assertForEverySequence((results) => {
    expect(results.flatMap(({ model }) => findDanglingReferences(model))).toEqual([]);
  });
});

it('changes nothing when a command is rejected', () => {
  assertForEverySequence((results) => {
    expect(results.filter(({ rejections, diff }) => rejections[0] && !isDiffEmpty(diff))).toEqual(
      [],
    );
  });
});

it('keeps the ends of every connection on the ends of its relationship', () => {
  assertForEverySequence((_, model) => {
    for (const connection of model.connections.values()) {
      if (!connection.relationshipId) continue;
      expect(model.relationships.get(connection.relationshipId)).toMatchObject({
        sourceId: getConceptId(model, connection.sourceId),
        targetId: getConceptId(model, connection.targetId),
      });
    }
  });
});

it('keeps every child inside its parent and below its name after any step', () => {
  assertForEverySequence((results) => {
    const uncontainedNodes = results.flatMap(({ model: { nodes } }) =>
      [...nodes.values()].filter(
        (node) => node.parentId && !containsBelowHeader(nodes.get(node.parentId), node),
      ),
    );

    expect(uncontainedNodes).toEqual([]);
  });
});
