import type { CommandParameters, CommandType } from './command';
import { hasRecord, type Draft } from './draft';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits';
import type { Rejection } from './rejection';

/** A handler validates before it writes, so that a rejection leaves the draft unchanged. */
export type CommandHandler<Type extends CommandType> = (
  draft: Draft,
  parameters: CommandParameters[Type],
) => Rejection | undefined;

interface Texts {
  name?: string;
  description?: string;
}

export function rejectMissingRecord(recordId: string): Rejection {
  return { code: 'recordNotFound', recordId };
}

export function validateNewId(draft: Draft, id: string): Rejection | undefined {
  return hasRecord(draft, id) ? { code: 'duplicateId', recordId: id } : undefined;
}

/** An imported text over the limit can be edited as long as it does not grow. */
export function validateTexts(
  fields: Texts,
  previous: Texts = {},
  maxNameLength = MAX_NAME_LENGTH,
): Rejection | undefined {
  const maxLengths = { name: maxNameLength, description: MAX_DESCRIPTION_LENGTH };
  for (const field of ['name', 'description'] as const) {
    const maxLength = Math.max(maxLengths[field], previous[field]?.length ?? 0);
    if ((fields[field]?.length ?? 0) > maxLength) return { code: 'textTooLong', field, maxLength };
  }
  return undefined;
}

/** Applies `fields` to `record`. A new name is trimmed, and a blank one becomes `defaultName`. */
export function mergeFields<Item extends Required<Texts> & { properties: unknown }>(
  record: Item,
  fields: NoInfer<Partial<Item>>,
  defaultName: string,
): Item {
  return {
    ...record,
    ...fields,
    name: fields.name === undefined ? record.name : fields.name.trim() || defaultName,
    description: fields.description ?? record.description,
    properties: fields.properties ?? record.properties,
  };
}
