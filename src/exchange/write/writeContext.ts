import { visitInTask, type PausableTask } from '../../tasks/pausableTask';
import {
  TABLE_NAMES,
  type Model,
  type OrganizationItem,
  type PropertyDefinition,
} from '../../model/records';
import { createIdAllocator, formatExchangeId, isValidExchangeId } from '../identifiers';
import { SPECIALIZATION_DEFINITION_ID } from '../schema/exchangeSchema';
import { convertFromOpaqueNode, type XmlNode } from '../xml/xmlNode';

/** What the writers of one export share. The maps lead from a stored id to its xs:ID. */
export interface WriteContext {
  model: Model;
  recordIds: ReadonlyMap<string | undefined, string>;
  definitionIds: Map<string | undefined, string>;
  /** The imported definitions, then those that export makes for properties without one. */
  definitionsById: Map<string | undefined, PropertyDefinition>;
  definitionsByName: Map<string, PropertyDefinition>;
  /** The valid ids of the model, its folders and its viewpoints, to which a folder item can refer. */
  canvasPartIds: ReadonlySet<string | undefined>;
  styleNodesByKey: Map<string, XmlNode[]>;
  /** Returns `id` if it is valid and still free, and otherwise a valid id that resembles it. */
  allocateId(id: string): string;
  generateUniqueId(stem: string): string;
}

function collectItems(trees: readonly (readonly OrganizationItem[])[]): OrganizationItem[] {
  const items = trees.flat();
  for (const item of items) {
    for (const child of item.children) items.push(child);
  }
  return items;
}

export function getViewpointTags({ canvas }: Model): XmlNode[] {
  return canvas.viewpointDefinitions
    ? convertFromOpaqueNode(canvas.viewpointDefinitions).children
    : [];
}

function listDefinitions({ canvas, specializations }: Model): readonly PropertyDefinition[] {
  const id = SPECIALIZATION_DEFINITION_ID;
  const { propertyDefinitions } = canvas;
  if (specializations.size === 0 || propertyDefinitions.some((other) => other.id === id))
    return propertyDefinitions;
  return [...propertyDefinitions, { id, name: 'Specialization', description: '', type: 'string' }];
}

export function* createWriteContext(model: Model): PausableTask<WriteContext> {
  const { exchangeId, organizations } = model.canvas;
  const propertyDefinitions = listDefinitions(model);
  const storedIds = TABLE_NAMES.flatMap((table) => [...model[table].keys()]);
  const items = collectItems([
    ...organizations,
    ...[...model.folders.values()].map((folder) => folder.otherItems ?? []),
  ]);
  const canvasPartIds = [
    exchangeId,
    // An item with a reference is omitted with its record, so nothing may refer to it.
    ...items.filter((item) => !item.recordId).map(({ id }) => id),
    ...getViewpointTags(model).map((tag) => tag.attributes.identifier),
  ];
  const { claimId, generateUniqueId } = createIdAllocator(() => [
    ...storedIds,
    ...propertyDefinitions.map(({ id }) => id),
    ...items.map(({ id }) => id),
    ...canvasPartIds,
  ]);
  const allocateId = (id: string) =>
    isValidExchangeId(id) ? claimId(id) : generateUniqueId(formatExchangeId(id));
  const recordIds = new Map<string | undefined, string>();
  yield* visitInTask(storedIds, (id) => recordIds.set(id, allocateId(id)));

  return {
    model,
    recordIds,
    definitionIds: new Map(propertyDefinitions.map(({ id }) => [id, allocateId(id)])),
    definitionsById: new Map(propertyDefinitions.map((definition) => [definition.id, definition])),
    // Reversed, so that the first of several definitions with one name wins.
    definitionsByName: new Map(
      propertyDefinitions
        .filter(({ id }) => id !== SPECIALIZATION_DEFINITION_ID)
        .reverse()
        .map((definition) => [definition.name, definition]),
    ),
    canvasPartIds: new Set(canvasPartIds.filter((id) => id && isValidExchangeId(id))),
    styleNodesByKey: new Map(),
    allocateId,
    generateUniqueId,
  };
}
