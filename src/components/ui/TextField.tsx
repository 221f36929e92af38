import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** A control inside the frame, after the input. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="label" color="mutedText">
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <AppTextInput
          aria-label={label}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {!!note && (
        <AppText
          variant="caption"
          color={error ? 'error' : 'mutedText'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs + 2 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceBackground,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  multiline: {
    minHeight: 92,
    paddingVertical: SPACING.md - 2,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
