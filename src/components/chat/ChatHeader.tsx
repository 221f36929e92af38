import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { isRunning, type Chat } from '../../agents/chat';
import { useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { shouldLowerChat } from '../../stores/agents/chatDataStore';
import { selectSkillPack } from '../../stores/agents/skillPackStore';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SelectField } from '../ui/SelectField';
import { useChatEntry } from './useChat';

const MODE_OPTIONS = [
  { value: 'single', label: 'Single' },
  { value: 'multi', label: 'Multi' },
] as const;

export function ChatHeader({ chat, onClose }: { chat: Chat; onClose?: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { chatData, chats, skillPacks } = useStores();
  const { requestConfirmation } = useFeedback();
  const { canvasId, mode, skillPackId } = chat.session;
  const pack = useStore(skillPacks, (state) => selectSkillPack(state, skillPackId));
  const { updateSession, clearMessages } = chats.getState();

  const { width, height } = useWindowDimensions();
  const canExpand = useChatEntry(shouldLowerChat) && onClose !== undefined && height > width;

  async function confirmClearing() {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this chat?',
      message: 'Its messages are deleted. The canvas stays as it is.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) clearMessages(canvasId);
  }

  const getItems = (): MenuItem[] => [
    ...skillPacks.getState().packs.map(({ id, name }) => ({
      label: name,
      isChecked: id === pack.id,
      onPress: () => updateSession(canvasId, { skillPackId: id }),
    })),
    {
      label: 'Manage skill packs',
      icon: 'extension-puzzle-outline',
      hasDividerAbove: true,
      onPress: () => navigation.navigate('SkillPacks'),
    },
    {
      label: 'Clear chat',
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: chat.messages.length === 0,
      onPress: () => void confirmClearing(),
    },
  ];

  return (
    <View style={[styles.header, onClose && styles.closable]}>
      <SegmentedControl
        label="Agent mode"
        options={MODE_OPTIONS}
        value={mode}
        disabled={isRunning(chat)}
        onChange={(nextMode) => updateSession(canvasId, { mode: nextMode })}
      />
      <SelectField
        label="Skill pack"
        valueLabel={pack.name}
        getItems={getItems}
        disabled={isRunning(chat)}
        style={styles.pack}
      />
      {canExpand && (
        <IconButton
          icon="chevron-up"
          label="Expand chat"
          color="mutedText"
          style={styles.button}
          onPress={() => chatData.getState().expandChat(canvasId)}
        />
      )}
      {onClose && (
        <IconButton
          icon="close-outline"
          label="Close panel"
          color="mutedText"
          style={styles.button}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  closable: { paddingTop: SPACING.xs, paddingLeft: SPACING.md, paddingRight: 0 },
  pack: { flex: 1 },
  button: { marginLeft: -SPACING.sm },
}));
