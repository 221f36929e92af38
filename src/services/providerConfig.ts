import type { ContextSize } from './modelClient';

export const CLOUD_KINDS = ['openai', 'google', 'anthropic', 'xai', 'aimlapi'] as const;
export const PROVIDER_KINDS = [...CLOUD_KINDS, 'ollama', 'onDevice'] as const;

export type CloudKind = (typeof CLOUD_KINDS)[number];
export type ProviderKind = (typeof PROVIDER_KINDS)[number];
/** The kinds that are reached over HTTP. `ollama` stands for any self-hosted server. */
export type ServerKind = Exclude<ProviderKind, 'onDevice'>;

/** There is at most one config per kind, and at most one is active. */
export interface ProviderConfig {
  id: string;
  kind: ProviderKind;
  /** The provider's model name, or the id of an on-device model. */
  model: string;
  /** Set for a self-hosted server only. */
  baseUrl?: string;
  /** The name of the secure store's entry, never the API key. */
  keyRef: string;
  active: boolean;
}

/** A self-hosted server has a context of about 16,000 tokens, and can cut a longer prompt silently. */
export function getContextSize(kind: ServerKind): ContextSize {
  return kind === 'ollama' ? 'medium' : 'large';
}
