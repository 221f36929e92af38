import type { IdMap } from '../model/ids';
import type { Element, Relationship } from '../model/records';
import { quoteText } from './report';
import type { XmlNode } from './xml/xmlNode';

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
  return name?.trim() ? `${term} ${quoteText(name)}` : `an unnamed ${term}`;
}

/** Such as `flow from “Till” to “Ledger”`. */
export function describeRelationship(
  {
    type,
    sourceId,
    targetId,
  }: Pick<Relationship, 'type'> & { sourceId?: string; targetId?: string },
  elements: IdMap<Element>,
  relationships?: IdMap<Relationship>,
): string {
  const describeEnd = (id: string | undefined) => {
    const element = elements.get(id);
    if (!element) return relationships?.has(id) ? 'a relationship' : 'something missing';
    return element.name.trim() ? quoteText(element.name) : 'an unnamed element';
  };
  return `${type} from ${describeEnd(sourceId)} to ${describeEnd(targetId)}`;
}

/** Names a tag for the report, such as `shape “n4” in view “Overview”`. */
export function describeNode(node: XmlNode, view?: XmlNode): string {
  const nameNode = node.children
    .slice(0, MAX_NAME_INDEX + 1)
    .find(({ name }) => name === 'name' || name === 'label');
  const name = nameNode?.text.trim() || (node.attributes.identifier ?? node.attributes.id);
  const term = USER_TERMS.get(node.name) ?? node.name;
  const subject = name ? `${term} ${quoteText(name)}` : `an unnamed ${term}`;
  return view && view !== node ? `${subject} in ${describeNode(view)}` : subject;
}
