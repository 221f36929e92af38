import type { Command } from '../../../model/commands/command';
import { buildNewElement, ensureRelationship } from '../../../model/editing/ensure';
import { isSameName } from '../../../model/identity';
import type { Relationship } from '../../../model/records';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { parseRelationshipType } from '../typeCells';
import { readElementType } from './planElementRow';
import type { RowDraft } from './rowDraft';
import { RowFaultError, type RowResult } from './rowOutcome';
import { BLANK_TEXTS, compareWithRow, type ParsedRow } from './rowValues';

/** Rows draw nothing, so for `ensureRelationship` every relationship counts as not yet drawn. */
const NO_VIEW_ID = '';

interface End {
  id: string;
  name: string;
  /** Empty for an existing record. */
  commands: Command[];
}

/** An unknown end is added only where the row states its type, so that a typo adds nothing. */
function resolveEnd(rowDraft: RowDraft, text: string, typeText: string): End {
  const type = readElementType(typeText);
  const identified = rowDraft.findConcept(text);
  const isIdentified = identified && (!type || identified.type === type);
  const existing = isIdentified ? identified : rowDraft.findElement(text, type);
  if (existing) return { id: existing.id, name: existing.name, commands: [] };
  if (identified) throw new RowFaultError({ code: 'otherType', type: identified.type });
  if (!type) throw new RowFaultError({ code: 'unknownEnd', text });
  return { ...buildNewElement({ type, name: text }), name: text };
}

/** A blank cell agrees with any end. */
function hasRowEnds(rowDraft: RowDraft, relationship: Relationship, row: ParsedRow): boolean {
  const isEnd = (text: string, endId: string) =>
    text === '' ||
    rowDraft.findConcept(text)?.id === endId ||
    isSameName(rowDraft.findConcept(endId)?.name ?? '', text);
  return isEnd(row.source, relationship.sourceId) && isEnd(row.target, relationship.targetId);
}

export function planRelationshipRow(
  rowDraft: RowDraft,
  row: ParsedRow,
  defaultType: RelationshipType,
): RowResult {
  const statedType = parseRelationshipType(row.type);
  if (row.type !== '' && !statedType)
    throw new RowFaultError({ code: 'unknownRelationshipType', text: row.type });
  const identified = rowDraft.findConcept(row.id);
  if (identified) {
    if (!('sourceId' in identified) || (statedType && statedType !== identified.type))
      throw new RowFaultError({ code: 'otherType', type: identified.type });
    if (!hasRowEnds(rowDraft, identified, row))
      throw new RowFaultError({ code: 'otherEnds', text: row.id });
    return rowDraft.updateRecord(identified, row);
  }

  if (row.source === '' || row.target === '') throw new RowFaultError({ code: 'missingEnd' });
  const source = resolveEnd(rowDraft, row.source, row.sourceType);
  const isLoop =
    isSameName(row.source, row.target) &&
    readElementType(row.sourceType) === readElementType(row.targetType);
  const target = isLoop ? source : resolveEnd(rowDraft, row.target, row.targetType);
  const type = statedType ?? defaultType;
  const ends = { sourceId: source.id, targetId: target.id };
  const request = { type, ...ends, name: row.name || undefined };
  const ensured = ensureRelationship(rowDraft.draft, NO_VIEW_ID, request);
  const existing = rowDraft.draft.relationships.get(ensured.id);
  if (existing) return rowDraft.updateRecord(existing, row);

  const id = rowDraft.getNewId(row) ?? ensured.id;
  const { fields, changes } = compareWithRow(BLANK_TEXTS, row);
  const addedEnds = [...new Set([source, target])].filter(({ commands }) => commands.length > 0);
  rowDraft.execute([
    ...addedEnds.flatMap(({ commands }) => commands),
    { type: 'createRelationship', id, relationshipType: type, ...ends, fields },
  ]);
  rowDraft.claimRecord(id, row);
  return { status: 'added', type, changes, addedEndNames: addedEnds.map(({ name }) => name) };
}
