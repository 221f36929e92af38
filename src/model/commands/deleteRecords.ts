import { hasRecord, type Draft, type DraftTable } from './draft';
import { TABLE_NAMES, type ViewConnection, type ViewNode } from '../records';
import { emptyFolders } from './folderCommands';
import { removeSpecializationUses } from './specializationCommands';
import { rejectMissingRecord, type CommandHandler } from './validation';

/** `ids` and the ids of all records that cannot exist without them. */
function collectDependentIds(draft: Draft, ids: readonly string[]): Set<string> {
  const dependentIds = new Set(ids);
  for (const id of dependentIds) {
    for (const relationship of draft.relationships.findReferrers(id))
      dependentIds.add(relationship.id);
    for (const node of draft.nodes.findReferrers(id)) {
      if (node.viewId === id || node.elementId === id) dependentIds.add(node.id);
    }
    for (const connection of draft.connections.findReferrers(id)) {
      if (connection.viewId === id || connection.referencedViewId !== id)
        dependentIds.add(connection.id);
    }
  }
  return dependentIds;
}

/** A link to a deleted view keeps the view's name as its label. */
function unlinkView<Item extends ViewNode | ViewConnection>(
  table: DraftTable<Item>,
  view: { id: string; name: string },
): void {
  for (const item of table.findReferrers(view.id)) {
    if (item.referencedViewId === view.id)
      table.putRecord({ ...item, referencedViewId: undefined, label: item.label || view.name });
  }
}

export const deleteRecords: CommandHandler<'deleteRecords'> = (draft, { ids }) => {
  const missingId = ids.find((id) => !hasRecord(draft, id));
  if (missingId !== undefined) return rejectMissingRecord(missingId);
  const views = [...new Set(ids)].flatMap((id) => draft.views.get(id) ?? []);
  if (views.length >= draft.views.size) return { code: 'lastView' };
  if (ids.some((id) => draft.folders.get(id)?.section)) return { code: 'standardFolder' };

  emptyFolders(draft, new Set(ids.filter((id) => draft.folders.get(id))));
  removeSpecializationUses(draft, new Set(ids.filter((id) => draft.specializations.get(id))));
  const deletedIds = collectDependentIds(draft, ids);
  for (const view of views) {
    unlinkView(draft.nodes, view);
    unlinkView(draft.connections, view);
  }
  for (const id of deletedIds) {
    const node = draft.nodes.get(id);
    for (const child of node ? draft.nodes.findReferrers(id) : [])
      draft.nodes.putRecord({ ...child, parentId: node?.parentId });
    for (const table of TABLE_NAMES) {
      if (draft[table].get(id)) draft[table].removeRecord(id);
    }
  }
};
