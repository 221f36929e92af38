import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasSidebar } from '../../hooks/useSizeClass';
import type { CanvasSummary } from '../../stores/library/canvasSession';
import { SPACING } from '../../theme/tokens';
import { usePageMetrics } from '../shell/Page';
import { CanvasCard } from './CanvasCard';
import type { PreviewCache } from './CanvasPreview';
import { formatUpdatedTime } from './formatUpdatedTime';
import { TemplateGallery } from './TemplateGallery';
import type { CanvasActions } from './useCanvasActions';

const MIN_CARD_WIDTH = 236;
const CARD_GAP = SPACING.lg;
const CLOCK_INTERVAL_MS = 30_000;

function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

interface CanvasGridProps {
  summaries: readonly CanvasSummary[];
  actions: CanvasActions;
  header: ReactNode;
  emptyState: ReactElement | null;
  hasTemplates: boolean;
}

export function CanvasGrid({
  summaries,
  actions,
  header,
  emptyState,
  hasTemplates,
}: CanvasGridProps) {
  const { padding, contentWidth } = usePageMetrics();
  const hasSidebar = useHasSidebar();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const listRef = useRef<FlatList<CanvasSummary>>(null);
  const [previewCache] = useState<PreviewCache>(() => new Map());
  const columnCount = Math.max(
    Math.floor((contentWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)),
    1,
  );
  const cardWidth = Math.floor((contentWidth - (columnCount - 1) * CARD_GAP) / columnCount);

  // A canvas that was just created, duplicated, renamed or edited becomes the first.
  const firstId = summaries[0]?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstId]);

  return (
    <FlatList
      ref={listRef}
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.gap : undefined}
      contentContainerStyle={[
        styles.gap,
        { padding, paddingTop: hasSidebar ? 0 : padding, paddingBottom: padding + insets.bottom },
      ]}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={5}
      data={summaries}
      extraData={now}
      renderItem={({ item }) => (
        <CanvasCard
          summary={item}
          updatedText={formatUpdatedTime(item.updatedAt, now)}
          width={cardWidth}
          actions={actions}
          previewCache={previewCache}
        />
      )}
      ListHeaderComponent={header ? <>{header}</> : null}
      ListHeaderComponentStyle={styles.gap}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        hasTemplates ? (
          <TemplateGallery cardWidth={cardWidth} onSelect={actions.createFromTemplate} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ gap: { gap: CARD_GAP } });
