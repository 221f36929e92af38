import { StyleSheet } from 'react-native';

import { SKILL_PACK_LIMITS } from '../../agents/skillPack';
import { BLANK_AGENT } from '../../agents/skillPackDraft';
import { useFeedback } from '../../hooks/useFeedback';
import { SPACING } from '../../theme/tokens';
import { Page } from '../shell/Page';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { AgentForm } from './AgentForm';
import { useSkillPackForm, type SkillPackFormOptions } from './useSkillPackForm';

export type EditorOrigin = 'new' | 'imported' | 'existing';

const TITLES: Record<EditorOrigin, string> = {
  new: 'New skill pack',
  imported: 'Import skill pack',
  existing: 'Edit skill pack',
};

export function SkillPackEditorPage({
  origin,
  ...options
}: SkillPackFormOptions & { origin: EditorOrigin }) {
  const { requestConfirmation } = useFeedback();
  const { draft, updateDraft, getError, savePack, cancelEditing } = useSkillPackForm(options);
  const { agents } = draft;

  async function removeAgent(index: number) {
    const canRemove =
      !agents[index]?.systemPrompt ||
      (await requestConfirmation({
        title: `Delete agent ${index + 1}?`,
        message: 'Its instructions are deleted with it.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (canRemove) updateDraft({ agents: agents.filter((_, other) => other !== index) });
  }

  return (
    <Page
      name="SkillPacks"
      title={TITLES[origin]}
      onBack={cancelEditing}
      actions={<Button variant="primary" label="Save" onPress={savePack} />}
    >
      {origin === 'imported' && (
        <Notice
          tone="info"
          title="Read this pack before you save it"
          detail="Its instructions steer the agents, and its tools decide what they can change."
        />
      )}
      <Card style={styles.card}>
        <TextField
          label="Name"
          placeholder="Security review"
          value={draft.name}
          maxLength={SKILL_PACK_LIMITS.nameLength}
          error={getError('name')}
          onChangeText={(name) => updateDraft({ name })}
        />
        <TextField
          label="Description"
          placeholder="What the pack is for"
          value={draft.description}
          maxLength={SKILL_PACK_LIMITS.descriptionLength}
          error={getError('description')}
          onChangeText={(description) => updateDraft({ description })}
        />
        <TextField
          label="Suggested requests"
          hint={`One per line, up to ${SKILL_PACK_LIMITS.suggestionCount}. They appear in an empty chat.`}
          multiline
          value={draft.suggestions.join('\n')}
          error={getError('suggestions')}
          onChangeText={(text) => updateDraft({ suggestions: text ? text.split('\n') : [] })}
        />
      </Card>
      <Section title="Agents">
        {agents.map((agent, index) => (
          <AgentForm
            key={index}
            agent={agent}
            index={index}
            getError={(field) => getError(`agents[${index}].${field}`)}
            onChange={(changed) =>
              updateDraft({
                agents: agents.map((other, otherIndex) => (otherIndex === index ? changed : other)),
              })
            }
            onRemove={agents.length > 1 ? () => void removeAgent(index) : undefined}
          />
        ))}
        {agents.length < SKILL_PACK_LIMITS.agentCount && (
          <Button
            label="Add agent"
            icon="add"
            style={styles.addButton}
            onPress={() => updateDraft({ agents: [...agents, BLANK_AGENT] })}
          />
        )}
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  addButton: { alignSelf: 'flex-start' },
});
