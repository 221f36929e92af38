import type { Bounds } from '../geometry/bounds';
import type { IdMap } from '../model/ids';
import { isConnectionShownByNesting } from '../model/queries/nestedRelationships';
import { getElementDisplayName, getViewConnections, getViewNodes } from '../model/queries/queries';
import type { Model, ViewConnection, ViewNode } from '../model/records';
import { ELEMENT_TYPES } from '../notation/elementTypes';
import type { RelationshipType } from '../notation/relationshipTypes';
import { getBandIndex } from './bands';

/** A mutable working copy of a view's node. */
export interface LayoutNode extends Bounds {
  id: string;
  name: string;
  /** True when the name is in a tab at the left, and false when it is centred. */
  hasNameTab: boolean;
  /** The index of the element type in palette order. Groups and notes come last. */
  typeIndex: number;
  bandIndex: number | undefined;
  parent: LayoutNode | undefined;
  children: LayoutNode[];
  /** The table cells that the node covers, in columns and rows. */
  cells: Bounds;
}

export interface LayoutEdge {
  source: LayoutNode;
  target: LayoutNode;
  type: RelationshipType;
  label: string;
}

export interface LayoutGraph {
  nodesById: IdMap<LayoutNode>;
  connections: ViewConnection[];
  /** The connections that nesting stands for, which need no route. */
  hiddenConnections: ReadonlySet<ViewConnection>;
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
    name: element ? getElementDisplayName(element) : node.label,
    hasNameTab: !element || element.type === 'Grouping',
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
    const label = relationship?.name || connection.label;
    return source && target
      ? [{ source, target, type: relationship?.type ?? 'association', label }]
      : [];
  });
  const hiddenConnections = new Set(
    connections.filter((connection) => isConnectionShownByNesting(model, connection)),
  );
  return { nodesById, connections, hiddenConnections, edges };
}
