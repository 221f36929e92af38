import { View } from 'react-native';

import { toggleTool } from '../../agents/skillPackDraft';
import { TOOL_NAMES, type ToolName } from '../../agents/tools/toolNames';
import { TOOLS } from '../../agents/tools/toolRegistry';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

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
  return (
    <View style={useStyles().picker}>
      {TOOL_NAMES.map((name) => (
        <Chip
          key={name}
          label={TOOLS[name].label}
          icon={tools.includes(name) ? 'checkmark' : 'add'}
          isChecked={tools.includes(name)}
          onPress={() => onChange(toggleTool(tools, name))}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm - 2 },
  picker: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 1,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.insetBackground,
  },
}));
