import type { Point } from '../geometry/bounds';
import { computeLayout } from '../layout/layoutView';
import { buildPlacementCommands } from '../layout/placement';
import { applyCommands } from '../model/applyCommands';
import type { Command } from '../model/command';
import type { RecordDiff } from '../model/diff';
import type { Tier } from '../model/limits';
import type { Model } from '../model/records';
import type { Plan } from './plan';

interface BuildOptions {
  tier: Tier;
  viewId: string;
  /** Where elements without a related node go. */
  near?: Point;
}

/** showRelationships picks new ids on each run, but a layout refers to those of the dry run. */
function getConnectionCommands({ connections }: RecordDiff): Command[] {
  return connections.flatMap(({ id, after }): Command[] => {
    if (!after?.sourceId || !after.targetId) return [];
    const { viewId, relationshipId, sourceId, targetId } = after;
    return [{ type: 'createConnection', id, viewId, relationshipId, sourceId, targetId }];
  });
}

/** The plan's commands, then those that show its elements on the view and arrange it. */
export function buildCommands(model: Model, plan: Plan, options: BuildOptions): Command[] {
  const { tier, viewId, near } = options;
  const editedModel = applyCommands(model, plan.commands, tier).model;
  const placement = buildPlacementCommands(editedModel, viewId, [...plan.visibleElementIds], {
    near,
  });

  const arrangement = plan.steps.findLast((step) => step.kind === 'arrange');
  if (!arrangement) return [...plan.commands, ...placement];

  const placed = applyCommands(editedModel, placement, tier);
  return [
    ...plan.commands,
    ...placement.filter(({ type }) => type !== 'showRelationships'),
    ...getConnectionCommands(placed.diff),
    computeLayout(placed.model, viewId, { algorithm: arrangement.algorithm }),
  ];
}
