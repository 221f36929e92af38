import { applyCommands } from '../commands/applyCommands';
import type { Command } from '../commands/command';
import { isSameName } from '../identity';
import type { Element, Model } from '../records';
import { getOtherViewIds, getRemovedRecords, getUpdatedIds } from './consequences';
import { listConsequences, type Operation } from './operation';

function getAllNames({ name, nameTranslations }: Element): string[] {
  return [name, ...(nameTranslations?.others ?? []).map(({ text }) => text)];
}

function hasNameMissingFrom(duplicate: Element, merged: Element | undefined): boolean {
  const keptNames = merged ? getAllNames(merged) : [];
  return getAllNames(duplicate).some(
    (name) => name.trim() !== '' && !keptNames.some((keptName) => isSameName(keptName, name)),
  );
}

/**
 * Merges `duplicateIds` into the element `id`, which takes over their relationships, nodes,
 * descriptions, properties and other languages. Only a different name can be lost.
 */
export function planElementMerge(
  model: Model,
  activeViewId: string,
  id: string,
  duplicateIds: readonly string[],
): Operation {
  const commands: Command[] = [{ type: 'mergeElements', id, duplicateIds }];
  const { diff, model: mergedModel } = applyCommands(model, commands, 'pro');
  return {
    intent: { kind: 'merge', recordIds: [...new Set([id, ...duplicateIds])] },
    commands,
    consequences: listConsequences({
      namesLost: getRemovedRecords(diff.elements)
        .filter((duplicate) => hasNameMissingFrom(duplicate, mergedModel.elements.get(id)))
        .map((duplicate) => duplicate.id),
      relationshipsMerged: getRemovedRecords(diff.relationships).map((merged) => merged.id),
      relationshipsLooped: getUpdatedIds(
        diff.relationships,
        (before, after) => before.sourceId !== before.targetId && after.sourceId === after.targetId,
      ),
      otherViewsChanged: getOtherViewIds(diff, activeViewId),
    }),
  };
}
