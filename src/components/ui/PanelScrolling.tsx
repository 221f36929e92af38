import {
  BottomSheetFlatList,
  BottomSheetScrollView,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { FlatList, ScrollView, type FlatListProps, type ScrollViewProps } from 'react-native';

/** Scrolls both in a docked panel and in a sheet, where the gesture must be shared with the sheet. */
export function PanelScrollView(
  props: ScrollViewProps & { children: ReactNode; ref?: Ref<ScrollView> },
) {
  const Component = useBottomSheetInternal(true)
    ? (BottomSheetScrollView as unknown as typeof ScrollView)
    : ScrollView;
  return <Component keyboardShouldPersistTaps="handled" {...props} />;
}

export function PanelFlatList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  const Component = useBottomSheetInternal(true)
    ? (BottomSheetFlatList as unknown as typeof FlatList)
    : FlatList;
  return <Component keyboardShouldPersistTaps="handled" {...props} />;
}
