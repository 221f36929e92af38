import isDeepEqual from 'fast-deep-equal';
import RBush, { type BBox } from 'rbush';

import { toIndexBox } from '../../geometry/indexBox';
import { getPolylineLength } from '../../geometry/polyline';
import { hasStatedPosition, type LabeledLine } from './labelCandidates';
import { createLabelObstacle, type LabelObstacle } from './labelObstacles';
import { ObstacleIndex, type LabelLayoutItem } from './obstacleIndex';
import { placeLabel, type LabelResult } from './placeLabel';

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
  private readonly itemIndex = new ObstacleIndex();
  private readonly labelIndex = new RBush<LabelObstacle>();
  private readonly searchIndex = new RBush<BBox & { label: Label }>();
  /** The labels that an update's `maxLabelCount` left to the next update. */
  private pendingLabels: readonly Label[] = [];

  get hasPendingLabels(): boolean {
    return this.pendingLabels.length > 0;
  }

  getResult(id: string): LabelResult | undefined {
    return this.labels.get(id)?.placed?.result;
  }

  /** Adds or replaces `items`, drops `removedIds`, and returns the ids of the labels placed again. */
  update(
    items: readonly LabelLayoutItem[],
    removedIds: readonly string[] = [],
    maxLabelCount = Infinity,
  ): string[] {
    const itemIds = items.map(({ id }) => id);
    const removed = [...removedIds, ...itemIds].flatMap((id) => this.removeItem(id));
    this.itemIndex.addItems(items);
    const added =
      this.labels.size > 0 ? itemIds.flatMap((id) => this.itemIndex.getItemObstacles(id)) : [];
    const addedLabels = items
      .filter((item) => 'route' in item)
      .filter(({ label }) => label !== '')
      .map((line) => ({ line, priority: getPriority(line) }));
    for (const label of addedLabels) this.labels.set(label.line.id, label);
    const pendingLabels = this.pendingLabels.filter(
      (label) => this.labels.get(label.line.id) === label,
    );
    const nearLabels = this.findLabelsNear([...removed, ...added]);
    return this.placeLabels([...pendingLabels, ...addedLabels, ...nearLabels], maxLabelCount);
  }

  /** Returns the obstacles that the item and its label were. */
  private removeItem(id: string): LabelObstacle[] {
    const obstacles = this.itemIndex.getItemObstacles(id);
    const placed = this.labels.get(id)?.placed;
    this.itemIndex.removeItem(id);
    this.removeFromIndexes(placed);
    this.labels.delete(id);
    return placed ? [...obstacles, placed.obstacle] : obstacles;
  }

  private removeFromIndexes(placed: Label['placed']): void {
    if (!placed) return;
    this.labelIndex.remove(placed.obstacle);
    this.searchIndex.remove(placed.searchBox);
  }

  private findLabelsNear(obstacles: readonly LabelObstacle[]): Label[] {
    return obstacles.flatMap((box) => this.searchIndex.search(box)).map(({ label }) => label);
  }

  /** In order of priority. A label that moves queues the later labels around it. */
  private placeLabels(labels: readonly Label[], maxLabelCount: number): string[] {
    const queued = new Set(labels);
    const compareDescending = (first: Label, second: Label) => compareLabels(second, first);
    const queue = [...queued].sort(compareDescending);
    const placedIds: string[] = [];
    while (placedIds.length < maxLabelCount) {
      const label = queue.pop();
      if (!label) break;
      placedIds.push(label.line.id);
      const previousCount = queued.size;
      for (const other of this.findLabelsNear(this.updatePlacement(label))) {
        if (queued.has(other) || compareLabels(other, label) < 0) continue;
        queued.add(other);
        queue.push(other);
      }
      if (queued.size > previousCount) queue.sort(compareDescending);
    }
    this.pendingLabels = queue;
    return placedIds;
  }

  /** Returns the label's previous and new obstacle, or none when it has not moved. */
  private updatePlacement(label: Label): LabelObstacle[] {
    const previous = label.placed;
    this.removeFromIndexes(previous);
    const isEarlier = ({ ownerId }: LabelObstacle) => {
      const other = this.labels.get(ownerId);
      return !!other && compareLabels(other, label) < 0;
    };
    const result = placeLabel(label.line, (area) => [
      ...this.itemIndex.findObstacles(area),
      ...this.labelIndex.search(toIndexBox(area)).filter(isEarlier),
    ]);
    const obstacle = createLabelObstacle(label.line.id, result.bounds);
    const searchBox = { ...toIndexBox(result.searchedArea), label };
    label.placed = { result, obstacle, searchBox };
    this.labelIndex.insert(obstacle);
    this.searchIndex.insert(searchBox);
    if (isDeepEqual(previous?.result.bounds, result.bounds)) return [];
    return previous ? [previous.obstacle, obstacle] : [obstacle];
  }
}
