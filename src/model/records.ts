import type { Bounds, Point, Size } from '../geometry/bounds';
import type { ElementType } from '../notation/elementTypes';
import type { AccessType, RelationshipType } from '../notation/relationshipTypes';
import type { CategoryColor, Style, ViewAppearance } from './appearance/style';
import type { IdMap } from './ids';
import type { SavedTable } from './savedTable';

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

interface Labeled extends Documented {
  label: string;
  labelTranslations?: Translations;
}

export interface PropertyDefinition extends Named {
  type: 'string' | 'boolean' | 'currency' | 'date' | 'time' | 'number';
}

/** An item of the exchange format's organizations that is neither a Folder nor a `folderId`. */
export interface OrganizationItem extends Labeled {
  id?: string;
  /** A weak reference: it outlives its record, so that undoing a delete restores the item. */
  recordId?: string;
  children: readonly OrganizationItem[];
}

/** An XML subtree that Lintel stores and exports without interpreting it. */
export interface OpaqueXmlNode {
  name: string;
  attributes: Readonly<Record<string, string>>;
  children: readonly (OpaqueXmlNode | string)[];
}

/** What an Archi file says about a record beyond the record's fields. Only its export reads this. */
export interface ArchiExtras {
  /** The xsi:type, where the record's fields imply another. */
  typeName?: string;
  /**
   * Attributes by name, and features by `#` and their name: the uninterpreted ones, and those whose
   * spelling the record's fields do not reproduce. Null stands for one that the file omits.
   */
  settings?: Readonly<Record<string, string | null>>;
  /** Uninterpreted child tags. */
  children?: readonly OpaqueXmlNode[];
  /** The size that a node was given for a width or height of -1, which is written while it lasts. */
  implicitSize?: Partial<Size>;
  /** The offsets `[startX, startY, endX, endY]`, which are written while they give the joints. */
  bendpoints?: readonly (readonly [number, number, number, number])[];
  /** Of a view that import laid out: the checksum of its content at that time. */
  generatedChecksum?: number;
}

interface ArchiRecord {
  archi?: ArchiExtras;
}

export type ModelFormat = 'exchange' | 'archi';

export interface Canvas extends Named, ArchiRecord {
  /** The format that the canvas was imported from. Absent for one that was drawn in Lintel. */
  originalFormat?: ModelFormat;
  /** The imported model's identifier. `id` is always a UUID, so one file can be imported twice. */
  exchangeId?: string;
  exchangeVersion?: string;
  snapToGrid: boolean;
  gridSize: number;
  properties: readonly Property[];
  propertyDefinitions: readonly PropertyDefinition[];
  /** One list of top-level items per tree. Export writes the folders into the first tree. */
  organizations: readonly (readonly OrganizationItem[])[];
  metadata?: OpaqueXmlNode;
  viewpointDefinitions?: OpaqueXmlNode;
  /** No file format holds these, so no export writes them and no merge compares them. */
  savedTables?: readonly SavedTable[];
  /** Like `savedTables`, neither exported nor compared. */
  categoryColors?: readonly CategoryColor[];
}

/** The kind of record that one of Archi's standard top-level folders holds. */
export type FolderSection =
  | 'strategy'
  | 'business'
  | 'application'
  | 'technology'
  | 'motivation'
  | 'implementation'
  | 'other'
  | 'relationships'
  | 'views';

export interface Folder extends Named, ArchiRecord {
  parentId?: string;
  /** Of a standard top-level folder, which with its subfolders holds only records of that section. */
  section?: FolderSection;
  properties: readonly Property[];
  /** True when the imported item had no identifier. An exchange export then writes none. */
  hasDerivedId?: boolean;
  /** The imported items that are not a plain tree, such as a record's second membership. */
  otherItems?: readonly OrganizationItem[];
}

export interface Specialization extends ArchiRecord {
  id: string;
  name: string;
  conceptType: ElementType | RelationshipType;
  /** A weak reference: a file can name an image that it does not contain. */
  imageId?: string;
}

export interface Image {
  /** The path in Archi's archive, such as `images/logo.png`. */
  id: string;
  mediaType: string;
  bytes: Uint8Array;
}

interface FolderMember extends Named, ArchiRecord {
  /** A weak reference. A record without a folder, or whose folder is missing, is at the top level. */
  folderId?: string;
}

interface Concept extends FolderMember {
  /** A weak reference to a specialization of the concept's type. */
  specializationId?: string;
}

export interface Element extends Concept {
  type: ElementType;
  properties: readonly Property[];
}

export interface Relationship extends Concept {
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

export interface View extends FolderMember, ViewAppearance {
  /** Archi's two kinds of free-form view. Absent for an ArchiMate view. */
  kind?: 'sketch' | 'canvas';
  sortIndex: number;
  viewpoint?: string;
  viewpointDefinitionId?: string;
  properties: readonly Property[];
}

interface ViewItem extends Labeled, ArchiRecord {
  id: string;
  viewId: string;
  /** Stacking order. A node is above its parent, and connections are above nodes. */
  zIndex: number;
  referencedViewId?: string;
  /** The imported view links after the first. Weak references, which only export reads. */
  additionalViewIds?: readonly string[];
  properties?: readonly Property[];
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
  folders: Folder;
  specializations: Specialization;
}

export type TableName = keyof RecordsByTable;

export type ModelRecord = RecordsByTable[TableName];

export const TABLE_NAMES: readonly TableName[] = [
  'elements',
  'relationships',
  'views',
  'nodes',
  'connections',
  'folders',
  'specializations',
];

/** Builds an object with one entry per table. */
export function mapTables<Result extends Record<TableName, unknown>>(
  getValue: <Table extends TableName>(table: Table) => Result[Table],
): Result {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, getValue(table)])) as Result;
}

export type Tables = { readonly [Table in TableName]: IdMap<RecordsByTable[Table]> };

/** One canvas with all its records. Immutable. An id is unique across all tables of a model. */
export interface Model extends Tables {
  readonly canvas: Canvas;
  /** Images are only ever added, and are no table, so that no diff holds their bytes. */
  readonly images: IdMap<Image>;
}

/** `model[table]` with the record type of a generic `table`, which plain indexing loses. */
export function getTable<Table extends TableName>(
  tables: Tables,
  table: Table,
): IdMap<RecordsByTable[Table]> {
  return tables[table];
}

export function createEmptyTables(): Omit<Model, 'canvas'> {
  return { ...mapTables<Tables>(() => new Map<string, never>()), images: new Map() };
}
