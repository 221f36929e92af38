import { nativeModules } from '../../test/support/nativeModules';

import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';

import { createDeviceVoiceServices } from './voiceServices';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

describe('speech', () => {
  const native = nativeModules.ExpoSpeechRecognition;
  const { speech } = createDeviceVoiceServices();
  const ON_DEVICE = { locale: 'en-GB' };
  const NETWORK = { locale: 'en-GB', audioRecipient: 'Apple' };
  const emitEvent = (name, event?) => ExpoSpeechRecognitionModule.emit(name, event);

  afterEach(() => emitEvent('end'));

  function startListening(recognizer = ON_DEVICE) {
    const options = { vocabulary: [], onResult: jest.fn(), onEnd: jest.fn() };
    return { ...options, session: speech.startListening(recognizer, options) };
  }

  if (Platform.OS === 'ios') {
    it.each([
      [['en-US', 'es-US'], undefined],
      [['es-US', 'en-US'], 'Apple'],
      [undefined, 'Apple'],
    ])('with the system languages %j goes to %s', async (languages, expectedRecipient) => {
      const dateFormat = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
      dateFormat.mockReturnValueOnce({ locale: 'en-US' });
      Settings.get.mockImplementation((key) => (key === 'AppleLanguages' ? languages : undefined));
      native.getSupportedLocales.mockResolvedValue({ locales: ['en-US', 'es-US'] });
      native.supportsOnDeviceRecognition.mockReturnValue(true);
      native.isRecognitionAvailable.mockReturnValue(true);

      expect((await speech.findRecognizer()).audioRecipient).toBe(expectedRecipient);
    });
  }

  it.each([
    [ON_DEVICE, 'requestMicrophonePermissionsAsync'],
    [NETWORK, 'requestPermissionsAsync'],
  ])('with %j reports the refusal of %s', async (recognizer, method) => {
    native[method].mockResolvedValue({ granted: false, status: 'denied', canAskAgain: false });

    expect(await speech.requestPermission(recognizer)).toBe('refused');
  });

  it('requires on-device recognition, in the checked locale, when it is promised', () => {
    startListening();

    expect(native.start).toHaveBeenLastCalledWith(
      expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
    );
  });

  it('delivers the first alternative of a result that follows a stop', () => {
    const { onResult, session } = startListening();

    session.stop();
    emitEvent('result', { results: [{ transcript: 'CRM' }, { transcript: 'Sea' }], isFinal: true });

    expect(onResult.mock.calls).toEqual([['CRM', true]]);
  });

  it('ignores a result without alternatives', () => {
    const { onResult } = startListening();

    emitEvent('result', { results: [], isFinal: true });

    expect(onResult).not.toHaveBeenCalled();
  });

  it.each([
    ['not-allowed', 'permissionRefused'],
    ['no-speech', 'nothingHeard'],
    ['language-not-supported', 'unavailable'],
    ['network', 'network'],
    ['audio-capture', 'interrupted'],
    ['aborted', undefined],
  ])('ends after the error %s with the failure %s', (error, failure) => {
    const { onEnd } = startListening();

    emitEvent('error', { error });
    emitEvent('end');

    expect(onEnd.mock.calls).toEqual([[failure]]);
  });

  it('releases the microphone and calls nothing back after an abort', () => {
    const { session, onEnd } = startListening();

    session.abort();
    emitEvent('end');

    expect(native.abort).toHaveBeenCalledTimes(1);
    expect(onEnd).not.toHaveBeenCalled();
  });
});
