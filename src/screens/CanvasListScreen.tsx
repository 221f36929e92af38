import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImportHost } from '../components/exchange/ImportHost';
import { useImport } from '../components/exchange/useImport';
import { CanvasCard } from '../components/library/CanvasCard';
import { CardGrid } from '../components/library/CardGrid';
import { formatUpdatedTime } from '../components/library/formatUpdatedTime';
import { TemplateGallery } from '../components/library/TemplateGallery';
import { useCanvasCardActions } from '../components/library/useCanvasCardActions';
import { useExitConfirmation } from '../components/library/useExitConfirmation';
import { useFocusedLibrary } from '../components/library/useFocusedLibrary';
import { useLibraryNotices } from '../components/library/useLibraryNotices';
import { RowImportHost } from '../components/rows/RowImportHost';
import { Brand } from '../components/shell/Brand';
import { Page } from '../components/shell/Page';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Notice } from '../components/ui/Notice';
import { SearchField } from '../components/ui/SearchField';
import { useStores } from '../context/appContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useHasSidebar, useSizeClass } from '../hooks/useSizeClass';
import { createTextMatcher } from '../model/queries/textSearch';
import { SPACING } from '../theme/tokens';

/** Where the search field takes a row of its own, a list this short does without it. */
const MAX_COUNT_WITHOUT_SEARCH = 2;

export function CanvasListScreen() {
  const navigation = useNavigation();
  const library = useFocusedLibrary();
  const startImport = useImport();
  const notices = useLibraryNotices(library);
  const hasSidebar = useHasSidebar();
  const isWide = useSizeClass() === 'wide';
  const insets = useSafeAreaInsets();
  const actions = useCanvasCardActions();
  const [query, setQuery] = useState('');

  // This screen is always mounted, and a tablet can go weeks between two launches.
  const { recentlyDeleted, rowImports } = useStores();
  useAppStateChange(
    (status) => status === 'active' && recentlyDeleted.getState().loadDeletedCanvases(),
  );

  // A search could hide the canvas that was just added.
  const [canvasCount, setCanvasCount] = useState(library.summaries.size);
  if (library.summaries.size !== canvasCount) {
    if (library.summaries.size > canvasCount) setQuery('');
    setCanvasCount(library.summaries.size);
  }

  const summaries = [...library.summaries.values()].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
  const isMatch = createTextMatcher(query);
  useExitConfirmation(
    summaries.some(({ saveStatus }) => saveStatus === 'memoryOnly' || saveStatus === 'failed'),
  );

  const searchField = (
    <SearchField
      placeholder="Search"
      value={query}
      onChangeText={setQuery}
      isOutlined
      style={isWide && styles.headerSearch}
    />
  );
  const hasSearchRow = !isWide && (summaries.length > MAX_COUNT_WITHOUT_SEARCH || query !== '');
  const buttons = (
    <>
      <Button label="Import" icon="download-outline" onPress={startImport} />
      <Button
        label="New canvas"
        icon="add"
        variant="primary"
        onPress={actions.createCanvas}
        style={!hasSidebar && styles.fill}
      />
    </>
  );
  const sidebarActions = (
    <>
      {isWide && searchField}
      {buttons}
    </>
  );
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );

  function renderEmptyState() {
    if (library.status === 'loading') return <LoadingState label="Loading your canvases…" />;
    if (query !== '')
      return (
        <EmptyState
          icon="search-outline"
          title="No canvas matches"
          detail="Check the spelling, or try part of the name."
        />
      );
    if (library.status !== 'ready') return null;
    return (
      <EmptyState
        icon="albums-outline"
        title="No canvases yet"
        detail="Start with an empty canvas, import a colleague's model or pick a template."
      >
        <Button
          label="Create a canvas"
          icon="add"
          variant="tinted"
          onPress={actions.createCanvas}
        />
      </EmptyState>
    );
  }

  return (
    <Page
      name="CanvasList"
      title="Canvases"
      compactHeading={<Brand />}
      actions={hasSidebar ? sidebarActions : settingsButton}
      isScrollable={false}
    >
      <CardGrid
        items={summaries.filter(({ name }) => isMatch(name))}
        renderCard={(summary, { width, now, previewCache }) => (
          <CanvasCard
            summary={summary}
            updatedText={formatUpdatedTime(summary.updatedAt, now)}
            width={width}
            actions={actions}
            previewCache={previewCache}
          />
        )}
        emptyState={renderEmptyState()}
        renderFooter={(cardWidth) =>
          query === '' && library.status !== 'loading' ? (
            <TemplateGallery
              cardWidth={cardWidth}
              onSelect={actions.createFromTemplate}
              onPasteCells={() => rowImports.getState().pasteCells({})}
            />
          ) : null
        }
        header={
          (hasSearchRow || notices.length > 0) && (
            <>
              {notices.map((notice) => (
                <Notice key={notice.title} {...notice} />
              ))}
              {hasSearchRow && searchField}
            </>
          )
        }
      />
      {!hasSidebar && (
        <View style={[styles.bottomBar, { paddingBottom: insets.bottom + SPACING.md }]}>
          {buttons}
        </View>
      )}
      <ImportHost />
      <RowImportHost />
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerSearch: { width: 220 },
  bottomBar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
