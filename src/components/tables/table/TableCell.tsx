import { useStore } from 'zustand';

import type { ResolvedColumn } from '../../../analysis/tables/buildTable';
import { getMaxCellLength } from '../../../analysis/tables/cellEditing';
import { getElementDisplayName } from '../../../model/queries/queries';
import type { Element } from '../../../model/records';
import { isEditingCell, type CellDraftStore } from '../../../stores/editor/cellDraftStore';
import { createStyleHook } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { AppTextInput } from '../../ui/AppTextInput';
import { Touchable } from '../../ui/Touchable';
import { CellValue } from './CellValue';
import { isRightAligned } from './columnLayout';

interface TableCellProps {
  element: Element;
  column: ResolvedColumn;
  text: string;
  draft: CellDraftStore;
  onPress(): void;
  onSubmit(): void;
}

function CellInput({ element, column, text, draft, onSubmit }: TableCellProps) {
  const styles = useStyles();
  const draftText = useStore(draft, (state) => state.text);
  return (
    <AppTextInput
      aria-label={`Edit ${column.title} of ${getElementDisplayName(element)}`}
      autoFocus
      selectTextOnFocus
      autoCorrect={column.definition.kind === 'description'}
      value={draftText}
      maxLength={getMaxCellLength(column.definition, text)}
      keyboardType={column.parser.kind === 'text' ? 'default' : 'numbers-and-punctuation'}
      returnKeyType="next"
      submitBehavior="submit"
      style={[styles.input, isRightAligned(column) && styles.rightText]}
      onChangeText={draft.getState().setText}
      onSubmitEditing={onSubmit}
    />
  );
}

/** A cell's value, or its input while it is being edited. */
export function TableCell(props: TableCellProps) {
  const { element, column, text, draft, onPress } = props;
  const styles = useStyles();
  const isEditing = useStore(draft, (state) =>
    isEditingCell(state, { elementId: element.id, column: column.definition }),
  );
  if (isEditing) return <CellInput {...props} />;
  const name = getElementDisplayName(element);
  return (
    <Touchable
      aria-label={
        column.definition.kind === 'name' ? name : `${column.title} of ${name}: ${text || 'empty'}`
      }
      style={[styles.cell, isRightAligned(column) && styles.rightAligned]}
      onPress={onPress}
    >
      <CellValue {...{ column, text }} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  rightAligned: { justifyContent: 'flex-end' },
  input: {
    flex: 1,
    paddingHorizontal: SPACING.md - 2,
    borderWidth: 2,
    borderRadius: RADIUS.sm,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceBackground,
  },
  rightText: { textAlign: 'right' },
}));
