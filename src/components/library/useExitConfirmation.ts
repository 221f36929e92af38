import { useIsFocused } from '@react-navigation/native';
import { BackHandler } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { useHardwareBack } from '../../hooks/useHardwareBack';

/** On Android, asks before the back button closes the app with work that exists only in memory. */
export function useExitConfirmation(hasUnsavedCanvases: boolean): void {
  const { requestConfirmation } = useFeedback();
  const isFocused = useIsFocused();

  async function confirmExit() {
    if (!hasUnsavedCanvases) return BackHandler.exitApp();
    const isConfirmed = await requestConfirmation({
      title: 'Unsaved canvases will be lost',
      message: 'They last only until Lintel closes.',
      confirmLabel: 'Close Lintel',
      cancelLabel: 'Keep working',
      isDestructive: true,
    });
    if (isConfirmed) BackHandler.exitApp();
  }

  // Enabled only once a canvas is unsaved, it would take precedence over a dialog that is open then.
  useHardwareBack(confirmExit, isFocused);
}
