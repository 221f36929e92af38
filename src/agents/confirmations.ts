import { applyDiff, type RecordDiff } from '../model/history/diff';
import {
  findTableName,
  getConceptDisplayName,
  getConceptId,
  getElementDisplayName,
} from '../model/queries/queries';
import type { Model } from '../model/records';
import type { Reversal } from '../model/history/revertDiff';
import { formatCount } from '../model/wording/wording';
import { formatNameList } from './batchSummary';

/** The question before an agent deletes elements that have relationships. */
export function describeDeletion(model: Model, agentRole: string, diff: RecordDiff) {
  const names = diff.elements.flatMap(({ before, after }) =>
    before && !after ? [`“${getElementDisplayName(before)}”`] : [],
  );
  const relationshipCount = diff.relationships.filter(({ after }) => !after).length;
  return {
    title: `Delete ${names.length === 1 ? names[0] : formatCount(names.length, 'element')}?`,
    message: `${agentRole} wants to delete ${formatNameList(names)} from “${model.canvas.name}”, together with ${formatCount(relationshipCount, 'relationship')}.`,
  };
}

function getRecordName(model: Model, id: string): string {
  const conceptId = getConceptId(model, id) ?? id;
  const relationship = model.relationships.get(conceptId);
  if (relationship) {
    const [source, target] = [relationship.sourceId, relationship.targetId].map((endId) =>
      getConceptDisplayName(model, endId),
    );
    return `the ${relationship.type} from “${source}” to “${target}”`;
  }
  if (model.elements.has(conceptId)) return `“${getConceptDisplayName(model, conceptId)}”`;
  const view = model.views.get(id);
  return view ? `the view “${view.name}”` : `a ${model.nodes.get(id)?.kind ?? 'line'}`;
}

/** What undoing a batch does to later work, or an empty string when it affects none. */
export function describeReversal(model: Model, reversal: Reversal): string {
  const { editedIds, dependentIds, unrestorableIds, convertedIds, duplicateIds } = reversal;
  const reverted = applyDiff(model, reversal.diff);
  const formatRecords = (ids: readonly string[]) =>
    formatNameList([
      ...new Set(ids.map((id) => getRecordName(findTableName(model, id) ? model : reverted, id))),
    ]);
  const conceptIds = dependentIds.filter((id) => !getConceptId(model, id));
  const appearanceCount = dependentIds.filter((id) => model.nodes.get(id)?.elementId).length;
  const sentences = [
    editedIds.length > 0 && `Later edits to ${formatRecords(editedIds)} may be lost.`,
    conceptIds.length > 0 && `This also removes ${formatRecords(conceptIds)}.`,
    appearanceCount > 0 &&
      `${formatCount(appearanceCount, 'element')} added to views since will go from them.`,
    conceptIds.length + appearanceCount === 0 &&
      dependentIds.length > 0 &&
      'Connectors drawn since will go too.',
    convertedIds.length > 0 &&
      `ArchiMate would no longer allow ${formatRecords(convertedIds)}, so ${convertedIds.length === 1 ? 'it becomes an association' : 'they become associations'}.`,
    duplicateIds.length > 0 && `The model will have ${formatRecords(duplicateIds)} twice.`,
    unrestorableIds.length > 0 &&
      'Part of it cannot come back, because something it belonged to was deleted.',
  ];
  return sentences.filter(Boolean).join(' ');
}
