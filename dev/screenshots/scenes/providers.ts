import type { AppDriver } from '../../browser/appDriver';
import {
  openProvider,
  openProviderScreen,
  runWithProviderServer,
  showProviderList,
} from '../../browser/providerDriver';
import { VALID_API_KEY } from '../../providerServer/dialect';
import { createGgufFile, startLlmFileServer } from '../../providerServer/llmFileServer';
import type { Scene } from '../scene';

const TEST_REPLY = { toolCalls: [{ name: 'confirm_connection', arguments: { status: 'ready' } }] };
const LONG_NAME = 'architect-assistant-instruct-'.repeat(4) + 'q4_k';

const FAILURES = [
  ['rate-limited', 429, 'Slow down', 'Rate limited'],
  ['no-credit', 402, 'Payment required', 'No credit left'],
  ['busy', 503, 'Overloaded', 'The provider is busy'],
  ['unknown-model', 404, 'The model does not exist', 'AI model not found'],
  ['other-error', 400, 'This region is not supported.', 'The request failed'],
] as const;

/** Chromium logs every failed request, and these scenes cause them on purpose. */
function discardRequestErrors({ consoleErrors }: AppDriver): void {
  const messages = consoleErrors.splice(0);
  consoleErrors.push(...messages.filter((text) => !text.startsWith('Failed to load resource')));
}

async function testConnection(app: AppDriver, expectedText: string | RegExp): Promise<void> {
  await app.tapLabel('Test connection');
  await app.waitForText(expectedText);
  discardRequestErrors(app);
}

async function downloadLlm(app: AppDriver, url: string, expectedText: RegExp): Promise<void> {
  await app.getByLabel('Model address').fill(url);
  await app.tapLabel('Download');
  await app.waitForText(expectedText);
  discardRequestErrors(app);
}

export default [
  {
    name: 'providers-cloud',
    run: (app, captureState) =>
      runWithProviderServer(app, async (server) => {
        await openProviderScreen(app);
        await captureState('free');
        await app.setDevSettings({ tier: 'pro' });
        await openProvider(app, 'OpenAI');
        await testConnection(app, 'Enter your API key.');
        await captureState('invalid');
        await app.getByLabel('API key').fill('not-a-valid-key');
        await testConnection(app, 'Key rejected');
        await captureState('key-rejected');

        await app.getByLabel('API key').fill(VALID_API_KEY);
        server.enqueueHang();
        await testConnection(app, 'Testing…');
        await captureState('testing');
        await app.tapLabel('Stop');
        for (const [stateName, status, message, title] of FAILURES) {
          server.enqueueResponse({ status, body: { error: { message } } });
          await testConnection(app, title);
          await captureState(stateName);
        }
        await testConnection(app, "This AI model can't use the modelling tools");
        await captureState('no-tools');
        await app.page.context().setOffline(true);
        await testConnection(app, /^Offline/);
        await captureState('offline');
        await app.page.context().setOffline(false);

        await showProviderList(app);
        await app.tapLabel(app.size === 'phone' ? 'Back' : 'Canvases');
        await app.waitForText('Discard your changes?');
        await captureState('unsaved');
        await app.tapLabel('Keep editing');
        await openProvider(app, 'OpenAI');
        await app.tapLabel('Save');
        await app.waitForText('OpenAI is in use');
        await captureState('saved');
      }),
  },
  {
    name: 'providers-local',
    options: { tier: 'pro' },
    run: (app, captureState) =>
      runWithProviderServer(app, async (server) => {
        await openProviderScreen(app);
        await openProvider(app, 'Local server');
        await captureState('empty');
        await app.getByLabel('Base URL').fill(server.ollamaUrl);
        await app.getByLabel('API key (optional)').fill(VALID_API_KEY);
        await app.tapLabel('List models');
        await app.waitForText('qwen3:8b');
        await captureState('models');
        await app.tapLabel('qwen3:8b');
        await app.tapLabel('Save');
        await app.waitForText('Local server is in use');
        await app.getByText('Local server is in use').waitFor({ state: 'hidden' });
        server.enqueueReply(TEST_REPLY);
        await testConnection(app, 'Connected');
        await captureState('connected');
        await server.close();
        await testConnection(app, /^Can't reach server/);
        await captureState('unreachable');
        await showProviderList(app);
        await captureState('list');
      }),
  },
  {
    name: 'providers-device',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const bytes = createGgufFile(24_000_000);
      const { origin, close } = await startLlmFileServer({
        '/compact-1b-q4.gguf': { bytes, fault: 'hang' },
        '/medium-3b-q4.gguf': { bytes, fault: 'hang' },
        '/large-70b-q8.gguf': { bytes, fault: 'hang', statedByteCount: 4_700_000_000 },
      });
      try {
        await openProviderScreen(app);
        await openProvider(app, 'On this device');
        await captureState('none');
        await downloadLlm(app, `${origin}/compact-1b-q4.gguf`, /12 MB of 24 MB/);
        await captureState('downloading');
        await app.tapLabel('Pause compact-1b-q4');
        await app.waitForText(/^Paused/);
        await captureState('paused');
        await app.tapLabel('Resume compact-1b-q4');
        await app.tapLabel('Use compact-1b-q4');
        await captureState('ready');
        await downloadLlm(app, `${origin}/${LONG_NAME}.gguf`, /no file at this address/);
        await downloadLlm(app, `${origin}/large-70b-q8.gguf`, /^Not enough space/);
        await captureState('failed');
        await downloadLlm(app, `${origin}/medium-3b-q4.gguf`, /12 MB of 24 MB/);
        await close();
        await app.waitForText(/^Interrupted/);
        discardRequestErrors(app);
        await captureState('interrupted');
        await app.tapLabel('Delete compact-1b-q4');
        await captureState('delete');
      } finally {
        await close();
      }
    },
  },
] satisfies Scene[];
