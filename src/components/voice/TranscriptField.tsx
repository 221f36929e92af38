import { useState } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const LINE_HEIGHT = 24;
const LINE_COUNT = 3;

interface TranscriptFieldProps {
  text: string;
  isListening: boolean;
  /** The length of the end of `text` that the recognizer may still revise. */
  interimLength: number;
  onChangeText(text: string): void;
  onEditingChange(isEditing: boolean): void;
}

/** Shows the words as they are heard. A tap turns it into a text input. */
export function TranscriptField({
  text,
  isListening,
  interimLength,
  onChangeText,
  onEditingChange,
}: TranscriptFieldProps) {
  const styles = useStyles();
  const [shouldFocus, setShouldFocus] = useState(false);

  if (isListening) {
    const finalLength = text.length - interimLength;
    return (
      <Touchable
        aria-label="Edit transcript"
        accessibilityHint={text}
        style={styles.field}
        onPress={() => {
          setShouldFocus(true);
          onEditingChange(true);
        }}
      >
        <View style={styles.lines}>
          <AppText style={[styles.text, styles.liveText]}>
            {text.slice(0, finalLength)}
            <AppText color="mutedText" style={styles.text}>
              {text ? text.slice(finalLength) : 'Say what to build…'}
            </AppText>
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <AppTextInput
        aria-label="Transcript"
        placeholder="Say or type what to build"
        multiline
        autoFocus={shouldFocus}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => {
          setShouldFocus(false);
          onEditingChange(true);
        }}
        onBlur={() => onEditingChange(false)}
        style={[styles.lines, styles.text, styles.input]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear transcript"
          color="mutedText"
          style={styles.clearButton}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.insetBackground,
  },
  lines: { height: LINE_HEIGHT * LINE_COUNT, overflow: 'hidden' },
  text: { fontSize: 17, lineHeight: LINE_HEIGHT },
  // Anchored at the bottom, so that the newest words stay in view as the text grows.
  liveText: { position: 'absolute', left: 0, right: 0, bottom: 0, minHeight: '100%' },
  input: { marginRight: MIN_TOUCH_SIZE - SPACING.xl, overflow: 'scroll', textAlignVertical: 'top' },
  clearButton: { position: 'absolute', top: 2, right: 0 },
}));
