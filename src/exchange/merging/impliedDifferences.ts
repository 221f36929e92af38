import { getDrawnType, getTypeDefaults } from '../../model/appearance/styleDefaults';
import type { Difference } from '../../model/comparison/differences';
import { findChangedFields, type Field } from '../../model/comparison/fields';
import { collectReferencedIds } from '../../model/queries/references';
import type { Model, ViewNode } from '../../model/records';

interface ExportedModels {
  base: Model;
  /** The folders of `base` after an export to Archi's format and an import. */
  exportedFolders: Model['folders'];
  theirs: Model;
  fileDifferences: readonly Difference[];
}

const DRAWN_TYPE_FIELDS: readonly (Field | undefined)[] = [
  'type',
  'kind',
  'elementId',
  'referencedViewId',
];
const MEMBER_TABLES = ['elements', 'relationships', 'views'] as const;

/** Each style key whose default an Archi export writes out, with the key of that default. */
const RESOLVED_STYLE_KEYS = [
  ['figure', 'figure'],
  ['textAlignment', 'textAlignment'],
  ['textPosition', 'textPosition'],
  ['fillColor', 'fillOpacity'],
] as const;

/** A section folder that the export made is an addition once the file has edited it, and keeps its members. */
function findEditedFolders({ base, exportedFolders, theirs }: ExportedModels): Difference[] {
  const editedFolders = [...theirs.folders.values()].filter((folder) => {
    const exported = exportedFolders.get(folder.id);
    const isEdited = exported && findChangedFields(exported, folder).length > 0;
    return isEdited && !base.folders.has(folder.id);
  });
  return editedFolders.flatMap((folder): Difference[] => [
    { table: 'folders', id: folder.id, kind: 'added' },
    ...MEMBER_TABLES.flatMap((table) =>
      [...theirs[table].values()]
        .filter(({ id, folderId }) => folderId === folder.id && base[table].has(id))
        .map(({ id }): Difference => ({ table, id, kind: 'changed', field: 'folderId' })),
    ),
  ]);
}

/** A default depends on the node's children and element type, which the file may have changed. */
function findOutdatedDefaults({ base, theirs, fileDifferences }: ExportedModels): Difference[] {
  const baseParentIds = collectReferencedIds(base.nodes, ({ parentId }) => parentId);
  const theirParentIds = collectReferencedIds(theirs.nodes, ({ parentId }) => parentId);
  const retypedIds = new Set(
    fileDifferences.filter(({ field }) => DRAWN_TYPE_FIELDS.includes(field)).map(({ id }) => id),
  );
  const isAffected = ({ id, elementId = id }: ViewNode) =>
    baseParentIds.has(id) !== theirParentIds.has(id) ||
    retypedIds.has(id) ||
    retypedIds.has(elementId);
  return [...theirs.nodes.values()].filter(isAffected).flatMap((node) => {
    const baseNode = base.nodes.get(node.id);
    if (!baseNode) return [];
    const before = getTypeDefaults(getDrawnType(base, baseNode), baseParentIds.has(node.id));
    const after = getTypeDefaults(getDrawnType(theirs, node), theirParentIds.has(node.id));
    if (before === after) return [];
    return RESOLVED_STYLE_KEYS.filter(
      ([key, defaultKey]) => !baseNode.style?.[key] && before[defaultKey] !== after[defaultKey],
    ).map(([key]): Difference => ({
      table: 'nodes',
      id: node.id,
      kind: 'changed',
      field: `style:${key}`,
    }));
  });
}

/** The export converts attachments to joints, which no longer follow an end that the file moves or resizes. */
function findOutdatedRoutes({ base, theirs }: ExportedModels): Difference[] {
  function hasOtherBounds(nodeId: string | undefined): boolean {
    const before = base.nodes.get(nodeId);
    const after = theirs.nodes.get(nodeId);
    return (['x', 'y', 'width', 'height'] as const).some(
      (key) => Math.round(before?.[key] ?? 0) !== after?.[key],
    );
  }

  return [...base.connections.values()]
    .filter(({ sourceAttachment, targetAttachment }) => sourceAttachment ?? targetAttachment)
    .flatMap(({ id }) => theirs.connections.get(id) ?? [])
    .filter(({ sourceId, targetId }) => [sourceId, targetId].some(hasOtherBounds))
    .map(({ id }) => ({ table: 'connections', id, kind: 'changed', field: 'route' }));
}

/**
 * What an Archi export derived from `base`, and would derive differently after the file's edits.
 * `base` must store it explicitly to equal `theirs`, although the file did not change it.
 */
export function findImpliedDifferences(models: ExportedModels): Difference[] {
  return [
    ...findEditedFolders(models),
    ...findOutdatedDefaults(models),
    ...findOutdatedRoutes(models),
  ];
}
