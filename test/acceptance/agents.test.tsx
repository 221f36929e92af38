import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createElement } from '../../dev/fakeLlm/scriptedReply';
import { VALID_API_KEY } from '../../dev/providerServer/dialect';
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

it('releases the on-device model when the app goes to the background', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { stores } = await renderApp();
  const releaseLlm = jest.fn();
  stores.deviceLlms.setState({ releaseLlm });

  await act(async () => {
    for (const [, listener] of addEventListener.mock.calls) listener('background');
  });

  expect(releaseLlm).toHaveBeenCalledTimes(1);
});

describe('the AI provider screen', () => {
  async function openScreen(tier: 'free' | 'pro' = 'pro') {
    const provider = await startTestProvider();
    const app = await renderApp({ tier, services: provider.services });
    await pressLabel('AI provider');
    await screen.findByText('Cloud');
    return { ...provider, ...app };
  }

  function typeKey(text: string) {
    fireEvent.changeText(screen.getByLabelText('API key'), text);
  }

  it('says on the free tier that agents need Pro', async () => {
    await openScreen('free');

    expect(screen.getByText('AI agents need Pro')).toBeOnTheScreen();
  });

  it('shows "Connected" once the model has called the test tool', async () => {
    const { server } = await openScreen();
    server.enqueueReply({ toolCalls: [{ name: 'confirm_connection', arguments: {} }] });
    typeKey(` ${VALID_API_KEY}\n`);

    await pressLabel('Test connection');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('drops a test result when the key is edited', async () => {
    await openScreen();
    typeKey('wrong');
    await pressLabel('Test connection');
    await screen.findByText('Key rejected');

    typeKey('another');

    expect(screen.queryByText('Key rejected')).toBeNull();
  });

  it('does not show a key once it is saved', async () => {
    await openScreen();
    typeKey(VALID_API_KEY);

    await pressLabel('Save');

    await screen.findByLabelText('OpenAI, Key saved, in use');
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('');
  });

  it('masks the next key after a shown one is saved', async () => {
    await openScreen();
    typeKey(VALID_API_KEY);
    await pressLabel('Show key');
    await pressLabel('Save');
    await screen.findByLabelText('OpenAI, Key saved, in use');

    typeKey('next');

    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);
  });

  it('keeps the screen awake during a connection test', async () => {
    const { services } = await openScreen();
    const acquireLock = jest.spyOn(services.keepAwake, 'acquireLock');
    typeKey('wrong');

    await pressLabel('Test connection');

    await screen.findByText('Key rejected');
    expect(acquireLock).toHaveBeenCalledTimes(1);
    expect(services.keepAwake.getLockCount()).toBe(0);
  });

  it('keeps the typed key when saving fails', async () => {
    const { setDevSettings } = await openScreen();
    await setDevSettings({ isSaveFailing: true });
    typeKey(VALID_API_KEY);

    await pressLabel('Save');

    await screen.findByText("Couldn't save OpenAI");
    expect(screen.getByLabelText('API key')).toHaveDisplayValue(VALID_API_KEY);
  });

  it('keeps typed text while another provider is shown', async () => {
    await openScreen();
    typeKey('typed');

    await pressLabel('Google, Not set up');
    await pressLabel('OpenAI, Unsaved changes');

    expect(screen.getByLabelText('API key')).toHaveDisplayValue('typed');
  });

  it('asks before leaving with typed text', async () => {
    await openScreen();
    typeKey('typed');

    await pressLabel('Settings');
    await pressLabel('Keep editing');

    expect(screen.getByLabelText('API key')).toHaveDisplayValue('typed');
  });
});

describe('the Skill packs screen', () => {
  async function openBundledPack(tier: 'free' | 'pro') {
    const app = await renderApp({ tier });
    await pressLabel('Skill packs');
    await pressLabel('Open View manager');
    return app;
  }

  it('opens Upgrade instead of duplicating on the free tier', async () => {
    await openBundledPack('free');

    await pressLabel('Duplicate');

    expect(await screen.findByText('Pro coming soon')).toBeOnTheScreen();
  });

  it('deletes a duplicate after a confirmation', async () => {
    await openBundledPack('pro');
    await pressLabel('Duplicate');
    await pressLabel('Save');

    await pressLabel('Delete skill pack');
    await pressLabel('Delete');

    expect(await screen.findByText('Write your first pack')).toBeOnTheScreen();
  });

  it('asks before it discards an edit', async () => {
    await openBundledPack('pro');
    await pressLabel('Duplicate');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Our views');

    await pressLabel('Canvases');
    await pressLabel('Keep editing');

    expect(screen.getByDisplayValue('Our views')).toBeOnTheScreen();
  });

  it('keeps the edit when saving fails', async () => {
    const app = await openBundledPack('pro');
    await pressLabel('Duplicate');
    await app.setDevSettings({ isSaveFailing: true });

    await pressLabel('Save');

    expect(await screen.findByText("Couldn't save the pack")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('View manager copy')).toBeOnTheScreen();
  });
});
