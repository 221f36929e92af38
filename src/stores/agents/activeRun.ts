import { logError } from '../../logging/log';
import type { Chat, RunFailure } from '../../agents/chat';
import * as edits from '../../agents/chatEdits';
import { findRequestFocus } from '../../agents/requestState';
import type { Run, RunChat } from '../../agents/run';
import { runRequest } from '../../agents/runRequest';
import { selectChatEntry, type ChatDataStore } from './chatDataStore';
import type { CoreStores } from '../coreStores';
import type { EditorStore } from '../editor/editorStore';
import { createRunCanvas } from './runCanvas';

export interface ActiveRun {
  /** Resolves once the run has ended and can change nothing more. */
  completion: Promise<void>;
  /** Ends the run at once and marks its pending message failed. */
  stop(failure: RunFailure): void;
  /** Ends a rate-limit countdown early. */
  skipRetryDelay(): void;
}

interface RunOptions extends Pick<Run, 'client' | 'mode' | 'pack'> {
  editor: EditorStore;
  stores: CoreStores & { chatData: ChatDataStore };
}

/** Starts work on the latest request of the editor's chat, whose last message must be pending. */
export function startRun({ editor, stores, ...settings }: RunOptions): ActiveRun {
  const { chatData, library } = stores;
  const canvasId = editor.getState().model.canvas.id;
  const releaseCanvas = library.getState().retainCanvas(canvasId);
  const controller = new AbortController();
  const { signal } = controller;
  let endRetryDelay: (() => void) | undefined;

  function updateChat(getNextChat: (chat: Chat) => Chat): void {
    if (!signal.aborted) chatData.getState().updateChat(canvasId, getNextChat);
  }

  function setStreamedText(text: string): void {
    if (!signal.aborted) chatData.getState().setStreamedText(canvasId, text);
  }

  /** Posts the `streamedText` of a stopped reply as a message. */
  function keepStreamedText(): void {
    const { chat, streamedText: text } = selectChatEntry(chatData.getState(), canvasId);
    if (!text) return;
    const agentRole = chat?.messages.at(-1)?.agentRole;
    runChat.postMessage({ role: 'agent', agentRole, text: `${text}…` });
    setStreamedText('');
  }

  function endRun(failure: RunFailure | undefined): void {
    if (signal.aborted) return;
    keepStreamedText();
    updateChat((chat) =>
      failure ? edits.failPendingMessage(chat, failure) : edits.removeLastMessage(chat),
    );
    controller.abort();
    endRetryDelay?.();
    releaseCanvas();
  }

  const runChat: RunChat = {
    getMessages: () => selectChatEntry(chatData.getState(), canvasId).chat?.messages ?? [],
    postMessage: (content) => updateChat((chat) => edits.insertRunMessage(chat, content)),
    updateMessage: (id, changes) => updateChat((chat) => edits.updateMessage(chat, id, changes)),
    setActivity: (activity) => updateChat((chat) => edits.updatePendingMessage(chat, activity)),
    setStreamedText,
    waitForRetry: (delayMs) =>
      new Promise((resolve) => {
        const timer = setTimeout(resolve, delayMs);
        endRetryDelay = () => {
          clearTimeout(timer);
          resolve();
        };
      }),
  };

  const completion = new Promise<void>((resolve) => {
    signal.addEventListener('abort', () => resolve());
  });
  const canvas = createRunCanvas(editor, stores, signal, findRequestFocus(runChat.getMessages()));
  runRequest({ ...settings, canvas, chat: runChat, signal }).then(endRun, (error: unknown) => {
    logError('An agent run failed', error);
    endRun({ code: 'internalError', detail: String(error) });
  });
  return { completion, stop: endRun, skipRetryDelay: () => endRetryDelay?.() };
}
