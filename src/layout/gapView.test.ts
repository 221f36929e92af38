import { applyOrThrow, buildModel } from '../../test/support/modelBuilder';
import { analyzeGap } from '../analysis/gaps/analyzeGap';
import { getChildNodes, getViewNodes } from '../model/queries/queries';
import { formatRelationshipSentence } from '../model/wording/recordSummary';
import { buildGapView } from './gapView';

const MODEL = buildModel({
  elements: { Now: 'Plateau', Later: 'Plateau', Old: 'Node', Same: 'Node', Next: 'Node' },
  relationships: [
    ['Now', 'aggregation', 'Old'],
    ['Now', 'aggregation', 'Same'],
    ['Later', 'aggregation', 'Same'],
    ['Later', 'aggregation', 'Next'],
  ],
});

function saveGap(model, viewId) {
  const gap = analyzeGap(model, { baselineId: 'Now', targetId: 'Later' });
  return applyOrThrow(model, buildGapView(model, viewId, gap));
}

it('adds a Gap that is associated with the plateaus and with what changes', () => {
  const model = saveGap(MODEL, 'gap');

  const sentences = [...model.relationships.values()]
    .filter(({ type }) => type === 'association')
    .map((link) => `${link.name}: ${formatRelationshipSentence(model, link)}`);

  expect(sentences.sort()).toEqual([
    'baseline: Now is associated with Now to Later',
    'new: Now to Later is associated with Next',
    'retired: Old is associated with Now to Later',
    'target: Now to Later is associated with Later',
  ]);
});

it.each([10, 20, 50])(
  'draws what is retired and new in two groups, on a grid of %d',
  (gridSize) => {
    const model = saveGap({ ...MODEL, canvas: { ...MODEL.canvas, gridSize } }, 'gap');

    const groups = getViewNodes(model, 'gap')
      .filter(({ kind }) => kind === 'group')
      .map(({ id, label }) => [
        label,
        ...getChildNodes(model, id).map(({ elementId }) => elementId),
      ]);

    expect(groups).toEqual([
      ['Retired', 'Old'],
      ['New', 'Next'],
    ]);
  },
);

it('gives a second Gap of the same plateaus another name', () => {
  const model = saveGap(saveGap(MODEL, 'first'), 'second');

  const gaps = [...model.elements.values()].filter(({ type }) => type === 'Gap');

  expect(gaps.map(({ name }) => name)).toEqual(['Now to Later', 'Now to Later copy']);
});
