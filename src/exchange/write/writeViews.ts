import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import { getUnionBounds, type Point } from '../../geometry/bounds';
import { getConnectionLabel, getNodeLabel } from '../../model/appearance/labels/itemLabels';
import { isViewReference } from '../../model/appearance/styleDefaults';
import { getSortedViews, getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model, View, ViewConnection, ViewNode } from '../../model/records';
import { appendToGroup, indexViewItems } from '../../model/queries/references';
import { MAX_EXPORTED_NODE_DEPTHS } from '../limits';
import { createOffsetProperty } from '../viewOffset';
import {
  createXmlNode,
  findByPath,
  wrapNodes,
  type XmlAttributes,
  type XmlNode,
} from '../xml/xmlNode';
import { getViewpointTags, type WriteContext } from './writeContext';
import { resolveDefinitionId, writeProperties } from './writeProperties';
import { writeStyle } from './writeStyle';
import { writeLabelAndDescription, writeNameAndDescription } from './writeTexts';

const NODE_TYPE_NAMES = { element: 'Element', group: 'Container', note: 'Label' };
const MAX_NODE_DEPTH = MAX_EXPORTED_NODE_DEPTHS.exchange;

function sortByZIndex<Item extends { zIndex: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.zIndex - second.zIndex);
}

/** The point that becomes 0,0 in the file: the origin, unless something is left of it or above it. */
function findOrigin(nodes: ViewNode[], connections: ViewConnection[]): Point {
  const points = connections.flatMap(({ joints, sourceAttachment, targetAttachment }) =>
    joints.concat(sourceAttachment ?? [], targetAttachment ?? []),
  );
  const { x = 0, y = 0 } = getUnionBounds([...nodes, ...points]) ?? {};
  return { x: Math.min(Math.round(x), 0), y: Math.min(Math.round(y), 0) };
}

function formatPoint({ x, y }: Point, origin: Point): XmlAttributes {
  return { x: String(Math.round(x) - origin.x), y: String(Math.round(y) - origin.y) };
}

function formatLength(length: number): string {
  return String(Math.max(Math.round(length), 1));
}

/** Other tools show only the label, so it holds an expression's result and a linked view's name. */
function getExportedLabel(model: Model, item: ViewNode | ViewConnection): string {
  const isNode = 'kind' in item;
  const isComputed =
    item.style?.labelExpression || (isNode && !item.label && isViewReference(model, item));
  if (!isComputed) return item.label;
  return isNode ? getNodeLabel(model, item) : getConnectionLabel(model, item);
}

function writeViewReferences(item: ViewNode | ViewConnection, context: WriteContext): XmlNode[] {
  if (!item.referencedViewId && !item.additionalViewIds) return [];
  return [item.referencedViewId, ...(item.additionalViewIds ?? [])]
    .flatMap((id) => context.recordIds.get(id) ?? [])
    .map((ref) => createXmlNode('viewRef', { ref }));
}

function writeViewItemContent(item: ViewNode | ViewConnection, context: WriteContext): XmlNode[] {
  const { model } = context;
  const element = 'kind' in item ? model.elements.get(item.elementId) : undefined;
  const label = getExportedLabel(model, item);
  return writeLabelAndDescription(label === item.label ? item : { ...item, label }).concat(
    writeStyle(item.style, element?.type, context),
    writeViewReferences(item, context),
  );
}

function writeNode(node: ViewNode, origin: Point, context: WriteContext): XmlNode {
  const { x, y } = formatPoint(node, origin);
  const attributes = {
    identifier: context.recordIds.get(node.id),
    elementRef: context.recordIds.get(node.elementId),
    'xsi:type': NODE_TYPE_NAMES[node.kind],
    x,
    y,
    w: formatLength(node.width),
    h: formatLength(node.height),
    conceptRef: context.recordIds.get(node.conceptId),
    xpathPart: node.conceptPath,
  };
  return createXmlNode('node', attributes, writeViewItemContent(node, context));
}

