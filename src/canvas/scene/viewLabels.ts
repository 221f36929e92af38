import { LabelLayout } from '../../layout/labels/labelLayout';
import type { LabelLayoutItem } from '../../layout/labels/obstacleIndex';
import { PENDING_PLACEMENT } from './labelPosition';
import { SharedFontSizes } from './sharedFontSizes';
import { isContainerShape, isDrawn, type Shape } from './shapes';

function toLayoutItem(shape: Shape): LabelLayoutItem {
  if (shape.kind === 'connection') return shape;
  const { id, bounds, label, nodeType } = shape;
  const hasNameTab = nodeType === 'group' || nodeType === 'Grouping';
  return { id, bounds, label, hasNameTab, isContainer: isContainerShape(shape) };
}

function hasConnectionLabel(shape: Shape | undefined): boolean {
  return shape?.kind === 'connection' && shape.label !== '';
}

/** The fields of a view's shapes that depend on other shapes: `labelPlacement` and `sharedFontSize`. */
export class ViewLabels {
  private readonly fontSizes = new SharedFontSizes();
  /** Created with the first labelled connection, so that a view without one pays nothing. */
  private layout: LabelLayout | undefined;
  /** True when an update that could place no label has left creating the layout to the next. */
  private isLayoutDeferred = false;

  get hasPendingLabels(): boolean {
    return this.layout?.hasPendingLabels ?? this.isLayoutDeferred;
  }

  /**
   * `shapes` is the whole view after `changedIds` changed. Returns the shapes to replace in it. The
   * connection labels beyond `maxLabelCount` are left to the next update, and none is drawn until all are placed.
   */
  update(
    shapes: ReadonlyMap<string, Shape>,
    changedIds: readonly string[],
    maxLabelCount = Infinity,
  ): Shape[] {
    const hadPendingLabels = this.hasPendingLabels;
    const placedIds = this.placeLabels(shapes, changedIds, maxLabelCount);
    const isComplete = !this.hasPendingLabels;
    const ids = new Set([
      ...changedIds,
      ...this.fontSizes.update(shapes, changedIds),
      ...(hadPendingLabels && isComplete ? shapes.keys() : placedIds),
    ]);
    const replacements: Shape[] = [];
    for (const id of ids) {
      const shape = shapes.get(id);
      const isPending = !isComplete && hasConnectionLabel(shape);
      const labelPlacement = isPending ? PENDING_PLACEMENT : this.layout?.getResult(id)?.placement;
      const sharedFontSize = this.fontSizes.getSize(id);
      if (shape?.kind === 'connection' && shape.labelPlacement !== labelPlacement)
        replacements.push({ ...shape, labelPlacement });
      if (shape?.kind === 'node' && shape.sharedFontSize !== sharedFontSize)
        replacements.push({ ...shape, sharedFontSize });
    }
    return replacements;
  }

  private placeLabels(
    shapes: ReadonlyMap<string, Shape>,
    changedIds: readonly string[],
    maxLabelCount: number,
  ): string[] {
    if (!this.layout) {
      const isLayoutNeeded =
        this.isLayoutDeferred || changedIds.some((id) => hasConnectionLabel(shapes.get(id)));
      this.isLayoutDeferred = isLayoutNeeded && maxLabelCount <= 0;
      if (!isLayoutNeeded || this.isLayoutDeferred) return [];
    }
    const ids = this.layout ? changedIds : [...shapes.keys()];
    const drawnShapes = ids.flatMap((id) => shapes.get(id) ?? []).filter(isDrawn);
    const removedIds = this.layout ? changedIds : [];
    this.layout ??= new LabelLayout();
    return this.layout.update(drawnShapes.map(toLayoutItem), removedIds, maxLabelCount);
  }
}
