import { getCenter, getUnionBounds, type Bounds, type Point, type Size } from '../geometry/bounds';
import type { Command } from '../model/commands/command';
import { getDefaultSize } from '../model/defaults';
import { getNodeTypeSize, type NodeType } from '../model/editing/creation';
import { createId } from '../model/ids';
import { getAttachedRelationships, getElementNodes, getViewNodes } from '../model/queries/queries';
import type { Element, Model } from '../model/records';
import { BAND_COUNT, getBandIndex } from './bands';
import { createConnectorTest } from './connectorSpace';
import { FreeSpace, PITCH_GAP } from './freeSpace';
import { DIRECTION_PREFERENCES } from './relationshipDirection';

const EMPTY_VIEW_CENTER: Point = { x: 110, y: 70 };

interface PlacedElement extends Bounds {
  bandIndex: number | undefined;
}

type PlacedElements = Map<string, PlacedElement>;

function centerBounds(size: Size, center: Point): Bounds {
  return { ...size, x: center.x - size.width / 2, y: center.y - size.height / 2 };
}

/**
 * The top-left corner for a new node whose centre should be `near`. The node keeps off nodes and
 * connectors, and stays inside `within` when there is room.
 */
export function findFreePosition(
  model: Model,
  viewId: string,
  size: Size,
  near: Point,
  within?: Bounds,
): Point {
  const space = new FreeSpace(getViewNodes(model, viewId), model.canvas);
  const preferred = centerBounds(size, near);
  const isOnConnector = createConnectorTest(model, viewId);
  const isAllowed = (bounds: Bounds) => !isOnConnector(bounds);
  // In a dense diagram, a node on a connector is better than a node out of sight.
  const positionWithin =
    within &&
    (space.findPositionWithin(preferred, within, isAllowed) ??
      space.findPositionWithin(preferred, within));
  return positionWithin ?? space.findPosition(preferred, { isAligned: true, isAllowed });
}

/** The centre for a node that the user adds without pointing at a position. */
export function findFreeCenter(
  model: Model,
  viewId: string,
  type: NodeType,
  visibleBounds: Bounds,
): Point {
  const size = getNodeTypeSize(type);
  const position = findFreePosition(model, viewId, size, getCenter(visibleBounds), visibleBounds);
  return getCenter({ ...position, ...size });
}

function collectPlacedElements(model: Model, viewId: string): PlacedElements {
  const placed: PlacedElements = new Map();
  for (const { elementId, x, y, width, height } of getViewNodes(model, viewId)) {
    const element = elementId === undefined ? undefined : model.elements.get(elementId);
    if (element)
      placed.set(element.id, { bandIndex: getBandIndex(element.type), x, y, width, height });
  }
  return placed;
}

/** The centre next to the first related node, on the side that the layered layout would choose. */
function findCenterByRelationship(
  model: Model,
  element: Element,
  placed: PlacedElements,
): Point | undefined {
  const size = getDefaultSize(element.type);
  const bandIndex = getBandIndex(element.type);
  for (const { type, sourceId, targetId } of getAttachedRelationships(model, element.id)) {
    const isSource = sourceId === element.id;
    const related = placed.get(isSource ? targetId : sourceId);
    if (!related) continue;

    const { x, y } = getCenter(related);
    const bandDifference =
      bandIndex === undefined || related.bandIndex === undefined
        ? 0
        : bandIndex - related.bandIndex;
    const { direction } = DIRECTION_PREFERENCES[type];
    const sign = isSource ? -1 : 1;
    if (bandDifference === 0 && direction === 'right')
      return { x: x + sign * ((related.width + size.width) / 2 + PITCH_GAP), y };
    const verticalSign = Math.sign(bandDifference) || (direction === 'up' ? -sign : sign);
    return { x, y: y + verticalSign * ((related.height + size.height) / 2 + PITCH_GAP) };
  }
  return undefined;
}

