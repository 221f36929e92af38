import { XMLBuilder } from 'fast-xml-parser';

import { replaceControls } from './controlCharacters';
import { ATTRIBUTES_KEY, ORDERED_TREE_OPTIONS, TEXT_KEY, type OrderedNode } from './orderedTree';
import type { XmlAttributes, XmlNode } from './xmlNode';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** XML 1.0 cannot represent these, not even as references: most controls, lone surrogates, U+FFFE-F. */
const ILLEGAL_CHARACTERS = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** A reader normalizes a literal carriage return, and in an attribute also a tab or line feed. */
const TEXT_SPECIALS = /[&<>\r]/g;
const ATTRIBUTE_SPECIALS = /[&<>"\r\n\t]/g;
/** Most values have none of these, and need only this one test. */
const SPECIAL_OR_ILLEGAL = /[^ !#-%'-;=?-\uD7FF]/;
const NAMED_REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

const builder = new XMLBuilder({
  ...ORDERED_TREE_OPTIONS,
  format: true,
  suppressEmptyNode: true,
  // The builder's own escaping covers neither illegal characters nor whitespace.
  processEntities: false,
  // The writers bound the depth.
  maxNestedTags: Infinity,
});

function escapeValue(value: string, specials: RegExp): string {
  if (!SPECIAL_OR_ILLEGAL.test(value)) return value;
  return replaceControls(value)
    .replace(ILLEGAL_CHARACTERS, '')
    .replace(specials, (special) => NAMED_REFERENCES[special] ?? `&#${special.charCodeAt(0)};`);
}

function convertNode(node: XmlNode): OrderedNode {
  const attributes: XmlAttributes = {};
  for (const name in node.attributes) {
    const value = node.attributes[name];
    if (value !== undefined) attributes[name] = escapeValue(value, ATTRIBUTE_SPECIALS);
  }
  const content = node.text
    ? [{ [TEXT_KEY]: escapeValue(node.text, TEXT_SPECIALS) }]
    : node.children.map(convertNode);
  return { [node.name]: content, [ATTRIBUTES_KEY]: attributes };
}

export function serializeXml(root: XmlNode): string {
  return `${DECLARATION}${builder.build([convertNode(root)])}\n`;
}
