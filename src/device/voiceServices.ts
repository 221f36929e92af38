import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Linking, Platform, Settings } from 'react-native';

import type {
  SpeechFailure,
  SpeechPermission,
  SpeechRecognizer,
  SpeechService,
  VoiceServices,
} from '../services/voiceServices';
import { findAndroidRecognizer, findIosRecognizer } from './speechRecognizer';

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'permissionRefused',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'nothingHeard',
  'speech-timeout': 'nothingHeard',
  network: 'network',
};

function isOnDevice(recognizer: SpeechRecognizer): boolean {
  return recognizer.audioRecipient === undefined;
}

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

  startListening(recognizer, { vocabulary, onResult, onEnd }) {
    let failure: SpeechFailure | undefined;
    const subscriptions = [
      recognition.addListener('result', ({ results: [result], isFinal }) => {
        if (result) onResult(result.transcript, isFinal);
      }),
      recognition.addListener('error', ({ error }) => {
        if (error !== 'aborted') failure = FAILURES_BY_ERROR_CODE[error] ?? 'interrupted';
      }),
      recognition.addListener('end', () => {
        removeListeners();
        onEnd(failure);
      }),
    ];

    function removeListeners() {
      for (const subscription of subscriptions) subscription.remove();
    }

    recognition.start({
      lang: recognizer.locale,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      iosTaskHint: 'dictation',
      requiresOnDeviceRecognition: isOnDevice(recognizer),
      contextualStrings: [...vocabulary],
    });
    return {
      stop: () => recognition.stop(),
      abort() {
        removeListeners();
        recognition.abort();
      },
    };
  },
};

export function createDeviceVoiceServices(): VoiceServices {
  return { speech: deviceSpeech, openSystemSettings: () => Linking.openSettings() };
}
