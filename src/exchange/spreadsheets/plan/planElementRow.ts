import { isSameName } from '../../../model/identity';
import { createId } from '../../../model/ids';
import type { ElementType } from '../../../notation/elementTypes';
import { parseElementType } from '../typeCells';
import type { RowDraft } from './rowDraft';
import { RowFaultError, type RowResult } from './rowOutcome';
import { BLANK_TEXTS, compareWithRow, type ParsedRow } from './rowValues';

/** Undefined for a blank cell. */
export function readElementType(text: string): ElementType | undefined {
  const type = parseElementType(text);
  if (text !== '' && !type) throw new RowFaultError({ code: 'unknownElementType', text });
  return type;
}

/** A row with an id never matches by name an element whose id another row has. */
export function planElementRow(
  rowDraft: RowDraft,
  row: ParsedRow,
  defaultType: ElementType | undefined,
): RowResult {
  const statedType = readElementType(row.type);
  const identified = rowDraft.findConcept(row.id);
  if (identified) {
    // Two lists can number their rows alike, so a row renames no element of another type than its list's.
    const isRename = row.name !== '' && !isSameName(row.name, identified.name);
    const expectedType = statedType ?? (isRename ? defaultType : undefined);
    if (expectedType && expectedType !== identified.type)
      throw new RowFaultError({ code: 'otherType', type: identified.type });
    return rowDraft.updateRecord(identified, row);
  }

  if (row.name === '' && row.id === '') throw new RowFaultError({ code: 'missingName' });
  const type = statedType ?? defaultType;
  if (row.name === '' && !statedType) throw new RowFaultError({ code: 'unknownId', text: row.id });
  const named = row.name && rowDraft.findElement(row.name, type, { excludesListed: row.id !== '' });
  if (named) return rowDraft.updateRecord(named, row);
  if (!type) throw new RowFaultError({ code: 'missingType' });

  const id = rowDraft.getNewId(row) ?? createId();
  const { fields, changes } = compareWithRow(BLANK_TEXTS, row);
  rowDraft.execute([{ type: 'createElement', id, elementType: type, fields }]);
  rowDraft.claimRecord(id, row);
  return { status: 'added', type, changes };
}
