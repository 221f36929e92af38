import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { importModel } from '../../src/exchange/importModel';
import { computeLayout, type LayoutOptions } from '../../src/layout/layoutView';
import { getViewNodes } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import { measureLabelQuality } from '../support/labelQuality';
import { measureLayoutQuality } from '../support/layoutQuality';
import { applyOrThrow } from '../support/modelBuilder';

function readModel(fileName: string): Model {
  const result = importModel(readFileSync(path.join(process.env.REFERENCE_DIRECTORY, fileName)));
  if (result.code === 'refused') throw new Error(`${fileName} was refused: ${result.refusal.code}`);
  return result.model;
}

function layOutViews(model: Model, options: LayoutOptions): Model {
  const commands = [...model.views.keys()].map((id) => computeLayout(model, id, options));
  return applyOrThrow(model, commands);
}

/** The quality of each view of the file after a layered layout. */
function measureLayeredViews(fileName: string) {
  const model = layOutViews(readModel(fileName), { algorithm: 'layered' });
  return [...model.views.keys()].map((id) => measureLayoutQuality(model, id));
}

function sumFigure(qualities: Record<string, number>[], figure: string): number {
  return qualities.reduce((sum, quality) => sum + quality[figure], 0);
}

const flatViews = measureLayeredViews('layout/views.xml');
const nestedViews = measureLayeredViews('models/archi-archisurance.xml');

for (const [figure, limit] of Object.entries({
  crossingCount: 102,
  bendCount: 867,
  areaKilopixels: 45_000,
})) {
  test(`the layered layout of the 77 flat views keeps ${figure} at or below ${limit}`, () => {
    expect(sumFigure(flatViews, figure)).toBeLessThanOrEqual(limit);
  });
}

for (const figure of [
  'throughNodeCount',
  'coincidentPairCount',
  'nodeOverlapCount',
  'outsideParentCount',
  'bandViolationCount',
]) {
  test(`the layered layout of flat and nested real views has a ${figure} of 0`, () => {
    expect(sumFigure([...flatViews, ...nestedViews], figure)).toBe(0);
  });
}

for (const fileName of [
  'archi-archisurance.xml',
  'native-archisurance.archimate',
  'v2-archi-archimetal.xml',
]) {
  const imported = readModel(`models/${fileName}`);
  const measureLabels = (model: Model) =>
    [...model.views.keys()].map((id) => measureLabelQuality(model, id));

  test(`no connection labels overlap in ${fileName} as imported`, () => {
    expect(sumFigure(measureLabels(imported), 'labelOverlapCount')).toBe(0);
  });

  for (const algorithm of ['layered', 'nested', 'grid'] as const) {
    const qualities = measureLabels(layOutViews(imported, { algorithm }));
    for (const figure of ['labelOverlapCount', 'labelOnMarkerCount', 'labelOnNodeCount']) {
      test(`the ${algorithm} layout of ${fileName} has a ${figure} of 0`, () => {
        expect(sumFigure(qualities, figure)).toBe(0);
      });
    }
  }
}

test('laying out Handle Claim keeps the order of the groups in the Layered View', () => {
  const before = readModel('models/archi-archisurance.xml');
  const view = [...before.views.values()].find(({ name }) => name === 'Layered View');
  const nodeIds = getViewNodes(before, view.id)
    .filter(({ elementId }) => before.elements.get(elementId)?.name === 'Handle Claim')
    .map(({ id }) => id);
  const listGroups = (model: Model) =>
    getViewNodes(model, view.id)
      .filter(({ parentId }) => parentId === undefined)
      .sort((first, second) => first.y - second.y)
      .map(({ label, x }) => ({ label, x }));

  const layout = computeLayout(before, view.id, { algorithm: 'layered', nodeIds });

  expect(listGroups(applyOrThrow(before, [layout]))).toEqual(listGroups(before));
});
