import { measureLabelQuality } from '../../../test/support/labelQuality';
import { applyLayout } from '../../../test/support/layoutDriver';
import { applyOrThrow, buildModel, buildModelOfSize } from '../../../test/support/modelBuilder';
import { applyCommands } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { getFirstView } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { createScene } from './scene';

const LONG_NAME = 'Customer relationship management and campaign planning platform';

function openScene(model: Model) {
  return createScene(model, getFirstView(model).id);
}

function renameElement(id: string, name: string): Command {
  return { type: 'updateElement', id, fields: { name } };
}

describe('six named flows between two elements', () => {
  const unconnected = buildModel({
    elements: { A: 'BusinessRole', B: 'ApplicationComponent' },
  });
  const model = applyOrThrow(unconnected, [
    ...[0, 1, 2, 3, 4, 5].map((index) => ({
      type: 'createRelationship',
      id: `flow-${index}`,
      relationshipType: 'flow',
      sourceId: index % 2 ? 'A' : 'B',
      targetId: index % 2 ? 'B' : 'A',
      fields: { name: `Stock levels of week ${index}` },
    })),
    { type: 'showRelationships', nodeIds: ['A-node'] },
  ]);

  it.each(['layered', 'grid'] as const)('have legible labels in the %s layout', (algorithm) => {
    expect(measureLabelQuality(applyLayout(model, { algorithm }), getFirstView(model).id)).toEqual({
      labelCount: 6,
      labelOverlapCount: 0,
      labelOnMarkerCount: 0,
      labelOnNodeCount: 0,
    });
  });
});

describe('the font size of a short name', () => {
  const model = buildModel({ elements: { A: 'Node', B: 'Node' } });

  it("follows a sibling's name that has to shrink", () => {
    const scene = openScene(applyOrThrow(model, [renameElement('B', LONG_NAME)]));

    expect(scene.shapes.get('A-node').sharedFontSize).toBeLessThan(13);
  });

  it('is restored when that name becomes short', () => {
    const scene = openScene(applyOrThrow(model, [renameElement('B', LONG_NAME)]));
    const edit = applyCommands(scene.model, [renameElement('B', 'CRM')], 'pro');

    scene.applyDiff(edit.model, edit.diff);

    expect(scene.shapes.get('A-node').sharedFontSize).toBeUndefined();
  });

  it('does not follow one long name among many', () => {
    const large = buildModelOfSize(30);
    const [elementId] = large.elements.keys();
    const scene = openScene(applyOrThrow(large, [renameElement(elementId, LONG_NAME)]));

    expect(scene.listShapes().filter((shape) => shape.sharedFontSize)).toEqual([]);
  });
});

it('draws no type name below an unnamed icon', () => {
  const model = applyOrThrow(buildModel({ elements: { A: 'BusinessInterface' } }), [
    {
      type: 'setGeometry',
      nodes: [{ id: 'A-node', x: 0, y: 0, width: 30, height: 30 }],
      connections: [],
    },
  ]);

  const elements = new Map([['A', { ...model.elements.get('A'), name: '' }]]);

  expect(openScene({ ...model, elements }).shapes.get('A-node').label).toBe('');
});

it('draws a negative influence with minus signs', () => {
  const model = applyOrThrow(
    buildModel({ elements: { A: 'Driver', B: 'Goal' }, relationships: [['A', 'influence', 'B']] }),
    [{ type: 'updateRelationship', id: 'A-influence-B', fields: { influenceModifier: '--' } }],
  );

  expect(openScene(model).shapes.get('A-influence-B-connection').label).toBe('−−');
});
