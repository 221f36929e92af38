import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';
import { combineDeletions, type Intent, type Operation } from '../editing/operation';
import { findTableName } from '../queries/queries';
import type { Model } from '../records';
import { describeConsequence } from './consequenceWording';
import { quoteRecordTitle } from './recordSummary';
import { formatCount } from './wording';

/** More consequences than this get a paragraph each. */
const MAX_JOINED_CONSEQUENCE_COUNT = 2;

/** The question to ask before an operation, in the user's words. */
export interface OperationQuestion {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
}

function formatSubject(model: Model, recordIds: readonly string[]): string {
  const [firstId, secondId] = recordIds;
  if (firstId === undefined) return 'the new element';
  if (secondId !== undefined) return formatCount(recordIds.length, 'item');
  return quoteRecordTitle(model, firstId);
}

function describeIntent(model: Model, intent: Intent): Omit<OperationQuestion, 'message'> {
  const subject = formatSubject(model, intent.recordIds);
  const createChangeQuestion = (typeLabel: string) => ({
    title: `Change ${subject} to ${typeLabel.toLowerCase()}?`,
    confirmLabel: 'Change type',
    isDestructive: false,
  });
  switch (intent.kind) {
    case 'delete': {
      const isView = intent.recordIds.every((id) => model.views.has(id));
      const confirmLabel = isView ? 'Delete view' : 'Delete';
      return { title: `Delete ${subject}?`, confirmLabel, isDestructive: true };
    }
    case 'changeElementType':
      return createChangeQuestion(ELEMENT_DEFINITIONS[intent.elementType].label);
    case 'changeRelationshipType':
      return createChangeQuestion(intent.type);
    case 'reconnect':
      return { title: `Move the end of ${subject}?`, confirmLabel: 'Move', isDestructive: false };
    case 'merge': {
      const kept = formatSubject(model, intent.recordIds.slice(0, 1));
      const duplicates = formatCount(intent.recordIds.length - 1, 'element');
      return {
        title: `Merge ${duplicates} into ${kept}?`,
        confirmLabel: 'Merge',
        isDestructive: false,
      };
    }
  }
}

/** Records that `model` lacks were created by an earlier operation, and are no loss to the user. */
function describeOperation(model: Model, operation: Operation): OperationQuestion[] {
  const filterExisting = (ids: readonly string[]) => ids.filter((id) => findTableName(model, id));
  const intent = { ...operation.intent, recordIds: filterExisting(operation.intent.recordIds) };
  const paragraphs = operation.consequences
    .map(({ kind, recordIds }) => ({ kind, recordIds: filterExisting(recordIds) }))
    .filter(({ recordIds }) => recordIds.length > 0)
    .map((consequence) => describeConsequence(model, consequence, intent));
  if (paragraphs.length === 0) return [];
  const hasList = paragraphs.some((paragraph) => paragraph.includes('\n'));
  const separator = hasList || paragraphs.length > MAX_JOINED_CONSEQUENCE_COUNT ? '\n\n' : ' ';
  return [{ ...describeIntent(model, intent), message: paragraphs.join(separator) }];
}

/**
 * The one question that every input asks before it applies `operations` to `model`, or undefined
 * when they have no consequences.
 */
export function getConfirmation(
  model: Model,
  operations: readonly Operation[],
): OperationQuestion | undefined {
  const questions = combineDeletions(operations).flatMap((operation) =>
    describeOperation(model, operation),
  );
  if (questions.length <= 1) return questions[0];
  return {
    title: `Make these ${questions.length} changes?`,
    message: questions.map(({ title, message }) => `${title}\n${message}`).join('\n\n'),
    confirmLabel: 'Make changes',
    isDestructive: questions.some(({ isDestructive }) => isDestructive),
  };
}
