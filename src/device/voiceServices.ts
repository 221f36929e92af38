import { Linking } from 'react-native';

import type { VoiceServices } from '../services/voiceServices';

export function createDeviceVoiceServices(): VoiceServices {
  return { openSystemSettings: () => Linking.openSettings() };
}
