import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { DOWNLOAD_URL_SCHEMA } from '../../api/address';
import { describePrivacy } from '../../api/providerPrivacy';
import { useStores } from '../../context/appContext';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { TextField } from '../ui/TextField';
import { ConnectionNotice } from './ConnectionNotice';
import { DeviceLlmRow } from './DeviceLlmRow';
import { FormActions, FormButton } from './FormActions';
import { LlmLoadProgress } from './LlmLoadProgress';
import { ProviderCard } from './ProviderCard';
import { useConnectionTest } from './useConnectionTest';
import { useStorageAction } from './useStorageAction';

interface DeviceLlmsPanelProps {
  title: string | undefined;
  downloadUrl: string;
  onChangeDownloadUrl(text: string): void;
}

function LlmTest({ llmId }: { llmId: string }) {
  const { createClient } = useStores().deviceLlms.getState();
  const { state, startTest, resetTest } = useConnectionTest();
  return (
    <>
      <LlmLoadProgress />
      <ConnectionNotice state={state} onStop={resetTest} />
      <Button
        label="Test the model in use"
        icon="pulse-outline"
        isBusy={state.status === 'testing'}
        onPress={() => startTest(createClient(llmId))}
      />
    </>
  );
}

export function DeviceLlmsPanel({ title, downloadUrl, onChangeDownloadUrl }: DeviceLlmsPanelProps) {
  const { providers, deviceLlms } = useStores();
  const { llms, addLlmFromUrl, addLlmFromFile } = useStore(deviceLlms);
  const activeLlmId = useStore(
    providers,
    ({ configs }) => configs.find(({ kind, active }) => active && kind === 'onDevice')?.model,
  );
  const runAction = useStorageAction();
  const [urlError, setUrlError] = useState<string>();
  const activeLlm = llms.find(({ id, status }) => id === activeLlmId && status === 'ready');

  function startDownload() {
    const { data: url, error } = DOWNLOAD_URL_SCHEMA.safeParse(downloadUrl);
    setUrlError(error?.issues[0]?.message);
    if (!url) return;
    Keyboard.dismiss();
    onChangeDownloadUrl('');
    void addLlmFromUrl(url);
  }

  return (
    <ProviderCard title={title} privacy={describePrivacy({ kind: 'onDevice' })}>
      <RowGroup>
        {llms.length === 0 && (
          <EmptyState
            icon="cube-outline"
            title="No models yet"
            detail="Add a chat model in GGUF format. Choose one that is well under half of this device's memory."
          />
        )}
        {llms.map((llm) => (
          <DeviceLlmRow key={llm.id} llm={llm} isActive={llm === activeLlm} />
        ))}
      </RowGroup>
      {activeLlm && <LlmTest key={activeLlm.id} llmId={activeLlm.id} />}
      <TextField
        label="Model address"
        placeholder="https://…/model.gguf"
        hint="Models are large. Use Wi-Fi, and keep Lintel open."
        inputMode="url"
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
        value={downloadUrl}
        error={urlError}
        onSubmitEditing={startDownload}
        onChangeText={(text) => {
          onChangeDownloadUrl(text);
          setUrlError(undefined);
        }}
      />
      <FormActions>
        <FormButton
          label="Choose file"
          icon="document-outline"
          onPress={() => runAction("Couldn't open the file", addLlmFromFile)}
        />
        <FormButton
          variant="primary"
          label="Download"
          icon="download-outline"
          onPress={startDownload}
        />
      </FormActions>
    </ProviderCard>
  );
}
