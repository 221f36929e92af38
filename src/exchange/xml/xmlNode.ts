import type { OpaqueXmlNode } from '../../model/records';

export const XSI_NAMESPACE = 'http://www.w3.org/2001/XMLSchema-instance';
/** Half of a typical exchange file is a few styles, repeated for every shape. */
export const STYLE_TAG_NAME = 'style';

export type XmlAttributes = Record<string, string | undefined>;

/** An XML tag. The exchange format has no mixed content, so the text is separate from the children. */
export interface XmlNode {
  name: string;
  attributes: XmlAttributes;
  children: XmlNode[];
  /** Includes the children's text, so markup inside a description loses no words. */
  text: string;
  /** Of a parsed tag: the parts of `text` that are outside its children and not blank. */
  ownText?: string;
}

export function createXmlNode(
  name: string,
  attributes: XmlAttributes = {},
  children: XmlNode[] = [],
): XmlNode {
  return { name, attributes, children, text: '', ownText: undefined };
}

export function createTextNode(name: string, text: string, language?: string): XmlNode {
  return { name, attributes: { 'xml:lang': language }, children: [], text };
}

/** The format forbids empty containers, so the result is empty when `children` is. */
export function wrapNodes(name: string, children: XmlNode[]): XmlNode[] {
  return children.length > 0 ? [createXmlNode(name, {}, children)] : [];
}

export function findChild(parent: XmlNode, name: string): XmlNode | undefined {
  return parent.children.find((child) => child.name === name);
}

export function findChildren(parent: XmlNode, name: string): XmlNode[] {
  return parent.children.filter((child) => child.name === name);
}

/** The nodes at `path` below `parent`, through every container of each name. */
export function findByPath(parent: XmlNode, ...path: string[]): XmlNode[] {
  return path.reduce((nodes, name) => nodes.flatMap((node) => findChildren(node, name)), [parent]);
}

/** `root` and all nodes below it, breadth first. */
export function collectDescendants(root: XmlNode): XmlNode[] {
  const nodes = [root];
  for (const node of nodes) {
    for (const child of node.children) nodes.push(child);
  }
  return nodes;
}

/**
 * `root` and its descendants by the attribute `idName`, else `id`. Of duplicates, the first in
 * breadth-first order is kept.
 */
export function indexById(root: XmlNode, idName: 'identifier' | 'id'): Map<string, XmlNode> {
  const nodesById = new Map<string, XmlNode>();
  for (const node of collectDescendants(root)) {
    const id = node.attributes[idName] ?? node.attributes.id;
    if (id !== undefined && !nodesById.has(id)) nodesById.set(id, node);
  }
  return nodesById;
}

/** The number of nodes in the tree of `root`, with a style as one. Past `limit`, so is any subtree. */
export function countNodes(root: XmlNode, limit = Infinity): number {
  return root.children.reduce((count, child) => {
    const isOpened = child.children.length > 0 && child.name !== STYLE_TAG_NAME && count <= limit;
    return count + (isOpened ? countNodes(child, limit) : 1);
  }, 1);
}

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function isArchiMateNamespace(namespace: string): boolean {
  return /archimate/i.test(namespace);
}

export function convertToOpaqueNode({ name, attributes, children, text }: XmlNode): OpaqueXmlNode {
  const entries = Object.entries(attributes).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, value] as const],
  );
  return {
    name,
    attributes: Object.fromEntries(entries),
    children: text && children.length === 0 ? [text] : children.map(convertToOpaqueNode),
  };
}

export function convertFromOpaqueNode({ name, attributes, children }: OpaqueXmlNode): XmlNode {
  return {
    name,
    attributes: { ...attributes },
    children: children.filter((child) => typeof child !== 'string').map(convertFromOpaqueNode),
    text: children.filter((child) => typeof child === 'string').join(''),
  };
}
