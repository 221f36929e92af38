import type { KeyValueStore } from './keyValueStore';
import type { LlmFileService } from './llmFiles';
import type { LlmRuntime } from './llmRuntime';
import type { CloudKind } from './providerConfig';

export interface NetworkService {
  /** The transport under axios. It must honour `redirect: 'manual'`. */
  fetch: (input: URL | Request | string, init?: RequestInit) => Promise<Response>;
  /** Asked before cloud requests only. */
  isConnected(): Promise<boolean>;
}

export interface ProviderServices {
  /** Holds API keys, and nothing else does. */
  secureStore: KeyValueStore;
  network: NetworkService;
  cloudBaseUrls: Readonly<Record<CloudKind, string>>;
  llmFiles: LlmFileService;
  llmRuntime: LlmRuntime;
}
