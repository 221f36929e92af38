import type { Point, Size } from '../../../geometry/bounds';
import type { ViewNode } from '../../../model/records';
import { isJunctionType, type ElementType } from '../../../notation/elementTypes';
import { MAX_COORDINATE } from '../../limits';
import type { XmlNode } from '../../xml/xmlNode';
import { omitUndefined } from '../codecs/codec';
import { ELEMENT_NODE, findNodeType, GROUP_NODE, inferNodeType, NOTE_NODE } from '../nodeTypes';
import type { ArchiNodeType } from '../nodeTypes';
import { getTypeName } from '../vocabulary';
import { describeItem, queueConnections, readItemId, readLinkedViewId } from './diagramScope';
import type { DiagramScope } from './diagramScope';
import { decodeContent, splitTag, type TagContent, type TagStructure } from './readTag';

const NODE_STRUCTURE: TagStructure = {
  references: ['archimateElement', 'model', 'targetConnections'],
  childNames: ['bounds', 'child', 'sourceConnection'],
};
const JUNCTION_SIZE: Size = { width: 15, height: 15 };
const CONTAINER_MARGIN = 10;

/** Zero for a missing number, and for an invalid one, which is reported through `onInvalid`. */
export function readCoordinate(text: string | undefined, onInvalid: () => void): number {
  const value = Math.round(Number(text ?? 0));
  if (Math.abs(value) <= MAX_COORDINATE) return value + 0;
  onInvalid();
  return 0;
}

/** Undefined for the shape of a missing element that contains nothing. */
function findType(
  tag: XmlNode,
  content: TagContent,
  scope: DiagramScope,
): ArchiNodeType | undefined {
  const { archimateElement, name } = tag.attributes;
  if (archimateElement && scope.elements.has(archimateElement)) return ELEMENT_NODE;

  const type = archimateElement ? ELEMENT_NODE : findNodeType(getTypeName(tag));
  const describeShape = () => describeItem('shape', name ?? content.settings.content, scope);
  if (type?.kind !== 'group' && content.childrenByName.has('child')) {
    scope.log.addNotice('repairedNode', describeShape());
    return GROUP_NODE;
  }
  if (type === ELEMENT_NODE) {
    scope.log.addNotice('danglingNode', describeShape());
    return undefined;
  }
  if (!type) scope.log.addNotice('repairedValue', `the kind of ${describeShape()}`);
  return type ?? NOTE_NODE;
}

function getImplicitSize(type: ArchiNodeType, elementType: ElementType | undefined): Size {
  if (elementType && isJunctionType(elementType)) return JUNCTION_SIZE;
  return elementType === 'Grouping' ? GROUP_NODE.size : type.size;
}

function enlargeAroundChildren(node: ViewNode, children: readonly ViewNode[]): void {
  for (const { x, y, width, height } of children) {
    node.width = Math.max(node.width, x + width + CONTAINER_MARGIN - node.x);
    node.height = Math.max(node.height, y + height + CONTAINER_MARGIN - node.y);
  }
}

function readNode(tag: XmlNode, parent: Point & { id?: string }, scope: DiagramScope): ViewNode[] {
  const content = splitTag(tag, NODE_STRUCTURE);
  queueConnections(tag, content, scope);
  const type = findType(tag, content, scope);
  if (!type) return [];

  const element = scope.elements.get(tag.attributes.archimateElement ?? '');
  const { name = element?.name, content: text } = content.settings;
  const describeShape = () => describeItem('shape', name || text, scope);
  const reportBounds = () =>
    scope.log.addNotice('repairedValue', `the bounds of ${describeShape()}`);
  const bounds = content.childrenByName.get('bounds')?.[0]?.attributes ?? {};
  const width = readCoordinate(bounds.width, reportBounds);
  const height = readCoordinate(bounds.height, reportBounds);
  const implicitSize = getImplicitSize(type, element?.type);
  const referencedViewId = readLinkedViewId(tag, content, describeShape, scope);
  const codec = scope.codecs.getNodeCodec(type, element?.type);

  const node: ViewNode = omitUndefined({
    id: readItemId(tag, describeShape, scope),
    viewId: scope.view.id,
    kind: type.kind,
    elementId: element?.id,
    parentId: parent.id,
    referencedViewId,
    zIndex: scope.viewNodes.size,
    // Archi's bounds are relative to the parent.
    x: parent.x + readCoordinate(bounds.x, reportBounds),
    y: parent.y + readCoordinate(bounds.y, reportBounds),
    width: width > 0 ? width : implicitSize.width,
    height: height > 0 ? height : implicitSize.height,
    properties: content.properties.length > 0 ? content.properties : undefined,
    ...decodeContent(content, codec, describeShape, scope.log),
  });
  scope.viewNodes.set(node.id, node);
  if (inferNodeType(node) !== type) node.archi = { ...node.archi, typeName: type.name };

  const children = readArchiNodes(content, node, scope);
  if (width > 0 && height > 0) return [node];
  if (scope.rules.isSizeFromContent) {
    enlargeAroundChildren(node, children);
  } else {
    const sides = {
      width: width > 0 ? undefined : node.width,
      height: height > 0 ? undefined : node.height,
    };
    node.archi = { ...node.archi, implicitSize: omitUndefined(sides) };
  }
  return [node];
}

/** Adds the shapes in `content` and their descendants to `scope`, in their stacking order. */
export function readArchiNodes(
  content: TagContent,
  parent: Point & { id?: string },
  scope: DiagramScope,
): ViewNode[] {
  const tags = content.childrenByName.get('child');
  return tags ? tags.flatMap((tag) => readNode(tag, parent, scope)) : [];
}
