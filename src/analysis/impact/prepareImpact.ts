import { indexRelationships } from '../../model/queries/references';
import type { Model } from '../../model/records';
import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import { getDependencyGraph } from './dependencyGraph';
import { IMPACT_DIRECTIONS } from './impactRule';
import { getNestings } from './nestings';
import { getJunctions } from './traceImpact';

/** Creates the indexes that `traceImpact` reads, one per step. Edits then keep them current. */
export function* prepareImpact(model: Model): PausableTask {
  const steps = [
    ...IMPACT_DIRECTIONS.map((direction) => () => getDependencyGraph(model, direction)),
    () => getNestings(model.nodes),
    () => getJunctions(model),
  ];
  yield* runSubtask(indexRelationships(model), 0, 0);
  for (const [index, runStep] of steps.entries()) {
    yield index / steps.length;
    runStep();
  }
}
