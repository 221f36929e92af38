import fc from 'fast-check';

import type { Command, NodeContent } from '../../src/model/commands/command';
import { createEmptyModel } from '../../src/model/defaults';
import { getFirstView } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import { applyCommands } from '../../src/model/commands/applyCommands';
import type { ElementType } from '../../src/notation/elementTypes';

const nodeArbitrary = fc.record({
  type: fc.constantFrom<ElementType | 'group' | 'note'>(
    'Goal',
    'Capability',
    'BusinessProcess',
    'BusinessFunction',
    'ApplicationComponent',
    'ApplicationProcess',
    'Node',
    'WorkPackage',
    'AndJunction',
    'Grouping',
    'group',
    'note',
  ),
  size: fc.option(
    fc.record({
      width: fc.integer({ min: 60, max: 500 }),
      height: fc.integer({ min: 40, max: 250 }),
    }),
    { nil: undefined, freq: 2 },
  ),
  parentSeed: fc.option(fc.nat(), { nil: undefined, freq: 2 }),
});

const edgeArbitrary = fc.record({
  sourceSeed: fc.nat(),
  targetSeed: fc.nat(),
  type: fc.constantFrom('triggering', 'flow', 'serving', 'composition', 'association'),
  name: fc.constantFrom('', '', 'sends the signed contract'),
});

/** The model's rules reject some commands: such a node stays at the top level, and such an edge is a plain line. */
function buildNodeCommands(
  viewId: string,
  { type, size, parentSeed }: typeof nodeArbitrary extends fc.Arbitrary<infer Node> ? Node : never,
  index: number,
): Command[] {
  const id = `node-${index}`;
  const elementId = `element-${index}`;
  const isElement = type !== 'group' && type !== 'note';
  const content: NodeContent = isElement ? { kind: 'element', elementId } : { kind: type };
  const position = { x: (index % 5) * 600, y: Math.floor(index / 5) * 320 };
  const commands: Command[] = [{ type: 'createNode', id, viewId, content, position, size }];
  if (isElement) commands.unshift({ type: 'createElement', id: elementId, elementType: type });
  if (parentSeed !== undefined && index > 0)
    commands.push({ type: 'setParent', ids: [id], parentId: `node-${parentSeed % index}` });
  return commands;
}

/**
 * A model with one view of any shape: cycles, self-loops and parallel edges arise from the random
 * ends. Without nesting, no nodes overlap. Nested nodes start outside their parents.
 */
export function createViewArbitrary({ isNested }: { isNested: boolean }): fc.Arbitrary<Model> {
  return fc
    .record({
      nodes: fc.array(nodeArbitrary, { minLength: 1, maxLength: 24, size: 'max' }),
      edges: fc.array(edgeArbitrary, { maxLength: 30, size: 'max' }),
      snapToGrid: fc.boolean(),
      gridSize: fc.constantFrom(10, 20, 25),
    })
    .map(({ nodes, edges, ...fields }) => {
      const model = createEmptyModel();
      const viewId = getFirstView(model).id;
      const nodeCommands = nodes.flatMap((node, index) =>
        buildNodeCommands(viewId, isNested ? node : { ...node, parentSeed: undefined }, index),
      );
      const edgeCommands = edges.flatMap(
        ({ sourceSeed, targetSeed, type, name }, index): Command[] => {
          const [source, target] = [sourceSeed % nodes.length, targetSeed % nodes.length];
          const relationshipId = `relationship-${index}`;
          const connection = {
            type: 'createConnection',
            id: `connection-${index}`,
            viewId,
            sourceId: `node-${source}`,
            targetId: `node-${target}`,
          } as const;
          return [
            {
              type: 'createRelationship',
              id: relationshipId,
              relationshipType: type,
              sourceId: `element-${source}`,
              targetId: `element-${target}`,
              fields: { name },
            },
            { ...connection, relationshipId },
            connection,
          ];
        },
      );
      const commands: Command[] = [
        { type: 'updateCanvas', fields },
        ...nodeCommands,
        ...edgeCommands,
      ];
      return applyCommands(model, commands, 'pro').model;
    });
}
