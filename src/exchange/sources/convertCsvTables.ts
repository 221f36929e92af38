import { deriveId } from '../../model/ids';
import { CURRENT_VERSION } from '../archi/archiVersion';
import { ACCESS_TYPES_BY_CODE } from '../archi/codecs/recordCodecs';
import { RefusalError, type CsvTableKind } from '../refusal';
import { quoteFileText, type NoticeLog } from '../report';
import { findElementType, findRelationshipType } from '../schema/typeNames';
import { createXmlNode, type XmlAttributes, type XmlNode } from '../xml/xmlNode';
import type { CsvTable } from './csvTable';

const MODEL_TYPE_NAME = 'archimatemodel';
const KNOWN_COLUMNS = /^(id|type|name|documentation|source|target|specialization|key|value|)$/i;

type Row = CsvTable['rows'][number];

function getToken(row: Row, column: string): string {
  return row.get(column)?.trim() ?? '';
}

/** The attributes that Archi writes as a row of the properties file, or undefined for a property. */
function convertAttribute(typeName: string | undefined, key: string, text: string) {
  const value = text.trim().toLowerCase();
  switch (`${findRelationshipType(typeName) ?? findElementType(typeName)} ${key}`) {
    case 'access Access_Type': {
      const index = ACCESS_TYPES_BY_CODE.findIndex(
        (accessType) => accessType.toLowerCase() === value,
      );
      return index < 0 ? undefined : { accessType: index > 0 ? String(index) : undefined };
    }
    case 'influence Influence_Strength':
      return { strength: text.trim() || undefined };
    case 'association Directed':
      return { directed: value === 'true' ? value : undefined };
    case 'AndJunction Junction_Type':
      return { type: value === 'or' ? value : undefined };
    default:
      return undefined;
  }
}

function getRows(tables: readonly CsvTable[], kind: CsvTableKind): Row[] {
  const [table, secondTable] = tables.filter((candidate) => candidate.kind === kind);
  if (secondTable) throw new RefusalError({ code: 'severalModels' });
  if (!table && kind === 'elements') throw new RefusalError({ code: 'csvWithoutElements' });
  return table?.rows ?? [];
}

/** Builds the tree of an Archi model, without folders and views, from Archi's CSV files. */
export function convertCsvTables(tables: readonly CsvTable[], log: NoticeLog): XmlNode {
  const root = createXmlNode('model', { id: 'id-model', version: CURRENT_VERSION });
  // A property without an id belongs to the model.
  const tagsById = new Map([['', root]]);
  const profileIds = new Map<string, string>();

  function getProfileId(conceptType: string, name: string): string {
    const key = `${conceptType} ${name}`;
    const existingId = profileIds.get(key);
    if (existingId) return existingId;
    const id = deriveId('specialization', key);
    profileIds.set(key, id);
    root.children.push(createXmlNode('profile', { id, name, conceptType }));
    return id;
  }

  function addConcept(row: Row): XmlNode {
    const typeName = getToken(row, 'type');
    const id = getToken(row, 'id');
    const name = row.get('name') || undefined;
    const documentation = row.get('documentation') || undefined;
    if (typeName.toLowerCase() === MODEL_TYPE_NAME) {
      Object.assign(root.attributes, { name, purpose: documentation }, id && { id });
      return root;
    }
    const specialization = getToken(row, 'specialization');
    const attributes: XmlAttributes = { 'xsi:type': typeName, id, name, documentation };
    if (specialization) attributes.profiles = getProfileId(typeName, specialization);
    if (row.has('source'))
      Object.assign(attributes, {
        source: getToken(row, 'source'),
        target: getToken(row, 'target'),
      });
    const tag = createXmlNode('element', attributes);
    root.children.push(tag);
    return tag;
  }

  for (const row of [...getRows(tables, 'elements'), ...getRows(tables, 'relations')]) {
    const tag = addConcept(row);
    const id = getToken(row, 'id');
    if (!tagsById.has(id)) tagsById.set(id, tag);
  }
  for (const row of getRows(tables, 'properties')) {
    const tag = tagsById.get(getToken(row, 'id'));
    const key = row.get('key') ?? '';
    const value = row.get('value') ?? '';
    const attributes = convertAttribute(tag?.attributes['xsi:type'], key, value);
    if (!tag) log.addNotice('danglingProperty', `${quoteFileText(key)}: ${quoteFileText(value)}`);
    else if (attributes) Object.assign(tag.attributes, attributes);
    else tag.children.push(createXmlNode('property', { key, value }));
  }
  for (const { kind, columnNames } of tables) {
    for (const name of columnNames.filter((column) => !KNOWN_COLUMNS.test(column.trim())))
      log.addNotice('unsupportedContent', `the column ${quoteFileText(name)} of the ${kind} file`);
  }
  return root;
}
