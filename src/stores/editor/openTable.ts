import type { Model } from '../../model/records';
import type { SavedTable } from '../../model/savedTable';

/** The table or matrix that takes the diagram's place. */
export interface OpenTable {
  id: string;
  /** A definition that is not saved, because it was made or changed without editing the canvas. */
  draft?: SavedTable;
}

export function getOpenTable(state: {
  model: Model;
  workspace: { openTable?: OpenTable };
}): SavedTable | undefined {
  const { openTable } = state.workspace;
  return openTable?.draft ?? state.model.canvas.savedTables?.find(({ id }) => id === openTable?.id);
}
