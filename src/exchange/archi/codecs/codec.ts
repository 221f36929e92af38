import type { ArchiExtras } from '../../../model/records';

/** A tag's attributes and text children by name, and its features by FEATURE_PREFIX and name. */
export type ArchiSettings = Record<string, string | undefined>;

export const FEATURE_PREFIX = '#';

/** Converts between a tag's settings and a record's fields. `encode` omits Archi's defaults. */
export interface Codec<Fields> {
  decode(settings: ArchiSettings): Fields;
  encode(fields: Fields): ArchiSettings;
}

/** The settings that encoding `fields`, which were decoded from them, would not reproduce. */
export function findUnreproducedSettings<Fields>(
  codec: Codec<Fields>,
  settings: ArchiSettings,
  fields: Fields,
): ArchiExtras['settings'] {
  const encoded = codec.encode(fields);
  let unreproduced: Record<string, string | null> | undefined;
  for (const name in settings) {
    if (settings[name] !== encoded[name]) (unreproduced ??= {})[name] = settings[name] ?? null;
  }
  for (const name in encoded) {
    if (encoded[name] !== undefined && settings[name] === undefined)
      (unreproduced ??= {})[name] = null;
  }
  return unreproduced;
}

/**
 * Encodes `fields`, and restores each of the file's own settings that still means the same. So an
 * uninterpreted setting always returns, and an unusual spelling does until its field is edited.
 */
export function encodeSettings<Fields>(
  codec: Codec<Fields>,
  fields: Fields,
  extras: ArchiExtras | undefined,
): ArchiSettings {
  const encoded = codec.encode(fields);
  if (!extras?.settings) return encoded;

  const settings = { ...encoded };
  for (const [name, value] of Object.entries(extras.settings)) {
    const original = value ?? undefined;
    const reencoded = codec.encode(codec.decode({ ...encoded, [name]: original }));
    if (reencoded[name] === encoded[name]) settings[name] = original;
  }
  return settings;
}

/** The item of `values` that the number in `text` indexes. */
export function decodeIndex<Value>(values: readonly Value[], text: string | undefined) {
  return text ? values[Number(text)] : undefined;
}

/** The index of `value`, or undefined when that is absent or `defaultValue`. */
export function encodeIndex<Value>(
  values: readonly Value[],
  value: Value | undefined,
  defaultValue?: Value,
): string | undefined {
  const index = value === undefined || value === defaultValue ? -1 : values.indexOf(value);
  return index < 0 ? undefined : String(index);
}

/** A record equals its stored JSON only when it has no undefined field. */
export function omitUndefined<Fields extends object>(fields: Fields): Fields {
  const defined: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== undefined) defined[name] = fields[name];
  }
  return defined as Fields;
}
