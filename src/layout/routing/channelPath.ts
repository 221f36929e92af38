import { getCenter, isOverlapping } from '../../geometry/bounds';
import type { RouteRequest, Step } from './pathSearch';
import { getCutBox, sliceStrips, type Strip, type Tile, type TileGrid } from './tileGrid';

/** A narrower strip has too few tracks for the routes that all choose it. */
const MIN_CHANNEL_WIDTH = 40;
const SIDE_COUNT = 4;

function getMiddleStrip(strips: readonly Strip[]): Strip | undefined {
  return strips[Math.floor(strips.length / 2)];
}

/** The strip of `allStrips` next to `nodeStrips`, in the direction of `sign`, if it is wide enough. */
function findChannel(allStrips: readonly Strip[], nodeStrips: readonly Strip[], sign: number) {
  const border = nodeStrips.at(sign > 0 ? -1 : 0);
  const channel = border && allStrips[border.index + sign];
  return channel && channel.end - channel.start >= MIN_CHANNEL_WIDTH ? channel : undefined;
}

/** A tile is passable inside a container of an end, and not inside an end or another node. */
function isBlocked({ obstacles }: Tile, { source, target }: RouteRequest): boolean {
  return obstacles.some(
    (obstacle) =>
      obstacle === source.node ||
      obstacle === target.node ||
      !(isOverlapping(obstacle, source.node) || isOverlapping(obstacle, target.node)),
  );
}

/**
 * A path without a search: from the source into the gap above or below it, along that to the gap
 * beside the target, and along that into the target. Undefined when a node is in the way.
 */
export function findChannelPath(grid: TileGrid, request: RouteRequest): Step[] | undefined {
  const { source, target } = request;
  if (source.sides.length < SIDE_COUNT || target.sides.length < SIDE_COUNT) return undefined;
  const sourceBox = getCutBox(source.node);
  const targetBox = getCutBox(target.node);
  const exitSign = getCenter(target.node).y < getCenter(source.node).y ? -1 : 1;
  const entrySign = getCenter(target.node).x < getCenter(source.node).x ? -1 : 1;
  const sourceRows = sliceStrips(grid.rows, sourceBox.minY, sourceBox.maxY);
  const targetColumns = sliceStrips(grid.columns, targetBox.minX, targetBox.maxX);
  const exitColumn = getMiddleStrip(sliceStrips(grid.columns, sourceBox.minX, sourceBox.maxX));
  const entryRow = getMiddleStrip(sliceStrips(grid.rows, targetBox.minY, targetBox.maxY));
  const channelRow = findChannel(grid.rows, sourceRows, exitSign);
  const channelColumn = findChannel(grid.columns, targetColumns, -entrySign);
  if (!exitColumn || !entryRow || !channelRow || !channelColumn) return undefined;
  if (exitColumn === channelColumn || entryRow === channelRow) return undefined;

  const segments = [
    { isHorizontal: false, offset: exitSign },
    { isHorizontal: true, offset: channelColumn.index - exitColumn.index },
    { isHorizontal: false, offset: entryRow.index - channelRow.index },
    { isHorizontal: true, offset: entrySign },
  ];
  const path: Step[] = [];
  let columnIndex = exitColumn.index;
  let rowIndex = channelRow.index - exitSign;
  let previous: Step | undefined;
  for (const { isHorizontal, offset } of segments) {
    const sign = Math.sign(offset);
    for (let remaining = Math.abs(offset); remaining > 0; remaining--) {
      if (previous && isBlocked(previous.lane.tile, request)) return undefined;
      if (isHorizontal) columnIndex += sign;
      else rowIndex += sign;
      const tile = grid.getTile(columnIndex, rowIndex);
      if (!tile) return undefined;
      const lane = isHorizontal ? tile.horizontal : tile.vertical;
      previous = { lane, sign, cost: 0, priority: 0, previous };
      path.push(previous);
    }
  }
  return path;
}
