import { useExecute } from '../../../../hooks/useExecute';
import { getOutermostNodes } from '../../../../model/editing/arrangement';
import type { MenuItem } from '../../../../stores/app/feedbackStore';
import type { Action } from '../action';
import { getArrangeMenuItems } from './arrangeMenuItems';

export function useArrangementActions(getLayoutItems: () => MenuItem[]) {
  const execute = useExecute();
  return {
    snap: {
      title: 'Snap',
      icon: 'magnet-outline',
      isEdit: true,
      isActive: ({ model }) => model.canvas.snapToGrid,
      run: ({ model }) =>
        execute([{ type: 'updateCanvas', fields: { snapToGrid: !model.canvas.snapToGrid } }]),
    },
    layout: {
      title: 'Auto-layout',
      icon: 'git-network-outline',
      isEdit: true,
      getMenuItems: getLayoutItems,
    },
    arrange: {
      title: 'Align',
      icon: 'grid-outline',
      isEdit: true,
      isAvailable: ({ model, selectedIds }) => getOutermostNodes(model, selectedIds).length > 1,
      getMenuItems: ({ model, selectedIds }) =>
        getArrangeMenuItems(model, getOutermostNodes(model, selectedIds), execute),
    },
  } satisfies Record<string, Action>;
}
