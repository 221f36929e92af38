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

export function searchTopics(query: string): TopicGroup[] {
  const isMatch = createTextMatcher(query);
  return [...getElementGroups(), ...getRelationshipGroups()]
    .map(({ title, topics }) => ({
      title,
      topics: topics.filter((topic) => isMatch(title, ...Object.values(describeTopic(topic)))),
    }))
    .filter(({ topics }) => topics.length > 0);
}

/** The element types at the other end of a `relationshipType` that leaves or reaches `type`. */
export function getPartnerTypes(
  type: ElementType,
  relationshipType: RelationshipType,
  direction: 'outgoing' | 'incoming',
): ElementType[] {
  return TABLE_ELEMENT_TYPES.filter((partner) =>
    (direction === 'outgoing'
      ? getCreatableTypes(type, partner)
      : getCreatableTypes(partner, type)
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
    getPartnerTypes(type, relationshipType, direction).some((partner) => partner !== 'Grouping'),
  );
}
