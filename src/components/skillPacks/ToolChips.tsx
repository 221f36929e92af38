import { View } from 'react-native';

import { toggleTool } from '../../agents/skillPackDraft';
import { TOOL_NAMES, type ToolName } from '../../agents/tools/toolNames';
import { TOOLS } from '../../agents/tools/toolRegistry';
import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ToolList({ tools }: { tools: readonly ToolName[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {tools.map((name) => (
        <View key={name} style={styles.chip}>
          <Icon
            name={TOOLS[name].isEditing ? 'pencil-outline' : 'eye-outline'}
            size={14}
            color="mutedText"
          />
          <AppText variant="caption">{TOOLS[name].label}</AppText>
        </View>
      ))}
    </View>
  );
}

interface ToolPickerProps {
  tools: readonly ToolName[];
  onChange(tools: ToolName[]): void;
}

export function ToolPicker({ tools, onChange }: ToolPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      {TOOL_NAMES.map((name) => {
        const isChecked = tools.includes(name);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={TOOLS[name].label}
            aria-checked={isChecked}
            onPress={() => onChange(toggleTool(tools, name))}
            style={styles.target}
          >
            <View style={[styles.chip, styles.option, isChecked && styles.checked]}>
              <Icon
                name={isChecked ? 'checkmark' : 'add'}
                size={16}
                color={isChecked ? 'accent' : 'mutedText'}
              />
              <AppText variant="label" color={isChecked ? 'primaryText' : 'mutedText'}>
                {TOOLS[name].label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm - 2 },
  picker: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 1,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.insetBackground,
  },
  option: {
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceBackground,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
}));
