import { useStores } from '../../../../context/appContext';
import { useFeedback } from '../../../../hooks/useFeedback';
import { listMergeableIds } from '../../../../model/editing/elementMerge';
import { useElementMerge } from '../../../records/useElementMerge';
import type { Action } from '../action';

export function useMergeActions() {
  const { imports } = useStores();
  const { openUpgrade } = useFeedback();
  const listMergeItems = useElementMerge();
  return {
    updateFromFile: {
      title: 'Update from file',
      icon: 'git-merge-outline',
      isLocked: ({ tier }) => tier === 'free',
      run: ({ tier, model }) =>
        tier === 'free' ? openUpgrade() : imports.getState().pickAndMerge(model.canvas.id),
    },
    mergeElements: {
      title: 'Merge into one',
      icon: 'git-merge-outline',
      isEdit: true,
      isAvailable: ({ model, selectedIds }) => listMergeableIds(model, selectedIds).length > 0,
      getMenuItems: ({ model, selectedIds }) =>
        listMergeItems(listMergeableIds(model, selectedIds)),
    },
  } satisfies Record<string, Action>;
}
