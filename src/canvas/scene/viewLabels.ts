import isDeepEqual from 'fast-deep-equal';

import type { LabelPlacement } from '../../layout/labels/labelCandidates';
import type { LabelLayoutItem } from '../../layout/labels/labelItems';
import { LabelLayout } from '../../layout/labels/labelLayout';
import type { ItemBox } from './itemBoxes';
import { PENDING_PLACEMENT } from './labelPosition';
import type { ShapeIndex } from './shapeIndex';
import { isContainerShape, isDrawn, type Shape } from './shapes';

/** Queueing or showing this many labels costs about as much as placing one. */
const BATCH_SIZE_PER_PLACED_LABEL = 16;

/** Removes and returns the first `maxCount` of `ids`. */
function takeIds(ids: Set<string>, maxCount: number): string[] {
  const takenIds: string[] = [];
  for (const id of ids) {
    if (takenIds.length >= maxCount) break;
    takenIds.push(id);
    ids.delete(id);
  }
  return takenIds;
}

function toLayoutItem(shape: Shape | undefined): LabelLayoutItem | undefined {
  if (!shape || !isDrawn(shape)) return undefined;
  if (shape.kind === 'connection') return shape;
  const { id, bounds, label, nodeType } = shape;
  const hasNameTab = nodeType === 'group' || nodeType === 'Grouping';
  return { id, bounds, label, hasNameTab, isContainer: isContainerShape(shape) };
}

/** The `labelPlacement` of a view's connection shapes. */
export class ViewLabels {
  private readonly layout: LabelLayout;
  /** The placement of each shape. After an edit, it is kept until the new one is computed. */
  private readonly shownPlacements = new Map<string, LabelPlacement>();
  /** From the replaced scene of this view, for the labels that are not in `shownPlacements`. */
  private readonly inheritedPlacements: ReadonlyMap<string, LabelPlacement>;
  /** Not yet in the layout's queue, which would slow the frame that records the tiles. */
  private readonly requestedIds = new Set<string>();
  private readonly unshownIds = new Set<string>();

  constructor(
    private readonly shapes: ShapeIndex,
    previous?: ViewLabels,
  ) {
    this.inheritedPlacements = new Map(
      previous && [...previous.inheritedPlacements, ...previous.shownPlacements],
    );
    this.layout = new LabelLayout({
      findItems: (box) => shapes.findItems(box),
      getItem: (id) => toLayoutItem(shapes.get(id)),
    });
  }

  get hasPendingLabels(): boolean {
    return this.requestedIds.size > 0 || this.layout.hasQueuedLabels || this.unshownIds.size > 0;
  }

  getPlacement(id: string): LabelPlacement {
    return this.shownPlacements.get(id) ?? this.inheritedPlacements.get(id) ?? PENDING_PLACEMENT;
  }

  /** Requests the labels that are not placed. The shapes of `items` must be built. */
  requestLabels(items: readonly Pick<ItemBox, 'shape'>[]): void {
    items.forEach(({ shape }) => {
      if (shape?.kind === 'connection' && shape.label && !this.shownPlacements.has(shape.id))
        this.requestedIds.add(shape.id);
    });
  }

  /** Call it after the shapes of `ids` have changed. */
  updateItems(ids: readonly string[]): void {
    this.layout.updateItems(ids);
    for (const id of ids) if (!this.shapes.get(id)?.label) this.shownPlacements.delete(id);
  }

  /** Returns the shapes to replace, and none before the queue is empty, so that a tile is recorded once. */
  placeLabels(maxLabelCount: number): Shape[] {
    const batchSize = maxLabelCount * BATCH_SIZE_PER_PLACED_LABEL;
    for (const id of takeIds(this.requestedIds, batchSize)) this.layout.requestLabel(id);
    if (this.requestedIds.size > 0) return [];
    for (const id of this.layout.placeLabels(maxLabelCount)) this.unshownIds.add(id);
    if (this.layout.hasQueuedLabels) return [];
    const replacements: Shape[] = [];
    for (const id of takeIds(this.unshownIds, batchSize)) {
      const shape = this.shapes.get(id);
      const labelPlacement = this.layout.getResult(id)?.placement;
      if (shape?.kind !== 'connection' || !labelPlacement) continue;
      this.shownPlacements.set(id, labelPlacement);
      if (!isDeepEqual(shape.labelPlacement, labelPlacement))
        replacements.push({ ...shape, labelPlacement });
    }
    return replacements;
  }
}
