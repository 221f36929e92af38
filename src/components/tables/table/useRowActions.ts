import { buildCellCommands } from '../../../analysis/tables/cellEditing';
import { addColumn } from '../../../analysis/tables/queryEditing';
import { useEditor } from '../../../context/editorContext';
import type { Bounds } from '../../../geometry/bounds';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { planDeletion } from '../../../model/editing/deletion';
import { planElementMerge } from '../../../model/editing/elementMerge';
import { collectProperties } from '../../../model/editing/propertyEditing';
import {
  getAttachedRelationships,
  getElementDisplayName,
  getSortedViews,
  getViewDisplayName,
} from '../../../model/queries/queries';
import type { SavedElementTable } from '../../../model/savedTable';
import { formatCount } from '../../../model/wording/wording';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { useViewActions } from '../../browse/useViewActions';
import { useWorkspace } from '../../editor/workspace/workspaceContext';
import { useShowOnView } from '../../records/useShowOnView';
import { useTableOperation } from '../useTableOperation';

/** What can be done to the selected rows, `elementIds`. */
export function useRowActions(table: SavedElementTable, elementIds: readonly string[]) {
  const editor = useEditor();
  const { closeTable, showTable } = useWorkspace().getInitialState();
  const execute = useExecute();
  const runOperation = useTableOperation();
  const showOnView = useShowOnView();
  const showUndoToast = useUndoToast();
  const { addView } = useViewActions();
  const { requestProperty, showMenu, showToast } = useFeedback();
  const countText = formatCount(elementIds.length, 'element');

  function showOnActiveView(): Promise<void> {
    closeTable();
    return showOnView(elementIds);
  }

  return {
    /** The table gains the property's column in the same undo step. */
    async setProperty(): Promise<void> {
      const answer = await requestProperty({
        ownerCount: elementIds.length,
        ownProperties: [],
        knownProperties: collectProperties(editor.getState().model),
      });
      if (typeof answer !== 'object') return;
      const { model } = editor.getState();
      const column = { kind: 'property', name: answer.name.trim() } as const;
      const commands = elementIds.flatMap((id) =>
        buildCellCommands(model, id, column, answer.value),
      );
      const { stepId } = execute([
        ...commands,
        { type: 'saveTable', table: addColumn(table, column) },
      ]);
      if (!stepId) return;
      showTable({ id: table.id });
      showUndoToast(stepId, { tone: 'success', title: `Set ${column.name} on ${countText}` });
    },

    chooseView(anchor: Bounds | undefined): void {
      const { model, setActiveView } = editor.getState();
      const newViewItem: MenuItem = {
        label: 'New view',
        icon: 'add',
        onPress: async () => (await addView()) && showOnActiveView(),
      };
      const viewItems = getSortedViews(model).map((view, index) => ({
        label: getViewDisplayName(view),
        hasDividerAbove: index === 0,
        onPress() {
          setActiveView(view.id);
          void showOnActiveView();
        },
      }));
      showMenu({ anchor, items: [newViewItem, ...viewItems] });
    },

    chooseKeptElement(anchor: Bounds | undefined): void {
      const { model } = editor.getState();
      const elements = elementIds.flatMap((id) => model.elements.get(id) ?? []);
      if (new Set(elements.map(({ type }) => type)).size > 1)
        return showToast({
          tone: 'warning',
          title: 'These elements have different types',
          detail: 'Select elements of one type to merge them.',
        });
      const items = elements.map((kept) => {
        const name = getElementDisplayName(kept);
        const duplicateIds = elementIds.filter((id) => id !== kept.id);
        return {
          label: `Keep “${name}”`,
          detail: formatCount(getAttachedRelationships(model, kept.id).length, 'relationship'),
          onPress: () =>
            runOperation(
              (current, viewId) => planElementMerge(current, viewId, kept.id, duplicateIds),
              `Merged ${countText} into “${name}”`,
            ),
        };
      });
      showMenu({ anchor, items });
    },

    deleteElements: () =>
      runOperation(
        (model, viewId) => planDeletion(model, viewId, elementIds),
        `Deleted ${countText}`,
      ),
  };
}
