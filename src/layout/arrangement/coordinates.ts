import { roundUp } from '../../geometry/snapping';
import { CONTAINER_PADDING } from '../../model/commands/containerBounds';
import type { LayoutEdge, LayoutNode } from '../layoutGraph';
import { getBaseGap, getHeaderHeight, getLabelGaps } from './spacing';

/** The share of the base gap that remains next to a container's border. */
const BORDER_GAP_SHARE = 2 / 3;

interface Axis {
  position: 'x' | 'y';
  size: 'width' | 'height';
  getLeadingPadding(container: LayoutNode): number;
  /** The gap that a line needs before it, by line index. */
  minGaps: ReadonlyMap<number, number>;
}

/** A column or a row of the table. */
interface TableLine {
  start: number;
  size: number;
  /** How far the containers that start or end with this line reach beyond it. */
  leadingInset: number;
  trailingInset: number;
}

interface Extent {
  node: LayoutNode;
  lines: TableLine[];
  first: TableLine;
  last: TableLine;
  leadingInset: number;
  trailingInset: number;
}

function createExtent(node: LayoutNode, allLines: TableLine[], { position, size }: Axis): Extent {
  const lines = allLines.slice(node.cells[position], node.cells[position] + node.cells[size]);
  const first = lines[0];
  const last = lines.at(-1);
  if (!first || !last) throw new RangeError(`node ${node.id} covers no cell`);
  return { node, lines, first, last, leadingInset: 0, trailingInset: 0 };
}

/** Widens the lines for the leaves that cover them, narrow leaves first. */
function fitLeaves(leaves: Extent[], { size }: Axis, gap: number, step: number): void {
  for (const { node, lines } of leaves.sort((a, b) => a.lines.length - b.lines.length)) {
    const available = lines.reduce((sum, line) => sum + line.size + gap, -gap);
    const growth = roundUp(Math.max(0, node[size] - available) / lines.length, step);
    for (const line of lines) line.size += growth;
  }
}

/** `extents` lists parents first. A container reaches one padding beyond those nested at its edge. */
function fitContainers(extents: Map<LayoutNode, Extent>, axis: Axis, step: number): void {
  for (const extent of [...extents.values()].reverse()) {
    const { node, first, last } = extent;
    if (node.children.length > 0) {
      extent.leadingInset += roundUp(axis.getLeadingPadding(node), step);
      extent.trailingInset += roundUp(CONTAINER_PADDING, step);
      first.leadingInset = Math.max(first.leadingInset, extent.leadingInset);
      last.trailingInset = Math.max(last.trailingInset, extent.trailingInset);
    }
    const parent = node.parent && extents.get(node.parent);
    if (parent?.first === first)
      parent.leadingInset = Math.max(parent.leadingInset, extent.leadingInset);
    if (parent?.last === last)
      parent.trailingInset = Math.max(parent.trailingInset, extent.trailingInset);
  }
}

function positionLines(lines: TableLine[], { minGaps }: Axis, baseGap: number, step: number): void {
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    if (!previous) {
      line.start = line.leadingInset;
      continue;
    }
    const insets = previous.trailingInset + line.leadingInset;
    const gap = Math.max(baseGap, insets + baseGap * BORDER_GAP_SHARE, minGaps.get(index) ?? 0);
    line.start = previous.start + previous.size + roundUp(gap, step);
  }
}

function countLines(nodes: readonly LayoutNode[], position: Axis['position'], size: Axis['size']) {
  return nodes.reduce((count, { cells }) => Math.max(count, cells[position] + cells[size]), 0);
}

function assignAxis(nodes: readonly LayoutNode[], axis: Axis, baseGap: number, step: number): void {
  const { position, size } = axis;
  const lines = Array.from({ length: countLines(nodes, position, size) }, () => ({
    start: 0,
    size: 0,
    leadingInset: 0,
    trailingInset: 0,
  }));
  const extents = new Map(nodes.map((node) => [node, createExtent(node, lines, axis)]));
  const leaves = [...extents.values()].filter(({ node }) => node.children.length === 0);
  fitLeaves(leaves, axis, baseGap, step);
  fitContainers(extents, axis, step);
  positionLines(lines, axis, baseGap, step);

  for (const { node, first, last, leadingInset, trailingInset } of extents.values()) {
    const available = last.start + last.size - first.start;
    if (node.children.length > 0) {
      node[position] = first.start - leadingInset;
      node[size] = leadingInset + available + trailingInset;
    } else {
      node[position] = first.start + Math.floor((available - node[size]) / 2 / step) * step;
    }
  }
}

/**
 * Turns cells into bounds that start at (0, 0) and lie on multiples of `step`. A leaf keeps its
 * size and a container fits its children. `nodes` lists each parent before its children.
 */
export function assignCoordinates(
  nodes: readonly LayoutNode[],
  edges: readonly LayoutEdge[],
  step: number,
): void {
  const cellCount = countLines(nodes, 'x', 'width') * countLines(nodes, 'y', 'height');
  const baseGap = getBaseGap(edges, cellCount);
  const horizontal: Axis = {
    position: 'x',
    size: 'width',
    getLeadingPadding: () => CONTAINER_PADDING,
    minGaps: getLabelGaps(edges),
  };
  const vertical: Axis = {
    position: 'y',
    size: 'height',
    getLeadingPadding: getHeaderHeight,
    minGaps: new Map(),
  };
  // The widths come first, because a header's height depends on how its name wraps.
  assignAxis(nodes, horizontal, baseGap, step);
  assignAxis(nodes, vertical, baseGap, step);
}
