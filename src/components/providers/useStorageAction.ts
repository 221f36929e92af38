import { logError } from '../../logging/log';
import { useFeedback } from '../../hooks/useFeedback';

/** Returns a function that runs a change to storage, and shows `failureTitle` if it rejects. */
export function useStorageAction() {
  const { showToast } = useFeedback();
  return async function runAction(failureTitle: string, action: () => Promise<void>) {
    try {
      await action();
    } catch (error) {
      logError('Storing an AI provider failed', error);
      showToast({
        tone: 'error',
        title: failureTitle,
        detail: 'Check that this device has free space, and try again.',
      });
    }
  };
}
