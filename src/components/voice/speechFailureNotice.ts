import type { SpeechFailure } from '../../services/voiceServices';
import type { Toast } from '../../stores/app/feedbackStore';

const NOTICES: Record<SpeechFailure, Toast> = {
  permissionRefused: {
    tone: 'warning',
    title: 'Microphone access is off',
    detail:
      "Allow the microphone and speech recognition in the device's settings, or type instead.",
  },
  unavailable: {
    tone: 'info',
    title: "Dictation isn't available on this device",
    detail: 'Type instead: the same phrases work.',
  },
  nothingHeard: {
    tone: 'info',
    title: 'Nothing heard',
    detail: 'Tap the microphone and try again, a little closer.',
  },
  network: {
    tone: 'warning',
    title: "Can't reach the speech service",
    detail: 'Check your connection and try again, or type instead.',
  },
  interrupted: {
    tone: 'warning',
    title: 'Listening was interrupted',
    detail: 'Your text is kept. Tap the microphone to carry on.',
  },
};

export function getSpeechFailureNotice(
  failure: SpeechFailure,
  openSystemSettings: () => void,
): Toast {
  if (failure !== 'permissionRefused') return NOTICES[failure];
  return { ...NOTICES[failure], action: { label: 'Open Settings', onPress: openSystemSettings } };
}
