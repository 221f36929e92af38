import type { IncomingHttpHeaders } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { z } from 'zod';

import { CLOUD_KINDS, type CloudKind } from '../../src/services/providerConfig';
import { ANTHROPIC_DIALECT } from './anthropicDialect';
import { AIMLAPI_DIALECT, COMPATIBLE_DIALECT, OLLAMA_DIALECT } from './chatDialects';
import type { Dialect, IssuedReply, ScriptedReply, ScriptedResponse } from './dialect';
import { GOOGLE_DIALECT } from './googleDialect';
import { startLoopbackServer } from './loopbackServer';
import { OPENAI_DIALECT, XAI_DIALECT } from './responsesDialects';

/** The first path segment selects the provider. */
const DIALECTS: Record<string, Dialect> = {
  openai: OPENAI_DIALECT,
  xai: XAI_DIALECT,
  anthropic: ANTHROPIC_DIALECT,
  google: GOOGLE_DIALECT,
  aimlapi: AIMLAPI_DIALECT,
  compatible: COMPATIBLE_DIALECT,
  ollama: OLLAMA_DIALECT,
};
const PRELOAD_SCHEMA = z.object({ messages: z.tuple([]) });

const STREAM_SCHEMA = z.object({ stream: z.literal(true) });

export interface RecordedRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

/** Undefined leaves the request unanswered. */
type Step = (dialect: Dialect, isStreamed: boolean) => ScriptedResponse | undefined;

export type ProviderServer = Awaited<ReturnType<typeof startProviderServer>>;

/** Plays every provider on loopback. Valid chat requests get the queued answers, then "Done.". */
export async function startProviderServer() {
  const requests: RecordedRequest[] = [];
  const chatRequests: RecordedRequest[] = [];
  const issuedReplies: IssuedReply[] = [];
  const steps: Step[] = [];
  let llmLoad = Promise.resolve();

  function createReplyStep({ text = '', toolCalls = [] }: ScriptedReply): Step {
    return (dialect, isStreamed) => {
      const number = issuedReplies.length + 1;
      const calls = toolCalls.map((call, index) => ({ id: `call-${number}-${index}`, ...call }));
      const reply = { text, calls, signature: `signature-${number}` };
      issuedReplies.push(reply);
      return isStreamed
        ? dialect.formatStream(reply)
        : { status: 200, body: dialect.formatReply(reply) };
    };
  }

  function answerRequest(request: RecordedRequest): ScriptedResponse | undefined {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const [, dialectName = '', path = ''] = /^\/(\w+)(.*)$/.exec(pathname) ?? [];
    const dialect = DIALECTS[dialectName];
    if (!dialect) return { status: 404, body: '<html>Not found</html>' };

    const keyRejection = dialect.findKeyRejection(request.headers);
    if (keyRejection) return keyRejection;
    if (path === dialect.llmListPath)
      return { status: 200, body: dialect.formatLlmPage(searchParams) };
    // LM Studio answers an unknown path with status 200.
    if (!dialect.chatPathPattern.test(path))
      return { status: 200, body: { error: 'Unexpected endpoint or method.' } };
    if (PRELOAD_SCHEMA.safeParse(request.body).success)
      return { status: 200, body: { done_reason: 'load' } };

    chatRequests.push(request);
    try {
      dialect.validateRequest(request.body, request.headers, issuedReplies);
    } catch (error) {
      return { status: 400, body: { error: { message: String(error) } } };
    }
    const isStreamed =
      searchParams.get('alt') === 'sse' || STREAM_SCHEMA.safeParse(request.body).success;
    return (steps.shift() ?? createReplyStep({ text: 'Done.' }))(dialect, isStreamed);
  }

  const { origin, close } = await startLoopbackServer(async (incoming, outgoing) => {
    const json = await readText(incoming);
    const body: unknown = json ? JSON.parse(json) : undefined;
    const request = { url: incoming.url ?? '', headers: incoming.headers, body };
    requests.push(request);
    if (PRELOAD_SCHEMA.safeParse(body).success) await llmLoad;
    const response = answerRequest(request);
    if (!response) return;
    outgoing
      .writeHead(response.status, response.headers)
      .end(typeof response.body === 'string' ? response.body : JSON.stringify(response.body));
  });

  return {
    origin,
    close,
    requests,
    /** The requests that held a prompt. */
    chatRequests,
    ollamaUrl: `${origin}/ollama`,
    compatibleUrl: `${origin}/compatible/v1`,
    cloudBaseUrls: Object.fromEntries(
      CLOUD_KINDS.map((kind) => [kind, `${origin}/${kind}/v1`]),
    ) as Record<CloudKind, string>,
    enqueueReply: (reply: ScriptedReply) => void steps.push(createReplyStep(reply)),
    enqueueResponse: (response: ScriptedResponse) => void steps.push(() => response),
    enqueueHang: () => void steps.push(() => undefined),
    /** Ollama's load requests get no answer until the returned function is called. */
    delayLlmLoad(): () => void {
      let finishLoad: () => void;
      llmLoad = new Promise((resolve) => (finishLoad = resolve));
      return () => finishLoad();
    },
  };
}
