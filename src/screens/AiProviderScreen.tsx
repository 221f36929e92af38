import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PROVIDER_LABELS } from '../api/providerCatalog';
import { DeviceLlmsPanel } from '../components/providers/DeviceLlmsPanel';
import { ProviderList } from '../components/providers/ProviderList';
import { ServerForm } from '../components/providers/ServerForm';
import { useProviderDrafts } from '../components/providers/useProviderDrafts';
import { Page, usePageMetrics } from '../components/shell/Page';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { useStores } from '../context/appContext';
import { useFeedback } from '../hooks/useFeedback';
import { useTier } from '../hooks/useTier';
import type { ProviderKind } from '../services/providerConfig';
import { SPACING, TEXT_STYLES } from '../theme/tokens';

const SUBTITLE =
  "Prompts go only to the provider you choose. Keys stay in this device's secure store.";
const MIN_SPLIT_WIDTH = 700;
const LIST_WIDTH = 300;
const MAX_DETAIL_WIDTH = 680;

export function AiProviderScreen() {
  const { status, configs, loadProviders } = useStore(useStores().providers);
  const { openUpgrade } = useFeedback();
  const tier = useTier();
  const drafts = useProviderDrafts();
  const isSplit = usePageMetrics().contentWidth >= MIN_SPLIT_WIDTH;
  const [openedKind, setOpenedKind] = useState<ProviderKind>();
  // Saving or removing a provider changes the active one, which must not change the form on screen.
  const [initialKind] = useState(configs.find(({ active }) => active)?.kind ?? 'openai');

  const shownKind = openedKind ?? (isSplit ? initialKind : undefined);
  const pageKind = isSplit ? undefined : openedKind;

  function renderDetail(kind: ProviderKind) {
    const title = isSplit ? PROVIDER_LABELS[kind] : undefined;
    return kind === 'onDevice' ? (
      <DeviceLlmsPanel
        title={title}
        downloadUrl={drafts.downloadUrl}
        onChangeDownloadUrl={drafts.setDownloadUrl}
      />
    ) : (
      <ServerForm
        key={kind}
        kind={kind}
        title={title}
        draft={drafts.getDraft(kind)}
        onChangeDraft={(draft) => drafts.setDraft(kind, draft)}
      />
    );
  }

  return (
    <Page
      name="AiProvider"
      title={pageKind ? PROVIDER_LABELS[pageKind] : 'AI provider'}
      subtitle={pageKind ? undefined : SUBTITLE}
      onBack={pageKind && (() => setOpenedKind(undefined))}
    >
      {tier === 'free' && (
        <Notice
          tone="info"
          icon="lock-closed-outline"
          title="AI agents need Pro"
          detail="You can set up and test a provider now."
          action={{ label: 'See Pro', onPress: openUpgrade }}
        />
      )}
      {status === 'loading' && <LoadingState label="Loading providers…" />}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          isError
          title="Couldn't read your providers"
          detail="Nothing has been changed."
        >
          <Button label="Retry" onPress={loadProviders} />
        </EmptyState>
      )}
      {status === 'ready' && (
        <View style={isSplit && styles.split}>
          {!pageKind && (
            <View style={[styles.list, isSplit && styles.splitList]}>
              <ProviderList
                selectedKind={shownKind}
                unsavedKinds={drafts.unsavedKinds}
                onSelect={setOpenedKind}
              />
            </View>
          )}
          {shownKind && (
            <View style={isSplit && styles.splitDetail}>{renderDetail(shownKind)}</View>
          )}
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg + SPACING.xs },
  list: { gap: SPACING.lg },
  splitList: { width: LIST_WIDTH },
  // The margin aligns the card with the list's first group, below its heading.
  splitDetail: {
    flex: 1,
    maxWidth: MAX_DETAIL_WIDTH,
    marginTop: TEXT_STYLES.label.lineHeight + SPACING.sm,
  },
});
