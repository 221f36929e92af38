import { XMLParser } from 'fast-xml-parser';

import { MAX_XML_DEPTH } from '../limits';
import type { Refusal } from '../refusal';
import { ATTRIBUTES_KEY, ORDERED_TREE_OPTIONS, TEXT_KEY, type OrderedNode } from './orderedTree';
import { getLocalName, type XmlNode } from './xmlNode';

const DEPTH_ERROR_MESSAGE = 'Maximum nested tags exceeded';

/**
 * Indentation before a start tag carries no meaning, and the parser spends a fifth of its time on it.
 * CDATA sections are matched only to be skipped.
 */
const CDATA_OR_INDENTATION = /(<!\[CDATA\[[\s\S]*?(?:\]\]>|$))|(>)[\r\n]\s*(?=<\w)/g;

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
function convertNode(orderedNode: OrderedNode, tagName: string): XmlNode {
  const children: XmlNode[] = [];
  let text = '';
  for (const orderedChild of orderedNode[tagName] as OrderedNode[]) {
    const childText = orderedChild[TEXT_KEY];
    if (childText === undefined) {
      const child = convertNode(orderedChild, getTagName(orderedChild));
      children.push(child);
      text += child.text;
    } else {
      text += childText;
    }
  }
  const attributes = orderedNode[ATTRIBUTES_KEY] ?? {};
  return { name: getLocalName(tagName), attributes, children, text };
}

/** Parses well-formed XML. Tag names lose their namespace prefix; attribute names keep theirs. */
export function parseXml(text: string): { root: XmlNode } | { refusal: Refusal } {
  let orderedNodes: OrderedNode[];
  try {
    orderedNodes = parser.parse(text.replace(CDATA_OR_INDENTATION, '$1$2'));
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    return {
      refusal: cause === DEPTH_ERROR_MESSAGE ? { code: 'tooDeep' } : { code: 'malformed', cause },
    };
  }
  const orderedRoot = orderedNodes.find((node) => getTagName(node) !== TEXT_KEY);
  return orderedRoot
    ? { root: convertNode(orderedRoot, getTagName(orderedRoot)) }
    : { refusal: { code: 'notXml' } };
}
