import { runSubtask, visitInTask, type PausableTask } from '../tasks/pausableTask';
import { isRelationshipAllowed } from '../model/commands/relationshipValidity';
import { DEFAULT_CANVAS_NAME } from '../model/defaults';
import { getConceptDisplayName } from '../model/queries/queries';
import type { Model } from '../model/records';
import { addOverviewView } from './addOverviewView';
import { markViewsAsGenerated } from './archi/generatedView';
import { attachImages } from './archi/images';
import { readArchiModel } from './archi/read/readArchiModel';
import { detectFormat, type DetectedFormat } from './detectFormat';
import { readModel } from './read/readModel';
import { RefusalError, type CsvTableKind, type Refusal } from './refusal';
import { repairConnectionEnds } from './connectionEnds';
import { createNoticeLog, quoteFileText, type ImportReport, type NoticeLog } from './report';
import { checkSchema } from './schema/checkSchema';
import { decodeXmlFile } from './decodeXmlFile';
import { assembleRepository } from './sources/assembleRepository';
import { convertCsvTables } from './sources/convertCsvTables';
import { openSource, type Source } from './sources/openSource';
import { parseXml } from './xml/parseXml';
import type { XmlNode } from './xml/xmlNode';

export interface ImportOptions {
  /** A BCP 47 tag. Where a text has several languages, this one is displayed, else the first. */
  language?: string;
  /** The canvas name for a model that has none. */
  fallbackName?: string;
  gridSize?: number;
}

export interface ImportedFile {
  model: Model;
  report: ImportReport;
  /** Of a model from Archi's CSV files: which of them were picked. */
  csvTableKinds?: CsvTableKind[];
}

export type ImportResult =
  ({ code: 'imported' } & ImportedFile) | { code: 'refused'; refusal: Refusal };

export type ImportStep = 'checking' | 'parsing' | 'building' | 'layingOut';

export interface ImportStepProgress {
  step: ImportStep;
  /** The share of the step that is done. */
  fraction: number;
}

/** Runs `task` as the part of `step` from `start` to `end`. */
function* runStep<Result>(
  step: ImportStep,
  task: PausableTask<Result>,
  start = 0,
  end = 1,
): Generator<ImportStepProgress, Result> {
  yield { step, fraction: start };
  const subtask = runSubtask(task, start, end);
  let next = subtask.next();
  for (; !next.done; next = subtask.next()) yield { step, fraction: next.value };
  return next.value;
}

function flagInvalidRelationships(model: Model, log: NoticeLog): PausableTask {
  const describeEnd = (id: string) => quoteFileText(getConceptDisplayName(model, id));
  return visitInTask([...model.relationships.values()], (relationship) => {
    if (isRelationshipAllowed(model, relationship)) return;
    const { type, sourceId, targetId } = relationship;
    log.addNotice(
      'invalidRelationship',
      `${type} from ${describeEnd(sourceId)} to ${describeEnd(targetId)}`,
    );
  });
}

function createReport(model: Model, log: NoticeLog): ImportReport {
  return {
    elementCount: model.elements.size,
    relationshipCount: model.relationships.size,
    viewCount: model.views.size,
    skippedElementCount: log.getCount('unknownElementType'),
    droppedRelationshipCount:
      log.getCount('danglingRelationship') + log.getCount('unknownRelationshipType'),
    invalidRelationshipCount: log.getCount('invalidRelationship'),
    notices: log.getNotices(),
  };
}

function* parseSource(source: Source, log: NoticeLog): Generator<ImportStepProgress, XmlNode> {
  if (source.kind === 'csv') return convertCsvTables(source.tables, log);
  if (source.kind === 'repository')
    return yield* runStep('parsing', assembleRepository(source.entries, log));
  const document = yield* runStep('checking', decodeXmlFile(source.bytes, log, 'model'), 0.5, 1);
  return yield* runStep('parsing', parseXml(document));
}

function* readRecords(
  root: XmlNode,
  format: DetectedFormat,
  log: NoticeLog,
  language: string | undefined,
): PausableTask<Model> {
  if (format === 'archi') return yield* readArchiModel(root, log);
  if (format !== 'version3') log.addNotice(format);
  yield* runSubtask(checkSchema(root, log, format !== 'version2'), 0, 0.35);
  return yield* runSubtask(readModel(root, log, language), 0.35, 1);
}

function applyCanvasDefaults(model: Model, options: ImportOptions, log: NoticeLog): Model {
  const { fallbackName = DEFAULT_CANVAS_NAME, gridSize = model.canvas.gridSize } = options;
  const isNamed = model.canvas.name.trim() !== '';
  if (!isNamed) log.addNotice('unnamedModel');
  const name = isNamed ? model.canvas.name : fallbackName;
  return { ...model, canvas: { ...model.canvas, name, gridSize } };
}

function* importFiles(
  files: readonly Uint8Array[],
  options: ImportOptions,
): Generator<ImportStepProgress, ImportResult> {
  const log = createNoticeLog();
  const source = yield* runStep('checking', openSource(files), 0, 0.5);
  const root = yield* parseSource(source, log);
  const format = source.kind === 'xml' ? detectFormat(root) : 'archi';
  const records = yield* runStep(
    'building',
    readRecords(root, format, log, options.language),
    0,
    0.9,
  );
  const skippedElementCount = log.getCount('unknownElementType');
  if (records.elements.size === 0 && (records.views.size === 0 || skippedElementCount > 0))
    throw new RefusalError({ code: 'nothingReadable', skippedElementCount });

  const model = applyCanvasDefaults(attachImages(records, source.images, log), options, log);
  yield* runStep('building', repairConnectionEnds(model, log), 0.9, 0.95);
  yield* runStep('building', flagInvalidRelationships(model, log), 0.95, 1);
  if (model.views.size > 0) return { code: 'imported', model, report: createReport(model, log) };

  log.addNotice('generatedView');
  const laidOut = yield* runStep('layingOut', addOverviewView(model));
  const isArchi = model.canvas.originalFormat === 'archi';
  return {
    code: 'imported',
    model: isArchi ? markViewsAsGenerated(laidOut) : laidOut,
    report: createReport(model, log),
    csvTableKinds: source.kind === 'csv' ? source.tables.map(({ kind }) => kind) : undefined,
  };
}

/** Yields before each piece of work, so that a caller can paint progress or stop in between. */
export function* importModelInSteps(
  files: readonly Uint8Array[],
  options: ImportOptions = {},
): Generator<ImportStepProgress, ImportResult> {
  try {
    return yield* importFiles(files, options);
  } catch (error) {
    if (error instanceof RefusalError) return { code: 'refused', refusal: error.refusal };
    throw error;
  }
}

/** Reads an exchange file, an Archi model, a coArchi repository, or several of Archi's CSV files. */
export function importModel(
  files: Uint8Array | readonly Uint8Array[],
  options?: ImportOptions,
): ImportResult {
  const steps = importModelInSteps([files].flat(), options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
