import { Keyboard } from 'react-native';

import { getCellText, type Table, type TableRow } from '../../../analysis/tables/buildTable';
import {
  buildCellCommands,
  getMaxCellLength,
  isColumnEditable,
} from '../../../analysis/tables/cellEditing';
import { useEditor } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { getElementDisplayName } from '../../../model/queries/queries';
import type { CellDraftStore } from '../../../stores/editor/cellDraftStore';
import { canEdit } from '../../../stores/editor/editorStore';
import { useShowDetails } from '../useShowDetails';

export function useCellEditing(table: Table, draft: CellDraftStore) {
  const editor = useEditor();
  const execute = useExecute();
  const showDetails = useShowDetails();
  const { requestText } = useFeedback();

  /** Edits the cell in place. A text of several lines gets a dialog, and any other cell the details. */
  async function openCell(row: TableRow, columnIndex: number): Promise<void> {
    const elementId = row.element.id;
    const { definition: column, title = '' } = table.columns[columnIndex] ?? {};
    if (!column || !isColumnEditable(column) || !canEdit(editor.getState()))
      return showDetails(elementId);
    const initialValue = getCellText(row, columnIndex);
    if (!initialValue.includes('\n')) return draft.getState().startEdit({ elementId, column });

    draft.getState().commitEdit();
    const text = await requestText({
      title: getElementDisplayName(row.element),
      label: title,
      initialValue,
      confirmLabel: 'Done',
      maxLength: getMaxCellLength(column, initialValue),
      isMultiline: true,
    });
    if (text !== undefined)
      execute(buildCellCommands(editor.getState().model, elementId, column, text));
  }

  return {
    openCell,

    /** Moves down the column, to the row that was next before the edit could reorder them. */
    submitCell(rowIndex: number, columnIndex: number): void {
      const nextRow = table.rows[rowIndex + 1];
      if (nextRow) return void openCell(nextRow, columnIndex);
      draft.getState().commitEdit();
      Keyboard.dismiss();
    },
  };
}
