import { createStore } from 'zustand/vanilla';

import type {
  ListeningOptions,
  SpeechFailure,
  SpeechPermission,
  SpeechRecognizer,
  SpeechService,
  VoiceServices,
} from '../../src/services/voiceServices';

const WORD_INTERVAL_MS = 220;

const RECOGNIZERS = {
  onDevice: { locale: 'en-GB' },
  network: { locale: 'en-GB', audioRecipient: 'Apple', canInstallLanguage: true },
  none: undefined,
} satisfies Record<string, SpeechRecognizer | undefined>;

export interface SpeechScript {
  recognizer: keyof typeof RECOGNIZERS;
  /** An undetermined permission is granted on request. */
  permission: SpeechPermission;
  /** Delivered word by word once listening starts. */
  utterance: string;
}

export type SpeechStandIn = ReturnType<typeof createSpeechStandIn>;

/** A recognizer that follows `script`, and that a test can also drive result by result. */
export function createSpeechStandIn(initialScript: Partial<SpeechScript> = {}) {
  const script = createStore<SpeechScript>(() => ({
    recognizer: 'onDevice',
    permission: 'undetermined',
    utterance: '',
    ...initialScript,
  }));
  let listener: ListeningOptions | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function releaseMicrophone() {
    clearTimeout(timer);
    listener = undefined;
  }

  function emitEnd(failure?: SpeechFailure) {
    const endedListener = listener;
    releaseMicrophone();
    endedListener?.onEnd(failure);
  }

  function scheduleWord(words: readonly string[], wordCount: number) {
    if (wordCount > words.length) return;
    timer = setTimeout(() => {
      listener?.onResult(words.slice(0, wordCount).join(' '), wordCount === words.length);
      scheduleWord(words, wordCount + 1);
    }, WORD_INTERVAL_MS);
  }

  const service: SpeechService = {
    findRecognizer: async () => RECOGNIZERS[script.getState().recognizer],
    getPermission: async () => script.getState().permission,
    async requestPermission() {
      if (script.getState().permission === 'undetermined')
        script.setState({ permission: 'granted' });
      return script.getState().permission;
    },
    installLanguage: async () => script.setState({ recognizer: 'onDevice' }),
    startListening(_recognizer, options) {
      listener = options;
      scheduleWord(script.getState().utterance.split(' ').filter(Boolean), 1);
      return { stop: () => emitEnd(), abort: releaseMicrophone };
    },
  };

  return {
    ...service,
    script,
    emitEnd,
    emitResult: (text: string, isFinal: boolean) => listener?.onResult(text, isFinal),
    isListening: () => listener !== undefined,
  };
}

export function isSpeechStandIn(speech: SpeechService): speech is SpeechStandIn {
  return 'script' in speech;
}

/** Stands in for the native modules, in the browser and in Jest. */
export function createVoiceStandIns(): VoiceServices {
  const speech = createSpeechStandIn({
    utterance:
      'Add application component CRM and a data object called Customer. CRM reads Customer.',
  });
  // A user who opens Settings is taken to grant the permission there.
  return {
    speech,
    openSystemSettings: async () => speech.script.setState({ permission: 'granted' }),
  };
}
