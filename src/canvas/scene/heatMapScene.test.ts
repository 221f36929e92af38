import { buildColoredModel, buildStatusCommand } from '../../../test/support/heatMapModel';
import { applyOrThrow, nestNode } from '../../../test/support/modelBuilder';
import { applyCommands } from '../../model/commands/applyCommands';
import { getFirstView } from '../../model/queries/queries';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { getThemedFill } from '../drawing/styles/fillPalette';
import { getNodeStyle } from '../drawing/styles/nodeStyles';
import { createScene } from './scene';

const CONTAINER_ID = 'Element 1-node';

const buildNestedModel = (values) =>
  nestNode(buildColoredModel(values), 'Element 2-node', CONTAINER_ID);
const createFirstScene = (model) => createScene(model, getFirstView(model).id);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_, colors) => {
  it.each(['ApplicationComponent', 'Grouping'])(
    'fills a containing %s like its swatch',
    (elementType) => {
      const scene = createFirstScene(
        applyOrThrow(buildNestedModel(['Active', 'Retired']), [
          { type: 'changeElementType', id: 'Element 1', elementType },
        ]),
      );

      expect(getNodeStyle(scene.shapes.get(CONTAINER_ID), colors).fill).toBe(
        getThemedFill(scene.legend.entries[0].hex, colors).fill,
      );
    },
  );
});

it("updates a container's total when a part changes", () => {
  const nested = buildNestedModel(['', '10']);
  const initial = applyOrThrow(nested, [
    { type: 'updateView', id: getFirstView(nested).id, fields: { colorAggregation: 'sum' } },
  ]);
  const scene = createFirstScene(initial);
  const { model, diff } = applyCommands(initial, [buildStatusCommand('25', 1)], 'pro');

  scene.applyDiff(model, diff);

  expect(scene.shapes.get(CONTAINER_ID).label).toBe('Element 1 · total 25');
});

it('regrades the other elements when one value changes', () => {
  const initial = buildColoredModel(['1', '2']);
  const scene = createFirstScene(initial);
  const { model, diff } = applyCommands(initial, [buildStatusCommand('3', 0)], 'pro');

  scene.applyDiff(model, diff);

  expect(scene.shapes.get('Element 2-node').style.fillColor.hex).toBe('#ffec8f');
});
