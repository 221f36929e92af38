import type { Point } from '../../geometry/bounds';
import { BAND_COUNT } from '../bands';
import type { LayoutTask } from '../layoutTask';
import { createPiece, findSlice, type Piece, type Slice } from './pieces';
import type { Component } from './siblingGraph';

/** How much area is given up for as many columns as rows, which is a landscape page. */
const ASPECT_RATIO_WEIGHT = 0.08;
/** In a container, fewer rows leave more children with a straight way out. */
const NESTED_ASPECT_RATIO = 3;
const WIDTH_GROWTH_FACTOR = 1.15;

/** The rows of one band while pieces are packed into them. */
class Shelf {
  /** The height that the pieces which span several bands need. */
  spanningHeight = 0;
  height = 0;
  private readonly occupiedCells = new Set<number>();
  /** The columns through which routes continue to the next band, however tall this one grows. */
  private readonly passageColumns = new Set<number>();
  private lastPlacement: { piece: Piece; cellIndex: number } | undefined;

  constructor(private readonly columnCount: number) {}

  occupy(x: number, y: number): void {
    this.occupiedCells.add(y * this.columnCount + x);
    this.height = Math.max(this.height, y + 1);
  }

  reservePassage(x: number): void {
    this.passageColumns.add(x);
  }

  /** Puts the piece at the first position, row by row, at which its footprint is free. */
  insert(piece: Piece): Point | undefined {
    const { columnCount, lastPlacement } = this;
    const isSameSize =
      lastPlacement?.piece.width === piece.width && lastPlacement.piece.height === piece.height;
    const endIndex = (Math.max(this.height, this.spanningHeight) + 1) * columnCount;
    for (
      let cellIndex = isSameSize ? lastPlacement.cellIndex : 0;
      cellIndex < endIndex;
      cellIndex++
    ) {
      const x = cellIndex % columnCount;
      const y = (cellIndex - x) / columnCount;
      if (x + piece.width > columnCount) continue;
      if (!piece.footprint.every((cell) => this.isFree(x + cell.x, y + cell.y))) continue;
      for (const cell of piece.footprint) this.occupy(x + cell.x, y + cell.y);
      this.lastPlacement = { piece, cellIndex };
      return { x, y };
    }
    return undefined;
  }

  private isFree(x: number, y: number): boolean {
    const isInPassage = y >= this.spanningHeight && this.passageColumns.has(x);
    return !isInPassage && !this.occupiedCells.has(y * this.columnCount + x);
  }
}

interface Packing {
  shelves: Shelf[];
  /** `y` counts from the top of the piece's band. */
  positions: Map<Piece, Point>;
  score: number;
}

function getShelf(shelves: readonly Shelf[], bandIndex: number): Shelf {
  const shelf = shelves[bandIndex];
  if (!shelf) throw new RangeError(`bandIndex must be at most ${BAND_COUNT}, got ${bandIndex}`);
  return shelf;
}

function isSpanning({ slices }: Piece): boolean {
  return slices.length > 1;
}

/** The first of several slices is as low in its band as it can be, close to the second. */
function getSliceOffset(piece: Piece, slice: Slice, shelf: Shelf): number {
  return isSpanning(piece) && slice.top === 0 ? shelf.spanningHeight - slice.height : 0;
}

function insertSpanningPiece(piece: Piece, left: number, shelves: readonly Shelf[]): void {
  for (const { x, y } of piece.footprint) {
    const slice = findSlice(piece, y);
    const shelf = getShelf(shelves, slice.bandIndex);
    shelf.occupy(left + x, getSliceOffset(piece, slice, shelf) + y - slice.top);
    const nextBandIndex = findSlice(piece, y + 1).bandIndex;
    for (let index = slice.bandIndex; index < nextBandIndex; index++) {
      const passedShelf = getShelf(shelves, index);
      const top = passedShelf === shelf ? getSliceOffset(piece, slice, shelf) + slice.height : 0;
      for (let row = top; row < passedShelf.spanningHeight; row++)
        passedShelf.occupy(left + x, row);
      passedShelf.reservePassage(left + x);
    }
  }
}

