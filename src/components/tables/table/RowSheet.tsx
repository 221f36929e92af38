import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ResolvedColumn } from '../../../analysis/tables/buildTable';
import { getMaxCellLength, isColumnEditable } from '../../../analysis/tables/cellEditing';
import { createCellReader } from '../../../analysis/tables/columns';
import { useEditorState } from '../../../context/editorContext';
import { getElementDisplayName } from '../../../model/queries/queries';
import type { Element } from '../../../model/records';
import { isEditingCell, type CellDraftStore } from '../../../stores/editor/cellDraftStore';
import { SPACING } from '../../../theme/tokens';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useShowDetails } from '../useShowDetails';
import { ValueSuggestions } from './ValueSuggestions';

interface CellFieldProps {
  element: Element;
  column: ResolvedColumn;
  draft: CellDraftStore;
}

function CellField({
  element,
  column: { definition: column, title, parser },
  draft,
}: CellFieldProps) {
  const cell = { elementId: element.id, column };
  const storedText = useEditorState(({ model }) => createCellReader(model, column)(element));
  const draftText = useStore(draft, (state) =>
    isEditingCell(state, cell) ? state.text : undefined,
  );

  // Return commits the draft, and a field that keeps the focus starts another by typing.
  function startEdit(): void {
    if (!isEditingCell(draft.getState(), cell)) draft.getState().startEdit(cell);
  }

  return (
    <>
      <TextField
        label={title}
        value={draftText ?? storedText}
        maxLength={getMaxCellLength(column, storedText)}
        multiline={column.kind === 'description' || storedText.includes('\n')}
        keyboardType={parser.kind === 'text' ? 'default' : 'numbers-and-punctuation'}
        returnKeyType="done"
        onFocus={startEdit}
        onChangeText={(text) => {
          startEdit();
          draft.getState().setText(text);
        }}
        onSubmitEditing={draft.getState().commitEdit}
      />
      {draftText !== undefined && <ValueSuggestions {...{ draft, column }} />}
    </>
  );
}

interface RowSheetProps {
  elementId: string;
  columns: readonly ResolvedColumn[];
  draft: CellDraftStore;
  onSelect(): void;
  onClose(): void;
}

/** One row of a narrow table, with a field per editable column. */
export function RowSheet({ elementId, columns, draft, onSelect, onClose }: RowSheetProps) {
  const element = useEditorState(({ model }) => model.elements.get(elementId));
  const showDetails = useShowDetails();
  if (!element) return null;

  function closeSheet(nextAction?: () => void): void {
    draft.getState().commitEdit();
    onClose();
    nextAction?.();
  }

  return (
    <Sheet title={getElementDisplayName(element)} closeLabel="Done" onClose={() => closeSheet()}>
      {columns
        .filter(({ definition }) => isColumnEditable(definition))
        .map((column) => (
          <CellField key={column.key} {...{ element, column, draft }} />
        ))}
      <View style={styles.actions}>
        <Button
          label="Select"
          icon="checkmark-circle-outline"
          style={styles.action}
          onPress={() => closeSheet(onSelect)}
        />
        <Button
          label="Details"
          icon="information-circle-outline"
          style={styles.action}
          onPress={() => closeSheet(() => showDetails(elementId))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
  action: { flex: 1 },
});
