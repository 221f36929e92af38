import type { Element, Model, Relationship } from '../../model/records';
import type { ImportedFile } from '../importModel';

export type ContentFilter = (model: Model) => Model;

function overrideFields<Item>(table: ReadonlyMap<string, Item>, fields: Partial<Item>) {
  return new Map([...table].map(([id, record]) => [id, { ...record, ...fields }]));
}

function removeViews(model: Model): Model {
  return { ...model, views: new Map(), nodes: new Map(), connections: new Map() };
}

function removeFolders(model: Model): Model {
  if (model.folders.size === 0) return model;
  return {
    ...model,
    folders: new Map(),
    elements: overrideFields(model.elements, { folderId: undefined }),
    relationships: overrideFields(model.relationships, { folderId: undefined }),
    views: overrideFields(model.views, { folderId: undefined }),
  };
}

function removeRelationships(model: Model): Model {
  return { ...model, relationships: new Map() };
}

/** The properties file also holds the kind of a junction and the attributes of a relationship. */
function removeProperties(model: Model): Model {
  const clearElement = (element: Element): Element => ({
    ...element,
    type: element.type === 'OrJunction' ? 'AndJunction' : element.type,
    properties: [],
  });
  return {
    ...model,
    canvas: { ...model.canvas, properties: [] },
    elements: new Map([...model.elements].map(([id, element]) => [id, clearElement(element)])),
    relationships: overrideFields<Relationship>(model.relationships, {
      properties: [],
      accessType: undefined,
      influenceModifier: undefined,
      isDirected: undefined,
    }),
  };
}

/** A CSV file names the specialization of each concept, and says nothing else about one. */
function removeArchiOnlyContent(model: Model): Model {
  const { canvas, elements, relationships, specializations } = model;
  const usedIds = new Set(
    [...elements.values(), ...relationships.values()].map(
      ({ specializationId }) => specializationId,
    ),
  );
  const usedSpecializations = new Map([...specializations].filter(([id]) => usedIds.has(id)));
  return {
    ...model,
    canvas: { ...canvas, archi: undefined, metadata: undefined },
    elements: overrideFields(elements, { archi: undefined }),
    relationships: overrideFields(relationships, { archi: undefined }),
    specializations: overrideFields(usedSpecializations, { archi: undefined, imageId: undefined }),
  };
}

/**
 * Returns a function that removes from a model what `file` cannot hold. Views and folders are
 * optional in an exchange file, and so are two of Archi's three CSV files.
 */
export function createContentFilter({ model, report, csvTableKinds }: ImportedFile): ContentFilter {
  const folders = [...model.folders.values()];
  const hasViews = !report.notices.some(({ code }) => code === 'generatedView');
  const hasFolders = hasViews ? folders.length > 0 : folders.some(({ section }) => !section);
  const filters: ContentFilter[] = [];
  if (!hasViews) filters.push(removeViews);
  if (!hasFolders) filters.push(removeFolders);
  if (csvTableKinds) {
    if (!csvTableKinds.includes('relations')) filters.push(removeRelationships);
    if (!csvTableKinds.includes('properties')) filters.push(removeProperties);
    filters.push(removeArchiOnlyContent);
  }
  return (unfiltered) => filters.reduce((filtered, filter) => filter(filtered), unfiltered);
}
