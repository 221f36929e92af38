import { useEditor } from '../../../context/editorContext';
import type { Point } from '../../../geometry/bounds';
import { findFreeCenter } from '../../../layout/placement';
import {
  buildCreateNodeCommands,
  isNamedType,
  type NodeType,
} from '../../../model/editing/creation';
import { useCanvasHandle } from '../canvasHandleContext';
import { useConnecting } from '../connecting/useConnecting';
import { useExecuteAll } from './useExecuteAll';
import { useWorkspace } from '../workspace/workspaceContext';

/** Creates a node and opens the inline editor on it. */
export function useNodeCreation() {
  const editor = useEditor();
  const canvasHandle = useCanvasHandle();
  const { startTextEdit, finishTextEdit } = useWorkspace().getInitialState();
  const { executeAll } = useExecuteAll();
  const { offerNestingRelationship } = useConnecting();

  function startNaming(type: NodeType, nodeId: string): void {
    if (isNamedType(type)) return startTextEdit(nodeId, 'name');
    editor.getState().setSelection([nodeId]);
    editor.getState().requestReveal([nodeId]);
  }

  function createNode(type: NodeType, center: Point, targetId?: string): void {
    finishTextEdit();
    const { model, activeViewId: viewId } = editor.getState();
    const { commands, nodeId, parentId } = buildCreateNodeCommands(model, type, {
      viewId,
      center,
      targetId,
    });
    if (!executeAll(commands)) return;
    editor.getState().setSelection([nodeId]);
    if (parentId === undefined) startNaming(type, nodeId);
    else offerNestingRelationship([nodeId], parentId, () => startNaming(type, nodeId));
  }

  return {
    /** Does nothing when `windowPoint` is over a panel. */
    createAtWindowPoint(type: NodeType, windowPoint: Point): void {
      const canvas = canvasHandle.current;
      const center = canvas?.toCanvasPoint(windowPoint);
      if (center) createNode(type, center, canvas?.findContainerAt(center));
    },

    createInFreeSpace(type: NodeType): void {
      const visibleBounds = canvasHandle.current?.getVisibleBounds();
      if (!visibleBounds) return;
      const { model, activeViewId } = editor.getState();
      createNode(type, findFreeCenter(model, activeViewId, type, visibleBounds));
    },
  };
}
