import type { Style } from '../../model/appearance/style';
import type { PropertyDefinition } from '../../model/records';
import type { DescribeTag } from '../describeNode';
import { isValidExchangeId, type IdAllocator } from '../identifiers';
import type { NoticeLog } from '../report';
import type { XmlNode } from '../xml/xmlNode';

/** What the readers of one file share. */
export interface ReadContext {
  log: NoticeLog;
  describeTag: DescribeTag;
  ids: IdAllocator;
  /** A BCP 47 tag: the language of the texts to display. */
  language: string | undefined;
  /** By identifier in the file. */
  propertyDefinitions: Map<string, PropertyDefinition>;
  /** The parser returns one tag for all repetitions of a style, so their records share one object. */
  stylesByTag: Map<XmlNode, Style>;
}

/** The identifier of `node`, or an invented one when that is missing or already in use. */
export function readId(node: XmlNode, context: ReadContext, view?: XmlNode): string {
  const { identifier } = node.attributes;
  if (!identifier) {
    context.log.addNotice('missingId', context.describeTag(node, view));
    return context.ids.generateUniqueId(`id-${node.name}`);
  }
  const id = context.ids.claimId(identifier);
  if (id !== identifier) context.log.addNotice('duplicateId', context.describeTag(node, view));
  else if (!isValidExchangeId(id))
    context.log.addNotice('invalidId', context.describeTag(node, view));
  return id;
}

/** Where a file uses an identifier twice, references resolve to its first use. */
export function registerByFileId<Item>(items: Map<string, Item>, node: XmlNode, item: Item): void {
  const { identifier } = node.attributes;
  if (identifier && !items.has(identifier)) items.set(identifier, item);
}
