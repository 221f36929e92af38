import type { Translations } from '../../model/records';
import { findChildren, type XmlNode } from '../xml/xmlNode';
import type { ReadContext } from './readContext';

interface LocalizedText {
  text: string;
  translations?: Translations;
}

const NO_TEXT: LocalizedText = { text: '' };

function getPrimarySubtag(language = ''): string | undefined {
  return language.toLowerCase().split('-')[0];
}

/** The exact language, else the same language of another region, else the first that is not blank. */
function findDisplayedIndex(nodes: XmlNode[], language = ''): number {
  const scores = nodes.map(({ text, attributes }): number => {
    const textLanguage = attributes['xml:lang'];
    if (!text.trim()) return 0;
    if (!language || getPrimarySubtag(textLanguage) !== getPrimarySubtag(language)) return 1;
    return textLanguage?.toLowerCase() === language.toLowerCase() ? 3 : 2;
  });
  return scores.indexOf(scores.reduce((best, score) => Math.max(best, score)));
}

/** Reads all `tagName` children of `owner` as one displayed text with its other languages. */
export function readText(owner: XmlNode, tagName: string, context: ReadContext): LocalizedText {
  if (owner.children.length === 0) return NO_TEXT;
  const nodes = findChildren(owner, tagName);
  const index = nodes.length > 1 ? findDisplayedIndex(nodes, context.language) : 0;
  const displayed = nodes[index];
  if (!displayed) return NO_TEXT;

  const language = displayed.attributes['xml:lang'];
  if (language === undefined && nodes.length === 1) return { text: displayed.text };
  const others = nodes
    .filter((node) => node !== displayed)
    .map(({ text, attributes }) => ({ language: attributes['xml:lang'], text }));
  return { text: displayed.text, translations: { language, index, others } };
}

export function readNameAndDescription(owner: XmlNode, context: ReadContext) {
  const name = readText(owner, 'name', context);
  const description = readText(owner, 'documentation', context);
  return {
    name: name.text,
    nameTranslations: name.translations,
    description: description.text,
    descriptionTranslations: description.translations,
  };
}

export function readLabelAndDescription(owner: XmlNode, context: ReadContext) {
  const label = readText(owner, 'label', context);
  const description = readText(owner, 'documentation', context);
  return {
    label: label.text,
    labelTranslations: label.translations,
    description: description.text,
    descriptionTranslations: description.translations,
  };
}
