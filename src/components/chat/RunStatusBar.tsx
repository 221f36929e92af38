import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ChatMessage } from '../../agents/chat';
import { useStores } from '../../context/appContext';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useCanvasId } from './useChat';

export function formatRunStatus({ agentRole = 'The agent', retryAt }: ChatMessage): string {
  return `${agentRole} is ${retryAt === undefined ? 'working' : 'waiting'}…`;
}

/** Stop has its own row: in place of Send, the second tap of a double tap would end the run. */
export function RunStatusBar({ pendingMessage }: { pendingMessage: ChatMessage }) {
  const { chats, providers } = useStores();
  const isLlmLoading = useStore(providers, (state) => state.loadingRequestCount > 0);
  const canvasId = useCanvasId();
  return (
    <View style={styles.bar}>
      <ActivityIndicator size="small" color={useColors().accent} aria-label="Working" />
      <AppText
        role="status"
        variant="label"
        color="mutedText"
        numberOfLines={2}
        style={styles.text}
      >
        {isLlmLoading ? 'The server is loading the AI model…' : formatRunStatus(pendingMessage)}
      </AppText>
      <Button
        variant="link"
        icon="stop-circle-outline"
        label="Stop"
        onPress={() => chats.getState().stopRun(canvasId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
  text: { flex: 1 },
});
