import { z } from 'zod';

import { createMemoryLlmFiles } from '../../../dev/services/memoryLlmFiles';
import { createFakeLlmRuntime } from '../../../test/support/fakeLlmRuntime';
import { createLoopbackNetwork } from '../../../test/support/loopbackNetwork';
import { CREATE_TOOL, PROMPT } from '../../../test/support/serverClientDriver';
import { buildCompletionRequest, buildRuntimeMessages } from './batchFormat';
import { createLlmHost } from './llmHost';

const BATCH = {
  calls: [
    { tool: 'create_element', arguments: { name: 'CRM' } },
    { tool: 'create_element', arguments: { name: 'ERP' } },
  ],
  reply: 'Adding both.',
};

function createTestHost(memoryByteCount?: number) {
  const fake = createFakeLlmRuntime({ memoryByteCount });
  const files = createMemoryLlmFiles(createLoopbackNetwork());
  files.blobs.set('a.gguf', new Blob([new Uint8Array(100)])).set('b.gguf', new Blob());
  const fractions: (number | undefined)[] = [];
  const host = createLlmHost(fake.runtime, files, (fraction) => fractions.push(fraction));
  const chat = (fileName = 'a.gguf', signal = new AbortController().signal) =>
    host.createClient(fileName).chat(PROMPT, [CREATE_TOOL], signal);

  async function completeChat(result: object = { text: JSON.stringify(BATCH) }, fileName?: string) {
    const chatResult = chat(fileName);
    (await fake.waitForCompletion()).finish(result);
    return chatResult;
  }

  return { ...fake, host, fractions, chat, completeChat };
}

afterEach(() => jest.useRealTimers());

describe('the request', () => {
  const request = buildCompletionRequest('', [CREATE_TOOL]);
  const getReplySchema = () => z.fromJSONSchema({ ...request.response_format?.json_schema.schema });

  it('bounds the output', () => {
    expect(request.n_predict).toBe(1536);
  });

  it('is a prompt formatted without thinking, in place of messages', async () => {
    const { chat, waitForCompletion } = createTestHost();
    void chat();

    const { parameters, finish } = await waitForCompletion();
    finish({});

    expect(parameters.prompt).toBe('<system><user>');
    expect(parameters.messages).toBeUndefined();
  });

  it('allows a batch of several calls', () => {
    expect(getReplySchema().safeParse(BATCH).success).toBe(true);
  });

  it.each([
    { tool: 'unknown_tool', arguments: { name: 'CRM' } },
    { tool: 'create_element', arguments: {} },
    { tool: 'create_element', arguments: { name: 'CRM', layer: 'c' } },
  ])('rules out the call %j', (call) => {
    expect(getReplySchema().safeParse({ calls: [call], reply: '' }).success).toBe(false);
  });

  it('lists each tool in one line', () => {
    expect(buildRuntimeMessages(PROMPT, [CREATE_TOOL])[0]?.content.split('\n').at(-1)).toBe(
      '- create_element {name: string, layer?: a|b} Creates an element.',
    );
  });

  it('is not constrained without tools', () => {
    expect(buildCompletionRequest('', []).response_format).toBeUndefined();
  });

  it('joins results and the next prompt into one user message', () => {
    const result = { role: 'tool', toolCallId: 'a', toolName: 'layout', text: 'No view' } as const;

    const messages = buildRuntimeMessages(
      [
        { role: 'assistant', text: '', toolCalls: [{ id: 'a', name: 'layout', arguments: {} }] },
        { ...result, isError: true },
        { role: 'user', text: 'Go on.' },
      ],
      [CREATE_TOOL],
    );

    expect(messages.slice(1)).toEqual([
      { role: 'assistant', content: '{"calls":[{"tool":"layout","arguments":{}}],"reply":""}' },
      { role: 'user', content: 'Results:\n- layout failed: No view\n\nGo on.' },
    ]);
  });
});

describe('a reply', () => {
  it('yields every call of its batch', async () => {
    expect(await createTestHost().completeChat()).toMatchObject({
      message: {
        toolCalls: [
          { name: 'create_element', arguments: { name: 'CRM' } },
          { name: 'create_element', arguments: { name: 'ERP' } },
        ],
      },
    });
  });

  it.each([
    [BATCH, ''],
    [{ calls: [], reply: 'Added both.' }, 'Added both.'],
  ])('has text only when it has no calls: %j', async (batch, text) => {
    const result = await createTestHost().completeChat({ text: JSON.stringify(batch) });

    expect(result).toMatchObject({ message: { text } });
  });

  it.each([
    [{ text: JSON.stringify(BATCH), stopped_limit: 1 }, 'truncated'],
    [{ text: '{', context_full: true }, 'contextFull'],
    [{ text: 'Sure!' }, 'malformedReply'],
    [{ text: '{"calls":[],"reply":""}' }, 'emptyReply'],
    [{ text: '' }, 'emptyReply'],
  ])('of %j fails as %s', async (result, code) => {
    expect(await createTestHost().completeChat(result)).toEqual({ isOk: false, failure: { code } });
  });

  it('fails when the prompt exceeds the context', async () => {
    const { chat, waitForCompletion } = createTestHost();
    const result = chat();

    (await waitForCompletion()).fail(new Error('Context is full'));

    expect(await result).toEqual({ isOk: false, failure: { code: 'contextFull' } });
  });
});

