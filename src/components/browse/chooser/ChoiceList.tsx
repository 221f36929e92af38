import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildViewTree, listMembers, type MemberTree } from '../../../model/folders/memberTree';
import type { TreeRowItem } from '../../../model/folders/treeRows';
import { getViewDisplayName } from '../../../model/queries/queries';
import type { View as ViewRecord } from '../../../model/records';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { RowThumbnail } from '../RowThumbnail';
import { CheckMark, GroupCheckbox } from '../../ui/Checkbox';
import { FolderRow } from '../tree/FolderRow';
import { RowList } from '../tree/RowList';
import { toggleIds } from '../tree/toggleIds';
import { TreeRow } from '../tree/TreeRow';
import { useActiveViewPath, useMemberTree } from '../tree/useMemberTree';
import { useTreeRows } from '../tree/useTreeRows';

export interface ChooserListProps {
  viewIds: readonly string[];
  onChange(viewIds: readonly string[]): void;
}

/** The views with checkboxes, in the folders that have any. A newly chosen view goes last. */
export function ChoiceList({ viewIds, onChange }: ChooserListProps) {
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const focusedKeys = useActiveViewPath();
  const { rows, filteredTree, setExpanded } = useTreeRows(useMemberTree(buildViewTree), {
    query,
    focusedKeys,
    stateKey: 'chooser.views',
  });
  const selectedIds = new Set(viewIds);
  const onToggle = (ids: readonly string[]) => onChange(toggleIds(viewIds, ids));

  function renderCheckbox(label: string, tree: MemberTree<ViewRecord>) {
    const ids = listMembers(tree).map(({ id }) => id);
    return <GroupCheckbox {...{ label, ids, selectedIds, onToggle }} />;
  }

  function renderRow(item: TreeRowItem<ViewRecord>) {
    if (item.kind === 'folder')
      return (
        <FolderRow
          item={item}
          accessory={renderCheckbox(`All in ${item.tree.name}`, item.tree)}
          onToggle={() => setExpanded(item.key, !item.isExpanded)}
        />
      );
    const isChosen = selectedIds.has(item.key);
    return (
      <TreeRow
        role="checkbox"
        aria-checked={isChosen}
        depth={item.depth}
        title={getViewDisplayName(item.member)}
        leading={<RowThumbnail viewId={item.key} />}
        trailing={<CheckMark state={isChosen} />}
        onPress={() => onToggle([item.key])}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder="Search views and folders"
          value={typedQuery}
          style={styles.search}
          onChangeText={setTypedQuery}
        />
        <AppText aria-hidden variant="label" color="mutedText">
          All
        </AppText>
        {renderCheckbox('All listed views', filteredTree)}
      </View>
      <RowList
        rows={rows.filter((row) => row.kind !== 'folder' || row.tree.memberCount > 0)}
        query={query}
        focusedKey={focusedKeys.at(-1)}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No views match"
            detail="Try part of a view's name, folder, viewpoint or description."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  search: { flex: 1, marginRight: SPACING.lg },
});
