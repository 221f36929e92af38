import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createSpeechStandIn, type SpeechScript } from '../../dev/services/voiceStandIns';
import type { Tier } from '../../src/model/limits';
import type { ModelClient } from '../../src/services/modelClient';
import { buildInEditor } from '../../src/stores/voice/voiceBuild';
import { buildModel } from '../support/modelBuilder';
import { pressLabel, renderApp } from '../support/renderApp';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function emitAppState(status: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

async function openEditor(script: Partial<SpeechScript> = {}, tier: Tier = 'free') {
  const speech = createSpeechStandIn(script);
  const openSystemSettings = jest.fn(async () => undefined);
  const app = await renderApp({ tier, services: { speech, openSystemSettings } });
  const editor = await app.openModel(buildModel());
  const getNames = () => [...editor.getState().model.elements.values()].map(({ name }) => name);
  return { ...app, speech, openSystemSettings, editor, getNames };
}

/** Sets up a provider that records its requests and never answers. */
async function setUpProvider({ stores }: Awaited<ReturnType<typeof openEditor>>) {
  const chat = jest.fn<ReturnType<ModelClient['chat']>, Parameters<ModelClient['chat']>>(
    () => new Promise(() => undefined),
  );
  const provider = { label: 'Test', privacyNote: '', isPrivate: true, client: { chat } };
  await act(async () => stores.providers.getState().setOverride(provider));
  return chat;
}

async function typeTranscript(text: string): Promise<void> {
  const input = await screen.findByLabelText('Transcript');
  await act(async () => fireEvent.changeText(input, text));
}

function waitForBuilderToClose(): Promise<void> {
  return waitFor(() => expect(screen.queryByText('Voice builder')).not.toBeOnTheScreen());
}

it('check 10: with the microphone refused, Voice shows the Settings prompt', async () => {
  const { openSystemSettings } = await openEditor({ permission: 'refused' });

  await pressLabel('Voice');
  await pressLabel('Open Settings');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('removes the Settings prompt on return once the permission is granted', async () => {
  const { speech } = await openEditor({ permission: 'refused' });
  await pressLabel('Voice');
  await screen.findByLabelText('Open Settings');

  speech.script.setState({ permission: 'granted' });
  await emitAppState('active');

  expect(screen.queryByLabelText('Open Settings')).toBeNull();
});

it('keeps the Settings prompt after "Type instead"', async () => {
  await openEditor({ permission: 'refused', recognizer: 'network' });
  await pressLabel('Voice');
  await pressLabel('Start listening');

  await pressLabel('Type instead');

  expect(await screen.findByLabelText('Open Settings')).toBeOnTheScreen();
});

it('builds typed text once when Build is tapped twice', async () => {
  const { getNames } = await openEditor({ permission: 'refused' });
  await pressLabel('Voice');
  await typeTranscript('add a node');

  const buildButton = screen.getByLabelText('Build');
  await act(async () => {
    fireEvent.press(buildButton);
    fireEvent.press(buildButton);
  });

  await waitForBuilderToClose();

  expect(getNames()).toEqual(['Node']);
});

it.each([
  ['Delete', ['Sales']],
  ['Cancel', ['CRM', 'Sales']],
])('asks before deleting a related element, and follows %s', async (answer, expectedNames) => {
  const { editor, getNames } = await openEditor();
  await act(() => buildInEditor(editor, 'app CRM serves actor Sales', { near: { x: 0, y: 0 } }));
  await pressLabel('Voice');
  await typeTranscript('delete CRM');
  await pressLabel('Build');
  await screen.findByText('Delete “CRM”?');

  await pressLabel(answer);

  expect(getNames()).toEqual(expectedNames);
});

it.each([
  ['the builder closes', () => pressLabel('Close panel')],
  ['the app goes to the background', () => emitAppState('background')],
])('releases the microphone when %s', async (_event, leave) => {
  const { speech } = await openEditor();
  await pressLabel('Voice');
  await pressLabel('Start listening');
  await screen.findByText('Listening on this device');

  await leave();

  await waitFor(() => expect(speech.isListening()).toBe(false));
});

it('keeps the phrases that Build left out, and only those', async () => {
  const { editor } = await openEditor();
  await pressLabel('Voice');
  await typeTranscript('add node Atlas. Paint it blue.');

  await pressLabel('Build');
  await waitForBuilderToClose();

  expect(editor.getState().voiceTranscript).toBe('Paint it blue');
});

it('builds a row with the type that was chosen in the preview', async () => {
  const { editor } = await openEditor();
  await pressLabel('Voice');
  await typeTranscript('add Billing');
  await pressLabel('Change the type of Billing');
  await pressLabel('Business process');

  await pressLabel('Build');
  await waitForBuilderToClose();

  expect([...editor.getState().model.elements.values()]).toMatchObject([
    { type: 'BusinessProcess' },
  ]);
});

it('sends the transcript to the agent on Pro with a provider', async () => {
  const app = await openEditor({}, 'pro');
  const chat = await setUpProvider(app);
  await pressLabel('Voice');
  await typeTranscript('add node Atlas');

  await pressLabel('Build');

  await waitFor(() => expect(JSON.stringify(chat.mock.calls)).toContain('add node Atlas'));
  expect(app.getNames()).toEqual([]);
});

it('builds with the parser on the free tier even when a provider is set up', async () => {
  const app = await openEditor();
  await setUpProvider(app);
  await pressLabel('Voice');
  await typeTranscript('add node Atlas');

  await pressLabel('Build');
  await waitForBuilderToClose();

  expect(app.getNames()).toEqual(['Atlas']);
});

it('dictates into the chat input', async () => {
  const app = await openEditor({}, 'pro');
  await setUpProvider(app);
  await pressLabel('AI');
  await pressLabel('Dictate');

  await act(async () => app.speech.emitResult('model our', false));
  await act(async () => app.speech.emitResult('model our billing', false));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('model our billing');
});
