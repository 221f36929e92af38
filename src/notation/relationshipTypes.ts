export type RelationshipLineStyle = 'solid' | 'dashed' | 'dotted';

export type Marker =
  | 'dot'
  | 'filledArrow'
  | 'filledDiamond'
  | 'hollowDiamond'
  | 'hollowTriangle'
  | 'none'
  | 'openArrow'
  | 'smallOpenArrow'
  | 'halfArrow';

export type AccessType = 'access' | 'read' | 'write' | 'readWrite';

export interface RelationshipDefinition {
  label: string;
  lineStyle: RelationshipLineStyle;
  sourceMarker: Marker;
  targetMarker: Marker;
  /** Completes "<source> ... <target>". */
  phrase: string;
  /** Completes "<target> ... <source>". */
  inversePhrase: string;
}

export const RELATIONSHIP_TYPES = [
  'composition',
  'aggregation',
  'assignment',
  'realization',
  'serving',
  'access',
  'influence',
  'triggering',
  'flow',
  'specialization',
  'association',
] as const;

export type RelationshipType = (typeof RELATIONSHIP_TYPES)[number];

export const RELATIONSHIP_DEFINITIONS: Record<RelationshipType, RelationshipDefinition> = {
  composition: {
    label: 'Composition',
    lineStyle: 'solid',
    sourceMarker: 'filledDiamond',
    targetMarker: 'none',
    phrase: 'is composed of',
    inversePhrase: 'is part of',
  },
  aggregation: {
    label: 'Aggregation',
    lineStyle: 'solid',
    sourceMarker: 'hollowDiamond',
    targetMarker: 'none',
    phrase: 'aggregates',
    inversePhrase: 'is aggregated by',
  },
  assignment: {
    label: 'Assignment',
    lineStyle: 'solid',
    sourceMarker: 'dot',
    targetMarker: 'filledArrow',
    phrase: 'is assigned to',
    inversePhrase: 'is assigned from',
  },
  realization: {
    label: 'Realization',
    lineStyle: 'dotted',
    sourceMarker: 'none',
    targetMarker: 'hollowTriangle',
    phrase: 'realizes',
    inversePhrase: 'is realized by',
  },
  serving: {
    label: 'Serving',
    lineStyle: 'solid',
    sourceMarker: 'none',
    targetMarker: 'openArrow',
    phrase: 'serves',
    inversePhrase: 'is served by',
  },
  access: {
    label: 'Access',
    lineStyle: 'dotted',
    sourceMarker: 'none',
    targetMarker: 'smallOpenArrow',
    phrase: 'accesses',
    inversePhrase: 'is accessed by',
  },
  influence: {
    label: 'Influence',
    lineStyle: 'dashed',
    sourceMarker: 'none',
    targetMarker: 'openArrow',
    phrase: 'influences',
    inversePhrase: 'is influenced by',
  },
  triggering: {
    label: 'Triggering',
    lineStyle: 'solid',
    sourceMarker: 'none',
    targetMarker: 'filledArrow',
    phrase: 'triggers',
    inversePhrase: 'is triggered by',
  },
  flow: {
    label: 'Flow',
    lineStyle: 'dashed',
    sourceMarker: 'none',
    targetMarker: 'filledArrow',
    phrase: 'flows to',
    inversePhrase: 'receives a flow from',
  },
  specialization: {
    label: 'Specialization',
    lineStyle: 'solid',
    sourceMarker: 'none',
    targetMarker: 'hollowTriangle',
    phrase: 'specializes',
    inversePhrase: 'is specialized by',
  },
  association: {
    label: 'Association',
    lineStyle: 'solid',
    sourceMarker: 'none',
    targetMarker: 'none',
    phrase: 'is associated with',
    inversePhrase: 'is associated with',
  },
};
