import type { AxiosAdapter } from 'axios';

import type { NetworkService } from '../services/providerServices';
import { FailureError } from './failureError';

/** A stream of MAX_OUTPUT_TOKENS events, at about 300 bytes each, is under a third of this limit. */
const MAX_BODY_BYTE_COUNT = 16 * 1024 * 1024;

export type ResponseBody = ReadableStream<Uint8Array> | null;

/**
 * Resolves at the headers, with the unread body as `data`. Axios's own fetch adapter cannot stream
 * under React Native, whose `Response` has no `body`: it applies `maxContentLength` after buffering.
 */
export function createStreamingAdapter(network: NetworkService): AxiosAdapter {
  return async (config) => {
    const response = await network.fetch(config.url ?? '', {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data as string | undefined,
      signal: config.signal as AbortSignal,
      credentials: 'omit',
      // Following a redirect would send the API key and the prompt to another origin.
      redirect: 'manual',
    });
    const headers: Record<string, string> = {};
    response.headers.forEach((value, name) => (headers[name.toLowerCase()] = value));
    const { status, statusText, body } = response;
    return { status, statusText, headers, config, data: body };
  };
}

/** Passes text on as it arrives. Rejects with `replyTooLarge` as soon as the limit is passed. */
export async function readBodyText(
  body: ResponseBody,
  onText: (text: string) => void,
): Promise<void> {
  if (!body) return;
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_BODY_BYTE_COUNT) throw new FailureError({ code: 'replyTooLarge' });
    onText(decoder.decode(chunk.value, { stream: true }));
  }
  onText(decoder.decode());
}
