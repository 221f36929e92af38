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

function matchExportedIds(model: Model, known: readonly Model[], table: TableName) {
  const isKnown = (id: string) => known.some((other) => other[table].has(id));
  const unknownIds = [...model[table].keys()].filter((id) => !isKnown(id));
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

function deriveIds(model: Model, shouldDerive: (id: string, table: TableName) => boolean) {
  const modelKey = getModelKey(model.canvas);
  return TABLE_NAMES.flatMap((table) =>
    [...model[table].keys()]
      .filter((id) => shouldDerive(id, table))
      .map((id): [string, string] => [id, deriveId(modelKey, id)]),
  );
}

/** `model` with the ids that its records have in the `known` models, which went through no file. */
export function matchIds(model: Model, known: readonly Model[]): Model {
  const isOfOtherTable = (id: string, table: TableName) =>
    known.some((other) => !other[table].has(id) && findTableName(other, id));
  const newIds = new Map([
    ...deriveIds(model, isOfOtherTable),
    ...matchSpecializations(model, known),
    ...TABLE_NAMES.flatMap((table) => matchExportedIds(model, known, table)),
  ]);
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
  const namesakes = pairs.filter(({ element, other }) => isSameName(element.name, other.name));
  return namesakes.length > 0 && namesakes.length * 2 >= pairs.length;
}

/** Gives an unrelated `model` ids of its own if it shares any with `ours`. The same file always gets the same. */
export function separateIds(model: Model, ours: Model): Model {
  const isShareable = (table: TableName) => table === 'folders' || table === 'specializations';
  const hasSharedId = TABLE_NAMES.some(
    (table) =>
      !isShareable(table) && [...model[table].keys()].some((id) => findTableName(ours, id)),
  );
  if (!hasSharedId) return model;
  return renameRecords(model, new Map(deriveIds(model, (_, table) => !isShareable(table))));
}
