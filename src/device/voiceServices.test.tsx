import { nativeModules } from '../../test/support/nativeModules';

import { Platform, Settings } from 'react-native';

import { createDeviceVoiceServices } from './voiceServices';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

describe('speech', () => {
  const native = nativeModules.ExpoSpeechRecognition;
  const { speech } = createDeviceVoiceServices();
  const ON_DEVICE = { locale: 'en-GB' };
  const NETWORK = { locale: 'en-GB', audioRecipient: 'Apple' };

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
    speech.startListening(ON_DEVICE, { vocabulary: [] }).abort();

    expect(native.start).toHaveBeenLastCalledWith(
      expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
    );
  });
});
