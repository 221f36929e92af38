import isDeepEqual from 'fast-deep-equal';

import { getHeatMap, type HeatMap, type PropertyLegend } from '../../analysis/heatMaps/heatMap';
import { getUnionBounds, type Bounds } from '../../geometry/bounds';
import { toIndexBox } from '../../geometry/indexBox';
import type { RecordChange, RecordDiff } from '../../model/history/diff';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import type { ShapeSource } from './buildShapes';
import { addDependentConnections } from './connectionShape';
import { canChangeContentBounds, findContentBounds } from './contentBounds';
import {
  findAffectedIds,
  findOutdatedIds,
  findRecoloredIds,
  isDerivedItem,
} from './sceneDependencies';
import { ShapeIndex } from './shapeIndex';
import { compareStacking, getExtent, type NodeShape, type Shape } from './shapes';
import { SharedFontSizes } from './sharedFontSizes';
import { ViewLabels } from './viewLabels';

/** Above this many affected shapes, creating a new scene is faster than updating this one. */
const MAX_UPDATED_SHAPE_COUNT = 600;

export type ShapeChange = RecordChange<Shape>;

/**
 * The shapes of one view, each built on first use. Mutable: `applyDiff` keeps it up to date. A
 * connection's label is not drawn until a search has requested it and `placeLabels` has placed it.
 */
export class Scene implements ShapeSource {
  heatMap: HeatMap | undefined;
  /** The heat map's legend, which stays the same object until its content changes. */
  legend: PropertyLegend | undefined;
  readonly shapes: ShapeIndex = new ShapeIndex(this);
  private readonly labels: ViewLabels;
  private readonly fontSizes = new SharedFontSizes();
  private readonly derivedIds = new Set<string>();
  private content: { bounds: Bounds | undefined } | undefined;
  private readonly dirtyAreas: Bounds[] = [];

  constructor(
    public model: Model,
    readonly viewId: string,
    previous?: Scene,
  ) {
    this.labels = new ViewLabels(this.shapes, previous?.labels);
    this.heatMap = getHeatMap(model, viewId);
    this.legend = this.heatMap?.legend;
    this.addItems(getViewNodes(model, viewId), getViewConnections(model, viewId));
  }

  get hasPendingLabels(): boolean {
    return this.labels.hasPendingLabels;
  }

  getSharedFontSize(shape: NodeShape): number | undefined {
    return this.fontSizes.getSize(this, shape);
  }

  getLabelPlacement(connectionId: string) {
    return this.labels.getPlacement(connectionId);
  }

  /** The drawn shapes whose extent meets `area`. */
  findUnsortedShapes(area: Bounds): Shape[] {
    return this.shapes.findShapes(toIndexBox(area));
  }

  /** As `findUnsortedShapes`, from bottom to top. It requests the labels that can appear in `area`. */
  findShapes(area: Bounds): Shape[] {
    const box = toIndexBox(area);
    const items = this.shapes.findItems(box);
    const shapes = this.shapes.findShapes(box, items);
    this.labels.requestLabels(items);
    return shapes.sort(compareStacking);
  }

  /** Builds the shape and requests its label. */
  requestShape(id: string): void {
    this.labels.requestLabels([{ shape: this.shapes.get(id) }]);
  }

  /** Every shape, with up to `maxLabelCount` labels placed. */
  listShapes(maxLabelCount = Infinity): Shape[] {
    const ids = this.shapes.listIds();
    for (const id of ids) this.requestShape(id);
    this.placeLabels(maxLabelCount);
    return ids.flatMap((id) => this.shapes.get(id) ?? []);
  }

  /** The bounds around these items, or undefined when the view shows none of them. */
  getBounds(ids: Iterable<string>): Bounds | undefined {
    return getUnionBounds([...ids].flatMap((id) => this.shapes.get(id)?.bounds ?? []));
  }

  /** The bounds around all items, or undefined for an empty view. */
  getContentBounds(): Bounds | undefined {
    this.content ??= { bounds: findContentBounds(this.model, this.viewId, this.shapes) };
    return this.content.bounds;
  }

  /** The extents of the shapes that changed since the previous call. */
  takeDirtyAreas(): Bounds[] {
    return this.dirtyAreas.splice(0);
  }

