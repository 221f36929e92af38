import {
  ExpoSpeechRecognitionModule as module,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';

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

const deviceSpeech: SpeechService = {
  findRecognizer() {
    const { locale } = new Intl.DateTimeFormat().resolvedOptions();
    return Platform.OS === 'android'
      ? findAndroidRecognizer(module, locale, Platform.Version)
      : findIosRecognizer(module, locale);
  },

  // The speech permission of iOS covers sending audio to Apple, so on-device recognition omits it.
  getPermission: async (recognizer) =>
    toPermission(
      await (isOnDevice(recognizer)
        ? module.getMicrophonePermissionsAsync()
        : module.getPermissionsAsync()),
    ),

  requestPermission: async (recognizer) =>
    toPermission(
      await (isOnDevice(recognizer)
        ? module.requestMicrophonePermissionsAsync()
        : module.requestPermissionsAsync()),
    ),

  async installLanguage({ locale }) {
    await module.androidTriggerOfflineModelDownload({ locale });
  },

  startListening(recognizer, { vocabulary, onResult, onEnd }) {
    let failure: SpeechFailure | undefined;
    const subscriptions = [
      module.addListener('result', ({ results: [result], isFinal }) => {
        if (result) onResult(result.transcript, isFinal);
      }),
      module.addListener('error', ({ error }) => {
        if (error !== 'aborted') failure = FAILURES_BY_ERROR_CODE[error] ?? 'interrupted';
      }),
      module.addListener('end', () => {
        removeListeners();
        onEnd(failure);
      }),
    ];

    function removeListeners() {
      for (const subscription of subscriptions) subscription.remove();
    }

    module.start({
      lang: recognizer.locale,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      iosTaskHint: 'dictation',
      requiresOnDeviceRecognition: isOnDevice(recognizer),
      contextualStrings: [...vocabulary],
    });
    return {
      stop: () => module.stop(),
      abort() {
        removeListeners();
        module.abort();
      },
    };
  },
};

export function createDeviceVoiceServices(): VoiceServices {
  return { speech: deviceSpeech, openSystemSettings: () => Linking.openSettings() };
}
