import { EventEmitter } from 'node:events';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { SpeechRecognizer } from '../services/voiceServices';
import { createDeviceVoiceServices } from './voiceServices';

const mockEvents = new EventEmitter();

jest.mock('react-native', () => ({}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(),
    addListener(name: string, listener: () => void) {
      mockEvents.on(name, listener);
      return { remove: () => mockEvents.off(name, listener) };
    },
  },
}));

afterEach(() => mockEvents.removeAllListeners());

function startListening(recognizer: SpeechRecognizer = { locale: 'en-GB' }) {
  const options = { vocabulary: [], onResult: jest.fn(), onEnd: jest.fn() };
  const session = createDeviceVoiceServices().speech.startListening(recognizer, options);
  return { ...options, session };
}

it('requires on-device recognition, in the checked locale, when it is promised', () => {
  startListening();

  expect(ExpoSpeechRecognitionModule.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
  );
});

it('ignores a result without alternatives', () => {
  const { onResult } = startListening();

  mockEvents.emit('result', { results: [], isFinal: true });

  expect(onResult).not.toHaveBeenCalled();
});

it.each([
  ['not-allowed', 'permissionRefused'],
  ['no-speech', 'nothingHeard'],
  ['language-not-supported', 'unavailable'],
  ['audio-capture', 'interrupted'],
])('ends after the error %s with the failure %s', (error, failure) => {
  const { onEnd } = startListening();

  mockEvents.emit('error', { error });
  mockEvents.emit('end');

  expect(onEnd.mock.calls).toEqual([[failure]]);
});

it('leaves no listener after an abort', () => {
  const { session } = startListening();

  session.abort();

  expect(mockEvents.eventNames()).toEqual([]);
});
