import type { XmlAttributes } from './xmlNode';

export const TEXT_KEY = '#text';
export const ATTRIBUTES_KEY = ':@';

/** fast-xml-parser's `preserveOrder` shape: a text, or a tag name with its children and attributes. */
export interface OrderedNode {
  [TEXT_KEY]?: string;
  [ATTRIBUTES_KEY]?: XmlAttributes;
  [tagName: string]: OrderedNode[] | XmlAttributes | string | undefined;
}

export const ORDERED_TREE_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  jPath: false,
};
