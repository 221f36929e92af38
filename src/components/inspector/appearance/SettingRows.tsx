import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '../../../hooks/useTextScale';
import type { SettingName } from '../../../model/appearance/appearanceSettings';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { createStyleHook } from '../../../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { SelectField } from '../../ui/SelectField';
import { Touchable } from '../../ui/Touchable';
import type { Choice } from './appearanceChoices';
import type { AppearanceControls } from './useAppearance';

export const MIXED_LABEL = 'Mixed';
/** Holds the longest name, so that the controls line up. */
const NAME_WIDTH = 88;

/** A name beside its control. With large text the control moves below the name. */
function SettingRow({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText aria-hidden style={{ minWidth: NAME_WIDTH * useTextScale() }}>
        {label}
      </AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

interface SelectRowProps {
  label: string;
  valueLabel: string;
  leading?: ReactNode;
  getItems(): readonly MenuItem[];
}

export function SelectRow(props: SelectRowProps) {
  const styles = useStyles();
  return (
    <SettingRow label={props.label}>
      <SelectField {...props} style={styles.select} />
    </SettingRow>
  );
}

interface ChoiceRowProps<Name extends SettingName> {
  appearance: AppearanceControls;
  choice: Choice<Name>;
}

/** Nothing when no selected item has the setting. */
export function ChoiceRow<Name extends SettingName>({ appearance, choice }: ChoiceRowProps<Name>) {
  const { name, label, options, formatValue = String } = choice;
  if (!appearance.settingNames.has(name)) return null;
  const isMixed = appearance.mixedNames.has(name);
  const currentValue = appearance.values[name];
  const currentOption = isMixed ? undefined : options.find(([value]) => value === currentValue);
  return (
    <SelectRow
      label={label}
      valueLabel={isMixed ? MIXED_LABEL : (currentOption?.[1] ?? formatValue(currentValue))}
      getItems={() =>
        options.map((option) => ({
          label: option[1],
          isChecked: option === currentOption,
          onPress: () => appearance.changeSettings({ [name]: option[0] }),
        }))
      }
    />
  );
}

function FontStyleToggle({
  appearance,
  name,
}: {
  appearance: AppearanceControls;
  name: 'isBold' | 'isItalic';
}) {
  const styles = useStyles();
  const isOn = appearance.values[name] === true;
  const isBold = name === 'isBold';
  const label = isBold ? 'Bold' : 'Italic';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={appearance.mixedNames.has(name) ? 'mixed' : isOn}
      style={[styles.toggle, isOn && styles.toggleOn]}
      onPress={() => appearance.changeSettings({ [name]: !isOn })}
    >
      <AppText color={isOn ? 'accent' : 'primaryText'} style={isBold ? styles.bold : styles.italic}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Nothing when no selected item has text. */
export function FontStyleRow({ appearance }: { appearance: AppearanceControls }) {
  if (!appearance.settingNames.has('isBold')) return null;
  return (
    <SettingRow label="Text style">
      <FontStyleToggle appearance={appearance} name="isBold" />
      <FontStyleToggle appearance={appearance} name="isItalic" />
    </SettingRow>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  controls: { flexGrow: 1, flexShrink: 1, flexBasis: 150, flexDirection: 'row', gap: SPACING.xs },
  select: { flex: 1 },
  toggle: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
  },
  toggleOn: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  bold: { fontFamily: FONT_FAMILIES.bold },
  // The app ships no italic face, and iOS does not slant a custom font.
  italic: { fontFamily: FONT_FAMILIES.regular, transform: [{ skewX: '-14deg' }] },
}));
