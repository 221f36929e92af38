import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../../theme/theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed, themed input. Inside a sheet it registers its focus, so the sheet rises above the keyboard. */
export function AppTextInput({ style, onFocus, onBlur, ...props }: AppTextInputProps) {
  const colors = useColors();
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedText}
      selectionColor={colors.accent}
      style={[styles.input, { color: colors.primaryText }, style]}
      onFocus={(event) => {
        keyboardState?.set({ ...keyboardState.get(), target: event.nativeEvent.target });
        onFocus?.(event);
      }}
      onBlur={(event) => {
        if (keyboardState && keyboardState.get().target === event.nativeEvent.target)
          keyboardState.set({ ...keyboardState.get(), target: undefined });
        onBlur?.(event);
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
