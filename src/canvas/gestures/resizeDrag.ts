import { getUnionBounds, type Bounds, type Point } from '../../geometry/bounds';
import { snapValue } from '../../geometry/snapping';
import type { Command } from '../../model/commands/command';
import { getRequiredBounds } from '../../model/commands/containerBounds';
import { MIN_NODE_SIZE, resizeNode } from '../../model/commands/geometryCommands';
import { getChildNodes } from '../../model/queries/queries';
import type { NodeShape } from '../scene/shapes';
import { previewEdit } from './draftPreview';
import type { Drag, GestureContext } from './gestureContext';
import type { Corner } from './handles';

/** The smallest bounds that the node can have while the corner opposite to `corner` stays. */
function getMinBounds({ x, y, width, height }: Bounds, { isLeft, isTop }: Corner): Bounds {
  return {
    x: isLeft ? x + width - MIN_NODE_SIZE : x,
    y: isTop ? y + height - MIN_NODE_SIZE : y,
    width: MIN_NODE_SIZE,
    height: MIN_NODE_SIZE,
  };
}

/** A node cannot be made smaller than its children and its name need. */
export function startResizeDrag(
  { scene, delegate }: GestureContext,
  { id, bounds }: NodeShape,
  corner: Corner,
  start: Point,
): Drag {
  const { model } = scene;
  const minBounds = getMinBounds(bounds, corner);
  const required = getRequiredBounds(bounds, getChildNodes(model, id)) ?? minBounds;
  const limit = getUnionBounds([minBounds, required]) ?? minBounds;
  const cornerX = corner.isLeft ? bounds.x : bounds.x + bounds.width;
  const cornerY = corner.isTop ? bounds.y : bounds.y + bounds.height;
  let command: Command<'resizeNode'> = { type: 'resizeNode', id, bounds };

  return {
    update(point) {
      const x = snapValue(cornerX + point.x - start.x, model.canvas);
      const y = snapValue(cornerY + point.y - start.y, model.canvas);
      const left = corner.isLeft ? Math.min(x, limit.x) : bounds.x;
      const top = corner.isTop ? Math.min(y, limit.y) : bounds.y;
      const right = corner.isLeft ? bounds.x + bounds.width : Math.max(x, limit.x + limit.width);
      const bottom = corner.isTop ? bounds.y + bounds.height : Math.max(y, limit.y + limit.height);
      const resized = { x: left, y: top, width: right - left, height: bottom - top };
      const hasChanged =
        resized.width !== command.bounds.width || resized.height !== command.bounds.height;
      if (hasChanged && model.canvas.snapToGrid) delegate.playFeedback('snap');
      command = { ...command, bounds: resized };
      return {
        shapes: previewEdit(scene, [id], (draft) => resizeNode(draft, command)),
        outlines: [resized],
      };
    },
    commit: () => void delegate.execute([command]),
  };
}
