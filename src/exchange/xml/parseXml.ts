import { XMLParser } from 'fast-xml-parser';

import { MAX_XML_DEPTH } from '../limits';
import type { Refusal } from '../refusal';
import { POOL_INDEX_ATTRIBUTE, type CompactXml } from './compactXml';
import { ATTRIBUTES_KEY, ORDERED_TREE_OPTIONS, TEXT_KEY, type OrderedNode } from './orderedTree';
import { getLocalName, type XmlNode } from './xmlNode';

const DEPTH_ERROR_MESSAGE = 'Maximum nested tags exceeded';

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

/** A node's text includes that of its children, so markup inside a description loses no words. */
function convertNode(orderedNode: OrderedNode, pooledStyles: XmlNode[]): XmlNode {
  const attributes = orderedNode[ATTRIBUTES_KEY] ?? {};
  const poolIndex = attributes[POOL_INDEX_ATTRIBUTE];
  const pooledStyle = poolIndex && pooledStyles[Number(poolIndex)];
  if (pooledStyle) return pooledStyle;

  const tagName = getTagName(orderedNode);
  const children: XmlNode[] = [];
  let text = '';
  for (const orderedChild of orderedNode[tagName] as OrderedNode[]) {
    const childText = orderedChild[TEXT_KEY];
    if (childText === undefined) {
      const child = convertNode(orderedChild, pooledStyles);
      children.push(child);
      text += child.text;
    } else {
      text += childText;
    }
  }
  return { name: getLocalName(tagName), attributes, children, text };
}

function parseDocument(text: string, pooledStyles: XmlNode[]): XmlNode {
  const orderedNodes: OrderedNode[] = parser.parse(text);
  const orderedRoot = orderedNodes.find((node) => getTagName(node) !== TEXT_KEY);
  if (!orderedRoot) throw new RangeError('Start tag expected.');
  return convertNode(orderedRoot, pooledStyles);
}

/**
 * Parses well-formed XML. Tag names lose their namespace prefix, and attribute names keep theirs.
 * Equal styles are one shared node.
 */
export function parseXml({
  body,
  stylePool,
}: CompactXml): { root: XmlNode } | { refusal: Refusal } {
  try {
    return { root: parseDocument(body, parseDocument(stylePool, []).children) };
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    return {
      refusal: cause === DEPTH_ERROR_MESSAGE ? { code: 'tooDeep' } : { code: 'malformed', cause },
    };
  }
}
