import type { Point } from '../geometry/bounds';
import { computeLayoutAsync } from '../layout/layoutView';
import { buildShowCommandsAsync } from '../layout/showOnView';
import { applyCommands } from '../model/commands/applyCommands';
import type { Command } from '../model/commands/command';
import type { Tier } from '../model/limits';
import type { Model } from '../model/records';
import type { Plan } from './plan';

interface BuildOptions {
  tier: Tier;
  viewId: string;
  /** Where elements without a related node go. */
  near?: Point;
  signal?: AbortSignal;
}

/**
 * The plan's commands, then those that show its elements on the view and arrange it.
 * Resolves with no commands when `signal` aborts the layout.
 */
export async function buildCommands(
  model: Model,
  plan: Plan,
  { tier, viewId, near, signal }: BuildOptions,
): Promise<Command[]> {
  const editedModel = applyCommands(model, plan.commands, tier).model;
  const relationshipIds = plan.steps.flatMap((step) =>
    'relationship' in step ? step.relationship.id : [],
  );
  const conceptIds = [...plan.visibleElementIds, ...relationshipIds];
  const showing = await buildShowCommandsAsync(editedModel, viewId, conceptIds, { near, signal });
  if (!showing) return [];
  const commands = [...plan.commands, ...showing];

  const algorithm = plan.steps.findLast((step) => step.kind === 'arrange')?.algorithm;
  if (!algorithm) return commands;

  const shownModel = applyCommands(editedModel, showing, tier).model;
  const layout = await computeLayoutAsync(shownModel, viewId, { algorithm, signal });
  return layout ? [...commands, layout] : [];
}
