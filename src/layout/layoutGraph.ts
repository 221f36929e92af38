import { getUnionBounds, type Bounds, type Point } from '../geometry/bounds';
import { getConnectionLabel, getNodeLabel } from '../model/appearance/labels/itemLabels';
import type { IdMap } from '../model/ids';
import { isConnectionShownByNesting } from '../model/queries/nestedRelationships';
import { getViewConnections, getViewNodes } from '../model/queries/queries';
import type { Model, ViewConnection, ViewNode } from '../model/records';
import { ELEMENT_TYPES, isJunctionType } from '../notation/elementTypes';
import type { RelationshipType } from '../notation/relationshipTypes';
import { getBandIndex } from './bands';

/** A mutable working copy of a view's node. */
export interface LayoutNode extends Bounds {
  id: string;
  name: string;
  /** True when the name is in a tab at the left, and false when it is centred. */
  hasNameTab: boolean;
  isNote: boolean;
  isJunction: boolean;
  /** The index of the element type in palette order. Groups and notes come last. */
  typeIndex: number;
  bandIndex: number | undefined;
  parent: LayoutNode | undefined;
  children: LayoutNode[];
  /** The table cells that the node covers, in columns and rows. */
  cells: Bounds;
}

export interface LayoutEdge {
  connection: ViewConnection;
  source: LayoutNode;
  target: LayoutNode;
  type: RelationshipType;
  label: string;
}

export interface LayoutGraph {
  nodesById: IdMap<LayoutNode>;
  connections: ViewConnection[];
  /** The connections that nesting stands for, which need no route. */
  hiddenConnections: Set<ViewConnection>;
  edges: LayoutEdge[];
}

/** By position in the stacking order, so that the result does not depend on the order of storage. */
function compareViewItems(first: ViewNode | ViewConnection, second: ViewNode | ViewConnection) {
  return first.zIndex - second.zIndex || (first.id < second.id ? -1 : 1);
}

function createLayoutNode(model: Model, node: ViewNode): LayoutNode {
  const element = model.elements.get(node.elementId);
  return {
    id: node.id,
    x: node.x,
    y: node.y,
    width: node.width,
    height: node.height,
    name: getNodeLabel(model, node),
    hasNameTab: !element || element.type === 'Grouping',
    isNote: node.kind === 'note',
    isJunction: !!element && isJunctionType(element.type),
    typeIndex: element ? ELEMENT_TYPES.indexOf(element.type) : ELEMENT_TYPES.length,
    bandIndex: element && getBandIndex(element.type),
    parent: undefined,
    children: [],
    cells: { x: 0, y: 0, width: 1, height: 1 },
  };
}

/** `node`, then its parent, and so on up to the top level. */
export function listAncestry(node: LayoutNode): LayoutNode[] {
  const ancestry = [node];
  for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) ancestry.push(ancestor);
  return ancestry;
}

/** `roots` and their descendants, each parent before its children. */
export function listSubtrees(roots: readonly LayoutNode[]): LayoutNode[] {
  const nodes = new Set(roots);
  for (const node of nodes) for (const child of node.children) nodes.add(child);
  return [...nodes];
}

/** Moves `roots` and their descendants so that the top-left corner of all is at `position`. */
export function moveSubtrees(roots: readonly LayoutNode[], position: Point): void {
  const { x, y } = getUnionBounds(roots) ?? position;
  for (const node of listSubtrees(roots)) {
    node.x += position.x - x;
    node.y += position.y - y;
  }
}

export function readLayoutGraph(model: Model, viewId: string): LayoutGraph {
  const viewNodes = getViewNodes(model, viewId).sort(compareViewItems);
  const nodesById: IdMap<LayoutNode> = new Map(
    viewNodes.map((node) => [node.id, createLayoutNode(model, node)]),
  );
  for (const { id, parentId } of viewNodes) {
    const node = nodesById.get(id);
    const parent = nodesById.get(parentId);
    if (!node || !parent) continue;
    node.parent = parent;
    parent.children.push(node);
  }

  // A connection that ends on another one pulls its node toward that one's source.
  const findEndNode = (id: string | undefined) =>
    nodesById.get(id) ?? nodesById.get(model.connections.get(id)?.sourceId);
  const connections = getViewConnections(model, viewId).sort(compareViewItems);
  const edges = connections.flatMap((connection): LayoutEdge[] => {
    const source = findEndNode(connection.sourceId);
    const target = findEndNode(connection.targetId);
    const relationship = model.relationships.get(connection.relationshipId);
    const label = getConnectionLabel(model, connection);
    return source && target
      ? [{ connection, source, target, type: relationship?.type ?? 'association', label }]
      : [];
  });
  const hiddenConnections = new Set(
    connections.filter((connection) => isConnectionShownByNesting(model, connection)),
  );
  return { nodesById, connections, hiddenConnections, edges };
}

/** The nodes whose bounds or parent differ from those in `model`. */
export function listMovedNodes(model: Model, graph: LayoutGraph): LayoutNode[] {
  return [...graph.nodesById.values()].filter(({ id, x, y, width, height, parent }) => {
    const stored = model.nodes.get(id);
    if (!stored || stored.parentId !== parent?.id) return true;
    return stored.x !== x || stored.y !== y || stored.width !== width || stored.height !== height;
  });
}
