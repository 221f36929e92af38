import { getCenter, type Bounds, type Point, type Size } from '../../geometry/bounds';
import { createNode, findChild, findChildren, type XmlNode } from '../xml/xmlNode';
import { convertNativeStyle } from './convertNativeStyle';
import { convertTexts, getNativeType, markUnsupportedProperties } from './nativeTags';

const ORIGIN: Point = { x: 0, y: 0 };
const ELEMENT_SIZE: Size = { width: 120, height: 55 };
const JUNCTION_SIZE: Size = { width: 15, height: 15 };
const GROUP_SIZE: Size = { width: 400, height: 140 };
const NOTE_SIZE: Size = { width: 185, height: 80 };
const GROUP_TYPES = ['Group', 'CanvasModelBlock'];

interface Diagram {
  junctionIds: ReadonlySet<string | undefined>;
  centers: Map<string | undefined, Point>;
  parentIds: Map<string | undefined, string | undefined>;
  connectionTags: XmlNode[];
}

function getDefaultSize(tag: XmlNode, { junctionIds }: Diagram): Size {
  const { archimateElement } = tag.attributes;
  if (archimateElement && junctionIds.has(archimateElement)) return JUNCTION_SIZE;
  const type = getNativeType(tag);
  if (type === 'Note') return NOTE_SIZE;
  return GROUP_TYPES.includes(type) ? GROUP_SIZE : ELEMENT_SIZE;
}

/** Archi's bounds are relative to the parent, and a missing size or one of -1 is the default. */
function getAbsoluteBounds(tag: XmlNode, parentOrigin: Point, diagram: Diagram): Bounds {
  const { x = 0, y = 0, width = -1, height = -1 } = findChild(tag, 'bounds')?.attributes ?? {};
  const defaultSize = getDefaultSize(tag, diagram);
  return {
    x: parentOrigin.x + Number(x),
    y: parentOrigin.y + Number(y),
    width: Number(width) > 0 ? Number(width) : defaultSize.width,
    height: Number(height) > 0 ? Number(height) : defaultSize.height,
  };
}

function convertViewItemContent(tag: XmlNode): XmlNode[] {
  return [
    ...convertTexts(tag, 'label', 'name', 'text', 'content'),
    ...convertTexts(tag, 'documentation', 'documentation', 'notes'),
    ...convertNativeStyle(tag),
    ...markUnsupportedProperties(tag),
  ];
}

function convertChildren(parent: XmlNode, parentOrigin: Point, diagram: Diagram): XmlNode[] {
  return findChildren(parent, 'child').map((tag) => {
    const { id, archimateElement, model } = tag.attributes;
    const bounds = getAbsoluteBounds(tag, parentOrigin, diagram);
    diagram.centers.set(id, getCenter(bounds));
    diagram.parentIds.set(id, parent.attributes.id);
    for (const connectionTag of findChildren(tag, 'sourceConnection'))
      diagram.connectionTags.push(connectionTag);

    const attributes = {
      identifier: id,
      'xsi:type': GROUP_TYPES.includes(getNativeType(tag)) ? 'Container' : undefined,
      elementRef: archimateElement,
      x: String(bounds.x),
      y: String(bounds.y),
      w: String(bounds.width),
      h: String(bounds.height),
    };
    return createNode('node', attributes, [
      ...convertViewItemContent(tag),
      ...(model ? [createNode('viewRef', { ref: model })] : []),
      ...convertChildren(tag, bounds, diagram),
    ]);
  });
}

/** A bendpoint is an offset from the centre of each end, weighted by its position along the line. */
function convertBendpoints(tag: XmlNode, source: Point, target: Point): Point[] {
  return findChildren(tag, 'bendpoint').map(({ attributes }, index, bendpoints) => {
    const { startX = 0, startY = 0, endX = 0, endY = 0 } = attributes;
    const weight = (index + 1) / (bendpoints.length + 1);
    const interpolate = (start: number, end: number) => Math.round(start + weight * (end - start));
    return {
      x: interpolate(source.x + Number(startX), target.x + Number(endX)),
      y: interpolate(source.y + Number(startY), target.y + Number(endY)),
    };
  });
}

function getRoute(tag: XmlNode, { centers }: Diagram): Point[] {
  const source = centers.get(tag.attributes.source) ?? ORIGIN;
  const target = centers.get(tag.attributes.target) ?? ORIGIN;
  return [source, ...convertBendpoints(tag, source, target), target];
}

/** The middle point of a route, or the middle of its middle segment. */
function getRouteCenter(route: Point[]): Point {
  const before = route[Math.floor((route.length - 1) / 2)] ?? ORIGIN;
  const after = route[Math.floor(route.length / 2)] ?? ORIGIN;
  return { x: (before.x + after.x) / 2, y: (before.y + after.y) / 2 };
}

function convertConnection(tag: XmlNode, diagram: Diagram): XmlNode {
  const { id, source, target, archimateRelationship, relationship } = tag.attributes;
  // Archi stores the connection between a node and its child, but shows only the nesting.
  const isNesting =
    diagram.parentIds.get(target) === source || diagram.parentIds.get(source) === target;
  const attributes = {
    identifier: id,
    'xsi:type': isNesting ? 'NestingRelationship' : undefined,
    relationshipRef: archimateRelationship ?? relationship,
    source,
    target,
  };
  const bendpoints = getRoute(tag, diagram)
    .slice(1, -1)
    .map(({ x, y }) => createNode('bendpoint', { x: String(x), y: String(y) }));
  return createNode('connection', attributes, [...convertViewItemContent(tag), ...bendpoints]);
}

/** The `node` and `connection` tags for one of Archi's diagrams. */
export function convertNativeDiagram(
  diagramTag: XmlNode,
  junctionIds: ReadonlySet<string | undefined>,
): XmlNode[] {
  const diagram: Diagram = {
    junctionIds,
    centers: new Map(),
    parentIds: new Map(),
    connectionTags: [],
  };
  const nodes = convertChildren(diagramTag, ORIGIN, diagram);
  // A connection is stored inside its source, which can itself be a connection.
  for (const tag of diagram.connectionTags) {
    for (const nestedTag of findChildren(tag, 'sourceConnection'))
      diagram.connectionTags.push(nestedTag);
    diagram.centers.set(tag.attributes.id, getRouteCenter(getRoute(tag, diagram)));
  }
  return [...nodes, ...diagram.connectionTags.map((tag) => convertConnection(tag, diagram))];
}
