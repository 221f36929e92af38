import { isJunctionType } from '../../../notation/elementTypes';
import { getConceptId, getElementDisplayName } from '../../queries/queries';
import type { Model, Property, ViewConnection, ViewNode } from '../../records';
import { isViewReference } from '../styleDefaults';
import { expandExpression, type ExpressionField } from './expandExpression';
import { findLabelSubject } from './labelSubjects';

const ACCESS_LABELS = { access: 'Access', read: 'Read', write: 'Write', readWrite: 'Read/Write' };

function getValues(properties: readonly Property[], propertyName: string): string[] {
  return properties.filter(({ name }) => name === propertyName).map(({ value }) => value);
}

function formatProperties(properties: readonly Property[], parameters: readonly string[]): string {
  const [separator, ...nameParts] = parameters;
  return separator === undefined
    ? properties.map(({ name, value }) => `${name}: ${value}`).join('\n')
    : getValues(properties, nameParts.join(':')).join(separator);
}

function readField(model: Model, item: ViewNode | ViewConnection, field: ExpressionField) {
  const subject = findLabelSubject(model, item, field.prefix);
  const properties = subject?.properties ?? [];
  const relationship = model.relationships.get(getConceptId(model, item.id));
  switch (field.name) {
    case 'name':
      return subject?.name ?? '';
    case 'documentation':
    case 'doc':
      return subject?.description ?? '';
    case 'content':
      return subject?.content ?? '';
    case 'type':
      return subject?.typeLabel ?? '';
    case 'specialization':
      return model.specializations.get(subject?.specializationId)?.name ?? '';
    case 'property':
      return getValues(properties, field.parameters.join(':'))[0] ?? '';
    case 'properties':
      return formatProperties(properties, field.parameters);
    case 'propertiesvalues':
      return properties.map(({ value }) => value).join('\n');
    case 'viewpoint':
      return model.views.get(item.viewId)?.viewpoint ?? 'None';
    case 'strength':
      return relationship?.influenceModifier ?? '';
    case 'accessType':
      return relationship?.type === 'access'
        ? ACCESS_LABELS[relationship.accessType ?? 'access']
        : '';
    default:
      return undefined;
  }
}

/** Undefined without an expression. */
export function expandLabel(
  model: Model,
  item: ViewNode | ViewConnection,
  expression = item.style?.labelExpression,
): string | undefined {
  if (!expression) return undefined;
  return expandExpression(expression, (field) => readField(model, item, field)).trimEnd();
}

/** An exchange file can give an element's node a label, which is drawn instead of the name. */
export function hasOwnElementLabel(model: Model, itemId: string): boolean {
  const node = model.nodes.get(itemId);
  return node?.kind === 'element' && node.label.trim() !== '';
}

/** The text that is drawn on a node. */
export function getNodeLabel(model: Model, node: ViewNode): string {
  const element = model.elements.get(node.elementId);
  if (element && isJunctionType(element.type)) return '';
  const expandedLabel = expandLabel(model, node);
  if (expandedLabel !== undefined) return expandedLabel;
  if (element) return node.label.trim() || getElementDisplayName(element);
  const view = isViewReference(model, node) ? model.views.get(node.referencedViewId) : undefined;
  return view?.name || node.label;
}

/** A hyphen is too short to read beside a dashed line, so a negative sign is drawn as a minus. */
function formatModifier(modifier: string): string {
  return /^-+$/.test(modifier) ? '−'.repeat(modifier.length) : modifier;
}

/** The text that is drawn beside a connection. */
export function getConnectionLabel(model: Model, connection: ViewConnection): string {
  if (connection.style?.isLabelHidden) return '';
  const expandedLabel = expandLabel(model, connection);
  if (expandedLabel !== undefined) return expandedLabel.trim();
  const relationship = model.relationships.get(connection.relationshipId);
  const name = relationship?.name.trim() || connection.label.trim();
  const modifier = relationship?.type === 'influence' ? relationship.influenceModifier : undefined;
  if (!modifier) return name;
  const sign = formatModifier(modifier);
  return modifier === name ? sign : `${name} ${sign}`.trim();
}
