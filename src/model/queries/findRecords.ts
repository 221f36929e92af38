import type { Model } from '../records';
import { getAppearances, getViewItemTypeLabel } from '../wording/recordSummary';
import { createTextMatcher, foldText } from './textSearch';
import { formatCount } from '../wording/wording';
import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../notation/relationshipTypes';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 160;

export interface FindResult {
  recordId: string;
  /** Present when the match depends on the description. */
  matchedDescription?: string;
}

/**
 * The elements, views, relationships, notes, groups and lines that match every term of `query`.
 * Exact names come first, then names that start with it, other names, types and descriptions.
 */
export function findRecords(model: Model, query: string): FindResult[] {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery === '') return [];
  const matches = createTextMatcher(query);
  const exact: FindResult[] = [];
  const byPrefix: FindResult[] = [];
  const byName: FindResult[] = [];
  const byType: FindResult[] = [];
  const byDescription: FindResult[] = [];

  function testRecord(recordId: string, name: string, typeLabel: string, description: string) {
    if (!matches(name, typeLabel, description)) return;
    const foldedName = foldText(name);
    if (foldedName === foldedQuery) exact.push({ recordId });
    else if (foldedName.startsWith(foldedQuery)) byPrefix.push({ recordId });
    else if (matches(name)) byName.push({ recordId });
    else if (matches(name, typeLabel)) byType.push({ recordId });
    else byDescription.push({ recordId, matchedDescription: description });
  }

  for (const { id, name, type, description } of model.elements.values())
    testRecord(id, name, ELEMENT_DEFINITIONS[type].label, description);
  for (const { id, name, description } of model.views.values())
    testRecord(id, name, 'View', description);
  for (const { id, name, type, description } of model.relationships.values())
    testRecord(id, name, RELATIONSHIP_DEFINITIONS[type].label, description);
  for (const node of model.nodes.values()) {
    if (node.elementId === undefined)
      testRecord(node.id, node.label, getViewItemTypeLabel(node), node.description);
  }
  for (const line of model.connections.values()) {
    if (line.relationshipId === undefined)
      testRecord(line.id, line.label, getViewItemTypeLabel(line), line.description);
  }
  return [exact, byPrefix, byName, byType, byDescription].flat();
}

/** The part of `description` from shortly before the first term of `query` that occurs in it. */
export function getExcerpt(description: string, query: string): string {
  const text = description.replace(/\s+/g, ' ').trim();
  const foldedText = foldText(text);
  const termIndexes = foldText(query.trim())
    .split(/\s+/)
    .map((term) => foldedText.indexOf(term));
  const matchIndex = termIndexes.find((index) => index >= 0) ?? 0;
  const start = text.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}

/** Where a jump to the record leads. Undefined for a view. */
export function describeLocation(model: Model, recordId: string): string | undefined {
  if (model.views.has(recordId)) return undefined;
  const [first, ...others] = getAppearances(model, recordId);
  if (!first) return 'Not in any view';
  if (others.length > 0) return formatCount(others.length + 1, 'view');
  return model.views.get(first.viewId)?.name;
}
