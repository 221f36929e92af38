import { useCallback } from 'react';

import { logError } from '../logging/log';
import { useFeedback } from './useFeedback';

/** Returns a function that shows a toast with `title` when a task that uses the database rejects. */
export function useFailureReport(): (title: string, task: Promise<unknown>) => void {
  const { showToast } = useFeedback();
  return useCallback(
    (title, task) => {
      task.catch((error: unknown) => {
        logError('Changing stored data failed', error);
        showToast({
          tone: 'error',
          title,
          detail: "Lintel couldn't reach its stored data. Nothing was changed.",
        });
      });
    },
    [showToast],
  );
}