describe('the model', () => {
  it('is loaded with a bounded context', async () => {
    const { completeChat, loadParameters } = createTestHost();

    await completeChat();

    expect(loadParameters).toMatchObject([{ model: 'file:///models/a.gguf', n_ctx: 6144 }]);
  });

  it('reports its load progress', async () => {
    const { completeChat, fractions } = createTestHost();

    await completeChat();

    expect(fractions).toEqual([0.4, undefined]);
  });

  it('is released before another is loaded', async () => {
    const { completeChat, events } = createTestHost();

    await completeChat();
    await completeChat(undefined, 'b.gguf');

    expect(events).toEqual(['load', 'complete', 'release', 'load', 'complete']);
  });

  it('is stopped before it is released', async () => {
    const { host, chat, events, waitForCompletion } = createTestHost();
    void chat();
    await waitForCompletion();

    await host.releaseLlm();

    expect(events).toEqual(['load', 'complete', 'stop', 'release']);
  });

  it('is loaded again after a release', async () => {
    const { host, completeChat } = createTestHost();
    await completeChat();

    await host.releaseLlm();

    expect((await completeChat()).isOk).toBe(true);
  });

  it('is refused when it exceeds half of the memory', async () => {
    const { chat } = createTestHost(199);

    expect(await chat()).toMatchObject({
      failure: { detail: expect.stringContaining('Choose a smaller one') },
    });
  });

  it('is not loaded when it is refused', async () => {
    const { chat, events } = createTestHost(199);

    await chat();

    expect(events).toEqual([]);
  });

  it('is reported when its file is gone', async () => {
    expect(await createTestHost().chat('purged.gguf')).toMatchObject({
      failure: { detail: expect.stringContaining('no longer on this device') },
    });
  });
});

describe('calls', () => {
  it('run one after the other on one context', async () => {
    const { chat, events, waitForCompletion } = createTestHost();
    const results = Promise.all([chat(), chat()]);

    (await waitForCompletion()).finish({ text: JSON.stringify(BATCH) });
    (await waitForCompletion()).finish({ text: JSON.stringify(BATCH) });
    await results;

    expect(events).toEqual(['load', 'complete', 'complete']);
  });

  it('stop generating when aborted', async () => {
    const { chat, events, waitForCompletion } = createTestHost();
    const controller = new AbortController();
    const result = chat('a.gguf', controller.signal);
    await waitForCompletion();

    controller.abort();

    expect(await result).toMatchObject({ failure: { code: 'cancelled' } });
    expect(events.at(-1)).toBe('stop');
  });

  it('leave the running one alone when aborted in the queue', async () => {
    const { chat, events, waitForCompletion } = createTestHost();
    const controller = new AbortController();
    const firstResult = chat();
    void chat('a.gguf', controller.signal);
    const completion = await waitForCompletion();

    controller.abort();
    completion.finish({ text: JSON.stringify(BATCH) });
    await firstResult;

    expect(events).toEqual(['load', 'complete']);
  });

  it('time out after 5 minutes without a first token', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    const { chat, waitForCompletion } = createTestHost();
    const result = chat();
    await waitForCompletion();

    jest.advanceTimersByTime(300_000);

    expect(await result).toEqual({ isOk: false, failure: { code: 'timeout' } });
  });

  it('time out 60 seconds after their latest token', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    const { chat, waitForCompletion } = createTestHost();
    const result = chat();
    (await waitForCompletion()).emitToken();

    jest.advanceTimersByTime(60_000);

    expect(await result).toEqual({ isOk: false, failure: { code: 'timeout' } });
  });

  it('may take longer while tokens arrive', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    const { chat, waitForCompletion } = createTestHost();
    const result = chat();
    const completion = await waitForCompletion();

    jest.advanceTimersByTime(290_000);
    completion.emitToken();
    jest.advanceTimersByTime(50_000);
    completion.finish({ text: JSON.stringify(BATCH) });

    expect((await result).isOk).toBe(true);
  });
});

it('reports the text of a reply while its JSON is incomplete', async () => {
  const { host, waitForCompletion } = createTestHost();
  const texts: string[] = [];
  const { signal } = new AbortController();
  void host.createClient('a.gguf').chat(PROMPT, [CREATE_TOOL], signal, (text) => texts.push(text));
  const { emitToken, finish } = await waitForCompletion();

  for (const token of ['{', '"calls":[],"re', 'ply":"All', ' done']) emitToken(token);
  finish({});

  expect(texts).toEqual(['', '', 'All', 'All done']);
});
