import isDeepEqual from 'fast-deep-equal';
import RBush, { type BBox } from 'rbush';

import { getHeatMap, type PropertyLegend } from '../../analysis/heatMaps/heatMap';
import { getUnionBounds, type Bounds } from '../../geometry/bounds';
import { toIndexBox } from '../../geometry/indexBox';
import type { IdMap } from '../../model/ids';
import type { RecordChange, RecordDiff } from '../../model/history/diff';
import type { Model } from '../../model/records';
import { buildShapes, buildViewShapes, type ShapeSource } from './buildShapes';
import {
  findAffectedIds,
  findOutdatedIds,
  findRecoloredIds,
  isDerivedShape,
} from './sceneDependencies';
import { compareStacking, getExtent, isDrawn, type Shape } from './shapes';
import { ViewLabels } from './viewLabels';

export type ShapeChange = RecordChange<Shape>;

/** The shapes of one view, with a spatial index. Mutable: `applyDiff` keeps it up to date. */
export interface Scene extends ShapeSource {
  readonly viewId: string;
  readonly shapes: IdMap<Shape>;
  /** The heat map's legend, which stays the same object until its content changes. */
  legend: PropertyLegend | undefined;
  /** The drawn shapes whose extent meets `area`. */
  findUnsortedShapes(area: Bounds): Shape[];
  /** The same, from bottom to top. */
  findShapes(area: Bounds): Shape[];
  /** The bounds around these items, or undefined when the view shows none of them. */
  getBounds(ids: Iterable<string>): Bounds | undefined;
  /** Rebuilds only the shapes that depend on the diff's records, and returns those that changed. */
  applyDiff(model: Model, diff: RecordDiff): ShapeChange[];
  /** True while the connection labels are not yet drawn. `applyDiff` places them all. */
  hasPendingLabels(): boolean;
  /** Returns no change until the last label is placed. */
  placePendingLabels(maxLabelCount: number): ShapeChange[];
}

type IndexEntry = BBox & { shape: Shape };

/** The connection labels beyond `getMaxLabelCount` are left pending. */
export function createScene(
  initialModel: Model,
  viewId: string,
  getMaxLabelCount?: (shapeCount: number) => number,
): Scene {
  const labels = new ViewLabels();
  const shapes = buildViewShapes(initialModel, viewId, labels, getMaxLabelCount);
  const entries = new Map<string, IndexEntry>();
  const index = new RBush<IndexEntry>();
  const derivedShapes = new Map<string, Shape>();

  function addToIndex(addedShapes: readonly Shape[]): void {
    const added = addedShapes
      .filter(isDrawn)
      .map((shape) => ({ ...toIndexBox(getExtent(shape)), shape }));
    for (const entry of added) entries.set(entry.shape.id, entry);
    index.load(added);
    for (const shape of addedShapes.filter(isDerivedShape)) derivedShapes.set(shape.id, shape);
  }

  function updateIndex(changes: readonly ShapeChange[]): void {
    for (const { id } of changes) {
      const entry = entries.get(id);
      if (entry) index.remove(entry);
      entries.delete(id);
      derivedShapes.delete(id);
    }
    addToIndex(changes.flatMap(({ after }) => after ?? []));
  }

  /** Replaces or removes the shapes of `ids`, and then the shapes whose labels adapt to them. */
  function replaceShapes(
    ids: readonly string[],
    rebuilt: IdMap<Shape>,
    maxLabelCount?: number,
  ): ShapeChange[] {
    const changes = new Map<string, ShapeChange>();
    function setShape(id: string, after: Shape | undefined): void {
      const previous = shapes.get(id);
      if (isDeepEqual(previous, after)) return;
      changes.set(id, { id, before: changes.has(id) ? changes.get(id)?.before : previous, after });
      if (after) shapes.set(id, after);
      else shapes.delete(id);
    }
    for (const id of ids) setShape(id, rebuilt.get(id));
    for (const shape of labels.update(shapes, [...changes.keys()], maxLabelCount))
      setShape(shape.id, shape);
    return [...changes.values()];
  }

  const initialHeatMap = getHeatMap(initialModel, viewId);
  const scene: Scene = {
    model: initialModel,
    viewId,
    heatMap: initialHeatMap,
    legend: initialHeatMap?.legend,
    shapes,

    findUnsortedShapes: (area) => index.search(toIndexBox(area)).map(({ shape }) => shape),
    findShapes: (area) => scene.findUnsortedShapes(area).sort(compareStacking),

    getBounds: (ids) => getUnionBounds([...ids].flatMap((id) => shapes.get(id)?.bounds ?? [])),

    hasPendingLabels: () => labels.hasPendingLabels,

    placePendingLabels(maxLabelCount) {
      const changes = replaceShapes([], shapes, maxLabelCount);
      updateIndex(changes);
      return changes;
    },

    applyDiff(model, diff) {
      const heatMap = getHeatMap(model, viewId);
      const affectedIds = new Set([
        ...findAffectedIds(scene, model, diff),
        ...findOutdatedIds(model, derivedShapes.values()),
        ...findRecoloredIds(scene, heatMap),
      ]);
      if (!isDeepEqual(heatMap?.legend, scene.legend)) scene.legend = heatMap?.legend;
      scene.heatMap = heatMap;
      scene.model = model;

      const ids = [...affectedIds];
      const isInView = (item: { viewId: string }) => item.viewId === viewId;
      const rebuiltShapes = buildShapes(
        scene,
        ids.flatMap((id) => model.nodes.get(id) ?? []).filter(isInView),
        ids.flatMap((id) => model.connections.get(id) ?? []).filter(isInView),
      );
      const changes = replaceShapes(ids, rebuiltShapes);
      updateIndex(changes);
      return changes;
    },
  };
  addToIndex([...shapes.values()]);
  return scene;
}
