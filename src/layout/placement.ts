import { getCenter, getUnionBounds, type Bounds, type Point, type Size } from '../geometry/bounds';
import type { Command } from '../model/commands/command';
import { getDefaultSize } from '../model/defaults';
import { createId } from '../model/ids';
import { getAttachedRelationships, getViewNodes } from '../model/queries/queries';
import type { Element, Model } from '../model/records';
import { BAND_COUNT, getBandIndex } from './bands';
import { FreeSpace, PITCH_GAP } from './freeSpace';
import { DIRECTION_PREFERENCES } from './relationshipDirection';

const EMPTY_VIEW_CENTER: Point = { x: 110, y: 70 };

interface PlacedElement extends Bounds {
  nodeId: string;
  bandIndex: number | undefined;
}

type PlacedElements = Map<string, PlacedElement>;

function centerBounds(size: Size, center: Point): Bounds {
  return { ...size, x: center.x - size.width / 2, y: center.y - size.height / 2 };
}

/**
 * The top-left corner for a new node whose centre should be `near`. The node stays inside `within`
 * when there is room.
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
  return (
    (within && space.findPositionWithin(preferred, within)) ??
    space.findPosition(preferred, { isAligned: true })
  );
}

function collectPlacedElements(model: Model, viewId: string): PlacedElements {
  const placed: PlacedElements = new Map();
  for (const { id, elementId = '', x, y, width, height } of getViewNodes(model, viewId)) {
    const element = model.elements.get(elementId);
    if (element)
      placed.set(elementId, {
        nodeId: id,
        bandIndex: getBandIndex(element.type),
        x,
        y,
        width,
        height,
      });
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

/**
 * Shows the elements on the view without moving anything: each new node goes next to a related
 * node, or else around `near`, in its band. `model` must already hold the elements.
 */
export function buildPlacementCommands(
  model: Model,
  viewId: string,
  elementIds: readonly string[],
  { near }: { near?: Point } = {},
): Command[] {
  const viewNodes = getViewNodes(model, viewId);
  const viewBounds = getUnionBounds(viewNodes);
  const defaultCenter = near ?? (viewBounds ? getCenter(viewBounds) : EMPTY_VIEW_CENTER);
  const space = new FreeSpace(viewNodes, model.canvas);
  const placed = collectPlacedElements(model, viewId);
  const newElements = [...new Set(elementIds)]
    .flatMap((id) => (placed.has(id) ? [] : (model.elements.get(id) ?? [])))
    .sort(
      (first, second) =>
        (getBandIndex(first.type) ?? BAND_COUNT) - (getBandIndex(second.type) ?? BAND_COUNT),
    );

  const commands = newElements.map((element): Command => {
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
      isAllowed: ({ y }) => y >= top - tolerance && y <= bottom + tolerance,
    });

    const id = createId();
    space.occupy({ ...position, ...size });
    placed.set(element.id, { nodeId: id, bandIndex, ...position, ...size });
    const content = { kind: 'element', elementId: element.id } as const;
    return { type: 'createNode', id, viewId, content, position };
  });
  const nodeIds = elementIds.flatMap((id) => placed.get(id)?.nodeId ?? []);
  return [...commands, { type: 'showRelationships', nodeIds }];
}
