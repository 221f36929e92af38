import { useEditor } from '../../context/editorContext';
import { getCenter } from '../../geometry/bounds';
import { useExecute } from '../../hooks/useExecute';
import { buildPlacementCommands } from '../../layout/placement';
import { useCanvasHandle } from '../editor/canvasHandleContext';

/** Puts an existing element on the active view with its relationships to what is there, and selects it. */
export function usePlaceElement(): (elementId: string) => void {
  const editor = useEditor();
  const execute = useExecute();
  const canvasRef = useCanvasHandle();
  return (elementId) => {
    const { model, activeViewId, revealRecord } = editor.getState();
    const visibleBounds = canvasRef.current?.getVisibleBounds();
    const near = visibleBounds && getCenter(visibleBounds);
    const { stepId } = execute(buildPlacementCommands(model, activeViewId, [elementId], { near }));
    if (stepId !== undefined) revealRecord(elementId);
  };
}
