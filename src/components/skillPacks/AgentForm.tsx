import { StyleSheet, View } from 'react-native';

import { SKILL_PACK_LIMITS, type Agent } from '../../agents/skillPack';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AgentAvatar } from '../chat/AgentAvatar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { ToolPicker } from './ToolChips';

interface AgentFormProps {
  agent: Agent;
  index: number;
  getError(field: keyof Agent): string | undefined;
  onChange(agent: Agent): void;
  /** Absent for a pack's only agent. */
  onRemove?: () => void;
}

export function AgentForm({ agent, index, getError, onChange, onRemove }: AgentFormProps) {
  const toolsError = getError('tools');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AgentAvatar role={agent.role} size={36} />
        <View style={styles.heading}>
          <AppText role="heading" variant="emphasis">
            Agent {index + 1}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {index === 0 ? 'Works in Single and Multi mode' : 'Works in Multi mode'}
          </AppText>
        </View>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Delete agent ${index + 1}`}
            color="mutedText"
            onPress={onRemove}
          />
        )}
      </View>
      <TextField
        label="Role"
        placeholder="Security architect"
        value={agent.role}
        maxLength={SKILL_PACK_LIMITS.roleLength}
        error={getError('role')}
        onChangeText={(role) => onChange({ ...agent, role })}
      />
      <TextField
        label="Instructions"
        placeholder="What the agent looks for, which conventions it follows and how it replies"
        multiline
        value={agent.systemPrompt}
        maxLength={SKILL_PACK_LIMITS.promptLength}
        error={getError('systemPrompt')}
        style={styles.instructions}
        onChangeText={(systemPrompt) => onChange({ ...agent, systemPrompt })}
      />
      <View>
        <AppText variant="label" color="mutedText">
          Tools
        </AppText>
        <ToolPicker tools={agent.tools} onChange={(tools) => onChange({ ...agent, tools })} />
        {!!toolsError && (
          <AppText role="alert" variant="caption" color="error">
            {toolsError}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  heading: { flex: 1 },
  instructions: { minHeight: 160, maxHeight: 280 },
});
