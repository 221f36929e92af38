import isDeepEqual from 'fast-deep-equal';
import RBush, { type BBox } from 'rbush';

import { toIndexBox } from '../../geometry/indexBox';
import { getPolylineLength } from '../../geometry/polyline';
import { hasStatedPosition, type LabeledRoute } from './labelCandidates';
import {
  createObstacle,
  listNodeObstacles,
  listRouteObstacles,
  type LabelObstacle,
  type ObstacleNode,
} from './labelObstacles';
import { placeLabel, type LabelResult } from './placeLabel';

type LabeledLine = LabeledRoute & { id: string };

/** A node or a drawn connection, with or without a label. */
export type LabelLayoutItem = ObstacleNode | LabeledLine;

interface Label {
  line: LabeledLine;
  /** A label avoids those with a lower value, and ignores the others. */
  priority: number;
  placed?: { result: LabelResult; obstacle: LabelObstacle; searchBox: BBox & { label: Label } };
}

/** Stated positions go first, and then the shortest routes, which have the fewest alternatives. */
function getPriority(line: LabeledLine): number {
  return hasStatedPosition(line) ? 0 : getPolylineLength(line.route);
}

function compareLabels(first: Label, second: Label): number {
  return first.priority - second.priority || (first.line.id < second.line.id ? -1 : 1);
}

/**
 * The connection labels of one view. An update places only the labels near a change again, and
 * gives the same result as placing all of them.
 */
export class LabelLayout {
  private readonly labels = new Map<string, Label>();
  private readonly obstaclesById = new Map<string, LabelObstacle[]>();
  private readonly obstacleIndex = new RBush<LabelObstacle>();
  private readonly searchIndex = new RBush<BBox & { label: Label }>();

  getResult(id: string): LabelResult | undefined {
    return this.labels.get(id)?.placed?.result;
  }

  /** Adds or replaces `items`, drops `removedIds`, and returns the ids of the labels placed again. */
  update(items: readonly LabelLayoutItem[], removedIds: readonly string[] = []): string[] {
    const replacedIds = [...removedIds, ...items.map(({ id }) => id)];
    const removed = replacedIds.flatMap((id) => this.removeItem(id));
    const added = items.flatMap((item) => this.addItem(item));
    this.obstacleIndex.load(added);
    const nearbyLabels = this.findLabelsNear([...removed, ...added]);
    const addedLabels = items.flatMap(({ id }) => this.labels.get(id) ?? []);
    return this.placeLabels([...addedLabels, ...nearbyLabels]);
  }

  private addItem(item: LabelLayoutItem): LabelObstacle[] {
    const isLine = 'route' in item;
    const obstacles = isLine ? listRouteObstacles(item.id, item.route) : listNodeObstacles(item);
    this.obstaclesById.set(item.id, obstacles);
    if (isLine && item.label) this.labels.set(item.id, { line: item, priority: getPriority(item) });
    return obstacles;
  }

  /** Returns the obstacles that the item and its label were. */
  private removeItem(id: string): LabelObstacle[] {
    const obstacles = this.obstaclesById.get(id) ?? [];
    const placed = this.labels.get(id)?.placed;
    for (const obstacle of obstacles) this.obstacleIndex.remove(obstacle);
    this.removeFromIndexes(placed);
    this.obstaclesById.delete(id);
    this.labels.delete(id);
    return placed ? [...obstacles, placed.obstacle] : obstacles;
  }

  private removeFromIndexes(placed: Label['placed']): void {
    if (!placed) return;
    this.obstacleIndex.remove(placed.obstacle);
    this.searchIndex.remove(placed.searchBox);
  }

  private findLabelsNear(obstacles: readonly LabelObstacle[]): Label[] {
    return obstacles.flatMap((box) => this.searchIndex.search(box)).map(({ label }) => label);
  }

  /** In order of priority. A label that moves queues the later labels around it. */
  private placeLabels(labels: readonly Label[]): string[] {
    const queued = new Set(labels);
    const compareDescending = (first: Label, second: Label) => compareLabels(second, first);
    const queue = [...queued].sort(compareDescending);
    for (let label = queue.pop(); label; label = queue.pop()) {
      const previousCount = queued.size;
      for (const other of this.findLabelsNear(this.placeAgain(label))) {
        if (queued.has(other) || compareLabels(other, label) < 0) continue;
        queued.add(other);
        queue.push(other);
      }
      if (queued.size > previousCount) queue.sort(compareDescending);
    }
    return [...queued].map(({ line }) => line.id);
  }

  /** Returns the label's previous and new obstacle, or none when it has not moved. */
  private placeAgain(label: Label): LabelObstacle[] {
    const previous = label.placed;
    this.removeFromIndexes(previous);
    const isRelevant = ({ kind, ownerId }: LabelObstacle) => {
      const other = kind === 'label' ? this.labels.get(ownerId) : undefined;
      return !other || compareLabels(other, label) < 0;
    };
    const result = placeLabel(label.line, (area) =>
      this.obstacleIndex.search(toIndexBox(area)).filter(isRelevant),
    );
    const obstacle = createObstacle('label', label.line.id, result.bounds);
    const searchBox = { ...toIndexBox(result.searchedArea), label };
    label.placed = { result, obstacle, searchBox };
    this.obstacleIndex.insert(obstacle);
    this.searchIndex.insert(searchBox);
    if (isDeepEqual(previous?.result.bounds, result.bounds)) return [];
    return previous ? [previous.obstacle, obstacle] : [obstacle];
  }
}
