import type { Aggregation } from '../../model/appearance/style';
import { getNameKey } from '../../model/identity';
import { getViewNodes } from '../../model/queries/queries';
import { sortByText } from '../../model/queries/sorting';
import type { Model, ViewNode } from '../../model/records';
import { getLifecycleRank } from '../values/lifecycle';
import { getCategoryColors } from './categoryColors';
import { getContainerTotals } from './containerTotals';
import { buildGrades } from './gradedScale';
import { getPropertyValues, getSpellingsByKey } from './propertyValues';

/** The fill of an element that lacks the property by which its view is coloured. */
export const NO_VALUE_HEX = '#f4f4f7';

const AGGREGATION_LABELS: Record<Aggregation, string> = { sum: 'total', average: 'average' };

export interface PropertyLegendEntry {
  /** A category, or the range of a grade. */
  label: string;
  hex: string;
  /** Of a category whose colour the user chose. */
  isChosen?: boolean;
}

export interface PropertyLegend {
  propertyName: string;
  scale: 'categories' | 'grades';
  /** Grades ascend. Categories are in lifecycle order, and then alphabetical. */
  entries: PropertyLegendEntry[];
}

export interface HeatCell {
  hex: string;
  /** Of a container that is coloured by its parts, such as "total €875,000". */
  totalText?: string;
}

export interface HeatMap {
  legend: PropertyLegend;
  /** Without the nodes that have no value. */
  cellsByNodeId: ReadonlyMap<string, HeatCell>;
}

function buildCategoryMap(model: Model, viewId: string, propertyName: string): HeatMap {
  const { getText } = getPropertyValues(model, propertyName);
  const colors = getCategoryColors(model, propertyName);
  const cellsByNodeId = new Map<string, HeatCell>();
  const texts: string[] = [];
  for (const { id, elementId } of getViewNodes(model, viewId)) {
    const text = getText(elementId);
    const color = colors.get(getNameKey(text));
    if (color) cellsByNodeId.set(id, { hex: color.hex });
    texts.push(text);
  }
  const unsortedEntries = [...getSpellingsByKey(texts)].flatMap(([valueKey, label]) => {
    const color = colors.get(valueKey);
    return color ? [{ label, hex: color.hex, isChosen: color.isChosen }] : [];
  });
  const entries = sortByText(unsortedEntries, ({ label }) => label).sort(
    (first, second) => getLifecycleRank(first.label) - getLifecycleRank(second.label),
  );
  return { legend: { propertyName, scale: 'categories', entries }, cellsByNodeId };
}

function buildGradedMap(model: Model, viewId: string, propertyName: string): HeatMap {
  const { getText, parser } = getPropertyValues(model, propertyName);
  const getValue = ({ elementId }: ViewNode) => parser.parse(getText(elementId));
  const aggregation = parser.isSummable ? model.views.get(viewId)?.colorAggregation : undefined;
  const totals = aggregation && getContainerTotals(model, viewId, aggregation, getValue);
  const valuesByNodeId = new Map<string, number>();
  for (const node of getViewNodes(model, viewId)) {
    const value = totals?.get(node.id) ?? getValue(node);
    if (value !== undefined) valuesByNodeId.set(node.id, value);
  }

  const grades = buildGrades(valuesByNodeId.values());
  const cellsByNodeId = new Map<string, HeatCell>();
  for (const [nodeId, value] of valuesByNodeId) {
    const hex = grades.find(({ max }) => value <= max)?.hex ?? NO_VALUE_HEX;
    const totalText =
      aggregation && totals?.has(nodeId)
        ? `${AGGREGATION_LABELS[aggregation]} ${parser.format(value)}`
        : undefined;
    cellsByNodeId.set(nodeId, { hex, totalText });
  }
  const entries = grades.map(({ min, max, hex }) => ({
    label: min === max ? parser.format(min) : `${parser.format(min)} – ${parser.format(max)}`,
    hex,
  }));
  return { legend: { propertyName, scale: 'grades', entries }, cellsByNodeId };
}

/** Undefined when the view is not coloured by a property. A repeated property counts by its first value. */
export function getHeatMap(model: Model, viewId: string): HeatMap | undefined {
  const propertyName = model.views.get(viewId)?.colorPropertyName;
  if (propertyName === undefined) return undefined;
  return getPropertyValues(model, propertyName).parser.kind === 'text'
    ? buildCategoryMap(model, viewId, propertyName)
    : buildGradedMap(model, viewId, propertyName);
}
