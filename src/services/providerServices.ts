import type { KeyValueStore } from './keyValueStore';
import type { ModelFileService } from './modelFiles';
import type { ModelRuntime } from './modelRuntime';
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
  modelFiles: ModelFileService;
  modelRuntime: ModelRuntime;
}
