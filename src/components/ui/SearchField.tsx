import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** For a field on the screen background, where the inset fill would not show. */
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ isOutlined, style, ...props }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isOutlined && styles.outlined, style]}>
      <Icon name="search-outline" size={18} color="mutedText" />
      <AppTextInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="mutedText"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.insetBackground,
  },
  outlined: {
    backgroundColor: colors.surfaceBackground,
    borderWidth: 1,
    borderColor: colors.border,
  },
  input: { flex: 1, marginRight: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
}));
