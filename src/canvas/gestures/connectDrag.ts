import type { Point } from '../../geometry/bounds';
import { computeRoute } from '../../geometry/connectorRoute';
import { findShapeAt } from '../scene/hitTesting';
import { listSelfAndAncestors } from '../scene/nodeShape';
import type { Scene } from '../scene/scene';
import type { NodeShape } from '../scene/shapes';
import type { Drag, GestureContext } from './gestureContext';
import type { Handle } from './handles';

/** A drop needs no finger-sized tolerance, because the preview shows what is hit. */
const DROP_PRECISION = 3;

/** An element can have a relationship to itself. No other item can be connected to itself. */
export function canConnectItems({ model }: Scene, sourceId: string, targetId: string): boolean {
  return sourceId !== targetId || model.nodes.get(sourceId)?.elementId !== undefined;
}

/** Drags a new connector from "+" to an item or to empty canvas. */
export function startConnectDrag(
  { scene, zoom, delegate }: GestureContext,
  source: NodeShape,
): Drag {
  const sourceNode = scene.model.nodes.get(source.id);
  const ancestors = sourceNode ? listSelfAndAncestors(scene.model, sourceNode).slice(1) : [];
  let dropPoint: Point = source.bounds;
  let targetId: string | undefined;

  return {
    update(point) {
      const hitId = findShapeAt(scene, point, zoom * DROP_PRECISION)?.id;
      const nextTargetId = ancestors.some(({ id }) => id === hitId) ? undefined : hitId;
      if (nextTargetId !== undefined && nextTargetId !== targetId) delegate.playFeedback('snap');
      targetId = nextTargetId;
      dropPoint = point;
      const pointer = { bounds: { ...point, width: 0, height: 0 } };
      const [start = point] = computeRoute(source, pointer, [], { index: 0, count: 1 });
      return { rubberBand: [start, point], outlines: [source.bounds], targetId };
    },
    commit() {
      if (targetId === undefined) delegate.onConnectToEmpty(source.id, dropPoint);
      else if (canConnectItems(scene, source.id, targetId)) delegate.onConnect(source.id, targetId);
    },
  };
}

/** Drags one end of the selected connection to another node. */
export function startReconnectDrag(
  { scene, zoom, delegate }: GestureContext,
  { shape, end }: Extract<Handle, { kind: 'end' }>,
): Drag {
  const currentId = scene.model.connections.get(shape.id)?.[`${end}Id`];
  const isSource = end === 'source';
  let targetId: string | undefined;

  return {
    update(point) {
      const hit = findShapeAt(scene, point, zoom * DROP_PRECISION);
      targetId = hit?.kind === 'node' && hit.id !== currentId ? hit.id : undefined;
      const route = isSource
        ? [point, ...shape.route.slice(1)]
        : [...shape.route.slice(0, -1), point];
      return { shapes: [{ ...shape, route }], targetId };
    },
    commit() {
      if (targetId !== undefined) delegate.onReconnect(shape.id, end, targetId);
    },
  };
}
