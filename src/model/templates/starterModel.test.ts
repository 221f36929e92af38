import { buildStarterModel } from './starterModel';
import { TEMPLATES } from './templates';

it('gives a template the requested grid size', () => {
  expect(buildStarterModel(TEMPLATES[0], 40).canvas.gridSize).toBe(40);
});

it("spaces a template's columns evenly on the requested grid", () => {
  const { nodes } = buildStarterModel(TEMPLATES[0], 40);

  expect(new Set([...nodes.values()].map(({ x }) => x))).toEqual(new Set([40, 280, 520]));
});
