import { ELEMENT_TYPES, type ElementType } from '../../notation/elementTypes';
import {
  RELATIONSHIP_TYPES,
  type AccessType,
  type RelationshipType,
} from '../../notation/relationshipTypes';
import { getLocalName } from '../xml/xmlNode';

/** The names of ArchiMate 2.1 and of old Archi files. */
const FORMER_ELEMENT_TYPES: Record<string, ElementType> = {
  InfrastructureFunction: 'TechnologyFunction',
  InfrastructureInterface: 'TechnologyInterface',
  InfrastructureService: 'TechnologyService',
  Network: 'CommunicationNetwork',
  CommunicationPath: 'Path',
  BusinessActivity: 'BusinessProcess',
  Junction: 'AndJunction',
};
const FORMER_RELATIONSHIP_TYPES: Record<string, RelationshipType> = {
  UsedBy: 'serving',
  Realisation: 'realization',
  Specialisation: 'specialization',
};

export const ACCESS_TYPES: readonly AccessType[] = ['access', 'read', 'write', 'readWrite'];

function createTypeIndex<Type extends string>(
  types: readonly Type[],
  formerTypes: Record<string, Type>,
): Map<string, Type> {
  const entries = [...types.map((type) => [type, type] as const), ...Object.entries(formerTypes)];
  return new Map(entries.map(([name, type]) => [name.toLowerCase(), type]));
}

const ELEMENT_TYPE_INDEX = createTypeIndex(ELEMENT_TYPES, FORMER_ELEMENT_TYPES);
const RELATIONSHIP_TYPE_INDEX = createTypeIndex(RELATIONSHIP_TYPES, FORMER_RELATIONSHIP_TYPES);

/** The local name of an xsi:type value, in lower case. */
export function normalizeTypeName(typeName = ''): string {
  return getLocalName(typeName).toLowerCase();
}

export function findElementType(typeName: string | undefined): ElementType | undefined {
  return ELEMENT_TYPE_INDEX.get(normalizeTypeName(typeName));
}

export function findRelationshipType(typeName: string | undefined): RelationshipType | undefined {
  return RELATIONSHIP_TYPE_INDEX.get(normalizeTypeName(typeName).replace(/relationship$/, ''));
}

/** The format's name for a relationship type or an access type. */
export function formatTypeName(type: RelationshipType | AccessType): string {
  return type.charAt(0).toUpperCase() + type.slice(1);
}
