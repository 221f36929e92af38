import type { ZodType } from 'zod';

/** Returns undefined when `json` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  schema: ZodType<Value>,
  json: string | null,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}
