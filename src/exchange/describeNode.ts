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
