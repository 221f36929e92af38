import fc from 'fast-check';

import type { Command } from '../../src/model/commands/command';
import type { Model } from '../../src/model/records';
import { ELEMENT_TYPES } from '../../src/notation/elementTypes';
import { RELATIONSHIP_TYPES } from '../../src/notation/relationshipTypes';

function pickId(tables: ReadonlyMap<string, unknown>[], index: number): string {
  const ids: string[] = [];
  for (const table of tables) ids.push(...table.keys());
  return ids[index % ids.length] ?? 'missing';
}

/** Generates a function that builds a command of any type against the records of a given model. */
export const commandFactoryArbitrary = fc
  .record({
    commandIndex: fc.nat(),
    firstIndex: fc.nat(),
    secondIndex: fc.nat(),
    elementType: fc.constantFrom(...ELEMENT_TYPES),
    relationshipType: fc.oneof(
      fc.constant('association' as const),
      fc.constantFrom(...RELATIONSHIP_TYPES),
    ),
    name: fc.string({ maxLength: 20 }),
    point: fc.record(
      { x: fc.integer({ min: -500, max: 500 }), y: fc.integer({ min: -500, max: 500 }) },
      { noNullPrototype: true },
    ),
    flag: fc.boolean(),
  })
  .map(
    ({ commandIndex, firstIndex, secondIndex, elementType, relationshipType, name, point, flag }) =>
      (model: Model, id: string): Command => {
        const { elements, relationships, views, nodes, connections, folders, specializations } =
          model;
        const folderId = pickId([folders], secondIndex);
        const elementId = pickId([elements], firstIndex);
        const relationshipId = pickId([relationships], firstIndex);
        const viewId = pickId([views], secondIndex);
        const nodeId = pickId([nodes], firstIndex);
        const otherNodeId = pickId([nodes], secondIndex);
        const connectionId = pickId([connections], secondIndex);
        const commands: Command[] = [
          { type: 'updateCanvas', fields: { name, snapToGrid: flag } },
          { type: 'createElement', id, elementType, fields: { name } },
          {
            type: 'updateElement',
            id: elementId,
            fields: { name, properties: [{ name: 'Owner', value: name }] },
          },
          {
            type: 'changeElementType',
            id: elementId,
            elementType,
            shouldConvertRelationships: flag,
          },
          {
            type: 'createRelationship',
            id,
            relationshipType,
            sourceId: elementId,
            targetId: pickId([elements, relationships], secondIndex),
          },
          { type: 'updateRelationship', id: relationshipId, relationshipType, fields: { name } },
          { type: 'mergeElements', id: elementId, duplicateIds: [pickId([elements], secondIndex)] },
          { type: 'changeRelationshipTypes', ids: [relationshipId], relationshipType },
          { type: 'convertToAssociations', ids: [relationshipId] },
          { type: 'reverseRelationship', id: relationshipId },
          { type: 'reconnect', connectionId, end: flag ? 'source' : 'target', nodeId },
          { type: 'createView', id, fields: { name } },
          { type: 'updateView', id: viewId, fields: { name } },
          { type: 'duplicateView', id, sourceViewId: viewId, name },
          {
            type: 'createNode',
            id,
            viewId,
            content: { kind: 'element', elementId },
            position: point,
            parentId: flag ? otherNodeId : undefined,
          },
          {
            type: 'createNode',
            id,
            viewId,
            content: flag
              ? { kind: 'group' }
              : { kind: 'note', referencedViewId: pickId([views], firstIndex) },
            position: point,
          },
          { type: 'moveNodes', ids: [nodeId, otherNodeId], offset: point },
          { type: 'resizeNode', id: nodeId, bounds: { ...point, width: 200, height: 100 } },
          {
            type: 'alignNodes',
            moves: [
              { id: nodeId, offset: point },
              { id: otherNodeId, offset: { x: point.y, y: 0 } },
            ],
          },
          { type: 'setNodeSize', ids: [nodeId, otherNodeId], size: { width: 420, height: 260 } },
          { type: 'setParent', ids: [nodeId], parentId: flag ? otherNodeId : undefined },
          { type: 'reorderNodes', ids: [nodeId], placement: flag ? 'front' : 'back' },
          {
            type: 'createConnection',
            id,
            viewId,
            sourceId: nodeId,
            targetId: flag ? otherNodeId : connectionId,
          },
          { type: 'showRelationships', nodeIds: [nodeId, otherNodeId] },
          { type: 'drawRelationships', viewId, ids: [relationshipId] },
          { type: 'setJoints', connectionId, joints: [point] },
          {
            type: 'updateViewItem',
            id: nodeId,
            fields: { style: { fillColor: { hex: '#ff8800' } } },
          },
          { type: 'createFolder', id, parentId: flag ? folderId : undefined, fields: { name } },
          { type: 'updateFolder', id: folderId, fields: { name } },
          {
            type: 'moveToFolder',
            ids: [pickId([elements, relationships, views, folders], firstIndex)],
            folderId,
          },
          {
            type: 'createSpecialization',
            id,
            conceptType: elements.get(elementId)?.type ?? elementType,
            name,
          },
          {
            type: 'setSpecialization',
            ids: [elementId],
            specializationId: pickId([specializations], secondIndex),
          },
          { type: 'deleteRecords', ids: [pickId([folders, specializations], firstIndex)] },
          {
            type: 'deleteRecords',
            ids: [
              pickId([elements, relationships, views, nodes, connections], firstIndex),
              ...(flag ? [otherNodeId] : []),
            ],
          },
        ];
        return commands[commandIndex % commands.length];
      },
  );
