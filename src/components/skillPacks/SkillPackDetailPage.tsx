import { StyleSheet, View } from 'react-native';

import { logError } from '../../logging/log';
import type { Agent, SkillPack } from '../../agents/skillPack';
import { formatSkillPackFile } from '../../agents/skillPackFile';
import { useServices, useStores } from '../../context/appContext';
import { useAnchor } from '../../hooks/useAnchor';
import { useFeedback } from '../../hooks/useFeedback';
import { useTier } from '../../hooks/useTier';
import { SPACING } from '../../theme/tokens';
import { FormattedText } from '../details/FormattedText';
import { AgentAvatar } from '../chat/AgentAvatar';
import { Page } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, Divider, RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ToolList } from './ToolChips';
import { useProAction } from './useProAction';

function AgentCard({ agent, isFirst }: { agent: Agent; isFirst: boolean }) {
  const teamPosition = agent.tools.includes('submit_plan') ? 'Plans' : 'Takes steps';
  return (
    <Card>
      <ListRow
        title={agent.role}
        detail={
          isFirst
            ? `Answers in Single mode\n${teamPosition} in Multi mode`
            : `${teamPosition} in Multi mode`
        }
        leading={<AgentAvatar role={agent.role} size={36} />}
      />
      <Divider />
      <View style={styles.agentBody}>
        {/* Not Markdown, which would hide lines that the agent receives, such as link definitions. */}
        <FormattedText text={agent.systemPrompt} />
        <ToolList tools={agent.tools} />
      </View>
    </Card>
  );
}

interface SkillPackDetailPageProps {
  pack: SkillPack;
  onEdit(): void;
  onDuplicate(): void;
  onBack(): void;
}

export function SkillPackDetailPage({
  pack,
  onEdit,
  onDuplicate,
  onBack,
}: SkillPackDetailPageProps) {
  const { sharing } = useServices();
  const { skillPacks } = useStores();
  const { requestConfirmation, showToast } = useFeedback();
  const requirePro = useProAction();
  const lockIcon = useTier() === 'free' ? 'lock-closed-outline' : undefined;
  const [shareRef, measureShareAnchor] = useAnchor();

  async function sharePack() {
    const file = { title: pack.name, format: 'json', content: formatSkillPackFile(pack) } as const;
    await sharing.shareFile(file, await measureShareAnchor()).catch((error: unknown) => {
      logError('Sharing a skill pack failed', error);
      showToast({ tone: 'error', title: "Couldn't share the pack", detail: 'Try again.' });
    });
  }

  async function deletePack() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${pack.name}”?`,
      message: "Chats that use it switch to the Enterprise architect. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await skillPacks
      .getState()
      .deletePack(pack.id)
      .then(onBack, (error: unknown) => {
        logError('Deleting a skill pack failed', error);
        showToast({ tone: 'error', title: "Couldn't delete the pack", detail: 'Try again.' });
      });
  }

  return (
    <Page
      name="SkillPacks"
      title={pack.name}
      subtitle={pack.description}
      onBack={onBack}
      actions={
        !pack.bundled && (
          <IconButton
            label="Delete skill pack"
            icon="trash-outline"
            color="error"
            onPress={() => void deletePack()}
          />
        )
      }
    >
      <View style={styles.actions}>
        {!pack.bundled && (
          <Button
            variant="primary"
            label="Edit"
            icon={lockIcon ?? 'create-outline'}
            onPress={requirePro(onEdit)}
          />
        )}
        <Button
          variant={pack.bundled ? 'primary' : 'secondary'}
          label="Duplicate"
          icon={lockIcon ?? 'copy-outline'}
          onPress={requirePro(onDuplicate)}
        />
        <Button
          ref={shareRef}
          label="Share"
          icon="share-outline"
          onPress={() => void sharePack()}
        />
      </View>
      <Section title="Agents">
        {pack.agents.map((agent, index) => (
          <AgentCard key={agent.role} agent={agent} isFirst={index === 0} />
        ))}
      </Section>
      {pack.suggestions.length > 0 && (
        <Section title="Suggested requests">
          <RowGroup>
            {pack.suggestions.map((suggestion, index) => (
              <AppText key={index} style={styles.suggestion}>
                {suggestion}
              </AppText>
            ))}
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  agentBody: { gap: SPACING.lg, padding: SPACING.lg },
  suggestion: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
