import { getDrawnType } from '../../model/appearance/styleDefaults';
import type { ModelPair } from '../../model/comparison/changes';
import type { Difference } from '../../model/comparison/differences';
import { isStyleField } from '../../model/comparison/fields';
import { isSameValue } from '../../model/comparison/isSameValue';
import { getMemberSection } from '../../model/folders/folderSections';
import { collectReferencedIds } from '../../model/queries/references';
import type { Model, ViewConnection, ViewNode } from '../../model/records';
import { listArchiJoints } from '../archi/bendpoints';

// A format rewrites thousands of records in the same few ways. Two differences of one field get the
// same key when their values, and all that an export reads to write that field, are equal. An
// undefined key means that the record itself must be converted.

type SampleKey = string | undefined;

function getViewItem(model: Model, id: string): ViewNode | ViewConnection | undefined {
  return model.nodes.get(id) ?? model.connections.get(id);
}

function isBetweenNodes({ nodes }: Model, { sourceId, targetId }: ViewConnection): boolean {
  return nodes.has(sourceId) && nodes.has(targetId);
}

function getStyleKey({ before, after }: ModelPair, id: string, hasChildren: boolean): SampleKey {
  const previous = getViewItem(before, id);
  const item = getViewItem(after, id);
  // An Archi export writes a label of the item's own as an expression.
  if (!previous || !item || (previous.label !== '' && item.style?.labelExpression))
    return undefined;
  const shape =
    'kind' in previous
      ? getDrawnType(before, previous)
      : [previous.relationshipId, after.connections.get(id)?.relationshipId].map(Boolean);
  const { style, archi } = previous;
  return JSON.stringify([shape, hasChildren, archi?.typeName, archi?.settings, style, item.style]);
}

function getFolderKey({ before, after }: ModelPair, { table, id }: Difference): SampleKey {
  if (table !== 'elements' && table !== 'relationships' && table !== 'views') return undefined;
  const previous = before[table].get(id);
  return (
    previous &&
    `${getMemberSection(previous)} ${previous.folderId} ${after[table].get(id)?.folderId}`
  );
}

/** Archi's format holds attachment points as joints, and every point in whole numbers. */
function getArchiRouteKey({ before, after }: ModelPair, id: string): SampleKey {
  const previous = before.connections.get(id);
  const isConverted =
    previous &&
    isBetweenNodes(before, previous) &&
    isSameValue(listArchiJoints(previous), after.connections.get(id)?.joints);
  return isConverted ? 'route' : undefined;
}

/** An export omits either all items of a view or none, except connections that lack an end node. */
function getDeletionKey(model: Model, { table, id }: Difference): SampleKey {
  if (table === 'elements' || table === 'relationships') return `deleted ${table}`;
  const connection = model.connections.get(id);
  const item = connection && isBetweenNodes(model, connection) ? connection : model.nodes.get(id);
  return item && `deleted ${table} ${item.viewId}`;
}

/**
 * Returns a function that gives the id of the record whose conversion shows whether the format of
 * `after` alone causes a difference. That is the first record that differed in the same way.
 */
export function createSampler(models: ModelPair): (difference: Difference) => string {
  const { before, after } = models;
  const parentIds = collectReferencedIds(before.nodes, ({ parentId }) => parentId);
  const isExchangeFile = after.canvas.originalFormat !== 'archi';
  const sampleIdsByKey = new Map<string, string>();
  /** The style fields of a record are consecutive, and share one sample. */
  let styled: { id: string; sampleId: string } | undefined;

  function getKey(difference: Difference): SampleKey {
    const { table, id, field } = difference;
    if (field === undefined) return getDeletionKey(before, difference);
    if (field === 'folderId') return getFolderKey(models, difference);
    if (field === 'archi' && isExchangeFile) return `archi ${table}`;
    if (field === 'route' && !isExchangeFile) return getArchiRouteKey(models, id);
    if (field === 'label' && isExchangeFile) {
      const item = getViewItem(before, id);
      return item?.label === '' && item.style?.labelExpression ? `expression ${table}` : undefined;
    }
    return isStyleField(field) ? getStyleKey(models, id, parentIds.has(id)) : undefined;
  }

  function findSampleId(difference: Difference): string {
    const key = getKey(difference);
    if (key === undefined) return difference.id;
    const sampleId = sampleIdsByKey.get(key);
    if (sampleId === undefined) sampleIdsByKey.set(key, difference.id);
    return sampleId ?? difference.id;
  }

  return (difference) => {
    const { id, field = '' } = difference;
    if (!isStyleField(field)) return findSampleId(difference);
    if (styled?.id !== id) styled = { id, sampleId: findSampleId(difference) };
    return styled.sampleId;
  };
}
