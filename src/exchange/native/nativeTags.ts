import {
  createNode,
  createTextNode,
  findChildren,
  getLocalName,
  wrapNodes,
  type XmlNode,
} from '../xml/xmlNode';

/** Property definition ids by key. Archi has no definitions, so they are made on first use. */
export type DefinitionIds = Map<string, string>;

/** The local name of the tag's xsi:type. A plain `type` attribute means something else in Archi. */
export function getNativeType({ attributes }: XmlNode): string {
  const name = Object.keys(attributes).find((key) => key.endsWith(':type'));
  return getLocalName(attributes[name ?? 'xsi:type'] ?? '');
}

/** Archi writes short texts as attributes and long ones as tags; `sourceNames` may be either. */
export function convertTexts(tag: XmlNode, tagName: string, ...sourceNames: string[]): XmlNode[] {
  const text = sourceNames
    .flatMap((name) => [
      tag.attributes[name],
      ...findChildren(tag, name).map((child) => child.text),
    ])
    .filter(Boolean)
    .join('\n');
  return text ? [createTextNode(tagName, text)] : [];
}

export function createProperty(key: string, value: string, definitionIds: DefinitionIds): XmlNode {
  const definitionId = definitionIds.get(key) ?? `propid-${definitionIds.size + 1}`;
  definitionIds.set(key, definitionId);
  return createNode('property', { propertyDefinitionRef: definitionId }, [
    createTextNode('value', value),
  ]);
}

export function convertProperties(tag: XmlNode, definitionIds: DefinitionIds): XmlNode[] {
  const properties = findChildren(tag, 'property').map(({ attributes: { key = '', value = '' } }) =>
    createProperty(key, value, definitionIds),
  );
  return wrapNodes('properties', properties);
}

/** The format has no properties on folders or view items. The schema check reports this tag. */
export function markUnsupportedProperties(tag: XmlNode): XmlNode[] {
  return wrapNodes('properties', findChildren(tag, 'property'));
}
