/** The values that an attribute, or the text of a tag, may have. */
export type ValueType =
  | { kind: 'string' | 'token' | 'language' | 'boolean' }
  | { kind: 'number'; min: number; max: number; step: number; isClamped: boolean }
  | { kind: 'enumeration' | 'list'; values: readonly string[] };

const LANGUAGE_PATTERN = /^([a-z]{1,8}(-[a-z\d]{1,8})*)?$/i;
const BOOLEAN_VALUES = ['true', 'false', '1', '0'];

function findIgnoringCase(values: readonly string[], text: string): string | undefined {
  const lowerCaseText = text.trim().toLowerCase();
  return values.find((value) => value.toLowerCase() === lowerCaseText);
}

/** Returns the valid value that `text` clearly stands for, or undefined when there is none. */
export function repairValue(text: string, type: ValueType): string | undefined {
  switch (type.kind) {
    case 'string':
      return text;
    case 'token':
      return text.trim();
    case 'number': {
      const exactValue = text === '' ? NaN : Number(text);
      const value = Math.round(exactValue / type.step) * type.step;
      if (value >= type.min && value <= type.max)
        return value === exactValue ? text : String(value);
      if (Number.isNaN(value) || !type.isClamped) return undefined;
      return String(value < type.min ? type.min : type.max);
    }
    case 'language': {
      if (LANGUAGE_PATTERN.test(text)) return text;
      const language = text.trim().replaceAll('_', '-');
      return LANGUAGE_PATTERN.test(language) ? language : undefined;
    }
    case 'boolean':
      return findIgnoringCase(BOOLEAN_VALUES, text);
    case 'enumeration':
      return findIgnoringCase(type.values, text);
    case 'list':
      return text
        .split(/[\s,|]+/)
        .flatMap((item) => findIgnoringCase(type.values, item) ?? [])
        .join(' ');
  }
}
