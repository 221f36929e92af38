import { quoteText, type NoticeLog } from '../report';
import {
  createNode,
  createTextNode,
  findChildren,
  wrapNodes,
  type XmlAttributes,
  type XmlNode,
} from '../xml/xmlNode';
import { convertNativeDiagram } from './convertNativeDiagram';
import {
  convertProperties,
  convertTexts,
  createProperty,
  getNativeType,
  markUnsupportedProperties,
  type DefinitionIds,
} from './nativeTags';
import { convertNativeViewpoint } from './nativeViewpoints';

/** By Archi's numeric code, whose default is 0. */
const ACCESS_TYPE_NAMES = ['Write', 'Read', 'Access', 'ReadWrite'];
const SKETCH_TYPE = /^(Sketch|Canvas)Model$/;
const DIAGRAM_TYPE = /DiagramModel$/;
/** The property in which Archi's own export names an element's specialization. */
const SPECIALIZATION_KEY = 'Specialization';

/** Converts folders to organization items, and appends the `element` tags in them to `members`. */
function convertFolderContent(folder: XmlNode, members: XmlNode[]): XmlNode[] {
  return folder.children.flatMap((tag) => {
    if (tag.name === 'element') {
      members.push(tag);
      return createNode('item', { identifierRef: tag.attributes.id });
    }
    if (tag.name !== 'folder') return [];
    return createNode('item', { identifier: tag.attributes.id }, [
      ...convertTexts(tag, 'label', 'name'),
      ...convertTexts(tag, 'documentation', 'documentation'),
      ...markUnsupportedProperties(tag),
      ...convertFolderContent(tag, members),
    ]);
  });
}

function getRelationshipAttributes(tag: XmlNode): XmlAttributes {
  const { source, target, accessType = '0', strength, directed } = tag.attributes;
  const type = getNativeType(tag);
  return {
    'xsi:type': type,
    source,
    target,
    accessType:
      type === 'AccessRelationship'
        ? (ACCESS_TYPE_NAMES[Number(accessType)] ?? accessType)
        : undefined,
    modifier: strength,
    isDirected: directed,
  };
}

function getElementAttributes(tag: XmlNode): XmlAttributes {
  const type = getNativeType(tag);
  return { 'xsi:type': type === 'Junction' && tag.attributes.type === 'or' ? 'OrJunction' : type };
}

/** Rewrites Archi's own format, current or legacy, in the exchange format's vocabulary. */
export function convertNativeModel(root: XmlNode, log: NoticeLog): XmlNode {
  const definitionIds: DefinitionIds = new Map();
  const members: XmlNode[] = [];
  const items = convertFolderContent(root, members);
  const profileNames = new Map(
    findChildren(root, 'profile').map(({ attributes }) => [attributes.id, attributes.name]),
  );
  const junctionIds = new Set(
    members
      .filter((tag) => getNativeType(tag).endsWith('Junction'))
      .map((tag) => tag.attributes.id),
  );

  function convertRecord(
    tag: XmlNode,
    name: string,
    attributes: XmlAttributes,
    content: XmlNode[] = [],
  ) {
    const specializations = (tag.attributes.profiles?.split(' ') ?? [])
      .flatMap((id) => profileNames.get(id) ?? [])
      .map((profileName) => createProperty(SPECIALIZATION_KEY, profileName, definitionIds));
    return createNode(name, { identifier: tag.attributes.id, ...attributes }, [
      ...convertTexts(tag, 'name', 'name'),
      ...convertTexts(tag, 'documentation', 'documentation', 'purpose'),
      ...wrapNodes('properties', specializations),
      ...convertProperties(tag, definitionIds),
      ...content,
    ]);
  }

  const [elements, relationships, views]: [XmlNode[], XmlNode[], XmlNode[]] = [[], [], []];
  for (const tag of members) {
    const type = getNativeType(tag);
    if (SKETCH_TYPE.test(type)) log.addNotice('sketch', quoteText(tag.attributes.name ?? type));
    if (SKETCH_TYPE.test(type) || DIAGRAM_TYPE.test(type)) {
      const viewpoint = convertNativeViewpoint(tag.attributes.viewpoint);
      views.push(convertRecord(tag, 'view', { viewpoint }, convertNativeDiagram(tag, junctionIds)));
    } else if (type.endsWith('Relationship') || tag.attributes.source) {
      relationships.push(convertRecord(tag, 'relationship', getRelationshipAttributes(tag)));
    } else {
      elements.push(convertRecord(tag, 'element', getElementAttributes(tag)));
    }
  }

  const model = convertRecord(root, 'model', {}, [
    ...findChildren(root, 'metadata'),
    ...wrapNodes('elements', elements),
    ...wrapNodes('relationships', relationships),
    ...wrapNodes('organizations', items),
    ...wrapNodes('views', wrapNodes('diagrams', views)),
  ]);
  const definitions = [...definitionIds].map(([key, identifier]) =>
    createNode('propertyDefinition', { identifier, type: 'string' }, [createTextNode('name', key)]),
  );
  model.children.push(...wrapNodes('propertyDefinitions', definitions));
  return model;
}
