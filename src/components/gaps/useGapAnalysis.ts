import { useMemo } from 'react';

import {
  analyzeGap,
  GAP_STATUSES,
  type GapAnalysis,
  type GapStatus,
} from '../../analysis/gaps/analyzeGap';
import { resolveScopes } from '../../analysis/gaps/gapScopes';
import type { Mark, Marks } from '../../canvas/marks';
import { useEditorState } from '../../context/editorContext';
import { addRetiredItems } from '../../layout/retiredItems';
import type { Model } from '../../model/records';
import { isPanelShown } from '../../stores/editor/workspaceStore';
import { useWorkspaceState } from '../editor/workspace/workspaceContext';
import { CHANGE_MARKS } from '../review/reviewMarks';

export const GAP_MARKS: Record<GapStatus, Mark> = {
  new: CHANGE_MARKS.added,
  retired: CHANGE_MARKS.deleted,
  kept: { tone: 'selectionStroke', badge: '=' },
};

function useShownModel(): Model | undefined {
  const isShown = useWorkspaceState((state) => isPanelShown(state, 'gap'));
  return useEditorState((state) => (isShown ? state.model : undefined));
}

/** The analysis that its panel shows. Undefined while that is closed, or with nothing to compare. */
export function useGapAnalysis(): GapAnalysis | undefined {
  const model = useShownModel();
  const chosenScopes = useWorkspaceState((state) => state.gapScopes);
  return useMemo(() => {
    const scopes = model && resolveScopes(model, chosenScopes);
    return scopes && analyzeGap(model, scopes);
  }, [model, chosenScopes]);
}

/** As in a comparison, only changed elements get a sign. Around two plateaus, what neither holds is dimmed. */
function buildGapMarks(model: Model, gap: GapAnalysis): Marks {
  const byId = new Map<string, Mark>();
  for (const id of [gap.baselineId, gap.targetId]) byId.set(id, { tone: GAP_MARKS.kept.tone });
  for (const status of GAP_STATUSES) {
    const mark = GAP_MARKS[status];
    for (const id of gap.idsByStatus[status])
      byId.set(
        id,
        model.elements.has(id) && status !== 'kept'
          ? mark
          : { tone: mark.tone, isDimmed: mark.isDimmed },
      );
  }
  return { byId, isRestDimmed: !model.views.has(gap.baselineId) };
}

/** The marks, and on the target of two views a model whose ghosts are what is retired. */
export function useGapOverlay(): { marks: Marks; ghostModel?: Model } | undefined {
  const model = useShownModel();
  const gap = useGapAnalysis();
  const isTargetShown = useEditorState((state) => state.activeViewId === gap?.targetId);
  return useMemo(
    () =>
      model &&
      gap && {
        marks: buildGapMarks(model, gap),
        ghostModel: isTargetShown ? addRetiredItems(model, gap) : undefined,
      },
    [model, gap, isTargetShown],
  );
}
