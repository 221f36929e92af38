import type { PausableTask } from '../../tasks/pausableTask';
import { extractFoldersInSteps, type ExtractedFolders } from '../../model/folders/extractFolders';
import { getMemberSection } from '../../model/folders/folderSections';
import type { OrganizationItem, Tables } from '../../model/records';
import { findChildren, type XmlNode } from '../xml/xmlNode';
import { readId, type ReadContext } from './readContext';
import { readLabelAndDescription } from './readTexts';

const ITEMS_PER_STEP = 500;

function* readItems(parent: XmlNode, context: ReadContext): PausableTask<OrganizationItem[]> {
  const items: OrganizationItem[] = [];
  for (const tag of findChildren(parent, 'item')) {
    if (items.length % ITEMS_PER_STEP === 0) yield 0;
    const { identifier, identifierRef } = tag.attributes;
    if (identifierRef && !context.ids.isIdKnown(identifierRef)) {
      const location = parent.name === 'item' ? context.describeTag(parent) : 'the top folder';
      context.log.addNotice('danglingLink', `an entry in ${location}`);
    }
    const item = Object.assign(readLabelAndDescription(tag, context), {
      id: identifier ? readId(tag, context) : undefined,
      recordId: identifierRef,
      children: tag.children.length > 0 ? yield* readItems(tag, context) : [],
    });
    items.push(item);
  }
  return items;
}

/** Sets the `folderId` of the members. Must run last, since an item can refer to any record. */
export function* readOrganizations(
  root: XmlNode,
  { elements, relationships, views }: Pick<Tables, 'elements' | 'relationships' | 'views'>,
  context: ReadContext,
): PausableTask<ExtractedFolders> {
  const findMember = (id: string) => elements.get(id) ?? relationships.get(id) ?? views.get(id);
  const trees: OrganizationItem[][] = [];
  for (const tree of findChildren(root, 'organizations'))
    trees.push(yield* readItems(tree, context));
  const extracted = yield* extractFoldersInSteps(trees, (id) => {
    const member = findMember(id);
    return member && getMemberSection(member);
  });
  yield 1;
  extracted.folderIdsByRecordId.forEach((folderId, id) => {
    const member = findMember(id);
    if (member) member.folderId = folderId;
  });
  return extracted;
}
