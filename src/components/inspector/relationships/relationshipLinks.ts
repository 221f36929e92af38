import { getAttachedRelationships, getConceptDisplayName } from '../../../model/queries/queries';
import type { Model, Relationship } from '../../../model/records';
import { getRelationshipPhrase } from '../../../model/wording/wording';

/** A relationship as seen from one of its ends. */
export interface RelationshipLink {
  relationship: Relationship;
  /** "Realizes", "Served by". */
  phrase: string;
  otherName: string;
}

/** Shortens a verb phrase for a row: "is served by" becomes "Served by". */
function formatRowPhrase(phrase: string): string {
  const shortPhrase = phrase.replace(/^(is|receives a) /, '');
  return shortPhrase.charAt(0).toUpperCase() + shortPhrase.slice(1);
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
