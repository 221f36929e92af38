import type { BBox } from 'rbush';

const MIN_CELL_SIZE = 256;
/** The key of a cell is `column * COLUMN_STRIDE + row`. */
const COLUMN_STRIDE = 2 ** 20;

type Cells<Item> = Map<number, Item[]>;

function collectTouching<Item extends BBox>(cell: readonly Item[], box: BBox, found: Item[]): void {
  const { minX, minY, maxX, maxY } = box;
  cell.forEach((item) => {
    if (item.minX <= maxX && item.maxX >= minX && item.minY <= maxY && item.maxY >= minY)
      found.push(item);
  });
}

/**
 * A spatial index: a hierarchical loose grid. An item is in the cell of its top-left corner, on the
 * finest grid whose cells are as large as it is. Unlike an R-tree it sorts nothing, so it is filled
 * several times as fast without a JIT. The box of an item must not change while it is in the grid.
 */
export class BoxGrid<Item extends BBox> {
  private readonly cellsBySize = new Map<number, Cells<Item>>();

  insert(item: Item): void {
    this.getCell(item).push(item);
  }

  remove(item: Item): void {
    const cell = this.getCell(item);
    const index = cell.indexOf(item);
    if (index >= 0) cell.splice(index, 1);
  }

  /** The items that share a point with `box`, in no particular order. */
  search(box: BBox): Item[] {
    const found: Item[] = [];
    this.cellsBySize.forEach((cells, cellSize) => {
      // An item can extend into the next column and row.
      const firstColumn = Math.floor(box.minX / cellSize) - 1;
      const firstRow = Math.floor(box.minY / cellSize) - 1;
      const lastColumn = Math.floor(box.maxX / cellSize);
      const lastRow = Math.floor(box.maxY / cellSize);
      if ((lastColumn - firstColumn + 1) * (lastRow - firstRow + 1) > cells.size)
        return cells.forEach((cell) => collectTouching(cell, box, found));
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        for (let row = firstRow; row <= lastRow; row += 1) {
          const cell = cells.get(column * COLUMN_STRIDE + row);
          if (cell) collectTouching(cell, box, found);
        }
      }
    });
    return found;
  }

  private getCell({ minX, minY, maxX, maxY }: Item): Item[] {
    let cellSize = MIN_CELL_SIZE;
    while (cellSize < maxX - minX || cellSize < maxY - minY) cellSize *= 2;
    let cells = this.cellsBySize.get(cellSize);
    if (!cells) this.cellsBySize.set(cellSize, (cells = new Map()));
    const key = Math.floor(minX / cellSize) * COLUMN_STRIDE + Math.floor(minY / cellSize);
    let cell = cells.get(key);
    if (!cell) cells.set(key, (cell = []));
    return cell;
  }
}
