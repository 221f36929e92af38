import { StyleSheet } from 'react-native';

import type { ResolvedColumn } from '../../../analysis/tables/buildTable';
import { isSameColumn } from '../../../analysis/tables/queryEditing';
import { useAnchor } from '../../../hooks/useAnchor';
import { useFeedback } from '../../../hooks/useFeedback';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { isRightAligned } from './columnLayout';
import type { ColumnMenus } from './useColumnMenus';

function HeaderButton({ getItems, style, ...props }: TouchableProps & { getItems(): MenuItem[] }) {
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  return (
    <Touchable
      ref={anchorRef}
      style={[styles.header, style]}
      onPress={async () => showMenu({ anchor: await measureAnchor(), items: getItems() })}
      {...props}
    />
  );
}

export function ColumnHeader({ column, menus }: { column: ResolvedColumn; menus: ColumnMenus }) {
  const { definition, title } = column;
  const { sortOrder } = menus;
  const isSorted = isSameColumn(definition, sortOrder.column);
  const direction = sortOrder.isDescending ? 'descending' : 'ascending';
  return (
    <HeaderButton
      aria-label={isSorted ? `${title} column, sorted ${direction}` : `${title} column`}
      style={isRightAligned(column) && styles.rightAligned}
      getItems={() => menus.getHeaderItems(definition)}
    >
      <AppText variant="label" color="mutedText" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {isSorted && (
        <Icon
          name={sortOrder.isDescending ? 'arrow-down' : 'arrow-up'}
          size={14}
          color="mutedText"
        />
      )}
      {menus.isFiltered(definition) && <Icon name="funnel" size={12} color="accent" />}
    </HeaderButton>
  );
}

export function AddColumnHeader({ menus }: { menus: ColumnMenus }) {
  return (
    <HeaderButton aria-label="Add column" getItems={menus.getColumnItems}>
      <Icon name="add" size={16} color="accent" />
      <AppText variant="label" color="accent">
        Column
      </AppText>
    </HeaderButton>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  rightAligned: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
