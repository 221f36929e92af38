import { getUnionBounds, type Bounds, type Point } from '../../geometry/bounds';
import { BAND_COUNT } from '../bands';
import type { LayoutNode } from '../layoutGraph';
import type { Component } from './siblingGraph';

/** The rows of a component that belong to one band. */
export interface Slice {
  bandIndex: number;
  top: number;
  height: number;
}

/** A placed component, whose top-left cell is (0, 0). */
export interface Block {
  nodes: readonly LayoutNode[];
  width: number;
  height: number;
  slices: [Slice, ...Slice[]];
  /** The cells of the nodes, and those between linked nodes, where the routes will run. */
  occupiedCells: Point[];
}

/** Closes the empty columns or rows, so that the first is 0, and returns how many remain. */
function removeEmptyLines(nodes: readonly LayoutNode[], axis: 'x' | 'y'): number {
  const size = axis === 'x' ? 'width' : 'height';
  const sortedCells = nodes.map(({ cells }) => cells).sort((a, b) => a[axis] - b[axis]);
  let shift = sortedCells[0]?.[axis] ?? 0;
  let end = 0;
  for (const cells of sortedCells) {
    shift = Math.max(shift, cells[axis] - end);
    cells[axis] -= shift;
    end = Math.max(end, cells[axis] + cells[size]);
  }
  return end;
}

function findSlices(nodes: readonly LayoutNode[], height: number): Block['slices'] {
  const slices: Slice[] = [];
  for (const { bandIndex, cells } of [...nodes].sort((a, b) => a.cells.y - b.cells.y)) {
    const previous = slices.at(-1);
    if (bandIndex === undefined || bandIndex === previous?.bandIndex) continue;
    const top = previous ? cells.y : 0;
    if (previous) previous.height = top - previous.top;
    slices.push({ bandIndex, top, height: height - top });
  }
  // What has no band at all, such as an unconnected note, goes below the bands.
  const [first = { bandIndex: BAND_COUNT, top: 0, height }, ...others] = slices;
  return [first, ...others];
}

function listCells(areas: readonly Bounds[], width: number, height: number): Point[] {
  const isCovered = new Uint8Array(width * height);
  for (const area of areas) {
    for (let y = area.y; y < area.y + area.height; y++)
      isCovered.fill(1, y * width + area.x, y * width + area.x + area.width);
  }
  const cells: Point[] = [];
  isCovered.forEach((flag, index) => {
    if (flag) cells.push({ x: index % width, y: Math.floor(index / width) });
  });
  return cells;
}

export function createBlock({ vertices, links }: Component): Block {
  const nodes = vertices.map(({ node }) => node);
  const width = removeEmptyLines(nodes, 'x');
  const height = removeEmptyLines(nodes, 'y');
  const linkAreas = links.flatMap(
    ({ source, target }) => getUnionBounds([source.node.cells, target.node.cells]) ?? [],
  );
  const occupiedCells = listCells(
    [...nodes.map(({ cells }) => cells), ...linkAreas],
    width,
    height,
  );
  return { nodes, width, height, slices: findSlices(nodes, height), occupiedCells };
}

export function findSlice({ slices }: Block, row: number): Slice {
  return slices.find(({ top, height }) => row < top + height) ?? slices[0];
}
