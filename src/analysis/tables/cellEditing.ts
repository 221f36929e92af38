import type { Command } from '../../model/commands/command';
import {
  deleteProperty,
  findPropertyWithSameName,
  setProperties,
} from '../../model/editing/propertyEditing';
import { buildSetTextCommand } from '../../model/editing/recordText';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../../model/limits';
import type { Model } from '../../model/records';
import type { TableColumn } from '../../model/savedTable';
import { createCellReader } from './columns';

export function isColumnEditable({ kind }: TableColumn): boolean {
  return kind === 'name' || kind === 'description' || kind === 'property';
}

/** An imported text over the limit can be edited as long as it does not grow. */
export function getMaxCellLength({ kind }: TableColumn, text: string): number {
  return Math.max(kind === 'name' ? MAX_NAME_LENGTH : MAX_DESCRIPTION_LENGTH, text.length);
}

/** A blank text removes a property, unless its value has other languages. A name is never blanked. */
export function buildCellCommands(
  model: Model,
  elementId: string,
  column: TableColumn,
  text: string,
): Command[] {
  const element = model.elements.get(elementId);
  const isBlank = text.trim() === '';
  if (!element || (column.kind === 'name' && isBlank)) return [];
  if (column.kind === 'name' || column.kind === 'description')
    return [buildSetTextCommand(model, elementId, column.kind, text)];
  if (column.kind !== 'property')
    throw new RangeError(`column must be editable, got kind "${column.kind}"`);

  const property = findPropertyWithSameName(element.properties, column);
  if (!isBlank || property?.valueTranslations)
    return setProperties(model, elementId, [{ name: column.name, value: text }]);
  return property ? deleteProperty(model, elementId, property) : [];
}

/** Every value that an element has for the property of `column`, with repetitions. */
export function collectKnownValues(model: Model, column: TableColumn): string[] {
  if (column.kind !== 'property') return [];
  const readCell = createCellReader(model, column);
  return Array.from(model.elements.values(), readCell);
}
