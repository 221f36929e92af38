import { mergeEquivalentRelationships } from './mergeCommands';
import { changeRelationshipType } from './relationshipCommands';
import { collectJoinedRelationships } from './relationshipValidity';
import { rejectMissingRecord, type CommandHandler } from './validation';

/** An association is valid wherever another type was, so the new type needs no validation. */
export const convertToAssociations: CommandHandler<'convertToAssociations'> = (draft, { ids }) => {
  const missingId = ids.find((id) => !draft.relationships.get(id));
  if (missingId !== undefined) return rejectMissingRecord(missingId);

  const relationships = ids.flatMap((id) => draft.relationships.get(id) ?? []);
  const converted = collectJoinedRelationships(draft, relationships).filter(
    ({ type }) => type !== 'association',
  );
  for (const relationship of converted)
    draft.relationships.putRecord(changeRelationshipType(relationship, 'association'));
  mergeEquivalentRelationships(
    draft,
    converted.map(({ id }) => id),
  );
};
