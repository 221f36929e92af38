import type { StoreApi } from 'zustand/vanilla';

import { trackHistory } from './batchUndo';
import { createChatActionStore, type ChatActions } from './chatActionStore';
import { createChatDataStore, type ChatDataStore } from './chatDataStore';
import type { CoreStores } from '../coreStores';
import type { ProviderStores } from '../providers/providerStores';
import { createSkillPackStore, type SkillPackStore } from './skillPackStore';

export interface AgentStores {
  chatData: ChatDataStore;
  chats: StoreApi<ChatActions>;
  skillPacks: SkillPackStore;
}

export function createAgentStores(stores: CoreStores & ProviderStores): AgentStores {
  const chatData = createChatDataStore(stores);
  const skillPacks = createSkillPackStore(stores.database);
  const chats = createChatActionStore({ ...stores, chatData, skillPacks });
  stores.library.getState().subscribeToEditors((editor) => trackHistory(editor, chatData));
  return { chatData, chats, skillPacks };
}
