import {
  traceBox,
  traceBoxSides,
  traceEllipse,
  tracePath,
  traceScribble,
} from '../../dev/sketchStrokes';
import { interpretInk } from './interpretInk';
import type { InkStroke } from './ink';

const createNode = (id: string, x: number, y: number) => ({
  id,
  bounds: { x, y, width: 140, height: 60 },
  isContainer: false,
});
const VIEW = {
  zoom: 1,
  nodes: [
    createNode('A', 100, 100),
    createNode('B', 500, 100),
    createNode('Child', 100, 500),
    { id: 'Container', bounds: { x: 40, y: 400, width: 700, height: 400 }, isContainer: true },
  ],
  connections: [
    {
      id: 'AB',
      route: [
        { x: 240, y: 130 },
        { x: 500, y: 130 },
      ],
    },
  ],
};
const A_CENTER = { x: 170, y: 130 };
const AROUND_A_AND_B = { x: 20, y: 20, width: 700, height: 220 };

const interpretStroke = (stroke: InkStroke) => interpretInk([stroke], VIEW);

describe('a box', () => {
  it('creates an element of the default size at its center', () => {
    expect(interpretStroke(traceBox({ x: 800, y: 100, width: 160, height: 80 }))).toEqual({
      kind: 'create',
      center: { x: 880, y: 140 },
    });
  });

  it('keeps its size when it is drawn large', () => {
    expect(interpretStroke(traceBox({ x: 800, y: 100, width: 400, height: 200 }))).toMatchObject({
      size: { width: 400, height: 200 },
    });
  });

  it('has the default size when only the zoom makes it large', () => {
    const box = traceBox({ x: 800, y: 100, width: 560, height: 240 });
    expect(interpretInk([box], { ...VIEW, zoom: 0.25 })).toEqual({
      kind: 'create',
      center: { x: 1080, y: 220 },
    });
  });

  it('creates an element inside a container, around its center', () => {
    expect(interpretStroke(traceBox({ x: 320, y: 560, width: 140, height: 80 }))?.kind).toBe(
      'create',
    );
  });

  it('means nothing on an element', () => {
    expect(interpretStroke(traceBox({ x: 120, y: 110, width: 60, height: 40 }))).toBeUndefined();
  });

  it('has sides that mean nothing alone inside a container', () => {
    const sides = traceBoxSides({ x: 400, y: 560, width: 140, height: 80 });
    expect(sides.flatMap((side) => interpretStroke(side) ?? [])).toEqual([]);
  });
});

describe('closed ink around nodes', () => {
  it.each([
    ['an ellipse', [traceEllipse(AROUND_A_AND_B)]],
    ['an ellipse with a gap', [traceEllipse(AROUND_A_AND_B, 0.93)]],
    ['an ellipse drawn three times', [traceEllipse(AROUND_A_AND_B, 3)]],
    ['a box', [traceBox(AROUND_A_AND_B)]],
    ['a box of four strokes', traceBoxSides(AROUND_A_AND_B)],
  ])('selects them as %s', (_description, strokes) => {
    expect(interpretInk(strokes, VIEW)).toEqual({ kind: 'select', ids: ['A', 'B'] });
  });

  it('selects a container without its children', () => {
    expect(interpretStroke(traceBox({ x: 10, y: 370, width: 760, height: 460 }))).toEqual({
      kind: 'select',
      ids: ['Container'],
    });
  });
});

describe('an open stroke', () => {
  it('connects two nodes by a detour', () => {
    const stroke = tracePath(A_CENTER, { x: 170, y: 350 }, { x: 570, y: 350 }, { x: 570, y: 140 });
    expect(interpretStroke(stroke)).toEqual({ kind: 'connect', sourceId: 'A', targetId: 'B' });
  });

  it('connects when it stops short of the target', () => {
    expect(interpretStroke(tracePath(A_CENTER, { x: 488, y: 130 }))).toMatchObject({
      targetId: 'B',
    });
  });

  it('connects to the name of a container', () => {
    expect(interpretStroke(tracePath(A_CENTER, { x: 170, y: 420 }))).toMatchObject({
      targetId: 'Container',
    });
  });

  it('adds a connected element beyond its end', () => {
    expect(interpretStroke(tracePath(A_CENTER, { x: 170, y: 260 }))).toEqual({
      kind: 'createConnected',
      sourceId: 'A',
      center: { x: 170, y: 290 },
    });
  });

  it('adds a connected element inside the container of its source', () => {
    expect(interpretStroke(tracePath({ x: 170, y: 530 }, { x: 400, y: 530 }))?.kind).toBe(
      'createConnected',
    );
  });

  describe('in a zoomed-out view', () => {
    const group = {
      id: 'Group',
      bounds: { x: 400, y: 0, width: 500, height: 200 },
      isContainer: true,
      isVisualGroup: true,
    };
    const parent = {
      id: 'Parent',
      bounds: { x: 90, y: 470, width: 450, height: 100 },
      isContainer: true,
    };
    const nodes = [
      createNode('A', 100, 100),
      createNode('First', 100, 500),
      createNode('Second', 270, 500),
      parent,
      group,
    ];
    const interpretLineTo = (x: number, y: number) =>
      interpretInk([tracePath(A_CENTER, { x, y })], { zoom: 0.4, nodes, connections: [] });

    it('connects to the nearest of two nodes within reach', () => {
      expect(interpretLineTo(265, 530)).toMatchObject({ targetId: 'Second' });
    });

    it('connects to the name of an element with a child within reach', () => {
      expect(interpretLineTo(300, 485)).toMatchObject({ targetId: 'Parent' });
    });

    it('adds a connected element near the border of a visual group', () => {
      expect(interpretLineTo(600, 185)?.kind).toBe('createConnected');
    });

    it('connects to the name of a visual group', () => {
      expect(interpretLineTo(450, 15)).toMatchObject({ targetId: 'Group' });
    });
  });

  it('means nothing when it slips off its source', () => {
    expect(interpretStroke(tracePath(A_CENTER, { x: 170, y: 175 }))).toBeUndefined();
  });

  it('means nothing when it starts on empty canvas', () => {
    expect(interpretStroke(tracePath({ x: 170, y: 300 }, A_CENTER))).toBeUndefined();
  });
});

describe('a scribble', () => {
  it.each([
    ['a node', { x: 110, y: 80, width: 120, height: 100 }, 'A'],
    ['a connection', { x: 330, y: 100, width: 80, height: 60 }, 'AB'],
    ['a child and not its container', { x: 110, y: 490, width: 120, height: 80 }, 'Child'],
    ['a container by its name', { x: 300, y: 398, width: 80, height: 44 }, 'Container'],
  ])('removes %s', (_description, bounds, id) => {
    expect(interpretStroke(traceScribble(bounds))).toEqual({ kind: 'remove', ids: [id] });
  });

  it('means nothing in the empty space of a container', () => {
    expect(
      interpretStroke(traceScribble({ x: 400, y: 600, width: 100, height: 80 })),
    ).toBeUndefined();
  });
});
