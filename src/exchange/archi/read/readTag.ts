import { appendToGroup } from '../../../model/queries/references';
import type { ArchiExtras, Property } from '../../../model/records';
import { describeNamed } from '../../describeNode';
import type { IdAllocator } from '../../identifiers';
import { quoteFileText, type NoticeLog } from '../../report';
import { collectDescendants, convertToOpaqueNode, type XmlNode } from '../../xml/xmlNode';
import type { VersionRules } from '../archiVersion';
import {
  FEATURE_PREFIX,
  findUnreproducedSettings,
  omitUndefined,
  type Codec,
  type ArchiSettings,
} from '../codecs/codec';
import type { ViewItemCodecs } from '../codecs/viewItemCodecs';
import { isNil, isTypeAttribute, TEXT_TAG_NAMES } from '../vocabulary';

/** What the readers of one Archi file share. */
export interface ArchiReadContext {
  log: NoticeLog;
  ids: IdAllocator;
  rules: VersionRules;
  codecs: ViewItemCodecs;
}

/** The attributes and child tags of a class that link records, and that its reader handles. */
export interface TagStructure {
  references: readonly string[];
  childNames: readonly string[];
}

export interface TagContent {
  settings: ArchiSettings;
  properties: Property[];
  /** The children that TagStructure lists. */
  childrenByName: Map<string, XmlNode[]>;
  unknownChildren: XmlNode[];
  /** Text between the child tags, which Archi's format does not allow. */
  unexpectedText: string | undefined;
}

/** The names of Archi's own fields, which coArchi writes and Archi accepts as well. */
const TAG_ALIASES = new Map([
  ['folders', 'folder'],
  ['elements', 'element'],
  ['children', 'child'],
  ['sourceConnections', 'sourceConnection'],
  ['bendpoints', 'bendpoint'],
  ['properties', 'property'],
  ['features', 'feature'],
  ['profiles', 'profile'],
]);

/** A record in a place where Archi has none is not written back, since its references are unchecked. */
const RECORD_TERMS = new Map([
  ['folder', 'folder'],
  ['element', 'element'],
  ['child', 'shape'],
  ['sourceConnection', 'connector'],
  ['profile', 'specialization'],
]);

/** Any other attribute or tag is reported. Features are not, because plug-ins add their own. */
const ARCHI_SETTING_NAMES = new Set([
  ...TEXT_TAG_NAMES,
  ...`name text version type accessType strength directed viewpoint connectionRouterType background
  font fontColor lineWidth lineColor fillColor alpha borderColor borderType textAlignment
  textPosition imagePath imagePosition locked hintTitle specialization metadata`.split(/\s+/),
]);

export function getTagName({ name }: XmlNode): string {
  return TAG_ALIASES.get(name) ?? name;
}

function hasOnlyAttributes(tag: XmlNode, firstName: string, secondName: string): boolean {
  for (const name in tag.attributes) {
    if (name !== firstName && name !== secondName) return false;
  }
  return tag.children.length === 0 && !tag.text.trim();
}

/** Returns false for a tag that is no property, feature or text in the form that Archi writes. */
function readValueTag(tag: XmlNode, name: string, { settings, properties }: TagContent): boolean {
  const { attributes } = tag;
  if (name === 'property' && hasOnlyAttributes(tag, 'key', 'value')) {
    properties.push({ name: attributes.key ?? '', value: attributes.value ?? '' });
    return true;
  }
  const isFeature = name === 'feature' && hasOnlyAttributes(tag, 'name', 'value');
  const isText = (TEXT_TAG_NAMES.includes(name) || name === 'name') && tag.children.length === 0;
  const key = isFeature ? FEATURE_PREFIX + (attributes.name ?? '') : name;
  if (!(isFeature || isText) || isNil(tag) || settings[key] !== undefined) return false;
  settings[key] = isFeature ? (attributes.value ?? '') : tag.text;
  return true;
}

export function splitTag(tag: XmlNode, { references, childNames }: TagStructure): TagContent {
  const content: TagContent = {
    settings: {},
    properties: [],
    childrenByName: new Map(),
    unknownChildren: [],
    unexpectedText: tag.ownText,
  };
  for (const name in tag.attributes) {
    if (name !== 'id' && !references.includes(name) && !isTypeAttribute(name))
      content.settings[name] = tag.attributes[name];
  }
  for (const child of tag.children) {
    const name = getTagName(child);
    if (childNames.includes(name)) appendToGroup(content.childrenByName, name, child);
    else if (!readValueTag(child, name, content)) content.unknownChildren.push(child);
  }
  return content;
}

function reportUnknownContent(
  extras: ArchiExtras,
  describeOwner: () => string,
  log: NoticeLog,
): void {
  const settingNames = Object.keys(extras.settings ?? {}).filter(
    (name) => !name.startsWith(FEATURE_PREFIX) && !/^xmlns|schemaLocation$/.test(name),
  );
  for (const name of settingNames) {
    if (!ARCHI_SETTING_NAMES.has(name))
      log.addNotice('keptContent', `${quoteFileText(name)} in ${describeOwner()}`);
  }
  for (const { name } of extras.children ?? []) {
    if (!ARCHI_SETTING_NAMES.has(name))
      log.addNotice('keptContent', `${quoteFileText(name)} in ${describeOwner()}`);
  }
}

function reportUnexpectedText(text: string, describeOwner: () => string, log: NoticeLog): void {
  log.addNotice('unsupportedContent', `the text ${quoteFileText(text)} in ${describeOwner()}`);
}

/** The fields that `codec` decodes, and under `archi` whatever else the tag holds. */
export function decodeContent<Fields extends object>(
  { settings, unknownChildren, unexpectedText }: TagContent,
  codec: Codec<Fields>,
  describeOwner: () => string,
  log: NoticeLog,
): Fields & { archi?: ArchiExtras } {
  if (unexpectedText) reportUnexpectedText(unexpectedText, describeOwner, log);
  const fields = codec.decode(settings);
  const unreproduced = findUnreproducedSettings(codec, settings, fields);
  if (!unreproduced && unknownChildren.length === 0) return fields;

  const children = unknownChildren.filter((child) => {
    const term = RECORD_TERMS.get(getTagName(child));
    if (term) {
      const subject = describeNamed(term, child.attributes.name);
      log.addNotice('unsupportedContent', `${subject}, misplaced in ${describeOwner()}`);
    }
    return !term;
  });
  for (const { children: nested, ownText } of children.flatMap(collectDescendants)) {
    if (ownText && nested.length > 0) reportUnexpectedText(ownText, describeOwner, log);
  }
  const archi = omitUndefined({
    settings: unreproduced,
    children: children.length > 0 ? children.map(convertToOpaqueNode) : undefined,
  });
  reportUnknownContent(archi, describeOwner, log);
  return { ...fields, archi };
}

/** The id of `tag`, or a new one when that is missing or already in use. */
export function readArchiId(
  tag: XmlNode,
  describeOwner: () => string,
  { ids, log }: ArchiReadContext,
): string {
  const fileId = tag.attributes.id;
  const id = fileId ? ids.claimId(fileId) : ids.generateUniqueId(`id-${tag.name}`);
  if (id !== fileId) log.addNotice(fileId ? 'duplicateId' : 'missingId', describeOwner());
  return id;
}
