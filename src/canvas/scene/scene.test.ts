import fc from 'fast-check';

import { generateModel, nameRelationships } from '../../../dev/benchmarks/generatedModel';
import { buildCanvasModel, CONNECTION_ID } from '../../../test/support/canvasHarness';
import { commandFactoryArbitrary } from '../../../test/support/commandArbitrary';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getUnionBounds } from '../../geometry/bounds';
import { areBoxesTouching, toIndexBox } from '../../geometry/indexBox';
import { DEFAULT_LEGEND } from '../../model/appearance/styleDefaults';
import { applyCommands } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { getFirstView } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { createScene } from './scene';
import { compareStacking, getExtent } from './shapes';

const WHOLE_CANVAS = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };
const NEST_B_IN_A: Command[] = [
  { type: 'resizeNode', id: 'A-node', bounds: { x: 100, y: 40, width: 600, height: 200 } },
  { type: 'setParent', ids: ['B-node'], parentId: 'A-node' },
];

function openScene(model: Model, commands: Command[] = []) {
  return createScene(applyOrThrow(model, commands), getFirstView(model).id);
}

function findLabeledShapes(scene, area = WHOLE_CANVAS) {
  scene.findShapes(area);
  scene.placeLabels();
  return scene.findShapes(area);
}

function getDrawnIds(model: Model, commands: Command[]): string[] {
  return openScene(model, commands)
    .findShapes(WHOLE_CANVAS)
    .map(({ id }) => id);
}

