import isDeepEqual from 'fast-deep-equal';
import type { BBox } from 'rbush';

import type { LabelPlacement } from '../../layout/labels/labelCandidates';
import type { LabelLayoutItem } from '../../layout/labels/labelItems';
import { LabelLayout } from '../../layout/labels/labelLayout';
import { PENDING_PLACEMENT } from './labelPosition';
import type { ShapeIndex } from './shapeIndex';
import { isContainerShape, isDrawn, type Shape } from './shapes';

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
  /** What the shapes have. After an edit, a label keeps its placement until the next is known. */
  private readonly shownPlacements = new Map<string, LabelPlacement>();
  private readonly unshownIds = new Set<string>();

  constructor(private readonly shapes: ShapeIndex) {
    this.layout = new LabelLayout({
      findItems: (box) => shapes.findItems(box),
      getItem: (id) => toLayoutItem(shapes.get(id)),
    });
  }

  get hasPendingLabels(): boolean {
    return this.layout.hasQueuedLabels || this.unshownIds.size > 0;
  }

  getPlacement(id: string): LabelPlacement {
    return this.shownPlacements.get(id) ?? PENDING_PLACEMENT;
  }

  /** Queues the labels that are not placed and can appear in `box`. Their shapes must be built. */
  requestLabels(box: BBox): void {
    this.shapes.findItems(box).forEach(({ shape }) => {
      if (shape?.kind === 'connection' && shape.labelPlacement === PENDING_PLACEMENT)
        this.layout.requestLabel(shape.id);
    });
  }

  requestAllLabels(ids: readonly string[]): void {
    for (const id of ids) {
      const shape = this.shapes.get(id);
      if (shape?.kind === 'connection' && shape.label) this.layout.requestLabel(id);
    }
  }

  /** Call it after the shapes of `ids` have changed. */
  updateItems(ids: readonly string[]): void {
    this.layout.updateItems(ids);
    for (const id of ids) if (!this.shapes.get(id)?.label) this.shownPlacements.delete(id);
  }

  /** Returns the shapes to replace, all at once when the queue is empty, so that each tile is recorded once. */
  placeLabels(maxLabelCount: number): Shape[] {
    for (const id of this.layout.placeLabels(maxLabelCount)) this.unshownIds.add(id);
    if (this.layout.hasQueuedLabels) return [];
    const replacements: Shape[] = [];
    this.unshownIds.forEach((id) => {
      const shape = this.shapes.get(id);
      const labelPlacement = this.layout.getResult(id)?.placement;
      if (shape?.kind !== 'connection' || !labelPlacement) return;
      this.shownPlacements.set(id, labelPlacement);
      if (!isDeepEqual(shape.labelPlacement, labelPlacement))
        replacements.push({ ...shape, labelPlacement });
    });
    this.unshownIds.clear();
    return replacements;
  }
}
