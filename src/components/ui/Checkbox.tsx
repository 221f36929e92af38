import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CheckState = boolean | 'mixed';

/** For a row that is the checkbox itself. It lines up with a `GroupCheckbox` in another row. */
export function CheckMark({ state }: { state: CheckState }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, state && styles.checkedBox]}>
      {state && (
        <Icon
          name={state === 'mixed' ? 'remove-sharp' : 'checkmark-sharp'}
          size={16}
          color="accentForeground"
        />
      )}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  state: CheckState;
  isDisabled?: boolean;
  onPress(): void;
}

export function Checkbox({ label, state, isDisabled, onPress }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={state}
      disabled={isDisabled}
      style={useStyles().target}
      onPress={onPress}
    >
      <CheckMark state={state} />
    </Touchable>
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
    <Checkbox
      label={label}
      state={state}
      isDisabled={ids.length === 0}
      onPress={() => onToggle(ids)}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    width: 20,
    height: 20,
    marginHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: colors.mutedText,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
