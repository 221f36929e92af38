import { describeRejection, type Rejection } from '../../model/commands/rejection';

function formatTypes(types: readonly string[]): string {
  return types.join(', ') || 'none';
}

/** The text of `rejection`, followed by how the agent can correct its call. */
export function explainRejection(rejection: Rejection): string {
  switch (rejection.code) {
    case 'invalidRelationship': {
      const { relationshipType, allowedTypes, reverseAllowedTypes } = rejection;
      const reverseHint = reverseAllowedTypes.includes(relationshipType)
        ? 'It is valid with source and target swapped. Swap them only if that is what you mean.'
        : `Valid with source and target swapped: ${formatTypes(reverseAllowedTypes)}.`;
      return `${relationshipType} is not valid from this source to this target. Valid types: ${formatTypes(allowedTypes)}. ${reverseHint}`;
    }
    case 'recordNotFound':
      return 'The user removed something that this call needs. Read the model again.';
    default: {
      const { title, detail } = describeRejection(rejection);
      return `${title}. ${detail}`;
    }
  }
}
