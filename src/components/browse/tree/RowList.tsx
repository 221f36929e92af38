import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { SPACING } from '../../../theme/tokens';
import { useWorkspace } from '../../editor/workspace/workspaceContext';
import { useTreeRowHeight } from './TreeRow';

/** The share of the list's height above a row that it scrolls to. */
const FOCUS_POSITION = 0.3;

interface RowListProps<Row> extends Omit<FlatListProps<Row>, 'data'> {
  rows: readonly Row[];
  /** The list brings this row into sight when it opens and when the key changes. */
  focusedKey?: string;
  /** A change of it scrolls to the top, and then to the focused row if it is blank. */
  query?: string;
  /** With a key in the workspace's `panelStates`, the list opens at the offset at which it closed. */
  offsetKey?: string;
}

/** A virtualized list of `TreeRow`s. It is not a PanelFlatList, whose offset a sheet resets while it slides in. */
export function RowList<Row extends { key: string }>({
  rows,
  focusedKey,
  query = '',
  offsetKey,
  ...props
}: RowListProps<Row>) {
  const { panelStates } = useWorkspace().getInitialState();
  const rowHeight = useTreeRowHeight();
  const listRef = useRef<FlatList<Row>>(null);
  const position = useRef({
    query,
    offset: Number((offsetKey && panelStates.get(offsetKey)) ?? 0),
  });
  const pendingKey = useRef<string>(undefined);
  const [listHeight, setListHeight] = useState(0);
  const isMeasured = listHeight > 0;

  function storeOffset(offset: number): void {
    position.current = { query, offset };
    if (offsetKey) panelStates.set(offsetKey, offset);
  }

  function scrollTo(offset: number): void {
    storeOffset(offset);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  const restoreOffset = useEffectEvent(() =>
    scrollTo(position.current.query === query ? position.current.offset : 0),
  );

  // The row of a new record arrives after its key, because the rows follow a deferred model.
  const revealPendingRow = useEffectEvent(() => {
    const index = pendingKey.current ? rows.findIndex(({ key }) => key === pendingKey.current) : -1;
    if (index < 0) return;
    pendingKey.current = undefined;
    const top = index * rowHeight;
    const { offset } = position.current;
    if (top >= offset && top + rowHeight <= offset + listHeight) return;
    const maxOffset = rows.length * rowHeight + SPACING.lg - listHeight;
    scrollTo(Math.max(Math.min(top - listHeight * FOCUS_POSITION, maxOffset), 0));
  });

  useEffect(() => {
    if (isMeasured) restoreOffset();
  }, [isMeasured, query]);
  useEffect(() => {
    pendingKey.current = isMeasured && query === '' ? focusedKey : undefined;
    revealPendingRow();
  }, [isMeasured, focusedKey, query]);
  useEffect(() => revealPendingRow(), [rows]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
      initialNumToRender={16}
      windowSize={3}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => storeOffset(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
