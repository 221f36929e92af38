import { extractFolders, type ExtractedFolders } from '../../model/folders/extractFolders';
import { getMemberSection } from '../../model/folders/folderSections';
import type { OrganizationItem, Tables } from '../../model/records';
import { findChildren, type XmlNode } from '../xml/xmlNode';
import { readId, type ReadContext } from './readContext';
import { readLabelAndDescription } from './readTexts';

function readItems(parent: XmlNode, context: ReadContext): OrganizationItem[] {
  return findChildren(parent, 'item').map((tag) => {
    const { identifier, identifierRef } = tag.attributes;
    if (identifierRef && !context.ids.isIdKnown(identifierRef)) {
      const location = parent.name === 'item' ? context.describeTag(parent) : 'the top folder';
      context.log.addNotice('danglingLink', `an entry in ${location}`);
    }
    return Object.assign(readLabelAndDescription(tag, context), {
      id: identifier ? readId(tag, context) : undefined,
      recordId: identifierRef,
      children: readItems(tag, context),
    });
  });
}

/** Sets the `folderId` of the members. Must run last, since an item can refer to any record. */
export function readOrganizations(
  root: XmlNode,
  { elements, relationships, views }: Pick<Tables, 'elements' | 'relationships' | 'views'>,
  context: ReadContext,
): ExtractedFolders {
  const findMember = (id: string) => elements.get(id) ?? relationships.get(id) ?? views.get(id);
  const trees = findChildren(root, 'organizations').map((tree) => readItems(tree, context));
  const extracted = extractFolders(trees, (id) => {
    const member = findMember(id);
    return member && getMemberSection(member);
  });
  extracted.folderIdsByRecordId.forEach((folderId, id) => {
    const member = findMember(id);
    if (member) member.folderId = folderId;
  });
  return extracted;
}
