import { ScrollView, StyleSheet } from 'react-native';

import { formatTableTypes } from '../../../analysis/tableWording';
import { useEditorState } from '../../../context/editorContext';
import type { ElementType } from '../../../notation/elementTypes';
import { canEdit } from '../../../stores/editor/editorStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface NoRowsProps {
  types: readonly ElementType[];
  /** Present when a filter or the search hides the rows. */
  onClearFilters?(): void;
}

export function NoRows({ types, onClearFilters }: NoRowsProps) {
  const isEditable = useEditorState(canEdit);
  const subject = types.length === 1 ? formatTableTypes(types).toLowerCase() : 'such elements';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {onClearFilters ? (
        <EmptyState icon="funnel-outline" title="No rows match" detail="Try fewer conditions.">
          <Button label="Show all rows" onPress={onClearFilters} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="list-outline"
          title={`No ${subject} yet`}
          detail={isEditable ? 'Add the first one, or choose other types.' : 'Choose other types.'}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
