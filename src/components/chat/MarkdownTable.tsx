import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useTextScale } from '../../hooks/useTextScale';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { TableBlock } from './markdownBlocks';
import { MarkdownSpans } from './MarkdownSpans';

const CHARACTER_WIDTH = 7.5;
const MIN_COLUMN_WIDTH = 64;
const MAX_COLUMN_WIDTH = 170;

/** Rows are laid out apart from each other, so a column's width is estimated from its longest text. */
function getColumnWidth({ rows }: TableBlock, columnIndex: number): number {
  const lengths = rows.map((cells) =>
    (cells[columnIndex] ?? []).reduce((length, { text }) => length + text.length, 0),
  );
  const width = Math.max(...lengths) * CHARACTER_WIDTH + 2 * SPACING.sm;
  return Math.min(Math.max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}

/** Scrolls sideways when it is wider than the panel. */
export function MarkdownTable({ table }: { table: TableBlock }) {
  const styles = useStyles();
  const textScale = useTextScale();
  const widths = (table.rows[0] ?? []).map((_, index) => getColumnWidth(table, index) * textScale);
  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.fill}>
      <View role="table" style={styles.fill}>
        {table.rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}
          >
            {cells.map((spans, index) => (
              <AppText
                key={index}
                selectable
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                variant={rowIndex === 0 ? 'label' : 'caption'}
                style={[styles.cell, { width: widths[index] }]}
              >
                <MarkdownSpans spans={spans} />
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.md },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.insetBackground },
  body: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm - 2 },
}));
