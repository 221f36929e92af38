import { composeDiffs, type RecordDiff } from '../../model/history/diff';

/** The canvas animates a `layout` change and highlights what `agent` and `voice` changed. */
export type ChangeSource = 'user' | 'layout' | 'agent' | 'voice' | 'history';

/**
 * An editor's changes form a singly linked list. A reader keeps the last change that it has
 * processed, so it misses none, and the changes that no reader needs are garbage collected.
 */
export interface ModelChange {
  readonly diff: RecordDiff;
  readonly source: ChangeSource;
  /** Set by the editor when it commits the following change. */
  next?: ModelChange;
}

/** The combined diff of all changes after `change`. */
export function getDiffSince(change: ModelChange): RecordDiff {
  const diffs: RecordDiff[] = [];
  for (let later = change.next; later; later = later.next) diffs.push(later.diff);
  return composeDiffs(diffs);
}
