import type { Point, Size } from '../../geometry/bounds';
import { snapPoint } from '../../geometry/snapping';
import type { ElementType } from '../../notation/elementTypes';
import type { Command } from '../commands/command';
import { getDefaultSize, GROUP_SIZE, NOTE_SIZE } from '../defaults';
import { createId } from '../ids';
import type { Model } from '../records';
import { buildGrowCommands, CONTAINER_HEADER_HEIGHT, CONTAINER_PADDING } from './nesting';

/** What the palette creates: an element, or a shape that exists only on the view. */
export type NodeType = ElementType | 'note' | 'group';

const DEFAULT_GROUP_LABEL = 'Group';

interface NodePlacement {
  viewId: string;
  center: Point;
  parentId?: string;
}

export function isShapeType(type: NodeType): type is 'note' | 'group' {
  return type === 'note' || type === 'group';
}

export function getNodeTypeSize(type: NodeType): Size {
  if (type === 'note') return NOTE_SIZE;
  return type === 'group' ? GROUP_SIZE : getDefaultSize(type);
}

/** A nested node stays clear of its parent's name, and the parent grows to hold it. */
export function buildCreateNodeCommands(
  model: Model,
  type: NodeType,
  { viewId, center, parentId }: NodePlacement,
): { commands: Command[]; nodeId: string } {
  const size = getNodeTypeSize(type);
  const parent = model.nodes.get(parentId ?? '');
  const position = snapPoint(
    {
      x: Math.max(center.x - size.width / 2, parent ? parent.x + CONTAINER_PADDING : -Infinity),
      y: Math.max(
        center.y - size.height / 2,
        parent ? parent.y + CONTAINER_HEADER_HEIGHT : -Infinity,
      ),
    },
    model.canvas,
  );
  const [nodeId, elementId] = [createId(), createId()];
  const node = { type: 'createNode', id: nodeId, viewId, position, parentId } as const;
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
  return {
    commands: [...commands, ...buildGrowCommands(model, parentId, { ...position, ...size })],
    nodeId,
  };
}
