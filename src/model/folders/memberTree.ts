import { getLayer } from '../../notation/elementTypes';
import { LAYER_LABELS, LAYERS, type Layer } from '../../notation/layers';
import { getElementDisplayName, getViewDisplayName } from '../queries/queries';
import { appendToGroup } from '../queries/references';
import { sortByText } from '../queries/sorting';
import type { Element, Folder, FolderSection, View } from '../records';
import { groupByFolder, type FolderContents, type FolderTables } from './folderContent';
import { FOLDER_SECTIONS, type FolderMember } from './folderSections';
import { getFolderDisplayName } from './folderTree';

/** A folder with its members of one kind. Subfolders and members are sorted by name. */
export interface MemberTree<Member> {
  /** Unique within the tree. It is the id of `folder` where there is one. */
  key: string;
  name: string;
  /** Absent for a layer's group, and for a root that is no standard folder. */
  folder?: Folder;
  /** Of the group of a layer's elements that are in no folder. */
  layer?: Layer;
  subtrees: readonly MemberTree<Member>[];
  members: readonly Member[];
  /** Includes the members of all subtrees. */
  memberCount: number;
}

interface MemberKind<Member extends FolderMember> {
  isMember(record: FolderMember): record is Member;
  isOwnSection(section: FolderSection): boolean;
  getName(member: Member): string;
}

const VIEW_KIND: MemberKind<View> = {
  isMember: (record): record is View => !('type' in record),
  isOwnSection: (section) => section === 'views',
  getName: getViewDisplayName,
};

const ELEMENT_KIND: MemberKind<Element> = {
  isMember: (record): record is Element => 'type' in record && !('sourceId' in record),
  isOwnSection: (section) => section !== 'views' && section !== 'relationships',
  getName: getElementDisplayName,
};

export function createTree<Member>(
  content: Omit<MemberTree<Member>, 'memberCount'>,
): MemberTree<Member> {
  const memberCount = content.subtrees.reduce(
    (sum, subtree) => sum + subtree.memberCount,
    content.members.length,
  );
  return { ...content, memberCount };
}

/** The standard folders in their order, then the others by name. */
function sortFolders(folders: readonly Folder[]): Folder[] {
  const getRank = ({ section }: Folder) =>
    section ? FOLDER_SECTIONS.indexOf(section) : FOLDER_SECTIONS.length;
  return sortByText(folders, getFolderDisplayName).sort(
    (first, second) => getRank(first) - getRank(second),
  );
}

function createTreeBuilder<Member extends FolderMember>(
  contents: FolderContents,
  kind: MemberKind<Member>,
) {
  type FolderId = string | undefined;

  function hasAnyRecord(folderId: string): boolean {
    const subfolders = contents.subfolders.get(folderId) ?? [];
    return contents.members.has(folderId) || subfolders.some(({ id }) => hasAnyRecord(id));
  }

  function getMembers(folderIds: readonly FolderId[]): Member[] {
    const records = folderIds.flatMap((id) => contents.members.get(id) ?? []);
    return sortByText(records.filter(kind.isMember), kind.getName);
  }

  /** A folder that holds only other kinds is left out. An empty one can take any kind, so it stays. */
  function buildSubtrees(folders: readonly Folder[]): MemberTree<Member>[] {
    return sortFolders(folders).flatMap((folder) => {
      if (folder.section && !kind.isOwnSection(folder.section)) return [];
      const tree = createTree({
        key: folder.id,
        name: getFolderDisplayName(folder),
        folder,
        subtrees: buildSubtrees(contents.subfolders.get(folder.id) ?? []),
        members: getMembers([folder.id]),
      });
      return tree.memberCount > 0 || !hasAnyRecord(folder.id) ? [tree] : [];
    });
  }

  return { getMembers, buildSubtrees };
}

/** The standard folder "Views" would be the only top-level row, so it is the root itself. */
export function buildViewTree(tables: FolderTables): MemberTree<View> {
  const contents = groupByFolder(tables);
  const { getMembers, buildSubtrees } = createTreeBuilder(contents, VIEW_KIND);
  const folder = contents.subfolders.get(undefined)?.find(({ section }) => section === 'views');
  const rootIds = folder ? [undefined, folder.id] : [undefined];
  const folders = rootIds.flatMap((id) => contents.subfolders.get(id) ?? []);
  return createTree({
    key: folder?.id ?? 'root',
    name: 'Views',
    folder,
    subtrees: buildSubtrees(folders.filter((other) => other !== folder)),
    members: getMembers(rootIds),
  });
}

/** Elements in no folder are grouped by layer, after the folders. */
export function buildElementTree(tables: FolderTables): MemberTree<Element> {
  const contents = groupByFolder(tables);
  const { getMembers, buildSubtrees } = createTreeBuilder(contents, ELEMENT_KIND);
  const elementsByLayer = new Map<Layer, Element[]>();
  for (const element of getMembers([undefined]))
    appendToGroup(elementsByLayer, getLayer(element.type), element);
  const layerGroups = LAYERS.flatMap((layer) => {
    const members = elementsByLayer.get(layer);
    const name = LAYER_LABELS[layer];
    return members ? createTree({ key: `layer ${layer}`, name, layer, subtrees: [], members }) : [];
  });
  return createTree({
    key: 'root',
    name: 'Elements',
    subtrees: [...buildSubtrees(contents.subfolders.get(undefined) ?? []), ...layerGroups],
    members: [],
  });
}

/** In the order of the rows: subtrees first. */
export function listMembers<Member>(tree: MemberTree<Member>): Member[] {
  return [...tree.subtrees.flatMap(listMembers), ...tree.members];
}
