import { useRef } from 'react';
import type { FlatListProps, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { useWorkspace } from './workspaceContext';

interface RestoringListProps<Item> extends FlatListProps<Item> {
  /** The key of the scroll offset in the workspace's `panelStates`. */
  stateKey: string;
}

/**
 * A panel's list that opens at the offset at which it was closed. It is not a PanelFlatList, because
 * a sheet resets that list's offset while it slides in.
 */
export function RestoringList<Item>({ stateKey, ...props }: RestoringListProps<Item>) {
  const { panelStates } = useWorkspace().getInitialState();
  const listRef = useRef<FlatList<Item>>(null);
  const pendingOffset = useRef(Number(panelStates.get(stateKey) ?? 0));

  // Rows render in batches, so the offset can be out of range until several have.
  function restoreOffset(): void {
    if (pendingOffset.current > 0)
      listRef.current?.scrollToOffset({ offset: pendingOffset.current, animated: false });
  }

  function storeOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    if (Math.ceil(offset) >= pendingOffset.current) pendingOffset.current = 0;
    if (pendingOffset.current === 0) panelStates.set(stateKey, offset);
  }

  return (
    <FlatList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={storeOffset}
      onLayout={restoreOffset}
      onContentSizeChange={restoreOffset}
      onTouchStart={() => (pendingOffset.current = 0)}
      {...props}
    />
  );
}
