import {
  containsBounds,
  expandBounds,
  getUnionBounds,
  isOverlapping,
  type Bounds,
} from '../../src/geometry/bounds';
import { getSegments } from '../../src/geometry/polyline';
import { getBandIndex } from '../../src/layout/bands';
import { getViewConnections, getViewNodes } from '../../src/model/queries/queries';
import type { Model, ViewConnection, ViewNode } from '../../src/model/records';

function countPairs<Item>(
  items: readonly Item[],
  count: (first: Item, second: Item) => number | boolean,
) {
  let total = 0;
  items.forEach((first, index) => {
    for (const second of items.slice(index + 1)) total += Number(count(first, second));
  });
  return total;
}

function listLineageIds(model: Model, nodeId: string | undefined): string[] {
  const ids = [];
  for (let id = nodeId; id; id = model.nodes.get(id)?.parentId) ids.push(id);
  return ids;
}

/** The bounds of each segment. Those of an axis-parallel segment have no area. */
function listSegmentBounds({
  sourceAttachment,
  joints,
  targetAttachment,
}: ViewConnection): Bounds[] {
  if (!sourceAttachment || !targetAttachment) return [];
  const segments = getSegments([sourceAttachment, ...joints, targetAttachment]);
  return segments.flatMap((segment) => getUnionBounds(segment) ?? []);
}

function isCoincident(first: Bounds, second: Bounds): boolean {
  const union = getUnionBounds([first, second]);
  if (!union || (union.width > 0 && union.height > 0)) return false;
  return union.width + union.height < first.width + first.height + second.width + second.height;
}

function isBandOrderViolated(model: Model, first: ViewNode, second: ViewNode): boolean {
  const [firstBand, secondBand] = [first, second].map(({ elementId = '' }) => {
    const element = model.elements.get(elementId);
    return element && getBandIndex(element.type);
  });
  if (firstBand === undefined || secondBand === undefined || firstBand === secondBand) return false;
  return first.parentId === second.parentId && (firstBand - secondBand) * (first.y - second.y) <= 0;
}

/** Quality figures of a view whose routes are orthogonal and have attachments. */
export function measureLayoutQuality(model: Model, viewId: string) {
  const nodes = getViewNodes(model, viewId);
  const connections = getViewConnections(model, viewId);
  const routes = connections.map(listSegmentBounds);
  const { width, height } = getUnionBounds(nodes) ?? { width: 0, height: 0 };

  const isThroughNode = (connection: ViewConnection) => {
    const { sourceId, targetId } = connection;
    const containerIds = [sourceId, targetId].flatMap((id) => listLineageIds(model, id).slice(1));
    const obstacles = nodes.filter(({ id }) => !containerIds.includes(id));
    return listSegmentBounds(connection).some((segment) =>
      obstacles.some((node) => isOverlapping(segment, expandBounds(node, -1))),
    );
  };
  const isOutsideParent = (node: ViewNode) =>
    !containsBounds(model.nodes.get(node.parentId ?? '') ?? node, node);
  const areOverlapping = (first: ViewNode, second: ViewNode) =>
    isOverlapping(first, second) &&
    !listLineageIds(model, first.id).includes(second.id) &&
    !listLineageIds(model, second.id).includes(first.id);

  return {
    crossingCount: countPairs(routes, (first, second) =>
      first.reduce((sum, a) => sum + second.filter((b) => isOverlapping(a, b)).length, 0),
    ),
    bendCount: connections.reduce((sum, { joints }) => sum + joints.length, 0),
    areaKilopixels: Math.round((width * height) / 1000),
    diagonalCount: routes.flat().filter((bounds) => bounds.width > 0 && bounds.height > 0).length,
    throughNodeCount: connections.filter(isThroughNode).length,
    coincidentPairCount: countPairs(routes, (first, second) =>
      first.some((a) => second.some((b) => isCoincident(a, b))),
    ),
    nodeOverlapCount: countPairs(nodes, areOverlapping),
    outsideParentCount: nodes.filter(isOutsideParent).length,
    bandViolationCount: countPairs(nodes, (a, b) => isBandOrderViolated(model, a, b)),
  };
}
