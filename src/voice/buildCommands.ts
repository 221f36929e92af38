import type { Point } from '../geometry/bounds';
import { computeLayout } from '../layout/layoutView';
import { buildPlacementCommands } from '../layout/placement';
import { applyCommands } from '../model/applyCommands';
import type { Command } from '../model/command';
import type { Tier } from '../model/limits';
import type { Model } from '../model/records';
import type { Plan } from './plan';

interface BuildOptions {
  tier: Tier;
  viewId: string;
  /** Where elements without a related node go. */
  near?: Point;
}

/** The plan's commands, then those that show its elements on the view and arrange it. */
export function buildCommands(model: Model, plan: Plan, options: BuildOptions): Command[] {
  const { tier, viewId, near } = options;
  const editedModel = applyCommands(model, plan.commands, tier).model;
  const placement = buildPlacementCommands(editedModel, viewId, [...plan.visibleElementIds], {
    near,
  });
  const commands = [...plan.commands, ...placement];
  const arrangement = plan.steps.findLast((step) => step.kind === 'arrange');
  if (!arrangement) return commands;

  const placedModel = applyCommands(editedModel, placement, tier).model;
  return [...commands, computeLayout(placedModel, viewId, { algorithm: arrangement.algorithm })];
}
