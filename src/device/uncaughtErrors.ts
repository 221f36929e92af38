import { logError } from '../logging/log';

const SAVE_TIMEOUT_MS = 1000;

/**
 * Logs the JavaScript errors that no error boundary catches. React Native's handler ends the process
 * on a fatal one, so it is called once `saveState` has settled, or after SAVE_TIMEOUT_MS.
 */
export function installUncaughtErrorHandler(saveState: () => Promise<unknown>): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    logError('An error was not caught', error);
    const timeout = new Promise((resolve) => setTimeout(resolve, SAVE_TIMEOUT_MS));
    void Promise.race([saveState(), timeout]).finally(() => defaultHandler(error, isFatal));
  });
}
