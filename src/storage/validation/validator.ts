/**
 * Tests a parsed JSON value. Unlike a Zod schema it copies nothing and visits only the fields that
 * are present, which matters for the tens of thousands of records of a large canvas.
 */
export interface Validator<Value> {
  (value: unknown): value is Value;
  /** Never set. It makes `Value` invariant, so a validator that is too strict fails to compile too. */
  readonly invariant?: (value: Value) => Value;
}

export interface ObjectValidator<Value> extends Validator<Value> {
  readonly fields: ReadonlyMap<string, (value: unknown) => boolean>;
}

/** One validator per field, the optional fields included. */
type Shape<Value> = { [Field in keyof Required<Value>]: Validator<Value[Field]> };

export const isString: Validator<string> = (value) => typeof value === 'string';
export const isBoolean: Validator<boolean> = (value) => typeof value === 'boolean';
export const isNumber: Validator<number> = (value): value is number => Number.isFinite(value);

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function optional<Value>(isValue: Validator<Value>): Validator<Value | undefined> {
  return (value): value is Value | undefined => value === undefined || isValue(value);
}

export function oneOf<const Values extends readonly string[]>(
  values: Values,
): Validator<Values[number]> {
  const knownValues = new Set<unknown>(values);
  return (value): value is Values[number] => knownValues.has(value);
}

export function arrayOf<Item>(isItem: Validator<Item>): Validator<readonly Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(isItem);
}

export function dictionaryOf<Item>(
  isItem: Validator<Item>,
): Validator<Readonly<Record<string, Item>>> {
  return (value): value is Record<string, Item> =>
    isObject(value) && Object.values(value).every(isItem);
}

function createObjectValidator<Value>(
  shape: Shape<Value>,
  allowsUnknownFields: boolean,
): ObjectValidator<Value> {
  const fields = new Map<string, (value: unknown) => boolean>(Object.entries(shape));
  const requiredNames = [...fields]
    .filter(([, isValid]) => !isValid(undefined))
    .map(([name]) => name);

  function isValue(value: unknown): value is Value {
    if (!isObject(value)) return false;
    for (const name in value) {
      if (!(fields.get(name)?.(value[name]) ?? allowsUnknownFields)) return false;
    }
    return requiredNames.every((name) => name in value);
  }
  return Object.assign(isValue, { fields });
}

export function objectOf<Value>(shape: Shape<Value>): Validator<Value> {
  return createObjectValidator(shape, true);
}

/** Allows no other field, because the model follows a field such as `parentId` on any record. */
export function recordOf<Value>(shape: Shape<Value>): ObjectValidator<Value> {
  return createObjectValidator(shape, false);
}
