import { getConceptId, getSortedViews, getViewConnections } from '../model/queries/queries';
import type { Model, View } from '../model/records';
import { getViewElements } from '../model/queries/viewElements';
import { formatCount } from '../model/wording/wording';
import { getLayer } from '../notation/elementTypes';
import { LAYERS } from '../notation/layers';
import { formatWithinLength } from './budget';
import { formatElement, formatElementDetails, formatRelationship, quoteText } from './modelText';

/** Shares of the budget. The view gets what the other two leave. */
const OVERVIEW_SHARE = 0.2;
const SELECTION_SHARE = 0.35;
/** The selection's share is divided among at most this many items. */
const MAX_DETAILED_ITEM_COUNT = 5;

function formatViewName({ name, viewpoint }: View): string {
  return viewpoint ? `${quoteText(name)} (viewpoint ${quoteText(viewpoint)})` : quoteText(name);
}

/** The canvas's name, its size per layer and its views. */
export function formatOverview(model: Model, maxLength: number): string {
  const layers = [...model.elements.values()].map(({ type }) => getLayer(type));
  const layerCounts = LAYERS.filter((layer) => layers.includes(layer)).map(
    (layer) => `${layer} ${layers.filter((other) => other === layer).length}`,
  );
  const lines = [
    `Canvas ${quoteText(model.canvas.name)}: ${formatCount(layers.length, 'element')}, ${formatCount(model.relationships.size, 'relationship')}.`,
    layerCounts.length > 0 ? `Elements per layer: ${layerCounts.join(', ')}.` : '',
    model.canvas.description && `Purpose: ${quoteText(model.canvas.description, maxLength / 4)}`,
    ...getSortedViews(model).map((view) => `View ${formatViewName(view)}`),
  ];
  return formatWithinLength(lines.filter(Boolean), String, maxLength);
}

/** The elements and relationships that one view shows. */
export function formatView(model: Model, view: View, maxLength: number): string {
  const heading = `Content of view ${formatViewName(view)}:`;
  const elements = getViewElements(model, view.id);
  if (elements.length === 0) return `${heading} empty.`;

  const relationships = getViewConnections(model, view.id).flatMap(
    ({ relationshipId }) => model.relationships.get(relationshipId) ?? [],
  );
  const bodyLength = maxLength - heading.length;
  const elementLines = formatWithinLength(
    elements,
    (element) => formatElement(model, element),
    relationships.length > 0 ? bodyLength / 2 : bodyLength,
  );
  const relationshipLines = formatWithinLength(
    relationships,
    (relationship) => formatRelationship(model, relationship),
    bodyLength - elementLines.length,
  );
  return [heading, elementLines, relationshipLines].filter(Boolean).join('\n');
}

function formatSelection(model: Model, selectedIds: readonly string[], maxLength: number): string {
  const concepts = selectedIds.flatMap((selectedId) => {
    const id = getConceptId(model, selectedId) ?? selectedId;
    return model.elements.get(id) ?? model.relationships.get(id) ?? [];
  });
  if (concepts.length === 0) return '';
  // The extra part leaves room for the heading and the count of omitted items.
  const itemLength = maxLength / (Math.min(concepts.length, MAX_DETAILED_ITEM_COUNT) + 0.25);
  const lines = formatWithinLength(
    concepts,
    (concept) =>
      'sourceId' in concept
        ? formatRelationship(model, concept)
        : formatElementDetails(model, concept, itemLength),
    maxLength,
  );
  return `Selected by the user:\n${lines}`;
}

/** The selection in detail and one view in brief. An agent reads the rest through its tools. */
export function buildModelContext(
  model: Model,
  focus: { viewId: string; selectedIds: readonly string[] },
  maxLength: number,
): string {
  const view = model.views.get(focus.viewId);
  if (!view) throw new RangeError(`viewId ${focus.viewId} is not in the model`);
  const overview = formatOverview(model, maxLength * OVERVIEW_SHARE);
  const selection = formatSelection(model, focus.selectedIds, maxLength * SELECTION_SHARE);
  const viewContent = formatView(model, view, maxLength - overview.length - selection.length);
  return [overview, selection, viewContent].filter(Boolean).join('\n');
}
