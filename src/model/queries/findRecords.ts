import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../notation/relationshipTypes';
import { getSpecialization } from '../folders/specializations';
import type {
  Element,
  Model,
  Relationship,
  Translations,
  View,
  ViewConnection,
  ViewNode,
} from '../records';
import { getViewItemTypeLabel } from '../wording/recordSummary';
import { getConceptDisplayName } from './queries';
import { createTextMatcher, foldText } from './textSearch';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 160;

type SearchableRecord = Element | Relationship | View | ViewNode | ViewConnection;

export interface FindResult {
  recordId: string;
  /** The specialization, other languages, description and properties. Present when the match depends on them. */
  matchedDetails?: string;
}

function getTypeText(record: SearchableRecord): string {
  if ('viewId' in record) return getViewItemTypeLabel(record);
  if ('sortIndex' in record) return `View ${record.viewpoint ?? ''}`;
  if ('sourceId' in record) return RELATIONSHIP_DEFINITIONS[record.type].label;
  const { label, layer } = ELEMENT_DEFINITIONS[record.type];
  return `${label} ${record.type} ${layer === 'other' ? '' : layer}`;
}

/** Skips a blank text. */
function appendText(text: string, addition: string): string {
  return text && addition ? `${text} · ${addition}` : text || addition;
}

function appendTranslations(text: string, translations: Translations | undefined): string {
  return translations?.others.reduce((all, other) => appendText(all, other.text), text) ?? text;
}

/** What a search reads of a record. */
function getSearchTexts(
  record: SearchableRecord,
  specializationName?: string,
): [name: string, type: string, details: string] {
  const isViewItem = 'viewId' in record;
  let details = specializationName ? `Specialization: ${specializationName}` : '';
  details = appendTranslations(
    details,
    isViewItem ? record.labelTranslations : record.nameTranslations,
  );
  details = appendText(details, record.description);
  details = appendTranslations(details, record.descriptionTranslations);
  for (const { name, value, valueTranslations } of record.properties ?? [])
    details = appendTranslations(appendText(details, `${name}: ${value}`), valueTranslations);
  return [isViewItem ? record.label : record.name, getTypeText(record), details];
}

/**
 * The matcher is true when each term of `query` occurs in a record's name, type, layer, viewpoint,
 * description or properties, in any language, or in `contextText`. A blank query matches all.
 */
export function createRecordMatcher(
  query: string,
  contextText = '',
): (record: SearchableRecord) => boolean {
  if (query.trim() === '') return () => true;
  const matches = createTextMatcher(query);
  return (record) => matches(contextText, ...getSearchTexts(record));
}

/**
 * The elements, views, relationships, notes, groups and lines that match `query`. Exact names come
 * first, then names that start with it, other names, types and details, and last the
 * relationships that it names by their ends. A blank query finds none.
 */
export function findRecords(model: Model, query: string): FindResult[] {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery === '') return [];
  const matches = createTextMatcher(query);
  const exact: FindResult[] = [];
  const byPrefix: FindResult[] = [];
  const byName: FindResult[] = [];
  const byType: FindResult[] = [];
  const byDetails: FindResult[] = [];
  const byEnds: FindResult[] = [];
  const hasSeveralTerms = /\s/.test(foldedQuery);

  /** The name of one end alone would list every relationship of that element. */
  function matchesEnds({ sourceId, targetId, name }: Relationship, type: string): boolean {
    const endNames = [sourceId, targetId].map((id) => getConceptDisplayName(model, id));
    return matches(name, type, ...endNames) && !endNames.some((endName) => matches(endName));
  }

  function rankRecord(record: SearchableRecord): void {
    const specialization = 'type' in record ? getSpecialization(model, record) : undefined;
    const [name, type, details] = getSearchTexts(record, specialization?.name);
    const recordId = record.id;
    if (!matches(name, type, details)) {
      const relationship = hasSeveralTerms && model.relationships.get(recordId);
      if (relationship && matchesEnds(relationship, type)) byEnds.push({ recordId });
      return;
    }
    const foldedName = foldText(name);
    if (foldedName === foldedQuery) exact.push({ recordId });
    else if (foldedName.startsWith(foldedQuery)) byPrefix.push({ recordId });
    else if (matches(name)) byName.push({ recordId });
    else if (matches(name, type)) byType.push({ recordId });
    else byDetails.push({ recordId, matchedDetails: details });
  }

  for (const table of [model.elements, model.views, model.relationships]) table.forEach(rankRecord);
  for (const node of model.nodes.values()) if (node.elementId === undefined) rankRecord(node);
  for (const line of model.connections.values())
    if (line.relationshipId === undefined) rankRecord(line);
  return [exact, byPrefix, byName, byType, byDetails, byEnds].flat();
}

/** The part of `details` from shortly before the first term of `query` that occurs in it. */
export function getExcerpt(details: string, query: string): string {
  const text = details.replace(/\s+/g, ' ').trim();
  const foldedText = foldText(text);
  const termIndexes = foldText(query.trim())
    .split(/\s+/)
    .map((term) => foldedText.indexOf(term));
  const matchIndex = termIndexes.find((index) => index >= 0) ?? 0;
  const start = text.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}
