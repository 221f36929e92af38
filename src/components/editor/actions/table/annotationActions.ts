import { useExecute } from '../../../../hooks/useExecute';
import {
  buildAnnotationCommands,
  type Annotation,
} from '../../../../model/editing/annotationCreation';
import { getSortedViews } from '../../../../model/queries/queries';
import type { Action, ActionState } from '../action';

export function useAnnotationActions() {
  const execute = useExecute();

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
