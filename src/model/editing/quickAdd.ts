import { getCenter } from '../../geometry/bounds';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { applyCommands } from '../commands/applyCommands';
import type { Command } from '../commands/command';
import { getValidTypes } from '../commands/relationshipValidity';
import type { Model } from '../records';
import { buildConnectCommands, getConceptEnds, reverseEnds, type ItemEnds } from './connecting';
import { buildCreateNodeCommands, isShapeType, type NodeDrop, type NodeType } from './creation';

export interface AddedNode {
  id: string;
  elementId: string | undefined;
  /** The item from which the node was drawn out. */
  sourceId: string | undefined;
}

export interface AddedConnection {
  id: string;
  ends: ItemEnds;
  /** The new connection and relationship. What the model had before is not among them. */
  createdIds: string[];
}

/** What was added with a guessed type, which the user can still correct. */
export interface Addition {
  node?: AddedNode;
  connection?: AddedConnection;
}

export interface AdditionPlan extends Addition {
  commands: Command[];
}

function previewModel(model: Model, commands: readonly Command[]): Model {
  return applyCommands(model, commands, 'pro').model;
}

/** The most usual type first. Empty where only a plain line can join `ends`. */
export function getConnectionTypes(model: Model, ends: ItemEnds): RelationshipType[] {
  const conceptEnds = getConceptEnds(model, ends);
  return conceptEnds ? getValidTypes(model, conceptEnds) : [];
}

/** False where a junction's other relationships leave no valid type. */
export function canConnectEnds(model: Model, ends: ItemEnds): boolean {
  return !getConceptEnds(model, ends) || getConnectionTypes(model, ends).length > 0;
}

export function planConnection(
  model: Model,
  viewId: string,
  ends: ItemEnds,
  type = getConnectionTypes(model, ends)[0],
): AdditionPlan {
  // Where no type is valid, an association is rejected with the reason, unlike a plain line.
  const { commands, connectionId } = buildConnectCommands(
    model,
    viewId,
    ends,
    type ?? 'association',
  );
  const createdIds = commands.flatMap((command) =>
    command.type === 'createRelationship' || command.type === 'createConnection' ? command.id : [],
  );
  return { commands, connection: { id: connectionId, ends, createdIds } };
}

/** Joins `node` to its source, towards the source where only that direction has a specific type. */
function connectNode(
  model: Model,
  viewId: string,
  commands: Command[],
  node: AddedNode,
): AdditionPlan {
  if (node.sourceId === undefined) return { commands, node };
  const changedModel = previewModel(model, commands);
  const forwardEnds = { sourceId: node.sourceId, targetId: node.id };
  const hasSpecificType = (ends: ItemEnds) =>
    getConnectionTypes(changedModel, ends).some((type) => type !== 'association');
  const ends = [forwardEnds, reverseEnds(forwardEnds)].find(hasSpecificType) ?? forwardEnds;
  const plan = planConnection(changedModel, viewId, ends);
  return { ...plan, commands: [...commands, ...plan.commands], node };
}

export function planNode(
  model: Model,
  type: NodeType,
  drop: NodeDrop,
  sourceId?: string,
): AdditionPlan {
  const { commands, nodeId: id } = buildCreateNodeCommands(model, type, drop);
  const elementId = commands.find((command) => command.type === 'createElement')?.id;
  return connectNode(model, drop.viewId, commands, { id, elementId, sourceId });
}

function buildDeleteCommands(ids: readonly string[] = []): Command[] {
  return ids.length > 0 ? [{ type: 'deleteRecords', ids }] : [];
}

/** Gives the added node another type, and its connection the most usual type for that. */
export function planNodeCorrection(
  model: Model,
  { node, connection }: Addition,
  type: NodeType,
): AdditionPlan {
  const viewNode = model.nodes.get(node?.id);
  if (!node?.elementId || !viewNode)
    throw new RangeError(`node must show an element of model, got id ${node?.id}`);
  const { viewId, parentId } = viewNode;
  const deletions = buildDeleteCommands(connection?.createdIds);
  if (!isShapeType(type)) {
    const change: Command = { type: 'changeElementType', id: node.elementId, elementType: type };
    return connectNode(model, viewId, [...deletions, change], node);
  }
  const removals = [...deletions, ...buildDeleteCommands([node.elementId])];
  const drop = { viewId, center: getCenter(viewNode), targetId: parentId };
  const plan = planNode(previewModel(model, removals), type, drop, node.sourceId);
  return { ...plan, commands: [...removals, ...plan.commands] };
}

/** Replaces the added connection. A relationship that the model had before stays unchanged. */
export function planConnectionCorrection(
  model: Model,
  viewId: string,
  { node, connection }: Addition,
  ends: ItemEnds,
  type?: RelationshipType,
): AdditionPlan {
  const deletions = buildDeleteCommands(connection?.createdIds);
  const plan = planConnection(previewModel(model, deletions), viewId, ends, type);
  return { ...plan, commands: [...deletions, ...plan.commands], node };
}

/** The model in which the added connection does not constrain its own alternatives. */
export function removeAddedConnection(model: Model, { createdIds }: AddedConnection): Model {
  return previewModel(model, buildDeleteCommands(createdIds));
}
