import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import type { FolderMember } from '../../../model/folders/folderSections';
import type { MemberTree } from '../../../model/folders/memberTree';
import { buildDestinationTree, createLocationTest } from '../../../model/folders/moveDestinations';
import { buildTreeRows, filterTree } from '../../../model/folders/treeRows';
import type { Folder } from '../../../model/records';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { RowList } from '../tree/RowList';
import { TreeRow } from '../tree/TreeRow';
import { useFolderActions } from './useFolderActions';

const SHEET_HEIGHTS = ['75%'];

interface MoveSheetProps<Member> {
  tree: MemberTree<Member>;
  /** Folders, or members of `tree`. */
  ids: readonly string[];
  onMoved(): void;
  onClose(): void;
}

interface DestinationRow {
  key: string;
  depth: number;
  name: string;
  /** Undefined for the top level. */
  folder?: Folder;
}

function DestinationList<Member extends FolderMember>(props: MoveSheetProps<Member>) {
  const { tree, ids, onMoved, onClose } = props;
  const model = useEditorState((state) => state.model);
  const { moveToFolder, moveToNewFolder } = useFolderActions();
  const [query, setQuery] = useState('');
  const destinations = useMemo(() => buildDestinationTree(model, tree, ids), [model, tree, ids]);
  const isCurrentFolder = createLocationTest(model, ids);
  // Where standard folders hold the elements, nothing belongs beside them.
  const standardFolder = destinations.subtrees.find(({ folder }) => folder?.section)?.folder;
  const hasRootRow = !standardFolder && query.trim() === '';
  const folderRows = buildTreeRows(filterTree(destinations, query), () => true).flatMap((row) =>
    row.kind === 'folder' ? { ...row.tree, depth: row.depth + Number(hasRootRow) } : [],
  );
  const rootRow = { key: tree.key, depth: 0, name: 'Top level', folder: tree.folder };
  const rows: DestinationRow[] = hasRootRow ? [rootRow, ...folderRows] : folderRows;

  function finishMove(isMoved: boolean): void {
    if (!isMoved) return;
    onMoved();
    onClose();
  }

  function renderRow({ depth, name, folder }: DestinationRow) {
    const isCurrent = isCurrentFolder(folder?.id);
    return (
      <TreeRow
        aria-label={`Move to ${name}`}
        depth={depth}
        title={name}
        leading={<Icon name="folder-outline" color="accent" />}
        trailing={
          isCurrent && (
            <AppText variant="caption" color="mutedText">
              Here now
            </AppText>
          )
        }
        disabled={isCurrent}
        onPress={() => finishMove(moveToFolder(ids, folder))}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder="Search folders"
          value={query}
          style={styles.search}
          onChangeText={setQuery}
        />
        <Button
          label="New folder"
          icon="add"
          variant="tinted"
          onPress={async () =>
            finishMove(await moveToNewFolder(ids, (standardFolder ?? tree.folder)?.id))
          }
        />
      </View>
      <RowList
        rows={rows}
        query={query}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No folders match"
            detail="Try part of a folder's name, or make a new folder."
          />
        }
      />
    </>
  );
}

/** Lists the folders that can take the records. A tap on one moves them. */
export function MoveSheet<Member extends FolderMember>(props: MoveSheetProps<Member>) {
  return (
    <Sheet title="Move to folder" heights={SHEET_HEIGHTS} onClose={props.onClose}>
      <DestinationList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  search: { flex: 1 },
});
