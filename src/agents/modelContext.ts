import { getConceptId, getSortedViews, getViewNodes } from '../model/queries/queries';
import { appendToGroup } from '../model/queries/references';
import type { Element, Model, View } from '../model/records';
import { formatCount } from '../model/wording/wording';
import { getLayer } from '../notation/elementTypes';
import { LAYERS } from '../notation/layers';
import { formatWithinLength, MAX_BRIEF_DESCRIPTION_LENGTH, type ContextBudget } from './budget';
import type { RequestFocus } from './chat';
import {
  formatElement,
  formatFolder,
  formatProperty,
  formatRelationship,
  listElementDetails,
  quoteText,
} from './modelText';
import { formatNode, formatViewHeading, formatViewOutline, listViewContent } from './viewText';

/** Fractions of `focusLength`. The current view gets the remainder. */
const OVERVIEW_SHARE = 0.2;
const SELECTION_SHARE = 0.35;
/** The selection's share is divided among at most this many items. */
const MAX_DETAILED_ITEM_COUNT = 5;
/** A lower bound of one record's line, so that a model over `maxLength` is detected without formatting it. */
const MIN_LINE_LENGTH = 20;

const getDescribeHint = () => 'describe_model lists them.';

function listCanvasFacts(model: Model): string[] {
  const { name, description } = model.canvas;
  const layers = [...model.elements.values()].map(({ type }) => getLayer(type));
  const layerCounts = LAYERS.filter((layer) => layers.includes(layer)).map(
    (layer) => `${layer} ${layers.filter((other) => other === layer).length}`,
  );
  return [
    `Canvas ${quoteText(name)}: ${formatCount(layers.length, 'element')}, ${formatCount(model.relationships.size, 'relationship')}.`,
    layerCounts.length > 0 ? `Elements per layer: ${layerCounts.join(', ')}.` : '',
    description && `Purpose: ${quoteText(description, MAX_BRIEF_DESCRIPTION_LENGTH)}`,
  ].filter(Boolean);
}

function formatViewSize(model: Model, view: View): string {
  const nodeCount = getViewNodes(model, view.id).length;
  return `View ${formatViewHeading(model, view)}: ${formatCount(nodeCount, 'shape')}`;
}

/** The canvas's name and size, then one line per view and per folder. */
export function listOverview(model: Model): string[] {
  return [
    ...listCanvasFacts(model),
    ...getSortedViews(model).map((view) => formatViewSize(model, view)),
    ...[...model.folders.keys()].map((id) => `Folder ${formatFolder(model, id)}`).sort(),
  ];
}

function formatElementLine(model: Model, element: Element): string {
  const { description, properties } = element;
  return [
    formatElement(model, element),
    description && `description: ${quoteText(description, MAX_BRIEF_DESCRIPTION_LENGTH)}`,
    ...properties.map(formatProperty),
  ]
    .filter(Boolean)
    .join('; ');
}

function listElementsByFolder(model: Model): string[] {
  const linesByHeading = new Map<string, string[]>();
  for (const element of model.elements.values()) {
    const heading = model.folders.has(element.folderId)
      ? `Elements in folder ${formatFolder(model, element.folderId)}:`
      : 'Elements:';
    appendToGroup(linesByHeading, heading, formatElementLine(model, element));
  }
  return [...linesByHeading]
    .map(([heading, lines]) => [heading, ...lines.sort()].join('\n'))
    .sort();
}

/**
 * All elements, relationships and views, or undefined when they exceed `maxLength`. The text is
 * sorted and independent of the focus, so that a provider can cache it between requests.
 */
function formatWholeModel(model: Model, maxLength: number): string | undefined {
  if ((model.elements.size + model.relationships.size) * MIN_LINE_LENGTH >= maxLength)
    return undefined;
  const concepts = [
    ...listCanvasFacts(model),
    'Every element, relationship and view is listed here. Long texts are cut at "…".',
    ...listElementsByFolder(model),
    'Relationships:',
    ...[...model.relationships.values()].map((item) => formatRelationship(model, item)).sort(),
  ];
  for (const formatView of [formatViewOutline, formatViewSize]) {
    const views = getSortedViews(model).map((view) => formatView(model, view));
    const text = [...concepts, 'Views:', ...views].join('\n');
    if (text.length <= maxLength) return text;
  }
  return undefined;
}

function formatSelectedItem(model: Model, selectedId: string, maxLength: number): string {
  const id = getConceptId(model, selectedId) ?? selectedId;
  const [element, relationship] = [model.elements.get(id), model.relationships.get(id)];
  if (relationship) return formatRelationship(model, relationship);
  const node = model.nodes.get(id);
  if (!element) return node ? formatNode(model, node) : 'plain line';
  const lines = [
    formatElement(model, element),
    ...listElementDetails(model, element, maxLength / 3),
  ];
  return formatWithinLength(lines, String, maxLength, getDescribeHint);
}

function formatSelection(model: Model, selectedIds: readonly string[], maxLength: number): string {
  const tables = [model.nodes, model.connections, model.elements, model.relationships];
  const ids = selectedIds.filter((id) => tables.some((table) => table.has(id)));
  if (ids.length === 0) return '';
  // The extra 0.25 of an item is for the heading and the count of omitted items.
  const itemLength = maxLength / (Math.min(ids.length, MAX_DETAILED_ITEM_COUNT) + 0.25);
  const lines = formatWithinLength(
    ids,
    (id) => formatSelectedItem(model, id, itemLength),
    maxLength,
    () => 'Ask the user to select fewer at a time.',
  );
  return `Selected by the user:\n${lines}`;
}

/** The whole model if it fits and otherwise an overview, then the selection and the current view. */
export function buildModelContext(
  model: Model,
  focus: RequestFocus,
  { wholeModelLength, focusLength }: ContextBudget,
): string {
  const view = model.views.get(focus.viewId);
  if (!view) throw new RangeError(`viewId ${focus.viewId} is not in the model`);
  const overviewLength = focusLength * OVERVIEW_SHARE;
  const modelText =
    formatWholeModel(model, wholeModelLength) ??
    formatWithinLength(listOverview(model), String, overviewLength, getDescribeHint);
  const selection = formatSelection(model, focus.selectedIds, focusLength * SELECTION_SHARE);
  const viewText = formatWithinLength(
    [
      `Content of the current view ${formatViewHeading(model, view)}:`,
      ...listViewContent(model, view),
    ],
    String,
    focusLength - Math.min(modelText.length, overviewLength) - selection.length,
    getDescribeHint,
  );
  return [modelText, selection, viewText].filter(Boolean).join('\n');
}
