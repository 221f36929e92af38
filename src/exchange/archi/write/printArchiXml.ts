import type { LayoutTask } from '../../../layout/layoutTask';
import { createEscaper, NAMED_REFERENCES } from '../../xml/escapeXml';
import { printDocument } from '../../xml/printDocument';
import type { XmlNode } from '../../xml/xmlNode';

const escapeText = createEscaper({ ...NAMED_REFERENCES, ']]>': ']]&gt;', '\r': '&#xD;' });
const escapeAttribute = createEscaper({
  ...NAMED_REFERENCES,
  '\r': '&#xD;',
  '\n': '&#xA;',
  '\t': '&#x9;',
});

function printNodes(nodes: readonly XmlNode[], depth: number): string {
  const indent = `\n${'  '.repeat(depth)}`;
  let xml = '';
  for (const { name, attributes, children, text } of nodes) {
    xml += `${indent}<${name}`;
    for (const key in attributes) {
      const value = attributes[key];
      if (value !== undefined) xml += ` ${key}="${escapeAttribute(value)}"`;
    }
    if (children.length > 0) xml += `>${printNodes(children, depth + 1)}${indent}</${name}>`;
    else xml += text ? `>${escapeText(text)}</${name}>` : '/>';
  }
  return xml;
}

/**
 * Escapes exactly what Archi does, so that version control shows only the edits. XMLBuilder cannot:
 * it escapes apostrophes, and indents a text that ends in an unescaped `>`.
 */
export function printArchiXml(root: XmlNode): LayoutTask<string> {
  return printDocument(root, printNodes);
}
