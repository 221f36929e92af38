import { useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

/** Keeps a row of a ScrollView visible. The rows must be its direct children. */
export function useRowScrolling() {
  const listRef = useRef<ScrollView>(null);
  const listHeightRef = useRef(0);
  const rowLayoutsRef = useRef<LayoutRectangle[]>([]);

  return {
    listRef,
    handleListLayout({ nativeEvent }: LayoutChangeEvent): void {
      listHeightRef.current = nativeEvent.layout.height;
    },
    handleRowLayout(index: number, { nativeEvent }: LayoutChangeEvent): void {
      rowLayoutsRef.current[index] = nativeEvent.layout;
    },
    centerRow(index: number): void {
      const { y = 0, height = 0 } = rowLayoutsRef.current[index] ?? {};
      const offset = Math.max(y + (height - listHeightRef.current) / 2, 0);
      listRef.current?.scrollTo({ y: offset, animated: false });
    },
  };
}
