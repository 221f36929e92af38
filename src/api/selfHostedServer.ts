import { captureFailure, FailureError } from './failureError';
import { OLLAMA_TAGS_SCHEMA } from './formats/ollama';
import type { SendRequest } from './httpTransport';

const COMPATIBLE_PATH_PATTERN = /\/v1$/;
/** Ollama forwards a model with such a tag to its cloud, even one that it does not list. */
const CLOUD_TAG_PATTERN = /:(.*-)?cloud$/i;
/** A connection to an absent or firewalled host is not refused. It gets no answer. */
const PROBE_TIMEOUT_MS = 10_000;
const WRONG_API_CODES = ['providerError', 'malformedReply', 'modelNotFound'];

/** A base URL that ends in /v1 is a Chat Completions server, and any other is Ollama. */
export function isOllamaUrl(baseUrl: string): boolean {
  return !COMPATIBLE_PATH_PATTERN.test(baseUrl);
}

function normalizeModelName(name: string): string {
  return name.toLowerCase().replace(/:latest$/, '');
}

/**
 * Returns a predicate for the models that the server would forward to Ollama's cloud.
 * A /v1 address is asked too, because Ollama also serves Chat Completions.
 */
export async function fetchCloudModelPredicate(
  send: SendRequest,
  baseUrl: string,
): Promise<(model: string) => boolean> {
  const request = {
    baseUrl: baseUrl.replace(COMPATIBLE_PATH_PATTERN, ''),
    path: '/api/tags',
    timeoutMs: PROBE_TIMEOUT_MS,
  };
  const tags = await captureFailure(async () => OLLAMA_TAGS_SCHEMA.parse(await send(request)));

  if (!tags.isOk && tags.failure.code === 'timeout')
    throw new FailureError({ code: 'serverUnreachable', baseUrl });
  if (!tags.isOk && !WRONG_API_CODES.includes(tags.failure.code))
    throw new FailureError(tags.failure);
  if (!tags.isOk && isOllamaUrl(baseUrl)) {
    throw new FailureError({
      code: 'providerError',
      detail:
        'No Ollama server answered at this address. For LM Studio or llama.cpp, end it with /v1.',
    });
  }

  const remoteNames = (tags.isOk ? tags.models : [])
    .filter(({ remote_host }) => remote_host)
    .map(({ name }) => normalizeModelName(name));
  return (model) =>
    CLOUD_TAG_PATTERN.test(model) || remoteNames.includes(normalizeModelName(model));
}
