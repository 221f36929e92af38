import { XMLParser } from 'fast-xml-parser';

import { MAX_XML_DEPTH } from '../limits';
import { RefusalError, type Refusal } from '../refusal';
import { POOL_INDEX_ATTRIBUTE, type CompactXml } from './compactXml';
import { ATTRIBUTES_KEY, ORDERED_TREE_OPTIONS, TEXT_KEY, type OrderedNode } from './orderedTree';
import { getLocalName, isArchiMateNamespace, type XmlAttributes, type XmlNode } from './xmlNode';

const DEPTH_ERROR_MESSAGE = 'Maximum nested tags exceeded';
/** The parser refuses `constructor`, `prototype` and `__proto__`. */
const RESERVED_NAME_ERROR = /^\[SECURITY\] Invalid name: "(\w+)"/;

const parser = new XMLParser({
  ...ORDERED_TREE_OPTIONS,
  parseTagValue: false,
  trimValues: false,
  // Without this option, numeric character references stay undecoded.
  htmlEntities: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  // The parser does not count the root.
  maxNestedTags: MAX_XML_DEPTH - 1,
});

function getTagName(orderedNode: OrderedNode): string {
  return Object.keys(orderedNode)[0] ?? TEXT_KEY;
}

interface ParseScope {
  rootAttributes: XmlAttributes;
  pooledStyles: XmlNode[];
}

/** An extension keeps its prefix, so that `<vendor:name>` is not taken for `<name>`. */
function resolveTagName(tagName: string, attributes: XmlAttributes, scope: ParseScope): string {
  const colonIndex = tagName.indexOf(':');
  if (colonIndex < 0) return tagName;
  const declaration = `xmlns:${tagName.slice(0, colonIndex)}`;
  const namespace = attributes[declaration] ?? scope.rootAttributes[declaration];
  return namespace && !isArchiMateNamespace(namespace) ? tagName : getLocalName(tagName);
}

/** A node's text includes that of its children, so markup inside a description loses no words. */
function convertNode(orderedNode: OrderedNode, scope: ParseScope): XmlNode {
  const attributes = orderedNode[ATTRIBUTES_KEY] ?? {};
  const poolIndex = attributes[POOL_INDEX_ATTRIBUTE];
  const pooledStyle = poolIndex && scope.pooledStyles[Number(poolIndex)];
  if (pooledStyle) return pooledStyle;

  const tagName = getTagName(orderedNode);
  const children: XmlNode[] = [];
  let text = '';
  for (const orderedChild of orderedNode[tagName] as OrderedNode[]) {
    const childText = orderedChild[TEXT_KEY];
    if (childText === undefined) {
      const child = convertNode(orderedChild, scope);
      children.push(child);
      text += child.text;
    } else {
      text += childText;
    }
  }
  return { name: resolveTagName(tagName, attributes, scope), attributes, children, text };
}

function parseDocument(text: string, pooledStyles: XmlNode[]): XmlNode {
  const orderedNodes: OrderedNode[] = parser.parse(text);
  const orderedRoot = orderedNodes.find((node) => getTagName(node) !== TEXT_KEY);
  if (!orderedRoot) throw new RangeError('Start tag expected.');
  return convertNode(orderedRoot, {
    rootAttributes: orderedRoot[ATTRIBUTES_KEY] ?? {},
    pooledStyles,
  });
}

function convertParserError(error: unknown): Refusal {
  const message = error instanceof Error ? error.message : String(error);
  if (message === DEPTH_ERROR_MESSAGE) return { code: 'tooDeep' };
  const reservedName = RESERVED_NAME_ERROR.exec(message)?.[1];
  const cause = reservedName ? `“${reservedName}” cannot name a tag or attribute.` : message;
  return { code: 'malformed', cause };
}

/**
 * Parses well-formed XML. ArchiMate's tags lose their namespace prefix, and attributes keep theirs.
 * Equal styles are one shared node.
 */
export function parseXml({ body, stylePool }: CompactXml): XmlNode {
  try {
    return parseDocument(body, parseDocument(stylePool, []).children);
  } catch (error) {
    throw new RefusalError(convertParserError(error));
  }
}
