import { logError } from '../../logging/log';
import type { Damage, DamageListener } from './damage';
import { isObject, isString, type ObjectValidator } from './validator';

export interface StoredRecordRow {
  id: string;
  data: string;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    logError('Parsing a stored record failed', error);
    return undefined;
  }
}

/** The name or label of `value`, which need not be a valid record. */
export function findName(value: unknown): string | undefined {
  if (!isObject(value)) return undefined;
  return [value.name, value.label].filter(isString).find((text) => text.trim() !== '');
}

/** Leaves out unknown fields and invalid optional ones. Returns undefined when that is not enough. */
export function parseRecord<Item extends { id: string }>(
  { id, data }: StoredRecordRow,
  table: Damage['table'],
  isRecord: ObjectValidator<Item>,
  onDamage: DamageListener,
): Item | undefined {
  const value = parseJson(data);
  if (isRecord(value) && value.id === id) return value;

  const { fields } = isRecord;
  const knownEntries = Object.entries(isObject(value) ? value : {}).filter(([field]) =>
    fields.has(field),
  );
  const validEntries = knownEntries.filter(([field, content]) => fields.get(field)?.(content));
  const record = Object.fromEntries(validEntries);
  const name = findName(value);
  if (!isRecord(record) || record.id !== id) {
    onDamage({ kind: 'unreadable', table, name });
    return undefined;
  }
  if (validEntries.length < knownEntries.length) onDamage({ kind: 'fieldsDropped', table, name });
  return record;
}
