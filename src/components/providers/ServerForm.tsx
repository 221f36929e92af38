import { StyleSheet } from 'react-native';

import { describePrivacy } from '../../api/providerPrivacy';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { ApiKeyField } from './ApiKeyField';
import { ConnectionNotice } from './ConnectionNotice';
import { FormActions, FormButton } from './FormActions';
import { LlmPickerSheet } from './LlmPickerSheet';
import { ProviderCard } from './ProviderCard';
import { useServerForm, type ServerFormProps } from './useServerForm';

export function ServerForm({ title, ...props }: ServerFormProps & { title: string | undefined }) {
  const { kind, draft } = props;
  const form = useServerForm(props);
  const { baseUrl, config, errors, connectionTest } = form;
  const isSelfHosted = kind === 'ollama';

  return (
    <ProviderCard
      title={title}
      privacy={isSelfHosted && !baseUrl ? undefined : describePrivacy({ kind, baseUrl })}
    >
      {isSelfHosted && (
        <TextField
          label="Base URL"
          placeholder="http://192.168.1.20:11434"
          hint={
            config ? undefined : "Ollama's address. For LM Studio or llama.cpp, end it with /v1."
          }
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.baseUrl}
          error={errors.baseUrl}
          onChangeText={(text) => form.changeField('baseUrl', text)}
        />
      )}
      <ApiKeyField
        label={isSelfHosted ? 'API key (optional)' : 'API key'}
        keyStatus={form.keyStatus}
        value={draft.apiKey}
        error={errors.apiKey}
        onChangeText={(text) => form.changeField('apiKey', text)}
      />
      <TextField
        label="Model"
        placeholder="Type a name, or choose from the list"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.model}
        error={errors.model}
        onChangeText={(text) => form.changeField('model', text)}
        trailing={
          <IconButton
            icon="chevron-down"
            color="mutedText"
            label="List models"
            onPress={form.openPicker}
          />
        }
      />
      <ConnectionNotice state={connectionTest.state} onStop={connectionTest.resetTest} />
      <FormActions>
        {config && (
          <IconButton
            icon="trash-outline"
            label="Delete settings"
            color="mutedText"
            style={styles.removeButton}
            onPress={form.removeProvider}
          />
        )}
        <FormButton
          label="Test connection"
          icon="pulse-outline"
          isBusy={connectionTest.state.status === 'testing'}
          onPress={form.testDraft}
        />
        <FormButton
          variant="primary"
          label={config && !config.active ? 'Use' : 'Save'}
          onPress={form.saveDraft}
        />
      </FormActions>
      {form.pickerClient && (
        <LlmPickerSheet
          client={form.pickerClient}
          selectedLlm={draft.model.trim()}
          onClose={form.closePicker}
          onSelect={(model) => {
            form.changeField('model', model);
            form.closePicker();
          }}
        />
      )}
    </ProviderCard>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: 'auto', marginLeft: -SPACING.sm },
});
