import { quoteText } from './report';
import type { XmlNode } from './xml/xmlNode';

const USER_TERMS = new Map([
  ['node', 'shape'],
  ['connection', 'connector'],
  ['item', 'folder'],
  ['propertyDefinition', 'property'],
]);

/** Names a tag for the report, such as `shape “n4” in view “Overview”`. */
export function describeNode(node: XmlNode, view?: XmlNode): string {
  const nameNode = node.children.find(({ name }) => name === 'name' || name === 'label');
  const name = nameNode?.text.trim() || (node.attributes.identifier ?? node.attributes.id);
  const term = USER_TERMS.get(node.name) ?? node.name;
  const subject = name ? `${term} ${quoteText(name)}` : `an unnamed ${term}`;
  return view && view !== node ? `${subject} in ${describeNode(view)}` : subject;
}
