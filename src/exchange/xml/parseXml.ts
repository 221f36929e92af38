import { XMLParser, type MatcherView, type X2jOptions } from 'fast-xml-parser';

import type { PausableTask } from '../../tasks/pausableTask';
import { RefusalError, type Refusal } from '../refusal';
import { describeFault } from './describeXmlFault';
import { splitXml, type XmlChunk, type XmlDocument } from './splitXml';
import { createTreeBuilder, type TreeBuilder } from './treeBuilder';
import type { XmlAttributes, XmlNode } from './xmlNode';

/** The parser refuses `constructor`, `prototype` and `__proto__`. */
const RESERVED_NAME_ERROR = /^\[SECURITY\] Invalid name: "(\w+)"/;

const PARSER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // The callbacks receive a MatcherView as their path, not a string.
  jPath: false,
  parseTagValue: false,
  trimValues: false,
  // By default, a name such as `valueOf` gets a prefix.
  onDangerousProperty: (name: string) => name,
  // splitXml bounds the depth.
  maxNestedTags: Infinity,
};

function convertParserError(error: unknown): Refusal {
  const message = error instanceof Error ? error.message : String(error);
  const reservedName = RESERVED_NAME_ERROR.exec(message)?.[1];
  const cause = reservedName ? `“${reservedName}” cannot name a tag or attribute.` : message;
  return { code: 'malformed', cause };
}

/** Returns a function that parses the next chunk of `text` into `tree`. */
function createChunkParser(text: string, tree: TreeBuilder): (chunk: XmlChunk) => void {
  let skippedTagCount = 0;
  let attributeCount = 0;
  let tagOffsets: readonly number[] = [];

  /** The parser keeps the last value of a repeated attribute, and reports nothing. */
  function checkAttributeCount(attributes: XmlAttributes): void {
    if (attributeCount > 1 && Object.keys(attributes).length < attributeCount)
      throw new RefusalError(describeFault(text, tagOffsets[tree.nodes.length] ?? 0, ''));
    attributeCount = 0;
  }

  // The callbacks' results keep attribute values unconverted, and the parser's own tree empty.
  const options: X2jOptions = {
    ...PARSER_OPTIONS,
    attributeValueProcessor() {
      attributeCount += 1;
      return undefined;
    },
    updateTag(tagName, path, attributes) {
      checkAttributeCount(attributes);
      if (skippedTagCount > 0) skippedTagCount -= 1;
      else tree.addTag(tagName, attributes, (path as MatcherView).getDepth());
      return false;
    },
    tagValueProcessor(_tagName, value, path) {
      tree.addText(value, (path as MatcherView).getDepth());
      return '';
    },
  };
  // Without htmlEntities, numeric character references stay undecoded.
  const decodingParser = new XMLParser({ ...options, htmlEntities: true });
  const literalParser = new XMLParser({ ...options, processEntities: false });

  return (chunk) => {
    ({ tagOffsets, reopenedTagCount: skippedTagCount } = chunk);
    (chunk.xml.includes('&') ? decodingParser : literalParser).parse(chunk.xml);
  };
}

/**
 * Refuses what is not well-formed. ArchiMate's tags lose their namespace prefix, and attributes keep
 * theirs. All repetitions of a style are one node.
 */
export function* parseXml(source: XmlDocument): PausableTask<XmlNode> {
  const tree = createTreeBuilder();
  const parseChunk = createChunkParser(source.text, tree);
  for (const chunk of splitXml(source)) {
    try {
      parseChunk(chunk);
    } catch (error) {
      throw error instanceof RefusalError ? error : new RefusalError(convertParserError(error));
    }
    chunk.repeatedStyles.forEach(tree.insertStyle);
    yield chunk.fraction;
  }
  return tree.finishTree();
}
