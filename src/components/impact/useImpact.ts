import { useMemo } from 'react';

import { traceImpact, type Impact } from '../../analysis/impact/traceImpact';
import type { Marks } from '../../canvas/marks';
import { useEditorState } from '../../context/editorContext';
import { isPanelShown } from '../../stores/editor/workspaceStore';
import { useWorkspaceState } from '../editor/workspace/workspaceContext';
import { buildImpactMarks } from './impactMarks';

/** The impact that its panel shows. Undefined while that is closed, or once the subject is deleted. */
export function useImpact(): Impact | undefined {
  const subjectId = useWorkspaceState((state) =>
    isPanelShown(state, 'impact') ? state.impactSubjectId : undefined,
  );
  const rule = useWorkspaceState((state) => state.impactRule);
  const model = useEditorState((state) => (subjectId === undefined ? undefined : state.model));
  return useMemo(
    () =>
      subjectId !== undefined && model?.elements.has(subjectId)
        ? traceImpact(model, subjectId, rule)
        : undefined,
    [model, subjectId, rule],
  );
}

export function useImpactMarks(): Marks | undefined {
  const impact = useImpact();
  const model = useEditorState((state) => impact && state.model);
  const viewId = useEditorState((state) => impact && state.activeViewId);
  return useMemo(
    () => (impact && model && viewId !== undefined ? buildImpactMarks(model, viewId, impact) : undefined),
    [model, viewId, impact],
  );
}
