import { useStores } from '../../../../context/appContext';
import { useExecute } from '../../../../hooks/useExecute';
import { useFeedback } from '../../../../hooks/useFeedback';
import {
  buildAnnotationCommands,
  type Annotation,
} from '../../../../model/editing/annotationCreation';
import {
  buildAppearanceCommands,
  buildResetStyleCommands,
  copyItemStyle,
} from '../../../../model/editing/appearanceEditing';
import { getSortedViews } from '../../../../model/queries/queries';
import type { Action, ActionState } from '../action';
import { getSingleItemId, hasSelectedItems, hasSingleItem } from './selectionQueries';

export function useAppearanceActions() {
  const { clipboard } = useStores();
  const execute = useExecute();
  const { showToast } = useFeedback();

  function addAnnotation(state: ActionState, annotation: Annotation): void {
    const { commands, nodeId } = buildAnnotationCommands(
      state.model,
      state.activeViewId,
      annotation,
    );
    if (!execute(commands).model.nodes.has(nodeId)) return;
    state.setSelection([nodeId]);
    state.requestReveal([nodeId]);
  }

  return {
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
    addTitle: {
      title: 'Add a title',
      icon: 'text-outline',
      isEdit: true,
      run: (state) => addAnnotation(state, { kind: 'title' }),
    },
    addLegend: {
      title: 'Add a legend',
      icon: 'list-outline',
      isEdit: true,
      run: (state) => addAnnotation(state, { kind: 'legend' }),
    },
    addViewLink: {
      title: 'Add a link to a view',
      icon: 'open-outline',
      isEdit: true,
      isAvailable: ({ model }) => model.views.size > 1,
      getMenuItems: (state) =>
        getSortedViews(state.model)
          .filter(({ id }) => id !== state.activeViewId)
          .map(({ id, name }) => ({
            label: name,
            onPress: () => addAnnotation(state, { kind: 'viewLink', referencedViewId: id }),
          })),
    },
  } satisfies Record<string, Action>;
}
