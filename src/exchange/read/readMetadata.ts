import type { OpaqueXmlNode, Property } from '../../model/records';
import { quoteFileText, type NoticeLog } from '../report';
import { repairValue } from '../schema/valueRules';
import {
  collectDescendants,
  convertToOpaqueNode,
  createXmlNode,
  createTextNode,
  findChild,
  findChildren,
  getLocalName,
  type XmlNode,
} from '../xml/xmlNode';

const DUBLIN_CORE_TERMS = new Set(
  `title creator subject description publisher contributor date type format identifier source
  language relation coverage rights`.split(/\s+/),
);
const HEADER_NAMES = ['schema', 'schemaversion'];

/**
 * Validators check extensions strictly and know only Dublin Core, so any other entry would make the
 * export invalid. Such entries are returned as properties.
 */
export function readMetadata(
  root: XmlNode,
  log: NoticeLog,
): { metadata?: OpaqueXmlNode; properties: Property[] } {
  const properties: Property[] = [];

  function convertToProperties(entry: XmlNode): void {
    for (const { name, text, attributes, children } of collectDescendants(entry)) {
      const value = children.length > 0 ? '' : text.trim() || attributes.value;
      if (!value) continue;
      const propertyName = attributes.name ?? attributes.key ?? getLocalName(name);
      properties.push({ name: propertyName, value });
      log.addNotice('customMetadata', quoteFileText(propertyName));
    }
  }

  function readEntries(entries: XmlNode[]): XmlNode[] {
    const group = createXmlNode('group', {}, entries);
    const header = HEADER_NAMES.flatMap((name) => findChild(group, name) ?? []);
    const terms: XmlNode[] = [];
    for (const entry of entries) {
      const language = entry.attributes['xml:lang'];
      const term = getLocalName(entry.name);
      if (DUBLIN_CORE_TERMS.has(term)) {
        const validLanguage = language && repairValue(language, { kind: 'language' });
        terms.push(createTextNode(`dc:${term}`, entry.text, validLanguage));
      } else if (!header.includes(entry)) {
        convertToProperties(entry);
      }
    }
    return [...header.map(({ name, text }) => createTextNode(name, text)), ...terms];
  }

  const entries = findChildren(root, 'metadata').flatMap((tag) => tag.children);
  const looseEntries = readEntries(entries.filter(({ name }) => name !== 'schemaInfo'));
  const groups = entries
    .filter(({ name }) => name === 'schemaInfo')
    .map((tag) => readEntries(tag.children));
  // The format allows loose entries or groups of them, but not both.
  const children =
    groups.length === 0
      ? looseEntries
      : [looseEntries, ...groups]
          .filter((group) => group.length > 0)
          .map((group) => createXmlNode('schemaInfo', {}, group));
  const metadata =
    children.length > 0 ? convertToOpaqueNode(createXmlNode('metadata', {}, children)) : undefined;
  return { metadata, properties };
}
