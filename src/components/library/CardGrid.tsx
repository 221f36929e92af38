import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useHasSidebar } from '../../hooks/useSizeClass';
import { SPACING } from '../../theme/tokens';
import { usePageMetrics } from '../shell/Page';
import type { PreviewCache } from './CanvasPreview';

const MIN_CARD_WIDTH = 236;
const CARD_GAP = SPACING.lg;

export interface CardContext {
  width: number;
  now: number;
  previewCache: PreviewCache;
}

interface CardGridProps<Item> {
  items: readonly Item[];
  renderCard(item: Item, context: CardContext): ReactElement;
  header: ReactNode;
  emptyState: ReactElement | null;
  renderFooter?(cardWidth: number): ReactElement | null;
}

/** The cards of a page, in as many columns as fit. */
export function CardGrid<Item extends { id: string }>({
  items,
  renderCard,
  header,
  emptyState,
  renderFooter,
}: CardGridProps<Item>) {
  const { padding, contentWidth } = usePageMetrics();
  const hasSidebar = useHasSidebar();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const listRef = useRef<FlatList<Item>>(null);
  const [previewCache] = useState<PreviewCache>(() => new Map());
  const columnCount = Math.max(
    Math.floor((contentWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)),
    1,
  );
  const width = Math.floor((contentWidth - (columnCount - 1) * CARD_GAP) / columnCount);

  // A canvas that was just created, duplicated, renamed or edited becomes the first.
  const firstId = items[0]?.id;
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
      data={items}
      extraData={now}
      renderItem={({ item }) => renderCard(item, { width, now, previewCache })}
      ListHeaderComponent={header ? <>{header}</> : null}
      ListHeaderComponentStyle={styles.gap}
      ListEmptyComponent={emptyState}
      ListFooterComponent={renderFooter?.(width)}
    />
  );
}

const styles = StyleSheet.create({ gap: { gap: CARD_GAP } });
