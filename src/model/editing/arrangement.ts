import { getUnionBounds, type Point } from '../../geometry/bounds';
import type { Command } from '../commands/command';
import { collectSubtreeIds, getChildNodes } from '../queries/queries';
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

function getMove(node: ViewNode, axis: Axis, coordinate: number): { id: string; offset: Point } {
  return { id: node.id, offset: { x: 0, y: 0, [axis]: Math.round(coordinate) - node[axis] } };
}

export function buildAlignCommands(nodes: readonly ViewNode[], alignment: Alignment): Command[] {
  const bounds = getUnionBounds(nodes);
  if (!bounds) return [];
  const { axis, fraction } = ALIGNMENTS[alignment];
  const extent = EXTENTS[axis];
  const moves = nodes.map((node) =>
    getMove(node, axis, bounds[axis] + (bounds[extent] - node[extent]) * fraction),
  );
  return [{ type: 'alignNodes', moves }];
}

/** Makes the gaps between the nodes equal, within the bounds that they already span. */
export function buildDistributeCommands(nodes: readonly ViewNode[], axis: Axis): Command[] {
  const bounds = getUnionBounds(nodes);
  if (!bounds || nodes.length < 3) return [];
  const extent = EXTENTS[axis];
  const totalExtent = nodes.reduce((sum, node) => sum + node[extent], 0);
  const gap = (bounds[extent] - totalExtent) / (nodes.length - 1);

  let coordinate = bounds[axis];
  const moves = [...nodes]
    .sort((first, second) => first[axis] - second[axis])
    .map((node) => {
      const move = getMove(node, axis, coordinate);
      coordinate += node[extent] + gap;
      return move;
    });
  return [{ type: 'alignNodes', moves }];
}

/** Gives every node the largest width and height among them, so no label or child loses room. */
export function buildSameSizeCommands(nodes: readonly ViewNode[]): Command[] {
  const width = nodes.reduce((maximum, node) => Math.max(maximum, node.width), 0);
  const height = nodes.reduce((maximum, node) => Math.max(maximum, node.height), 0);
  return [{ type: 'setNodeSize', ids: nodes.map(({ id }) => id), size: { width, height } }];
}
