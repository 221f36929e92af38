import { z } from 'zod';

import type { LlmFailure } from '../services/modelClient';
import type { ServerKind } from '../services/providerConfig';

const MAX_DETAIL_LENGTH = 300;
const MIN_KEY_FRAGMENT_LENGTH = 8;

const INVALID_KEY_PATTERN = /API_KEY_INVALID|incorrect api key|api key (not valid|expired)/i;
/** Google's and xAI's 403 for a key without access. Other causes of a 403 keep their message. */
const BLOCKED_KEY_PATTERN = /PERMISSION_DENIED|key\b.{0,40}\b(blocked|disabled)/i;
const NO_CREDIT_PATTERN =
  /insufficient_quota|\bcredits\b|credit[ _]balance|spend(ing)?[ _]limit|usage[ _]limit|"quotaId":"[^"]*(PerDay|Daily)/i;
const CONTEXT_PATTERN =
  /context[ _](length|size|window)|prompt is too long|maximum (prompt length|number of tokens)/i;
const NO_TOOLS_PATTERN =
  /not support (tools|function call)|function calling is not enabled|--jinja/i;
const REFUSAL_PATTERN = /content_policy_violation/;
/** llama.cpp's message with status 503. */
const LOADING_PATTERN = /^loading model/i;
const OVERLOAD_STATUSES = [502, 503, 529];
const TRANSIENT_CLIENT_STATUSES = [408, 409];

export interface ErrorResponse {
  status: number;
  headers: Record<string, unknown>;
  body: unknown;
}

const MESSAGE_SCHEMA = z.union([
  z.object({ error: z.object({ message: z.string() }) }).transform(({ error }) => error.message),
  z.object({ message: z.string() }).transform(({ message }) => message),
  z.object({ error: z.string() }).transform(({ error }) => error),
]);

function getRetryDelayMs({ headers }: ErrorResponse, bodyText: string): number | undefined {
  const retryAfter = String(headers['retry-after']);
  const delayMs = [
    Number(headers['retry-after-ms']),
    Number(retryAfter) * 1000,
    Date.parse(retryAfter) - Date.now(),
    Number(/"retryDelay":"([\d.]+)s"/.exec(bodyText)?.[1]) * 1000,
  ].find(Number.isFinite);
  return delayMs === undefined ? undefined : Math.max(Math.round(delayMs), 0);
}

/** What the cloud providers' own SDKs retry. A local server's 500, such as a failed load, recurs. */
function isTransient({ status, headers }: ErrorResponse, kind: ServerKind): boolean {
  if (kind === 'ollama' || headers['x-should-retry'] === 'false') return false;
  return status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status);
}

/** Providers echo a key whole, or masked with its first and last characters showing. */
function redactKey(message: string, apiKey: string | undefined): string {
  if (!apiKey) return message;
  const fragments = [
    apiKey.slice(0, MIN_KEY_FRAGMENT_LENGTH),
    apiKey.slice(-MIN_KEY_FRAGMENT_LENGTH),
  ];
  return message.replace(/\S+/g, (word) =>
    word.includes('***') || fragments.some((fragment) => word.includes(fragment)) ? '[key]' : word,
  );
}

/** Classifies by status and body, because providers disagree on which status means what. */
export function classifyError(
  response: ErrorResponse,
  { kind, model, apiKey }: { kind: ServerKind; model: string; apiKey?: string },
): LlmFailure {
  const { status, body } = response;
  const bodyText = typeof body === 'object' ? JSON.stringify(body) : '';
  const message = MESSAGE_SCHEMA.safeParse(body).data;
  const retryAfterMs = getRetryDelayMs(response, bodyText);

  if (status === 401 || INVALID_KEY_PATTERN.test(bodyText)) return { code: 'keyRejected' };
  if (status === 402 || NO_CREDIT_PATTERN.test(bodyText)) return { code: 'noCredit' };
  if (status === 403 && BLOCKED_KEY_PATTERN.test(bodyText)) return { code: 'keyRejected' };
  if (status === 429) return { code: 'rateLimited', retryAfterMs };
  if (status === 503 && LOADING_PATTERN.test(message ?? ''))
    return { code: 'modelLoading', retryAfterMs };
  if (OVERLOAD_STATUSES.includes(status)) return { code: 'overloaded', retryAfterMs };
  if (status === 403 && kind === 'ollama' && !message) return { code: 'accessDenied' };
  if (NO_TOOLS_PATTERN.test(bodyText)) return { code: 'toolsUnsupported' };
  if (CONTEXT_PATTERN.test(bodyText)) return { code: 'contextFull' };
  if (REFUSAL_PATTERN.test(bodyText)) return { code: 'refused' };
  if (bodyText.includes('error parsing tool call')) return { code: 'malformedReply' };
  if (status === 404 && model && /model/i.test(message ?? ''))
    return { code: 'modelNotFound', model };

  const detail = message
    ? redactKey(message, apiKey).slice(0, MAX_DETAIL_LENGTH)
    : `The server answered with status ${status}.`;
  if (isTransient(response, kind)) return { code: 'serverError', detail, retryAfterMs };
  return { code: 'providerError', detail };
}
