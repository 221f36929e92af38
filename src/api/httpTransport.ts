import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { ModelFailure } from '../services/modelClient';
import type { ServerKind } from '../services/providerConfig';
import type { NetworkService } from '../services/providerServices';
import { classifyError } from './classifyError';
import { FailureError } from './failureError';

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

function getBody({ status, headers, data }: AxiosResponse<unknown>, endpoint: Endpoint): unknown {
  if (status >= 300 && status < 400) {
    throw new FailureError({
      code: 'providerError',
      detail: "The server redirects to another address, which Lintel doesn't follow.",
    });
  }
  if (status >= 400 || ERROR_BODY_SCHEMA.safeParse(data).success)
    throw new FailureError(classifyError({ status, headers, body: data }, endpoint));
  return data;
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
      .request<unknown>({
        url: baseUrl + path,
        method: body ? 'POST' : 'GET',
        data: body,
        headers,
        signal: controller.signal,
        validateStatus: null,
        // XMLHttpRequest always follows a redirect, which would take the key and prompt elsewhere.
        adapter: 'fetch',
        fetchOptions: { redirect: 'manual' },
        env: { fetch: network.fetch },
      })
      // The AxiosError is dropped because it holds the key and the prompt.
      .catch(() => {
        if (signal.aborted) throw new FailureError({ code: 'cancelled' });
        throw new FailureError(controller.signal.aborted ? { code: 'timeout' } : connectionFailure);
      })
      .finally(() => {
        clearTimeout(timer);
        signal.removeEventListener('abort', abort);
      });
    return getBody(response, endpoint);
  };
}