/** The range of top edges that keeps the bands in order, or no limit when the view's own bands are mixed. */
function getBandRange(bandIndex: number | undefined, placed: PlacedElements) {
  let top = -Infinity;
  let bottom = Infinity;
  for (const other of placed.values()) {
    if (bandIndex === undefined || other.bandIndex === undefined) continue;
    if (other.bandIndex < bandIndex) top = Math.max(top, other.y + other.height + PITCH_GAP);
    if (other.bandIndex > bandIndex) bottom = Math.min(bottom, other.y - other.height - PITCH_GAP);
  }
  return top <= bottom ? { top, bottom } : { top: -Infinity, bottom: Infinity };
}

/** The elements and relationships among `conceptIds`, with the ends of each relationship before it. */
function collectConcepts(model: Model, conceptIds: readonly string[]) {
  const elementIds = new Set<string>();
  const relationshipIds: string[] = [];
  const visitedIds = new Set<string>();
  function visitConcept(id: string): void {
    if (visitedIds.has(id)) return;
    visitedIds.add(id);
    if (model.elements.has(id)) elementIds.add(id);
    const relationship = model.relationships.get(id);
    if (!relationship) return;
    visitConcept(relationship.sourceId);
    visitConcept(relationship.targetId);
    relationshipIds.push(id);
  }
  conceptIds.forEach(visitConcept);
  return { elementIds, relationshipIds };
}

/** Each new node goes next to a related node, or else around `near`, in its band and off connectors. */
function buildNodeCommands(
  model: Model,
  viewId: string,
  elements: readonly Element[],
  near: Point | undefined,
): Command<'createNode'>[] {
  if (elements.length === 0) return [];
  const viewNodes = getViewNodes(model, viewId);
  const viewBounds = getUnionBounds(viewNodes);
  const defaultCenter = near ?? (viewBounds ? getCenter(viewBounds) : EMPTY_VIEW_CENTER);
  const space = new FreeSpace(viewNodes, model.canvas);
  const placed = collectPlacedElements(model, viewId);
  const isOnConnector = createConnectorTest(model, viewId);
  const getBand = ({ type }: Element) => getBandIndex(type) ?? BAND_COUNT;
  const topFirst = [...elements].sort((first, second) => getBand(first) - getBand(second));

  return topFirst.map((element) => {
    const bandIndex = getBandIndex(element.type);
    const size = getDefaultSize(element.type);
    const center = findCenterByRelationship(model, element, placed) ?? defaultCenter;
    const { top, bottom } = getBandRange(bandIndex, placed);
    const preferred = centerBounds(size, center);
    preferred.y = Math.min(Math.max(preferred.y, top), bottom);
    // Snapping can move the preferred row out of the range, which would leave no allowed position.
    const tolerance = model.canvas.gridSize;
    const position = space.findPosition(preferred, {
      isAligned: true,
      isAllowed: (bounds) =>
        bounds.y >= top - tolerance && bounds.y <= bottom + tolerance && !isOnConnector(bounds),
    });

    space.markOccupied({ ...position, ...size });
    placed.set(element.id, { bandIndex, ...position, ...size });
    const content = { kind: 'element', elementId: element.id } as const;
    return { type: 'createNode', id: createId(), viewId, content, position };
  });
}

/**
 * Shows elements and relationships that `model` holds on the view, without moving anything. A new
 * node brings its relationships to the view's nodes, and a relationship brings its ends. The
 * connections get no routes: `buildShowCommands` adds those.
 */
export function buildPlacementCommands(
  model: Model,
  viewId: string,
  conceptIds: readonly string[],
  { near }: { near?: Point } = {},
): Command[] {
  const { elementIds, relationshipIds } = collectConcepts(model, conceptIds);
  const newElements = [...elementIds]
    .filter((id) => !getElementNodes(model, id).some((node) => node.viewId === viewId))
    .flatMap((id) => model.elements.get(id) ?? []);
  const nodeCommands = buildNodeCommands(model, viewId, newElements, near);
  return [
    ...nodeCommands,
    { type: 'showRelationships', nodeIds: nodeCommands.map(({ id }) => id) },
    { type: 'drawRelationships', viewId, ids: relationshipIds },
  ];
}
