import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { VALID_API_KEY } from '../../dev/providerServer/dialect';
import { pressLabel, renderApp } from '../../test/support/renderApp';
import { startTestProvider } from '../../test/support/testProvider';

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
