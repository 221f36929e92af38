import type { Property, PropertyDefinition } from '../../model/records';
import { createIdAllocator } from '../identifiers';
import { quoteFileText } from '../report';
import { PROPERTY_TYPES } from '../schema/exchangeSchema';
import { OFFSET_PROPERTY_NAME } from '../viewOffset';
import { findByPath, findChildren, type XmlNode } from '../xml/xmlNode';
import { readId, registerByFileId, type ReadContext } from './readContext';
import { readNameAndDescription, readText } from './readTexts';

/** Returns the definitions, and registers them in `context` for readProperties. */
export function readPropertyDefinitions(root: XmlNode, context: ReadContext): PropertyDefinition[] {
  const nodes = findByPath(root, 'propertyDefinitions', 'propertyDefinition');
  // An allocator of their own, so that an element keeps an identifier that a definition also has.
  const ids = createIdAllocator(() => nodes.map((node) => node.attributes.identifier));
  const definitions = nodes.map((node) => {
    const definition: PropertyDefinition = {
      id: readId(node, { ...context, ids }),
      type: PROPERTY_TYPES.find((type) => type === node.attributes.type) ?? 'string',
      ...readNameAndDescription(node, context),
    };
    registerByFileId(context.propertyDefinitions, node, definition);
    return definition;
  });
  return definitions.filter((definition) => definition.name !== OFFSET_PROPERTY_NAME);
}

export function readProperties(owner: XmlNode, context: ReadContext): Property[] {
  const properties: Property[] = [];
  for (const container of findChildren(owner, 'properties')) {
    for (const node of container.children) {
      const reference = node.attributes.propertyDefinitionRef ?? '';
      const definition = context.propertyDefinitions.get(reference);
      if (!definition)
        context.log.addNotice(
          'missingDefinition',
          `${quoteFileText(reference)} of ${context.describeTag(owner)}`,
        );

      const value = readText(node, 'value', context);
      properties.push({
        name: definition?.name ?? reference,
        value: value.text,
        valueTranslations: value.translations,
        definitionId: definition?.id,
      });
    }
  }
  return properties;
}
