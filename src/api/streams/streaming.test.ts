import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { startLoopbackServer } from '../../../dev/providerServer/loopbackServer';
import { formatEventStream, formatLineStream } from '../../../dev/providerServer/streamEvents';
import { startServerClient } from '../../../test/support/serverClientDriver';
import { closeAfterTest } from '../../../test/support/testProvider';
import { createEventParser } from './eventParser';

const SERVER_NAMES = ['openai', 'xai', 'anthropic', 'google', 'aimlapi', 'ollama', 'compatible'];
const DELTA_EVENT = { type: 'response.output_text.delta', delta: 'a' };

async function startClient(name, options = {}) {
  const streamedTexts: string[] = [];
  const onText = (text) => streamedTexts.push(text);
  return { ...(await startServerClient(name, { ...options, onText })), streamedTexts };
}

/** An OpenAI client whose stream stays open. `sendDelta` resolves once the client has read it. */
async function openStream() {
  let resolveResponse: (response: ServerResponse) => void;
  const pendingResponse = new Promise<ServerResponse>((resolve) => (resolveResponse = resolve));
  const server = closeAfterTest(
    await startLoopbackServer((_, outgoing) => resolveResponse(outgoing)),
  );
  const client = await startClient('openai', { baseUrl: server.origin });
  const failure = client.getFailure();
  const { headers, body } = formatEventStream([DELTA_EVENT]);
  const response = (await pendingResponse).writeHead(200, headers);

  async function sendDelta() {
    const textCount = client.streamedTexts.length;
    response.write(body);
    while (client.streamedTexts.length === textCount) await new Promise(setImmediate);
  }
  return { ...client, failure, response, sendDelta };
}

afterEach(() => jest.useRealTimers());

it.each(SERVER_NAMES)('%s reports the text as it grows', async (name) => {
  const { server, getReply, streamedTexts } = await startClient(name);
  server.enqueueReply({ text: 'Added the CRM.' });

  await getReply();

  expect(streamedTexts).toEqual(['Added', 'Added the', 'Added the CRM.']);
});

it('hides reasoning while it streams', async () => {
  const { server, getReply, streamedTexts } = await startClient('compatible');
  server.enqueueReply({ text: '<think>The user wants a CRM.</think>Done.' });

  await getReply();

  expect(streamedTexts.join()).not.toContain('user');
});

it('closes the connection on Stop', async () => {
  const { controller, failure, response, sendDelta } = await openStream();
  await sendDelta();

  controller.abort();

  await once(response, 'close');
  expect(await failure).toEqual({ code: 'cancelled' });
});

describe('the timeout', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

  it('does not end a reply that keeps arriving', async () => {
    const { sendDelta, streamedTexts } = await openStream();

    for (let index = 0; index < 3; index += 1) {
      jest.advanceTimersByTime(50_000);
      await sendDelta();
    }

    expect(streamedTexts).toEqual(['a', 'aa', 'aaa']);
  });

  it('ends a reply 60 s after its last data', async () => {
    const { sendDelta, failure } = await openStream();
    await sendDelta();

    jest.advanceTimersByTime(60_000);

    expect(await failure).toEqual({ code: 'timeout' });
  });
});

it.each([
  ['anthropic', formatEventStream([{ type: 'error', error: { message: 'Busy' } }]), 'serverError'],
  ['openai', formatEventStream([{ type: 'error', message: 'Busy' }]), 'serverError'],
  [
    'openai',
    formatEventStream([{ type: 'response.failed', response: { error: { message: 'Busy' } } }]),
    'serverError',
  ],
  ['ollama', formatLineStream([{ error: 'Busy' }]), 'providerError'],
])('%s reports an error within its stream', async (name, response, code) => {
  const { server, getFailure } = await startClient(name);
  server.enqueueResponse(response);

  expect(await getFailure()).toEqual({ code, detail: 'Busy' });
});

it('applies nothing of a stream that ends early', async () => {
  const { server, getFailure } = await startClient('openai');
  server.enqueueResponse(formatEventStream([DELTA_EVENT]));

  expect(await getFailure()).toMatchObject({ detail: 'The reply ended before it was complete.' });
});

it('asks again without streaming when the provider refuses to stream', async () => {
  const { server, getReply } = await startClient('openai');
  const message = 'Your organization must be verified to stream this model.';
  server.enqueueResponse({ status: 400, body: { error: { message } } });

  await getReply();

  expect(server.chatRequests.map(({ body }) => body.stream)).toEqual([true, false]);
});

it('joins a line that two chunks share', () => {
  const lines: string[] = [];
  const parseEvents = createEventParser('application/x-ndjson', (line) => lines.push(line));

  ['{"a"', ':1}\n{"b"', ':2}\n'].forEach((chunk) => parseEvents(chunk));

  expect(lines).toEqual(['{"a":1}', '{"b":2}']);
});
