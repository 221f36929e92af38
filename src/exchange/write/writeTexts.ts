import type { OrganizationItem, PropertyDefinition, Translations } from '../../model/records';
import { createTextNode, type XmlNode } from '../xml/xmlNode';

type Documented = Pick<PropertyDefinition, 'description' | 'descriptionTranslations'>;

/** One tag per language, with the displayed text at the index that it had in the imported file. */
export function writeText(tagName: string, text: string, translations?: Translations): XmlNode[] {
  if (!translations) return [createTextNode(tagName, text)];
  const nodes = translations.others.map((other) =>
    createTextNode(tagName, other.text, other.language),
  );
  nodes.splice(translations.index, 0, createTextNode(tagName, text, translations.language));
  return nodes;
}

function writeOptionalText(tagName: string, text: string, translations?: Translations): XmlNode[] {
  return text || translations ? writeText(tagName, text, translations) : [];
}

function writeDescription({ description, descriptionTranslations }: Documented): XmlNode[] {
  return writeOptionalText('documentation', description, descriptionTranslations);
}

export function writeNameAndDescription(
  record: Documented & Pick<PropertyDefinition, 'name' | 'nameTranslations'>,
  { isNameOptional = false } = {},
): XmlNode[] {
  const writeName = isNameOptional ? writeOptionalText : writeText;
  return [...writeName('name', record.name, record.nameTranslations), ...writeDescription(record)];
}

export function writeLabelAndDescription(
  record: Documented & Pick<OrganizationItem, 'label' | 'labelTranslations'>,
): XmlNode[] {
  const { label, labelTranslations } = record;
  return [...writeOptionalText('label', label, labelTranslations), ...writeDescription(record)];
}
