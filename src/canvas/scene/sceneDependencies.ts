import isDeepEqual from 'fast-deep-equal';

import type { HeatMap } from '../../analysis/heatMaps/heatMap';
import { getConnectionLabel, getNodeLabel } from '../../model/appearance/labels/itemLabels';
import type { RecordChange, RecordDiff } from '../../model/history/diff';
import {
  collectSubtreeIds,
  getElementNodes,
  getRelationshipConnections,
  getViewConnections,
  getViewNodes,
} from '../../model/queries/queries';
import { findReferrers } from '../../model/queries/references';
import type { Model } from '../../model/records';
import { addDependentConnections, getParallelConnections } from './connectionShape';
import type { Shape } from './shapes';

interface ShownView {
  /** The model before the diff. */
  model: Model;
  viewId: string;
  heatMap: HeatMap | undefined;
}

function getVersions<Item>({ before, after }: RecordChange<Item>): Item[] {
  return [before, after].filter((record) => record !== undefined);
}

function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function affectsWholeView(
  { model: previous, viewId }: ShownView,
  model: Model,
  diff: RecordDiff,
): boolean {
  return (
    diff.specializations.length > 0 ||
    previous.images !== model.images ||
    previous.views.get(viewId)?.routing !== model.views.get(viewId)?.routing
  );
}

/** The ids of the nodes and connections, of any view, whose shape the diff can have changed. */
export function findAffectedIds(view: ShownView, model: Model, diff: RecordDiff): string[] {
  const renamedViews = diff.views.filter(({ before, after }) => before?.name !== after?.name);
  const parentIds = diff.nodes.flatMap(getVersions).flatMap(({ parentId }) => parentId ?? []);
  const itemIds = addDependentConnections(model, [
    ...collectSubtreeIds(model, getIds(diff.nodes)),
    ...getIds(diff.elements.flatMap(({ id }) => getElementNodes(model, id))),
    ...getIds(renamedViews.flatMap(({ id }) => findReferrers(model.nodes, id))),
    ...getIds(diff.relationships.flatMap(({ id }) => getRelationshipConnections(model, id))),
    ...getIds(diff.connections),
    ...getIds(
      diff.connections
        .flatMap(getVersions)
        .flatMap((connection) => getParallelConnections(model, connection)),
    ),
  ]);
  const viewItems = affectsWholeView(view, model, diff)
    ? [...getViewNodes(model, view.viewId), ...getViewConnections(model, view.viewId)]
    : [];
  return [...itemIds, ...parentIds, ...getIds(viewItems)];
}

/** The items that `heatMap` shows otherwise than the view did. One value can regrade the others. */
export function findRecoloredIds(view: ShownView, heatMap: HeatMap | undefined): string[] {
  if (!view.heatMap && !heatMap) return [];
  const nodeIds = getIds(getViewNodes(view.model, view.viewId));
  if (!view.heatMap || !heatMap)
    return [...nodeIds, ...getIds(getViewConnections(view.model, view.viewId))];
  const previousCells = view.heatMap.cellsByNodeId;
  return nodeIds.filter((id) => !isDeepEqual(previousCells.get(id), heatMap.cellsByNodeId.get(id)));
}

/** True for a shape that can show any record of the model: a legend or a label expression. */
export function isDerivedShape({ style }: Shape): boolean {
  return !!style?.labelExpression || !!style?.legend;
}

function isOutdated(model: Model, { id, label, style }: Shape): boolean {
  const node = model.nodes.get(id);
  if (node) return !!style?.legend || getNodeLabel(model, node) !== label;
  const connection = model.connections.get(id);
  return !!connection && getConnectionLabel(model, connection) !== label;
}

/** An expression also depends on records that are missing, so evaluating it is the only exact test. */
export function findOutdatedIds(model: Model, derivedShapes: Iterable<Shape>): string[] {
  return getIds([...derivedShapes].filter((shape) => isOutdated(model, shape)));
}
