import { useEffect } from 'react';

import {
  analyzeGap,
  findGapViewId,
  type GapAnalysis,
  type GapStatus,
} from '../../analysis/gaps/analyzeGap';
import { useEditor, useEditorState } from '../../context/editorContext';
import {
  getElementNodes,
  getRelationshipConnections,
  getViewNodes,
} from '../../model/queries/queries';
import { useCanvasHandle } from '../editor/canvasHandleContext';

/**
 * Brings the diagram for `status` on screen, whenever that or the two scopes change. Returns the function
 * that shows one of its concepts. A retired item keeps its id from the baseline as a ghost on the target.
 */
export function useGapReveal(gap: GapAnalysis, status: GapStatus): (conceptId: string) => void {
  const { baselineId, targetId } = gap;
  const editor = useEditor();
  const canvasHandle = useCanvasHandle();
  const isTargetShown = useEditorState((state) => state.activeViewId === targetId);

  useEffect(() => {
    const { model, activeViewId, setActiveView, setSelection, requestReveal } = editor.getState();
    const currentGap = analyzeGap(model, { baselineId, targetId });
    const viewId = findGapViewId(model, currentGap, status, activeViewId);
    const ids = new Set<string | undefined>(currentGap.idsByStatus[status]);
    const nodes = getViewNodes(model, viewId).filter(({ elementId }) => ids.has(elementId));
    setActiveView(viewId);
    setSelection([]);
    if (viewId !== targetId && nodes.length > 0) requestReveal(nodes.map(({ id }) => id));
  }, [editor, baselineId, targetId, status]);

  // The canvas has the ghosts only once it has rendered the target view.
  useEffect(() => {
    if (isTargetShown) canvasHandle.current?.zoomToFit();
  }, [canvasHandle, baselineId, targetId, isTargetShown]);

  return (conceptId) => {
    const { model, activeViewId, ...actions } = editor.getState();
    actions.setActiveView(findGapViewId(model, gap, status, activeViewId));
    if (status !== 'retired' || !model.views.has(targetId)) return actions.revealRecord(conceptId);
    const items = [
      ...getElementNodes(model, conceptId),
      ...getRelationshipConnections(model, conceptId),
    ];
    actions.setSelection([conceptId]);
    actions.requestReveal(items.map(({ id }) => id));
  };
}
