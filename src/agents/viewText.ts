import { getChildNodes, getViewConnections, getViewNodes } from '../model/queries/queries';
import type { Model, View, ViewConnection, ViewNode } from '../model/records';
import {
  formatElement,
  formatReference,
  formatRelationship,
  formatViewReference,
  quoteText,
} from './modelText';

const MAX_NOTE_LENGTH = 400;

export function formatViewHeading(model: Model, view: View): string {
  const qualifiers = [
    view.viewpoint && `viewpoint ${quoteText(view.viewpoint)}`,
    view.colorPropertyName && `coloured by ${quoteText(view.colorPropertyName)}`,
  ].filter(Boolean);
  const reference = formatViewReference(model, view);
  return qualifiers.length > 0 ? `${reference} (${qualifiers.join(', ')})` : reference;
}

function sortByPosition(nodes: readonly ViewNode[]): ViewNode[] {
  return [...nodes].sort((first, second) => first.y - second.y || first.x - second.x);
}

function getRootNodes(model: Model, view: View): ViewNode[] {
  return sortByPosition(getViewNodes(model, view.id).filter(({ parentId }) => !parentId));
}

export function formatNode(model: Model, node: ViewNode, formatConcept = formatElement): string {
  const element = model.elements.get(node.elementId);
  if (element) return formatConcept(model, element);
  const linkedView = model.views.get(node.referencedViewId);
  if (linkedView) return `link to view ${formatViewReference(model, linkedView)}`;
  if (node.style?.legend) return 'legend';
  if (node.style?.figure === 'image') return 'image';
  return `${node.kind} ${quoteText(node.label, MAX_NOTE_LENGTH)}`;
}

function formatConnection(model: Model, connection: ViewConnection): string {
  const relationship = model.relationships.get(connection.relationshipId);
  if (relationship) return formatRelationship(model, relationship);
  const [source, target] = [connection.sourceId, connection.targetId].map((id) => {
    const node = model.nodes.get(id);
    return node ? formatNode(model, node, formatReference) : 'a connector';
  });
  const label = connection.label && ` labelled ${quoteText(connection.label)}`;
  return `plain line from ${source} to ${target}${label}`;
}

/** One line per node, from the top down and indented below its container, then one per connection. */
export function listViewContent(model: Model, view: View): string[] {
  const listSubtree = (node: ViewNode, indent: string): string[] => [
    indent + formatNode(model, node),
    ...sortByPosition(getChildNodes(model, node.id)).flatMap((child) =>
      listSubtree(child, `${indent}  `),
    ),
  ];
  const lines = [
    ...getRootNodes(model, view).flatMap((node) => listSubtree(node, '')),
    ...getViewConnections(model, view.id).map((connection) => formatConnection(model, connection)),
  ];
  return lines.length > 0 ? lines : ['(empty)'];
}

/** The view's nodes on one line, with nested nodes in brackets after their container. */
export function formatViewOutline(model: Model, view: View): string {
  const formatNodes = (nodes: readonly ViewNode[]): string =>
    nodes
      .map((node) => {
        const children = formatNodes(sortByPosition(getChildNodes(model, node.id)));
        return formatNode(model, node, formatReference) + (children && ` [${children}]`);
      })
      .join(', ');
  const content = formatNodes(getRootNodes(model, view)) || '(empty)';
  return `View ${formatViewHeading(model, view)}: ${content}`;
}
