import { createTextMatcher } from '../../model/queries/textSearch';
import { ELEMENT_GUIDE, RELATIONSHIP_GUIDE } from '../../notation/definitions';
import { TABLE_ELEMENT_TYPES } from '../../notation/elementGroups';
import {
  ELEMENT_DEFINITIONS,
  getElementTypesInLayer,
  type ElementType,
} from '../../notation/elementTypes';
import { LAYER_LABELS, LAYERS } from '../../notation/layers';
import { getCreatableTypes } from '../../notation/relationshipRanking';
import {
  RELATIONSHIP_DEFINITIONS,
  RELATIONSHIP_TYPES,
  type RelationshipType,
} from '../../notation/relationshipTypes';
import { getTypeSynonyms } from '../../voice/vocabulary/typeWords';
import { getRelationshipSynonyms } from '../../voice/vocabulary/verbs';

export type GuideTopic =
  { kind: 'element'; type: ElementType } | { kind: 'relationship'; type: RelationshipType };

export interface TopicGroup {
  title: string;
  topics: GuideTopic[];
}

export function describeTopic(topic: GuideTopic): {
  label: string;
  definition: string;
  example: string;
} {
  return topic.kind === 'element'
    ? { label: ELEMENT_DEFINITIONS[topic.type].label, ...ELEMENT_GUIDE[topic.type] }
    : { label: RELATIONSHIP_DEFINITIONS[topic.type].label, ...RELATIONSHIP_GUIDE[topic.type] };
}

export function getElementGroups(): TopicGroup[] {
  return LAYERS.map((layer) => ({
    title: LAYER_LABELS[layer],
    topics: getElementTypesInLayer(layer).map((type) => ({ kind: 'element', type })),
  }));
}

export function getRelationshipGroups(): TopicGroup[] {
  return [
    {
      title: 'Relationships',
      topics: RELATIONSHIP_TYPES.map((type) => ({ kind: 'relationship', type })),
    },
  ];
}

/** Spells "realisation" and "behaviour" the American way, so that either spelling finds both. */
function unifySpelling(text: string): string {
  return text
    .replace(/(real|special|organ|general|util)is/gi, '$1iz')
    .replace(/iour/gi, 'ior')
    .replace(/artefact/gi, 'artifact')
    .replace(/centre/gi, 'center');
}

function getSynonyms(topic: GuideTopic): string[] {
  return topic.kind === 'element'
    ? getTypeSynonyms(topic.type)
    : getRelationshipSynonyms(topic.type);
}

/** Also finds a type by the words that the voice builder accepts for it. */
export function searchTopics(query: string): TopicGroup[] {
  const matchesQuery = createTextMatcher(unifySpelling(query));
  const isMatch = (title: string, topic: GuideTopic) =>
    matchesQuery(
      unifySpelling(
        [title, ...Object.values(describeTopic(topic)), ...getSynonyms(topic)].join('\n'),
      ),
    );
  return [...getElementGroups(), ...getRelationshipGroups()]
    .map(({ title, topics }) => ({
      title,
      topics: topics.filter((topic) => isMatch(title, topic)),
    }))
    .filter(({ topics }) => topics.length > 0);
}

/** The element types at the other end of a `relationshipType` that leaves or reaches `type`. */
export function getRelatedTypes(
  type: ElementType,
  relationshipType: RelationshipType,
  direction: 'outgoing' | 'incoming',
): ElementType[] {
  return TABLE_ELEMENT_TYPES.filter((otherType) =>
    (direction === 'outgoing'
      ? getCreatableTypes(type, otherType)
      : getCreatableTypes(otherType, type)
    ).includes(relationshipType),
  );
}

/** The element types that can be the source, or the target, of `relationshipType`. */
export function getEndTypes(
  relationshipType: RelationshipType,
  direction: 'outgoing' | 'incoming',
): ElementType[] {
  // A Grouping stands for any element, so a pair with it would qualify every type.
  return TABLE_ELEMENT_TYPES.filter((type) =>
    getRelatedTypes(type, relationshipType, direction).some(
      (otherType) => otherType !== 'Grouping',
    ),
  );
}
