import { getConceptDisplayName } from '../model/queries/queries';
import type { Model } from '../model/records';
import { isRelationshipAllowed } from '../model/commands/relationshipValidity';
import { addOverviewView } from './addOverviewView';
import { detectFormat } from './detectFormat';
import { createIdAllocator } from './identifiers';
import { convertNativeModel } from './native/convertNativeModel';
import type { ReadContext } from './read/readContext';
import { readModel, type CanvasDefaults } from './read/readModel';
import type { Refusal } from './refusal';
import { createNoticeLog, quoteText, type ImportReport, type NoticeLog } from './report';
import { checkSchema } from './schema/checkSchema';
import { screenFile } from './screenFile';
import { parseXml } from './xml/parseXml';
import { collectDescendants } from './xml/xmlNode';

const REPLACEMENT_CHARACTER = '\uFFFD';

export interface ImportOptions extends CanvasDefaults {
  /** A BCP 47 tag. Where a text has several languages, this one is displayed, else the first. */
  language?: string;
}

export type ImportResult =
  { code: 'imported'; model: Model; report: ImportReport } | { code: 'refused'; refusal: Refusal };

export type ImportStep = 'checking' | 'parsing' | 'building' | 'layingOut';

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

/** Yields each step before it runs, so that a caller can paint progress or stop in between. */
export function* importModelInSteps(
  bytes: Uint8Array,
  options: ImportOptions = {},
): Generator<ImportStep, ImportResult> {
  yield 'checking';
  const file = screenFile(bytes);
  if ('refusal' in file) return { code: 'refused', refusal: file.refusal };

  yield 'parsing';
  const parsed = parseXml(file.xml);
  if ('refusal' in parsed) return { code: 'refused', refusal: parsed.refusal };
  const detected = detectFormat(parsed.root);
  if ('refusal' in detected) return { code: 'refused', refusal: detected.refusal };

  yield 'building';
  const { format } = detected;
  const log = createNoticeLog();
  if (format !== 'version3') log.addNotice(format);
  if (file.xml.body.includes(REPLACEMENT_CHARACTER)) log.addNotice('unreadableCharacters');
  const root = format === 'native' ? convertNativeModel(parsed.root, log) : parsed.root;
  checkSchema(root, log, format !== 'native' && format !== 'version2');

  const context: ReadContext = {
    log,
    ids: createIdAllocator(() => collectDescendants(root).map((tag) => tag.attributes.identifier)),
    language: options.language,
    isInvalidIdReported: format !== 'native',
    propertyDefinitions: new Map(),
  };
  const model = readModel(root, context, options);
  const skippedElementCount = log.getCount('unknownElementType');
  if (model.elements.size === 0 && (model.views.size === 0 || skippedElementCount > 0))
    return { code: 'refused', refusal: { code: 'nothingReadable', skippedElementCount } };
  flagInvalidRelationships(model, log);
  if (model.views.size > 0) return { code: 'imported', model, report: createReport(model, log) };

  yield 'layingOut';
  log.addNotice('generatedView');
  const report = createReport(model, log);
  return { code: 'imported', model: addOverviewView(model, context.ids), report };
}

/** Reads an ArchiMate exchange file (3.x or 2.1) or an unzipped Archi model. */
export function importModel(bytes: Uint8Array, options?: ImportOptions): ImportResult {
  const steps = importModelInSteps(bytes, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
