import {
  FIELD_COLUMN_KINDS,
  type ColumnFilter,
  type SavedElementTable,
  type SavedMatrix,
  type SavedTable,
  type SortOrder,
  type TableColumn,
} from '../../model/savedTable';
import { ELEMENT_TYPES } from '../../notation/elementTypes';
import { RELATIONSHIP_TYPES } from '../../notation/relationshipTypes';
import {
  arrayOf,
  isBoolean,
  isObject,
  isString,
  objectOf,
  oneOf,
  optional,
  type Validator,
} from './validator';

const isElementType = oneOf(ELEMENT_TYPES);
const isFieldColumnKind = oneOf(FIELD_COLUMN_KINDS);

const isColumn: Validator<TableColumn> = (value): value is TableColumn =>
  isObject(value) &&
  (value.kind === 'property' ? isString(value.name) : isFieldColumnKind(value.kind));

const isFilter = objectOf<ColumnFilter>({
  column: isColumn,
  values: optional(arrayOf(isString)),
  min: optional(isString),
  max: optional(isString),
});

const isElementTable = objectOf<SavedElementTable>({
  id: isString,
  name: isString,
  kind: oneOf(['table']),
  elementTypes: arrayOf(isElementType),
  columns: arrayOf(isColumn),
  filters: optional(arrayOf(isFilter)),
  sortOrder: optional(objectOf<SortOrder>({ column: isColumn, isDescending: isBoolean })),
});

const isMatrix = objectOf<SavedMatrix>({
  id: isString,
  name: isString,
  kind: oneOf(['matrix']),
  sourceType: isElementType,
  relationshipType: oneOf(RELATIONSHIP_TYPES),
  targetType: isElementType,
  isIndirectShown: isBoolean,
});

export const isSavedTable: Validator<SavedTable> = (value) =>
  isElementTable(value) || isMatrix(value);
