import { BAND_COUNT } from '../bands';
import type { LayoutNode } from '../layoutGraph';
import type { PausableTask } from '../../tasks/pausableTask';

const MIN_COLUMN_COUNT = 3;

const nameCollator = new Intl.Collator('en', { numeric: true });

function compareNodes(first: LayoutNode, second: LayoutNode): number {
  return (
    (first.bandIndex ?? BAND_COUNT) - (second.bandIndex ?? BAND_COUNT) ||
    first.typeIndex - second.typeIndex ||
    nameCollator.compare(first.name, second.name)
  );
}

/**
 * Fills rows by band, type and name. A band starts a new row, and so does a type that does not fit
 * into the rest of the current one.
 */
export function* arrangeGrid(siblings: readonly LayoutNode[]): PausableTask {
  const cellCount = siblings.reduce((sum, { cells }) => sum + cells.width * cells.height, 0);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(Math.sqrt(cellCount)));
  const typeWidths = new Map<number, number>();
  for (const { typeIndex, cells } of siblings)
    typeWidths.set(typeIndex, (typeWidths.get(typeIndex) ?? 0) + cells.width);

  let x = 0;
  let rowTop = 0;
  let rowBottom = 0;
  let previous: LayoutNode | undefined;
  for (const node of [...siblings].sort(compareNodes)) {
    const isNewType = node.typeIndex !== previous?.typeIndex;
    const requiredWidth = isNewType ? (typeWidths.get(node.typeIndex) ?? 0) : node.cells.width;
    if (node.bandIndex !== previous?.bandIndex || x + requiredWidth > columnCount) {
      x = 0;
      rowTop = rowBottom;
    }
    node.cells = { ...node.cells, x, y: rowTop };
    x += node.cells.width;
    rowBottom = Math.max(rowBottom, rowTop + node.cells.height);
    previous = node;
  }
  yield 1;
}
