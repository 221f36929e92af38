import type { ImportedFile, ImportOptions } from '../../exchange/importModel';
import type { BaseCandidate } from '../../exchange/merging/findBase';
import { createMergeTask } from '../../exchange/merging/prepareMerge';
import type { ImportReport } from '../../exchange/report';
import { runTaskInSlices } from '../../tasks/pausableTask';
import type { Rejection } from '../../model/commands/rejection';
import { applyMerge } from '../../model/merge/applyMerge';
import type { EditorStore } from '../editor/editorStore';
import type { LibraryStore } from '../library/libraryStore';
import { createReviewStore, getAcceptedChanges, type ReviewStore } from './reviewStore';

export type UpdateOutcome =
  /** `stepId` is undefined when nothing was accepted. */
  | { code: 'applied'; stepId: string | undefined; changeCount: number }
  /** The canvas changed during the review, which now shows the new differences. */
  | { code: 'outdated' }
  | { code: 'rejected'; rejection: Rejection };

/** The merge of a file into a canvas, which changes nothing until it is applied. */
export interface FileUpdate {
  canvasId: string;
  editor: EditorStore;
  fileName?: string;
  report: ImportReport;
  review: ReviewStore;
  /** Also lists the differences that an earlier update declined, or that were made here. */
  compareWithoutBase(): Promise<void>;
  /** Applies the accepted changes as one undo step, between a version before it and the next base. */
  applyChoices(): Promise<UpdateOutcome>;
}

export interface IncomingModel extends ImportedFile {
  fileName?: string;
  options: ImportOptions;
}

/** Rejects when the canvas or its versions cannot be read, and once `signal` aborts. */
export async function startFileUpdate(
  library: LibraryStore,
  canvasId: string,
  file: IncomingModel,
  signal?: AbortSignal,
): Promise<FileUpdate> {
  const { openCanvas, loadMergeBases, queueVersion } = library.getState();
  const editor = await openCanvas(canvasId, { signal });
  const bases = await loadMergeBases(canvasId, signal);
  const { fileName, report, options } = file;
  let candidates = bases.map(({ kind, model }): BaseCandidate => ({
    model,
    origin: kind === 'export' || kind === 'merge' ? kind : 'import',
  }));
  const createTask = () => createMergeTask(editor.getState().model, file, candidates, options);
  const firstPrepared = await runTaskInSlices(createTask(), { signal });
  if (!firstPrepared) throw new Error(`signal aborted the comparison with canvasId ${canvasId}`);
  let prepared = firstPrepared;
  const review = createReviewStore(prepared.plan, editor.getState().activeViewId);

  async function replanUpdate(): Promise<void> {
    prepared = await runTaskInSlices(createTask());
    review.getState().setPlan(prepared.plan);
  }

  async function applyChoices(): Promise<UpdateOutcome> {
    const { model, isReadOnly, execute } = editor.getState();
    const { plan, getNextBase } = prepared;
    if (isReadOnly) return { code: 'rejected', rejection: { code: 'readOnly' } };
    if (model !== plan.ours) {
      await replanUpdate();
      return { code: 'outdated' };
    }

    const accepted = getAcceptedChanges(review.getState());
    const nextBase = getNextBase();
    const content = applyMerge(plan, accepted).model;
    // The versions are queued in the tick of the edit, so that one transaction writes all three.
    if (accepted.length > 0) queueVersion(canvasId, { kind: 'beforeMerge', fileName });
    const { rejections, stepId } = execute([{ type: 'replaceContent', content }]);
    const [rejection] = rejections;
    if (rejection) return { code: 'rejected', rejection };
    if (!plan.base || plan.changes.length + plan.conflicts.length > 0)
      queueVersion(canvasId, { kind: 'merge', fileName, model: nextBase });
    return { code: 'applied', stepId, changeCount: accepted.length };
  }

  return {
    canvasId,
    editor,
    fileName,
    report,
    review,
    applyChoices,
    compareWithoutBase() {
      candidates = [];
      return replanUpdate();
    },
  };
}
