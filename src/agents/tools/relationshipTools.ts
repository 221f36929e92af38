import { z } from 'zod';

import { planDeletion } from '../../model/editing/deletion';
import { ensureRelationship } from '../../model/editing/ensure';
import { findMatchingRelationships } from '../../model/identity';
import type { Model } from '../../model/records';
import { RELATIONSHIP_TYPES } from '../../notation/relationshipTypes';
import { formatRelationship } from '../modelText';
import { applyOperation } from './permissions';
import { ELEMENT_REFERENCE, resolveElement } from './lookup';
import { createKeywordSchema, defineTool, ToolError } from './tool';

const RELATIONSHIP_IDENTITY = z.object({
  type: createKeywordSchema(RELATIONSHIP_TYPES),
  source: ELEMENT_REFERENCE,
  target: ELEMENT_REFERENCE,
  name: z.string().describe('A label, such as what a flow carries').optional(),
  accessType: createKeywordSchema(['read', 'write', 'readWrite'])
    .describe('For access only')
    .optional(),
  influenceModifier: z.enum(['++', '+', '-', '--']).describe('For influence only').optional(),
});

function resolveEnds(model: Model, source: string, target: string) {
  const resolveId = (reference: string) =>
    (model.relationships.get(reference) ?? resolveElement(model, reference)).id;
  return { sourceId: resolveId(source), targetId: resolveId(target) };
}

export const createRelationshipTool = defineTool({
  label: 'Create relationships',
  description:
    'Creates a relationship from source to target, if ArchiMate allows it. The source is the whole, performer, realiser, provider or sender. An identical one is reused. It is drawn where the views that you work on show both ends.',
  isEditing: true,
  schema: RELATIONSHIP_IDENTITY,
  run({ source, target, ...attributes }, { batch }) {
    const { model, viewId } = batch;
    const request = { ...attributes, ...resolveEnds(model, source, target) };
    const { id, isExisting, commands } = ensureRelationship(model, viewId, request);
    batch.applyCommands(commands);
    batch.queueRelationship(id);

    const relationship = batch.model.relationships.get(id);
    if (!relationship) throw new RangeError(`relationship ${id} is missing after its commands`);
    const text = formatRelationship(model, relationship);
    if (isExisting) return `Reused the existing ${text}.`;
    const { type, sourceId, targetId } = request;
    const siblings = findMatchingRelationships(model, { type, sourceId, targetId })
      .map((sibling) => formatRelationship(model, sibling))
      .join(', ');
    return `Created ${text}.${siblings && ` The model also has ${siblings}.`}`;
  },
});

export const deleteRelationshipTool = defineTool({
  label: 'Delete relationships',
  description:
    'Deletes the relationships of this type from source to target that have the given attributes.',
  isEditing: true,
  schema: RELATIONSHIP_IDENTITY,
  run({ source, target, ...attributes }, context) {
    const { model, viewId } = context.batch;
    const matches = findMatchingRelationships(model, {
      ...attributes,
      ...resolveEnds(model, source, target),
    });
    if (matches.length === 0)
      throw new ToolError('No such relationship. describe_model lists those of an element.');

    applyOperation(
      context,
      planDeletion(
        model,
        viewId,
        matches.map(({ id }) => id),
      ),
    );
    return `Deleted ${matches.map((match) => formatRelationship(model, match)).join(', ')}.`;
  },
});
