import { View } from 'react-native';

import type { ResolvedColumn } from '../../../analysis/tables/buildTable';
import { formatCellText, getCellStage } from '../../../analysis/tables/cellFormat';
import type { LifecycleStage } from '../../../analysis/values/lifecycle';
import { createStyleHook, useColors } from '../../../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../../theme/tokens';
import { AppText, type ColorName } from '../../ui/AppText';

const STAGE_COLORS: Record<LifecycleStage, ColorName> = {
  planned: 'selectionStroke',
  active: 'success',
  phasingOut: 'warning',
  retired: 'error',
};
/** Appended to a hex colour. */
const TINT_ALPHA = '22';

/** A cell's text, or a coloured pill for a lifecycle word. */
export function CellValue({ column, text }: { column: ResolvedColumn; text: string }) {
  const styles = useStyles();
  const colors = useColors();
  const stage = getCellStage(column, text);
  if (!stage)
    return (
      <AppText
        numberOfLines={column.parser.kind === 'text' ? 2 : 1}
        style={[styles.text, column.definition.kind === 'name' && styles.name]}
      >
        {formatCellText(column, text)}
      </AppText>
    );
  const color = colors[STAGE_COLORS[stage]];
  return (
    <View style={[styles.pill, { backgroundColor: `${color}${TINT_ALPHA}` }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="caption" numberOfLines={1} style={styles.pillText}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  text: { flexShrink: 1, lineHeight: 18 },
  name: { fontFamily: FONT_FAMILIES.medium },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
  pillText: { flexShrink: 1, fontFamily: FONT_FAMILIES.semibold },
}));
