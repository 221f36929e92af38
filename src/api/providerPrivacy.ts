import type { ProviderConfig } from '../services/providerConfig';
import { isLocalUrl } from './address';
import { PROVIDER_LABELS } from './providerCatalog';

export interface ProviderPrivacy {
  /** Where prompts go, for example "prompts stay on your network". */
  privacyNote: string;
  isPrivate: boolean;
}

export function describePrivacy({
  kind,
  baseUrl,
}: Pick<ProviderConfig, 'kind' | 'baseUrl'>): ProviderPrivacy {
  if (kind === 'onDevice') return { isPrivate: true, privacyNote: 'prompts stay on this device' };
  if (baseUrl && isLocalUrl(baseUrl))
    return { isPrivate: true, privacyNote: 'prompts stay on your network' };
  const recipient = baseUrl ? new URL(baseUrl).hostname : PROVIDER_LABELS[kind];
  return { isPrivate: false, privacyNote: `prompts go to ${recipient}` };
}
