import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';

import type {
  ListeningOptions,
  ListeningSession,
  SpeechFailure,
  SpeechRecognizer,
} from '../services/voiceServices';

type RecognitionControls = Pick<
  typeof ExpoSpeechRecognitionModule,
  'addListener' | 'start' | 'stop' | 'abort'
>;

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'permissionRefused',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'nothingHeard',
  'speech-timeout': 'nothingHeard',
  network: 'network',
};

export function isOnDevice(recognizer: SpeechRecognizer): boolean {
  return recognizer.audioRecipient === undefined;
}

/**
 * The module's events name no session, and an aborted session emits its `end` asynchronously. So an
 * `end` counts only after this session has started, failed or been stopped.
 */
export function startSpeechSession(
  recognition: RecognitionControls,
  recognizer: SpeechRecognizer,
  { vocabulary, onResult, onEnd }: ListeningOptions,
): ListeningSession {
  let failure: SpeechFailure | undefined;
  let canEnd = false;
  const subscriptions = [
    recognition.addListener('start', () => {
      canEnd = true;
    }),
    recognition.addListener('result', ({ results: [result], isFinal }) => {
      if (result) onResult(result.transcript, isFinal);
    }),
    recognition.addListener('error', ({ error }) => {
      if (error === 'aborted') return;
      failure = FAILURES_BY_ERROR_CODE[error] ?? 'interrupted';
      canEnd = true;
    }),
    recognition.addListener('end', () => {
      if (!canEnd) return;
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
    stop() {
      canEnd = true;
      recognition.stop();
    },
    abort() {
      removeListeners();
      recognition.abort();
    },
  };
}
