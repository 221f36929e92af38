import type { PausableTask } from '../../tasks/pausableTask';
import { XML_DECLARATION } from './escapeXml';
import { countNodes, createXmlNode, type XmlNode } from './xmlNode';

const NODES_PER_STEP = 1000;

/** Prints `nodes` as indented at `depth`, with a line break before each start tag. */
type PrintNodes = (nodes: readonly XmlNode[], depth: number) => string;

/** The start tag of `node` and its end tag, each after a line break. */
function printFrame({ name, attributes }: XmlNode, depth: number, printNodes: PrintNodes) {
  const xml = printNodes([createXmlNode(name, attributes, [createXmlNode('child')])], depth);
  return { start: xml.slice(0, xml.indexOf('\n', 1)), end: xml.slice(xml.lastIndexOf('\n')) };
}

/** Hands the tree to `printNodes` in batches of siblings, and pauses between them. */
export function* printDocument(root: XmlNode, printNodes: PrintNodes): PausableTask<string> {
  const totalCount = countNodes(root);
  const parts = [XML_DECLARATION];
  let printedCount = 0;

  function* printSiblings(nodes: readonly XmlNode[], depth: number): PausableTask {
    let batch: XmlNode[] = [];
    let batchCount = 0;
    function printBatch(): void {
      if (batch.length > 0) parts.push(printNodes(batch, depth));
      printedCount += batchCount;
      [batch, batchCount] = [[], 0];
    }

    for (const node of nodes) {
      const count = countNodes(node, NODES_PER_STEP);
      if (batchCount + count > NODES_PER_STEP) {
        printBatch();
        yield printedCount / totalCount;
      }
      if (count <= NODES_PER_STEP) {
        batch.push(node);
        batchCount += count;
        continue;
      }
      const { start, end } = printFrame(node, depth, printNodes);
      parts.push(start);
      yield* printSiblings(node.children, depth + 1);
      parts.push(end);
    }
    printBatch();
  }

  yield* printSiblings([root], 0);
  parts.push('\n');
  return parts.join('');
}
