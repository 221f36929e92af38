import { createRecordMatcher } from '../queries/findRecords';
import { createTextMatcher } from '../queries/textSearch';
import type { FolderMember } from './folderSections';
import { createTree, type MemberTree } from './memberTree';

export interface FolderRowItem<Member> {
  kind: 'folder';
  key: string;
  depth: number;
  tree: MemberTree<Member>;
  isExpanded: boolean;
}

export interface MemberRowItem<Member> {
  kind: 'member';
  key: string;
  depth: number;
  member: Member;
}

export type TreeRowItem<Member> = FolderRowItem<Member> | MemberRowItem<Member>;

/**
 * The members that match `query`, inside their folders. A term can also match the name of any folder
 * above a member, so a matching folder keeps all its content.
 */
export function filterTree<Member extends FolderMember>(
  root: MemberTree<Member>,
  query: string,
): MemberTree<Member> {
  if (query.trim() === '') return root;
  const matchesText = createTextMatcher(query);

  function filterContent(tree: MemberTree<Member>, pathText: string): MemberTree<Member> {
    const subtrees = tree.subtrees.flatMap((subtree) => {
      const subtreePathText = `${pathText}\n${subtree.name}`;
      if (matchesText(subtreePathText)) return subtree;
      const filtered = filterContent(subtree, subtreePathText);
      return filtered.members.length > 0 || filtered.subtrees.length > 0 ? filtered : [];
    });
    const members = tree.members.filter(createRecordMatcher(query, pathText));
    return createTree({ ...tree, subtrees, members });
  }

  return filterContent(root, '');
}

/** The rows below `root`, from top to bottom. `isExpanded` takes a subtree's key. */
export function buildTreeRows<Member extends FolderMember>(
  root: MemberTree<Member>,
  isExpanded: (key: string) => boolean,
): TreeRowItem<Member>[] {
  const rows: TreeRowItem<Member>[] = [];

  function addRows({ subtrees, members }: MemberTree<Member>, depth: number): void {
    for (const tree of subtrees) {
      const { key } = tree;
      rows.push({ kind: 'folder', key, depth, tree, isExpanded: isExpanded(key) });
      if (isExpanded(key)) addRows(tree, depth + 1);
    }
    for (const member of members) rows.push({ kind: 'member', key: member.id, depth, member });
  }

  addRows(root, 0);
  return rows;
}
