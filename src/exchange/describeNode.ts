import type { IdMap } from '../model/ids';
import type { Element, Relationship } from '../model/records';
import { quoteFileText } from './report';
import { indexById, type XmlNode } from './xml/xmlNode';

/** A name comes first, or nearly. Searching all children for each fault would take quadratic time. */
const MAX_NAME_INDEX = 3;
const USER_TERMS = new Map([
  ['node', 'shape'],
  ['connection', 'connector'],
  ['item', 'folder'],
  ['propertyDefinition', 'property'],
]);

/** Such as `folder “Core”`. */
export function describeNamed(term: string, name: string | undefined): string {
  return name?.trim() ? `${term} ${quoteFileText(name)}` : `an unnamed ${term}`;
}

/** Such as `flow from “Till” to “Ledger”`. */
export function describeRelationship(
  { type, sourceId, targetId }: { type: string; sourceId?: string; targetId?: string },
  elements: IdMap<Element>,
  relationships?: IdMap<Relationship>,
): string {
  const describeEnd = (id: string | undefined) => {
    const element = elements.get(id);
    if (!element) return relationships?.has(id) ? 'a relationship' : 'something missing';
    return element.name.trim() ? quoteFileText(element.name) : 'an unnamed element';
  };
  return `${type} from ${describeEnd(sourceId)} to ${describeEnd(targetId)}`;
}

/** Names a tag of an exchange file for the report, such as `shape “CRM” in view “Overview”`. */
export type DescribeTag = (tag: XmlNode, view?: XmlNode) => string;

function findName(tag: XmlNode | undefined): string | undefined {
  const nameTag = tag?.children
    .slice(0, MAX_NAME_INDEX + 1)
    .find(({ name }) => name === 'name' || name === 'label');
  return nameTag?.text.trim() || undefined;
}

/** A tag without a name is known by the concept that it shows, or by its ends. */
export function createTagDescriber(root: XmlNode): DescribeTag {
  let tagsById: Map<string, XmlNode> | undefined;

  function findTag(id: string | undefined): XmlNode | undefined {
    if (id === undefined) return undefined;
    tagsById ??= indexById(root, 'identifier');
    return tagsById.get(id);
  }

  function findShownName(tag: XmlNode | undefined): string | undefined {
    return findName(tag) ?? findName(findTag(tag?.attributes.elementRef));
  }

  function describeSubject(tag: XmlNode): string {
    const term = USER_TERMS.get(tag.name) ?? tag.name;
    const name = findShownName(tag);
    const sourceName = findShownName(findTag(tag.attributes.source));
    const targetName = findShownName(findTag(tag.attributes.target));
    const { x, y } = tag.attributes;
    if (!name && x && y) return `the ${term} at ${x}, ${y}`;
    if (name || !(sourceName || targetName)) return describeNamed(term, name);
    return [
      term,
      sourceName && `from ${quoteFileText(sourceName)}`,
      targetName && `to ${quoteFileText(targetName)}`,
    ]
      .filter(Boolean)
      .join(' ');
  }

  return (tag, view) =>
    view && view !== tag
      ? `${describeSubject(tag)} in ${describeSubject(view)}`
      : describeSubject(tag);
}
