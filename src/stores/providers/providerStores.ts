import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { PROVIDER_LABELS } from '../../api/providerCatalog';
import { describePrivacy, type ProviderPrivacy } from '../../api/providerPrivacy';
import type { ProviderSettings } from '../../api/providerSettings';
import {
  createServerClient,
  type LoadingListener,
  type ServerClient,
} from '../../api/serverClient';
import { logError } from '../../logging/log';
import { createId } from '../../model/ids';
import type { ModelClient } from '../../services/modelClient';
import {
  getContextSize,
  type ProviderConfig,
  type ProviderKind,
} from '../../services/providerConfig';
import type { Services } from '../../services/services';
import { getKeyRef, readApiKey, writeApiKey } from '../../storage/apiKeyRepository';
import { readProviderConfigs, writeProviderConfigs } from '../../storage/providerRepository';
import type { CoreStores } from '../coreStores';
import { createDeviceLlmStore, type DeviceLlmStore } from './deviceLlmStore';

export interface ActiveProvider extends ProviderPrivacy {
  /** For example "Local server". */
  label: string;
  client: ModelClient;
}

export interface ProviderState {
  status: 'loading' | 'ready' | 'failed';
  configs: readonly ProviderConfig[];
  /** The configs whose key is on this device. A restored database has none. */
  kindsWithKey: readonly ProviderKind[];
  /** Undefined while no provider is set up. Its identity changes only with its kind, address or model. */
  activeProvider?: ActiveProvider;
  /** The active provider's requests that are waiting for its server to load the model. */
  loadingRequestCount: number;
  loadProviders(): Promise<void>;
  /** Makes it the active provider. Like the other changes, it rejects when storage fails. */
  saveProvider(settings: ProviderSettings): Promise<void>;
  activateDeviceLlm(llmId: string): Promise<void>;
  /** Deletes the config and its key. */
  removeProvider(kind: ProviderKind): Promise<void>;
  /** Deletes the model's file, and the config that selects it. */
  removeDeviceLlm(llmId: string): Promise<void>;
  /** A client for settings that need not be saved. */
  createClient(settings: ProviderSettings): ServerClient;
  /** A provider that takes precedence over the saved one, until undefined clears it. */
  setOverride(provider: ActiveProvider | undefined): void;
}

export interface ProviderStores {
  providers: StoreApi<ProviderState>;
  deviceLlms: DeviceLlmStore;
}

/** The part of a config that decides where prompts go. */
type Destination = Pick<ProviderConfig, 'kind' | 'model' | 'baseUrl'>;

function getDestination(configs: readonly ProviderConfig[]): Destination | undefined {
  const config = configs.find(({ active }) => active);
  return config && { kind: config.kind, model: config.model, baseUrl: config.baseUrl };
}

export function createProviderStores(services: Services, stores: CoreStores): ProviderStores {
  const { secureStore, network, cloudBaseUrls } = services;
  const deviceLlms = createDeviceLlmStore(services, stores.feedback);
  let savedProvider: ActiveProvider | undefined;
  let overrideProvider: ActiveProvider | undefined;

  /** A cloud provider's address is fixed, whatever its settings hold. */
  function getBaseUrl({ kind, baseUrl = '' }: ProviderSettings): string {
    return kind === 'ollama' ? baseUrl : cloudBaseUrls[kind];
  }

  function readSavedKey(settings: ProviderSettings): Promise<string | undefined> {
    return readApiKey(secureStore, getKeyRef(settings.kind), getBaseUrl(settings));
  }

  function createClient(
    settings: ProviderSettings,
    onLoadingChange?: LoadingListener,
  ): ServerClient {
    const loadEndpoint = async () => ({
      ...settings,
      baseUrl: getBaseUrl(settings),
      apiKey: settings.apiKey ?? (await readSavedKey(settings)),
    });
    const client = createServerClient(network, loadEndpoint, onLoadingChange);
    return { ...client, contextSize: getContextSize(settings.kind) };
  }

  function countLoadingRequest(isLoading: boolean): void {
    providers.setState(({ loadingRequestCount }) => ({
      loadingRequestCount: loadingRequestCount + (isLoading ? 1 : -1),
    }));
  }

  function createActiveProvider({ kind, model, baseUrl }: Destination): ActiveProvider {
    return {
      label: PROVIDER_LABELS[kind],
      ...describePrivacy({ kind, baseUrl }),
      client:
        kind === 'onDevice'
          ? deviceLlms.getState().createClient(model)
          : createClient({ kind, model, baseUrl }, countLoadingRequest),
    };
  }

  const providers = createStore<ProviderState>((set, get) => {
    async function applyConfigs(configs: readonly ProviderConfig[]): Promise<void> {
      const kindsWithKey: ProviderKind[] = [];
      for (const { kind, model, baseUrl } of configs) {
        if (kind !== 'onDevice' && (await readSavedKey({ kind, model, baseUrl })))
          kindsWithKey.push(kind);
      }
      const destination = getDestination(configs);
      if (!isDeepEqual(destination, getDestination(get().configs)))
        savedProvider = destination && createActiveProvider(destination);
      set({ configs, kindsWithKey, activeProvider: overrideProvider ?? savedProvider });
    }

    async function saveConfigs(configs: readonly ProviderConfig[]): Promise<void> {
      await writeProviderConfigs(stores.database, configs);
      await applyConfigs(configs);
    }

    function activateConfig(fields: Destination) {
      const { configs } = get();
      const id = configs.find(({ kind }) => kind === fields.kind)?.id ?? createId();
      const otherConfigs = configs.filter(({ kind }) => kind !== fields.kind);
      return saveConfigs([
        ...otherConfigs.map((config) => ({ ...config, active: false })),
        { id, ...fields, keyRef: getKeyRef(fields.kind), active: true },
      ]);
    }

    return {
      status: 'loading',
      configs: [],
      kindsWithKey: [],
      loadingRequestCount: 0,
      createClient,

      async loadProviders() {
        try {
          await deviceLlms.getState().loadLlms();
          await applyConfigs(await readProviderConfigs(stores.database));
          set({ status: 'ready' });
        } catch (error) {
          logError('Loading the providers failed', error);
          set({ status: 'failed' });
        }
      },

      async saveProvider(settings) {
        const { kind, model, baseUrl, apiKey } = settings;
        if (apiKey) await writeApiKey(secureStore, getKeyRef(kind), getBaseUrl(settings), apiKey);
        await activateConfig({ kind, model, baseUrl });
        // A key for the previous address has no further use.
        if (!(await readSavedKey(settings))) await secureStore.removeItem(getKeyRef(kind));
      },

      activateDeviceLlm: (model) => activateConfig({ kind: 'onDevice', model }),

      async removeProvider(removedKind) {
        await secureStore.removeItem(getKeyRef(removedKind));
        await saveConfigs(get().configs.filter(({ kind }) => kind !== removedKind));
      },

      async removeDeviceLlm(llmId) {
        await deviceLlms.getState().deleteLlm(llmId);
        if (get().configs.some(({ kind, model }) => kind === 'onDevice' && model === llmId))
          await get().removeProvider('onDevice');
      },

      setOverride(provider) {
        overrideProvider = provider;
        set({ activeProvider: provider ?? savedProvider });
      },
    };
  });

  return { providers, deviceLlms };
}
