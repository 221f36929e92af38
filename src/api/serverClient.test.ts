import { VALID_API_KEY } from '../../dev/providerServer/dialect';
import { PROMPT, startServerClient, type ServerName } from '../../test/support/serverClientDriver';
import type { AssistantMessage, LlmMessage } from '../services/modelClient';
import { CLOUD_KINDS } from '../services/providerConfig';
import { testConnection } from './connectionTest';

const SERVER_NAMES: ServerName[] = [...CLOUD_KINDS, 'ollama', 'compatible'];
const CRM_CALL = { name: 'create_element', arguments: { name: 'CRM' } };
const ERP_CALL = { name: 'create_element', arguments: { name: 'ERP “é” 顧客' } };

function appendResults(messages: LlmMessage[], reply: AssistantMessage): LlmMessage[] {
  const results = reply.toolCalls.map(({ id, name }, index): LlmMessage => {
    return { role: 'tool', toolCallId: id, toolName: name, text: 'Result', isError: index > 0 };
  });
  return [...messages, reply, ...results];
}

describe.each(SERVER_NAMES)('the %s client', (name) => {
  it('returns parallel calls in order, with parsed arguments', async () => {
    const { server, getReply } = await startServerClient(name);
    server.enqueueReply({ text: 'Adding both.', toolCalls: [CRM_CALL, ERP_CALL] });

    expect(await getReply()).toMatchObject({
      text: 'Adding both.',
      toolCalls: [
        { id: 'call-1-0', ...CRM_CALL },
        { id: 'call-1-1', ...ERP_CALL },
      ],
    });
  });

  it('completes a tool exchange of two rounds', async () => {
    const { server, getReply } = await startServerClient(name);
    server.enqueueReply({ toolCalls: [CRM_CALL, ERP_CALL] });
    server.enqueueReply({ toolCalls: [CRM_CALL] });

    const afterFirstRound = appendResults(PROMPT, await getReply());
    const afterSecondRound = appendResults(afterFirstRound, await getReply(afterFirstRound));

    expect(await getReply(afterSecondRound)).toMatchObject({ text: 'Done.', toolCalls: [] });
  });

  it('is rejected by the server when the reasoning state is dropped', async () => {
    const { server, getReply } = await startServerClient(name);
    server.enqueueReply({ toolCalls: [CRM_CALL] });
    const reply = { ...(await getReply()), providerState: undefined };

    await expect(getReply(appendResults(PROMPT, reply))).rejects.toThrow('not replayed unchanged');
  });

  it('sends plain history without tools', async () => {
    const { getReply } = await startServerClient(name);
    const history: LlmMessage[] = [
      ...PROMPT,
      { role: 'assistant', text: 'Added.', toolCalls: [] },
      { role: 'user', text: 'Summarise.' },
    ];

    expect((await getReply(history, [])).text).toBe('Done.');
  });

  it('sends the system prompt', async () => {
    const { server, chat } = await startServerClient(name);

    await chat();

    expect(JSON.stringify(server.chatRequests[0]?.body)).toContain('You are an architect.');
  });

  it('fails a reply with neither text nor calls', async () => {
    const { server, getFailure } = await startServerClient(name);
    server.enqueueReply({ text: ' \n' });

    expect(await getFailure()).toEqual({ code: 'emptyReply' });
  });

  it('fails a reply that is not JSON', async () => {
    const { server, getFailure } = await startServerClient(name);
    server.enqueueResponse({ status: 200, body: '<html>Sign in to this Wi-Fi</html>' });

    expect(await getFailure()).toEqual({ code: 'malformedReply' });
  });

  it('does not follow a redirect', async () => {
    const { server, chat } = await startServerClient(name);
    server.enqueueResponse({ status: 307, headers: { location: '/elsewhere' }, body: '' });

    await chat();

    expect(server.requests.map(({ url }) => url)).not.toContain('/elsewhere');
  });

  it('lists the usable models of every page', async () => {
    const { listLlms } = await startServerClient(name);

    expect(await listLlms()).toEqual({
      isOk: true,
      models: name === 'ollama' ? ['llama3.2:3b', 'qwen3:8b'] : ['model-a', 'model-b'],
    });
  });
});

