import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { getDrawnShapes } from '../../src/canvas/drawing/viewImages';
import { importModel } from '../../src/exchange/importModel';

function readShapes(fileName: string) {
  const filePath = path.join(process.env.REFERENCE_DIRECTORY, fileName);
  const { model } = importModel(readFileSync(filePath));
  return [...model.views.keys()].flatMap((viewId) => getDrawnShapes(model, viewId));
}

test('every label expression of a real model gives text without fields', () => {
  const shapes = readShapes('archi/label-expressions.archimate').filter(
    ({ kind, style }) => kind === 'node' && style?.labelExpression,
  );

  expect(shapes.length).toBeGreaterThan(100);
  expect(shapes.filter(({ label }) => label === '' || /\$\w*\{/.test(label))).toEqual([]);
});

test('every Manhattan route of a real model has only right angles', () => {
  const routes = readShapes('archi/manhattan-routes.archimate')
    .filter(({ isRouteFixed }) => isRouteFixed)
    .map(({ route }) => route);
  const isDiagonal = (start, end) =>
    Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) >= 1;

  expect(routes.length).toBeGreaterThan(10);
  expect(
    routes.filter((route) => route.slice(1).some((end, index) => isDiagonal(route[index], end))),
  ).toEqual([]);
});
