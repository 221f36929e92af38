import type { ViewNode } from '../records';

/** Some tools repeat an element's name as each node's label, which would go on showing `oldName`. */
export function updateRepeatedName(node: ViewNode, oldName: string, newName: string): ViewNode {
  const isRepeated = node.label !== '' && node.label.trim() === oldName.trim();
  return isRepeated ? { ...node, label: newName } : node;
}
