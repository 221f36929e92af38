import { createStore, type StoreApi } from 'zustand/vanilla';

import { isRunning, type Chat, type ChatSession, type RequestFocus } from '../../agents/chat';
import { appendMessage, appendPendingMessage, removeLastMessage } from '../../agents/chatEdits';
import { startRun, type ActiveRun } from './activeRun';
import { selectChatEntry, type ChatDataStore } from './chatDataStore';
import type { CoreStores } from '../coreStores';
import type { ProviderStores } from '../providers/providerStores';
import { getFocus } from './runCanvas';
import { selectSkillPack, type SkillPackStore } from './skillPackStore';

export interface ChatActions {
  /**
   * Starts a run in the chat's mode and skill pack, and resolves when it ends.
   * Text that cannot be sent now goes to the chat's input, so it is not lost.
   */
  sendMessage(canvasId: string, text: string): Promise<void>;
  /** Resumes the request after a failure, or ends a rate-limit countdown early. */
  retryRequest(canvasId: string): Promise<void>;
  stopRun(canvasId: string): void;
  updateSession(
    canvasId: string,
    changes: Partial<Pick<ChatSession, 'mode' | 'skillPackId'>>,
  ): void;
  clearMessages(canvasId: string): void;
}

type Stores = CoreStores & ProviderStores & { chatData: ChatDataStore; skillPacks: SkillPackStore };

export function createChatActionStore(stores: Stores): StoreApi<ChatActions> {
  const { chatData, entitlement, library, providers, skillPacks } = stores;
  const { loadChat, updateChat, setDraft } = chatData.getState();
  /** The latest run of each canvas. The methods of an ended run are no-ops. */
  const runs = new Map<string, ActiveRun>();
  /** The requests in progress, so that a double tap sends its text once. */
  const openRequestKeys = new Set<string>();
  const getEntry = (canvasId: string) => selectChatEntry(chatData.getState(), canvasId);

  /** `prepareChat` returns undefined to decline. Resolves with undefined when no run was started. */
  async function beginRun(
    canvasId: string,
    prepareChat: (chat: Chat, focus: RequestFocus) => Chat | undefined,
  ): Promise<ActiveRun | undefined> {
    const [editor] = await Promise.all([
      library.getState().openCanvas(canvasId),
      loadChat(canvasId),
      skillPacks.getState().loadPacks(),
    ]);
    // Nothing below awaits, so of two concurrent calls only the first finds the chat idle.
    const { chat } = getEntry(canvasId);
    const client = providers.getState().activeProvider?.client;
    if (!chat || !client || isRunning(chat) || entitlement.getState().tier !== 'pro')
      return undefined;
    const preparedChat = prepareChat(chat, getFocus(editor));
    if (!preparedChat) return undefined;

    updateChat(canvasId, () => appendPendingMessage(preparedChat));
    const pack = selectSkillPack(skillPacks.getState(), chat.session.skillPackId);
    const run = startRun({ editor, stores, client, pack, mode: chat.session.mode });
    runs.set(canvasId, run);
    return run;
  }

  function stopRun(canvasId: string): void {
    runs.get(canvasId)?.stop({ code: 'cancelled' });
  }

  entitlement.subscribe(({ tier }) => {
    if (tier !== 'pro') runs.forEach((run) => run.stop({ code: 'proLapsed' }));
  });
  // The chat's label names the active provider, so no run may outlast its provider.
  providers.subscribe(({ activeProvider }, previous) => {
    if (activeProvider !== previous.activeProvider)
      runs.forEach((run) => run.stop({ code: 'providerChanged' }));
  });
  library.subscribe(({ summaries }) => {
    for (const canvasId of runs.keys()) {
      if (summaries.has(canvasId)) continue;
      stopRun(canvasId);
      runs.delete(canvasId);
    }
  });

  return createStore<ChatActions>(() => ({
    async sendMessage(canvasId, rawText) {
      const text = rawText.trim();
      const requestKey = `${canvasId} ${text}`;
      if (!text || openRequestKeys.has(requestKey)) return;
      openRequestKeys.add(requestKey);
      try {
        const run = await beginRun(canvasId, (chat, focus) =>
          appendMessage(chat, { role: 'user', text, focus }, 'done'),
        );
        if (run) await run.completion;
        else setDraft(canvasId, `${getEntry(canvasId).draft}\n${text}`.trim());
      } finally {
        openRequestKeys.delete(requestKey);
      }
    },

    async retryRequest(canvasId) {
      runs.get(canvasId)?.skipRetryDelay();
      const run = await beginRun(canvasId, (chat) =>
        chat.messages.at(-1)?.status === 'failed' ? removeLastMessage(chat) : undefined,
      );
      await run?.completion;
    },

    stopRun,

    updateSession: (canvasId, changes) =>
      updateChat(canvasId, (chat) => ({ ...chat, session: { ...chat.session, ...changes } })),

    clearMessages(canvasId) {
      stopRun(canvasId);
      updateChat(canvasId, (chat) => ({ ...chat, messages: [] }));
    },
  }));
}
