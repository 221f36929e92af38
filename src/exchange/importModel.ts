import { isRelationshipAllowed } from '../model/commands/relationshipValidity';
import { DEFAULT_CANVAS_NAME } from '../model/defaults';
import { getConceptDisplayName } from '../model/queries/queries';
import type { Model } from '../model/records';
import { addOverviewView } from './addOverviewView';
import { markViewsAsGenerated } from './archi/generatedView';
import { attachImages } from './archi/images';
import { readArchiModel } from './archi/read/readArchiModel';
import { detectFormat } from './detectFormat';
import { readModel } from './read/readModel';
import { RefusalError, type CsvTableKind, type Refusal } from './refusal';
import { repairConnectionEnds } from './connectionEnds';
import { createNoticeLog, quoteText, type ImportReport, type NoticeLog } from './report';
import { checkSchema } from './schema/checkSchema';
import { screenFile } from './screenFile';
import { assembleRepository } from './sources/assembleRepository';
import { convertCsvTables } from './sources/convertCsvTables';
import { openSource, type Source } from './sources/openSource';
import { parseXml } from './xml/parseXml';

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

export interface ImportProgress {
  step: ImportStep;
  /** The share of the step that is done, where the step can tell. */
  fraction?: number;
}

function flagInvalidRelationships(model: Model, log: NoticeLog): void {
  const describeEnd = (id: string) => quoteText(getConceptDisplayName(model, id));
  for (const relationship of model.relationships.values()) {
    if (isRelationshipAllowed(model, relationship)) continue;
    const { type, sourceId, targetId } = relationship;
    log.addNotice(
      'invalidRelationship',
      `${type} from ${describeEnd(sourceId)} to ${describeEnd(targetId)}`,
    );
  }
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

function* readSource(
  source: Source,
  log: NoticeLog,
  language: string | undefined,
): Generator<ImportProgress, Model> {
  if (source.kind === 'csv') {
    yield { step: 'building' };
    return readArchiModel(convertCsvTables(source.tables, log), log);
  }
  if (source.kind === 'repository') {
    const files = assembleRepository(source.entries, log);
    let file = files.next();
    for (; !file.done; file = files.next()) yield { step: 'parsing', fraction: file.value };
    yield { step: 'building' };
    return readArchiModel(file.value, log);
  }

  const xml = screenFile(source.bytes, log, 'model');
  yield { step: 'parsing' };
  const root = parseXml(xml);
  const format = detectFormat(root);
  yield { step: 'building' };
  if (format === 'archi') return readArchiModel(root, log);
  if (format !== 'version3') log.addNotice(format);
  checkSchema(root, log, format !== 'version2');
  return readModel(root, log, language);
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
): Generator<ImportProgress, ImportResult> {
  yield { step: 'checking' };
  const log = createNoticeLog();
  const source = openSource(files);
  const records = yield* readSource(source, log, options.language);
  const skippedElementCount = log.getCount('unknownElementType');
  if (records.elements.size === 0 && (records.views.size === 0 || skippedElementCount > 0))
    throw new RefusalError({ code: 'nothingReadable', skippedElementCount });

  const model = applyCanvasDefaults(attachImages(records, source.images, log), options, log);
  repairConnectionEnds(model, log);
  flagInvalidRelationships(model, log);
  if (model.views.size > 0) return { code: 'imported', model, report: createReport(model, log) };

  yield { step: 'layingOut' };
  log.addNotice('generatedView');
  const laidOut = addOverviewView(model);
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
): Generator<ImportProgress, ImportResult> {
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
