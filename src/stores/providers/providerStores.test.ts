import { VALID_API_KEY } from '../../../dev/providerServer/dialect';
import { createMemoryStore } from '../../../dev/services/memoryStore';
import { PROMPT } from '../../../test/support/serverClientDriver';
import { startTestProvider } from '../../../test/support/testProvider';
import { createTestStores } from '../../../test/support/testServices';
import { CLOUD_KINDS } from '../../services/providerConfig';
import type { Services } from '../../services/services';
import type { AppStores } from '../appStores';

async function startApp() {
  const provider = await startTestProvider();
  const secureStore = createMemoryStore();
  const keyValueStore = createMemoryStore();
  const context = await createTestStores({
    services: { ...provider.services, secureStore, keyValueStore },
  });

  async function restartApp(overrides: Partial<Services> = {}) {
    const { stores } = await createTestStores({ services: { ...context.services, ...overrides } });
    await stores.providers.getState().loadProviders();
    return stores;
  }

  return { ...provider, ...context, secureStore, keyValueStore, restartApp };
}

function sendPrompt({ providers }: AppStores) {
  return providers.getState().activeProvider?.client.chat(PROMPT, [], new AbortController().signal);
}

describe('a saved key', () => {
  it.each([...CLOUD_KINDS, 'ollama'] as const)(
    'of %s appears only in the secure store and its auth header',
    async (kind) => {
      const { server, stores, setUp, connection, secureStore, keyValueStore } = await startApp();
      await setUp(stores, kind, { apiKey: VALID_API_KEY });
      server.enqueueResponse({ status: 400, body: { error: `Unexpected ${VALID_API_KEY}` } });
      const results = [await sendPrompt(stores), await sendPrompt(stores)];

      const contentByLocation = {
        results,
        secureStore: [...secureStore.entries],
        keyValueStore: [...keyValueStore.entries],
        state: stores.providers.getState(),
        database: Buffer.from(connection.exportBytes()).toString('latin1'),
        urls: server.requests.map(({ url }) => url),
        bodies: server.requests.map(({ body }) => body),
        ...server.chatRequests[0]?.headers,
      };

      expect(
        Object.entries(contentByLocation)
          .filter(([, content]) => JSON.stringify(content).includes(VALID_API_KEY))
          .map(([location]) => location),
      ).toEqual(['secureStore', kind === 'google' ? 'x-goog-api-key' : 'authorization']);
    },
  );

  it('is not sent to another provider', async () => {
    const { server, stores, setUp } = await startApp();
    await setUp(stores, 'openai');
    await setUp(stores, 'ollama');

    await sendPrompt(stores);

    expect(JSON.stringify(server.requests)).not.toContain(VALID_API_KEY);
  });

  it('is not sent to a new address that is being tested', async () => {
    const { stores, setUp } = await startApp();
    const { server: otherServer } = await startTestProvider();
    await setUp(stores, 'ollama', { apiKey: VALID_API_KEY });

    await stores.providers
      .getState()
      .createClient({ kind: 'ollama', baseUrl: otherServer.ollamaUrl, model: '' })
      .listLlms(new AbortController().signal);

    expect(otherServer.requests.map(({ headers }) => headers.authorization)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('is deleted when a new address is saved', async () => {
    const { stores, setUp, secureStore } = await startApp();
    await setUp(stores, 'ollama', { apiKey: VALID_API_KEY });

    await setUp(stores, 'ollama', { baseUrl: 'http://127.0.0.1:1' });

    expect(secureStore.entries.size).toBe(0);
  });

  it('is kept when only the model changes', async () => {
    const { stores, setUp } = await startApp();
    await setUp(stores, 'xai');

    await setUp(stores, 'xai', { apiKey: undefined, model: 'model-b' });

    expect((await sendPrompt(stores))?.isOk).toBe(true);
  });

  it('is deleted with its provider', async () => {
    const { stores, setUp, secureStore } = await startApp();
    await setUp(stores, 'google');

    await stores.providers.getState().removeProvider('google');

    expect(secureStore.entries.size).toBe(0);
  });

  it('is asked for again when the database was restored without it', async () => {
    const { stores, setUp, restartApp } = await startApp();
    await setUp(stores, 'anthropic');

    const restored = await restartApp({ secureStore: createMemoryStore() });

    expect(await sendPrompt(restored)).toEqual({ isOk: false, failure: { code: 'keyMissing' } });
  });
});

describe('the active provider', () => {
  it('is the last one saved, also after a restart', async () => {
    const { stores, setUp, restartApp } = await startApp();
    await setUp(stores, 'openai');
    await setUp(stores, 'ollama');

    const { configs } = (await restartApp()).providers.getState();

    expect(configs).toMatchObject([
      { kind: 'openai', active: false },
      { kind: 'ollama', active: true },
    ]);
  });

  it('is unchanged by a save that fails', async () => {
    const { stores, setUp, setDevSettings } = await startApp();
    await setUp(stores, 'openai');
    await setDevSettings({ isSaveFailing: true });

    await expect(setUp(stores, 'google')).rejects.toThrow();

    expect(stores.providers.getState().activeProvider?.label).toBe('OpenAI');
  });

  it('survives an unreadable row of another', async () => {
    const { stores, setUp, connection, restartApp } = await startApp();
    await setUp(stores, 'openai');
    await connection.run('INSERT INTO provider_configs VALUES (?, ?)', ['corrupt', '{']);

    expect((await restartApp()).providers.getState().activeProvider?.label).toBe('OpenAI');
  });

  it('is the override until that is cleared', async () => {
    const { stores, setUp } = await startApp();
    const { setOverride } = stores.providers.getState();
    const getLabel = () => stores.providers.getState().activeProvider?.label;
    setOverride({ label: 'Fake', privacyNote: '', isPrivate: true, client: { chat: jest.fn() } });
    await setUp(stores, 'openai');
    const labelWithOverride = getLabel();

    setOverride(undefined);

    expect(labelWithOverride).toBe('Fake');
    expect(getLabel()).toBe('OpenAI');
  });
});
