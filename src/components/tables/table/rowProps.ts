import type { Table } from '../../../analysis/tables/buildTable';
import type { CellDraftStore } from '../../../stores/editor/cellDraftStore';

/** What the grid and a phone's list share. */
export interface RowProps {
  table: Table;
  draft: CellDraftStore;
  selectedIds: ReadonlySet<string>;
  /** The row that was added last, which is scrolled into sight. */
  focusedId?: string;
  onToggle(elementIds: readonly string[]): void;
}
