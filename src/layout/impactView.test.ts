import { applyOrThrow, buildModel, nestNode } from '../../test/support/modelBuilder';
import { DEFAULT_IMPACT_RULE } from '../analysis/impact/impactRule';
import { traceImpact } from '../analysis/impact/traceImpact';
import { getViewConnections, getViewNodes } from '../model/queries/queries';
import { buildImpactView } from './impactView';
import { runTask } from '../tasks/pausableTask';

function saveImpactView(model, viewId = 'impact') {
  const impact = traceImpact(model, 'Host', DEFAULT_IMPACT_RULE);
  return applyOrThrow(model, runTask(buildImpactView(model, viewId, impact)));
}

const MODEL = buildModel({
  elements: { Host: 'Node', App: 'ApplicationComponent', Other: 'Node', Part: 'SystemSoftware' },
  relationships: [
    ['Host', 'serving', 'App'],
    ['Host', 'association', 'App'],
    ['Other', 'serving', 'Host'],
  ],
});

it('shows the subject and what it affects', () => {
  const nodes = getViewNodes(saveImpactView(MODEL), 'impact');

  expect(nodes.map(({ elementId }) => elementId).sort()).toEqual(['App', 'Host']);
});

it('draws only the relationships that were followed', () => {
  const connections = getViewConnections(saveImpactView(MODEL), 'impact');

  expect(connections.map(({ relationshipId }) => relationshipId)).toEqual(['Host-serving-App']);
});

it('outlines the subject alone', () => {
  const nodes = getViewNodes(saveImpactView(MODEL), 'impact');

  expect(nodes.filter(({ style }) => style).map(({ elementId }) => elementId)).toEqual(['Host']);
});

it('draws a labelled line for a nesting', () => {
  const model = saveImpactView(nestNode(MODEL, 'Part-node', 'Host-node'));

  expect(getViewConnections(model, 'impact').map(({ label }) => label)).toContain('contains');
});

it('names a second view of the same impact differently', () => {
  const model = saveImpactView(saveImpactView(MODEL), 'second');

  expect(model.views.get('second').name).toBe('If Host goes copy');
});
