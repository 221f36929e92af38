import type { VoiceServices } from '../../src/services/voiceServices';

/** Stands in for the native modules, in the browser and in Jest. */
export function createVoiceStandIns(): VoiceServices {
  return { openSystemSettings: async () => undefined };
}
