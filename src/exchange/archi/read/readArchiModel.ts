import { runSubtask, visitInTask, type PausableTask } from '../../../tasks/pausableTask';
import { createFolderLookup } from '../../../model/folders/folderTree';
import { getMemberSection, type FolderMember } from '../../../model/folders/folderSections';
import { DEFAULT_GRID_SIZE } from '../../../model/defaults';
import { createId } from '../../../model/ids';
import type { Canvas, Model } from '../../../model/records';
import { describeNamed, describeRelationship } from '../../describeNode';
import { createIdAllocator } from '../../identifiers';
import type { NoticeLog } from '../../report';
import { indexById, type XmlNode } from '../../xml/xmlNode';
import { getVersionRules } from '../archiVersion';
import { omitUndefined } from '../codecs/codec';
import { MODEL_CODEC } from '../codecs/recordCodecs';
import { createViewItemCodecs } from '../codecs/viewItemCodecs';
import { readArchiConcepts, readProfiles } from './readArchiConcepts';
import { readFolders, type MemberTag } from './readFolders';
import { decodeContent, readArchiId, splitTag } from './readTag';
import type { ArchiReadContext, TagStructure } from './readTag';
import { isViewTag, readArchiViews } from './readArchiViews';

const MODEL_STRUCTURE: TagStructure = {
  references: ['xmlns', 'xmlns:xsi', 'xmlns:archimate', 'xmlns:canvas'],
  childNames: ['folder', 'element', 'profile'],
};

/** Archi refuses to save a record outside the standard folder of its section. */
function moveMisplacedMembers(model: Model, { log, rules }: ArchiReadContext): void {
  const { getSection, findSectionFolder } = createFolderLookup(model.folders);
  const describeMember = (member: FolderMember) =>
    'sourceId' in member
      ? describeRelationship(member, model.elements, model.relationships)
      : describeNamed('type' in member ? 'element' : 'view', member.name);

  for (const members of [model.elements, model.relationships, model.views]) {
    for (const member of members.values()) {
      const section = getMemberSection(member);
      const folderSection = getSection(member.folderId);
      if (folderSection === section || !member.folderId) continue;
      // A record in a top-level folder of the author's stays there. Export nests that folder.
      if (folderSection) member.folderId = findSectionFolder(section)?.id;
      if (!rules.isLegacy) log.addNotice('misplacedRecord', describeMember(member));
    }
  }
}

/** Builds the records from Archi's own format. The model may have no view and no name yet. */
export function* readArchiModel(root: XmlNode, log: NoticeLog): PausableTask<Model> {
  // Generated files put Archi's tags under the root of an exchange file.
  const { id, identifier, name, version } = root.attributes;
  if (!id && identifier) root.attributes = { id: identifier, name, version };

  const rules = getVersionRules(root.attributes.version);
  const context: ArchiReadContext = {
    log,
    ids: createIdAllocator(() => indexById(root, 'id').keys()),
    rules,
    codecs: createViewItemCodecs(rules),
  };
  const content = splitTag(root, MODEL_STRUCTURE);
  const profileTags = content.childrenByName.get('profile') ?? [];
  const { folders, members } = yield* readFolders(content, context);
  const { specializations, unknownProfiles } = readProfiles(profileTags, context);
  const conceptTags: MemberTag[] = [];
  const viewTags: MemberTag[] = [];
  const sortMembers = visitInTask(members, (member) =>
    (isViewTag(member) ? viewTags : conceptTags).push(member),
  );
  yield* runSubtask(sortMembers, 0, 0.05);
  const concepts = yield* runSubtask(
    readArchiConcepts(conceptTags, specializations, context),
    0.05,
    0.3,
  );
  const viewTables = yield* runSubtask(readArchiViews(viewTags, concepts, context), 0.3, 1);
  yield 1;

  const describeModel = () => 'the model';
  const { archi, ...texts } = decodeContent(content, MODEL_CODEC, describeModel, log);
  const children = [...(archi?.children ?? []), ...unknownProfiles];
  const canvas: Canvas = omitUndefined({
    id: createId(),
    originalFormat: 'archi',
    exchangeId: readArchiId(root, describeModel, context),
    ...texts,
    snapToGrid: true,
    gridSize: DEFAULT_GRID_SIZE,
    properties: content.properties,
    propertyDefinitions: [],
    organizations: [],
    archi: children.length > 0 ? { ...archi, children } : archi,
  });
  const model = { canvas, ...concepts, ...viewTables, folders, images: new Map() };
  moveMisplacedMembers(model, context);
  return model;
}
