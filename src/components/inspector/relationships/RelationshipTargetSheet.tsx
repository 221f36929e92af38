import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Model, ViewNode } from '../../../model/records';
import { getRecordSummary } from '../../../model/wording/recordSummary';
import { createTextMatcher } from '../../../model/queries/textSearch';
import { SPACING } from '../../../theme/tokens';
import { RecordTile, ROW_TILE_SIZE } from '../../records/RecordTile';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PanelFlatList } from '../../ui/PanelScrolling';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { getRelationshipTargets } from './relationshipTargets';

const SHEET_HEIGHTS = ['75%'];

interface RelationshipTargetSheetProps {
  model: Model;
  sourceNode: ViewNode;
  onSelect(targetNodeId: string): void;
  onClose(): void;
}

function TargetList({ model, sourceNode, onSelect }: RelationshipTargetSheetProps) {
  const [query, setQuery] = useState('');
  const targets = useMemo(() => getRelationshipTargets(model, sourceNode), [model, sourceNode]);
  const matches = createTextMatcher(query);
  return (
    <>
      <SearchField
        placeholder="Search this view"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <PanelFlatList
        data={targets.filter(({ title, typeLabel }) => matches(title, typeLabel))}
        keyExtractor={({ nodeId }) => nodeId}
        initialNumToRender={14}
        windowSize={5}
        renderItem={({ item: { nodeId, title, typeLabel } }) => (
          <ListRow
            title={title}
            detail={typeLabel}
            leading={<RecordTile model={model} recordId={nodeId} size={ROW_TILE_SIZE} />}
            style={styles.row}
            onPress={() => onSelect(nodeId)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No elements match"
            detail="To connect an element from another view, first add it here from Browse."
          />
        }
      />
    </>
  );
}

export function RelationshipTargetSheet(props: RelationshipTargetSheetProps) {
  const { title } = getRecordSummary(props.model, props.sourceNode.id);
  return (
    <Sheet title={`Connect ${title} to`} heights={SHEET_HEIGHTS} onClose={props.onClose}>
      <TargetList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg },
});
