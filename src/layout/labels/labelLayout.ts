import isDeepEqual from 'fast-deep-equal';
import type { BBox } from 'rbush';

import { BoxGrid } from '../../geometry/boxGrid';
import { areBoxesTouching, toIndexBox } from '../../geometry/indexBox';
import {
  compareLabels,
  createLayoutEntry,
  getLabelRange,
  getObstacles,
  type Label,
  type LabelLayoutItem,
  type LayoutEntry,
  type PlacedLabel,
} from './labelItems';
import { createLabelObstacle, type LabelObstacle } from './labelObstacles';
import { placeLabel, type LabelResult } from './placeLabel';

/** The items of a view. A layout reads only those near the labels that it places. */
interface LabelSource {
  /** At least the items that touch `box`, or whose label can. */
  findItems(box: BBox): readonly { id: string }[];
  /** Undefined for an item that is not drawn. */
  getItem(id: string): LabelLayoutItem | undefined;
}

/**
 * The connection labels of one view, placed on demand. A label is placed after the earlier labels
 * whose range overlaps it, so its result is the same as when all labels are placed in order of priority.
 */
export class LabelLayout {
  private readonly entries = new Map<string, LayoutEntry>();
  private readonly placedLabels = new BoxGrid<PlacedLabel>();
  /** The earliest label is last. */
  private readonly queue: Label[] = [];

  constructor(private readonly source: LabelSource) {}

  get hasQueuedLabels(): boolean {
    return this.queue.length > 0;
  }

  getResult(id: string): LabelResult | undefined {
    return this.entries.get(id)?.label?.placed?.result;
  }

  /** Queues the label of the item, unless it is placed. */
  requestLabel(id: string): void {
    const label = this.getEntry(id)?.label;
    if (label && !label.placed) this.enqueueLabel(label);
  }

  /** Queues the labels of and near the items that the source has changed, added or removed. */
  updateItems(ids: readonly string[]): void {
    for (const id of ids) this.removeEntry(id);
    for (const id of ids) {
      const entry = this.getEntry(id);
      if (entry) this.enqueueLabelsNear(getObstacles(entry));
      if (entry?.label) this.enqueueLabel(entry.label);
    }
  }

  /** Takes up to `maxStepCount` labels from the queue, and returns the ids of those placed. */
  placeLabels(maxStepCount = Infinity): string[] {
    const placedIds: string[] = [];
    for (let stepCount = 0; stepCount < maxStepCount; stepCount += 1) {
      const label = this.queue.pop();
      if (!label) break;
      label.isQueued = false;
      const unplacedLabels: Label[] = [];
      const result = placeLabel(label.line, (area) =>
        this.findObstacles(label, toIndexBox(area), unplacedLabels),
      );
      if (unplacedLabels.length > 0) {
        for (const queuedLabel of [label, ...unplacedLabels]) this.enqueueLabel(queuedLabel);
      } else {
        this.setResult(label, result);
        placedIds.push(label.line.id);
      }
    }
    return placedIds;
  }

  private getEntry(id: string): LayoutEntry | undefined {
    const knownEntry = this.entries.get(id);
    if (knownEntry) return knownEntry;
    const item = this.source.getItem(id);
    const entry = item && createLayoutEntry(item);
    if (entry) this.entries.set(id, entry);
    return entry;
  }

  private removeEntry(id: string): void {
    const entry = this.entries.get(id);
    if (!entry) return;
    const { label } = entry;
    this.entries.delete(id);
    if (label?.isQueued) this.queue.splice(this.queue.indexOf(label), 1);
    if (label?.placed) {
      this.placedLabels.remove(label.placed);
      this.enqueueLabelsNear([label.placed.obstacle]);
    }
    this.enqueueLabelsNear(getObstacles(entry));
  }

  private enqueueLabel(label: Label): void {
    if (label.isQueued) return;
    label.isQueued = true;
    let low = 0;
    let high = this.queue.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareLabels(label, this.queue[middle] ?? label) < 0) low = middle + 1;
      else high = middle;
    }
    this.queue.splice(low, 0, label);
  }

  /** With `earlierLabel`, only the labels that avoid it. */
  private enqueueLabelsNear(obstacles: readonly LabelObstacle[], earlierLabel?: Label): void {
    for (const obstacle of obstacles) {
      for (const { label } of this.placedLabels.search(obstacle)) {
        if (!earlierLabel || compareLabels(earlierLabel, label) < 0) this.enqueueLabel(label);
      }
    }
  }

  /** What `label` avoids in `box`. Adds the earlier labels that can be there to `unplacedLabels`. */
  private findObstacles(label: Label, box: BBox, unplacedLabels: Label[]): LabelObstacle[] {
    const obstacles: LabelObstacle[] = [];
    this.source.findItems(box).forEach(({ id }) => {
      const entry = this.getEntry(id);
      if (!entry) return;
      if (areBoxesTouching(entry.box, box)) obstacles.push(...getObstacles(entry));
      const other = entry.label;
      if (!other || compareLabels(other, label) >= 0) return;
      if (other.placed) obstacles.push(other.placed.obstacle);
      else if (areBoxesTouching(getLabelRange(other), box)) unplacedLabels.push(other);
    });
    return obstacles.filter((obstacle) => areBoxesTouching(obstacle, box));
  }

  /** A label that moves queues the later labels around it. */
  private setResult(label: Label, result: LabelResult): void {
    const previous = label.placed;
    if (previous) this.placedLabels.remove(previous);
    const obstacle = createLabelObstacle(label.line.id, result.bounds);
    const { minX, minY, maxX, maxY } = toIndexBox(result.searchedArea);
    label.placed = { minX, minY, maxX, maxY, label, result, obstacle };
    this.placedLabels.insert(label.placed);
    if (!isDeepEqual(previous?.result.bounds, result.bounds))
      this.enqueueLabelsNear(previous ? [previous.obstacle, obstacle] : [obstacle], label);
  }
}

/** A layout in which the labels of all `items` are placed. */
export function layOutLabels(items: readonly LabelLayoutItem[]): LabelLayout {
  const grid = new BoxGrid<BBox & { id: string }>();
  for (const { item, box, label } of items.map(createLayoutEntry))
    grid.insert({ ...(label ? getLabelRange(label) : box), id: item.id });
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const layout = new LabelLayout({
    findItems: (box) => grid.search(box),
    getItem: (id) => itemsById.get(id),
  });
  for (const { id } of items) layout.requestLabel(id);
  layout.placeLabels();
  return layout;
}
