import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useStore } from 'zustand';

import { DEFAULT_LLMS, PROVIDER_LABELS } from '../../api/providerCatalog';
import type { ProviderDraft } from '../../api/providerSettings';
import { useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import {
  PROVIDER_KINDS,
  type ProviderConfig,
  type ProviderKind,
  type ServerKind,
} from '../../services/providerConfig';

function createSavedDraft(kind: ServerKind, configs: readonly ProviderConfig[]): ProviderDraft {
  const config = configs.find((candidate) => candidate.kind === kind);
  const defaultLlm = kind === 'ollama' ? '' : DEFAULT_LLMS[kind];
  return { baseUrl: config?.baseUrl ?? '', apiKey: '', model: config?.model ?? defaultLlm };
}

/** Keeps what was typed for each provider while the screen is open, and asks before it is lost. */
export function useProviderDrafts() {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const configs = useStore(useStores().providers, (state) => state.configs);
  const [drafts, setDrafts] = useState<Partial<Record<ServerKind, ProviderDraft>>>({});
  const [downloadUrl, setDownloadUrl] = useState('');

  const getDraft = (kind: ServerKind) => drafts[kind] ?? createSavedDraft(kind, configs);
  const isUnsaved = (kind: ProviderKind) =>
    kind === 'onDevice'
      ? downloadUrl.trim() !== ''
      : !isEqual(getDraft(kind), createSavedDraft(kind, configs));
  const unsavedKinds = PROVIDER_KINDS.filter(isUnsaved);

  usePreventRemove(unsavedKinds.length > 0, async ({ data }) => {
    const labels = unsavedKinds.map((kind) => `“${PROVIDER_LABELS[kind]}”`).join(', ');
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: `What you entered for ${labels} isn't saved.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return {
    unsavedKinds,
    downloadUrl,
    setDownloadUrl,
    getDraft,
    /** Undefined returns to the saved values. */
    setDraft: (kind: ServerKind, draft: ProviderDraft | undefined) =>
      setDrafts((current) => ({ ...current, [kind]: draft })),
  };
}
