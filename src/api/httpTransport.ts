import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import { logError } from '../logging/log';
import type { LlmFailure } from '../services/modelClient';
import type { ServerKind } from '../services/providerConfig';
import type { NetworkService } from '../services/providerServices';
import { classifyError, type ErrorResponse } from './classifyError';
import { FailureError } from './failureError';
import { createStreamingAdapter, readBodyText, type ResponseBody } from './streamingAdapter';
import { createEventParser } from './streams/eventParser';
import type { ReplyStream } from './streams/replyStream';

/** An inactivity timeout: it restarts with each chunk of the response. */
export const REQUEST_TIMEOUT_MS = 60_000;

/** Some providers report an error with status 200. */
const ERROR_BODY_SCHEMA = z.object({ error: z.union([z.string(), z.object({})]) });

/** A stream has sent its status already, so a later error is classified as the server's own. */
const STREAM_ERROR_STATUS = 500;
const CUT_STREAM_BODY = { error: 'The reply ended before it was complete.' };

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
  /** Reads the response if it is a stream. */
  stream?: ReplyStream;
  onFragment?(text: string): void;
}

/** Resolves with the body of a successful response, and rejects with a FailureError. */
export type SendRequest = (request: JsonRequest) => Promise<unknown>;

interface SenderOptions {
  network: NetworkService;
  endpoint: Endpoint;
  headers: Record<string, string>;
  signal: AbortSignal;
}

function isErrorBody(body: unknown): boolean {
  return ERROR_BODY_SCHEMA.safeParse(body).success;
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

async function readResponse(
  { status, headers, data }: AxiosResponse<ResponseBody>,
  { stream, onFragment }: JsonRequest,
  onData: () => void,
): Promise<ErrorResponse> {
  let text = '';
  let errorEvent: unknown;
  const parseEvents =
    stream &&
    createEventParser(String(headers['content-type']), (eventData) => {
      const event = parseBody(eventData);
      if (isErrorBody(event)) errorEvent = event;
      else {
        const fragment = stream.addEvent(event);
        onFragment?.(fragment);
      }
    });
  const isStream = status < 300 && parseEvents;
  await readBodyText(data, (chunk) => {
    onData();
    if (isStream) parseEvents(chunk);
    else text += chunk;
  });
  if (!isStream) return { status, headers, body: parseBody(text) };
  const body = errorEvent ?? stream.getBody() ?? CUT_STREAM_BODY;
  return { status: isErrorBody(body) ? STREAM_ERROR_STATUS : status, headers, body };
}

function getBody(response: ErrorResponse, endpoint: Endpoint): unknown {
  const { status, body } = response;
  if (status >= 300 && status < 400) {
    const detail = "The server redirects to another address, which Lintel doesn't follow.";
    throw new FailureError({ code: 'providerError', detail }, status);
  }
  if (status >= 400 || isErrorBody(body))
    throw new FailureError(classifyError(response, endpoint), status);
  return body;
}

export function createSender({ network, endpoint, headers, signal }: SenderOptions): SendRequest {
  const connectionFailure: LlmFailure =
    endpoint.kind === 'ollama'
      ? { code: 'serverUnreachable', baseUrl: endpoint.baseUrl }
      : { code: 'offline' };

  return async (request) => {
    const { baseUrl = endpoint.baseUrl, path, body, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    if (signal.aborted) throw new FailureError({ code: 'cancelled' });

    // Android reports its own timeout as a network error.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer = setTimeout(abortRequest, timeoutMs);
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
    }
    signal.addEventListener('abort', abortRequest);

    const response = await axios
      .request<ResponseBody>({
        url: baseUrl + path,
        method: body ? 'POST' : 'GET',
        data: body,
        headers,
        signal: controller.signal,
        adapter: createStreamingAdapter(network),
      })
      .then((axiosResponse) => readResponse(axiosResponse, request, restartTimer))
      // An AxiosError is not passed on, because it holds the key and the prompt.
      .catch((error: unknown) => {
        if (signal.aborted) throw new FailureError({ code: 'cancelled' });
        logError('A model request failed', error);
        if (controller.signal.aborted) throw new FailureError({ code: 'timeout' });
        // Closes the connection of a body that was not read to its end.
        abortRequest();
        const isReplyError = error instanceof FailureError || error instanceof z.ZodError;
        throw isReplyError ? error : new FailureError(connectionFailure);
      })
      .finally(() => {
        clearTimeout(timer);
        signal.removeEventListener('abort', abortRequest);
      });
    return getBody(response, endpoint);
  };
}
