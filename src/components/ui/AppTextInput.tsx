import { use, useEffect, useState, type Ref } from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useStores } from '../../context/appContext';
import { useColors } from '../../theme/theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';
import { SheetFocusContext } from './sheetKeyboard';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed, themed input. Inside a sheet it registers its focus, so the sheet rises above the keyboard. */
export function AppTextInput({ style, onFocus, onBlur, onKeyPress, ...props }: AppTextInputProps) {
  const colors = useColors();
  const setSheetFocus = use(SheetFocusContext);
  const { addFocusedField } = useStores().keyboard.getInitialState();
  const [isFocused, setIsFocused] = useState(false);

  // An input that unmounts with the focus fires no blur event.
  useEffect(() => {
    if (!isFocused) return;
    setSheetFocus?.(true);
    return () => setSheetFocus?.(false);
  }, [isFocused, setSheetFocus]);

  useEffect(() => (isFocused ? addFocusedField() : undefined), [isFocused, addFocusedField]);

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedText}
      selectionColor={colors.accent}
      style={[styles.input, { color: colors.primaryText }, style]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      onKeyPress={(event) => {
        // A focused field receives every key, so without this no shortcut could follow typing.
        if (event.nativeEvent.key === 'Escape') Keyboard.dismiss();
        onKeyPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding frame shows the focus, so the input draws no outline.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
