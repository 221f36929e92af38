import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { MAX_REQUEST_LENGTH } from '../../agents/chat';
import { useStores } from '../../context/appContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { selectChatEntry } from '../../stores/agents/chatDataStore';
import type { ActiveProvider } from '../../stores/providers/providerStores';
import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DictationButton } from '../voice/DictationButton';
import { useCanvasId, useChatEntry } from './useChat';

const SEND_CIRCLE_SIZE = 38;
const MAX_INPUT_HEIGHT = 124;

interface ChatComposerProps {
  provider: ActiveProvider;
  /** The next request can be typed during a run, but not sent. */
  isRunning: boolean;
}

export function ChatComposer({ provider, isRunning }: ChatComposerProps) {
  const styles = useStyles();
  const { chatData, chats } = useStores();
  const canvasId = useCanvasId();
  const draft = useChatEntry((entry) => entry.draft);
  const [isFocused, setIsFocused] = useState(false);
  const isPhone = useSizeClass() === 'phone';
  const setDraft = (text: string) => chatData.getState().setDraft(canvasId, text);

  function sendDraft() {
    // Read from the store, so that the second tap of a double tap finds the draft empty.
    const { draft: text } = selectChatEntry(chatData.getState(), canvasId);
    setDraft('');
    // The keyboard would keep the sheet at full height, over the diagram.
    if (isPhone) Keyboard.dismiss();
    void chats.getState().sendMessage(canvasId, text);
  }

  return (
    <View style={styles.composer}>
      <View style={[styles.frame, isFocused && styles.focused]}>
        <AppTextInput
          aria-label="Message"
          placeholder="Describe what to build"
          multiline
          numberOfLines={draft ? undefined : 1}
          maxLength={MAX_REQUEST_LENGTH}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <DictationButton text={draft} onChangeText={setDraft} />
        <Touchable
          aria-label="Send"
          disabled={isRunning || !draft.trim()}
          onPress={sendDraft}
          style={styles.sendTarget}
        >
          <View style={styles.sendCircle}>
            <Icon name="arrow-up" color="accentForeground" />
          </View>
        </Touchable>
      </View>
      <View style={styles.privacy}>
        <Icon
          name={provider.isPrivate ? 'lock-closed-outline' : 'cloud-outline'}
          size={13}
          color="mutedText"
        />
        <AppText variant="caption" color="mutedText" numberOfLines={2} style={styles.privacyText}>
          {provider.label} · {provider.privacyNote}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  composer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingLeft: SPACING.sm + 2,
    paddingVertical: SPACING.md,
    lineHeight: TEXT_STYLES.body.lineHeight,
  },
  sendTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sendCircle: {
    width: SEND_CIRCLE_SIZE,
    height: SEND_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  privacyText: { flexShrink: 1 },
}));
