import { logError } from '../logging/log';
import type { CoreStores } from '../stores/coreStores';

const SAVE_TIMEOUT_MS = 1000;

/**
 * Logs the JavaScript errors that no error boundary catches. React Native's handler ends the process
 * on a fatal one, so it is called after the log and the canvases are written, or after SAVE_TIMEOUT_MS.
 */
export function installUncaughtErrorHandler({
  log,
  library,
}: Pick<CoreStores, 'log' | 'library'>): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    logError('An error was not caught', error);
    const saving = Promise.allSettled([
      log.getState().flushEntries(),
      library.getState().saveAllCanvases(),
    ]);
    const timeout = new Promise((resolve) => setTimeout(resolve, SAVE_TIMEOUT_MS));
    void Promise.race([saving, timeout]).then(() => defaultHandler(error, isFatal));
  });
}
