import { useFeedback } from '../../../../hooks/useFeedback';
import { planDeletion } from '../../../../model/editing/deletion';
import { getAffectedIds } from '../../../../model/editing/operation';
import { getConceptId } from '../../../../model/queries/queries';
import { buildMenuItems, type Action, type ActionState } from '../action';
import { useDeletion } from '../useDeletion';
import { hasSelectedItems } from './selectionQueries';

function hasSelectedConcepts({ model, selectedIds }: ActionState): boolean {
  return selectedIds.some((id) => getConceptId(model, id) !== undefined);
}

export function useDeletionActions() {
  const { showMenu } = useFeedback();
  const deletion = useDeletion();
  const removeFromView = {
    title: 'Remove from view',
    icon: 'eye-off-outline',
    isEdit: true,
    isAvailable: hasSelectedConcepts,
    run: ({ selectedIds }) => deletion.removeFromView(selectedIds),
  } satisfies Action;
  const deleteFromModel = {
    title: 'Delete from model',
    icon: 'trash-outline',
    isEdit: true,
    isDestructive: true,
    isAvailable: hasSelectedConcepts,
    run: ({ selectedIds }) => deletion.deleteFromModel(selectedIds),
  } satisfies Action;

  return {
    removeFromView,
    deleteFromModel,
    delete: {
      title: 'Delete',
      icon: 'trash-outline',
      shortcut: { key: 'Backspace' },
      isEdit: true,
      isDestructive: true,
      isAvailable: hasSelectedItems,
      // What other views also show can leave this view alone, so the user chooses.
      run(state, anchor) {
        const { model, activeViewId, selectedIds } = state;
        const operation = planDeletion(model, activeViewId, selectedIds);
        if (getAffectedIds(operation, 'otherViewsChanged').length === 0)
          return deleteFromModel.run(state);
        const choices = [removeFromView, deleteFromModel];
        showMenu({ anchor, items: buildMenuItems([choices], state, ({ run }) => run(state)) });
      },
    },
  } satisfies Record<string, Action>;
}
