import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { importModel } from '../../src/exchange/importModel';
import { computeLayout } from '../../src/layout/layoutView';
import { measureLayoutQuality } from '../support/layoutQuality';
import { applyOrThrow } from '../support/modelBuilder';

/** The quality of each view of the file after a layered layout. */
function measureLayeredViews(fileName: string) {
  const result = importModel(readFileSync(path.join(process.env.REFERENCE_DIRECTORY, fileName)));
  if (result.code === 'refused') throw new Error(`${fileName} was refused: ${result.refusal.code}`);
  const viewIds = [...result.model.views.keys()];
  const commands = viewIds.map((id) => computeLayout(result.model, id, { algorithm: 'layered' }));
  const model = applyOrThrow(result.model, commands);
  return viewIds.map((id) => measureLayoutQuality(model, id));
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
