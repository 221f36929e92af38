import type { Point } from '../../geometry/bounds';
import { BAND_COUNT } from '../bands';
import type { PausableTask } from '../../tasks/pausableTask';
import { createBlock, findSlice, type Block, type Slice } from './blocks';
import type { Component } from './siblingGraph';

/** The share of area that `score` adds for each unit of `aspectError`. */
const ASPECT_RATIO_WEIGHT = 0.08;
/** Columns per row in a container. With fewer rows, more children have a straight route to its border. */
const NESTED_ASPECT_RATIO = 3;
const WIDTH_GROWTH_FACTOR = 1.15;
/** The widest packing that is tried, relative to the side of a square of the same area. */
const MAX_WIDTH_PER_SIDE = 2.2;

/** The rows of one band while blocks are packed into them. */
class BandRows {
  /** The height that the blocks which span several bands need. */
  spanningHeight = 0;
  height = 0;
  private readonly occupiedCells = new Set<number>();
  /** The columns through which routes continue to the next band, however tall this one grows. */
  private readonly reservedColumns = new Set<number>();
  private lastPlacement: { block: Block; cellIndex: number } | undefined;

  constructor(private readonly columnCount: number) {}

  markOccupied(x: number, y: number): void {
    this.occupiedCells.add(y * this.columnCount + x);
    this.height = Math.max(this.height, y + 1);
  }

  reserveColumn(x: number): void {
    this.reservedColumns.add(x);
  }

  /** Puts `block` at the first position, row by row, at which its `occupiedCells` are free. */
  insertBlock(block: Block): Point | undefined {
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
      if (!block.occupiedCells.every((cell) => this.isCellFree(x + cell.x, y + cell.y))) continue;
      for (const cell of block.occupiedCells) this.markOccupied(x + cell.x, y + cell.y);
      this.lastPlacement = { block, cellIndex };
      return { x, y };
    }
    return undefined;
  }

  private isCellFree(x: number, y: number): boolean {
    const isReserved = y >= this.spanningHeight && this.reservedColumns.has(x);
    return !isReserved && !this.occupiedCells.has(y * this.columnCount + x);
  }
}

interface Packing {
  bands: BandRows[];
  /** `y` counts from the top of the block's band. */
  positions: Map<Block, Point>;
  score: number;
}

function getBandRows(bands: readonly BandRows[], bandIndex: number): BandRows {
  const band = bands[bandIndex];
  if (!band) throw new RangeError(`bandIndex must be at most ${BAND_COUNT}, got ${bandIndex}`);
  return band;
}

function isSpanning({ slices }: Block): boolean {
  return slices.length > 1;
}

/** The first of several slices is as low in its band as it can be, close to the second. */
function getSliceOffset(block: Block, slice: Slice, band: BandRows): number {
  return isSpanning(block) && slice.top === 0 ? band.spanningHeight - slice.height : 0;
}

function insertSpanningBlock(block: Block, left: number, bands: readonly BandRows[]): void {
  for (const { x, y } of block.occupiedCells) {
    const slice = findSlice(block, y);
    const band = getBandRows(bands, slice.bandIndex);
    band.markOccupied(left + x, getSliceOffset(block, slice, band) + y - slice.top);
    const nextBandIndex = findSlice(block, y + 1).bandIndex;
    for (let index = slice.bandIndex; index < nextBandIndex; index++) {
      const passedBand = getBandRows(bands, index);
      const top = passedBand === band ? getSliceOffset(block, slice, band) + slice.height : 0;
      for (let row = top; row < passedBand.spanningHeight; row++)
        passedBand.markOccupied(left + x, row);
      passedBand.reserveColumn(left + x);
    }
  }
}

/** Blocks that span bands stand side by side, and the others fill the free cells of their band. */
function packIntoWidth(blocks: readonly Block[], columnCount: number): Packing | undefined {
  const bands = Array.from({ length: BAND_COUNT + 1 }, () => new BandRows(columnCount));
  for (const { bandIndex, height } of blocks.filter(isSpanning).flatMap(({ slices }) => slices)) {
    const band = getBandRows(bands, bandIndex);
    band.spanningHeight = Math.max(band.spanningHeight, height);
  }
  const positions = new Map<Block, Point>();
  let width = 0;
  for (const block of blocks) {
    if (isSpanning(block)) insertSpanningBlock(block, width, bands);
    const position = isSpanning(block)
      ? { x: width, y: 0 }
      : getBandRows(bands, block.slices[0].bandIndex).insertBlock(block);
    if (!position) return undefined;
    positions.set(block, position);
    width = Math.max(width, position.x + block.width);
  }
  const height = bands.reduce((sum, band) => sum + band.height, 0);
  const aspectRatio = blocks[0]?.nodes[0]?.parent ? NESTED_ASPECT_RATIO : 1;
  const aspectError = Math.log(width / height / aspectRatio) ** 2;
  const score = width * height * (1 + ASPECT_RATIO_WEIGHT * aspectError);
  return { bands, positions, score };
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

function applyPacking({ bands, positions }: Packing): void {
  for (const [block, { x, y }] of positions) {
    for (const { cells } of block.nodes) {
      const slice = findSlice(block, cells.y);
      const bandTop = bands.slice(0, slice.bandIndex).reduce((sum, { height }) => sum + height, 0);
      const sliceOffset = getSliceOffset(block, slice, getBandRows(bands, slice.bandIndex));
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
export function* packComponents(components: readonly Component[]): PausableTask {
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
