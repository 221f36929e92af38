import { applyCommands } from '../commands/applyCommands';
import { getConceptDisplayName, getConceptId } from '../queries/queries';
import type { Model } from '../records';
import { formatCount } from '../wording/wording';

export interface DeletionPlan {
  recordIds: string[];
  /** Relationships that go because one of their ends does. */
  relationshipCount: number;
  /** Views other than the active one that show a deleted element or relationship. */
  otherViewCount: number;
}

/** What deleting from the model removes. A node or connection stands for the concept that it shows. */
export function planDeletion(
  model: Model,
  activeViewId: string,
  ids: readonly string[],
): DeletionPlan {
  const recordIds = new Set(ids.map((id) => getConceptId(model, id) ?? id));
  const { diff } = applyCommands(model, [{ type: 'deleteRecords', ids: [...recordIds] }], 'pro');
  const viewIds = new Set(
    [...diff.nodes, ...diff.connections].flatMap(({ before, after }) =>
      before && !after ? before.viewId : [],
    ),
  );
  viewIds.delete(activeViewId);
  return {
    recordIds: [...recordIds],
    relationshipCount: diff.relationships.filter(({ id }) => !recordIds.has(id)).length,
    otherViewCount: viewIds.size,
  };
}

/** The confirmation in the user's words, or undefined when nothing else is affected. */
export function describeDeletion(
  model: Model,
  { recordIds, relationshipCount, otherViewCount }: DeletionPlan,
): { title: string; message: string } | undefined {
  if (relationshipCount === 0 && otherViewCount === 0) return undefined;
  const [firstId = ''] = recordIds;
  const isSingle = recordIds.length === 1;
  const subject = isSingle
    ? `“${getConceptDisplayName(model, firstId)}”`
    : formatCount(recordIds.length, 'item');
  const sentences = [
    relationshipCount > 0 &&
      `${isSingle ? 'Its' : 'Their'} ${formatCount(relationshipCount, 'relationship')} will be deleted too.`,
    otherViewCount > 0 && `This also changes ${formatCount(otherViewCount, 'other view')}.`,
  ];
  return { title: `Delete ${subject}?`, message: sentences.filter(Boolean).join(' ') };
}
