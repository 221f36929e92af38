import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, type FlatList, type FlatListProps, type ViewToken } from 'react-native';

import { SPACING } from '../../../theme/tokens';
import { PanelFlatList } from '../../ui/PanelScrolling';
import { useTreeRowHeight } from './TreeRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };

interface RowListProps<Row> extends Omit<FlatListProps<Row>, 'data'> {
  rows: readonly Row[];
  /** The list scrolls to this row when it opens and when the key changes. */
  focusedKey?: string;
  /** A change of it scrolls to the top, or to the focused row once it is blank. */
  query?: string;
}

/** A virtualized list of `TreeRow`s. */
export function RowList<Row extends { key: string }>({
  rows,
  focusedKey,
  query = '',
  ...props
}: RowListProps<Row>) {
  const rowHeight = useTreeRowHeight();
  const listRef = useRef<FlatList<Row>>(null);
  const visibleKeys = useRef<readonly string[]>([]);
  const pendingKey = useRef<string>(undefined);
  const [listHeight, setListHeight] = useState(0);
  // FlatList throws when this callback changes.
  const [storeVisibleKeys] = useState(() => ({ viewableItems }: { viewableItems: ViewToken[] }) => {
    visibleKeys.current = viewableItems.map(({ key }) => key);
  });

  // The row of a new record arrives after its key, because the rows follow a deferred model.
  const scrollToPendingRow = useEffectEvent(() => {
    const key = pendingKey.current;
    const index = key === undefined ? -1 : rows.findIndex((row) => row.key === key);
    if (key === undefined || index < 0) return;
    pendingKey.current = undefined;
    if (!visibleKeys.current.includes(key))
      listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  });
  useEffect(() => {
    visibleKeys.current = [];
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  useEffect(() => {
    pendingKey.current = query === '' && listHeight > 0 ? focusedKey : undefined;
    scrollToPendingRow();
  }, [focusedKey, listHeight, query]);
  useEffect(() => scrollToPendingRow(), [rows]);

  return (
    <PanelFlatList
      ref={listRef}
      data={rows}
      getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
      initialNumToRender={16}
      windowSize={3}
      contentContainerStyle={styles.content}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={storeVisibleKeys}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
