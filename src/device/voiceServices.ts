import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Linking, Platform, Settings } from 'react-native';

import type { SpeechPermission, SpeechService, VoiceServices } from '../services/voiceServices';
import { findAndroidRecognizer, findIosRecognizer } from './speechRecognizer';
import { isOnDevice, startSpeechSession } from './speechSession';

function toPermission(response: { granted: boolean; status: string }): SpeechPermission {
  if (response.granted) return 'granted';
  return response.status === 'denied' ? 'refused' : 'undetermined';
}

function getIosSystemLanguage(): string | undefined {
  const languages: readonly string[] | undefined = Settings.get('AppleLanguages');
  return languages?.[0];
}

const deviceSpeech: SpeechService = {
  findRecognizer() {
    const { locale } = new Intl.DateTimeFormat().resolvedOptions();
    return Platform.OS === 'android'
      ? findAndroidRecognizer(recognition, locale, Platform.Version)
      : findIosRecognizer(recognition, locale, getIosSystemLanguage());
  },

  // The speech permission of iOS covers sending audio to Apple, so on-device recognition omits it.
  getPermission: async (recognizer) =>
    toPermission(
      await (isOnDevice(recognizer)
        ? recognition.getMicrophonePermissionsAsync()
        : recognition.getPermissionsAsync()),
    ),

  requestPermission: async (recognizer) =>
    toPermission(
      await (isOnDevice(recognizer)
        ? recognition.requestMicrophonePermissionsAsync()
        : recognition.requestPermissionsAsync()),
    ),

  async installLanguage({ locale }) {
    await recognition.androidTriggerOfflineModelDownload({ locale });
  },

  startListening: (recognizer, options) => startSpeechSession(recognition, recognizer, options),
};

export function createDeviceVoiceServices(): VoiceServices {
  return { speech: deviceSpeech, openSystemSettings: () => Linking.openSettings() };
}
