import { useEditor } from '../../../context/editorContext';
import type { Point } from '../../../geometry/bounds';
import { findFreeCenter } from '../../../layout/placement';
import {
  buildConnectCommands,
  getConceptEnds,
  reverseEnds,
} from '../../../model/editing/connecting';
import {
  buildCreateNodeCommands,
  isNamedType,
  type NodeType,
} from '../../../model/editing/creation';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { useCanvasHandle } from '../canvasHandleContext';
import { useConnecting } from '../connecting/useConnecting';
import { useExecuteAll } from './useExecuteAll';
import { useWorkspace } from '../workspace/workspaceContext';

/** Creates a node and opens the inline editor on it. */
export function useNodeCreation() {
  const editor = useEditor();
  const canvasHandle = useCanvasHandle();
  const { startTextEdit, finishTextEdit } = useWorkspace().getInitialState();
  const { previewAll, executeAll } = useExecuteAll();
  const { offerNestingRelationship, pickRelationship } = useConnecting();

  function planNode(type: NodeType, center: Point, targetId: string | undefined) {
    finishTextEdit();
    const { model, activeViewId: viewId } = editor.getState();
    return buildCreateNodeCommands(model, type, { viewId, center, targetId });
  }

  function startNaming(type: NodeType, nodeId: string): void {
    if (isNamedType(type)) return startTextEdit(nodeId, 'name');
    editor.getState().setSelection([nodeId]);
    editor.getState().requestReveal([nodeId]);
  }

  function createNode(type: NodeType, center: Point, targetId?: string): void {
    const { commands, nodeId, parentId } = planNode(type, center, targetId);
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

    /** Asks for the relationship, then creates it and the node as one undo step. */
    createConnected(type: NodeType, sourceId: string, center: Point): void {
      const { commands, nodeId } = planNode(
        type,
        center,
        canvasHandle.current?.findContainerAt(center),
      );
      const model = previewAll(commands);
      if (!model) return;
      const ends = { sourceId, targetId: nodeId };
      const connect = (relationshipType?: RelationshipType, isReversed = false) => {
        const viewId = editor.getState().activeViewId;
        const connection = buildConnectCommands(
          model,
          viewId,
          isReversed ? reverseEnds(ends) : ends,
          relationshipType,
        );
        if (executeAll([...commands, ...connection.commands])) startNaming(type, nodeId);
      };
      const conceptEnds = getConceptEnds(model, ends);
      if (conceptEnds) pickRelationship(model, conceptEnds, connect, 'list');
      else connect();
    },
  };
}
