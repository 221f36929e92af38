import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../logging/log';
import type {
  ListeningSession,
  SpeechFailure,
  SpeechRecognizer,
  SpeechService,
} from '../../services/voiceServices';

export interface DictationRequest {
  /** The text that dictation continues. */
  text: string;
  vocabulary: readonly string[];
  /** Receives `text` followed by everything heard so far. */
  onChangeText(text: string): void;
}

export interface DictationState {
  status: 'idle' | 'starting' | 'listening' | 'stopping';
  recognizer?: SpeechRecognizer;
  failure?: SpeechFailure;
  /** The length of the end of the text that the recognizer may still revise. */
  interimLength: number;
  /** Reads the recognizer and the permission without prompting. */
  checkReadiness(): Promise<void>;
  start(request: DictationRequest): Promise<void>;
  /** Stops listening and accepts the final result. */
  stop(): void;
  /** Stops listening, or cancels a pending start. The text stays as it is. */
  abort(): void;
}

type Readiness = Pick<DictationState, 'recognizer' | 'failure'>;

/** Consent to network recognition lasts as long as the service, that is, until the app closes. */
const consentedServices = new WeakSet<SpeechService>();

function appendText(text: string, addition: string): string {
  return [text.trimEnd(), addition.trim()].filter(Boolean).join(' ');
}

export function createDictationStore(
  speech: SpeechService,
  requestConsent: (audioRecipient: string) => Promise<boolean>,
): StoreApi<DictationState> {
  let session: ListeningSession | undefined;
  let pendingRequest: DictationRequest | undefined;

  async function readReadiness(): Promise<Readiness> {
    const recognizer = await speech.findRecognizer();
    if (!recognizer) return { recognizer, failure: 'unavailable' };
    const isRefused = (await speech.getPermission(recognizer)) === 'refused';
    return { recognizer, failure: isRefused ? 'permissionRefused' : undefined };
  }

  async function ensureConsent({ audioRecipient }: SpeechRecognizer): Promise<boolean> {
    if (audioRecipient === undefined || consentedServices.has(speech)) return true;
    const hasConsented = await requestConsent(audioRecipient);
    if (hasConsented) consentedServices.add(speech);
    return hasConsented;
  }

  return createStore<DictationState>((set, get) => {
    function setIdle(failure?: SpeechFailure) {
      session = undefined;
      pendingRequest = undefined;
      set({ status: 'idle', interimLength: 0, failure });
    }

    function startSession(recognizer: SpeechRecognizer, request: DictationRequest) {
      let finalText = request.text;
      let hasDetectedSpeech = false;
      set({ status: 'listening' });
      session = speech.startListening(recognizer, {
        vocabulary: request.vocabulary,
        onResult(segment, isFinal) {
          // Some recognizers close with an empty result, which must not erase the interim text.
          if (!segment.trim()) return;
          hasDetectedSpeech = true;
          const text = appendText(finalText, segment);
          if (isFinal) finalText = text;
          set({ interimLength: isFinal ? 0 : segment.trim().length });
          request.onChangeText(text);
        },
        onEnd(failure = 'nothingHeard') {
          setIdle(failure === 'nothingHeard' && hasDetectedSpeech ? undefined : failure);
        },
      });
    }

    async function prepareSession(request: DictationRequest) {
      const isCancelled = () => pendingRequest !== request;
      const recognizer = await speech.findRecognizer();
      if (isCancelled()) return;
      set({ recognizer });
      if (!recognizer) return setIdle('unavailable');

      const hasConsented = await ensureConsent(recognizer);
      if (isCancelled()) return;
      if (!hasConsented) return setIdle((await readReadiness()).failure);

      const permission = await speech.requestPermission(recognizer);
      if (isCancelled()) return;
      if (permission !== 'granted') return setIdle('permissionRefused');
      startSession(recognizer, request);
    }

    return {
      status: 'idle',
      interimLength: 0,

      async checkReadiness() {
        const readiness = await readReadiness().catch((error: unknown): Readiness => {
          logError('Checking speech recognition failed', error);
          return {
            failure: 'unavailable',
          };
        });
        if (get().status === 'idle') set(readiness);
      },

      async start(request) {
        if (get().status !== 'idle') return;
        pendingRequest = request;
        set({ status: 'starting', failure: undefined });
        await prepareSession(request).catch((error: unknown) => {
          logError('Starting dictation failed', error);
          setIdle('unavailable');
        });
      },

      stop() {
        if (get().status !== 'listening') return;
        set({ status: 'stopping' });
        session?.stop();
      },

      abort() {
        if (get().status === 'idle') return;
        session?.abort();
        setIdle();
      },
    };
  });
}
