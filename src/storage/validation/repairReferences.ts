import { findAnchoredLinks } from '../../exchange/read/findAnchoredLinks';
import { runSubtask, runTask, visitInTask, type PausableTask } from '../../tasks/pausableTask';
import { createId, type IdMap } from '../../model/ids';
import { findRecordsWithInvalidParent } from '../../model/queries/integrity';
import type { RecordsByTable, TableName, ViewConnection, ViewNode } from '../../model/records';
import type { DamageListener } from './damage';
import { findName } from './parseRecord';

const RECOVERED_VIEW_NAME = 'Recovered view';

type Link = RecordsByTable['relationships' | 'connections'];

/** The tables while they are loaded, before they become an immutable model. */
export type LoadedTables = { [Table in TableName]: Map<string, RecordsByTable[Table]> };

/**
 * Makes every reference in `tables` resolve, in place. A record that cannot exist without its target
 * is removed, an optional reference is cleared, and a blank view stands in for a missing one.
 */
export function* createRepairTask(tables: LoadedTables, onDamage: DamageListener): PausableTask {
  const { elements, relationships, views, nodes, connections, folders } = tables;

  function keepRecords<Table extends TableName>(
    table: Table,
    isKept: (record: RecordsByTable[Table]) => boolean,
  ): PausableTask {
    return visitInTask([...tables[table].values()], (record) => {
      if (isKept(record)) return;
      onDamage({ kind: 'orphaned', table, name: getName(record), endName: getEndName(record) });
      tables[table].delete(record.id);
    });
  }

  function* keepAnchoredLinks<Table extends 'relationships' | 'connections'>(
    table: Table,
    anchors: ReadonlyMap<string, unknown>,
  ): PausableTask {
    const links: IdMap<Link> = tables[table];
    const isAnchor = (id: string | undefined) => id === undefined || anchors.has(id);
    const isDirect = (link: Link | undefined) =>
      link !== undefined && isAnchor(link.sourceId) && isAnchor(link.targetId);
    // findAnchoredLinks cannot pause, so it gets only the few links that end on another link.
    const indirectLinks = new Set<Link>();
    yield* visitInTask([...links.values()], (link) => isDirect(link) || indirectLinks.add(link));
    const anchoredLinks = findAnchoredLinks([...indirectLinks], {
      has: (id) => anchors.has(id) || isDirect(links.get(id)),
    });
    if (anchoredLinks.size < indirectLinks.size)
      yield* keepRecords(table, (link) => !indirectLinks.has(link) || anchoredLinks.has(link));
  }

  function clearField<Table extends TableName>(
    table: Table,
    record: RecordsByTable[Table],
    field: 'parentId' | 'referencedViewId',
  ): void {
    onDamage({ kind: 'detached', table, name: getName(record) });
    tables[table].set(record.id, { ...record, [field]: undefined });
  }

  function getName(record: object): string | undefined {
    const { elementId } = record as Partial<ViewNode>;
    return findName(elementId === undefined ? record : elements.get(elementId));
  }

  function getEndName({
    sourceId,
    targetId,
  }: Pick<ViewConnection, 'id' | 'sourceId' | 'targetId'>): string | undefined {
    const [end] = [sourceId, targetId].flatMap((id) =>
      id === undefined ? [] : (elements.get(id) ?? nodes.get(id) ?? []),
    );
    return end && getName(end);
  }

  function addRecoveredView(id: string): void {
    const sortIndex = Math.max(-1, ...[...views.values()].map((view) => view.sortIndex)) + 1;
    views.set(id, { id, name: RECOVERED_VIEW_NAME, description: '', sortIndex, properties: [] });
    onDamage({ kind: 'replaced', table: 'views', name: RECOVERED_VIEW_NAME });
  }

  function hasTargets({ relationshipId, viewId, sourceId, targetId }: ViewConnection): boolean {
    const isEndValid = (endId: string | undefined) =>
      endId === undefined
        ? relationshipId === undefined
        : (nodes.get(endId) ?? connections.get(endId))?.viewId === viewId;
    return (
      (relationshipId === undefined || relationships.has(relationshipId)) &&
      views.has(viewId) &&
      isEndValid(sourceId) &&
      isEndValid(targetId)
    );
  }

  const hasElement = ({ kind, elementId }: ViewNode) =>
    elementId === undefined ? kind !== 'element' : elements.has(elementId);

  yield* runSubtask(keepAnchoredLinks('relationships', elements), 0, 0.2);
  yield* runSubtask(keepRecords('nodes', hasElement), 0.2, 0.3);
  nodes.forEach(({ viewId }) => views.has(viewId) || addRecoveredView(viewId));
  if (views.size === 0) addRecoveredView(createId());
  yield* runSubtask(keepRecords('connections', hasTargets), 0.3, 0.7);
  yield* runSubtask(keepAnchoredLinks('connections', nodes), 0.7, 0.85);
  yield 0.85;

  for (const node of findRecordsWithInvalidParent(
    nodes,
    (parent, child) => parent.viewId === child.viewId,
  ))
    clearField('nodes', node, 'parentId');
  for (const folder of findRecordsWithInvalidParent(folders, () => true))
    clearField('folders', folder, 'parentId');
  yield 0.9;
  for (const table of ['nodes', 'connections'] as const) {
    tables[table].forEach((item) => {
      if (item.referencedViewId !== undefined && !views.has(item.referencedViewId))
        clearField(table, item, 'referencedViewId');
    });
  }
}

export function repairReferences(tables: LoadedTables, onDamage: DamageListener): void {
  runTask(createRepairTask(tables, onDamage));
}
