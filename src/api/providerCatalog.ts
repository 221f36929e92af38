import type { CloudKind, ProviderKind } from '../services/providerConfig';

export const PROVIDER_LABELS: Record<ProviderKind, string> = {
  openai: 'OpenAI',
  google: 'Google',
  anthropic: 'Anthropic',
  xai: 'xAI',
  aimlapi: 'AI/ML API',
  ollama: 'Local server',
  onDevice: 'On this device',
};

export const CLOUD_BASE_URLS: Readonly<Record<CloudKind, string>> = {
  openai: 'https://api.openai.com/v1',
  google: 'https://generativelanguage.googleapis.com/v1beta',
  anthropic: 'https://api.anthropic.com/v1',
  xai: 'https://api.x.ai/v1',
  aimlapi: 'https://api.aimlapi.com/v1',
};

/** Providers retire model names, so these are only the initial values of an editable field. */
export const DEFAULT_LLMS: Record<CloudKind, string> = {
  openai: 'gpt-6.2-sol',
  google: 'gemini-4-hydrogen',
  anthropic: 'claude-sonnet-5-6',
  xai: 'grok-4.7',
  aimlapi: 'anthropic/claude-sonnet-5.6',
};
