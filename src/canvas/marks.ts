import { getConceptId } from '../model/queries/queries';
import type { Model } from '../model/records';
import type { ThemeColors } from '../theme/colors';

export type MarkTone = keyof Pick<ThemeColors, 'success' | 'selectionStroke' | 'warning' | 'error'>;

/** How one node or connection is highlighted. A connection is drawn in the colour of `tone`. */
export interface Mark {
  tone: MarkTone;
  /** A sign or a number, at a node's corner or on a connection. */
  badge?: string;
  /** Around a node. */
  outline?: 'solid' | 'dashed';
  isDimmed?: boolean;
}

/** Immutable: the canvas redraws when it receives another object. */
export interface Marks {
  /** By the id of a node or connection, or of an element or relationship for all that show it. */
  byId: ReadonlyMap<string, Mark>;
  /** Dims every item without a mark. */
  isRestDimmed?: boolean;
}

export function findMark({ byId }: Marks, model: Model, itemId: string): Mark | undefined {
  return byId.get(itemId) ?? byId.get(getConceptId(model, itemId) ?? itemId);
}