/** Nodes nested beyond MAX_NODE_DEPTH become siblings, so that the file can be imported again. */
function writeNodes(nodes: ViewNode[], origin: Point, context: WriteContext): XmlNode[] {
  const nodesByParentId = new Map<string | undefined, ViewNode[]>();
  for (const node of nodes) appendToGroup(nodesByParentId, node.parentId, node);

  const rootTags: XmlNode[] = [];
  const queue = [{ parentId: undefined as string | undefined, siblingTags: rootTags, depth: 1 }];
  for (const { parentId, siblingTags, depth } of queue) {
    for (const node of nodesByParentId.get(parentId) ?? []) {
      const tag = writeNode(node, origin, context);
      siblingTags.push(tag);
      const childTags = depth < MAX_NODE_DEPTH ? tag.children : siblingTags;
      queue.push({ parentId: node.id, siblingTags: childTags, depth: depth + 1 });
    }
  }
  return rootTags;
}

function writeConnection(
  connection: ViewConnection,
  origin: Point,
  context: WriteContext,
): XmlNode {
  const { recordIds } = context;
  const relationshipTypeName = connection.isNesting ? 'NestingRelationship' : 'Relationship';
  const attributes = {
    identifier: recordIds.get(connection.id),
    relationshipRef: recordIds.get(connection.relationshipId),
    'xsi:type': connection.relationshipId === undefined ? 'Line' : relationshipTypeName,
    source: recordIds.get(connection.sourceId),
    target: recordIds.get(connection.targetId),
  };
  const writePoint = (name: string, point: Point | undefined) =>
    point ? [createXmlNode(name, formatPoint(point, origin))] : [];
  return createXmlNode('connection', attributes, [
    ...writeViewItemContent(connection, context),
    ...writePoint('sourceAttachment', connection.sourceAttachment),
    ...connection.joints.flatMap((joint) => writePoint('bendpoint', joint)),
    ...writePoint('targetAttachment', connection.targetAttachment),
  ]);
}

function writeViewContent(model: Model, view: View, context: WriteContext): XmlNode[] {
  const nodes = sortByZIndex(getViewNodes(model, view.id));
  const connections = sortByZIndex(getViewConnections(model, view.id));
  const origin = findOrigin(nodes, connections);
  const offsetProperties = origin.x < 0 || origin.y < 0 ? [createOffsetProperty(origin)] : [];
  return [
    ...writeNameAndDescription(view),
    ...writeProperties([...view.properties, ...offsetProperties], context),
    ...writeNodes(nodes, origin, context),
    ...connections.map((connection) => writeConnection(connection, origin, context)),
  ];
}

/** The imported viewpoint definitions, with valid identifiers and property references. */
function writeViewpoints(model: Model, context: WriteContext) {
  const tags = getViewpointTags(model);
  const viewpointIds = new Map<string | undefined, string>();
  for (const tag of tags) {
    const storedId = tag.attributes.identifier;
    const id = context.allocateId(storedId ?? 'id-viewpoint');
    tag.attributes.identifier = id;
    if (storedId && !viewpointIds.has(storedId)) viewpointIds.set(storedId, id);

    for (const { attributes } of findByPath(tag, 'properties', 'property')) {
      const name = attributes.propertyDefinitionRef ?? '';
      attributes.propertyDefinitionRef =
        context.definitionIds.get(name) ?? resolveDefinitionId({ name }, context);
    }
  }
  return { tags, viewpointIds };
}

/** The colouring by a property is Lintel's own state, and is not written. */
export function* writeViews(model: Model, context: WriteContext): PausableTask<XmlNode[]> {
  const { tags, viewpointIds } = writeViewpoints(model, context);
  yield* runSubtask(indexViewItems(model), 0, 0);
  const views: XmlNode[] = [];
  for (const view of getSortedViews(model)) {
    yield views.length / model.views.size;
    const attributes = {
      identifier: context.recordIds.get(view.id),
      'xsi:type': 'Diagram',
      viewpoint: view.viewpoint,
      viewpointRef: viewpointIds.get(view.viewpointDefinitionId),
    };
    views.push(createXmlNode('view', attributes, writeViewContent(model, view, context)));
  }
  return wrapNodes('views', [...wrapNodes('viewpoints', tags), ...wrapNodes('diagrams', views)]);
}
