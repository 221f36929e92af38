import type { Point } from '../../geometry/bounds';
import { BAND_COUNT } from '../bands';
import type { LayoutTask } from '../layoutTask';
import { createBlock, findSlice, type Block, type Slice } from './blocks';
import type { Component } from './siblingGraph';

/** How much area is given up for as many columns as rows, which is a landscape page. */
const ASPECT_RATIO_WEIGHT = 0.08;
/** In a container, fewer rows leave more children with a straight way out. */
const NESTED_ASPECT_RATIO = 3;
const WIDTH_GROWTH_FACTOR = 1.15;
/** The widest packing that is tried, relative to the side of a square of the same area. */
const MAX_WIDTH_PER_SIDE = 2.2;

/** The rows of one band while blocks are packed into them. */
class Shelf {
  /** The height that the blocks which span several bands need. */
  spanningHeight = 0;
  height = 0;
  private readonly occupiedCells = new Set<number>();
  /** The columns through which routes continue to the next band, however tall this one grows. */
  private readonly reservedColumns = new Set<number>();
  private lastPlacement: { block: Block; cellIndex: number } | undefined;

  constructor(private readonly columnCount: number) {}

  occupy(x: number, y: number): void {
    this.occupiedCells.add(y * this.columnCount + x);
    this.height = Math.max(this.height, y + 1);
  }

  reserveColumn(x: number): void {
    this.reservedColumns.add(x);
  }

  /** Puts the block at the first position, row by row, at which its footprint is free. */
  insert(block: Block): Point | undefined {
    const { columnCount, lastPlacement } = this;
    const isSameSize =
      lastPlacement?.block.width === block.width && lastPlacement.block.height === block.height;
    const endIndex = (Math.max(this.height, this.spanningHeight) + 1) * columnCount;
    for (
      let cellIndex = isSameSize ? lastPlacement.cellIndex : 0;
      cellIndex < endIndex;
      cellIndex++
    ) {
      const x = cellIndex % columnCount;
      const y = (cellIndex - x) / columnCount;
      if (x + block.width > columnCount) continue;
      if (!block.footprint.every((cell) => this.isFree(x + cell.x, y + cell.y))) continue;
      for (const cell of block.footprint) this.occupy(x + cell.x, y + cell.y);
      this.lastPlacement = { block, cellIndex };
      return { x, y };
    }
    return undefined;
  }

  private isFree(x: number, y: number): boolean {
    const isReserved = y >= this.spanningHeight && this.reservedColumns.has(x);
    return !isReserved && !this.occupiedCells.has(y * this.columnCount + x);
  }
}

interface Packing {
  shelves: Shelf[];
  /** `y` counts from the top of the block's band. */
  positions: Map<Block, Point>;
  score: number;
}

function getShelf(shelves: readonly Shelf[], bandIndex: number): Shelf {
  const shelf = shelves[bandIndex];
  if (!shelf) throw new RangeError(`bandIndex must be at most ${BAND_COUNT}, got ${bandIndex}`);
  return shelf;
}

function isSpanning({ slices }: Block): boolean {
  return slices.length > 1;
}

/** The first of several slices is as low in its band as it can be, close to the second. */
function getSliceOffset(block: Block, slice: Slice, shelf: Shelf): number {
  return isSpanning(block) && slice.top === 0 ? shelf.spanningHeight - slice.height : 0;
}

function insertSpanningBlock(block: Block, left: number, shelves: readonly Shelf[]): void {
  for (const { x, y } of block.footprint) {
    const slice = findSlice(block, y);
    const shelf = getShelf(shelves, slice.bandIndex);
    shelf.occupy(left + x, getSliceOffset(block, slice, shelf) + y - slice.top);
    const nextBandIndex = findSlice(block, y + 1).bandIndex;
    for (let index = slice.bandIndex; index < nextBandIndex; index++) {
      const passedShelf = getShelf(shelves, index);
      const top = passedShelf === shelf ? getSliceOffset(block, slice, shelf) + slice.height : 0;
      for (let row = top; row < passedShelf.spanningHeight; row++)
        passedShelf.occupy(left + x, row);
      passedShelf.reserveColumn(left + x);
    }
  }
}

