import { useEditor, useEditorState } from '../../context/editorContext';
import { getCenter } from '../../geometry/bounds';
import { useShowRejection } from '../../hooks/useExecute';
import { getAppearances } from '../../model/wording/recordSummary';
import { canEdit } from '../../stores/editor/editorStore';
import { showInEditor } from '../../stores/editor/showInEditor';
import { useCanvasHandle } from '../editor/canvasHandleContext';

/** Puts existing elements and relationships on the active view, and selects them. */
export function useShowOnView(): (conceptIds: readonly string[]) => Promise<void> {
  const editor = useEditor();
  const showRejection = useShowRejection();
  const canvasRef = useCanvasHandle();
  return async (conceptIds) => {
    const visibleBounds = canvasRef.current?.getVisibleBounds();
    const near = visibleBounds && getCenter(visibleBounds);
    const rejection = await showInEditor(editor, conceptIds, near);
    if (rejection) showRejection(rejection);
  };
}

/** True for an element or relationship that the active view lacks, while the canvas can be edited. */
export function useCanShowOnView(recordId: string): boolean {
  return useEditorState((state) => {
    const { model, activeViewId } = state;
    const isConcept = model.elements.has(recordId) || model.relationships.has(recordId);
    return (
      canEdit(state) &&
      isConcept &&
      !getAppearances(model, recordId).some(({ viewId }) => viewId === activeViewId)
    );
  });
}
