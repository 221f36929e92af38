import { runSubtask, runTask, type LayoutTask } from '../../layout/layoutTask';
import { combineChanges } from '../../model/merge/applyMerge';
import { planMerge, type MergePlan } from '../../model/merge/planMerge';
import type { Model } from '../../model/records';
import type { ImportedFile, ImportOptions } from '../importModel';
import { createContentFilter } from './contentFilter';
import { findBase, type BaseCandidate } from './findBase';
import { collapseFolderCopies } from './folderCopies';
import { findImpliedDifferences } from './impliedDifferences';
import { getModelKey, isRelated, matchIds, separateIds } from './matchIds';
import { projectModel } from './projection';

export interface PreparedMerge {
  plan: MergePlan;
  /** The base for the next file from the same source: this file, with what its format cannot hold. */
  getNextBase(): Model;
}

/**
 * Plans the merge of an imported file into `ours`. `candidates` are the newest first, and `options`
 * are those that the file was imported with.
 */
export function* createMergeTask(
  ours: Model,
  file: ImportedFile,
  candidates: readonly BaseCandidate[],
  options: ImportOptions = {},
): LayoutTask<PreparedMerge> {
  const filterContent = createContentFilter(file);
  const known = [ours, ...candidates.map(({ model }) => model)];
  const matched = matchIds(file.model, known);
  const isSameModel =
    getModelKey(file.model.canvas) === getModelKey(ours.canvas) || isRelated(matched, ours);
  const completeFile = isSameModel ? matched : matchIds(separateIds(file.model, ours), known);
  const filteredFile = filterContent(completeFile);

  const base = yield* runSubtask(findBase(ours, filteredFile, candidates), 0, 0.2);
  const format = file.model.canvas.originalFormat;
  const reference = base?.model ?? ours;
  const isComparable = base
    ? base.origin !== 'export' && reference.canvas.originalFormat === format
    : !isSameModel;
  const isArchiExport = !isComparable && format === 'archi';
  const normalizeFolders = (model: Model) =>
    isArchiExport ? collapseFolderCopies(model, reference) : model;
  const theirs = normalizeFolders(filteredFile);
  const projection = normalizeFolders(
    filterContent(
      isComparable
        ? reference
        : yield* runSubtask(projectModel(reference, filteredFile, options), 0.2, 0.9),
    ),
  );
  const impliedDifferences = isArchiExport
    ? findImpliedDifferences({ base: reference, projection, theirs })
    : [];
  yield 0.9;

  function getNextBase(): Model {
    if (!base && !isSameModel) return completeFile;
    if (isComparable && theirs === completeFile) return theirs;
    const update = planMerge({
      ours: reference,
      theirs,
      base: reference,
      projection,
      impliedDifferences,
    });
    const model = combineChanges(update, update.changes);
    const { exchangeId } = theirs.canvas;
    return { ...model, canvas: { ...model.canvas, exchangeId, originalFormat: undefined } };
  }

  const plan = planMerge({ ours, theirs, base: base?.model, projection, impliedDifferences });
  return { plan, getNextBase };
}

/** Runs createMergeTask without a pause. */
export function prepareMerge(...parameters: Parameters<typeof createMergeTask>): PreparedMerge {
  return runTask(createMergeTask(...parameters));
}
