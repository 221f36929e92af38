import { useMemo } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { collectKnownValues } from '../../../analysis/tables/cellEditing';
import { useEditorState } from '../../../context/editorContext';
import { getSuggestions } from '../../../model/editing/propertyEditing';
import type { TableColumn } from '../../../model/savedTable';
import { truncateText } from '../../../model/wording/wording';
import type { CellDraftStore } from '../../../stores/editor/cellDraftStore';
import { SPACING } from '../../../theme/tokens';
import { Button } from '../../ui/Button';

const MAX_LABEL_LENGTH = 40;

interface ValueSuggestionsProps {
  draft: CellDraftStore;
  column: TableColumn;
}

/** The values that other elements have for the property being edited. */
export function ValueSuggestions({ draft, column }: ValueSuggestionsProps) {
  const model = useEditorState((state) => state.model);
  const { text, typedText = '', setText, commitEdit } = useStore(draft);
  const knownValues = useMemo(() => collectKnownValues(model, column), [model, column]);
  const suggestions = getSuggestions(
    knownValues.filter((value) => value !== text),
    typedText,
  );
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {suggestions.map((value) => (
        <Button
          key={value}
          variant="tinted"
          label={truncateText(value, MAX_LABEL_LENGTH)}
          aria-label={`Use ${value}`}
          onPress={() => {
            setText(value);
            commitEdit();
            Keyboard.dismiss();
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
