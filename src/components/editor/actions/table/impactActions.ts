import { groupRelatedElements, type RelatedGroup } from '../../../../analysis/impact/relatedGroups';
import { findRelatedElementIds } from '../../../../model/editing/relatedElements';
import { formatCount } from '../../../../model/wording/wording';
import { isJunctionType } from '../../../../notation/elementTypes';
import type { MenuItem } from '../../../../stores/app/feedbackStore';
import { useShowOnView } from '../../../records/useShowOnView';
import type { Action, ActionState } from '../action';
import { getSelectedElementId, getSelectedNodeIds } from './selectionQueries';

function findRelatedIds(state: ActionState): string[] {
  return findRelatedElementIds(state.model, state.activeViewId, getSelectedNodeIds(state));
}

function getImpactSubjectId(state: ActionState): string | undefined {
  const elementId = getSelectedElementId(state);
  const element = elementId === undefined ? undefined : state.model.elements.get(elementId);
  return element && !isJunctionType(element.type) ? element.id : undefined;
}

export function useImpactActions() {
  const showOnView = useShowOnView();

  function getRelatedItems(state: ActionState): MenuItem[] {
    const { model, activeViewId } = state;
    const selectedElementIds = state.selectedIds.flatMap(
      (id) => model.nodes.get(id)?.elementId ?? [],
    );
    const groups = groupRelatedElements(model, activeViewId, selectedElementIds);
    const sections: RelatedGroup[][] = [
      [{ label: 'All related', elementIds: findRelatedIds(state) }],
      groups.byDirection,
      groups.byRelationship,
    ];
    return sections.flatMap((section, sectionIndex) =>
      section.map(({ label, elementIds }, index) => ({
        label,
        detail: formatCount(elementIds.length, 'element'),
        hasDividerAbove: sectionIndex > 0 && index === 0,
        onPress: () => showOnView(elementIds),
      })),
    );
  }

  return {
    impact: {
      title: 'Impact',
      icon: 'pulse-outline',
      isAvailable: (state) => getImpactSubjectId(state) !== undefined,
      run(state) {
        const subjectId = getImpactSubjectId(state);
        if (subjectId !== undefined) state.workspace.showImpact(subjectId);
      },
    },
    addRelated: {
      title: 'Add related',
      icon: 'git-network-outline',
      isEdit: true,
      isAvailable: (state) => findRelatedIds(state).length > 0,
      getDetail: (state) =>
        `${formatCount(findRelatedIds(state).length, 'element')} not on this view`,
      getMenuItems: getRelatedItems,
    },
  } satisfies Record<string, Action>;
}
