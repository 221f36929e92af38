import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { Readable } from 'node:stream';

import { startLoopbackServer } from '../../dev/providerServer/loopbackServer';
import { startServerClient } from '../../test/support/serverClientDriver';
import { closeAfterTest } from '../../test/support/testProvider';
import { readBodyText } from './streamingAdapter';

const MEGABYTE = Buffer.alloc(1024 * 1024, 'a');

function* repeatMegabyte() {
  for (;;) yield MEGABYTE;
}

async function startClientOf(handleRequest: RequestListener) {
  const server = closeAfterTest(await startLoopbackServer(handleRequest));
  return startServerClient('openai', { baseUrl: server.origin });
}

it.each([200, 500])('refuses an endless body with status %i and disconnects', async (status) => {
  let disconnection: Promise<unknown> | undefined;
  const { getFailure } = await startClientOf((_, response) => {
    disconnection = once(response, 'close');
    Readable.from(repeatMegabyte()).pipe(response.writeHead(status));
  });

  expect(await getFailure()).toEqual({ code: 'replyTooLarge' });
  await expect(disconnection).resolves.toEqual([]);
});

it.each([
  [200_000, undefined],
  [200_001, { code: 'replyTooLarge' }],
])('a text of %i characters gives the failure %j', async (length, failure) => {
  const { server, getFailure } = await startServerClient('openai');
  server.enqueueReply({ text: 'a'.repeat(length) });

  expect(await getFailure()).toEqual(failure);
});

it('reports a connection that drops within the body as offline', async () => {
  const { getFailure } = await startClientOf((_, response) =>
    response.write('{"output":', () => response.destroy()),
  );

  expect(await getFailure()).toEqual({ code: 'offline' });
});

it('decodes a character that two chunks share', async () => {
  const bytes = new TextEncoder().encode('é');
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      controller.enqueue(bytes.slice(0, 1));
      controller.enqueue(bytes.slice(1));
      controller.close();
    },
  });
  const texts: string[] = [];

  await readBodyText(body, (text) => texts.push(text));

  expect(texts.join('')).toBe('é');
});
