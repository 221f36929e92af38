import type { ResolvedColumn } from '../../../analysis/tables/buildTable';

/** The column at the end, whose header adds a column. */
export const ADD_COLUMN_WIDTH = 108;
const NAME_WIDTH = 280;
/** The name column stays in place, so it must leave room for the others. */
const MAX_NAME_FRACTION = 0.45;

export function isRightAligned({ parser }: ResolvedColumn): boolean {
  return parser.kind === 'number';
}

function getMinWidth({ definition, parser }: ResolvedColumn): number {
  if (definition.kind === 'name') return NAME_WIDTH;
  if (definition.kind === 'description') return 300;
  if (definition.kind === 'viewCount') return 88;
  return parser.kind === 'text' ? 168 : 128;
}

/** One width per column. Columns that need less than `width` share the rest in proportion. */
export function getColumnWidths(
  columns: readonly ResolvedColumn[],
  width: number,
  textScale: number,
): number[] {
  const minWidths = columns.map((column) =>
    column.definition.kind === 'name'
      ? Math.min(getMinWidth(column) * textScale, width * MAX_NAME_FRACTION)
      : getMinWidth(column) * textScale,
  );
  const totalWidth = minWidths.reduce((sum, minWidth) => sum + minWidth, 0);
  const factor = Math.max((width - ADD_COLUMN_WIDTH * textScale) / totalWidth, 1);
  return minWidths.map((minWidth) => minWidth * factor);
}
