import { deriveId } from '../../model/ids';
import type { Property, Specialization } from '../../model/records';
import { SPECIALIZATION_DEFINITION_ID } from '../schema/exchangeSchema';
import type { ImportedConcepts } from './readConcepts';

function isSpecializationProperty({ definitionId, value, valueTranslations }: Property): boolean {
  const hasOneLanguage = !valueTranslations?.others.length;
  return definitionId === SPECIALIZATION_DEFINITION_ID && value !== '' && hasOneLanguage;
}

/** Replaces the property in which Archi's export names a concept's specialization. */
export function readSpecializations({ elements, relationships }: ImportedConcepts) {
  const specializationsByKey = new Map<string, Specialization>();
  for (const concept of [...elements.values(), ...relationships.values()]) {
    const property = concept.properties.find(isSpecializationProperty);
    if (!property) continue;
    const key = `${concept.type} ${property.value}`;
    const specialization = specializationsByKey.get(key) ?? {
      id: deriveId('specialization', key),
      name: property.value,
      conceptType: concept.type,
    };
    specializationsByKey.set(key, specialization);
    concept.specializationId = specialization.id;
    concept.properties = concept.properties.filter((other) => other !== property);
  }
  return new Map([...specializationsByKey.values()].map((record) => [record.id, record]));
}
