import { HEADLESS_LAYOUT } from '../../dev/headlessCanvas';
import { createCanvasHarness } from '../../test/support/canvasHarness';
import { buildModel } from '../../test/support/modelBuilder';

jest.useFakeTimers();

/** Selects the first of the nodes, which are 140 x 60 and lie in one column at these y values. */
function getMenuCenter(...tops: number[]) {
  const elements = Object.fromEntries(tops.map((y) => [y, { type: 'Node', x: 300, y }]));
  const canvas = createCanvasHarness({ model: buildModel({ elements }) });
  canvas.editor.getState().setSelection([`${tops[0]}-node`]);
  return canvas.controller.status.getState().menuCenter;
}

it('places the selection menu below a node', () => {
  expect(getMenuCenter(300)).toEqual({ x: 370, y: 410 });
});

it('places the selection menu above a node that has a neighbour below', () => {
  expect(getMenuCenter(300, 400)).toEqual({ x: 370, y: 250 });
});

it('places the selection menu beyond the neighbours on both sides', () => {
  expect(getMenuCenter(300, 400, 200)).toEqual({ x: 370, y: 490 });
});

it('places the selection menu above a node at the bottom edge', () => {
  expect(getMenuCenter(700)).toEqual({ x: 370, y: 650 });
});

it('places the selection menu beyond a connect handle that is above the node', () => {
  const elements = {
    Middle: { type: 'Node', x: 300, y: 700 },
    Left: { type: 'Node', x: 150, y: 700 },
    Right: { type: 'Node', x: 450, y: 700 },
  };
  const canvas = createCanvasHarness({ model: buildModel({ elements }) });

  canvas.editor.getState().setSelection(['Middle-node']);

  expect(canvas.controller.status.getState().menuCenter).toEqual({ x: 370, y: 610 });
});

it('places the type row above a node whose source is below it, although that hides more', () => {
  const elements = {
    Target: { type: 'Node', x: 500, y: 300 },
    Source: { type: 'Node', x: 500, y: 420 },
    Left: { type: 'Node', x: 300, y: 180 },
    Right: { type: 'Node', x: 700, y: 180 },
  };
  const model = buildModel({ elements, relationships: [['Source', 'serving', 'Target']] });
  const { controller } = createCanvasHarness({ model });

  controller.setLayout({ ...HEADLESS_LAYOUT, typeRowId: 'Target-node' });

  expect(controller.status.getState().typeRowCenter.y).toBeLessThan(300);
});
