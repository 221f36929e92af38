import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildMatrix, type CellEnds } from '../../../analysis/matrices/buildMatrix';
import { getPluralLabel } from '../../../analysis/tableWording';
import { useEditorState } from '../../../context/editorContext';
import type { SavedMatrix } from '../../../model/savedTable';
import { getCreatableTypes } from '../../../notation/relationshipRanking';
import { canEdit } from '../../../stores/editor/editorStore';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { useShowDetails } from '../useShowDetails';
import { MatrixGrid } from './MatrixGrid';
import { MatrixQueryBar } from './MatrixQueryBar';
import { PathSheet } from './PathSheet';
import { useMatrixEditing } from './useMatrixEditing';

function getHint({ isIndirectShown }: SavedMatrix, isEditable: boolean, canAdd: boolean): string {
  const editingHint = canAdd
    ? 'Tap a cell to add or delete the relationship.'
    : "This relationship can't be added between these types.";
  const tapHint = isEditable ? editingHint : 'Tap a relationship to see its details.';
  return isIndirectShown
    ? `${tapHint} A dashed one goes through other elements: tap it to see the path.`
    : tapHint;
}

export function MatrixPage({ definition, width }: { definition: SavedMatrix; width: number }) {
  const { sourceType, relationshipType, targetType } = definition;
  const model = useEditorState((state) => state.model);
  const isEditable = useEditorState(canEdit);
  const matrix = useMemo(() => buildMatrix(model, definition), [model, definition]);
  const [pathEnds, setPathEnds] = useState<CellEnds>();
  const { addRelationship, selectRelationships } = useMatrixEditing(relationshipType);
  const showDetails = useShowDetails();
  const canAdd = isEditable && getCreatableTypes(sourceType, targetType).includes(relationshipType);
  const missingType =
    (matrix.rows.length === 0 && sourceType) || (matrix.columns.length === 0 && targetType);

  return (
    <View style={styles.page}>
      <MatrixQueryBar definition={definition} />
      {missingType ? (
        <EmptyState
          icon="grid-outline"
          title={`No ${getPluralLabel(missingType).toLowerCase()} yet`}
          detail="Choose other types above, or add some on a view or in a table."
        />
      ) : (
        <>
          <MatrixGrid
            {...{ matrix, relationshipType, width }}
            onPressElement={showDetails}
            onPressEmpty={canAdd ? addRelationship : undefined}
            onPressDirect={selectRelationships}
            onPressIndirect={setPathEnds}
          />
          <AppText variant="caption" color="mutedText" style={styles.hint}>
            {getHint(definition, isEditable, canAdd)}
          </AppText>
        </>
      )}
      {pathEnds && (
        <PathSheet
          query={definition}
          ends={pathEnds}
          onAdd={canAdd ? () => addRelationship(pathEnds) : undefined}
          onClose={() => setPathEnds(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
