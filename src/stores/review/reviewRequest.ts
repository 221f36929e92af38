import { createStore, type StoreApi } from 'zustand/vanilla';

import { listChanges, type Change } from '../../model/comparison/changes';
import type { Model } from '../../model/records';
import type { FileUpdate } from './fileUpdate';
import { createReviewStore, type ReviewStore } from './reviewStore';

/** Two models to show the differences of, with nothing to choose. */
export interface Comparison {
  title: string;
  detail?: string;
  before: Model;
  after: Model;
  /** Shown first, if it has a change. */
  viewId?: string;
  /** Replaces "Added", "Changed", "Deleted" and "Layout". */
  sectionTitles?: Partial<Record<Change['kind'], string>>;
  /** The button under the list. The screen closes when `run` gives true. */
  action?: { label: string; note?: string; run(): Promise<boolean> | boolean };
}

export type ReviewRequest = { review: ReviewStore } & (
  ({ kind: 'comparison' } & Comparison) | ({ kind: 'update' } & FileUpdate)
);

/** Hands a request to the review screen, because route parameters must be serializable. */
export type ReviewRequestStore = StoreApi<{ request?: ReviewRequest }>;

export function createReviewRequestStore(): ReviewRequestStore {
  return createStore(() => ({}));
}

export function createComparisonRequest(comparison: Comparison): ReviewRequest {
  const { before: ours, after: theirs, viewId } = comparison;
  const changes = listChanges(ours, theirs);
  const plan = { ours, theirs, changes, conflicts: [], localChangeCount: 0 };
  return { kind: 'comparison', ...comparison, review: createReviewStore(plan, viewId) };
}
