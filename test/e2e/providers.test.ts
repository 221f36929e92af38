import { expect } from 'expect';

import {
  openProvider,
  openProviderScreen,
  runWithProviderServer,
} from '../../dev/browser/providerDriver';
import { createGgufFile } from '../../dev/providerServer/llmFileServer';
import { testApp } from './support/appTest';

testApp('a local server is set up with requests to that server only', { tier: 'pro' }, (app) =>
  runWithProviderServer(app, async (server) => {
    server.enqueueReply({ toolCalls: [{ name: 'confirm_connection', arguments: {} }] });
    await openProviderScreen(app);
    await openProvider(app, 'Local server');

    await app.getByLabel('Base URL').fill(` ${server.ollamaUrl.replace('http://', '')}/ `);
    await app.getByLabel('Model').fill('qwen3:8b');
    await app.tapLabel('Test connection');
    await app.waitForText('Connected');
    await app.tapLabel('Save');

    await app.getByLabel('Local server, Ollama on your network, in use').waitFor();
    // Taking the expected requests out leaves testApp to fail on any other.
    expect(app.externalRequestUrls.splice(0)).toEqual([
      `${server.ollamaUrl}/api/tags`,
      `${server.ollamaUrl}/api/chat`,
      `${server.ollamaUrl}/api/chat`,
    ]);
  }),
);

testApp('a picked GGUF file becomes the model in use', { size: 'phone' }, async (app) => {
  await openProviderScreen(app);
  await openProvider(app, 'On this device');

  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapLabel('Choose file');
  const file = { name: 'tiny.gguf', mimeType: '', buffer: createGgufFile(2_000_000) };
  await (await fileChooser).setFiles(file);
  await app.tapLabel('Use tiny');
  await app.tapLabel('Back');

  await app.getByLabel('On this device, 1 model · 2 MB, in use').waitFor();
});
