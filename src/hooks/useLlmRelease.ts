import { useStores } from '../context/appContext';
import { useAppStateChange } from './useAppStateChange';

/** Frees an on-device model's memory in the background, so that the system does not end the app. */
export function useLlmRelease(): void {
  const { deviceLlms } = useStores();
  useAppStateChange((status) => {
    if (status === 'background') void deviceLlms.getState().releaseLlm();
  });
}
