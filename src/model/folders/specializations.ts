import { isElementType, isJunctionType } from '../../notation/elementTypes';
import type { Element, Relationship, Specialization } from '../records';

type ConceptType = Specialization['conceptType'];

function isJunction(type: ConceptType): boolean {
  return isElementType(type) && isJunctionType(type);
}

/** The two kinds of junction are one type, as in Archi. */
export function isSpecializationOf(
  specialization: Specialization | undefined,
  type: ConceptType,
): boolean {
  if (!specialization) return false;
  const { conceptType } = specialization;
  return conceptType === type || (isJunction(conceptType) && isJunction(type));
}

/** Undefined also when `specializationId` names a missing specialization or one of another type. */
export function getSpecialization(
  model: { specializations: { get(id: string): Specialization | undefined } },
  { type, specializationId }: Pick<Element | Relationship, 'type' | 'specializationId'>,
): Specialization | undefined {
  const specialization = specializationId ? model.specializations.get(specializationId) : undefined;
  return isSpecializationOf(specialization, type) ? specialization : undefined;
}
