import { useState } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const LINE_HEIGHT = 24;

interface TranscriptFieldProps {
  text: string;
  lineCount: number;
  isListening: boolean;
  /** The length of the end of `text` that the recognizer may still revise. */
  interimLength: number;
  onChangeText(text: string): void;
  onEditingChange(isEditing: boolean): void;
}

/** Shows the words as they are heard. A tap turns it into a text input. */
export function TranscriptField({
  text,
  lineCount,
  isListening,
  interimLength,
  onChangeText,
  onEditingChange,
}: TranscriptFieldProps) {
  const styles = useStyles();
  const [shouldFocus, setShouldFocus] = useState(false);

  // Dictated text keeps its end in view until it is tapped. An input would scroll to its start.
  const [isDictated, setIsDictated] = useState(false);
  if (isListening && !isDictated) setIsDictated(true);
  const isReadOnly = isListening || (isDictated && text !== '');
  const finalLength = text.length - interimLength;
  const height = LINE_HEIGHT * lineCount;

  function startEditing() {
    setIsDictated(false);
    onEditingChange(true);
  }

  return (
    <View style={styles.field}>
      {isReadOnly ? (
        <Touchable
          aria-label="Edit transcript"
          accessibilityHint={text}
          style={[styles.lines, { height }]}
          onPress={() => {
            setShouldFocus(true);
            startEditing();
          }}
        >
          <AppText style={[styles.text, styles.liveText]}>
            {text.slice(0, finalLength)}
            <AppText color="mutedText" style={styles.text}>
              {text ? text.slice(finalLength) : 'Say what to build…'}
            </AppText>
          </AppText>
        </Touchable>
      ) : (
        <AppTextInput
          aria-label="Transcript"
          placeholder="Type here, or tap the microphone"
          multiline
          autoFocus={shouldFocus}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => {
            setShouldFocus(false);
            startEditing();
          }}
          onBlur={() => onEditingChange(false)}
          style={[styles.lines, styles.text, styles.input, { height }]}
        />
      )}
      {text !== '' && !isListening && (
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
  lines: { marginRight: MIN_TOUCH_SIZE - SPACING.xl, overflow: 'hidden' },
  text: { fontSize: 17, lineHeight: LINE_HEIGHT },
  // Anchored at the bottom, so that the newest words stay in view as the text grows.
  liveText: { position: 'absolute', left: 0, right: 0, bottom: 0, minHeight: '100%' },
  input: { overflow: 'scroll', textAlignVertical: 'top' },
  clearButton: { position: 'absolute', top: 2, right: 0 },
}));
