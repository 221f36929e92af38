import { sortByText } from '../../queries/sorting';
import type { Model, ViewConnection, ViewNode } from '../../records';
import { getItemKind } from '../appearanceSettings';
import { expandLabel } from './itemLabels';
import { findLabelSubject } from './labelSubjects';

export interface LabelPreset {
  title: string;
  /** Undefined for the item's own name or text. */
  expression: string | undefined;
}

/** The dialog shows a button per field, and more would push its preview out of sight. */
const MAX_PROPERTY_FIELD_COUNT = 5;

function findItems(model: Model, itemIds: readonly string[]): (ViewNode | ViewConnection)[] {
  return itemIds.flatMap((id) => model.nodes.get(id) ?? model.connections.get(id) ?? []);
}

/** Notes have no name, so their labels read the view instead. */
function areAllNotes(model: Model, itemIds: readonly string[]): boolean {
  return itemIds.every((id) => getItemKind(model, id) === 'note');
}

function listPropertyNames(model: Model, itemIds: readonly string[], prefix: string): string[] {
  const names = findItems(model, itemIds)
    .flatMap((item) => findLabelSubject(model, item, prefix)?.properties ?? [])
    .map(({ name }) => name)
    // The syntax has no escape for a closing brace.
    .filter((name) => name.trim() !== '' && !name.includes('}'));
  return sortByText(new Set(names), (name) => name);
}

/** The usual label expressions for these items. */
export function getLabelPresets(model: Model, itemIds: readonly string[]): LabelPreset[] {
  if (areAllNotes(model, itemIds))
    return [
      { title: 'Text', expression: undefined },
      { title: "View's name", expression: '$view{name}' },
      { title: "View's description", expression: '$view{documentation}' },
      ...listPropertyNames(model, itemIds, 'view').map((name) => ({
        title: `View's ${name}`,
        expression: `$view{property:${name}}`,
      })),
    ];
  return [
    { title: 'Name', expression: undefined },
    ...listPropertyNames(model, itemIds, '').map((name) => ({
      title: `Name and ${name}`,
      expression: `\${name}\n\${property:${name}}`,
    })),
    { title: 'Name and type', expression: '${name}\n(${type})' },
    { title: 'Name and description', expression: '${name}\n${documentation}' },
  ];
}

/** The fields from which users compose a label expression for these items, the default text first. */
export function getLabelFields(
  model: Model,
  itemIds: readonly string[],
): { title: string; expression: string }[] {
  const areNotes = areAllNotes(model, itemIds);
  const prefix = areNotes ? 'view' : '';
  const propertyFields = listPropertyNames(model, itemIds, prefix)
    .slice(0, MAX_PROPERTY_FIELD_COUNT)
    .map((name) => ({ title: name, expression: `$${prefix}{property:${name}}` }));
  const ownFields = areNotes
    ? [
        { title: 'Text', expression: '${content}' },
        { title: 'View name', expression: '$view{name}' },
        { title: 'Canvas name', expression: '$model{name}' },
      ]
    : [
        { title: 'Name', expression: '${name}' },
        { title: 'Type', expression: '${type}' },
        { title: 'Description', expression: '${documentation}' },
      ];
  return [...ownFields, ...propertyFields];
}

/** The label that `expression` would give the first of these items. */
export function previewLabel(model: Model, itemIds: readonly string[], expression: string): string {
  const [item] = findItems(model, itemIds);
  return (item && expandLabel(model, item, expression)) ?? '';
}
