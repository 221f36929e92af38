import {
  assignRole,
  FIELD_ROLES,
  HEADER_SEARCH_ROW_COUNT,
  type ColumnRole,
} from '../../exchange/spreadsheets/columns';
import {
  createRowOptions,
  matchHeader,
  type RowOptions,
} from '../../exchange/spreadsheets/plan/rowOptions';
import type { Worksheet, SheetRow } from '../../exchange/spreadsheets/sheet';
import { formatCount, truncateText } from '../../model/wording/wording';
import {
  ELEMENT_DEFINITIONS,
  ELEMENT_TYPES,
  isJunctionType,
  type ElementType,
} from '../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS, RELATIONSHIP_TYPES } from '../../notation/relationshipTypes';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { groupByLayer } from '../palette/paletteGroups';

export type ChangeOptions = (changes: Partial<RowOptions>) => void;

const MAX_SAMPLE_LENGTH = 60;

export const ROLE_LABELS: Record<ColumnRole, string> = {
  name: 'Name',
  type: 'Type',
  description: 'Description',
  id: 'ID',
  source: 'Source',
  target: 'Target',
  sourceType: 'Source type',
  targetType: 'Target type',
  property: 'Property',
  ignored: 'Leave out',
};

/** The first few distinct texts, on one line. */
export function formatSample(cells: readonly (string | undefined)[]): string {
  const text = [...new Set(cells.filter(Boolean))].join(', ');
  return truncateText(text, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' ');
}

export function getHeaderLabel(header: SheetRow | undefined): string {
  return header ? `Row ${header.number}` : 'No header';
}

export function getDefaultTypeLabel(type: ElementType | undefined): string {
  return type ? ELEMENT_DEFINITIONS[type].label : 'Match by name';
}

export function listRoleItems(
  { columns }: RowOptions,
  columnIndex: number,
  onChange: ChangeOptions,
): MenuItem[] {
  return (['property', 'ignored', ...FIELD_ROLES] as const).map((role) => ({
    label: ROLE_LABELS[role],
    isChecked: columns[columnIndex]?.role === role,
    hasDividerAbove: role === 'name' || role === 'source',
    onPress: () => onChange({ columns: assignRole(columns, columnIndex, role) }),
  }));
}

export function listSheetItems(
  sheets: readonly Worksheet[],
  options: RowOptions,
  onChange: ChangeOptions,
): MenuItem[] {
  return sheets.map((sheet) => ({
    label: sheet.name,
    detail: formatCount(sheet.rows.length, 'row'),
    isChecked: sheet === options.sheet,
    onPress: () => onChange(createRowOptions(sheet)),
  }));
}

export function listHeaderItems(options: RowOptions, onChange: ChangeOptions): MenuItem[] {
  const { sheet } = options;
  return [undefined, ...sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT)].map((header) => ({
    label: getHeaderLabel(header),
    detail: header && formatSample(header.cells),
    isChecked: header === options.header,
    onPress: () => onChange(matchHeader(sheet, header)),
  }));
}

export function listElementTypeItems(options: RowOptions, onChange: ChangeOptions): MenuItem[] {
  const createItem = (elementType: ElementType | undefined): MenuItem => ({
    label: getDefaultTypeLabel(elementType),
    isChecked: elementType === options.elementType,
    onPress: () => onChange({ elementType }),
  });
  return [
    { ...createItem(undefined), detail: 'Updates elements, and adds none' },
    ...groupByLayer(ELEMENT_TYPES.filter((type) => !isJunctionType(type))).flatMap(({ types }) =>
      types.map((type, index) => ({ ...createItem(type), hasDividerAbove: index === 0 })),
    ),
  ];
}

export function listRelationshipTypeItems(
  options: RowOptions,
  onChange: ChangeOptions,
): MenuItem[] {
  return RELATIONSHIP_TYPES.map((relationshipType) => ({
    label: RELATIONSHIP_DEFINITIONS[relationshipType].label,
    isChecked: relationshipType === options.relationshipType,
    onPress: () => onChange({ relationshipType }),
  }));
}
