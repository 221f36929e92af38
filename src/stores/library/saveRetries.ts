import type { ChatDataStore } from '../agents/chatDataStore';
import type { LibraryStore } from './libraryStore';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Repeats every failed save of a canvas or a chat with exponential backoff. Returns the function
 * that stops it.
 */
export function startSaveRetries(library: LibraryStore, chatData: ChatDataStore): () => void {
  /** Stays set until its retry has finished. */
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  const getUnsavedChatIds = () =>
    [...chatData.getState().entries]
      .filter(([, { storageFailure }]) => storageFailure === 'save')
      .map(([canvasId]) => canvasId);

  function hasFailedSave(): boolean {
    const summaries = [...library.getState().summaries.values()];
    return (
      summaries.some(({ saveStatus }) => saveStatus === 'failed') || getUnsavedChatIds().length > 0
    );
  }

  async function retrySaves(): Promise<void> {
    await library.getState().saveAllCanvases();
    await Promise.all(getUnsavedChatIds().map(chatData.getState().saveChat));
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    retryTimer = undefined;
    scheduleRetry();
  }

  function scheduleRetry(): void {
    if (retryTimer !== undefined || isStopped) return;
    if (hasFailedSave()) retryTimer = setTimeout(retrySaves, retryDelayMs);
    else retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  const unsubscribeFromChats = chatData.subscribe(scheduleRetry);
  const unsubscribeFromLibrary = library.subscribe(scheduleRetry);
  scheduleRetry();

  return () => {
    isStopped = true;
    unsubscribeFromChats();
    unsubscribeFromLibrary();
    clearTimeout(retryTimer);
  };
}
