import { formatCount, truncateText } from '../../model/wording/wording';
import { getLifecycleStage, type LifecycleStage } from '../values/lifecycle';
import { getCellText, type ResolvedColumn, type TableRow } from './buildTable';

/** A leading zero marks a code, and more digits would lose precision. */
const UNGROUPED_INTEGER_PATTERN = /^[1-9]\d{3,14}$/;
const MAX_LENGTH = 200;

/** The text as it is shown: "240000" gains separators among numbers, and a long text is cut. */
export function formatCellText({ parser, hasAmounts }: ResolvedColumn, text: string): string {
  return hasAmounts && UNGROUPED_INTEGER_PATTERN.test(text)
    ? parser.format(Number(text))
    : truncateText(text, MAX_LENGTH);
}

export function getCellStage(column: ResolvedColumn, text: string): LifecycleStage | undefined {
  return column.definition.kind === 'property' ? getLifecycleStage(text) : undefined;
}

/** A row in one line. Its first lifecycle word, in the column `stageIndex` or -1, is shown apart. */
export function summarizeRow(columns: readonly ResolvedColumn[], row: TableRow) {
  const stageIndex = columns.findIndex((column, index) =>
    getCellStage(column, getCellText(row, index)),
  );
  const texts = columns.map((column, index) => {
    const text = getCellText(row, index);
    if (column.definition.kind === 'name' || index === stageIndex) return '';
    return column.definition.kind === 'viewCount'
      ? formatCount(Number(text), 'view')
      : formatCellText(column, text);
  });
  return { stageIndex, detail: texts.filter((text) => text.trim() !== '').join(' · ') };
}
