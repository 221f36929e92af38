import type { OrganizationItem } from '../../model/records';
import { describeNode } from '../describeNode';
import { quoteText } from '../report';
import { findChildren, type XmlNode } from '../xml/xmlNode';
import { readId, type ReadContext } from './readContext';
import { readLabelAndDescription } from './readTexts';

function readItems(parent: XmlNode, context: ReadContext): OrganizationItem[] {
  return findChildren(parent, 'item').map((tag) => {
    const { identifier, identifierRef } = tag.attributes;
    if (identifierRef && !context.ids.isIdKnown(identifierRef)) {
      const location = parent.name === 'item' ? describeNode(parent) : 'the top folder';
      context.log.addNotice('danglingLink', `entry ${quoteText(identifierRef)} in ${location}`);
    }
    return Object.assign(readLabelAndDescription(tag, context), {
      id: identifier ? readId(tag, context) : undefined,
      recordId: identifierRef,
      children: readItems(tag, context),
    });
  });
}

/** Must run after all records are read, since an item can refer to any of them. */
export function readOrganizations(root: XmlNode, context: ReadContext): OrganizationItem[][] {
  return findChildren(root, 'organizations').map((tree) => readItems(tree, context));
}
