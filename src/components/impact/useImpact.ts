import { useEffect, useMemo } from 'react';

import { prepareImpact } from '../../analysis/impact/prepareImpact';
import { traceImpact, type Impact } from '../../analysis/impact/traceImpact';
import type { Marks } from '../../canvas/marks';
import { useEditor, useEditorState } from '../../context/editorContext';
import { isPanelShown } from '../../stores/editor/workspaceStore';
import { runTaskInSlices, yieldToEventLoop } from '../../tasks/pausableTask';
import { useWorkspaceState } from '../editor/workspace/workspaceContext';
import { buildImpactMarks } from './impactMarks';

/** Indexes the model once the editor is shown, so that the first impact is as fast as later ones. */
export function useImpactPreparation(): void {
  const editor = useEditor();
  useEffect(() => {
    const controller = new AbortController();
    void yieldToEventLoop().then(() =>
      runTaskInSlices(prepareImpact(editor.getState().model), { signal: controller.signal }),
    );
    return () => controller.abort();
  }, [editor]);
}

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
    () =>
      impact && model && viewId !== undefined ? buildImpactMarks(model, viewId, impact) : undefined,
    [model, viewId, impact],
  );
}
