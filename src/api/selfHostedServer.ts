import { FailureError } from './failureError';
import { OLLAMA_TAGS_SCHEMA } from './formats/ollama';
import type { SendRequest } from './httpTransport';

const COMPATIBLE_PATH_PATTERN = /\/v1$/;
/** Ollama forwards a model with such a tag to its cloud, even one that it does not list. */
const CLOUD_TAG_PATTERN = /:(.*-)?cloud$/i;
/** An absent or firewalled host drops packets instead of refusing, so only a timeout detects it. */
const PROBE_TIMEOUT_MS = 10_000;
/** The statuses of `/api/tags` on a server that is not Ollama. LM Studio returns 200. */
const API_MISMATCH_STATUSES = [200, 400, 404, 405, 501];
/** A proxy in front of a /v1 server can refuse every other path. */
const OTHER_PATH_CODES = ['providerError', 'accessDenied'];

/** A base URL that ends in /v1 is a Chat Completions server, and any other is Ollama. */
export function isOllamaUrl(baseUrl: string): boolean {
  return !COMPATIBLE_PATH_PATTERN.test(baseUrl);
}

function normalizeLlmName(name: string): string {
  return name.toLowerCase().replace(/:latest$/, '');
}

function isApiMismatchError(error: FailureError, baseUrl: string): boolean {
  if (API_MISMATCH_STATUSES.includes(error.status ?? 0)) return true;
  return !isOllamaUrl(baseUrl) && OTHER_PATH_CODES.includes(error.failure.code);
}

/** Resolves with undefined when the server answers, but not as Ollama. */
async function fetchOllamaTags(send: SendRequest, baseUrl: string) {
  try {
    const body = await send({
      baseUrl: baseUrl.replace(COMPATIBLE_PATH_PATTERN, ''),
      path: '/api/tags',
      timeoutMs: PROBE_TIMEOUT_MS,
    });
    return OLLAMA_TAGS_SCHEMA.safeParse(body).data;
  } catch (error) {
    if (!(error instanceof FailureError)) throw error;
    if (error.failure.code === 'timeout')
      throw new FailureError({ code: 'serverUnreachable', baseUrl });
    if (!isApiMismatchError(error, baseUrl)) throw error;
    return undefined;
  }
}

/**
 * Returns a predicate for the models that the server would forward to Ollama's cloud.
 * A /v1 address is asked too, because Ollama also serves Chat Completions.
 */
export async function fetchCloudLlmPredicate(
  send: SendRequest,
  baseUrl: string,
): Promise<(model: string) => boolean> {
  const tags = await fetchOllamaTags(send, baseUrl);
  if (!tags && isOllamaUrl(baseUrl)) {
    throw new FailureError({
      code: 'providerError',
      detail:
        'No Ollama server answered at this address. For LM Studio or llama.cpp, end it with /v1.',
    });
  }

  const remoteNames = (tags?.models ?? [])
    .filter(({ remote_host }) => remote_host)
    .map(({ name }) => normalizeLlmName(name));
  return (model) => CLOUD_TAG_PATTERN.test(model) || remoteNames.includes(normalizeLlmName(model));
}
