import { getFolderDisplayName, getFolderPath } from '../model/folders/folderTree';
import { findElementsByName, isSameName } from '../model/identity';
import { MAX_NAME_LENGTH } from '../model/limits';
import {
  getAttachedRelationships,
  getElementDisplayName,
  getElementNodes,
  getViewDisplayName,
} from '../model/queries/queries';
import type { Element, Model, Property, Relationship, View } from '../model/records';
import { truncateText } from '../model/wording/wording';

export const FOLDER_SEPARATOR = ' > ';

/** A JSON string without line breaks or `<`, so that the text cannot close a section of a prompt. */
export function quoteText(text: string, maxLength = MAX_NAME_LENGTH): string {
  return JSON.stringify(truncateText(text, maxLength)).replaceAll('<', '\\u003c');
}

function formatIdReference(id: string, name: string): string {
  return `${quoteText(id, Infinity)} (named ${quoteText(name)})`;
}

/** The shortest quoted reference that identifies the element: its name, `Type:name`, or its id. */
export function formatReference(model: Model, element: Element): string {
  const name = getElementDisplayName(element);
  const sameNameElements = findElementsByName(model, name);
  const hasDuplicate = sameNameElements.filter(({ type }) => type === element.type).length > 1;
  if (hasDuplicate || name.length > MAX_NAME_LENGTH) return formatIdReference(element.id, name);
  return quoteText(sameNameElements.length > 1 ? `${element.type}:${name}` : name, Infinity);
}

export function findViewsByName(model: Model, name: string): View[] {
  return [...model.views.values()].filter((view) => isSameName(getViewDisplayName(view), name));
}

/** The view's quoted name, or its id when the name does not identify it. */
export function formatViewReference(model: Model, view: View): string {
  const name = getViewDisplayName(view);
  const isUnique = name.length <= MAX_NAME_LENGTH && findViewsByName(model, name).length === 1;
  return isUnique ? quoteText(name) : formatIdReference(view.id, name);
}

export function formatFolder(model: Model, folderId: string | undefined): string {
  const names = getFolderPath(model.folders, folderId).map(getFolderDisplayName);
  return quoteText(names.join(FOLDER_SEPARATOR), Infinity);
}

export function formatElement(model: Model, element: Element): string {
  return `${element.type} ${formatReference(model, element)}`;
}

export function formatProperty({ name, value }: Property): string {
  return `property ${quoteText(name)}: ${quoteText(value)}`;
}

export function formatRelationship(model: Model, relationship: Relationship): string {
  const [source, target] = [relationship.sourceId, relationship.targetId].map((id) => {
    const element = model.elements.get(id);
    return element
      ? formatReference(model, element)
      : `${quoteText(id, Infinity)} (a relationship)`;
  });
  const qualifiers = [
    relationship.accessType,
    relationship.influenceModifier && quoteText(relationship.influenceModifier),
    relationship.name && `named ${quoteText(relationship.name)}`,
  ];
  return [`${source} -${relationship.type}-> ${target}`, ...qualifiers].filter(Boolean).join(' ');
}

/** One indented line each for the element's description, relationships, properties, views and folder. */
export function listElementDetails(
  model: Model,
  element: Element,
  maxDescriptionLength: number,
): string[] {
  const viewIds = new Set(getElementNodes(model, element.id).map(({ viewId }) => viewId));
  const views = [...viewIds].flatMap((id) => model.views.get(id) ?? []);
  return [
    element.description && `description: ${quoteText(element.description, maxDescriptionLength)}`,
    ...getAttachedRelationships(model, element.id).map((item) => formatRelationship(model, item)),
    ...element.properties.map(formatProperty),
    ...views.map((view) => `on view ${formatViewReference(model, view)}`),
    model.folders.has(element.folderId) ? `in folder ${formatFolder(model, element.folderId)}` : '',
  ]
    .filter(Boolean)
    .map((line) => `  ${line}`);
}
