import { XMLBuilder } from 'fast-xml-parser';

import type { PausableTask } from '../../tasks/pausableTask';
import { createEscaper, NAMED_REFERENCES } from './escapeXml';
import { printDocument } from './printDocument';
import { STYLE_TAG_NAME, type XmlAttributes, type XmlNode } from './xmlNode';

/** A reader normalizes a literal carriage return, and in an attribute also a tab or line feed. */
const escapeText = createEscaper({ '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' });
const escapeAttribute = createEscaper({
  ...NAMED_REFERENCES,
  '>': '&gt;',
  '\r': '&#13;',
  '\n': '&#10;',
  '\t': '&#9;',
});

/** The builder's input in document order: a text, or a tag name with its content and attributes. */
type BuilderItem = Record<string, BuilderItem[] | XmlAttributes | string | undefined>;

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
/** Encloses the nodes that are built together, and is cut off the result. */
const BATCH_TAG_NAME = 'batch';

const builder = new XMLBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // The content of a stop node is neither escaped nor indented. The builder's escaping covers neither
  // illegal characters nor whitespace, and its indentation cannot start at a given depth.
  stopNodes: [BATCH_TAG_NAME],
  // The writers bound the depth.
  maxNestedTags: Infinity,
});

const lineStartsByDepth: BuilderItem[] = [];

function getLineStart(depth: number): BuilderItem {
  return (lineStartsByDepth[depth] ??= { [TEXT_KEY]: `\n${'  '.repeat(depth)}` });
}

/** Each style node as printed at each depth. The writer reuses one node for equal styles. */
type PrintedStyles = Map<XmlNode, BuilderItem[]>;

function buildXml(items: BuilderItem[]): string {
  const xml: string = builder.build([{ [BATCH_TAG_NAME]: items }]);
  return xml.slice(`<${BATCH_TAG_NAME}>`.length, -`</${BATCH_TAG_NAME}>`.length);
}

function convertNode(node: XmlNode, depth: number, printedStyles: PrintedStyles): BuilderItem {
  let attributes: XmlAttributes | undefined;
  for (const key in node.attributes) {
    const value = node.attributes[key];
    if (value !== undefined) (attributes ??= {})[key] = escapeAttribute(value);
  }
  let content: BuilderItem[] | string = node.text && escapeText(node.text);
  if (node.children.length > 0 && !node.text) {
    content = convertNodes(node.children, depth + 1, printedStyles);
    content.push(getLineStart(depth));
  }
  return { [node.name]: content, [ATTRIBUTES_KEY]: attributes };
}

function convertStyle(style: XmlNode, depth: number, printedStyles: PrintedStyles): BuilderItem {
  const itemsByDepth = printedStyles.get(style) ?? [];
  printedStyles.set(style, itemsByDepth);
  return (itemsByDepth[depth] ??= {
    [TEXT_KEY]: buildXml([convertNode(style, depth, printedStyles)]),
  });
}

function convertNodes(nodes: readonly XmlNode[], depth: number, printedStyles: PrintedStyles) {
  const items: BuilderItem[] = [];
  nodes.forEach((node) => {
    const convert = node.name === STYLE_TAG_NAME ? convertStyle : convertNode;
    items.push(getLineStart(depth), convert(node, depth, printedStyles));
  });
  return items;
}

export function serializeXml(root: XmlNode): PausableTask<string> {
  const printedStyles: PrintedStyles = new Map();
  return printDocument(root, (nodes, depth) => buildXml(convertNodes(nodes, depth, printedStyles)));
}
