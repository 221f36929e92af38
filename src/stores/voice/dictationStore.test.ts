import { createSpeechStandIn, type SpeechScript } from '../../../dev/services/voiceStandIns';
import { createDictationStore } from './dictationStore';

function createDictation(script: Partial<SpeechScript> = {}, hasConsent = true) {
  const speech = createSpeechStandIn(script);
  const requestConsent = jest.fn(async () => hasConsent);
  const store = createDictationStore(speech, requestConsent);
  const texts: string[] = [];
  const start = (text = '') =>
    store.getState().start({ text, vocabulary: [], onChangeText: (next) => texts.push(next) });
  return { speech, store, requestConsent, texts, start };
}

it('appends final segments and replaces the interim one', async () => {
  const { speech, texts, start } = createDictation();
  await start('typed');

  speech.emitResult('add', false);
  speech.emitResult('add node A', true);
  speech.emitResult(' and', false);

  expect(texts).toEqual(['typed add', 'typed add node A', 'typed add node A and']);
});

it('keeps the interim text when the final result is empty', async () => {
  const { speech, texts, start } = createDictation();
  await start();

  speech.emitResult('add node A', false);
  speech.emitResult('', true);

  expect(texts).toEqual(['add node A']);
});

it('reports nothing heard when listening ends without a word', async () => {
  const { store, start } = createDictation();
  await start();

  store.getState().stop();

  expect(store.getState()).toMatchObject({ status: 'idle', failure: 'nothingHeard' });
});

it('does not report the silence that follows speech', async () => {
  const { speech, store, start } = createDictation();
  await start();
  speech.emitResult('add node A', true);

  speech.emitEnd('nothingHeard');

  expect(store.getState().failure).toBeUndefined();
});

it.each([
  ['permissionRefused', { permission: 'refused' }],
  ['unavailable', { recognizer: 'none' }],
] as const)('reports %s instead of listening', async (failure, script) => {
  const { store, start } = createDictation(script);

  await start();

  expect(store.getState()).toMatchObject({ status: 'idle', failure });
});

it('reports unavailable when the service throws', async () => {
  const { speech, store, start } = createDictation();
  jest.spyOn(speech, 'findRecognizer').mockRejectedValue(new Error('service is not bound'));

  await start();

  expect(store.getState()).toMatchObject({ status: 'idle', failure: 'unavailable' });
});

it('asks for no consent when recognition stays on the device', async () => {
  const { requestConsent, start } = createDictation();

  await start();

  expect(requestConsent).not.toHaveBeenCalled();
});

it('does not listen through a network recognizer without consent', async () => {
  const { speech, start } = createDictation({ recognizer: 'network' }, false);

  await start();

  expect(speech.isListening()).toBe(false);
});

it('asks for consent once, naming the recipient', async () => {
  const { store, requestConsent, start } = createDictation({ recognizer: 'network' });

  await start();
  store.getState().abort();
  await start();

  expect(requestConsent.mock.calls).toEqual([['Apple']]);
});

it('never opens the microphone when aborted while starting', async () => {
  const { speech, store, start } = createDictation();

  const starting = start();
  store.getState().abort();
  await starting;

  expect(speech.isListening()).toBe(false);
});

it('starts one session for a double tap', async () => {
  const { speech, start } = createDictation();
  const startListening = jest.spyOn(speech, 'startListening');

  await Promise.all([start(), start()]);

  expect(startListening).toHaveBeenCalledTimes(1);
});
