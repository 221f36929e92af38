import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/tokens';
import { TextField } from '../../ui/TextField';
import { getLengthHint } from './lengthHint';
import { OtherLanguages } from './OtherLanguages';
import type { TextFieldName } from '../../../model/editing/recordText';
import { useRecordText } from './useRecordText';

/** A longer text scrolls inside the field, so that the caret stays above the keyboard. */
const MAX_INPUT_HEIGHT = 220;
/** The characters that fit on one line of the narrowest panel. */
const LINE_LENGTH = 32;

interface RecordTextFieldProps {
  recordId: string;
  field: TextFieldName;
  label: string;
  placeholder?: string;
  /** Whether Return adds a line instead of ending the edit. */
  isMultiline?: boolean;
}

export function RecordTextField({
  recordId,
  field,
  label,
  placeholder,
  isMultiline = field === 'description',
}: RecordTextFieldProps) {
  const { text, error, translations, limit, maxLength, changeText, endEdit } = useRecordText(
    recordId,
    field,
  );
  // Decided once, because a change of `multiline` replaces the native input and drops its focus.
  const [isWrapped] = useState(isMultiline || text.length > LINE_LENGTH || text.includes('\n'));
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={text}
        placeholder={placeholder}
        hint={getLengthHint(text.length, limit)}
        error={error}
        maxLength={maxLength}
        multiline={isWrapped}
        submitBehavior={isMultiline ? 'newline' : 'blurAndSubmit'}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onChangeText={changeText}
        onBlur={endEdit}
        style={styles.input}
      />
      <OtherLanguages translations={translations} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
