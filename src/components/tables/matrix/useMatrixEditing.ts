import { findDirectRelationships, type CellEnds } from '../../../analysis/matrices/buildMatrix';
import { useEditor } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { planDeletion } from '../../../model/editing/deletion';
import { ensureRelationship } from '../../../model/editing/ensure';
import { getConceptDisplayName } from '../../../model/queries/queries';
import type { Relationship } from '../../../model/records';
import { formatRowPhrase, getRelationshipPhrase } from '../../../model/wording/wording';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { canEdit } from '../../../stores/editor/editorStore';
import { useShowDetails } from '../useShowDetails';
import { useTableOperation } from '../useTableOperation';

function getRelationshipTitle(relationship: Relationship): string {
  return (
    relationship.name.trim() || formatRowPhrase(getRelationshipPhrase(relationship, 'outgoing'))
  );
}

export function useMatrixEditing(type: RelationshipType) {
  const editor = useEditor();
  const execute = useExecute();
  const runOperation = useTableOperation();
  const showDetails = useShowDetails();
  const { showMenu } = useFeedback();

  function deleteRelationship({ id, sourceId, targetId }: Relationship): Promise<void> {
    const [sourceName, targetName] = [sourceId, targetId].map((endId) =>
      getConceptDisplayName(editor.getState().model, endId),
    );
    return runOperation(
      (model, viewId) => planDeletion(model, viewId, [id]),
      `Deleted the relationship from ${sourceName} to ${targetName}`,
    );
  }

  return {
    addRelationship(ends: CellEnds): void {
      const { model, activeViewId } = editor.getState();
      execute(ensureRelationship(model, activeViewId, { type, ...ends }).commands);
    },

    /** Deletes the cell's relationship, or shows it to a reader. Of several, the user chooses one. */
    selectRelationships(ends: CellEnds): void {
      const isEditable = canEdit(editor.getState());
      const relationships = findDirectRelationships(editor.getState().model, { type, ...ends });
      const items = relationships.map((relationship) => ({
        label: `${isEditable ? 'Delete' : 'Show'} “${getRelationshipTitle(relationship)}”`,
        isDestructive: isEditable,
        onPress: () =>
          isEditable ? deleteRelationship(relationship) : showDetails(relationship.id),
      }));
      if (items.length > 1) showMenu({ anchor: undefined, items });
      else void items[0]?.onPress();
    },
  };
}
