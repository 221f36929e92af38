import type { Bounds, Point } from '../geometry/bounds';
import type { ElementType } from '../notation/elementTypes';
import type { AccessType, RelationshipType } from '../notation/relationshipTypes';
import type { Style, ViewAppearance } from './appearance/style';

/** Where a record's displayed text stood among the languages of the imported file. */
export interface Translations {
  language?: string;
  /** Index of the displayed text in the file's list of languages. */
  index: number;
  others: readonly { language?: string; text: string }[];
}

export interface Property {
  name: string;
  value: string;
  /** The imported definition. Export resolves a property without one by its name. */
  definitionId?: string;
  valueTranslations?: Translations;
}

interface Documented {
  description: string;
  descriptionTranslations?: Translations;
}

interface Named extends Documented {
  id: string;
  name: string;
  nameTranslations?: Translations;
}

interface Labelled extends Documented {
  label: string;
  labelTranslations?: Translations;
}

export interface PropertyDefinition extends Named {
  type: 'string' | 'boolean' | 'currency' | 'date' | 'time' | 'number';
}

export interface OrganizationItem extends Labelled {
  id?: string;
  /** A weak reference: it outlives its record, so that undoing a delete restores the membership. */
  recordId?: string;
  children: readonly OrganizationItem[];
}

/** An XML subtree that Lintel stores and exports without interpreting it. */
export interface OpaqueXmlNode {
  name: string;
  attributes: Readonly<Record<string, string>>;
  children: readonly (OpaqueXmlNode | string)[];
}

export interface Canvas extends Named {
  /** The imported model's identifier. `id` is always a UUID, so one file can be imported twice. */
  exchangeId?: string;
  exchangeVersion?: string;
  snapToGrid: boolean;
  gridSize: number;
  properties: readonly Property[];
  propertyDefinitions: readonly PropertyDefinition[];
  /** One list of top-level items per tree. */
  organizations: readonly (readonly OrganizationItem[])[];
  metadata?: OpaqueXmlNode;
  viewpointDefinitions?: OpaqueXmlNode;
}

export interface Element extends Named {
  type: ElementType;
  properties: readonly Property[];
}

export interface Relationship extends Named {
  type: RelationshipType;
  /** An element or another relationship. */
  sourceId: string;
  targetId: string;
  properties: readonly Property[];
  accessType?: AccessType;
  influenceModifier?: string;
  isDirected?: boolean;
}

/** `x` and `y` are the canvas coordinates at the top-left corner of the drawing surface. */
export interface Viewport extends Point {
  zoom: number;
}

/** By view id, and saved beside the model. A view has none until it is first opened. */
export type Viewports = ReadonlyMap<string, Viewport>;

export interface View extends Named, ViewAppearance {
  sortIndex: number;
  viewpoint?: string;
  viewpointDefinitionId?: string;
  properties: readonly Property[];
}

interface ViewItem extends Labelled {
  id: string;
  viewId: string;
  /** Stacking order. A node is above its parent, and connections are above nodes. */
  zIndex: number;
  referencedViewId?: string;
  /** The imported view links after the first. Weak references, which only export reads. */
  additionalViewIds?: readonly string[];
  style?: Style;
}

/** Bounds are absolute, also for a nested node. */
export interface ViewNode extends ViewItem, Bounds {
  kind: 'element' | 'group' | 'note';
  elementId?: string;
  parentId?: string;
  /** The concept that an imported note is about. A weak reference, which only export reads. */
  conceptId?: string;
  /** The XPath expression that selects a part of that concept. */
  conceptPath?: string;
}

export interface ConnectionGeometry {
  joints: readonly Point[];
  sourceAttachment?: Point;
  targetAttachment?: Point;
}

export interface ViewConnection extends ViewItem, ConnectionGeometry {
  /** Absent for a plain line. */
  relationshipId?: string;
  /** A node or a connection of the same view. Only an imported plain line can lack an end. */
  sourceId?: string;
  targetId?: string;
  /** True for the exchange format's NestingRelationship. */
  isNesting?: boolean;
}

export interface RecordsByTable {
  elements: Element;
  relationships: Relationship;
  views: View;
  nodes: ViewNode;
  connections: ViewConnection;
}

export type TableName = keyof RecordsByTable;

export type ModelRecord = RecordsByTable[TableName];

export const TABLE_NAMES: readonly TableName[] = [
  'elements',
  'relationships',
  'views',
  'nodes',
  'connections',
];

/** Builds an object with one entry per table. */
export function mapTables<Result extends Record<TableName, unknown>>(
  getValue: <Table extends TableName>(table: Table) => Result[Table],
): Result {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, getValue(table)])) as Result;
}

export type Tables = { readonly [Table in TableName]: ReadonlyMap<string, RecordsByTable[Table]> };

/** One canvas with all its records. Immutable. An id is unique across all tables of a model. */
export interface Model extends Tables {
  readonly canvas: Canvas;
}

/** `model[table]` with the record type of a generic `table`, which plain indexing loses. */
export function getTable<Table extends TableName>(
  tables: Tables,
  table: Table,
): ReadonlyMap<string, RecordsByTable[Table]> {
  return tables[table];
}

export function createEmptyTables(): Tables {
  return mapTables<Tables>(() => new Map<string, never>());
}
