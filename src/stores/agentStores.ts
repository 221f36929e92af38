import type { Services } from '../services/services';
import type { CoreStores } from './coreStores';
import type { ProviderStores } from './providerStores';

export interface AgentStores {
  /** Starts an agent run on the canvas, in its chat's current mode and skill pack. */
  chats: { getState(): { sendMessage(canvasId: string, text: string): Promise<void> } };
}

export function createAgentStores(
  _services: Services,
  _stores: CoreStores & ProviderStores,
): AgentStores {
  return { chats: { getState: () => ({ sendMessage: async () => undefined }) } };
}
