import type { SpeechFailure } from '../../src/services/voiceServices';
import type { SpeechScript, SpeechStandIn } from '../services/voiceStandIns';
import type { AppDriver } from './appDriver';

declare const lintel: { services: { speech: SpeechStandIn } };

/** Drives the speech stand-in of the app in the browser. */
export function createSpeechDriver({ page }: AppDriver) {
  return {
    setScript: (script: Partial<SpeechScript>) =>
      page.evaluate((changes) => lintel.services.speech.script.setState(changes), script),
    emitResult: (text: string, isFinal: boolean) =>
      page.evaluate((result) => lintel.services.speech.emitResult(result.text, result.isFinal), {
        text,
        isFinal,
      }),
    emitEnd: (failure?: SpeechFailure) =>
      page.evaluate((reason) => lintel.services.speech.emitEnd(reason), failure),
    isListening: () => page.evaluate(() => lintel.services.speech.isListening()),
  };
}
