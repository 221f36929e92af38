import { useStores } from '../../../../context/appContext';
import { useExecute } from '../../../../hooks/useExecute';
import { useFeedback } from '../../../../hooks/useFeedback';
import {
  buildAppearanceCommands,
  buildResetStyleCommands,
  copyItemStyle,
} from '../../../../model/editing/appearanceEditing';
import { buildMenuItems, type Action } from '../action';
import {
  getSelectedNodeIds,
  getSingleItemId,
  hasSelectedItems,
  hasSelectedNodes,
  hasSingleItem,
} from './selectionQueries';

export function useAppearanceActions() {
  const { clipboard } = useStores();
  const execute = useExecute();
  const { showToast } = useFeedback();

  const actions = {
    copyStyle: {
      title: 'Copy style',
      icon: 'eyedrop-outline',
      isEdit: true,
      isAvailable: hasSingleItem,
      run(state) {
        const itemId = getSingleItemId(state);
        if (itemId === undefined) return;
        clipboard.setState({ style: copyItemStyle(state.model, itemId) });
        showToast({
          tone: 'success',
          title: 'Style copied',
          detail: 'Select other items and choose Paste style.',
        });
      },
    },
    pasteStyle: {
      title: 'Paste style',
      icon: 'color-fill-outline',
      isEdit: true,
      isAvailable: (state) => hasSelectedItems(state) && clipboard.getState().style !== undefined,
      run: ({ model, selectedIds }) =>
        execute(buildAppearanceCommands(model, selectedIds, clipboard.getState().style ?? {})),
    },
    resetStyle: {
      title: 'Reset style',
      icon: 'refresh-outline',
      isEdit: true,
      isAvailable: hasSelectedItems,
      run: ({ model, selectedIds }) => execute(buildResetStyleCommands(model, selectedIds)),
    },
    bringToFront: {
      title: 'Bring to front',
      icon: 'arrow-up-circle-outline',
      isEdit: true,
      isAvailable: hasSelectedNodes,
      run: (state) =>
        execute([{ type: 'reorderNodes', ids: getSelectedNodeIds(state), placement: 'front' }]),
    },
    sendToBack: {
      title: 'Send to back',
      icon: 'arrow-down-circle-outline',
      isEdit: true,
      isAvailable: hasSelectedNodes,
      run: (state) =>
        execute([{ type: 'reorderNodes', ids: getSelectedNodeIds(state), placement: 'back' }]),
    },
  } satisfies Record<string, Action>;

  const styleAndOrder = {
    title: 'Style and order',
    icon: 'color-palette-outline',
    isEdit: true,
    isAvailable: hasSelectedItems,
    getMenuItems: (state) =>
      buildMenuItems<(typeof actions)[keyof typeof actions]>(
        [
          [actions.copyStyle, actions.pasteStyle, actions.resetStyle],
          [actions.bringToFront, actions.sendToBack],
        ],
        state,
        ({ run }) => run(state),
      ),
  } satisfies Action;

  return { ...actions, styleAndOrder };
}