/** Blocks that span bands stand side by side, and the others fill the free cells of their band. */
function packIntoWidth(blocks: readonly Block[], columnCount: number): Packing | undefined {
  const shelves = Array.from({ length: BAND_COUNT + 1 }, () => new Shelf(columnCount));
  for (const { bandIndex, height } of blocks.filter(isSpanning).flatMap(({ slices }) => slices)) {
    const shelf = getShelf(shelves, bandIndex);
    shelf.spanningHeight = Math.max(shelf.spanningHeight, height);
  }
  const positions = new Map<Block, Point>();
  let width = 0;
  for (const block of blocks) {
    if (isSpanning(block)) insertSpanningBlock(block, width, shelves);
    const position = isSpanning(block)
      ? { x: width, y: 0 }
      : getShelf(shelves, block.slices[0].bandIndex).insert(block);
    if (!position) return undefined;
    positions.set(block, position);
    width = Math.max(width, position.x + block.width);
  }
  const height = shelves.reduce((sum, shelf) => sum + shelf.height, 0);
  const aspectRatio = blocks[0]?.nodes[0]?.parent ? NESTED_ASPECT_RATIO : 1;
  const aspectError = Math.log(width / height / aspectRatio) ** 2;
  const score = width * height * (1 + ASPECT_RATIO_WEIGHT * aspectError);
  return { shelves, positions, score };
}

/** From the narrowest width that can hold the blocks to one that is sure to hold them all. */
function listColumnCounts(blocks: readonly Block[]): number[] {
  const spanningWidth = blocks.filter(isSpanning).reduce((sum, { width }) => sum + width, 0);
  const widestWidth = blocks.reduce(
    (max, block) => Math.max(max, isSpanning(block) ? 0 : block.width),
    0,
  );
  const side = Math.sqrt(blocks.reduce((sum, { width, height }) => sum + width * height, 0));
  const maxCount = Math.max(spanningWidth + widestWidth, Math.ceil(MAX_WIDTH_PER_SIDE * side));
  const counts = [];
  let count = Math.max(spanningWidth, widestWidth, Math.floor(side / 2));
  for (; count < maxCount; count = Math.ceil(count * WIDTH_GROWTH_FACTOR)) counts.push(count);
  return [...counts, maxCount];
}

function applyPacking({ shelves, positions }: Packing): void {
  for (const [block, { x, y }] of positions) {
    for (const { cells } of block.nodes) {
      const slice = findSlice(block, cells.y);
      const bandTop = shelves
        .slice(0, slice.bandIndex)
        .reduce((sum, { height }) => sum + height, 0);
      const sliceOffset = getSliceOffset(block, slice, getShelf(shelves, slice.bandIndex));
      cells.x += x;
      cells.y += bandTop + sliceOffset + y - slice.top;
    }
  }
}

function compareBlocks(first: Block, second: Block): number {
  return (
    Number(isSpanning(second)) - Number(isSpanning(first)) ||
    second.width * second.height - first.width * first.height ||
    (first.nodes[0]?.typeIndex ?? 0) - (second.nodes[0]?.typeIndex ?? 0)
  );
}

/** Moves the separately placed components into one table in which each band has its own rows. */
export function* packComponents(components: readonly Component[]): LayoutTask {
  if (components.length === 0) return;
  const blocks = components.map(createBlock).sort(compareBlocks);
  const columnCounts = listColumnCounts(blocks);
  let best: Packing | undefined;
  for (const [index, columnCount] of columnCounts.entries()) {
    const packing = packIntoWidth(blocks, columnCount);
    if (packing && packing.score <= (best?.score ?? Infinity)) best = packing;
    yield index / columnCounts.length;
  }
  if (!best) throw new RangeError(`no width of ${columnCounts.join(', ')} holds the components`);
  applyPacking(best);
}
