import type { Matrix } from '../../../analysis/matrices/buildMatrix';
import { measureTextWidth } from '../../../model/appearance/textWidth';
import { getElementDisplayName } from '../../../model/queries/queries';
import type { Element } from '../../../model/records';

const MAX_COMPACT_WIDTH = 600;
const ROW_HEIGHT = 48;
const SIZES = {
  regular: { rowHeaderWidth: 230, columnWidth: 104, totalWidth: 68, headerHeight: 76 },
  compact: { rowHeaderWidth: 120, columnWidth: 84, totalWidth: 48, headerHeight: 60 },
};
/** The font size of a header's name, and the width of its paddings and border. */
const COLUMN_HEADER = { fontSize: 12, padding: 10 };
const COMPACT_ROW_HEADER = { fontSize: 13, padding: 22 };
/** Of the matrix's width. A header this wide still leaves room for the others. */
const MAX_HEADER_SHARE = 0.42;

/** In ems. Bold is a little wider than the headers' weight, which leaves some slack. */
function measureLongestWord(element: Element): number {
  const words = getElementDisplayName(element).split(/\s+/);
  return Math.max(...words.map((word) => measureTextWidth(word, 'bold')));
}

/** A header widens for its longest word, because a narrower one would break that word. */
export function layOutMatrix({ rows, columns }: Matrix, width: number, textScale: number) {
  const isCompact = width < MAX_COMPACT_WIDTH;
  const sizes = SIZES[isCompact ? 'compact' : 'regular'];
  const fitWord = (wordWidth: number, { fontSize, padding }: typeof COLUMN_HEADER) =>
    Math.min(Math.ceil(wordWidth * fontSize * textScale) + padding, width * MAX_HEADER_SHARE);

  const rowWordWidth = isCompact
    ? rows.reduce((widest, { element }) => Math.max(widest, measureLongestWord(element)), 0)
    : 0;
  const rowHeaderWidth = Math.max(sizes.rowHeaderWidth, fitWord(rowWordWidth, COMPACT_ROW_HEADER));
  const minWidths = columns.map(({ element }) =>
    Math.max(sizes.columnWidth * textScale, fitWord(measureLongestWord(element), COLUMN_HEADER)),
  );
  const totalWidth = Math.ceil(sizes.totalWidth * textScale);
  const freeWidth = minWidths.reduce(
    (rest, minWidth) => rest - minWidth,
    width - rowHeaderWidth - totalWidth,
  );
  return {
    isCompact,
    rowHeaderWidth,
    columnWidths: minWidths.map((minWidth) => minWidth + Math.max(freeWidth, 0) / columns.length),
    totalWidth,
    rowHeight: Math.ceil(ROW_HEIGHT * textScale),
    headerHeight: Math.ceil(sizes.headerHeight * textScale),
  };
}
