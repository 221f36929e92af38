import { getUnionBounds, type Point } from '../../geometry/bounds';
import type { Command } from '../commands/command';
import { followEndNodes, type BoundsChange } from '../commands/connectionFollowing';
import { collectSubtreeIds, getAttachedConnections, getChildNodes } from '../queries/queries';
import type { Model, ViewNode } from '../records';

export type Axis = 'x' | 'y';

const EXTENTS = { x: 'width', y: 'height' } as const;

/** `fraction` is the aligned line's position across each node: 0 is its start and 1 is its end. */
const ALIGNMENTS = {
  left: { axis: 'x', fraction: 0 },
  center: { axis: 'x', fraction: 0.5 },
  right: { axis: 'x', fraction: 1 },
  top: { axis: 'y', fraction: 0 },
  middle: { axis: 'y', fraction: 0.5 },
  bottom: { axis: 'y', fraction: 1 },
} as const;

export type Alignment = keyof typeof ALIGNMENTS;

/** The nodes among `itemIds`, without those that move with another of them. */
export function getOutermostNodes(model: Model, itemIds: readonly string[]): ViewNode[] {
  const nodes = itemIds.flatMap((id) => model.nodes.get(id) ?? []);
  const childIds = nodes.flatMap(({ id }) => getChildNodes(model, id)).map(({ id }) => id);
  const descendantIds = collectSubtreeIds(model, childIds);
  return nodes.filter(({ id }) => !descendantIds.has(id));
}

function buildMoveCommand(node: ViewNode, axis: Axis, coordinate: number): Command {
  const offset: Point = { x: 0, y: 0, [axis]: Math.round(coordinate) - node[axis] };
  return { type: 'moveNodes', ids: [node.id], offset, isExact: true };
}

export function buildAlignCommands(nodes: readonly ViewNode[], alignment: Alignment): Command[] {
  const bounds = getUnionBounds(nodes);
  if (!bounds) return [];
  const { axis, fraction } = ALIGNMENTS[alignment];
  const extent = EXTENTS[axis];
  return nodes.map((node) =>
    buildMoveCommand(node, axis, bounds[axis] + (bounds[extent] - node[extent]) * fraction),
  );
}

/** Makes the gaps between the nodes equal, within the bounds that they already span. */
export function buildDistributeCommands(nodes: readonly ViewNode[], axis: Axis): Command[] {
  const bounds = getUnionBounds(nodes);
  if (!bounds || nodes.length < 3) return [];
  const extent = EXTENTS[axis];
  const totalExtent = nodes.reduce((sum, node) => sum + node[extent], 0);
  const gap = (bounds[extent] - totalExtent) / (nodes.length - 1);

  let coordinate = bounds[axis];
  return [...nodes]
    .sort((first, second) => first[axis] - second[axis])
    .map((node) => {
      const command = buildMoveCommand(node, axis, coordinate);
      coordinate += node[extent] + gap;
      return command;
    });
}

/** Gives every node the largest width and height among them, so no label or child loses room. */
export function buildSameSizeCommands(model: Model, nodes: readonly ViewNode[]): Command[] {
  const width = nodes.reduce((maximum, node) => Math.max(maximum, node.width), 0);
  const height = nodes.reduce((maximum, node) => Math.max(maximum, node.height), 0);
  const resizedNodes = nodes.filter((node) => node.width !== width || node.height !== height);
  const changes = new Map<string | undefined, BoundsChange>(
    resizedNodes.map((node) => [node.id, { before: node, after: { ...node, width, height } }]),
  );
  const connections = new Set(resizedNodes.flatMap(({ id }) => getAttachedConnections(model, id)));
  // resizeNode would snap nodes that are off the grid to different sizes.
  return [
    {
      type: 'setGeometry',
      nodes: resizedNodes.map((node) => ({ ...node, width, height })),
      connections: [...connections].map((connection) => ({
        ...followEndNodes(
          connection,
          changes.get(connection.sourceId),
          changes.get(connection.targetId),
        ),
        id: connection.id,
      })),
    },
  ];
}
