import type { Change } from '../../model/comparison/changes';
import type { Model } from '../../model/records';

/** What caused a version. A `merge` version holds the incoming file, not a state of the canvas. */
export type VersionKind =
  | 'import'
  | 'export'
  | 'merge'
  | 'beforeMerge'
  | 'beforeRows'
  | 'beforeRestore'
  | 'beforeAgent'
  | 'timed'
  | 'named';

/** The kinds that another person may hold a copy of, so that a merge can start from them. */
export const MERGE_BASE_KINDS: readonly VersionKind[] = ['import', 'export', 'merge'];

export interface VersionDetails {
  kind: VersionKind;
  /** Given by the user, to a version of any kind. */
  name?: string;
  fileName?: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
}

export interface NewVersion extends VersionDetails {
  model: Model;
}

export interface VersionHeader extends VersionDetails {
  /** Increases with each version of a canvas. It orders them, because the clock can be wrong. */
  sequence: number;
}

export type MergeBase = Pick<NewVersion, 'kind' | 'model'>;

export type ChangeCounts = Record<Change['kind'], number>;

export interface VersionSummary extends VersionHeader {
  /** Since the preceding state of the canvas. Absent for the first one, and for a `merge` version. */
  changeCounts?: ChangeCounts;
}
