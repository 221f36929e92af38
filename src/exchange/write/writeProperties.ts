import { getSpecialization } from '../../model/folders/specializations';
import type { Element, Property, PropertyDefinition, Relationship } from '../../model/records';
import { SPECIALIZATION_DEFINITION_ID } from '../schema/exchangeSchema';
import { createXmlNode, wrapNodes, type XmlNode } from '../xml/xmlNode';
import type { WriteContext } from './writeContext';
import { writeNameAndDescription, writeText } from './writeTexts';

function addDefinition(name: string, context: WriteContext): PropertyDefinition {
  const id = context.generateUniqueId(`propid-${context.definitionsById.size + 1}`);
  const definition: PropertyDefinition = { id, name, description: '', type: 'string' };
  context.definitionIds.set(id, id);
  context.definitionsById.set(id, definition);
  context.definitionsByName.set(name, definition);
  return definition;
}

/** A renamed property no longer belongs to the definition that it was imported with. */
export function resolveDefinitionId(
  { name, definitionId }: Pick<Property, 'name' | 'definitionId'>,
  context: WriteContext,
): string | undefined {
  const imported = context.definitionsById.get(definitionId);
  const definition =
    imported?.name === name
      ? imported
      : (context.definitionsByName.get(name) ?? addDefinition(name, context));
  return context.definitionIds.get(definition.id);
}

export function writeProperties(properties: readonly Property[], context: WriteContext): XmlNode[] {
  const nodes = properties.map((property) =>
    createXmlNode(
      'property',
      { propertyDefinitionRef: resolveDefinitionId(property, context) },
      writeText('value', property.value, property.valueTranslations),
    ),
  );
  return wrapNodes('properties', nodes);
}

/** The format has no specializations, so one is written as the first property, as Archi does. */
export function writeConceptProperties(
  concept: Element | Relationship,
  context: WriteContext,
): XmlNode[] {
  const specialization = getSpecialization(context.model, concept);
  const definition = context.definitionsById.get(SPECIALIZATION_DEFINITION_ID);
  if (!specialization || !definition) return writeProperties(concept.properties, context);
  const property = {
    name: definition.name,
    value: specialization.name,
    definitionId: definition.id,
  };
  return writeProperties([property, ...concept.properties], context);
}

/** Must run after every writeProperties call, since those add definitions. */
export function writePropertyDefinitions(context: WriteContext): XmlNode[] {
  const nodes = [...context.definitionsById.values()].map((definition) =>
    createXmlNode(
      'propertyDefinition',
      { identifier: context.definitionIds.get(definition.id), type: definition.type },
      writeNameAndDescription(definition),
    ),
  );
  return wrapNodes('propertyDefinitions', nodes);
}
