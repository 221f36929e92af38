import type { Operation } from '../model/editing/operation';
import { applyDiff } from '../model/history/diff';
import type { Reversal } from '../model/history/revertDiff';
import { findTableName, getConceptId, getViewDisplayName } from '../model/queries/queries';
import type { Model, Relationship } from '../model/records';
import { getConfirmation, type OperationQuestion } from '../model/wording/confirmation';
import { quoteRecordTitle } from '../model/wording/recordSummary';
import { formatCount, formatNameList } from '../model/wording/wording';
import type { ViewClaim } from './viewConsent';

/** Asks about deleting elements whose `deletedRelationships` went earlier in the same request. */
function getFollowUpConfirmation(
  model: Model,
  operations: readonly Operation[],
  deletedRelationships: readonly Relationship[],
): OperationQuestion | undefined {
  const ids = operations.flatMap(({ intent }) =>
    intent.kind === 'delete' ? intent.recordIds : [],
  );
  const { length } = deletedRelationships.filter(
    ({ sourceId, targetId }) => ids.includes(sourceId) || ids.includes(targetId),
  );
  const [firstId, secondId] = ids;
  if (length === 0 || !firstId) return undefined;
  return {
    title: `Delete ${secondId ? formatCount(ids.length, 'item') : quoteRecordTitle(model, firstId)}?`,
    message: `It has already deleted ${formatCount(length, 'attached relationship')}. Undo on that card reverses this.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

export function getViewConfirmation(
  model: Model,
  agentRole: string,
  claims: readonly ViewClaim[],
): OperationQuestion {
  const names = formatNameList(claims.map(({ view }) => `“${getViewDisplayName(view)}”`));
  const isRearranged = claims.some(({ change }) => change === 'rearrange');
  const effect = isRearranged ? 'move what you placed' : 'add to what you drew';
  return {
    title: `${isRearranged ? 'Rearrange' : 'Add to'} ${names}?`,
    message: `${agentRole} wants to ${effect} in “${model.canvas.name}”. You can undo this afterwards.`,
    confirmLabel: isRearranged ? 'Rearrange' : 'Add',
    isDestructive: false,
  };
}

/** The question that touch asks, preceded by who wants what: the user has selected nothing. */
export function getAgentConfirmation(
  model: Model,
  agentRole: string,
  operations: readonly Operation[],
  deletedRelationships: readonly Relationship[],
): OperationQuestion | undefined {
  const question =
    getConfirmation(model, operations) ??
    getFollowUpConfirmation(model, operations, deletedRelationships);
  if (!question) return undefined;
  const titles = operations
    .flatMap(({ intent }) => intent.recordIds)
    .filter((id) => findTableName(model, id))
    .map((id) => quoteRecordTitle(model, id));
  const verb = operations.every(({ intent }) => intent.kind === 'delete') ? 'delete' : 'change';
  const subject = formatNameList([...new Set(titles)]) || 'a new element';
  const request = `${agentRole} wants to ${verb} ${subject} in “${model.canvas.name}”.`;
  return { ...question, message: `${request}\n\n${question.message}` };
}

/** What undoing a batch does to later work, or an empty string when it affects none. */
export function describeReversal(model: Model, reversal: Reversal): string {
  const { editedIds, dependentIds, unrestorableIds, convertedIds, duplicateIds, detachedIds } =
    reversal;
  const reverted = applyDiff(model, reversal.diff);
  const formatRecords = (ids: readonly string[]) =>
    formatNameList([
      ...new Set(
        ids.map((id) => quoteRecordTitle(findTableName(model, id) ? model : reverted, id)),
      ),
    ]);
  const conceptIds = dependentIds.filter((id) => !getConceptId(model, id));
  const appearanceCount = dependentIds.filter((id) => model.nodes.get(id)?.elementId).length;
  const sentences = [
    editedIds.length > 0 && `Later edits to ${formatRecords(editedIds)} may be lost.`,
    conceptIds.length > 0 && `This also deletes ${formatRecords(conceptIds)}.`,
    appearanceCount > 0 &&
      `${formatCount(appearanceCount, 'element')} added to views since will go from them.`,
    conceptIds.length + appearanceCount === 0 &&
      dependentIds.length > 0 &&
      'Connectors drawn since will go too.',
    convertedIds.length > 0 &&
      `ArchiMate would no longer allow ${formatRecords(convertedIds)}, so ${convertedIds.length === 1 ? 'it becomes an association' : 'they become associations'}.`,
    detachedIds.length > 0 && `This ends the nesting of ${formatRecords(detachedIds)}.`,
    duplicateIds.length > 0 && `The model will have ${formatRecords(duplicateIds)} twice.`,
    unrestorableIds.length > 0 &&
      'Part of it cannot come back, because something it belonged to was deleted.',
  ];
  return sentences.filter(Boolean).join(' ');
}
