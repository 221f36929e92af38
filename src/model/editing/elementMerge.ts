import { applyCommands } from '../commands/applyCommands';
import type { Command } from '../commands/command';
import { canMergeElements } from '../commands/mergeCommands';
import { hasSettingConflict } from '../commands/mergeContent';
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

/** The distinct elements that the nodes show, if there are several and they can be merged. Otherwise none. */
export function listMergeableIds(model: Model, nodeIds: readonly string[]): string[] {
  const elements = nodeIds.map((id) => model.elements.get(model.nodes.get(id)?.elementId));
  const distinct = [...new Set(elements)].filter((element) => element !== undefined);
  return distinct.length > 1 && canMergeElements(distinct) ? distinct.map(({ id }) => id) : [];
}

/**
 * Merges `duplicateIds` into the element `id`, which takes over their relationships, nodes,
 * descriptions, properties and other languages. A different name, specialization or Archi setting is lost.
 */
export function planElementMerge(
  model: Model,
  activeViewId: string,
  id: string,
  duplicateIds: readonly string[],
): Operation {
  const commands: Command[] = [{ type: 'mergeElements', id, duplicateIds }];
  const { diff, model: mergedModel } = applyCommands(model, commands, 'pro');
  const kept = mergedModel.elements.get(id);
  const duplicates = getRemovedRecords(diff.elements);
  return {
    intent: { kind: 'merge', recordIds: [...new Set([id, ...duplicateIds])] },
    commands,
    consequences: listConsequences({
      namesLost: duplicates
        .filter((duplicate) => hasNameMissingFrom(duplicate, kept))
        .map((duplicate) => duplicate.id),
      specializationsLost: duplicates
        .filter(
          ({ specializationId }) => specializationId && specializationId !== kept?.specializationId,
        )
        .map((duplicate) => duplicate.id),
      settingsLost: duplicates
        .filter((duplicate) => kept && hasSettingConflict(kept, duplicate))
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
