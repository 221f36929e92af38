import { getReferenceIds } from '../queries/references';
import type { CommandParameters } from './command';
import { restoreContainment } from './containment';
import { addImages, allocateZIndex, hasRecord, type Draft } from './draft';
import { validateNewElements } from './elementCommands';
import { validateParent } from './nodeCommands';
import type { Rejection } from './rejection';
import { rejectMissingRecord, validateNewId, type CommandHandler } from './validation';

function validateIds(
  draft: Draft,
  copies: CommandParameters['insertCopies'],
): Rejection | undefined {
  const { specializations, elements, relationships, nodes, connections } = copies;
  const records = [...specializations, ...elements, ...relationships, ...nodes, ...connections];
  const newIds = new Set(records.map(({ id }) => id));
  const missingId = records
    .flatMap(getReferenceIds)
    .find((id) => !newIds.has(id) && !hasRecord(draft, id));
  if (missingId !== undefined) return rejectMissingRecord(missingId);
  return records.map(({ id }) => validateNewId(draft, id)).find(Boolean);
}

/** The rules for texts and relationships bind new content, and a copy is not new. The tier's still apply. */
export const insertCopies: CommandHandler<'insertCopies'> = (draft, copies) => {
  const { specializations, elements, relationships, nodes, connections } = copies;
  const nodeIds = new Set<string | undefined>(nodes.map(({ id }) => id));
  const roots = nodes.filter(({ parentId }) => !nodeIds.has(parentId));
  const rejection =
    validateIds(draft, copies) ??
    validateNewElements(
      draft,
      elements.map(({ type }) => type),
    ) ??
    roots.map((node) => validateParent(draft, node, node.parentId)).find(Boolean);
  if (rejection) return rejection;

  addImages(draft, copies.images);
  for (const specialization of specializations) draft.specializations.putRecord(specialization);
  for (const element of elements) draft.elements.putRecord(element);
  for (const relationship of relationships) draft.relationships.putRecord(relationship);
  for (const node of nodes)
    draft.nodes.putRecord({ ...node, zIndex: allocateZIndex(draft, node.viewId) });
  for (const connection of connections)
    draft.connections.putRecord({
      ...connection,
      zIndex: allocateZIndex(draft, connection.viewId),
    });
  const rootIds = roots.map(({ id }) => id);
  restoreContainment(draft, rootIds, rootIds);
};
