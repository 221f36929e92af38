import { applyCommands } from '../../src/model/commands/applyCommands';
import type { Command } from '../../src/model/commands/command';
import { createEmptyModel } from '../../src/model/defaults';
import { getFirstView } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import type { ElementType } from '../../src/notation/elementTypes';
import type { RelationshipType } from '../../src/notation/relationshipTypes';

interface ModelSpecification {
  name?: string;
  /** Keys are both id and name. The node of element "A" has the id "A-node". */
  elements?: Record<string, ElementType | { type: ElementType; x: number; y: number }>;
  /** The relationship has the id "A-serving-B", and its connection "A-serving-B-connection". */
  relationships?: (readonly [source: string, type: RelationshipType, target: string])[];
}

/** Applies commands on the Pro tier, and throws when one is rejected. */
export function applyOrThrow(model: Model, commands: Command[]): Model {
  const result = applyCommands(model, commands, 'pro');
  const rejection = result.rejections.find(Boolean);
  if (rejection) throw new Error(`command was rejected: ${JSON.stringify(rejection)}`);
  return result.model;
}

/** Builds a model with one view. Elements without a position fill rows of five. */
export function buildModel({
  name,
  elements = {},
  relationships = [],
}: ModelSpecification = {}): Model {
  const model = createEmptyModel({ name });
  const viewId = getFirstView(model).id;

  const elementCommands = Object.entries(elements).flatMap(([id, value], index): Command[] => {
    const { type, x, y } =
      typeof value === 'string'
        ? { type: value, x: 40 + (index % 5) * 220, y: 40 + Math.floor(index / 5) * 120 }
        : value;
    return [
      { type: 'createElement', id, elementType: type, fields: { name: id } },
      {
        type: 'createNode',
        id: `${id}-node`,
        viewId,
        content: { kind: 'element', elementId: id },
        position: { x, y },
      },
    ];
  });
  const relationshipCommands = relationships.flatMap(
    ([sourceId, relationshipType, targetId]): Command[] => {
      const id = `${sourceId}-${relationshipType}-${targetId}`;
      return [
        { type: 'createRelationship', id, relationshipType, sourceId, targetId },
        {
          type: 'createConnection',
          id: `${id}-connection`,
          viewId,
          relationshipId: id,
          sourceId: `${sourceId}-node`,
          targetId: `${targetId}-node`,
        },
      ];
    },
  );
  return applyOrThrow(model, [...elementCommands, ...relationshipCommands]);
}

/** A model of `elementCount` unrelated application components, named "Element 1" and so on. */
export function buildModelOfSize(elementCount: number): Model {
  const entries = Array.from({ length: elementCount }, (_, index) => [
    `Element ${index + 1}`,
    'ApplicationComponent',
  ]);
  return buildModel({ elements: Object.fromEntries(entries) });
}

/** Adds a duplicate of the first view, with the id "copy" and the name "Copy". */
export function addViewCopy(model: Model): Model {
  const sourceViewId = getFirstView(model).id;
  return applyOrThrow(model, [{ type: 'duplicateView', id: 'copy', sourceViewId, name: 'Copy' }]);
}

/** The parent grows around the node. */
export function nestNode(model: Model, nodeId: string, parentId: string): Model {
  return applyOrThrow(model, [{ type: 'setParent', ids: [nodeId], parentId }]);
}
