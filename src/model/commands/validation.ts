import type { CommandParameters, CommandType } from './command';
import { hasRecord, type Draft } from './draft';
import { getNameKey } from '../identity';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits';
import type { Property } from '../records';
import type { LimitedField, Rejection } from './rejection';

/** A handler validates before it writes, so that a rejection leaves the draft unchanged. */
export type CommandHandler<Type extends CommandType> = (
  draft: Draft,
  parameters: CommandParameters[Type],
) => Rejection | undefined;

interface Texts {
  name?: string;
  description?: string;
  influenceModifier?: string;
  properties?: readonly Property[];
}

export function rejectMissingRecord(recordId: string): Rejection {
  return { code: 'recordNotFound', recordId };
}

export function validateNewId(draft: Draft, id: string): Rejection | undefined {
  return hasRecord(draft, id) ? { code: 'duplicateId', recordId: id } : undefined;
}

/** An imported text over the limit can be edited as long as it does not grow. */
function validateLength(
  field: LimitedField,
  limit: number,
  text = '',
  previousText = '',
): Rejection | undefined {
  const maxLength = Math.max(limit, previousText.length);
  return text.length > maxLength ? { code: 'textTooLong', field, maxLength } : undefined;
}

function getLongestText(texts: readonly string[]): string {
  return texts.reduce((longest, text) => (text.length > longest.length ? text : longest), '');
}

/** Imported properties with a blank or repeated name stay, but no edit adds to them. */
function countPropertiesWithKey(properties: readonly Property[], key: string): number {
  return properties.filter(({ name }) => getNameKey(name) === key).length;
}

function validateProperties(
  properties: readonly Property[],
  previous: readonly Property[],
): Rejection | undefined {
  const replaced = previous.filter((property) => !properties.includes(property));
  const longestName = getLongestText(replaced.map(({ name }) => name));
  const longestValue = getLongestText(replaced.map(({ value }) => value));
  const keys = properties.map(({ name }) => getNameKey(name));
  for (let index = 0, property; (property = properties[index]); index++) {
    if (previous.includes(property)) continue;
    const { name, value } = property;
    const key = keys[index] ?? '';
    const isBlankOrRepeated = key === '' || keys.indexOf(key) !== keys.lastIndexOf(key);
    if (
      isBlankOrRepeated &&
      countPropertiesWithKey(properties, key) > countPropertiesWithKey(previous, key)
    )
      return key === '' ? { code: 'blankPropertyName' } : { code: 'duplicateProperty', name };
    const rejection =
      validateLength('propertyName', MAX_NAME_LENGTH, name, longestName) ??
      validateLength('propertyValue', MAX_DESCRIPTION_LENGTH, value, longestValue);
    if (rejection) return rejection;
  }
  return undefined;
}

/** Validates the texts and properties of `fields`, which replace those of `previous`. */
export function validateTexts(
  fields: Texts,
  previous: Texts = {},
  maxNameLength = MAX_NAME_LENGTH,
): Rejection | undefined {
  return (
    validateLength('name', maxNameLength, fields.name, previous.name) ??
    validateLength(
      'description',
      MAX_DESCRIPTION_LENGTH,
      fields.description,
      previous.description,
    ) ??
    validateLength(
      'influenceModifier',
      MAX_NAME_LENGTH,
      fields.influenceModifier,
      previous.influenceModifier,
    ) ??
    (fields.properties && validateProperties(fields.properties, previous.properties ?? []))
  );
}

/** Applies `fields` to `record`. A new name is trimmed, and a blank one becomes `defaultName`. */
export function mergeFields<Item extends Required<Omit<Texts, 'influenceModifier'>>>(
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
