import { useStores } from '../../../../context/appContext';
import { useEditor } from '../../../../context/editorContext';
import type { MenuItem } from '../../../../stores/app/feedbackStore';
import { getOpenTable } from '../../../../stores/editor/openTable';
import { useSpreadsheetExport } from '../../../rows/useSpreadsheetExport';
import type { Action, ActionState } from '../action';

const EXPORT_ITEMS = [
  { format: 'xlsx', label: 'Excel workbook', detail: 'An .xlsx file', icon: 'grid-outline' },
  { format: 'csv', label: 'CSV', detail: 'Plain text, for any tool', icon: 'document-outline' },
] as const;

export function useSpreadsheetActions() {
  const editor = useEditor();
  const { pickFile, pasteCells } = useStores().rowImports.getInitialState();
  const exportSpreadsheet = useSpreadsheetExport();

  function listImportItems(state: ActionState): MenuItem[] {
    const table = getOpenTable(state);
    const types = table?.kind === 'table' ? table.elementTypes : [];
    const target = { editor, elementType: types.length === 1 ? types[0] : undefined };
    return [
      {
        label: 'Choose a file',
        detail: 'Excel (.xlsx) or CSV',
        icon: 'document-outline',
        onPress: () => void pickFile(target),
      },
      {
        label: 'Paste cells',
        detail: 'Copied in a spreadsheet',
        icon: 'clipboard-outline',
        onPress: () => void pasteCells(target),
      },
    ];
  }

  return {
    importRows: {
      title: 'Import rows',
      icon: 'download-outline',
      isAvailable: ({ isReadOnly }) => !isReadOnly,
      getMenuItems: listImportItems,
    },
    exportTable: {
      title: 'Export',
      icon: 'share-outline',
      isAvailable: (state) => getOpenTable(state) !== undefined,
      getMenuItems(state, anchor) {
        const table = getOpenTable(state);
        if (!table) return [];
        return EXPORT_ITEMS.map(({ format, ...item }) => ({
          ...item,
          isLocked: state.tier === 'free',
          onPress() {
            editor.getState().textInput?.commit();
            void exportSpreadsheet(editor.getState().model, { format, table }, anchor);
          },
        }));
      },
    },
  } satisfies Record<string, Action>;
}
