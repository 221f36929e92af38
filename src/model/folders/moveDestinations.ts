import { dryRunCommands } from '../commands/applyCommands';
import type { Folder, Model } from '../records';
import type { MemberTree } from './memberTree';

/** The folders of `root`, without members, into which the records `ids` can move. */
export function buildDestinationTree<Member>(
  model: Model,
  root: MemberTree<Member>,
  ids: readonly string[],
): MemberTree<Member> {
  /** Only a standard folder restricts its content, and its subfolders follow it. */
  function isDestination({ id, section }: Folder): boolean {
    if (ids.includes(id)) return false;
    if (!section) return true;
    const command = { type: 'moveToFolder', ids, folderId: id } as const;
    return !dryRunCommands(model, [command], 'pro').rejections.some(Boolean);
  }

  function pruneTree(tree: MemberTree<Member>): MemberTree<Member> {
    const subtrees = tree.subtrees.filter(({ folder }) => folder && isDestination(folder));
    return { ...tree, subtrees: subtrees.map(pruneTree), members: [] };
  }

  return pruneTree(root);
}

function getContainingFolderId(model: Model, id: string): string | undefined {
  const member = model.views.get(id) ?? model.elements.get(id);
  return model.folders.get(member ? member.folderId : model.folders.get(id)?.parentId)?.id;
}

/** Whether each of the folders, views or elements `ids` is directly in `folderId`, or at the top level. */
export function createLocationTest(model: Model, ids: readonly string[]) {
  const folderIds = new Set(ids.map((id) => getContainingFolderId(model, id)));
  return (folderId: string | undefined) => folderIds.size === 1 && folderIds.has(folderId);
}
