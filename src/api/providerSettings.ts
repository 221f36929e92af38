import { z } from 'zod';

import type { ServerKind } from '../services/providerConfig';
import { BASE_URL_SCHEMA } from './address';

/** Some iOS releases refuse a keychain value above 2,048 bytes, and the origin is stored too. */
const MAX_KEY_LENGTH = 1500;
const KEY_PREFIX_PATTERN = /^(export\s+)?[A-Z_]*KEY\s*=\s*|^(Authorization:\s*)?Bearer\s+/;

/** The provider form as typed. An empty `apiKey` keeps the saved key. */
export interface ProviderDraft {
  baseUrl: string;
  apiKey: string;
  model: string;
}

export interface ProviderSettings {
  kind: ServerKind;
  baseUrl?: string;
  /** Undefined keeps the saved key, if it was saved for the same origin. */
  apiKey?: string;
  model: string;
}

export type DraftErrors = Partial<Record<keyof ProviderDraft, string>>;

interface DraftRequirements {
  hasSavedKey: boolean;
  isLlmRequired: boolean;
}

/** Removes what comes along with a pasted key: a variable or header name, quotes and line breaks. */
const API_KEY_SCHEMA = z
  .string()
  .trim()
  .overwrite((text) => text.replace(KEY_PREFIX_PATTERN, '').replace(/[\s\p{Cf}"'`“”‘’]/gu, ''))
  .regex(/^[!-~]*$/, "This key has characters that keys don't contain. Copy it again.")
  .max(MAX_KEY_LENGTH, 'This is too long for a key. Copy it again.');

export function parseProviderDraft(
  kind: ServerKind,
  draft: ProviderDraft,
  { hasSavedKey, isLlmRequired }: DraftRequirements,
): { settings?: ProviderSettings; errors: DraftErrors } {
  const isSelfHosted = kind === 'ollama';
  const { data, error } = z
    .object({
      baseUrl: isSelfHosted ? BASE_URL_SCHEMA : z.string().transform(() => undefined),
      apiKey: API_KEY_SCHEMA.min(isSelfHosted || hasSavedKey ? 0 : 1, 'Enter your API key.'),
      model: z
        .string()
        .trim()
        .min(isLlmRequired ? 1 : 0, 'Choose a model, or type its name.'),
    })
    .safeParse(draft);
  if (data) return { settings: { kind, ...data, apiKey: data.apiKey || undefined }, errors: {} };
  return {
    errors: Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])),
  };
}