describe('optional parameters', () => {
  const REJECTION = {
    status: 400,
    body: { error: { message: "Unsupported parameter: 'reasoning.effort'" } },
  };

  it('are left out once the model has rejected them', async () => {
    const { server, getReply } = await startServerClient('openai');
    server.enqueueResponse(REJECTION);

    await getReply();
    await getReply();

    expect(server.chatRequests.map(({ body }) => JSON.stringify(body).includes('effort'))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('cause at most one repeated request', async () => {
    const { server, chat } = await startServerClient('openai');
    server.enqueueResponse(REJECTION);
    server.enqueueResponse(REJECTION);

    await chat();

    expect(server.chatRequests).toHaveLength(2);
  });
});

describe('tool calls', () => {
  it('keep arguments that are not JSON as text', async () => {
    const { server, getReply } = await startServerClient('openai');
    const call = { type: 'function_call', call_id: 'a', name: 'layout', arguments: '{"x":' };
    server.enqueueResponse({ status: 200, body: { output: [call] } });

    expect((await getReply()).toolCalls).toEqual([{ id: 'a', name: 'layout', arguments: '{"x":' }]);
  });

  it('that Google sent without an id are answered without one', async () => {
    const { server, getReply } = await startServerClient('google');
    const parts = [{ functionCall: { name: 'describe_model' } }];
    server.enqueueResponse({ status: 200, body: { candidates: [{ content: { parts } }] } });

    await getReply(appendResults(PROMPT, await getReply()));

    expect(JSON.stringify(server.chatRequests[1]?.body)).toContain(
      '{"functionResponse":{"name":"describe_model","response":{"output":"Result"}}}',
    );
  });
});

describe('a self-hosted server', () => {
  it('is used while the device reports no network', async () => {
    const { getReply } = await startServerClient('ollama', { isOnline: false });

    expect((await getReply()).text).toBe('Done.');
  });

  it('gets no Authorization header without a key', async () => {
    const { server, chat } = await startServerClient('ollama', { apiKey: undefined });

    await chat();

    expect(server.chatRequests[0]?.headers).not.toHaveProperty('authorization');
  });

  it('gets its optional key as a bearer token', async () => {
    const { server, chat } = await startServerClient('compatible');

    await chat();

    expect(server.chatRequests[0]?.headers.authorization).toBe(`Bearer ${VALID_API_KEY}`);
  });

  it('loads the Ollama model with the settings of the chat, so that it is not reloaded', async () => {
    const { server, chat } = await startServerClient('ollama');

    await chat();

    expect(server.requests[1]?.body).toMatchObject({
      messages: [],
      shift: false,
      options: { num_ctx: 16_384 },
    });
  });

  it.each(['forwarded', 'Forwarded:latest', 'gpt-oss:120b-cloud', 'glm:cloud'])(
    'gets no prompt for the cloud model %s',
    async (model) => {
      const { server, chat } = await startServerClient('ollama', { model });

      await chat();

      expect(server.requests.map(({ url }) => url)).toEqual(['/ollama/api/tags']);
    },
  );

  it("gets no prompt for a cloud model through Ollama's /v1 address", async () => {
    const { endpoint, getFailure } = await startServerClient('ollama', { model: 'forwarded' });
    endpoint.baseUrl += '/v1';

    expect(await getFailure()).toMatchObject({ detail: expect.stringContaining("Ollama's cloud") });
  });

  it('is told to add /v1 when it is not Ollama', async () => {
    const { server, endpoint, getFailure } = await startServerClient('compatible');
    endpoint.baseUrl = `${server.origin}/compatible`;

    expect(await getFailure()).toMatchObject({
      detail: expect.stringContaining('end it with /v1'),
    });
  });

  it('has leading reasoning removed from its text', async () => {
    const { server, getReply } = await startServerClient('compatible');
    server.enqueueReply({ text: '<think>Hmm.</think>\nAdded.' });

    expect((await getReply()).text).toBe('Added.');
  });
});

describe('testConnection', () => {
  it('passes when the model calls the tool', async () => {
    const { server, client, controller } = await startServerClient('anthropic');
    server.enqueueReply({ toolCalls: [{ name: 'confirm_connection', arguments: {} }] });

    expect(await testConnection(client, controller.signal)).toBeUndefined();
  });

  it('fails when the model answers with text only', async () => {
    const { client, controller } = await startServerClient('compatible');

    expect(await testConnection(client, controller.signal)).toEqual({ code: 'toolsUnsupported' });
  });
});
