import { memo, useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';

import type { Bounds } from '../../../geometry/bounds';
import { createStyleHook } from '../../../theme/theme';
import { getOffsets } from './gridWindow';
import { useGridAxis } from './useGridAxis';

type CellRenderer = (rowIndex: number, columnIndex: number) => ReactNode;

/** A column that stays in place while the others scroll sideways. */
interface FixedColumn {
  width: number;
  header: ReactNode;
  renderCell(rowIndex: number): ReactNode;
}

interface GridProps {
  /** One per row. A row keeps its components, and so its input's focus, when it moves. */
  rowKeys: readonly string[];
  rowHeight: number;
  headerHeight: number;
  columnWidths: readonly number[];
  leadingColumn: FixedColumn;
  trailingColumn?: FixedColumn;
  renderHeader(columnIndex: number): ReactNode;
  renderCell: CellRenderer;
  /** Each is kept in sight when it changes, and when the keyboard shrinks the grid. */
  focusedRowIndex?: number;
  focusedColumnIndex?: number;
}

interface SlotProps extends Bounds {
  render: CellRenderer;
  rowIndex: number;
  columnIndex: number;
}

/** Memoised, so that scrolling renders only the cells that come into sight. */
const Slot = memo(function Slot({ render, rowIndex, columnIndex, x, y, ...size }: SlotProps) {
  return (
    <View style={[useStyles().slot, size, { left: x, top: y }]}>
      {render(rowIndex, columnIndex)}
    </View>
  );
});

/** Scrolls both ways under fixed headers, and renders only the cells that are in sight. */
export function Grid(props: GridProps) {
  const { rowKeys, rowHeight, headerHeight, columnWidths, leadingColumn, trailingColumn } = props;
  const { focusedRowIndex, focusedColumnIndex } = props;
  const styles = useStyles();
  const rowOffsets = useMemo(() => getOffsets(rowKeys.map(() => rowHeight)), [rowKeys, rowHeight]);
  const columnOffsets = useMemo(() => getOffsets(columnWidths), [columnWidths]);
  const rows = useGridAxis(rowOffsets);
  const columns = useGridAxis(columnOffsets);
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useScrollOffset(horizontalRef);
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const revealFocus = useEffectEvent(() => {
    if (focusedRowIndex !== undefined)
      verticalRef.current?.scrollTo({ y: rows.getRevealOffset(focusedRowIndex) });
    if (focusedColumnIndex !== undefined)
      horizontalRef.current?.scrollTo({ x: columns.getRevealOffset(focusedColumnIndex) });
  });
  useEffect(() => revealFocus(), [focusedRowIndex, focusedColumnIndex, rows.viewportSize]);

  const getRowBounds = (index: number) => ({ y: index * rowHeight, height: rowHeight });
  const getColumnBounds = (index: number) => ({
    x: columnOffsets[index] ?? 0,
    width: columnWidths[index] ?? 0,
  });
  const renderFixedColumn = ({ width, renderCell }: FixedColumn) => (
    <View style={{ width }}>
      {rows.indexes.map((rowIndex) => (
        <Slot
          key={rowKeys[rowIndex]}
          {...{ render: renderCell, rowIndex, columnIndex: 0, x: 0, width }}
          {...getRowBounds(rowIndex)}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.grid}>
      <View style={[styles.header, { height: headerHeight }]}>
        <View style={{ width: leadingColumn.width }}>{leadingColumn.header}</View>
        <View style={styles.scrollingHeaders}>
          <Animated.View style={[styles.fill, { width: columns.contentSize }, headerStyle]}>
            {columns.indexes.map((index) => {
              const { x, width } = getColumnBounds(index);
              return (
                <View key={index} style={[styles.headerSlot, { left: x, width }]}>
                  {props.renderHeader(index)}
                </View>
              );
            })}
          </Animated.View>
        </View>
        {trailingColumn && (
          <View style={{ width: trailingColumn.width }}>{trailingColumn.header}</View>
        )}
      </View>
      <ScrollView
        ref={verticalRef}
        style={styles.body}
        contentContainerStyle={[styles.content, { height: rows.contentSize }]}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => rows.setViewportSize(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => rows.setScrollOffset(nativeEvent.contentOffset.y)}
      >
        {renderFixedColumn(leadingColumn)}
        <Animated.ScrollView
          ref={horizontalRef}
          horizontal
          bounces={false}
          style={styles.fill}
          contentContainerStyle={{ width: columns.contentSize }}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onLayout={({ nativeEvent }) => columns.setViewportSize(nativeEvent.layout.width)}
          onScroll={({ nativeEvent }) => columns.setScrollOffset(nativeEvent.contentOffset.x)}
        >
          {rows.indexes.flatMap((rowIndex) =>
            columns.indexes.map((columnIndex) => (
              <Slot
                key={`${rowKeys[rowIndex]} ${columnIndex}`}
                {...{ render: props.renderCell, rowIndex, columnIndex }}
                {...getRowBounds(rowIndex)}
                {...getColumnBounds(columnIndex)}
              />
            )),
          )}
        </Animated.ScrollView>
        {trailingColumn && renderFixedColumn(trailingColumn)}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    backgroundColor: colors.insetBackground,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  scrollingHeaders: { flex: 1, overflow: 'hidden' },
  headerSlot: { position: 'absolute', top: 0, bottom: 0 },
  body: { flexGrow: 0 },
  content: { flexDirection: 'row' },
  fill: { flex: 1 },
  slot: { position: 'absolute', borderBottomWidth: 1, borderColor: colors.border },
}));
