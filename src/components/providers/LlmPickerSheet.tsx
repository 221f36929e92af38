import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LlmListResult, ServerClient } from '../../api/serverClient';
import { createTextMatcher } from '../../model/queries/textSearch';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PanelFlatList } from '../ui/PanelScrolling';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { describeSetupFailure } from './providerWording';

const SHEET_HEIGHTS = ['65%'];

interface LlmListProps {
  client: ServerClient;
  selectedLlm: string;
  onSelect(model: string): void;
}

function LlmList({ client, selectedLlm, onSelect }: LlmListProps) {
  const [result, setResult] = useState<LlmListResult>();
  const [query, setQuery] = useState('');

  useEffect(() => {
    if (result) return;
    const controller = new AbortController();
    void client.listLlms(controller.signal).then((loaded) => {
      if (!controller.signal.aborted) setResult(loaded);
    });
    return () => controller.abort();
  }, [client, result]);

  const retryButton = <Button label="Retry" onPress={() => setResult(undefined)} />;
  if (!result) return <LoadingState label="Loading models…" />;
  if (!result.isOk) {
    return (
      <EmptyState icon="alert-circle-outline" isError {...describeSetupFailure(result.failure)}>
        {retryButton}
      </EmptyState>
    );
  }
  if (result.models.length === 0) {
    return (
      <EmptyState icon="cube-outline" title="No models" detail="Install one on the server first.">
        {retryButton}
      </EmptyState>
    );
  }

  const matchesQuery = createTextMatcher(query);
  return (
    <>
      <SearchField
        placeholder="Search models"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <PanelFlatList
        data={result.models.filter((model) => matchesQuery(model))}
        keyExtractor={(model) => model}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No match"
            detail="You can also type any name in the Model field."
          />
        }
        renderItem={({ item: model }) => (
          <ListRow
            title={model}
            lineCount={0}
            isSelected={model === selectedLlm}
            trailing={model === selectedLlm && <Icon name="checkmark" color="accent" />}
            style={styles.row}
            onPress={() => onSelect(model)}
          />
        )}
      />
    </>
  );
}

export function LlmPickerSheet({ onClose, ...props }: LlmListProps & { onClose(): void }) {
  return (
    <Sheet title="Choose a model" heights={SHEET_HEIGHTS} onClose={onClose}>
      <LlmList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg },
});