/** Pieces that span bands stand side by side, and the others fill the free cells of their band. */
function packIntoWidth(pieces: readonly Piece[], columnCount: number): Packing | undefined {
  const shelves = Array.from({ length: BAND_COUNT + 1 }, () => new Shelf(columnCount));
  for (const { bandIndex, height } of pieces.filter(isSpanning).flatMap(({ slices }) => slices)) {
    const shelf = getShelf(shelves, bandIndex);
    shelf.spanningHeight = Math.max(shelf.spanningHeight, height);
  }
  const positions = new Map<Piece, Point>();
  let width = 0;
  for (const piece of pieces) {
    if (isSpanning(piece)) insertSpanningPiece(piece, width, shelves);
    const position = isSpanning(piece)
      ? { x: width, y: 0 }
      : getShelf(shelves, piece.slices[0].bandIndex).insert(piece);
    if (!position) return undefined;
    positions.set(piece, position);
    width = Math.max(width, position.x + piece.width);
  }
  const height = shelves.reduce((sum, shelf) => sum + shelf.height, 0);
  const aspectRatio = pieces[0]?.nodes[0]?.parent ? NESTED_ASPECT_RATIO : 1;
  const aspectError = Math.log(width / height / aspectRatio) ** 2;
  const score = width * height * (1 + ASPECT_RATIO_WEIGHT * aspectError);
  return { shelves, positions, score };
}

/** From the narrowest width that can hold the pieces to one that is sure to hold them all. */
function listColumnCounts(pieces: readonly Piece[]): number[] {
  const spanningWidth = pieces.filter(isSpanning).reduce((sum, { width }) => sum + width, 0);
  const widestWidth = pieces.reduce(
    (max, piece) => Math.max(max, isSpanning(piece) ? 0 : piece.width),
    0,
  );
  const side = Math.sqrt(pieces.reduce((sum, { width, height }) => sum + width * height, 0));
  const maxCount = Math.max(spanningWidth + widestWidth, Math.ceil(2.2 * side));
  const counts = [];
  let count = Math.max(spanningWidth, widestWidth, Math.floor(side / 2));
  for (; count < maxCount; count = Math.ceil(count * WIDTH_GROWTH_FACTOR)) counts.push(count);
  return [...counts, maxCount];
}

function applyPacking({ shelves, positions }: Packing): void {
  for (const [piece, { x, y }] of positions) {
    for (const { cells } of piece.nodes) {
      const slice = findSlice(piece, cells.y);
      const bandTop = shelves
        .slice(0, slice.bandIndex)
        .reduce((sum, { height }) => sum + height, 0);
      const sliceOffset = getSliceOffset(piece, slice, getShelf(shelves, slice.bandIndex));
      cells.x += x;
      cells.y += bandTop + sliceOffset + y - slice.top;
    }
  }
}

function comparePieces(first: Piece, second: Piece): number {
  return (
    Number(isSpanning(second)) - Number(isSpanning(first)) ||
    second.width * second.height - first.width * first.height ||
    (first.nodes[0]?.typeIndex ?? 0) - (second.nodes[0]?.typeIndex ?? 0)
  );
}

/** Moves the separately placed components into one table in which each band has its own rows. */
export function* packComponents(components: readonly Component[]): LayoutTask {
  if (components.length === 0) return;
  const pieces = components.map(createPiece).sort(comparePieces);
  const columnCounts = listColumnCounts(pieces);
  let best: Packing | undefined;
  for (const [index, columnCount] of columnCounts.entries()) {
    const packing = packIntoWidth(pieces, columnCount);
    if (packing && packing.score <= (best?.score ?? Infinity)) best = packing;
    yield index / columnCounts.length;
  }
  if (!best) throw new RangeError(`no width of ${columnCounts.join(', ')} holds the components`);
  applyPacking(best);
}
