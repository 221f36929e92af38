import { createChatHarness, flushPromises } from '../../../test/support/chatHarness';
import { startTestProvider } from '../../../test/support/testProvider';

const STOPPED = { status: 'failed', failure: { code: 'providerChanged' } };

async function waitUntil(isSatisfied: () => boolean): Promise<void> {
  while (!isSatisfied()) await flushPromises();
}

/** A chat whose saved providers are the local server and OpenAI, with OpenAI in use. */
async function startChat() {
  const { server, services, setUp } = await startTestProvider();
  const harness = await createChatHarness({ services });
  const { providers } = harness.stores;
  providers.getState().setOverride(undefined);
  await setUp(harness.stores, 'ollama');
  await setUp(harness.stores, 'openai');
  const getLastMessage = () => harness.getMessages().at(-1);

  return {
    ...harness,
    server,
    providers,
    getLastMessage,
    setUp: setUp.bind(undefined, harness.stores),
    getRecipients: () => server.chatRequests.map(({ url }) => url.split('/')[1]),

    async startCountdown() {
      server.enqueueResponse({ status: 429, headers: { 'retry-after': '100' }, body: {} });
      void harness.sendMessage();
      await waitUntil(() => getLastMessage()?.retryAt !== undefined);
    },

    async startUnansweredRequest() {
      server.enqueueHang();
      void harness.sendMessage();
      await waitUntil(() => server.chatRequests.length > 0);
    },
  };
}

describe('during a countdown', () => {
  it('Retry after a change of provider goes to the new one', async () => {
    const chat = await startChat();
    await chat.startCountdown();

    await chat.setUp('ollama');
    await chat.retryRequest();

    expect(chat.getRecipients()).toEqual(['openai', 'ollama']);
  });

  it('Retry after the removal of the provider sends nothing', async () => {
    const chat = await startChat();
    await chat.startCountdown();

    await chat.providers.getState().removeProvider('openai');
    await chat.retryRequest();

    expect(chat.getLastMessage()).toMatchObject(STOPPED);
    expect(chat.getRecipients()).toEqual(['openai']);
  });
});

describe('a request in flight', () => {
  it('has ended by the time that the label names another provider', async () => {
    const chat = await startChat();
    await chat.startUnansweredRequest();
    const states: unknown[] = [];
    chat.providers.subscribe(({ activeProvider }) =>
      states.push([activeProvider?.privacyNote, chat.getLastMessage()?.status]),
    );

    await chat.setUp('ollama');

    expect(states).toEqual([['prompts stay on your network', 'failed']]);
  });

  it('ends when another model of the provider is chosen', async () => {
    const chat = await startChat();
    await chat.startUnansweredRequest();

    await chat.setUp('openai', { model: 'model-b' });

    expect(chat.getLastMessage()).toMatchObject(STOPPED);
  });

  it('continues when a provider that is not in use is removed', async () => {
    const chat = await startChat();
    await chat.startUnansweredRequest();

    await chat.providers.getState().removeProvider('ollama');

    expect(chat.getLastMessage()?.status).toBe('pending');
    chat.stopRun();
  });
});

describe('while Ollama loads the model', () => {
  async function startLoad() {
    const chat = await startChat();
    await chat.setUp('ollama');
    const finishLoad = chat.server.delayLlmLoad();
    const completion = chat.sendMessage();
    await waitUntil(() => chat.providers.getState().loadingRequestCount === 1);
    return { ...chat, finishLoad, completion };
  }

  it('the request counts as loading until the load ends', async () => {
    const chat = await startLoad();

    chat.finishLoad();
    await chat.completion;

    expect(chat.providers.getState().loadingRequestCount).toBe(0);
  });

  it('removing the server keeps the prompt from it', async () => {
    const chat = await startLoad();

    await chat.providers.getState().removeProvider('ollama');
    chat.finishLoad();
    await waitUntil(() => chat.providers.getState().loadingRequestCount === 0);

    expect(chat.getRecipients()).toEqual([]);
  });
});
