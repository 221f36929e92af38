import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ChatSession } from '../../agents/chat';
import { getLeadAgent, getTeam } from '../../agents/team';
import { useStores } from '../../context/appContext';
import { selectSkillPack } from '../../stores/agents/skillPackStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PanelScrollView } from '../ui/PanelScrolling';
import { AgentAvatar } from './AgentAvatar';

const AVATAR_SIZE = 40;
const TEAM_DESCRIPTION =
  'A planner splits your request into steps for the specialists, and the narrator sums up.';

/** The empty chat: who will answer, and requests to try. */
export function ChatWelcome({ session }: { session: ChatSession }) {
  const { chats, skillPacks } = useStores();
  const pack = useStore(skillPacks, (state) => selectSkillPack(state, session.skillPackId));
  const { planner, specialists, narrator } = getTeam(pack);
  const isTeam = session.mode === 'multi';
  const agents = isTeam ? [planner, ...specialists, narrator] : [getLeadAgent(pack)];
  const roles = [...new Set(agents.map(({ role }) => role))];

  return (
    <PanelScrollView contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <View style={styles.avatars}>
          {roles.map((role) => (
            <AgentAvatar key={role} role={role} size={AVATAR_SIZE} />
          ))}
        </View>
        <AppText role="heading" variant="sectionTitle" style={styles.centered}>
          {isTeam ? `A team of ${roles.length} agents` : roles[0]}
        </AppText>
        <AppText color="mutedText" style={styles.centered}>
          {isTeam ? TEAM_DESCRIPTION : pack.description}
        </AppText>
      </View>
      {pack.suggestions.length > 0 && (
        <RowGroup>
          {pack.suggestions.map((suggestion, index) => (
            <ListRow
              key={index}
              title={suggestion}
              lineCount={0}
              trailing={<Icon name="arrow-forward" size={16} color="accent" />}
              onPress={() => void chats.getState().sendMessage(session.canvasId, suggestion)}
            />
          ))}
        </RowGroup>
      )}
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
  introduction: { gap: SPACING.sm },
  avatars: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
