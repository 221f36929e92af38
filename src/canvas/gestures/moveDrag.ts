import { isSamePoint, translateBounds, translatePoint, type Point } from '../../geometry/bounds';
import { snapPoint } from '../../geometry/snapping';
import type { Command } from '../../model/commands/command';
import { followEndNodes } from '../../model/commands/connectionFollowing';
import { collectSubtreeIds } from '../../model/queries/queries';
import type { ViewConnection, ViewNode } from '../../model/records';
import { buildShapes } from '../scene/buildShapes';
import { addDependentConnections } from '../scene/connectionShape';
import type { Scene } from '../scene/scene';
import { compareStacking, type Shape } from '../scene/shapes';
import { EXACT_TOLERANCE, findAlignment } from './alignmentGuides';
import type { Drag, GestureContext } from './gestureContext';
import { findDropParentId, findParentChanges, type NodeMove } from './nesting';

/** In surface points. With Snap on, the grid sets the position and guides do not change it. */
const GUIDE_SNAP_DISTANCE = 5;

/** The shapes that move as one piece, and the connections that must be routed again each frame. */
function partitionAffectedItems({ model, shapes }: Scene, movingIds: ReadonlySet<string>) {
  const isMoving = (id: string | undefined) => id !== undefined && movingIds.has(id);
  const translatedShapes: Shape[] = [];
  const reroutedConnections: ViewConnection[] = [];
  for (const id of addDependentConnections(model, movingIds)) {
    const connection = model.connections.get(id);
    const shape = shapes.get(id);
    if (connection && !(isMoving(connection.sourceId) && isMoving(connection.targetId)))
      reroutedConnections.push(connection);
    else if (shape) translatedShapes.push(shape);
  }
  return { translatedShapes: translatedShapes.sort(compareStacking), reroutedConnections };
}

function translateShape(shape: Shape, offset: Point): Shape {
  const bounds = translateBounds(shape.bounds, offset);
  if (shape.kind === 'node') return { ...shape, bounds };
  return { ...shape, bounds, route: shape.route.map((point) => translatePoint(point, offset)) };
}

function rerouteConnections(
  scene: Scene,
  connections: readonly ViewConnection[],
  translatedIds: ReadonlySet<string>,
  offset: Point,
): Shape[] {
  function getMovedShape(id: string): Shape | undefined {
    const shape = scene.shapes.get(id);
    return shape && translatedIds.has(id) ? translateShape(shape, offset) : shape;
  }
  function getBoundsChange(id: string | undefined) {
    const before = scene.model.nodes.get(id);
    if (!before || !translatedIds.has(before.id)) return undefined;
    return { before, after: translateBounds(before, offset) };
  }
  const movedConnections = connections.map((connection) => ({
    ...connection,
    ...followEndNodes(
      connection,
      getBoundsChange(connection.sourceId),
      getBoundsChange(connection.targetId),
    ),
  }));
  const source = { model: scene.model, heatMap: scene.heatMap, shapes: { get: getMovedShape } };
  return [...buildShapes(source, [], movedConnections).values()];
}

function commitMove({ scene, delegate }: GestureContext, move: NodeMove): void {
  const { roots, offset } = move;
  if (offset.x === 0 && offset.y === 0) return;
  const getIds = (nodes: readonly ViewNode[]) => nodes.map(({ id }) => id);
  const parentChanges = [...findParentChanges(scene, move)];
  const nestingCommands = parentChanges.map(([parentId, nodes]): Command => ({
    type: 'setParent',
    ids: getIds(nodes),
    parentId,
  }));
  const { stepId } = delegate.execute([
    { type: 'moveNodes', ids: getIds(roots), offset, isExact: true },
    ...nestingCommands,
  ]);
  const [parentId, nestedNodes = []] = parentChanges.find(([id]) => id !== undefined) ?? [];
  if (stepId && parentId !== undefined) delegate.onNest(getIds(nestedNodes), parentId);
}

/** Moves the selected nodes with their descendants. `pressedNode` is the one that snaps and aligns. */
export function startMoveDrag(context: GestureContext, pressedNode: ViewNode, start: Point): Drag {
  const { scene, editor, delegate } = context;
  const { model } = scene;
  const isSelected = editor.selectedIds.includes(pressedNode.id);
  const keptIds = isSelected || delegate.isAddingToSelection ? editor.selectedIds : [];
  const selectedIds = isSelected ? keptIds : [...keptIds, pressedNode.id];
  editor.setSelection(selectedIds);

  const selectedNodes = selectedIds.flatMap((id) => model.nodes.get(id) ?? []);
  const movingIds = collectSubtreeIds(
    model,
    selectedNodes.map(({ id }) => id),
  );
  const roots = selectedNodes.filter(
    ({ parentId }) => parentId === undefined || !movingIds.has(parentId),
  );
  const { translatedShapes, reroutedConnections } = partitionAffectedItems(scene, movingIds);
  const translatedIds = new Set(translatedShapes.map(({ id }) => id));
  const outline = scene.getBounds(movingIds) ?? pressedNode;
  const { snapToGrid } = model.canvas;
  const tolerance = snapToGrid ? EXACT_TOLERANCE : GUIDE_SNAP_DISTANCE / context.zoom;
  let move: NodeMove = { roots, movingIds, offset: { x: 0, y: 0 } };
  let guideCount = 0;

  return {
    update(point) {
      const position = snapPoint(
        { x: pressedNode.x + point.x - start.x, y: pressedNode.y + point.y - start.y },
        model.canvas,
      );
      const bounds = { ...position, width: pressedNode.width, height: pressedNode.height };
      const { correction, guides } = findAlignment(scene, bounds, movingIds, tolerance);
      const offset = {
        x: position.x + Math.round(correction.x) - pressedNode.x,
        y: position.y + Math.round(correction.y) - pressedNode.y,
      };
      const hasSnapped = snapToGrid
        ? !isSamePoint(offset, move.offset)
        : guides.length > guideCount;
      if (hasSnapped) delegate.playFeedback('snap');
      move = { ...move, offset };
      guideCount = guides.length;

      const parentId = findDropParentId(scene, pressedNode, move);
      return {
        translated: { shapes: translatedShapes, offset },
        shapes: rerouteConnections(scene, reroutedConnections, translatedIds, offset),
        outlines: [translateBounds(outline, offset)],
        targetId: parentId === pressedNode.parentId ? undefined : parentId,
        guides,
      };
    },
    commit: () => commitMove(context, move),
  };
}
