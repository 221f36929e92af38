import { getAttachedRelationships, getConceptDisplayName } from '../../../model/queries/queries';
import type { Model, Relationship } from '../../../model/records';
import { formatRowPhrase, getRelationshipPhrase } from '../../../model/wording/wording';

/** A relationship as seen from one of its ends. */
export interface RelationshipLink {
  relationship: Relationship;
  /** "Realizes", "Served by". */
  phrase: string;
  otherName: string;
}

/** The outgoing relationships of an element or relationship, then the incoming ones. */
export function getRelationshipLinks(model: Model, conceptId: string): RelationshipLink[] {
  const relationships = getAttachedRelationships(model, conceptId);
  return (['outgoing', 'incoming'] as const).flatMap((direction) => {
    const isOutgoing = direction === 'outgoing';
    return relationships
      .filter(({ sourceId }) => (sourceId === conceptId) === isOutgoing)
      .map((relationship) => ({
        relationship,
        phrase: formatRowPhrase(getRelationshipPhrase(relationship, direction)),
        otherName: getConceptDisplayName(
          model,
          isOutgoing ? relationship.targetId : relationship.sourceId,
        ),
      }));
  });
}
