export interface SpeechRecognizer {
  locale: string;
  /** Who may receive the audio. Undefined only when recognition is certain to stay on the device. */
  audioRecipient?: string;
  /** True when `installLanguage` can move recognition onto the device. */
  canInstallLanguage?: boolean;
}

export type SpeechPermission = 'granted' | 'refused' | 'undetermined';

export type SpeechFailure =
  'permissionRefused' | 'unavailable' | 'nothingHeard' | 'network' | 'interrupted';

export interface ListeningOptions {
  /** Phrases that the recognizer should prefer. */
  vocabulary: readonly string[];
  /** `text` replaces the current segment. A final result closes the segment. */
  onResult(text: string, isFinal: boolean): void;
  /** Called once, unless the session is aborted first. */
  onEnd(failure?: SpeechFailure): void;
}

export interface ListeningSession {
  /** Releases the microphone. A final result may still arrive before `onEnd`. */
  stop(): void;
  /** Releases the microphone. No callback runs afterwards. */
  abort(): void;
}

export interface SpeechService {
  /** The most private English recognizer, or undefined when the device has none. */
  findRecognizer(): Promise<SpeechRecognizer | undefined>;
  getPermission(recognizer: SpeechRecognizer): Promise<SpeechPermission>;
  requestPermission(recognizer: SpeechRecognizer): Promise<SpeechPermission>;
  installLanguage(recognizer: SpeechRecognizer): Promise<void>;
  startListening(recognizer: SpeechRecognizer, options: ListeningOptions): ListeningSession;
}

export interface VoiceServices {
  speech: SpeechService;
  openSystemSettings(): Promise<void>;
}
