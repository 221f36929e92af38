import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

type CheckState = boolean | 'mixed';

const CHECK_ICONS = {
  true: 'checkmark-circle',
  mixed: 'remove-circle',
  false: 'ellipse-outline',
} as const;

/** For a row that is the checkbox itself. It lines up with a `GroupCheckbox` in another row. */
export function CheckMark({ state }: { state: CheckState }) {
  return (
    <View style={styles.mark}>
      <Icon name={CHECK_ICONS[`${state}`]} size={24} color={state ? 'accent' : 'mutedText'} />
    </View>
  );
}

interface GroupCheckboxProps {
  label: string;
  ids: readonly string[];
  selectedIds: ReadonlySet<string>;
  onToggle(ids: readonly string[]): void;
}

/** Selects or clears all of `ids`, such as the content of a folder. */
export function GroupCheckbox({ label, ids, selectedIds, onToggle }: GroupCheckboxProps) {
  const selectedCount = ids.filter((id) => selectedIds.has(id)).length;
  const state = selectedCount > 0 && (selectedCount === ids.length || 'mixed');
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={state}
      disabled={ids.length === 0}
      style={styles.target}
      onPress={() => onToggle(ids)}
    >
      <CheckMark state={state} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: { width: 28, alignItems: 'center' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
