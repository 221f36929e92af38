import { applyOrThrow, buildModel } from '../../test/support/modelBuilder';
import { analyzeGap } from '../analysis/gaps/analyzeGap';
import { getViewConnections } from '../model/queries/queries';
import { formatRelationshipSentence } from '../model/wording/recordSummary';
import { buildGapView } from './gapView';
import { runTask } from './layoutTask';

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
  return applyOrThrow(model, runTask(buildGapView(model, viewId, gap)));
}

it('shows a Gap that is associated with the plateaus and with what changes', () => {
  const model = saveGap(MODEL, 'gap');

  const sentences = getViewConnections(model, 'gap')
    .map(({ relationshipId }) => model.relationships.get(relationshipId))
    .map((link) => `${link.name}: ${formatRelationshipSentence(model, link)}`);

  expect(sentences.sort()).toEqual([
    'baseline: Now is associated with Now to Later',
    'new: Now to Later is associated with Next',
    'retired: Old is associated with Now to Later',
    'target: Now to Later is associated with Later',
  ]);
});

it('gives a second Gap of the same plateaus another name', () => {
  const model = saveGap(saveGap(MODEL, 'first'), 'second');

  const gaps = [...model.elements.values()].filter(({ type }) => type === 'Gap');

  expect(gaps.map(({ name }) => name)).toEqual(['Now to Later', 'Now to Later copy']);
});
