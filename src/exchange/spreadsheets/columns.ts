import { getNameKey } from '../../model/identity';
import type { ElementType } from '../../notation/elementTypes';
import { countFilledCells, type SheetRow } from './sheet';
import { parseElementType } from './typeCells';

export const FIELD_ROLES = [
  'name',
  'type',
  'description',
  'id',
  'source',
  'target',
  'sourceType',
  'targetType',
] as const;

export type FieldRole = (typeof FIELD_ROLES)[number];

/** A field belongs to at most one column. */
export type ColumnRole = FieldRole | 'property' | 'ignored';

export interface SheetColumn {
  /** The header's text, which also names the property. */
  title: string;
  role: ColumnRole;
}

/** A title or a note can precede the header, which is looked for within this many rows. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** Marks a property whose name would otherwise be read as a field. */
const PROPERTY_PREFIX = /^property\s*:\s*(?=\S)/i;

/** Matched against a header without its spaces and punctuation. */
const HEADER_PATTERNS: readonly (readonly [FieldRole | 'ignored', RegExp])[] = [
  ['name', /^(element|relationship)?name$/],
  ['type', /^(element|relation|relationship|archimate)?type$|^relation(ship)?$/],
  ['description', /^(description|documentation)$/],
  ['id', /^(element|relationship)?(id|identifier)$/],
  ['source', /^(source|from)(id|name|element)?$/],
  ['target', /^(target|to)(id|name|element)?$/],
  ['sourceType', /^(source|from)type$/],
  ['targetType', /^(target|to)type$/],
  // An exported table's count of views is computed.
  ['ignored', /^views$/],
];

function findHeaderRole(header: string): FieldRole | 'ignored' | undefined {
  const key = header.toLowerCase().replace(/[\s_.:*-]/g, '');
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

/** Undefined for a header that is unknown, or that repeats the role of an earlier one. */
function findHeaderRoles(headers: readonly string[]): (FieldRole | 'ignored' | undefined)[] {
  const roles = headers.map(findHeaderRole);
  // Alone, "Source" or "Target" is an ordinary property or value, such as where the data came from.
  const hasBothEnds = roles.includes('source') && roles.includes('target');
  return roles.map((role, index) =>
    role && roles.indexOf(role) === index && (hasBothEnds || !/^(source|target)/.test(role))
      ? role
      : undefined,
  );
}

/** The header under which the property `name` is imported as a property again. */
export function formatPropertyHeader(name: string): string {
  return findHeaderRole(name) || PROPERTY_PREFIX.test(name) ? `Property: ${name}` : name;
}

/** The element type that a header such as "Capability" or "Application name" lists. */
export function getHeaderType(header: string): ElementType | undefined {
  const typeName = header.replace(/[\s_]*name$/i, '');
  return /^applications?$/i.test(typeName) ? 'ApplicationComponent' : parseElementType(typeName);
}

/** The row with the most known headers. Of equals it is the widest, and then the first. */
export function findKnownHeader(rows: readonly SheetRow[]): SheetRow | undefined {
  const countKnown = ({ cells }: SheetRow) => findHeaderRoles(cells).filter(Boolean).length;
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter((row) => countKnown(row) > 0)
    .sort(
      (first, second) =>
        countKnown(second) - countKnown(first) ||
        countFilledCells(second) - countFilledCells(first),
    )[0];
}

/** Undefined for a bare list of names. */
export function findHeader(rows: readonly SheetRow[]): SheetRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  return (
    findKnownHeader(topRows) ??
    topRows.find((row) => countFilledCells(row) > 1) ??
    topRows.slice(0, 1).find(({ cells }) => cells.some(getHeaderType))
  );
}

export function hasRole(columns: readonly SheetColumn[], role: ColumnRole): boolean {
  return columns.some((column) => column.role === role);
}

export function hasRelationshipColumns(columns: readonly SheetColumn[]): boolean {
  return hasRole(columns, 'source') && hasRole(columns, 'target');
}

/** Whether the columns can say which record a row is about. */
export function hasKeyColumn(columns: readonly SheetColumn[]): boolean {
  return hasRole(columns, 'name') || hasRole(columns, 'id') || hasRelationshipColumns(columns);
}

/** The column that had the field before becomes a property. */
export function assignRole(
  columns: readonly SheetColumn[],
  columnIndex: number,
  role: ColumnRole,
): SheetColumn[] {
  return columns.map((column, index) => {
    if (index === columnIndex) return { ...column, role };
    return column.role === role && role !== 'ignored' ? { ...column, role: 'property' } : column;
  });
}

/** Without a header, the first filled column holds the names and the others are left out. */
export function matchColumns(
  rows: readonly SheetRow[],
  header: SheetRow | undefined,
): SheetColumn[] {
  const columnCount =
    header?.cells.length ?? rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const headers = Array.from({ length: columnCount }, (_, index) => header?.cells[index] ?? '');
  const roles = findHeaderRoles(headers);

  const columns = headers.map((text, index): SheetColumn => {
    if (text === '') return { title: `Column ${index + 1}`, role: 'ignored' };
    return { title: text.replace(PROPERTY_PREFIX, ''), role: roles[index] ?? 'property' };
  });
  if (hasRole(columns, 'name') || hasRelationshipColumns(columns)) return columns;

  const nameIndex = header ? headers.findIndex(getHeaderType) : rows[0]?.cells.findIndex(Boolean);
  return assignRole(columns, nameIndex ?? -1, 'name');
}

/** Archi's properties.csv has a row per property, which as columns would be "Key" and "Value". */
export function isArchiPropertiesHeader({ cells }: SheetRow): boolean {
  return cells.filter(Boolean).map(getNameKey).sort().join() === 'id,key,value';
}
