import {
  containsPoint,
  getArea,
  getCenter,
  getUnionBounds,
  type Bounds,
  type Point,
  type Size,
} from '../../geometry/bounds';
import { snapPoint } from '../../geometry/snapping';
import { isJunctionType, type ElementType } from '../../notation/elementTypes';
import type { Command } from '../commands/command';
import {
  CONTAINER_HEADER_HEIGHT,
  CONTAINER_PADDING,
  getGrownBounds,
} from '../commands/containerBounds';
import { getDefaultSize, GROUP_SIZE, NOTE_SIZE } from '../defaults';
import { createId } from '../ids';
import { getViewNodes } from '../queries/queries';
import type { Model, ViewNode } from '../records';

/** What the palette creates: an element, or a shape that exists only on the view. */
export type NodeType = ElementType | 'note' | 'group';

const DEFAULT_GROUP_LABEL = 'Group';

export interface NodeDrop {
  viewId: string;
  center: Point;
  /** Replaces the type's default size. */
  size?: Size;
  /** The topmost node under `center` that can contain nodes. */
  targetId?: string;
}

interface NodeCreation {
  commands: Command[];
  nodeId: string;
  parentId: string | undefined;
}

export function isShapeType(type: NodeType): type is 'note' | 'group' {
  return type === 'note' || type === 'group';
}

/** A junction shows no name. */
export function isNamedType(type: NodeType): boolean {
  return isShapeType(type) || !isJunctionType(type);
}

function isContainerType(type: NodeType): boolean {
  return type === 'group' || type === 'Grouping';
}

export function getNodeTypeSize(type: NodeType): Size {
  if (type === 'note') return NOTE_SIZE;
  return type === 'group' ? GROUP_SIZE : getDefaultSize(type);
}

/** A container goes around a target that is smaller than itself. Any other node goes inside. */
function findParent(model: Model, type: NodeType, id: string | undefined): ViewNode | undefined {
  const target = id === undefined ? undefined : model.nodes.get(id);
  const isTooSmall = target && isContainerType(type) && getArea(target) < getArea(GROUP_SIZE);
  return isTooSmall ? findParent(model, type, target.parentId) : target;
}

function snapSize({ width, height }: Size, { canvas }: Model): Size {
  const { x, y } = snapPoint({ x: Math.round(width), y: Math.round(height) }, canvas);
  return { width: x, height: y };
}

/** A nested node stays clear of its parent's name. */
function getDropBounds(model: Model, size: Size, center: Point, parent?: ViewNode): Bounds {
  const minX = parent ? parent.x + CONTAINER_PADDING : -Infinity;
  const minY = parent ? parent.y + CONTAINER_HEADER_HEIGHT : -Infinity;
  const position = {
    x: Math.max(center.x - size.width / 2, minX),
    y: Math.max(center.y - size.height / 2, minY),
  };
  return { ...snapPoint(position, model.canvas), ...size };
}

/**
 * Enlarges a container's `bounds` around the smaller siblings whose centres it covers. The palette's
 * tile is smaller than the container, so the user cannot aim its edges.
 */
function fitAroundSiblings(
  model: Model,
  viewId: string,
  bounds: Bounds,
  parentId?: string,
): Bounds {
  const content = getUnionBounds(
    getViewNodes(model, viewId)
      .filter((node) => node.parentId === parentId && getArea(node) < getArea(bounds))
      .filter((node) => containsPoint(bounds, getCenter(node))),
  );
  return content ? getGrownBounds(bounds, content, model.canvas) : bounds;
}

export function buildCreateNodeCommands(
  model: Model,
  type: NodeType,
  { viewId, center, size: requestedSize, targetId }: NodeDrop,
): NodeCreation {
  const parent = findParent(model, type, targetId);
  const parentId = parent?.id;
  const dropped = getDropBounds(
    model,
    requestedSize ? snapSize(requestedSize, model) : getNodeTypeSize(type),
    center,
    parent,
  );
  const { x, y, ...size } = isContainerType(type)
    ? fitAroundSiblings(model, viewId, dropped, parentId)
    : dropped;
  const [nodeId, elementId] = [createId(), createId()];
  const node = {
    type: 'createNode',
    id: nodeId,
    viewId,
    position: { x, y },
    size,
    parentId,
  } as const;
  const commands: Command[] = isShapeType(type)
    ? [
        {
          ...node,
          content: { kind: type },
          fields: { label: type === 'group' ? DEFAULT_GROUP_LABEL : '' },
        },
      ]
    : [
        { type: 'createElement', id: elementId, elementType: type },
        { ...node, content: { kind: 'element', elementId } },
      ];
  return { commands, nodeId, parentId };
}

/** A visual group around `nodes`, inside their parent where they share one. */
export function buildGroupCommands(model: Model, nodes: readonly ViewNode[]): NodeCreation {
  const [first] = nodes;
  const content = getUnionBounds(nodes);
  if (!first || !content) throw new RangeError('nodes must not be empty');
  const parentId = nodes.every((node) => node.parentId === first.parentId)
    ? first.parentId
    : undefined;
  const { x, y, ...size } = getGrownBounds(content, content, model.canvas);
  const nodeId = createId();
  const commands: Command[] = [
    {
      type: 'createNode',
      id: nodeId,
      viewId: first.viewId,
      position: { x, y },
      size,
      parentId,
      content: { kind: 'group' },
      fields: { label: DEFAULT_GROUP_LABEL },
    },
    { type: 'setParent', ids: nodes.map(({ id }) => id), parentId: nodeId },
  ];
  return { commands, nodeId, parentId };
}
