import type { ConceptFields } from '../../../model/commands/command';
import { applyPropertyEntries } from '../../../model/editing/propertyEditing';
import { getNameKey, isSameName } from '../../../model/identity';
import type { Element, Property } from '../../../model/records';
import { REPLACEMENT_CHARACTER } from '../../report';
import { FIELD_ROLES, type FieldRole } from '../columns';
import { normalizeCell, type SheetRow } from '../sheet';
import type { RowOptions } from './rowOptions';
import { RowFaultError, type FieldChange } from './rowOutcome';

/** A description or a property that a row sets. An empty text erases it. */
export interface RowValue {
  /** Equal for the columns that set the same thing. */
  key: string;
  label: string;
  text: string;
}

/** A row by the roles of its columns. A field without a column is empty. */
export interface ParsedRow extends Record<FieldRole, string> {
  number: number;
  hasExtraCells: boolean;
  values: readonly RowValue[];
}

const DESCRIPTION_KEY = 'description';

function getPropertyKey(name: string): string {
  return `property ${getNameKey(name)}`;
}

export function createRowParser(options: RowOptions): (row: SheetRow) => ParsedRow {
  const { columns, shouldEraseBlanks } = options;
  const indexes = new Map(
    FIELD_ROLES.map((role) => [role, columns.findIndex((column) => column.role === role)]),
  );
  function getField(cells: readonly string[], role: FieldRole): string {
    const index = indexes.get(role) ?? -1;
    return index < 0 ? '' : (cells[index] ?? '');
  }
  const valueColumns = columns.flatMap(({ role, title }, index) => {
    if (role === 'description') return [{ index, key: DESCRIPTION_KEY, label: 'Description' }];
    return role === 'property' ? [{ index, key: getPropertyKey(title), label: title }] : [];
  });

  return ({ number, cells }) => {
    const values: RowValue[] = [];
    valueColumns.forEach(({ index, key, label }) => {
      const text = cells[index] ?? '';
      if (text !== '' || shouldEraseBlanks) values.push({ key, label, text });
    });
    return {
      number,
      hasExtraCells: cells.length > columns.length && cells.slice(columns.length).some(Boolean),
      id: getField(cells, 'id'),
      type: getField(cells, 'type'),
      name: getField(cells, 'name'),
      description: getField(cells, 'description'),
      source: getField(cells, 'source'),
      target: getField(cells, 'target'),
      sourceType: getField(cells, 'sourceType'),
      targetType: getField(cells, 'targetType'),
      values,
    };
  };
}

/** write-excel-file drops the mark of an unreadable letter, which must not come back as an edit. */
function getComparedText(text: string): string {
  return normalizeCell(text.replaceAll(REPLACEMENT_CHARACTER, ''));
}

function isSameText(stored: string, cell: string): boolean {
  return stored === cell || (stored !== '' && getComparedText(stored) === getComparedText(cell));
}

type Texts = Pick<Element, 'name' | 'description' | 'properties'>;

export const BLANK_TEXTS: Texts = { name: '', description: '', properties: [] };

function hasName({ name }: Texts, cell: string): boolean {
  return name === cell || (name !== '' && isSameName(getComparedText(name), getComparedText(cell)));
}

/** `previous` is the property with the key of the value, so that no name is compared again. */
function setProperty(
  properties: readonly Property[],
  previous: Property | undefined,
  { label, text }: RowValue,
): readonly Property[] {
  if (text === '') return properties.filter(({ name }) => !isSameName(name, label));
  if (!previous) return [...properties, { name: label.trim(), value: text.trim() }];
  return applyPropertyEntries(properties, [{ name: previous.name, value: text, previous }]);
}

/** The fields that make `record` agree with `row`. A name keeps its spelling, and is never erased. */
export function compareWithRow(
  record: Texts,
  row: ParsedRow,
): { fields: ConceptFields; changes: FieldChange[] } {
  const fields: ConceptFields = {};
  const changes: FieldChange[] = [];
  if (row.name !== '' && !hasName(record, row.name)) {
    fields.name = row.name;
    changes.push({ label: 'Name', before: record.name, after: row.name });
  }

  const propertyKeys = record.properties.map(({ name }) => getPropertyKey(name));
  const textsByKey = new Map<string, string>();
  for (const value of row.values) {
    const { key, label, text } = value;
    if (textsByKey.get(key) === text) continue;
    if (textsByKey.has(key)) throw new RowFaultError({ code: 'conflictingColumns', label });
    textsByKey.set(key, text);

    const isDescription = key === DESCRIPTION_KEY;
    const index = propertyKeys.indexOf(key);
    const previous = index < 0 ? undefined : record.properties[index];
    const before = isDescription ? record.description : (previous?.value ?? '');
    if (isSameText(before, text)) continue;

    changes.push({ label, before, after: text });
    if (isDescription) fields.description = text;
    else fields.properties = setProperty(fields.properties ?? record.properties, previous, value);
  }
  return { fields, changes };
}
