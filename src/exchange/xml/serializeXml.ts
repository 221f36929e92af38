import { XMLBuilder } from 'fast-xml-parser';

import { createEscaper, NAMED_REFERENCES, XML_DECLARATION } from './escapeXml';
import { ATTRIBUTES_KEY, ORDERED_TREE_OPTIONS, TEXT_KEY, type OrderedNode } from './orderedTree';
import type { XmlAttributes, XmlNode } from './xmlNode';

/** A reader normalizes a literal carriage return, and in an attribute also a tab or line feed. */
const escapeText = createEscaper({ '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' });
const escapeAttribute = createEscaper({
  ...NAMED_REFERENCES,
  '>': '&gt;',
  '\r': '&#13;',
  '\n': '&#10;',
  '\t': '&#9;',
});

const builder = new XMLBuilder({
  ...ORDERED_TREE_OPTIONS,
  format: true,
  suppressEmptyNode: true,
  // The builder's own escaping covers neither illegal characters nor whitespace.
  processEntities: false,
  // The writers bound the depth.
  maxNestedTags: Infinity,
});

function convertNode(node: XmlNode): OrderedNode {
  const attributes: XmlAttributes = {};
  for (const name in node.attributes) {
    const value = node.attributes[name];
    if (value !== undefined) attributes[name] = escapeAttribute(value);
  }
  const content = node.text
    ? [{ [TEXT_KEY]: escapeText(node.text) }]
    : node.children.map(convertNode);
  return { [node.name]: content, [ATTRIBUTES_KEY]: attributes };
}

export function serializeXml(root: XmlNode): string {
  return `${XML_DECLARATION}${builder.build([convertNode(root)])}\n`;
}
