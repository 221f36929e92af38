import { XMLBuilder } from 'fast-xml-parser';

import type { PausableTask } from '../../tasks/pausableTask';
import { createEscaper, NAMED_REFERENCES } from './escapeXml';
import { ATTRIBUTES_KEY, ORDERED_TREE_OPTIONS, type OrderedNode } from './orderedTree';
import { printDocument } from './printDocument';
import { STYLE_TAG_NAME } from './splitXml';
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

/** The printed content of each style node, by depth. The writer reuses one node for equal styles. */
type PrintedStyles = Map<XmlNode, string[]>;

function printStyleContent(style: XmlNode, depth: number, printedStyles: PrintedStyles): string {
  const contentByDepth = printedStyles.get(style) ?? [];
  printedStyles.set(style, contentByDepth);
  return (contentByDepth[depth] ??= printNodes(style.children, depth + 1, printedStyles));
}

function convertContent(node: XmlNode, depth: number, printedStyles: PrintedStyles) {
  const { name, children, text } = node;
  if (text) return escapeText(text);
  if (children.length === 0) return '';
  if (name === STYLE_TAG_NAME) return printStyleContent(node, depth, printedStyles);
  return children.map((child) => convertNode(child, depth + 1, printedStyles));
}

function convertNode(node: XmlNode, depth: number, printedStyles: PrintedStyles): OrderedNode {
  let escaped: XmlAttributes | undefined;
  for (const key in node.attributes) {
    const value = node.attributes[key];
    if (value !== undefined) (escaped ??= {})[key] = escapeAttribute(value);
  }
  return { [node.name]: convertContent(node, depth, printedStyles), [ATTRIBUTES_KEY]: escaped };
}

/** The builder indents by nesting only, so `nodes` get `depth` ancestors, whose lines are cut off. */
function printNodes(
  nodes: readonly XmlNode[],
  depth: number,
  printedStyles: PrintedStyles,
): string {
  let content = nodes.map((node) => convertNode(node, depth, printedStyles));
  for (let level = 0; level < depth; level += 1) content = [{ ancestor: content }];
  const xml: string = builder.build(content);
  let [start, end] = [0, xml.length];
  for (let level = 0; level < depth; level += 1) {
    start = xml.indexOf('\n', start + 1);
    end = xml.lastIndexOf('\n', end - 1);
  }
  return xml.slice(start, end);
}

export function serializeXml(root: XmlNode): PausableTask<string> {
  const printedStyles: PrintedStyles = new Map();
  return printDocument(root, (nodes, depth) => printNodes(nodes, depth, printedStyles));
}
