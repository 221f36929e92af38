import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isRunning, type Chat } from '../../agents/chat';
import { useStores } from '../../context/appContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { SPACING } from '../../theme/tokens';
import { LlmLoadProgress } from '../providers/LlmLoadProgress';
import { Button } from '../ui/Button';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { PanelHeader } from '../ui/PanelHeader';
import { PanelScrollView } from '../ui/PanelScrolling';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { ChatWelcome } from './ChatWelcome';
import { MessageList } from './MessageList';
import { RunStatusBar } from './RunStatusBar';
import { useCanvasId, useChatEntry } from './useChat';

const NO_PROVIDER_TEXTS = {
  title: 'Choose an AI provider',
  detail: 'Use your own API key, a server on your network, or an AI model on this device.',
};

interface PanelProps {
  onClose(): void;
}

function PlaceholderPanel({ onClose, children }: PanelProps & { children: ReactNode }) {
  return (
    <View style={styles.fill}>
      <PanelHeader title="AI chat" onClose={onClose} />
      <PanelScrollView contentContainerStyle={styles.placeholder}>{children}</PanelScrollView>
    </View>
  );
}

function LoadedChat({ chat, onClose }: PanelProps & { chat: Chat }) {
  const navigation = useNavigation();
  const { chatData, providers } = useStores();
  const provider = useStore(providers, (state) => state.activeProvider);
  const hasSaveFailed = useChatEntry((entry) => entry.storageFailure === 'save');
  const isInSheet = useSizeClass() === 'phone';
  const lastMessage = chat.messages.at(-1);
  const openProviders = () => navigation.navigate('AiProvider');
  const saveChat = () => void chatData.getState().saveChat(chat.session.canvasId);

  if (!provider && !lastMessage) {
    return (
      <PlaceholderPanel onClose={onClose}>
        <EmptyState icon="sparkles-outline" {...NO_PROVIDER_TEXTS}>
          <Button variant="primary" label="Set up AI provider" onPress={openProviders} />
        </EmptyState>
      </PlaceholderPanel>
    );
  }

  return (
    <View style={styles.fill}>
      {/* Docked, the toolbar's AI button closes the panel, which leaves the row to the pack's name. */}
      <ChatHeader chat={chat} onClose={isInSheet ? onClose : undefined} />
      <View style={styles.fill}>
        {lastMessage ? (
          <MessageList chat={chat} onReveal={isInSheet ? onClose : undefined} />
        ) : (
          <ChatWelcome session={chat.session} />
        )}
      </View>
      {hasSaveFailed && (
        <Notice
          tone="error"
          title="This chat isn't saved"
          detail="Free some storage on this device."
          action={{ label: 'Save again', onPress: saveChat }}
          style={styles.notice}
        />
      )}
      <View style={styles.inset}>
        <LlmLoadProgress />
      </View>
      {lastMessage?.status === 'pending' && <RunStatusBar pendingMessage={lastMessage} />}
      {provider ? (
        <ChatComposer provider={provider} isRunning={isRunning(chat)} />
      ) : (
        <Notice
          tone="info"
          {...NO_PROVIDER_TEXTS}
          action={{ label: 'Set up', onPress: openProviders }}
          style={styles.notice}
        />
      )}
    </View>
  );
}

/** The chat of the canvas that is open in the editor. A run continues after the panel closes. */
export function ChatPanel({ onClose }: PanelProps) {
  const { chatData, skillPacks } = useStores();
  const canvasId = useCanvasId();
  const chat = useChatEntry((entry) => entry.chat);
  const hasLoadFailed = useChatEntry((entry) => entry.storageFailure === 'load');
  const { loadChat } = chatData.getState();

  useEffect(() => {
    void loadChat(canvasId);
    void skillPacks.getState().loadPacks();
  }, [canvasId, loadChat, skillPacks]);

  if (chat) return <LoadedChat chat={chat} onClose={onClose} />;
  return (
    <PlaceholderPanel onClose={onClose}>
      {hasLoadFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          isError
          title="Couldn't open this chat"
          detail="The storage on this device could not be read."
        >
          <Button label="Retry" onPress={() => void loadChat(canvasId)} />
        </EmptyState>
      ) : (
        <LoadingState label="Opening the chat" />
      )}
    </PlaceholderPanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { flexGrow: 1 },
  inset: { paddingHorizontal: SPACING.lg },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
