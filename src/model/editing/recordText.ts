import type { Command } from '../commands/command';
import { MAX_CANVAS_NAME_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { getConceptId } from '../queries/queries';
import type { Model, Translations } from '../records';
import { buildUpdateCommand, findPropertyOwner } from './recordEditing';

/** `name` stands for the label of a note, group or line. */
export type TextFieldName = 'name' | 'description';

interface RecordText {
  text: string;
  translations?: Translations;
  /** The limit for new text. */
  limit: number;
  /** Above `limit` for a longer imported text, which can be edited as long as it does not grow. */
  maxLength: number;
}

function readText(model: Model, id: string, field: TextFieldName): Omit<RecordText, 'maxLength'> {
  const item = model.nodes.get(id) ?? model.connections.get(id);
  const owner = findPropertyOwner(model, id);
  if (field === 'description') {
    const { description = '', descriptionTranslations } = item ?? owner ?? {};
    return {
      text: description,
      translations: descriptionTranslations,
      limit: MAX_DESCRIPTION_LENGTH,
    };
  }
  if (item)
    return {
      text: item.label,
      translations: item.labelTranslations,
      limit: MAX_DESCRIPTION_LENGTH,
    };
  const limit = owner === model.canvas ? MAX_CANVAS_NAME_LENGTH : MAX_NAME_LENGTH;
  return { text: owner?.name ?? '', translations: owner?.nameTranslations, limit };
}

/**
 * `recordId` names the canvas or a record of any table, and a node or connection stands for its
 * concept. A missing record has an empty text.
 */
export function getRecordText(model: Model, recordId: string, field: TextFieldName): RecordText {
  const stored = readText(model, getConceptId(model, recordId) ?? recordId, field);
  return { ...stored, maxLength: Math.max(stored.limit, stored.text.length) };
}

export function isMultilineText(model: Model, recordId: string, field: TextFieldName): boolean {
  return field === 'description' || model.nodes.get(recordId)?.kind === 'note';
}

/** `recordId` is as for getRecordText. A name or label is trimmed. */
export function buildSetTextCommand(
  model: Model,
  recordId: string,
  field: TextFieldName,
  text: string,
): Command {
  const fields = field === 'name' ? { name: text.trim() } : { description: text };
  return buildUpdateCommand(model, getConceptId(model, recordId) ?? recordId, fields);
}
