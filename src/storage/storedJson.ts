import type { ZodType } from 'zod';

import { logError } from '../logging/log';

/** Returns undefined when `json` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  schema: ZodType<Value>,
  json: string | null,
): Value | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    logError('Parsing stored data failed', error);
    return undefined;
  }
}
