import type { Point } from './bounds';
import { computeLoopRoute, computeRoute } from './connectorRoute';

const ONLY_LANE = { index: 0, count: 1 };

function createEnd(x: number, y: number, attachment?: Point) {
  return { bounds: { x, y, width: 100, height: 60 }, attachment };
}

function formatRoute(route: readonly Point[]): string {
  return route.map(({ x, y }) => `${x},${y}`).join(' ');
}

it('runs horizontally through the middle of the shared height', () => {
  const route = computeRoute(createEnd(0, 0), createEnd(200, 20), [], ONLY_LANE);
  expect(formatRoute(route)).toBe('100,40 200,40');
});

it('runs vertically through the middle of the shared width', () => {
  const route = computeRoute(createEnd(0, 200), createEnd(40, 0), [], ONLY_LANE);
  expect(formatRoute(route)).toBe('70,200 70,60');
});

it('runs between the centres of nodes that share neither', () => {
  const route = computeRoute(createEnd(0, 0), createEnd(200, 200), [], ONLY_LANE);
  expect(formatRoute(route)).toBe('80,60 220,200');
});

it('meets a node at a right angle when the joint faces a side', () => {
  const route = computeRoute(createEnd(0, 0), createEnd(200, 200), [{ x: 220, y: 10 }], ONLY_LANE);
  expect(formatRoute(route)).toBe('100,10 220,10 220,200');
});

it('uses attachments on the border', () => {
  const source = createEnd(0, 0, { x: 10, y: 60 });
  const target = createEnd(0, 200, { x: 90, y: 200 });
  expect(formatRoute(computeRoute(source, target, [], ONLY_LANE))).toBe('10,60 90,200');
});

it('starts at the border when an attachment lies inside the node', () => {
  const source = createEnd(0, 0, { x: 50, y: 30 });
  const route = computeRoute(source, createEnd(0, 200), [], ONLY_LANE);
  expect(formatRoute(route)).toBe('50,60 50,200');
});

it('leads from a container to a node inside it by the nearest side', () => {
  const container = { bounds: { x: 0, y: 0, width: 400, height: 400 } };
  const route = computeRoute(container, createEnd(40, 200), [], ONLY_LANE);
  expect(formatRoute(route)).toBe('0,230 40,230');
});

it('separates parallel connectors', () => {
  const routes = [0, 1].map((index) =>
    formatRoute(computeRoute(createEnd(0, 0), createEnd(200, 0), [], { index, count: 2 })),
  );
  expect(routes).toEqual(['100,20 200,20', '100,40 200,40']);
});

it('gives a diagonal lane the same line in both directions', () => {
  const lane = { index: 0, count: 2 };
  const forward = computeRoute(createEnd(0, 0), createEnd(200, 200), [], lane);
  const backward = computeRoute(createEnd(200, 200), createEnd(0, 0), [], lane);
  expect(backward.reverse()).toEqual(forward);
});

it('nests the loops of one node', () => {
  const routes = [0, 1].map((index) =>
    formatRoute(computeLoopRoute(createEnd(0, 0).bounds, { index, count: 2 })),
  );
  expect(routes).toEqual([
    '64,0 64,-24 124,-24 124,18 100,18',
    '52,0 52,-36 136,-36 136,30 100,30',
  ]);
});
