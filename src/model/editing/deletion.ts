import { dryRunCommands } from '../commands/applyCommands';
import type { Command } from '../commands/command';
import { getConceptId } from '../queries/queries';
import type { Model } from '../records';
import {
  getNestingViewIds,
  getRemovedRecords,
  getUnspecializedIds,
  getUpdatedIds,
} from './consequences';
import { listConsequences, type Operation } from './operation';

/** Deletes records of any table from the model. A node or connection stands for its concept. */
export function planDeletion(
  model: Model,
  activeViewId: string,
  ids: readonly string[],
): Operation {
  const idSet = new Set(ids.map((id) => getConceptId(model, id) ?? id));
  const recordIds = [...idSet];
  const commands: Command[] = [{ type: 'deleteRecords', ids: recordIds }];
  const { diff } = dryRunCommands(model, commands, 'pro');
  const removedItems = [...getRemovedRecords(diff.nodes), ...getRemovedRecords(diff.connections)];
  const changedViewIds = removedItems.map(({ viewId }) => viewId);
  const isUnlinked = (before: { referencedViewId?: string }, after: typeof before) =>
    before.referencedViewId !== after.referencedViewId;
  return {
    intent: { kind: 'delete', recordIds },
    commands,
    consequences: listConsequences({
      relationshipsDeleted: getRemovedRecords(diff.relationships)
        .map(({ id }) => id)
        .filter((id) => !idSet.has(id)),
      nestingUnexplained: getNestingViewIds(model, recordIds),
      viewContentDeleted: changedViewIds.filter((id) => idSet.has(id)),
      viewLinksRemoved: getUpdatedIds([...diff.nodes, ...diff.connections], isUnlinked),
      folderContentMoved: [
        ...getUpdatedIds(diff.folders, (before, after) => before.parentId !== after.parentId),
        ...getUpdatedIds<{ folderId?: string }>(
          [...diff.elements, ...diff.relationships, ...diff.views],
          (before, after) => before.folderId !== after.folderId,
        ),
      ],
      specializationsRemoved: getUnspecializedIds(diff),
      otherViewsChanged: changedViewIds.filter((id) => id !== activeViewId && !idSet.has(id)),
    }),
  };
}
