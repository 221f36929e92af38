import { isSameName } from '../../model/identity';
import { deriveId } from '../../model/ids';
import { renameRecords } from '../../model/merge/renameRecords';
import { findTableName } from '../../model/queries/queries';
import {
  TABLE_NAMES,
  type Canvas,
  type Folder,
  type Model,
  type TableName,
} from '../../model/records';
import { formatExchangeId } from '../identifiers';

/** Equal for an id and every form that exporting it gives, such as the one with `id-` in front. */
function getPortableId(id: string): string {
  return formatExchangeId(id.replace(/[\s#:]/g, '_'));
}

/** Equal for a canvas and the files that it was imported from or exported to. */
export function getModelKey({ id, exchangeId }: Pick<Canvas, 'id' | 'exchangeId'>): string {
  return getPortableId(exchangeId ?? id);
}

function matchExportedIds(
  model: Model,
  known: readonly Model[],
  table: TableName,
  unknownIds: readonly string[],
) {
  if (unknownIds.length === 0) return [];
  const missingIds = known.flatMap((other) =>
    [...other[table].keys()].filter((id) => !model[table].has(id)),
  );
  const missingIdsByPortableId = new Map(missingIds.map((id) => [getPortableId(id), id]));
  return unknownIds.flatMap((id): [string, string][] => {
    const knownId = missingIdsByPortableId.get(getPortableId(id));
    missingIdsByPortableId.delete(getPortableId(id));
    return knownId === undefined ? [] : [[id, knownId]];
  });
}

/** An exchange file often gives its folders no id, and Archi makes its own for the standard ones. */
function matchFolders(model: Model, known: readonly Model[], newIds: Map<string, string>): void {
  const getKey = ({ section, name }: Folder, parentId?: string) => `${parentId} ${section ?? name}`;
  const hasLooseId = (folder: Folder) => folder.hasDerivedId || folder.section !== undefined;
  const matchedIds = new Set(newIds.values());
  const candidates = new Map(
    known
      .flatMap(({ folders }) => [...folders.values()])
      .filter(({ id }) => !model.folders.has(id) && !matchedIds.has(id))
      .map((folder) => [getKey(folder, folder.parentId), folder]),
  );
  // An import lists a folder before its subfolders.
  for (const folder of model.folders.values()) {
    const { id, parentId } = folder;
    if (newIds.has(id) || known.some(({ folders }) => folders.has(id))) continue;
    const key = getKey(folder, parentId && (newIds.get(parentId) ?? parentId));
    const match = candidates.get(key);
    if (!match || !(hasLooseId(folder) || hasLooseId(match))) continue;
    candidates.delete(key);
    newIds.set(id, match.id);
  }
}

/** An exchange file holds only the name of a specialization. */
function matchSpecializations(model: Model, known: readonly Model[]): [string, string][] {
  const candidates = known.flatMap(({ specializations }) => [...specializations.values()]);
  return [...model.specializations.values()].flatMap(({ id, name, conceptType }) => {
    if (candidates.some((other) => other.id === id)) return [];
    const match = candidates.find(
      (other) =>
        other.name === name &&
        other.conceptType === conceptType &&
        !model.specializations.has(other.id),
    );
    return match ? [[id, match.id]] : [];
  });
}

function deriveIds(model: Model, ids: readonly string[]): [string, string][] {
  const modelKey = getModelKey(model.canvas);
  return ids.map((id) => [id, deriveId(modelKey, id)]);
}

/** `model` with the ids that its records have in the `known` models, which went through no file. */
export function matchIds(model: Model, known: readonly Model[]): Model {
  const tableMatches = TABLE_NAMES.flatMap((table) => {
    const unknownIds = known.reduce(
      (ids, other) => ids.filter((id) => !other[table].has(id)),
      [...model[table].keys()],
    );
    const idsOfOtherTables = unknownIds.filter((id) =>
      known.some((other) => findTableName(other, id)),
    );
    return [
      ...deriveIds(model, idsOfOtherTables),
      ...matchExportedIds(model, known, table, unknownIds),
    ];
  });
  const newIds = new Map([...matchSpecializations(model, known), ...tableMatches]);
  matchFolders(model, known, newIds);
  return renameRecords(model, newIds);
}

/** False for two models that have elements, but none in common. */
export function sharesElements(first: Model, second: Model): boolean {
  if (first.elements.size === 0 || second.elements.size === 0) return true;
  return [...second.elements.keys()].some((id) => first.elements.has(id));
}

/** Small tools number their records from 1, so unrelated models can share ids. Most names then differ. */
export function isRelated(first: Model, second: Model): boolean {
  const pairs = [...first.elements.values()].flatMap((element) => {
    const other = second.elements.get(element.id);
    return other ? { element, other } : [];
  });
  const sameNamePairs = pairs.filter(({ element, other }) => isSameName(element.name, other.name));
  return sameNamePairs.length > 0 && sameNamePairs.length * 2 >= pairs.length;
}

/** Gives an unrelated `model` ids of its own if it shares any with `ours`. The same file always gets the same. */
export function separateIds(model: Model, ours: Model): Model {
  const ids = TABLE_NAMES.filter(
    (table) => table !== 'folders' && table !== 'specializations',
  ).flatMap((table) => [...model[table].keys()]);
  const hasSharedId = ids.some((id) => findTableName(ours, id));
  return hasSharedId ? renameRecords(model, new Map(deriveIds(model, ids))) : model;
}
