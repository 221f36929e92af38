import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildCellCommands } from '../../analysis/tables/cellEditing';
import { createCellReader } from '../../analysis/tables/columns';
import { isSameColumn } from '../../analysis/tables/queryEditing';
import type { TableColumn } from '../../model/savedTable';
import type { EditorState, EditorStore } from './editorStore';

interface CellAddress {
  elementId: string;
  column: TableColumn;
}

/** The table cell that is being typed in. It outlasts its input, which unmounts when it is scrolled away. */
interface CellDraftState {
  cell?: CellAddress;
  text: string;
  /** Undefined until the user types. */
  typedText?: string;
  /** Commits the previous cell first. */
  startEdit(cell: CellAddress): void;
  setText(text: string): void;
  commitEdit(): void;
  cancelEdit(): void;
}

export type CellDraftStore = StoreApi<CellDraftState>;

export function isEditingCell(
  { cell }: CellDraftState,
  { elementId, column }: CellAddress,
): boolean {
  return cell?.elementId === elementId && isSameColumn(column, cell.column);
}

export function createCellDraftStore(
  editor: EditorStore,
  execute: EditorState['execute'],
): CellDraftStore {
  let unregisterTextInput: (() => void) | undefined;

  return createStore<CellDraftState>((set, get) => ({
    text: '',

    startEdit(cell) {
      get().commitEdit();
      const { model, registerTextInput } = editor.getState();
      const element = model.elements.get(cell.elementId);
      if (!element) return;
      set({ cell, text: createCellReader(model, cell.column)(element) });
      unregisterTextInput = registerTextInput({ commit: get().commitEdit });
    },

    setText: (text) => set({ text, typedText: text }),

    commitEdit() {
      const { cell, typedText, cancelEdit } = get();
      cancelEdit();
      if (cell && typedText !== undefined)
        execute(buildCellCommands(editor.getState().model, cell.elementId, cell.column, typedText));
    },

    cancelEdit() {
      unregisterTextInput?.();
      set({ cell: undefined, typedText: undefined });
    },
  }));
}
