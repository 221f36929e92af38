import type { PausableTask } from '../../../tasks/pausableTask';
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

function printTag({ name, attributes, children, text }: XmlNode, indent: string, lines: string[]) {
  let start = `${indent}<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value !== undefined) start += ` ${key}="${escapeAttribute(value)}"`;
  }
  if (children.length === 0) {
    lines.push(text ? `${start}>${escapeText(text)}</${name}>` : `${start}/>`);
    return;
  }
  lines.push(`${start}>`);
  for (const child of children) printTag(child, `${indent}  `, lines);
  lines.push(`${indent}</${name}>`);
}

function printNodes(nodes: readonly XmlNode[], depth: number): string {
  const lines = [''];
  for (const node of nodes) printTag(node, '  '.repeat(depth), lines);
  return lines.join('\n');
}

/**
 * Escapes exactly what Archi does, so that version control shows only the edits. XMLBuilder cannot:
 * it escapes apostrophes, and indents a text that ends in an unescaped `>`.
 */
export function printArchiXml(root: XmlNode): PausableTask<string> {
  return printDocument(root, printNodes);
}
