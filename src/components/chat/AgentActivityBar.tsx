import { StyleSheet } from 'react-native';

import { useSizeClass } from '../../hooks/useSizeClass';
import { isPanelShown } from '../../stores/editor/workspaceStore';
import { SPACING } from '../../theme/tokens';
import { FloatingBar } from '../editor/bars/FloatingBar';
import { useWorkspace, useWorkspaceState } from '../editor/workspace/workspaceContext';
import { Button } from '../ui/Button';
import { formatRunStatus } from './RunStatusBar';
import { useChatEntry } from './useChat';

/** Shows a run while the chat is closed on a phone, whose toolbar has no AI button to do so. */
export function AgentActivityBar() {
  const isPhone = useSizeClass() === 'phone';
  const isChatShown = useWorkspaceState((state) => isPanelShown(state, 'chat'));
  const { openPanel } = useWorkspace().getInitialState();
  const lastMessage = useChatEntry((entry) => entry.chat?.messages.at(-1));
  if (!isPhone || isChatShown || lastMessage?.status !== 'pending') return null;
  return (
    <FloatingBar icon="sparkles" text={formatRunStatus(lastMessage)}>
      <Button
        variant="link"
        label="Open chat"
        onPress={() => openPanel('chat')}
        style={styles.link}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: SPACING.md } });
