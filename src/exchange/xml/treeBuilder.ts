import type { RepeatedStyle } from './splitXml';
import { createXmlNode, getLocalName, isArchiMateNamespace } from './xmlNode';
import type { XmlAttributes, XmlNode } from './xmlNode';

/** Builds a tree from tags and texts in document order. The root has depth 1. */
export interface TreeBuilder {
  /** By tag index. */
  nodes: readonly XmlNode[];
  addTag(tagName: string, attributes: XmlAttributes, depth: number): void;
  /** `depth` is that of the tag which holds `text`. */
  addText(text: string, depth: number): void;
  insertStyle(style: RepeatedStyle): void;
  /** Closes the open tags, and returns the root. */
  finishTree(): XmlNode;
}

export function createTreeBuilder(): TreeBuilder {
  const document = createXmlNode('');
  const nodes: XmlNode[] = [];
  const ancestors: XmlNode[] = [];
  let openNode = document;

  /** An extension keeps its prefix, so that `<vendor:name>` is not taken for `<name>`. */
  function resolveTagName(tagName: string, attributes: XmlAttributes): string {
    const colonIndex = tagName.indexOf(':');
    if (colonIndex < 0) return tagName;
    const declaration = `xmlns:${tagName.slice(0, colonIndex)}`;
    const namespace =
      attributes[declaration] ??
      ancestors.findLast((ancestor) => ancestor.attributes[declaration])?.attributes[declaration];
    return namespace && !isArchiMateNamespace(namespace) ? tagName : getLocalName(tagName);
  }

  function closeTagsBelow(depth: number): void {
    while (ancestors.length > depth) {
      const { text } = openNode;
      openNode = ancestors.pop() ?? document;
      openNode.text += text;
    }
  }

  return {
    nodes,
    addTag(tagName, attributes, depth) {
      closeTagsBelow(depth - 1);
      ancestors.push(openNode);
      const name = resolveTagName(tagName, attributes);
      const node: XmlNode = { name, attributes, children: [], text: '', ownText: undefined };
      nodes.push(node);
      openNode.children.push(node);
      openNode = node;
    },
    addText(text, depth) {
      closeTagsBelow(depth);
      openNode.text += text;
      if (text.trim()) openNode.ownText = (openNode.ownText ?? '') + text;
    },
    insertStyle({ originalTagIndex, parentTagIndex, childIndex }) {
      const style = nodes[originalTagIndex];
      if (style) nodes[parentTagIndex]?.children.splice(childIndex, 0, style);
    },
    finishTree() {
      closeTagsBelow(0);
      return nodes[0] ?? document;
    },
  };
}
