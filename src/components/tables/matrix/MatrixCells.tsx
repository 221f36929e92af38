import { View } from 'react-native';

import type { MatrixCell } from '../../../analysis/matrices/buildMatrix';
import { ElementTile } from '../../../canvas/ElementTile';
import { RelationshipGlyph } from '../../../canvas/RelationshipGlyph';
import { getElementDisplayName } from '../../../model/queries/queries';
import type { Element } from '../../../model/records';
import { formatCount } from '../../../model/wording/wording';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { createStyleHook } from '../../../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

const GLYPH_WIDTH = 36;
/** Appended to a hex colour. */
const TINT_ALPHA = '14';

interface HeaderProps {
  element: Element;
  total: number;
  /** Leaves the room of the type's tile to the name. */
  isCompact: boolean;
  onPress(): void;
}

function getHeaderLabel({ element, total }: HeaderProps): string {
  return `${getElementDisplayName(element)}, ${formatCount(total, 'relationship')}`;
}

export function RowHeader(props: HeaderProps) {
  const { element, total, isCompact, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={getHeaderLabel(props)}
      style={[styles.rowHeader, total === 0 && styles.unrelated]}
      onPress={onPress}
    >
      {!isCompact && <ElementTile type={element.type} size={28} />}
      <AppText variant={isCompact ? 'label' : 'body'} numberOfLines={2} style={styles.rowName}>
        {getElementDisplayName(element)}
      </AppText>
    </Touchable>
  );
}

export function MatrixColumnHeader(props: HeaderProps) {
  const { element, total, isCompact, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={getHeaderLabel(props)}
      style={[styles.cell, styles.columnHeader, total === 0 && styles.unrelated]}
      onPress={onPress}
    >
      {!isCompact && <ElementTile type={element.type} size={24} />}
      <AppText variant="caption" numberOfLines={isCompact ? 3 : 2} style={styles.columnName}>
        {getElementDisplayName(element)}
      </AppText>
    </Touchable>
  );
}

export function TotalLabel({ isColumnHeader }: { isColumnHeader?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[isColumnHeader ? styles.cell : styles.rowHeader, styles.totalLabel]}>
      <AppText variant="label" color="mutedText">
        Total
      </AppText>
    </View>
  );
}

export function TotalCell({ total }: { total: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, total === 0 && styles.unrelated]}>
      <AppText variant="emphasis" color={total === 0 ? 'warning' : 'primaryText'}>
        {total}
      </AppText>
    </View>
  );
}

interface RelationshipCellProps {
  cell: MatrixCell;
  type: RelationshipType;
  /** "Billing serves Ship order". */
  sentence: string;
  /** Whether the cell's row or column is empty. */
  isUnrelated: boolean;
  onPress?(): void;
}

export function RelationshipCell(props: RelationshipCellProps) {
  const { cell, type, sentence, isUnrelated, onPress } = props;
  const styles = useStyles();
  const style = [styles.cell, isUnrelated && styles.unrelated];
  if (!onPress) return <View style={style} />;
  return (
    <Touchable aria-label={`${sentence}: ${cell ?? 'no'}`} style={style} onPress={onPress}>
      {cell && (
        <View style={[styles.mark, styles[cell]]}>
          <RelationshipGlyph type={type} width={GLYPH_WIDTH} isAccented={cell === 'direct'} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  unrelated: { backgroundColor: `${colors.warning}${TINT_ALPHA}` },
  rowHeader: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  rowName: { flex: 1, lineHeight: 18, fontFamily: FONT_FAMILIES.medium },
  columnHeader: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  columnName: { maxWidth: '100%', textAlign: 'center', fontFamily: FONT_FAMILIES.medium },
  totalLabel: { backgroundColor: colors.insetBackground },
  mark: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  direct: { backgroundColor: colors.accentBackground },
  indirect: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.mutedText },
}));
