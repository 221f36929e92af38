import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 50;

interface InspectorRowProps {
  /** Read by screen readers. */
  label: string;
  /** Without it the row is plain text. */
  onPress?(): void;
  /** A control of its own at the end of the row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function InspectorRow({ label, onPress, accessory, children }: InspectorRowProps) {
  const styles = useStyles();
  const style = [styles.row, styles.text];
  return (
    <View style={styles.divided}>
      {onPress ? (
        <Touchable aria-label={label} style={style} onPress={onPress}>
          {children}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={style}>
          {children}
        </View>
      )}
      {accessory}
    </View>
  );
}

interface ActionRowProps {
  ref?: Ref<View>;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

export function ActionRow({ ref, label, icon, isDestructive, onPress }: ActionRowProps) {
  const styles = useStyles();
  const color = isDestructive ? 'error' : 'accent';
  return (
    <Touchable ref={ref} aria-label={label} style={styles.row} onPress={onPress}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="emphasis" color={color} style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface RowSectionProps<Item> {
  title: string;
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem(item: Item, index: number): ReactNode;
  emptyText?: string;
  /** Actions after the rows. */
  children?: ReactNode;
}

/** A titled list that shows its first rows and reveals the rest on request. */
export function RowSection<Item>({
  title,
  items,
  renderItem,
  emptyText,
  children,
}: RowSectionProps<Item>) {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  if (items.length === 0 && !emptyText && !children) return null;
  return (
    <View>
      <AppText role="heading" variant="label" color="mutedText">
        {title}
      </AppText>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length === 0 && !!emptyText && (
        <AppText color="mutedText" style={styles.emptyText}>
          {emptyText}
        </AppText>
      )}
      {hiddenCount > 0 && (
        <ActionRow
          icon="chevron-down"
          label={`Show ${Math.min(hiddenCount, ROW_COUNT_INCREMENT)} more`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
  },
  divided: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
  emptyText: { paddingTop: SPACING.sm },
}));
