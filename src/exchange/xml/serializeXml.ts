import { XMLBuilder } from 'fast-xml-parser';

import type { LayoutTask } from '../../layout/layoutTask';
import { createEscaper, NAMED_REFERENCES } from './escapeXml';
import { ATTRIBUTES_KEY, ORDERED_TREE_OPTIONS, type OrderedNode } from './orderedTree';
import { printDocument } from './printDocument';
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

function convertNode({ name, attributes, children, text }: XmlNode): OrderedNode {
  let escaped: XmlAttributes | undefined;
  for (const key in attributes) {
    const value = attributes[key];
    if (value !== undefined) (escaped ??= {})[key] = escapeAttribute(value);
  }
  return { [name]: text ? escapeText(text) : children.map(convertNode), [ATTRIBUTES_KEY]: escaped };
}

/** The builder indents by nesting only, so `nodes` get `depth` ancestors, whose lines are cut off. */
function printNodes(nodes: readonly XmlNode[], depth: number): string {
  let content = nodes.map(convertNode);
  for (let level = 0; level < depth; level += 1) content = [{ ancestor: content }];
  const xml: string = builder.build(content);
  let [start, end] = [0, xml.length];
  for (let level = 0; level < depth; level += 1) {
    start = xml.indexOf('\n', start + 1);
    end = xml.lastIndexOf('\n', end - 1);
  }
  return xml.slice(start, end);
}

export function serializeXml(root: XmlNode): LayoutTask<string> {
  return printDocument(root, printNodes);
}