  /** Places up to `maxLabelCount` of the requested labels. */
  placeLabels(maxLabelCount = Infinity): void {
    for (const shape of this.labels.placeLabels(maxLabelCount)) this.replaceShape(shape);
  }

  /**
   * Rebuilds only the shapes that depend on the diff's records, and returns those that changed.
   * Undefined when they are too many: the scene is then unchanged, and must be replaced.
   */
  applyDiff(model: Model, diff: RecordDiff, maxLabelCount = Infinity): ShapeChange[] | undefined {
    const heatMap = getHeatMap(model, this.viewId);
    const ids = this.findAffectedIds(model, diff, heatMap);
    if (ids.length > MAX_UPDATED_SHAPE_COUNT) return undefined;
    const previousShapes = ids.map(this.shapes.get);
    const previousSource = { model: this.model, heatMap: this.heatMap, viewId: this.viewId };
    if (!isDeepEqual(heatMap?.legend, this.legend)) this.legend = heatMap?.legend;
    this.heatMap = heatMap;
    this.model = model;

    const resizedIds = this.fontSizes.applyChanges(previousSource, this, ids);
    this.replaceItems(ids);
    for (const id of resizedIds) this.updateFontSize(id);
    const hasChanged = (id: string, index: number) =>
      !isDeepEqual(previousShapes[index], this.shapes.get(id));
    this.labels.updateItems(ids.filter(hasChanged));
    this.placeLabels(maxLabelCount);

    const changes = ids
      .map((id, index) => ({ id, before: previousShapes[index], after: this.shapes.get(id) }))
      .filter(({ before, after }) => !isDeepEqual(before, after));
    for (const change of changes) {
      this.addDirtyAreas(change.before, change.after);
      if (canChangeContentBounds(this.content?.bounds, change)) this.content = undefined;
    }
    return changes;
  }

  private findAffectedIds(model: Model, diff: RecordDiff, heatMap: HeatMap | undefined): string[] {
    const ids = new Set([
      ...findAffectedIds(this, model, diff),
      ...addDependentConnections(model, findOutdatedIds(this, model, this.derivedIds)),
      ...findRecoloredIds(this, heatMap),
    ]);
    return [...ids].filter(
      (id) =>
        this.shapes.has(id) ||
        (model.nodes.get(id) ?? model.connections.get(id))?.viewId === this.viewId,
    );
  }

  private addItems(nodes: readonly ViewNode[], connections: readonly ViewConnection[]): void {
    this.shapes.addItems(nodes, connections);
    for (const { id } of [...nodes.filter(isDerivedItem), ...connections.filter(isDerivedItem)])
      this.derivedIds.add(id);
  }

  private replaceItems(ids: readonly string[]): void {
    for (const id of ids) {
      this.shapes.removeItem(id);
      this.derivedIds.delete(id);
    }
    const isInView = (item: { viewId: string }) => item.viewId === this.viewId;
    this.addItems(
      ids.flatMap((id) => this.model.nodes.get(id) ?? []).filter(isInView),
      ids.flatMap((id) => this.model.connections.get(id) ?? []).filter(isInView),
    );
  }

  private updateFontSize(id: string): void {
    const shape = this.shapes.getBuiltShape(id);
    if (shape?.kind === 'node')
      this.replaceShape({ ...shape, sharedFontSize: this.getSharedFontSize(shape) });
  }

  private replaceShape(shape: Shape): void {
    this.addDirtyAreas(this.shapes.get(shape.id), shape);
    this.shapes.replaceShape(shape);
  }

  private addDirtyAreas(before: Shape | undefined, after: Shape | undefined): void {
    if (before) this.dirtyAreas.push(getExtent(before));
    if (after) this.dirtyAreas.push(getExtent(after));
  }
}

/** Labels keep their placements from `previous`, a scene of the same view, until they are placed. */
export function createScene(model: Model, viewId: string, previous?: Scene): Scene {
  return new Scene(model, viewId, previous);
}

/** Every shape of a view, with all labels placed. */
export function buildViewShapes(model: Model, viewId: string): Map<string, Shape> {
  const shapes = createScene(model, viewId).listShapes();
  return new Map(shapes.map((shape) => [shape.id, shape]));
}
