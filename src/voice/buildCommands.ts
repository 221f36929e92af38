import { getUnionBounds, type Point } from '../geometry/bounds';
import { computeLayoutAsync } from '../layout/layoutView';
import { buildShowCommandsAsync } from '../layout/showOnView';
import { applyCommands } from '../model/commands/applyCommands';
import type { Command } from '../model/commands/command';
import { NOTE_SIZE } from '../model/defaults';
import { createId } from '../model/ids';
import type { Tier } from '../model/limits';
import { getViewNodes } from '../model/queries/queries';
import type { Model } from '../model/records';
import type { Plan } from './plan';

const NOTE_GAP = 40;

interface BuildOptions {
  tier: Tier;
  /** Where elements without a related node go. */
  near?: Point;
  signal?: AbortSignal;
}

/** Notes go in a column to the right of the view's content. */
function buildNoteCommands(model: Model, viewId: string, texts: readonly string[]): Command[] {
  const { x = 0, y = NOTE_GAP, width = 0 } = getUnionBounds(getViewNodes(model, viewId)) ?? {};
  return texts.map((label, index) => ({
    type: 'createNode',
    id: createId(),
    viewId,
    content: { kind: 'note' },
    position: { x: x + width + NOTE_GAP, y: y + index * (NOTE_SIZE.height + NOTE_GAP) },
    fields: { label },
  }));
}

/**
 * The plan's commands, then those that show its additions on their views and arrange them.
 * Resolves with no commands when `signal` aborts the layout.
 */
export async function buildCommands(
  model: Model,
  plan: Plan,
  { tier, near, signal }: BuildOptions,
): Promise<Command[]> {
  const commands: Command[] = [];
  let editedModel = model;
  function appendCommands(addedCommands: readonly Command[]) {
    commands.push(...addedCommands);
    editedModel = applyCommands(editedModel, addedCommands, tier).model;
  }

  appendCommands(plan.commands);
  for (const [viewId, { conceptIds, noteTexts, algorithm }] of plan.additionsByViewId) {
    const showing = await buildShowCommandsAsync(editedModel, viewId, [...conceptIds], {
      near,
      signal,
    });
    if (!showing) return [];
    appendCommands(showing);
    if (algorithm) {
      const layout = await computeLayoutAsync(editedModel, viewId, { algorithm, signal });
      if (!layout) return [];
      appendCommands([layout]);
    }
    appendCommands(buildNoteCommands(editedModel, viewId, noteTexts));
  }
  return commands;
}
