import { Text, type TextProps } from 'react-native';

import type { ThemeColors } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';

export type ColorName = Exclude<keyof ThemeColors, 'layers'>;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'primaryText',
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
