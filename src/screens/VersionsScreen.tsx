import type { StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { HeaderBar } from '../components/editor/bars/HeaderBar';
import { HeaderTitle } from '../components/editor/bars/HeaderTitle';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { useVersionList } from '../components/versions/useVersionList';
import { VERSION_COLUMN_WIDTH, VersionList } from '../components/versions/VersionList';
import { VERSION_NAME_REQUEST } from '../components/versions/versionNameRequest';
import { useStores } from '../context/appContext';
import { useFeedback } from '../hooks/useFeedback';
import { useTier } from '../hooks/useTier';
import type { RouteParameters } from '../navigation/routes';
import { createStyleHook } from '../theme/theme';
import { SPACING } from '../theme/tokens';

export function VersionsScreen({
  route,
  navigation,
}: StackScreenProps<RouteParameters, 'Versions'>) {
  const styles = useStyles();
  const { canvasId } = route.params;
  const { library } = useStores();
  const { requestText, showToast, openUpgrade } = useFeedback();
  const canvasName = useStore(library, (state) => state.summaries.get(canvasId)?.name);
  const isFree = useTier() === 'free';
  const [list, reloadList] = useVersionList(canvasId);
  const [isSaving, setIsSaving] = useState(false);

  async function saveNamedVersion(name: string): Promise<void> {
    setIsSaving(true);
    const isSaved = await library.getState().saveVersion(canvasId, { kind: 'named', name });
    await reloadList();
    setIsSaving(false);
    if (isSaved) return;
    showToast({
      tone: 'error',
      title: "Couldn't save the version",
      detail: 'Free some storage on this device, then try again.',
      action: { label: 'Retry', onPress: () => void saveNamedVersion(name) },
    });
  }

  async function requestNamedVersion(): Promise<void> {
    if (isFree) return openUpgrade();
    const name = await requestText(VERSION_NAME_REQUEST);
    if (name !== undefined) await saveNamedVersion(name);
  }

  function renderEmptyState() {
    if (list.status === 'loading') return <LoadingState label="Loading versions" />;
    if (list.status === 'unreadable')
      return (
        <EmptyState
          icon="alert-circle-outline"
          isError
          title="The versions can't be read"
          detail="Lintel couldn't read its storage, and has changed nothing."
        >
          <Button label="Retry" variant="tinted" onPress={reloadList} />
        </EmptyState>
      );
    return (
      <EmptyState
        icon="time-outline"
        title="No versions yet"
        detail="Lintel saves one every ten minutes while you edit, at an import or export, and before a large change. You can also save one now."
      />
    );
  }

  return (
    <View style={styles.screen}>
      <HeaderBar title={<HeaderTitle title={canvasName} detail="Versions" />} />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
        {list.status === 'ready' && list.versions.length > 0 ? (
          <VersionList
            versions={list.versions}
            onOpen={(version) => navigation.navigate('Version', { canvasId, version })}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.emptyState}>{renderEmptyState()}</ScrollView>
        )}
        <View style={styles.footer}>
          <Button
            label="Save a named version"
            icon="bookmark-outline"
            variant="primary"
            isBusy={isSaving}
            onPress={requestNamedVersion}
          />
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  emptyState: { flexGrow: 1 },
  footer: {
    width: '100%',
    maxWidth: VERSION_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
