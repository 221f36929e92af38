import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../logging/log';
import { DEFAULT_SKILL_PACK } from '../../agents/bundledPacks';
import { findRequestIndex, isRunning, type Chat } from '../../agents/chat';
import { failPendingMessage } from '../../agents/chatEdits';
import { createId } from '../../model/ids';
import * as repository from '../../storage/chatRepository';
import type { CoreStores } from '../coreStores';

export interface ChatEntry {
  /** Undefined until it is loaded. */
  chat?: Chat;
  /** The unsent text of the input. */
  draft: string;
  /** The reply that is arriving, which is saved only once it has ended. */
  streamedText?: string;
  /** The request during or after which the user expanded the chat on a phone. */
  expandedRequestId?: string;
  storageFailure?: 'load' | 'save';
}

export interface ChatDataState {
  entries: ReadonlyMap<string, ChatEntry>;
  /** Resolves with undefined when the stored chat cannot be read. */
  loadChat(canvasId: string): Promise<Chat | undefined>;
  /** Resolves when every change so far is written, or `storageFailure` is set. */
  saveChat(canvasId: string): Promise<void>;
  /** Replaces a loaded chat and saves it. */
  updateChat(canvasId: string, getNextChat: (chat: Chat) => Chat): void;
  setDraft(canvasId: string, draft: string): void;
  /** Gives the chat its full height on a phone, until the next request. */
  expandChat(canvasId: string): void;
  setStreamedText(canvasId: string, text: string): void;
}

export type ChatDataStore = StoreApi<ChatDataState>;

const EMPTY_ENTRY: ChatEntry = { draft: '' };

export function selectChatEntry({ entries }: ChatDataState, canvasId: string): ChatEntry {
  return entries.get(canvasId) ?? EMPTY_ENTRY;
}

/** Whether the latest request is running or has changed the model, and the user has not expanded the chat. */
export function shouldLowerChat({ chat, expandedRequestId }: ChatEntry): boolean {
  if (!chat) return false;
  const messages = chat.messages.slice(findRequestIndex(chat.messages));
  if (messages[0]?.id === expandedRequestId) return false;
  return isRunning(chat) || messages.some(({ toolCall }) => toolCall);
}

function createEmptyChat(canvasId: string): Chat {
  const skillPackId = DEFAULT_SKILL_PACK.id;
  return {
    session: { id: createId(), canvasId, mode: 'single', skillPackId, createdAt: Date.now() },
    messages: [],
  };
}

/** Holds the chat of each canvas and keeps it saved. */
export function createChatDataStore({ database, library }: CoreStores): ChatDataStore {
  const savedChats = new Map<string, Chat | undefined>();
  let lastSave = Promise.resolve();
  const getEntry = (canvasId: string) => selectChatEntry(store.getState(), canvasId);

  function updateEntry(canvasId: string, changes: Partial<ChatEntry>): void {
    if (!library.getState().summaries.has(canvasId)) return;
    const entry = { ...getEntry(canvasId), ...changes };
    store.setState(({ entries }) => ({ entries: new Map(entries).set(canvasId, entry) }));
  }

  async function writeChat(canvasId: string): Promise<void> {
    const { chat } = getEntry(canvasId);
    if (!chat || chat === savedChats.get(canvasId)) return;
    // The canvas is saved first: the chat's foreign key needs its row, and a stored card must not
    // describe unsaved changes.
    const isSaved =
      (await library.getState().saveCanvas(canvasId)) &&
      (await repository.saveChat(database, chat, savedChats.get(canvasId)).then(
        () => true,
        (error: unknown) => {
          logError('Saving a chat failed', error);
          return false;
        },
      ));
    if (isSaved) savedChats.set(canvasId, chat);
    updateEntry(canvasId, { storageFailure: isSaved ? undefined : 'save' });
  }

  async function readChat(canvasId: string): Promise<void> {
    try {
      const savedChat = await repository.loadChat(database, canvasId);
      // A concurrent call may have loaded the chat, and a run may have changed it since.
      if (getEntry(canvasId).chat) return;
      savedChats.set(canvasId, savedChat);
      const chat = failPendingMessage(savedChat ?? createEmptyChat(canvasId), {
        code: 'interrupted',
      });
      updateEntry(canvasId, { chat, storageFailure: undefined });
    } catch (error) {
      logError('Loading a chat failed', error);
      updateEntry(canvasId, { storageFailure: 'load' });
    }
  }

  const store: ChatDataStore = createStore<ChatDataState>((_, get) => ({
    entries: new Map(),

    async loadChat(canvasId) {
      if (!getEntry(canvasId).chat) await readChat(canvasId);
      return getEntry(canvasId).chat;
    },

    // Each write is a diff against the one before it, so writes must not overlap.
    saveChat: (canvasId) => (lastSave = lastSave.then(() => writeChat(canvasId))),

    updateChat(canvasId, getNextChat) {
      const { chat } = getEntry(canvasId);
      const nextChat = chat && getNextChat(chat);
      if (nextChat === chat) return;
      updateEntry(canvasId, { chat: nextChat });
      void get().saveChat(canvasId);
    },

    expandChat(canvasId) {
      const messages = getEntry(canvasId).chat?.messages ?? [];
      updateEntry(canvasId, { expandedRequestId: messages[findRequestIndex(messages)]?.id });
    },

    setDraft: (canvasId, draft) => updateEntry(canvasId, { draft }),
    setStreamedText: (canvasId, streamedText) => updateEntry(canvasId, { streamedText }),
  }));

  library.subscribe(({ summaries }) => {
    const { entries } = store.getState();
    const deletedIds = [...entries.keys()].filter((canvasId) => !summaries.has(canvasId));
    if (deletedIds.length === 0) return;
    for (const canvasId of deletedIds) savedChats.delete(canvasId);
    store.setState({ entries: new Map([...entries].filter(([id]) => summaries.has(id))) });
  });

  return store;
}
