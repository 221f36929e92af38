import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { BASE_URL_SCHEMA, isSameOrigin } from '../../api/address';
import { PROVIDER_LABELS } from '../../api/providerCatalog';
import {
  parseProviderDraft,
  type DraftErrors,
  type ProviderDraft,
} from '../../api/providerSettings';
import type { ServerClient } from '../../api/serverClient';
import { useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import type { ServerKind } from '../../services/providerConfig';
import { useConnectionTest } from './useConnectionTest';
import { useStorageAction } from './useStorageAction';

export interface ServerFormProps {
  kind: ServerKind;
  draft: ProviderDraft;
  /** Undefined returns to the saved values. */
  onChangeDraft(draft: ProviderDraft | undefined): void;
}

export type SavedKeyStatus = 'none' | 'saved' | 'missing' | 'otherAddress';

export function useServerForm({ kind, draft, onChangeDraft }: ServerFormProps) {
  const providers = useStore(useStores().providers);
  const { showToast, requestConfirmation } = useFeedback();
  const runAction = useStorageAction();
  const connectionTest = useConnectionTest();
  const [errors, setErrors] = useState<DraftErrors>({});
  /** Set while the model picker is open. */
  const [pickerClient, setPickerClient] = useState<ServerClient>();

  const label = PROVIDER_LABELS[kind];
  const config = providers.configs.find((candidate) => candidate.kind === kind);
  const baseUrl = BASE_URL_SCHEMA.safeParse(draft.baseUrl).data;

  function getKeyStatus(): SavedKeyStatus {
    if (!providers.kindsWithKey.includes(kind))
      return config && kind !== 'ollama' ? 'missing' : 'none';
    const isMoved = config?.baseUrl && baseUrl && !isSameOrigin(config.baseUrl, baseUrl);
    return isMoved ? 'otherAddress' : 'saved';
  }

  function validateDraft({ isLlmRequired = true } = {}) {
    const hasSavedKey = getKeyStatus() === 'saved';
    const result = parseProviderDraft(kind, draft, { hasSavedKey, isLlmRequired });
    setErrors(result.errors);
    // The keyboard would cover the test result and the model list.
    if (result.settings) Keyboard.dismiss();
    return result.settings;
  }

  return {
    config,
    baseUrl,
    errors,
    connectionTest,
    pickerClient,
    keyStatus: getKeyStatus(),
    closePicker: () => setPickerClient(undefined),

    changeField(field: keyof ProviderDraft, text: string) {
      onChangeDraft({ ...draft, [field]: text });
      setErrors({ ...errors, [field]: undefined });
      connectionTest.resetTest();
    },

    openPicker() {
      const settings = validateDraft({ isLlmRequired: false });
      if (settings) setPickerClient(providers.createClient(settings));
    },

    async testDraft() {
      const settings = validateDraft();
      if (settings) await connectionTest.startTest(providers.createClient(settings));
    },

    async saveDraft() {
      const settings = validateDraft();
      if (!settings) return;
      await runAction(`Couldn't save ${label}`, async () => {
        await providers.saveProvider(settings);
        onChangeDraft(undefined);
        showToast({ tone: 'success', title: `${label} is in use`, detail: settings.model });
      });
    },

    async removeProvider() {
      const isConfirmed = await requestConfirmation({
        title: `Delete the settings of ${label}?`,
        message: 'Its key will be deleted from this device too.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await runAction(`Couldn't delete the settings of ${label}`, async () => {
        await providers.removeProvider(kind);
        onChangeDraft(undefined);
        setErrors({});
        connectionTest.resetTest();
      });
    },
  };
}
