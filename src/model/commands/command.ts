import type { Bounds, Point, Size } from '../../geometry/bounds';
import type { ElementType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type {
  Canvas,
  ConnectionGeometry,
  Element,
  Image,
  Model,
  Relationship,
  Specialization,
  View,
  ViewConnection,
  ViewNode,
} from '../records';
import type { SavedTable } from '../savedTable';

export type ConceptFields = Partial<
  Pick<
    Element,
    'name' | 'nameTranslations' | 'description' | 'descriptionTranslations' | 'properties'
  >
>;

export type RelationshipFields = ConceptFields &
  Partial<Pick<Relationship, 'accessType' | 'influenceModifier' | 'isDirected'>>;

export type ViewFields = ConceptFields &
  Partial<Pick<View, 'viewpoint' | 'colorPropertyName' | 'colorAggregation' | 'routing'>>;

export type ViewItemFields = Partial<Pick<ViewNode, 'label' | 'description' | 'style'>>;

export type NodeContent =
  | { kind: 'element'; elementId: string }
  | { kind: 'group' }
  | { kind: 'note'; referencedViewId?: string };

/**
 * The parameters of each command. The caller supplies the id of a new record, so a later command
 * of the same batch can refer to it. In `fields`, an optional field set to undefined is cleared.
 */
export interface CommandParameters {
  updateCanvas: { fields: ConceptFields & Partial<Pick<Canvas, 'snapToGrid' | 'gridSize'>> };
  /** Adds the table, or replaces the one with its id. */
  saveTable: { table: SavedTable };
  deleteTable: { id: string };
  /** An undefined `hex` gives the value an automatic colour again. */
  setCategoryColor: { propertyName: string; value: string; hex: string | undefined };

  /** Adds the element to the model only; createNode shows it on a view. */
  createElement: { id: string; elementType: ElementType; fields?: ConceptFields };
  updateElement: { id: string; fields: ConceptFields };
  changeElementType: {
    id: string;
    elementType: ElementType;
    /** Turns relationships that the new type forbids into associations instead of rejecting. */
    shouldConvertRelationships?: boolean;
  };
  /** Moves everything of `duplicateIds`, which have the same type, to `id`, and deletes them. */
  mergeElements: { id: string; duplicateIds: readonly string[] };

  /** Adds the relationship to the model only; createConnection or showRelationships draws it. */
  createRelationship: {
    id: string;
    relationshipType: RelationshipType;
    sourceId: string;
    targetId: string;
    fields?: RelationshipFields;
  };
  updateRelationship: {
    id: string;
    relationshipType?: RelationshipType;
    fields?: RelationshipFields;
  };
  /** Validates the relationships after all have changed, so those at a junction can change together. */
  changeRelationshipTypes: { ids: readonly string[]; relationshipType: RelationshipType };
  /** Also converts the relationships at their junctions, and merges those that become equivalent. */
  convertToAssociations: { ids: readonly string[] };
  reverseRelationship: { id: string; relationshipType?: RelationshipType };
  /**
   * Moves one end of a connection and of its relationship. Its other connections follow on views
   * that show the new end, and are removed from the rest.
   */
  reconnect: {
    connectionId: string;
    end: 'source' | 'target';
    nodeId: string;
    relationshipType?: RelationshipType;
  };

  createView: { id: string; fields?: ViewFields };
  updateView: { id: string; fields: ViewFields };
  duplicateView: { id: string; sourceViewId: string; name: string };

  /** `position` is the top-left corner, before snapping. */
  createNode: {
    id: string;
    viewId: string;
    content: NodeContent;
    position: Point;
    size?: Size;
    parentId?: string;
    fields?: ViewItemFields;
  };
  /** Moves the nodes with their descendants. The offset is snapped so that the first node lands on the grid. */
  moveNodes: { ids: readonly string[]; offset: Point; isExact?: boolean };
  /** Moves each node with its descendants by its own exact offset, all at once. */
  alignNodes: { moves: readonly { id: string; offset: Point }[] };
  resizeNode: { id: string; bounds: Bounds };
  /** Keeps each top-left corner and does not snap, so nodes off the grid get the same size too. */
  setNodeSize: { ids: readonly string[]; size: Size };
  /** The parent grows around the nodes. */
  setParent: { ids: readonly string[]; parentId: string | undefined };
  reorderNodes: { ids: readonly string[]; placement: 'front' | 'back' };
  /** Stores computed geometry as given: no snapping, and only `parentId` changes a node's parent. */
  setGeometry: {
    nodes: readonly (Bounds & { id: string; parentId?: string })[];
    connections: readonly (ConnectionGeometry & { id: string })[];
  };

  /** Without `relationshipId` the connection is a plain line. */
  createConnection: {
    id: string;
    viewId: string;
    sourceId: string;
    targetId: string;
    relationshipId?: string;
    fields?: ViewItemFields;
  };
  /** Draws each missing relationship between these nodes and the nodes of their view. */
  showRelationships: { nodeIds: readonly string[] };
  /** Draws each of these relationships that the view lacks and has both ends of. */
  drawRelationships: { viewId: string; ids: readonly string[] };
  /** Snaps the joints that the connection does not already have. */
  setJoints: { connectionId: string; joints: readonly Point[] };

  /** Adds whole records that copy existing ones. The nodes and connections go on top, in order. */
  insertCopies: {
    images: readonly Image[];
    specializations: readonly Specialization[];
    elements: readonly Element[];
    relationships: readonly Relationship[];
    nodes: readonly ViewNode[];
    connections: readonly ViewConnection[];
  };

  /** Makes the model equal to `content`, such as a version or a merge's result. The canvas keeps its id. */
  replaceContent: { content: Model };

  updateViewItem: { id: string; fields: ViewItemFields };

  createFolder: { id: string; parentId?: string; fields?: ConceptFields };
  updateFolder: { id: string; fields: ConceptFields };
  /** Moves folders, elements, relationships and views. An undefined `folderId` is the top level. */
  moveToFolder: { ids: readonly string[]; folderId: string | undefined };
  createSpecialization: { id: string; conceptType: Specialization['conceptType']; name: string };
  renameSpecialization: { id: string; name: string };
  setSpecialization: { ids: readonly string[]; specializationId: string | undefined };

  /** Deletes records of any table with everything that depends on them. Nested nodes and a folder's content stay. */
  deleteRecords: { ids: readonly string[] };
}

export type CommandType = keyof CommandParameters;

export type Command<Type extends CommandType = CommandType> = {
  [Key in Type]: { type: Key } & CommandParameters[Key];
}[Type];
