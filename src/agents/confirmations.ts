import type { Operation } from '../model/editing/operation';
import { applyDiff } from '../model/history/diff';
import type { Reversal } from '../model/history/revertDiff';
import { findTableName, getConceptId, getViewDisplayName } from '../model/queries/queries';
import type { Model } from '../model/records';
import { getConfirmation, type OperationQuestion } from '../model/wording/confirmation';
import { quoteRecordTitle } from '../model/wording/recordSummary';
import { formatCount, formatNameList } from '../model/wording/wording';
import { getDeletedIds, type Restoration } from './restoration';
import type { UnconfirmedViewChange } from './viewConsent';

/** For a deletion that has no consequences, because earlier batches deleted its relationships. */
function getPlainDeletionQuestion(model: Model, ids: readonly string[]): OperationQuestion {
  const [firstId, secondId] = ids;
  const subject =
    firstId && !secondId ? quoteRecordTitle(model, firstId) : formatCount(ids.length, 'item');
  return {
    title: `Delete ${subject}?`,
    message: '',
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

export function getViewConfirmation(
  model: Model,
  agentRole: string,
  viewChanges: readonly UnconfirmedViewChange[],
): OperationQuestion {
  const names = formatNameList(viewChanges.map(({ view }) => `“${getViewDisplayName(view)}”`));
  const isRearranged = viewChanges.some(({ change }) => change === 'rearrange');
  const effect = isRearranged ? 'move what you placed' : 'add to what you drew';
  return {
    title: `${isRearranged ? 'Rearrange' : 'Add to'} ${names}?`,
    message: `${agentRole} wants to ${effect} in “${model.canvas.name}”. You can undo this afterwards.`,
    confirmLabel: isRearranged ? 'Rearrange' : 'Add',
    isDestructive: false,
  };
}

/** The question that the same `operations` by touch would ask, preceded by `agentRole` and the records' names. */
export function getAgentConfirmation(
  model: Model,
  agentRole: string,
  operations: readonly Operation[],
  restoration: Restoration | undefined,
): OperationQuestion | undefined {
  const question =
    getConfirmation(model, operations) ??
    (restoration && getPlainDeletionQuestion(model, getDeletedIds(operations)));
  if (!question) return undefined;
  const titles = operations
    .flatMap(({ intent }) => intent.recordIds)
    .filter((id) => findTableName(model, id))
    .map((id) => quoteRecordTitle(model, id));
  const verb = operations.every(({ intent }) => intent.kind === 'delete') ? 'delete' : 'change';
  const subject = formatNameList([...new Set(titles)]) || 'a new element';
  const request = `${agentRole} wants to ${verb} ${subject} in “${model.canvas.name}”.`;
  const earlierDeletions =
    restoration &&
    `It has already deleted ${formatCount(restoration.relationshipCount, 'attached relationship')}, which Keep restores.`;
  const paragraphs = [request, question.message, earlierDeletions].filter(Boolean);
  // The cancel button reads Keep only on a destructive question.
  const isDestructive = question.isDestructive || restoration !== undefined;
  return { ...question, isDestructive, message: paragraphs.join('\n\n') };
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