/** Calls `verify` after each edit of random sequences. */
function assertAfterEdits(verify: (scene, editIndex: number) => void): void {
  const initialModel = nameRelationships(
    buildModel({
      elements: { A: 'ApplicationComponent', B: 'ApplicationComponent', C: 'Node', D: 'Grouping' },
      relationships: [
        ['A', 'serving', 'B'],
        ['B', 'flow', 'A'],
        ['A', 'flow', 'A'],
        ['C', 'serving', 'A'],
      ],
    }),
  );
  const factoriesArbitrary = fc.array(commandFactoryArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.property(factoriesArbitrary, (factories) => {
    const scene = openScene(initialModel);
    factories.forEach((createCommand, index) => {
      const command = createCommand(scene.model, `new-${index}`);
      const { model, diff } = applyCommands(scene.model, [command], 'pro');
      scene.applyDiff(model, diff, index % 3);
      verify(scene, index);
    });
  });
  fc.assert(property, { seed: 20270110, numRuns: 100 });
}

describe('after any sequence of commands, a scene', () => {
  it('equals one built anew', () => {
    assertAfterEdits((scene, editIndex) => {
      // The edits in between find shapes unbuilt and labels pending.
      if (editIndex % 4 !== 3) return;
      const expectedShapes = findLabeledShapes(createScene(scene.model, scene.viewId));
      expect(findLabeledShapes(scene)).toEqual(expectedShapes);
    });
  });

  it('has content bounds around all its shapes', () => {
    assertAfterEdits((scene) => {
      const shapes = createScene(scene.model, scene.viewId).listShapes(0);
      expect(scene.getContentBounds()).toEqual(getUnionBounds(shapes.map(({ bounds }) => bounds)));
    });
  });
});

describe('a large view', () => {
  const model = nameRelationships(generateModel({ elementCount: 400, relationshipCount: 600 }));
  const area = { x: 2000, y: 1200, width: 600, height: 400 };

  it('builds no shape far from the searched area', () => {
    const scene = openScene(model);

    scene.findShapes(area);

    expect(scene.shapes.getBuiltShape('connection-0')).toBeUndefined();
  });

  it('shows the same in an area as when it is built whole', () => {
    const expectedShapes = openScene(model)
      .listShapes()
      .filter((shape) => areBoxesTouching(toIndexBox(getExtent(shape)), toIndexBox(area)))
      .sort(compareStacking);

    expect(findLabeledShapes(openScene(model), area)).toEqual(expectedShapes);
  });
});

it('reports only the shapes that an edit changes', () => {
  const scene = openScene(buildCanvasModel());
  const command: Command = { type: 'moveNodes', ids: ['A-node'], offset: { x: 0, y: 20 } };
  const { model, diff } = applyCommands(scene.model, [command], 'pro');
  expect(scene.applyDiff(model, diff).map(({ id }) => id)).toEqual(['A-node', CONNECTION_ID]);
});

it.each([
  [
    '${name}: ${property:Owner}',
    { type: 'updateElement', id: 'A', fields: { properties: [{ name: 'Owner', value: 'Sales' }] } },
    'A: Sales',
  ],
  ['$flow:target{name}', { type: 'updateElement', id: 'B', fields: { name: 'Ledger' } }, 'Ledger'],
  ['$model{name}', { type: 'updateCanvas', fields: { name: 'Harbour' } }, 'Harbour'],
])(
  'updates the label %s after an edit of what it shows',
  (labelExpression, command, expectedLabel) => {
    const scene = openScene(buildCanvasModel(), [
      { type: 'updateViewItem', id: 'A-node', fields: { style: { labelExpression } } },
    ]);
    const { model, diff } = applyCommands(scene.model, [command], 'pro');
    scene.applyDiff(model, diff);
    expect(scene.shapes.get('A-node').label).toBe(expectedLabel);
  },
);

it("moves a connection's end onto a group's tab when its label expression widens the tab", () => {
  const initialModel = buildModel({ name: 'M', elements: { A: { type: 'Node', x: 140, y: 0 } } });
  const viewId = getFirstView(initialModel).id;
  const scene = openScene(initialModel, [
    {
      type: 'createNode',
      id: 'group',
      viewId,
      content: { kind: 'group' },
      position: { x: 0, y: 200 },
      size: { width: 420, height: 200 },
      fields: { style: { labelExpression: '$model{name}' } },
    },
    { type: 'createConnection', id: 'line', viewId, sourceId: 'A-node', targetId: 'group' },
  ]);
  const getEndY = () => scene.shapes.get('line').route.at(-1).y;
  expect(getEndY()).toBeGreaterThan(200);

  const fields = { name: 'A canvas name that spans most of the group' };
  const { model, diff } = applyCommands(scene.model, [{ type: 'updateCanvas', fields }], 'pro');
  scene.applyDiff(model, diff);

  expect(getEndY()).toBe(200);
});

it('updates a legend when a type leaves the view', () => {
  const initialModel = buildModel({ elements: { A: 'Node', B: 'Goal' } });
  const viewId = getFirstView(initialModel).id;
  const scene = openScene(initialModel, [
    {
      type: 'createNode',
      id: 'legend',
      viewId,
      content: { kind: 'note' },
      position: { x: 0, y: 400 },
      fields: { style: { legend: DEFAULT_LEGEND } },
    },
  ]);
  const { model, diff } = applyCommands(
    scene.model,
    [{ type: 'deleteRecords', ids: ['B'] }],
    'pro',
  );
  scene.applyDiff(model, diff);
  expect(scene.shapes.get('legend').legendEntries).toEqual([{ type: 'Node', label: 'Node' }]);
});

it('routes in right angles once the view has Manhattan routing', () => {
  const initialModel = buildModel({
    elements: { A: { type: 'Node', x: 0, y: 0 }, C: { type: 'Node', x: 200, y: 200 } },
    relationships: [['A', 'flow', 'C']],
  });
  const scene = openScene(initialModel);
  const command = { type: 'updateView', id: scene.viewId, fields: { routing: 'manhattan' } };
  const { model, diff } = applyCommands(scene.model, [command], 'pro');
  scene.applyDiff(model, diff);
  expect(scene.shapes.get('A-flow-C-connection').route).toEqual([
    { x: 100, y: 60 },
    { x: 100, y: 130 },
    { x: 240, y: 130 },
    { x: 240, y: 200 },
  ]);
});

it('ends a connection on the body of a Grouping beside its tab', () => {
  const model = buildModel({
    elements: { A: { type: 'Node', x: 200, y: 0 }, G: { type: 'Grouping', x: 0, y: 200 } },
    relationships: [['A', 'association', 'G']],
  });
  expect(openScene(model).shapes.get('A-association-G-connection').route.at(-1)).toEqual({
    x: 270,
    y: 222,
  });
});

it('stacks children with their parent', () => {
  const raiseParent: Command = { type: 'reorderNodes', ids: ['A-node'], placement: 'front' };
  const drawnIds = getDrawnIds(buildCanvasModel(), [...NEST_B_IN_A, raiseParent]);
  expect(drawnIds.slice(0, 3)).toEqual(['C-node', 'A-node', 'B-node']);
});

it('draws no line for a composition of a parent and its child', () => {
  const commands: Command[] = [
    ...NEST_B_IN_A,
    { type: 'updateRelationship', id: 'A-flow-B', relationshipType: 'composition' },
  ];
  expect(getDrawnIds(buildCanvasModel(), commands)).not.toContain(CONNECTION_ID);
});

it('draws a flow between a parent and its child', () => {
  expect(getDrawnIds(buildCanvasModel(), NEST_B_IN_A)).toContain(CONNECTION_ID);
});

it('ends a connection on the middle of another', () => {
  const model = buildCanvasModel();
  const viewId = getFirstView(model).id;
  const scene = openScene(model, [
    { type: 'createConnection', id: 'line', viewId, sourceId: 'C-node', targetId: CONNECTION_ID },
  ]);
  expect(scene.shapes.get('line')).toMatchObject({ route: [{ y: 400 }, { x: 370, y: 130 }] });
});

it('flags a relationship that the notation forbids', () => {
  const model = buildCanvasModel();
  const relationships = new Map(
    [...model.relationships].map(([id, record]) => [id, { ...record, type: 'access' as const }]),
  );
  const scene = openScene({ ...model, relationships });
  expect(scene.shapes.get(CONNECTION_ID)).toMatchObject({ isForbidden: true });
});

it('labels an influence with its name and strength', () => {
  const model = buildModel({
    elements: { A: 'Driver', B: 'Goal' },
    relationships: [['A', 'influence', 'B']],
  });
  const fields = { name: 'cost', influenceModifier: '++' };
  const scene = openScene(model, [{ type: 'updateRelationship', id: 'A-influence-B', fields }]);
  expect(scene.shapes.get('A-influence-B-connection')?.label).toBe('cost ++');
});
