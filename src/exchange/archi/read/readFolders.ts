import type { PausableTask } from '../../../tasks/pausableTask';
import { FOLDER_SECTIONS, SECTION_NAMES } from '../../../model/folders/folderSections';
import type { Folder, FolderSection } from '../../../model/records';
import { describeNamed } from '../../describeNode';
import type { XmlNode } from '../../xml/xmlNode';
import { omitUndefined } from '../codecs/codec';
import { FOLDER_CODEC } from '../codecs/recordCodecs';
import { FOLDER_TYPES, getTypeName } from '../vocabulary';
import { decodeContent, readArchiId, splitTag } from './readTag';
import type { ArchiReadContext, TagContent, TagStructure } from './readTag';

const FOLDER_STRUCTURE: TagStructure = { references: [], childNames: ['folder', 'element'] };
/** Archi 3's folder of junctions, which became the folder Other. */
const LEGACY_OTHER_TYPE = 'connectors';

/** The tag of an element, a relationship or a view. */
export interface MemberTag {
  tag: XmlNode;
  folderId?: string;
}

export function* readFolders(root: TagContent, context: ArchiReadContext) {
  const folders = new Map<string, Folder>();
  const members: MemberTag[] = [];
  const freeSections = new Set(FOLDER_SECTIONS);

  /** Removes `type` from the settings where it becomes the section. */
  function claimSection({ settings }: TagContent): FolderSection | undefined {
    if (context.rules.isLegacy && settings.type === LEGACY_OTHER_TYPE)
      Object.assign(settings, { type: FOLDER_TYPES.other, name: SECTION_NAMES.other });
    const section = [...freeSections].find((free) => FOLDER_TYPES[free] === settings.type);
    if (section) freeSections.delete(section);
    if (section || context.rules.isLegacy) delete settings.type;
    return section;
  }

  function* readFolder(tag: XmlNode, parentId: string | undefined): PausableTask {
    yield 0;
    const content = splitTag(tag, FOLDER_STRUCTURE);
    const describeFolder = () => describeNamed('folder', content.settings.name);
    const section = parentId ? undefined : claimSection(content);
    const id = readArchiId(tag, describeFolder, context);
    const fields = decodeContent(content, FOLDER_CODEC, describeFolder, context.log);
    folders.set(
      id,
      omitUndefined({ id, parentId, section, ...fields, properties: content.properties }),
    );
    yield* readChildren(content, id);
  }

  function* readChildren(
    { childrenByName }: TagContent,
    folderId: string | undefined,
  ): PausableTask {
    for (const tag of childrenByName.get('folder') ?? []) yield* readFolder(tag, folderId);
    for (const tag of childrenByName.get('element') ?? []) {
      // Some versions of Archi 2 stored a subfolder as an element.
      if (getTypeName(tag) === 'Folder') yield* readFolder(tag, folderId);
      else members.push({ tag, folderId });
    }
  }

  yield* readChildren(root, undefined);
  return { folders, members };
}
