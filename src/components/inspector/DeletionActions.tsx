import { View } from 'react-native';

import { useDeletion } from '../editor/actions/useDeletion';
import { ActionRow } from './InspectorRows';

interface DeletionActionsProps {
  /** The nodes and connections that "Remove from view" takes away. */
  itemIds: readonly string[];
  /** The records that "Delete from model" takes away. */
  recordIds: readonly string[];
}

export function DeletionActions({ itemIds, recordIds }: DeletionActionsProps) {
  const { deleteFromModel, removeFromView } = useDeletion();
  return (
    <View>
      {itemIds.length > 0 && (
        <ActionRow
          icon="eye-off-outline"
          label="Remove from view"
          onPress={() => removeFromView(itemIds)}
        />
      )}
      <ActionRow
        icon="trash-outline"
        label="Delete from model"
        isDestructive
        onPress={() => void deleteFromModel(recordIds)}
      />
    </View>
  );
}
