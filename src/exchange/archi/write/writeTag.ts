import type { ArchiExtras, Model, Property } from '../../../model/records';
import { convertFromOpaqueNode, createXmlNode, createTextNode } from '../../xml/xmlNode';
import type { XmlAttributes, XmlNode } from '../../xml/xmlNode';
import { FEATURE_PREFIX, type ArchiSettings } from '../codecs/codec';
import type { ViewItemCodecs } from '../codecs/viewItemCodecs';
import { isNil, TEXT_TAG_NAMES } from '../vocabulary';

/** What the writers of one Archi file share. */
export interface ArchiWriteContext {
  model: Model;
  codecs: ViewItemCodecs;
  mismatchedConnectionIds: ReadonlySet<string>;
  /** The id in the file of the record with this id. */
  formatId(id: string): string;
}

export interface TagParts {
  /** Written in this order. An undefined one takes its value from `settings`. */
  attributes: XmlAttributes;
  settings: ArchiSettings;
  record: { properties?: readonly Property[]; archi?: ArchiExtras };
  /** Before the features. */
  leadingChildren?: XmlNode[];
  /** After the features, and before the texts and properties. */
  children?: XmlNode[];
  trailingChildren?: XmlNode[];
}

/** The order of attributes and children is Archi's, which keeps a version control diff small. */
export function writeTag(name: string, parts: TagParts): XmlNode {
  const { attributes, settings, record } = parts;
  const children = parts.leadingChildren ?? [];
  for (const key in settings) {
    const value = settings[key];
    if (value === undefined) continue;
    if (key.startsWith(FEATURE_PREFIX))
      children.push(createXmlNode('feature', { name: key.slice(FEATURE_PREFIX.length), value }));
    else if (!TEXT_TAG_NAMES.includes(key)) attributes[key] ??= value;
  }
  for (const child of parts.children ?? []) children.push(child);
  for (const tagName of TEXT_TAG_NAMES) {
    const text = settings[tagName];
    if (text !== undefined) children.push(createTextNode(tagName, text));
  }
  for (const { name: key, value } of record.properties ?? [])
    children.push(createXmlNode('property', { key: key || undefined, value: value || undefined }));
  for (const child of record.archi?.children ?? []) {
    // A nil text would erase the one that the user has typed since.
    if (!isNil(child) || !settings[child.name]) children.push(convertFromOpaqueNode(child));
  }
  for (const child of parts.trailingChildren ?? []) children.push(child);
  return createXmlNode(name, attributes, children);
}
