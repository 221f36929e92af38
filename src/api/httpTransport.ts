import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import { logError } from '../logging/log';
import type { ModelFailure } from '../services/modelClient';
import type { ServerKind } from '../services/providerConfig';
import type { NetworkService } from '../services/providerServices';
import { classifyError, type ErrorResponse } from './classifyError';
import { FailureError } from './failureError';
import { createStreamingAdapter, readBodyText, type ResponseBody } from './streamingAdapter';

export const REQUEST_TIMEOUT_MS = 60_000;

/** Some providers report an error with status 200. */
const ERROR_BODY_SCHEMA = z.object({ error: z.union([z.string(), z.object({})]) });

export interface Endpoint {
  kind: ServerKind;
  baseUrl: string;
  model: string;
  apiKey?: string;
}

export interface JsonRequest {
  /** Defaults to the endpoint's. */
  baseUrl?: string;
  path: string;
  /** A request with a body is a POST. */
  body?: object;
  timeoutMs?: number;
}

/** Resolves with the body of a successful response, and rejects with a FailureError. */
export type SendRequest = (request: JsonRequest) => Promise<unknown>;

interface SenderOptions {
  network: NetworkService;
  endpoint: Endpoint;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** An error page can be HTML, which stays text. */
function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    logError('Parsing a response as JSON failed', error);
    return text;
  }
}

async function readResponse(response: AxiosResponse<ResponseBody>): Promise<ErrorResponse> {
  let text = '';
  await readBodyText(response.data, (chunk) => (text += chunk));
  return { status: response.status, headers: response.headers, body: parseBody(text) };
}

function getBody(response: ErrorResponse, endpoint: Endpoint): unknown {
  const { status, body } = response;
  if (status >= 300 && status < 400) {
    const detail = "The server redirects to another address, which Lintel doesn't follow.";
    throw new FailureError({ code: 'providerError', detail }, status);
  }
  if (status >= 400 || ERROR_BODY_SCHEMA.safeParse(body).success)
    throw new FailureError(classifyError(response, endpoint), status);
  return body;
}

export function createSender({ network, endpoint, headers, signal }: SenderOptions): SendRequest {
  const connectionFailure: ModelFailure =
    endpoint.kind === 'ollama'
      ? { code: 'serverUnreachable', baseUrl: endpoint.baseUrl }
      : { code: 'offline' };

  return async ({ baseUrl = endpoint.baseUrl, path, body, timeoutMs = REQUEST_TIMEOUT_MS }) => {
    if (signal.aborted) throw new FailureError({ code: 'cancelled' });

    // The platforms' own timeouts measure idle time, and Android reports its as a network error.
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal.addEventListener('abort', abort);

    const response = await axios
      .request<ResponseBody>({
        url: baseUrl + path,
        method: body ? 'POST' : 'GET',
        data: body,
        headers,
        signal: controller.signal,
        adapter: createStreamingAdapter(network),
      })
      .then(readResponse)
      // An AxiosError is not passed on, because it holds the key and the prompt.
      .catch((error: unknown) => {
        if (signal.aborted) throw new FailureError({ code: 'cancelled' });
        logError('A model request failed', error);
        if (controller.signal.aborted) throw new FailureError({ code: 'timeout' });
        // Closes the connection of a body that was not read to its end.
        abort();
        throw error instanceof FailureError ? error : new FailureError(connectionFailure);
      })
      .finally(() => {
        clearTimeout(timer);
        signal.removeEventListener('abort', abort);
      });
    return getBody(response, endpoint);
  };
}
