import { logError } from '../../logging/log';
import { useServices } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import type { SpeechRecognizer } from '../../services/voiceServices';
import { Notice } from '../ui/Notice';
import { getSpeechFailureNotice } from './speechFailureNotice';
import type { Dictation } from './useDictation';

/** Why dictation stopped, or else who would receive the audio. */
export function DictationNotice({ dictation }: { dictation: Dictation }) {
  const { speech, openSystemSettings } = useServices();
  const { showToast } = useFeedback();
  const { failure, recognizer, isListening, checkReadiness } = dictation;

  function installLanguage(networkRecognizer: SpeechRecognizer) {
    speech.installLanguage(networkRecognizer).then(checkReadiness, (error: unknown) => {
      logError('Installing a speech language failed', error);
      showToast({
        tone: 'error',
        title: "English couldn't be downloaded",
        detail: "Try again, or add it in the device's speech settings.",
      });
    });
  }

  if (failure) return <Notice {...getSpeechFailureNotice(failure, openSystemSettings)} />;
  if (!recognizer?.audioRecipient || isListening) return null;
  const { audioRecipient, canInstallLanguage } = recognizer;
  return (
    <Notice
      tone="info"
      icon="cloud-outline"
      title={`Audio may go to ${audioRecipient}`}
      detail={
        canInstallLanguage
          ? 'Download English to keep it on this device.'
          : 'Lintel asks before it listens. Typing stays on this device.'
      }
      action={
        canInstallLanguage
          ? { label: 'Download', onPress: () => installLanguage(recognizer) }
          : undefined
      }
    />
  );
}
