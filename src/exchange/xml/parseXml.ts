import { XMLParser } from 'fast-xml-parser';

import type { PausableTask } from '../../tasks/pausableTask';
import { RefusalError, type Refusal } from '../refusal';
import { ATTRIBUTES_KEY, ORDERED_TREE_OPTIONS, TEXT_KEY, type OrderedNode } from './orderedTree';
import { splitXml, STYLE_TAG_NAME, type XmlDocument } from './splitXml';
import { createXmlNode, getLocalName, isArchiMateNamespace } from './xmlNode';
import type { XmlAttributes, XmlNode } from './xmlNode';

/** The parser refuses `constructor`, `prototype` and `__proto__`. */
const RESERVED_NAME_ERROR = /^\[SECURITY\] Invalid name: "(\w+)"/;

const PARSER_OPTIONS = {
  ...ORDERED_TREE_OPTIONS,
  parseTagValue: false,
  trimValues: false,
  // Returning undefined keeps a value as it is, and skips the parser's conversion of it.
  tagValueProcessor: () => undefined,
  attributeValueProcessor: () => undefined,
  // Without this option, numeric character references stay undecoded.
  htmlEntities: true,
  // splitXml bounds the depth.
  maxNestedTags: Infinity,
};
const plainParser = new XMLParser(PARSER_OPTIONS);
/**
 * Returns the content of each `style` as source text, which `parseStyle` parses once per distinct
 * text. Styles are half of a typical exchange file.
 */
const styleSkippingParser = new XMLParser({
  ...PARSER_OPTIONS,
  stopNodes: [`..${STYLE_TAG_NAME}`],
});

interface ParseScope {
  /** Its only child is the root. */
  document: XmlNode;
  /** The parsed styles by their source text. Undefined while the content of a style is parsed. */
  styles?: Map<string, XmlNode>;
}

function convertParserError(error: unknown): Refusal {
  const message = error instanceof Error ? error.message : String(error);
  const reservedName = RESERVED_NAME_ERROR.exec(message)?.[1];
  const cause = reservedName ? `“${reservedName}” cannot name a tag or attribute.` : message;
  return { code: 'malformed', cause };
}

function runParser(parser: XMLParser, xml: string): OrderedNode[] {
  try {
    return parser.parse(xml);
  } catch (error) {
    throw new RefusalError(convertParserError(error));
  }
}

function getTagName(orderedNode: OrderedNode): string {
  for (const key in orderedNode) return key;
  return TEXT_KEY;
}

/** An extension keeps its prefix, so that `<vendor:name>` is not taken for `<name>`. */
function resolveTagName(tagName: string, attributes: XmlAttributes, scope: ParseScope): string {
  const colonIndex = tagName.indexOf(':');
  if (colonIndex < 0) return tagName;
  const declaration = `xmlns:${tagName.slice(0, colonIndex)}`;
  const namespace = attributes[declaration] ?? scope.document.children[0]?.attributes[declaration];
  return namespace && !isArchiMateNamespace(namespace) ? tagName : getLocalName(tagName);
}

function parseStyle(source: string, styles: Map<string, XmlNode>, { document }: ParseScope) {
  let style = styles.get(source);
  if (!style) {
    const wrapper = createXmlNode('');
    const xml = `<${STYLE_TAG_NAME}>${source}</${STYLE_TAG_NAME}>`;
    appendContent(wrapper, runParser(plainParser, xml), 0, { document });
    style = wrapper.children[0] ?? wrapper;
    styles.set(source, style);
  }
  return style;
}

/**
 * Adds `content` to `parent`, and returns the text that it holds at any depth. While
 * `reopenedTagCount` is positive, the first item continues the last child of `parent`.
 */
function appendContent(
  parent: XmlNode,
  content: OrderedNode[],
  reopenedTagCount: number,
  scope: ParseScope,
): string {
  let text = '';
  for (const item of content) {
    const itemText = item[TEXT_KEY];
    if (itemText !== undefined) {
      text += itemText;
      if (itemText.trim()) parent.ownText = (parent.ownText ?? '') + itemText;
      continue;
    }
    const tagName = getTagName(item);
    const itemContent = item[tagName] as OrderedNode[];
    const reopened = reopenedTagCount > 0 && item === content[0] && parent.children.at(-1);
    if (reopened) {
      text += appendContent(reopened, itemContent, reopenedTagCount - 1, scope);
      continue;
    }

    const attributes = item[ATTRIBUTES_KEY] ?? {};
    const name = resolveTagName(tagName, attributes, scope);
    const child: XmlNode = { name, attributes, children: [], text: '', ownText: undefined };
    parent.children.push(child);
    if (tagName === STYLE_TAG_NAME && scope.styles) {
      const style = parseStyle(itemContent[0]?.[TEXT_KEY] ?? '', scope.styles, scope);
      text += Object.assign(child, style, { attributes }).text;
    } else if (itemContent.length > 0) {
      text += appendContent(child, itemContent, 0, scope);
    }
  }
  parent.text += text;
  return text;
}

/**
 * Refuses what is not well-formed. ArchiMate's tags lose their namespace prefix, and attributes keep
 * theirs. Styles with equal content share their children.
 */
export function* parseXml(source: XmlDocument): PausableTask<XmlNode> {
  const document = createXmlNode('');
  const scope = { document, styles: new Map() };
  for (const { xml, reopenedTagCount, fraction } of splitXml(source)) {
    const hasStyle = xml.includes(`<${STYLE_TAG_NAME}`);
    const content = runParser(hasStyle ? styleSkippingParser : plainParser, xml);
    appendContent(document, content, reopenedTagCount, scope);
    yield fraction;
  }
  return document.children[0] ?? document;
}
