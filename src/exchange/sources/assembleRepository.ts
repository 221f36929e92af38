import { runTask, type PausableTask } from '../../tasks/pausableTask';
import { getTagName } from '../archi/read/readTag';
import { MAX_XML_DEPTH } from '../limits';
import { RefusalError } from '../refusal';
import type { NoticeLog } from '../report';
import { decodeXmlFile } from '../decodeXmlFile';
import { parseXml } from '../xml/parseXml';
import { createXmlNode, getLocalName, type XmlNode } from '../xml/xmlNode';
import type { ZipEntry } from './zipArchive';

const FOLDER_FILE_NAME = 'folder.xml';
/** Archi's attribute for a reference, where coArchi's tag has another name. */
const REFERENCE_ATTRIBUTES = new Map([['referencedModel', 'model']]);

/** coArchi writes a reference to another file as a child tag with `href="File.xml#id"`. */
function inlineReferences(tag: XmlNode): void {
  tag.children = tag.children.filter((child) => {
    const { href } = child.attributes;
    if (href === undefined) {
      child.name = getTagName(child);
      inlineReferences(child);
      return true;
    }
    const name = REFERENCE_ATTRIBUTES.get(child.name) ?? child.name;
    const id = href.slice(href.indexOf('#') + 1);
    tag.attributes[name] = tag.attributes[name] ? `${tag.attributes[name]} ${id}` : id;
    return false;
  });
}

function parseEntry({ path, readBytes }: ZipEntry, log: NoticeLog): XmlNode {
  try {
    const tag = runTask(parseXml(runTask(decodeXmlFile(readBytes(), log))));
    inlineReferences(tag);
    for (const name of Object.keys(tag.attributes)) {
      if (name.startsWith('xmlns')) delete tag.attributes[name];
    }
    return tag;
  } catch (error) {
    if (!(error instanceof RefusalError) || error.refusal.code === 'damagedZip') throw error;
    throw new RefusalError({ code: 'damagedRepositoryFile', path, refusal: error.refusal });
  }
}

/**
 * Builds the tree of an Archi model from the files in a coArchi repository's `model` directory.
 * Yields the share of the files that it has read.
 */
export function* assembleRepository(
  entries: readonly ZipEntry[],
  log: NoticeLog,
): PausableTask<XmlNode> {
  const root = createXmlNode('model');
  const foldersByDirectory = new Map([['', root]]);

  /** A directory's name is its folder's id, and stands in where `folder.xml` is missing. */
  function getFolder(directoryNames: string[]): XmlNode {
    const directory = directoryNames.join('/');
    const existing = foldersByDirectory.get(directory);
    if (existing) return existing;
    const folder = createXmlNode('folder', { name: directoryNames.at(-1) });
    foldersByDirectory.set(directory, folder);
    getFolder(directoryNames.slice(0, -1)).children.push(folder);
    return folder;
  }

  for (const [index, entry] of entries.entries()) {
    yield index / entries.length;
    const directoryNames = entry.path.split('/');
    if (directoryNames.length > MAX_XML_DEPTH) throw new RefusalError({ code: 'tooDeep' });
    const fileName = directoryNames.pop();
    const folder = getFolder(directoryNames);
    const { name, attributes, children } = parseEntry(entry, log);
    if (fileName === FOLDER_FILE_NAME) {
      folder.attributes = attributes;
      folder.children = [...children, ...folder.children];
    } else {
      const typedAttributes = { ...attributes, 'xsi:type': getLocalName(name) };
      folder.children.push(createXmlNode('element', typedAttributes, children));
    }
  }
  return root;
}
