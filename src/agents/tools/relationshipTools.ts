import { z } from 'zod';

import { createId } from '../../model/ids';
import { getAttachedRelationships } from '../../model/queries/queries';
import type { Model, Relationship } from '../../model/records';
import { RELATIONSHIP_TYPES } from '../../notation/relationshipTypes';
import { formatRelationship, normalizeName } from '../modelText';
import { ELEMENT_REFERENCE, resolveElement } from './lookup';
import { createKeywordSchema, defineTool, ToolError } from './tool';

const RELATIONSHIP_IDENTITY = z.object({
  type: createKeywordSchema(RELATIONSHIP_TYPES),
  source: ELEMENT_REFERENCE,
  target: ELEMENT_REFERENCE,
  name: z.string().describe('A label, such as what a flow carries').optional(),
});

/** Without `name`, relationships of any name match. */
function findRelationships(
  model: Model,
  { type, source, target, name }: z.output<typeof RELATIONSHIP_IDENTITY>,
): { sourceId: string; targetId: string; matches: Relationship[] } {
  const sourceId = resolveElement(model, source).id;
  const targetId = resolveElement(model, target).id;
  const matches = getAttachedRelationships(model, sourceId).filter(
    (relationship) =>
      relationship.type === type &&
      relationship.sourceId === sourceId &&
      relationship.targetId === targetId &&
      (!name || normalizeName(relationship.name) === normalizeName(name)),
  );
  return { sourceId, targetId, matches };
}

export const createRelationshipTool = defineTool({
  label: 'Create relationships',
  description:
    'Creates a relationship from source to target, if ArchiMate allows it. The source is the whole, performer, realiser, provider or sender. An identical one is reused.',
  isEditing: true,
  schema: RELATIONSHIP_IDENTITY.extend({
    accessType: createKeywordSchema(['read', 'write', 'readWrite'])
      .describe('For access only')
      .optional(),
    influenceModifier: z.enum(['++', '+', '-', '--']).describe('For influence only').optional(),
  }),
  run({ accessType, influenceModifier, ...identity }, { workspace }) {
    const { sourceId, targetId, matches } = findRelationships(workspace.model, identity);
    const existing = matches.find(
      (match) => match.type !== 'access' || !accessType || match.accessType === accessType,
    );
    if (existing) {
      workspace.queueRelationship(existing.id);
      return `Reused the existing ${formatRelationship(workspace.model, existing)}.`;
    }

    const id = createId();
    const { type: relationshipType, name } = identity;
    const fields = { name, accessType, influenceModifier };
    workspace.applyCommands([
      { type: 'createRelationship', id, relationshipType, sourceId, targetId, fields },
    ]);
    workspace.queueRelationship(id);
    const created = workspace.model.relationships.get(id);
    if (!created) throw new RangeError(`relationship ${id} is missing after createRelationship`);
    return `Created ${formatRelationship(workspace.model, created)}.`;
  },
});

export const deleteRelationshipTool = defineTool({
  label: 'Delete relationships',
  description: 'Deletes the relationships of this type from source to target.',
  isEditing: true,
  schema: RELATIONSHIP_IDENTITY,
  run(identity, { workspace, isDeletionDeclined }) {
    const { model } = workspace;
    const { matches } = findRelationships(model, identity);
    if (matches.length === 0)
      throw new ToolError('No such relationship. describe_model lists those of an element.');
    if (isDeletionDeclined)
      throw new ToolError('The user declined the deletions in this reply. Do not try again.');

    workspace.applyCommands([{ type: 'deleteRecords', ids: matches.map(({ id }) => id) }]);
    return `Deleted ${matches.map((match) => formatRelationship(model, match)).join(', ')}.`;
  },
});
