import { applyCommands } from '../../../model/commands/applyCommands';
import type { Tier } from '../../../model/limits';
import type { Model } from '../../../model/records';
import { formatRelationshipSentence } from '../../../model/wording/recordSummary';
import { formatCount } from '../../../model/wording/wording';
import { ELEMENT_DEFINITIONS, type ElementType } from '../../../notation/elementTypes';
import type { Confirmation } from '../../../stores/app/feedbackStore';

const MAX_LISTED_COUNT = 8;

/** The question to ask before a change of type, or undefined when every relationship stays valid. */
export function getTypeChangeConfirmation(
  model: Model,
  tier: Tier,
  id: string,
  elementType: ElementType,
): Confirmation | undefined {
  const { rejections } = applyCommands(
    model,
    [{ type: 'changeElementType', id, elementType }],
    tier,
  );
  const [rejection] = rejections;
  if (rejection?.code !== 'relationshipsWouldBeInvalid') return undefined;

  const count = rejection.relationshipIds.length;
  const lines = rejection.relationshipIds
    .slice(0, MAX_LISTED_COUNT)
    .flatMap((relationshipId) => model.relationships.get(relationshipId) ?? [])
    .map((relationship) => `• ${formatRelationshipSentence(model, relationship)}`);
  if (count > MAX_LISTED_COUNT) lines.push(`• and ${count - MAX_LISTED_COUNT} more`);
  return {
    title: `Change to ${ELEMENT_DEFINITIONS[elementType].label.toLowerCase()}?`,
    message: [
      `${formatCount(count, 'relationship')} would become invalid:`,
      lines.join('\n'),
      count === 1 ? 'It will become an association.' : 'They will become associations.',
    ].join('\n\n'),
    confirmLabel: 'Change type',
  };
}
