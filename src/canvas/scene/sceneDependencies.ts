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
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import { addDependentConnections, getParallelConnections } from './connectionShape';
import type { ShapeIndex } from './shapeIndex';

interface ShownView {
  /** The model before the diff. */
  model: Model;
  viewId: string;
  heatMap: HeatMap | undefined;
  shapes: ShapeIndex;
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

/** The items whose colour differs between `view.heatMap` and `heatMap`. One value can change the scale. */
export function findRecoloredIds(view: ShownView, heatMap: HeatMap | undefined): string[] {
  if (!view.heatMap && !heatMap) return [];
  const nodeIds = getIds(getViewNodes(view.model, view.viewId));
  if (!view.heatMap || !heatMap)
    return [...nodeIds, ...getIds(getViewConnections(view.model, view.viewId))];
  const previousCells = view.heatMap.cellsByNodeId;
  return nodeIds.filter((id) => !isDeepEqual(previousCells.get(id), heatMap.cellsByNodeId.get(id)));
}

/** True for an item that can show any record of the model: a legend or a label expression. */
export function isDerivedItem({ style }: ViewNode | ViewConnection): boolean {
  return !!style && (!!style.labelExpression || !!style.legend);
}

function getLabel(model: Model, id: string): string | undefined {
  const node = model.nodes.get(id);
  const connection = model.connections.get(id);
  return node ? getNodeLabel(model, node) : connection && getConnectionLabel(model, connection);
}

/** An expression also depends on records that are missing, so evaluating it is the only exact test. */
export function findOutdatedIds(
  { model: previous, shapes }: ShownView,
  model: Model,
  derivedIds: Iterable<string>,
): string[] {
  const getShownLabel = (id: string) => shapes.getBuiltShape(id)?.label ?? getLabel(previous, id);
  return [...derivedIds].filter(
    (id) => !!model.nodes.get(id)?.style?.legend || getLabel(model, id) !== getShownLabel(id),
  );
}
