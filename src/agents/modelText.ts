import { findElementsByName } from '../model/identity';
import { MAX_NAME_LENGTH } from '../model/limits';
import {
  getAttachedRelationships,
  getElementDisplayName,
  getElementNodes,
} from '../model/queries/queries';
import type { Element, Model, Relationship } from '../model/records';
import { truncateText } from '../model/wording/wording';
import { formatWithinLength } from './budget';

/** A JSON string without line breaks or `<`, so that the text cannot close a section of a prompt. */
export function quoteText(text: string, maxLength = MAX_NAME_LENGTH): string {
  return JSON.stringify(truncateText(text, maxLength)).replaceAll('<', '\\u003c');
}

/** The shortest quoted reference that identifies the element: its name, `Type:name`, or its id. */
function formatReference(model: Model, element: Element): string {
  const name = getElementDisplayName(element);
  const namesakes = findElementsByName(model, name);
  const hasTwin = namesakes.filter(({ type }) => type === element.type).length > 1;
  if (hasTwin || name.length > MAX_NAME_LENGTH)
    return `${quoteText(element.id)} (named ${quoteText(name)})`;
  return namesakes.length > 1 ? quoteText(`${element.type}:${name}`, Infinity) : quoteText(name);
}

export function formatElement(model: Model, element: Element): string {
  return `${element.type} ${formatReference(model, element)}`;
}

export function formatRelationship(model: Model, relationship: Relationship): string {
  const [source, target] = [relationship.sourceId, relationship.targetId].map((id) => {
    const element = model.elements.get(id);
    return element ? formatReference(model, element) : '(a relationship)';
  });
  const qualifiers = [
    relationship.accessType,
    relationship.influenceModifier && quoteText(relationship.influenceModifier),
    relationship.name && `named ${quoteText(relationship.name)}`,
  ];
  return [`${source} -${relationship.type}-> ${target}`, ...qualifiers].filter(Boolean).join(' ');
}

/** The element with its description, properties, views and relationships. */
export function formatElementDetails(model: Model, element: Element, maxLength: number): string {
  const viewIds = new Set(getElementNodes(model, element.id).map(({ viewId }) => viewId));
  const lines = [
    element.description && `description: ${quoteText(element.description, maxLength / 3)}`,
    ...getAttachedRelationships(model, element.id).map((item) => formatRelationship(model, item)),
    ...element.properties.map(
      ({ name, value }) => `property ${quoteText(name)}: ${quoteText(value)}`,
    ),
    ...[...viewIds].map((id) => `on view ${quoteText(model.views.get(id)?.name ?? '')}`),
  ].filter(Boolean);
  const heading = formatElement(model, element);
  const details = formatWithinLength(lines, (line) => `  ${line}`, maxLength - heading.length);
  return details ? `${heading}\n${details}` : heading;
}
