import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { SPACING } from '../../theme/tokens';
import { TextField } from '../ui/TextField';
import { getLengthHint } from './lengthHint';
import { OtherLanguages } from './OtherLanguages';
import type { TextFieldName } from './recordEditing';
import { useRecordText } from './useRecordText';

/** A longer text scrolls inside the field, so that the caret stays above the keyboard. */
const MAX_INPUT_HEIGHT = 220;

interface RecordTextFieldProps {
  recordId: string;
  field: TextFieldName;
  label: string;
  placeholder?: string;
  isMultiline?: boolean;
}

export function RecordTextField({
  recordId,
  field,
  label,
  placeholder,
  isMultiline = field === 'description',
}: RecordTextFieldProps) {
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const { text, translations, limit, maxLength, changeText, endEdit } = useRecordText(
    recordId,
    field,
  );
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={text}
        placeholder={isReadOnly ? undefined : placeholder}
        hint={isReadOnly ? undefined : getLengthHint(text.length, limit)}
        maxLength={maxLength}
        multiline={isMultiline}
        readOnly={isReadOnly}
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
