import { runSubtask, runTask, type PausableTask } from '../../tasks/pausableTask';
import { findDifferences } from '../../model/comparison/differences';
import { combineChanges } from '../../model/merge/applyMerge';
import { planMerge, type MergePlan } from '../../model/merge/planMerge';
import type { Model } from '../../model/records';
import type { ImportedFile, ImportOptions } from '../importModel';
import { createContentFilter } from './contentFilter';
import { findFileDifferences } from './fileDifferences';
import { findBase, type BaseCandidate } from './findBase';
import { collapseFolderCopies } from './folderCopies';
import { findImpliedDifferences } from './impliedDifferences';
import { keepDefinitions } from './keepDefinitions';
import { keepLanguages } from './keepLanguages';
import { getModelKey, isRelated, matchIds, separateIds } from './matchIds';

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
): PausableTask<PreparedMerge> {
  const filterContent = createContentFilter(file);
  const known = [ours, ...candidates.map(({ model }) => model)];
  const matched = matchIds(file.model, known);
  const isSameModel =
    getModelKey(file.model.canvas) === getModelKey(ours.canvas) || isRelated(matched, ours);
  const completeFile = isSameModel ? matched : matchIds(separateIds(file.model, ours), known);
  const filteredFile = filterContent(completeFile);
  yield 0;

  const choice = yield* runSubtask(findBase(ours, filteredFile, candidates, filterContent), 0, 0.2);
  const base = choice?.base;
  const format = file.model.canvas.originalFormat;
  const reference = base?.model ?? ours;
  const isComparable = base
    ? base.origin !== 'export' && reference.canvas.originalFormat === format
    : !isSameModel;
  const isArchiExport = !isComparable && format === 'archi';
  function normalizeModel(model: Model): Model {
    const collapsed = isArchiExport ? collapseFolderCopies(model, reference) : model;
    const defined = keepDefinitions(collapsed, reference);
    return base || isSameModel ? keepLanguages(defined, reference) : defined;
  }
  const theirs = normalizeModel(filteredFile);
  const { fileDifferences, exportedFolders } = isComparable
    ? {
        fileDifferences: findDifferences(filterContent(reference), theirs),
        exportedFolders: reference.folders,
      }
    : yield* runSubtask(
        findFileDifferences(reference, theirs, { filterContent, normalizeModel, options }),
        0.2,
        0.9,
      );
  const impliedDifferences = isArchiExport
    ? findImpliedDifferences({ base: reference, exportedFolders, theirs, fileDifferences })
    : [];
  // Another format, or a CSV file, lists the records in an order that nobody chose.
  const takesFileOrder =
    base !== undefined && (ours.canvas.originalFormat ?? format) === format && !file.csvTableKinds;
  const incoming = { theirs, fileDifferences, impliedDifferences, takesFileOrder };
  yield 0.9;

  function getNextBase(): Model {
    if (!base && !isSameModel) return completeFile;
    if (isComparable && filteredFile === completeFile) return theirs;
    const update = planMerge({ ...incoming, ours: reference, base: reference });
    const model = combineChanges(update, update.changes);
    const { exchangeId } = theirs.canvas;
    return { ...model, canvas: { ...model.canvas, exchangeId, originalFormat: undefined } };
  }

  const plan = planMerge({ ...incoming, ...choice, ours, base: base?.model });
  return { plan, getNextBase };
}

/** Runs createMergeTask without a pause. */
export function prepareMerge(...parameters: Parameters<typeof createMergeTask>): PreparedMerge {
  return runTask(createMergeTask(...parameters));
}
