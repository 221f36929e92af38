import isEqual from 'fast-deep-equal';
import type { IncomingHttpHeaders } from 'node:http';

export const VALID_API_KEY = 'test-key-7f3a9c1e5b2d4086';

export interface ScriptedReply {
  text?: string;
  toolCalls?: { name: string; arguments: unknown }[];
}

/** A reply whose calls have ids, with the opaque reasoning state that must be replayed. */
export interface IssuedReply {
  text: string;
  calls: { id: string; name: string; arguments: unknown }[];
  signature: string;
}

export interface ScriptedResponse {
  status: number;
  headers?: Record<string, string>;
  /** A string is sent as it is, and anything else as JSON. */
  body: unknown;
}

/** One provider's side of its wire format, with the rules that its documentation states. */
export interface Dialect {
  chatPathPattern: RegExp;
  llmListPath: string;
  /** Returns the provider's response to a missing or wrong key, if the key is either. */
  findKeyRejection(headers: IncomingHttpHeaders): ScriptedResponse | undefined;
  /** Throws for a request that the provider rejects, or that would make it store the prompt. */
  validateRequest(body: unknown, headers: IncomingHttpHeaders, issued: IssuedReply[]): void;
  formatReply(reply: IssuedReply): unknown;
  formatStream(reply: IssuedReply): ScriptedResponse;
  formatLlmPage(query: URLSearchParams): unknown;
}

export function assertRule(isSatisfied: boolean, message: string): void {
  if (!isSatisfied) throw new Error(message);
}

/** The issued replies whose calls appear in the request. */
export function getReplayedReplies(body: unknown, issued: IssuedReply[]): IssuedReply[] {
  const json = JSON.stringify(body);
  return issued.filter(({ calls }) => calls.some(({ id }) => json.includes(`"${id}"`)));
}

/** Requires `expectedItems` unchanged in `items`, and returns the items that follow them. */
export function getItemsAfterReplay<Item>(items: Item[], expectedItems: unknown[]): Item[] {
  const index = items.findIndex((_, start) =>
    isEqual(items.slice(start, start + expectedItems.length), expectedItems),
  );
  assertRule(index >= 0, 'the assistant turn was not replayed unchanged');
  return items.slice(index + expectedItems.length);
}

export function assertCallsAnswered(resultIds: unknown[], { calls }: IssuedReply): void {
  assertRule(
    calls.every(({ id }, index) => resultIds[index] === id),
    'each call needs its result, in order, directly after the assistant turn',
  );
}

export function createBearerCheck(rejection: ScriptedResponse): Dialect['findKeyRejection'] {
  return (headers) => (headers.authorization === `Bearer ${VALID_API_KEY}` ? undefined : rejection);
}

/** Two pages of one model each. */
export function formatIdPage(query: URLSearchParams, cursorName: string): unknown {
  const isFirstPage = query.get(cursorName) !== 'model-a';
  return { data: [{ id: isFirstPage ? 'model-a' : 'model-b' }], has_more: isFirstPage };
}
