import { act, fireEvent, screen } from '@testing-library/react-native';

import { createElement } from '../../dev/fakeLlm/scriptedReply';
import type { ProviderSettings } from '../../src/api/providerSettings';
import type { ServerKind } from '../../src/services/providerConfig';
import { buildModel } from '../support/modelBuilder';
import { pressLabel, renderApp } from '../support/renderApp';
import { startTestProvider } from '../support/testProvider';

const WAIT_OPTIONS = { timeout: 30_000 };

/** Opens the chat of an empty Pro canvas, with the real adapter of `kind` on a loopback server. */
async function openChat(
  kind: ServerKind,
  { isOnline = true, settings = {} as Partial<ProviderSettings> } = {},
) {
  const provider = await startTestProvider({ isOnline });
  const app = await renderApp({ tier: 'pro', services: provider.services });
  await act(() => provider.setUp(app.stores, kind, settings));
  const editor = await app.openModel(buildModel());
  await pressLabel('AI');

  function getShownNames(): (string | undefined)[] {
    const { nodes, elements } = editor.getState().model;
    return [...nodes.values()].map(({ elementId = '' }) => elements.get(elementId)?.name);
  }
  return { server: provider.server, editor, getShownNames };
}

async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

/** The loopback server ends each exchange with "Done.". */
function waitForText(text = 'Done.') {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  await pressLabel('Send');
}

it('check 7: an invalid key shows "Key rejected" inline, with Retry', async () => {
  await openChat('openai', { settings: { apiKey: 'invalid-key' } });

  await sendMessage('Hello');

  expect(await waitForText('Key rejected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeEnabled();
});

it('check 8: offline, a local server adds an element and a tool card', async () => {
  const { server, getShownNames } = await openChat('ollama', { isOnline: false });
  server.enqueueReply({ toolCalls: [createElement('ApplicationComponent', 'CRM')] });

  await sendMessage('add an application component named CRM');
  await waitForText();

  expect(screen.getByText('Created 1 element')).toBeOnTheScreen();
  expect(getShownNames()).toEqual(['CRM']);
});

it('check 9: Undo on the tool card removes the 3 elements that the agent created', async () => {
  const { server, editor } = await openChat('anthropic');
  server.enqueueReply({
    toolCalls: ['CRM', 'Billing', 'Portal'].map((name) =>
      createElement('ApplicationComponent', name),
    ),
  });
  await sendMessage('Add three applications');
  await waitForText();

  await pressLabel('Undo: Created 3 elements');

  const { elements, nodes } = editor.getState().model;
  expect(elements.size).toBe(0);
  expect(nodes.size).toBe(0);
  expect(screen.getByText('Undone')).toBeOnTheScreen();
});

it('starts one run for a double tap on Send', async () => {
  const { server } = await openChat('google');
  await typeMessage('Hello');
  const sendButton = screen.getByLabelText('Send');

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await waitForText();

  expect(server.chatRequests).toHaveLength(1);
});
